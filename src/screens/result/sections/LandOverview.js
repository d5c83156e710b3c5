import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon.js';
import { AppText } from '../../../components/AppText.js';
import { Badge } from '../../../components/Badge.js';
import { Touchable } from '../../../components/Touchable.js';
import { useSettings } from '../../../hooks/useSettings.js';
import { formatMarkedFieldValue } from '../../../i18n/formatDeedValue.js';
import { isPresent } from '../../../models/deed/describeField.js';
import { listFields } from '../../../models/deed/fieldPaths.js';
import { isMinorField } from '../../../models/deed/listFieldsToReview.js';
import { SPACING } from '../../../theme/tokens.js';

function listNumberFields(surveyNumbers) {
  return surveyNumbers.map(({ surveyLabel, number }) => ({ ...number, surveyLabel }));
}

function OverviewLine({ label, fields }) {
  const { t } = useTranslation();
  const values = fields.map((field) => formatMarkedFieldValue(field)).join(', ');
  return (
    <AppText color="secondaryText">
      {`${label}: `}
      <AppText>{values || t('deedValues.absent')}</AppText>
    </AppText>
  );
}

/** The heading of one of several schedule rows. While the row is collapsed, it also says which land the row is. */
export function LandOverview({ land, label, isExpanded, onPress }) {
  const { t } = useTranslation();
  const { decimals } = useSettings();

  const { transferredArea, mouza, dags, khatians, allottee } = land;
  // A row's minor fields, such as its boundaries, are shown and marked outside its card.
  const hasUncertainField = listFields(land).some((field) => field.isUncertain && !isMinorField(field));

  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.container}>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <Badge label={label} />
          <AppText variant="section" style={styles.area}>
            {formatMarkedFieldValue(transferredArea, decimals)}
          </AppText>
          {hasUncertainField && <Badge tone="warning" label={t('deedValues.uncertain')} />}
        </View>
        <AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="primary" />
      </View>
      {!isExpanded && (
        <View>
          <OverviewLine label={t('fieldLabels.lands.mouza')} fields={[mouza]} />
          <OverviewLine label={t('fieldLabels.lands.dags.number')} fields={listNumberFields(dags)} />
          <OverviewLine label={t('fieldLabels.lands.khatians.number')} fields={listNumberFields(khatians)} />
          {isPresent(allottee) && <OverviewLine label={t('fieldLabels.lands.allottee')} fields={[allottee]} />}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingVertical: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titleRow: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  area: { flexShrink: 1 },
});
