import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { ActionText } from '../../components/deed/ActionText.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useColors } from '../../theme/themeHooks.js';
import { RADIUS, SPACING } from '../../theme/tokens.js';
import { getToneColorNames } from '../../theme/tones.js';
import { APPEARANCE_BY_OUTCOME } from './outcomeAppearances.js';

export function VerdictCard({ verdict: { outcome, title, explanation, action } }) {
  const colors = useColors();
  useAnnouncement(title);

  const { foreground, background } = getToneColorNames(APPEARANCE_BY_OUTCOME[outcome].tone);

  return (
    <View style={[styles.card, { backgroundColor: colors[background] }]}>
      <AppText variant="title" role="heading" color={foreground}>
        {title}
      </AppText>
      <AppText>{explanation}</AppText>
      <ActionText text={action} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADIUS.card },
});
