import { View } from 'react-native';
import { createStylesHook } from '../theme/themeHooks.js';
import { RADIUS, SPACING } from '../theme/tokens.js';

/** The green card that holds a screen's answer. Its text uses onResultCard and onResultCardSecondary. */
export function ResultCard({ style, ...viewProps }) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.resultCard, backgroundColor: colors.resultCard },
}));
