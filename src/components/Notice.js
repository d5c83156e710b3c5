import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/themeHooks.js';
import { RADIUS, SPACING } from '../theme/tokens.js';
import { getToneColorNames } from '../theme/tones.js';
import { AppIcon } from './AppIcon.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

const ICON_BY_TONE = {
  primary: 'information-outline',
  neutral: 'information-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** A tinted message box. With onPress, the whole box is a button. */
export function Notice({ tone = 'warning', icon = ICON_BY_TONE[tone], title, message, onPress, children }) {
  const colors = useColors();
  const { foreground, background } = getToneColorNames(tone);
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={[styles.notice, { backgroundColor: colors[background] }]}>
      <AppIcon name={icon} color={foreground} />
      <View style={styles.content}>
        {title && <AppText variant="bodyStrong">{title}</AppText>}
        {message && <AppText>{message}</AppText>}
        {children}
      </View>
      {onPress && <AppIcon name="chevron-right" color={foreground} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  content: { flex: 1, gap: SPACING.xs },
});
