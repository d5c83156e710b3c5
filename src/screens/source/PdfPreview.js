import { View } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { createStylesHook } from '../../theme/themeHooks.js';
import { RADIUS, SPACING } from '../../theme/tokens.js';

const PAGE_HEIGHT = 188;

/** A PDF's first page. It takes no touches, so that the screen scrolls over it. */
export function PdfPreview({ uri, onLoad, onError }) {
  const { PdfView } = useServices().adapters;
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <PdfView key={uri} uri={uri} onLoad={onLoad} onError={onError} style={styles.page} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.neutralContainer,
    pointerEvents: 'none',
  },
  page: { height: PAGE_HEIGHT },
}));
