import { useWindowDimensions } from 'react-native';

const MIN_SIDE_BY_SIDE_WIDTH = 340;

/** False on a narrow screen or with large text, where two texts do not fit in one row of a card. */
export function useIsSideBySide() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_SIDE_BY_SIDE_WIDTH;
}
