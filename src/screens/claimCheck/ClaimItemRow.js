import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppIcon } from '../../components/AppIcon.js';
import { AppText } from '../../components/AppText.js';
import { Badge } from '../../components/Badge.js';
import { Button } from '../../components/Button.js';
import { ActionText } from '../../components/deed/ActionText.js';
import { FieldSheet } from '../../components/deed/FieldSheet.js';
import { useSheetStack } from '../../components/SheetStackProvider.js';
import { SPACING } from '../../theme/tokens.js';
import { APPEARANCE_BY_OUTCOME } from './outcomeAppearances.js';

const MIN_COLUMN_WIDTH = 100;

function ValueColumn({ label, lines }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View accessible style={[styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      {lines.map((line, index) => (
        <AppText key={index} variant="bodyStrong">
          {line}
        </AppText>
      ))}
    </View>
  );
}

/** One item of describeClaimCheck: what was claimed beside what the deed says. */
export function ClaimItemRow({ item, shouldShowReason }) {
  const { t } = useTranslation();
  const { openSheet } = useSheetStack();

  const { icon, tone } = APPEARANCE_BY_OUTCOME[item.outcome];
  const outcomeLabel = t(`claim.outcomes.${item.outcome}`);

  return (
    <View style={styles.row}>
      <AppIcon name={icon} color={tone} />
      <View style={styles.content}>
        <View accessible role="heading" aria-label={`${item.label}: ${outcomeLabel}`} style={styles.header}>
          <AppText variant="section">{item.label}</AppText>
          <Badge tone={tone} label={outcomeLabel} />
        </View>
        <View style={styles.columns}>
          <ValueColumn label={t('claim.claimed')} lines={item.claimedLines} />
          <ValueColumn label={item.deedLabel} lines={item.deedLines} />
        </View>
        {item.standardNotes.map((note) => (
          <AppText key={note} variant="caption" color="secondaryText">
            {note}
          </AppText>
        ))}
        {shouldShowReason && item.explanation && <AppText>{item.explanation}</AppText>}
        {shouldShowReason && item.action && <ActionText text={item.action} color={tone} />}
        {item.uncertainFieldPath && item.outcome !== 'matches' && (
          <Button
            variant="outlined"
            label={t('claim.viewSource')}
            onPress={() => openSheet(FieldSheet, { fieldPath: item.uncertainFieldPath })}
            style={styles.sourceButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.lg },
  content: { flex: 1, gap: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  column: { flexGrow: 1, flexShrink: 1 },
  sourceButton: { marginTop: SPACING.xs },
});
