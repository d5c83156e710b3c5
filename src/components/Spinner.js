import { ActivityIndicator } from 'react-native';
import { useColors } from '../theme/themeHooks.js';

/** A decorative spinner; the text beside it says what is happening. color is the name of a colour token. */
export function Spinner({ color = 'primary', size = 'small' }) {
  const colors = useColors();
  return <ActivityIndicator aria-hidden color={colors[color]} size={size} />;
}
