import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/themeHooks.js';
import { RADIUS, SPACING } from '../theme/tokens.js';
import { getToneColorNames } from '../theme/tones.js';
import { AppText } from './AppText.js';

export function Badge({ label, tone = 'primary', style }) {
  const colors = useColors();
  const { foreground, background } = getToneColorNames(tone);
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      <AppText variant="smallStrong" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', borderRadius: RADIUS.badge, paddingHorizontal: SPACING.sm, paddingVertical: 2 },
});
