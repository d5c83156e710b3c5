import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../../../components/AppIcon.js';
import { AppText } from '../../../components/AppText.js';
import { Badge } from '../../../components/Badge.js';
import { FieldStatusBadge } from '../../../components/deed/FieldStatusBadge.js';
import { useSettings } from '../../../hooks/useSettings.js';
import { formatFieldValue, formatWrittenText } from '../../../i18n/formatDeedValue.js';
import { hasAmount, hasText } from '../../../models/deed/describeField.js';
import { formatSurveyLabel } from '../../../models/deed/formatSurveyLabel.js';
import { SPACING } from '../../../theme/tokens.js';
import { PageNumber } from './PageNumber.js';

function getValueColor({ isUncertain, status }, certainColor) {
  if (isUncertain) return 'warning';
  return status === 'absent' ? 'secondaryText' : certainColor;
}

/** A described field's value with its status and its page. An amount is followed by the deed's own wording. */
export function FieldValue({ field, surveyLabel, variant = 'bodyStrong', color = 'text', shouldShowPage = true }) {
  const { t } = useTranslation();
  const { decimals } = useSettings();

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <View style={styles.valueRow}>
          {Boolean(surveyLabel) && <Badge label={formatSurveyLabel(surveyLabel)} />}
          {field.status === 'illegible' && <AppIcon name="eye-off-outline" size="sm" color="warning" />}
          <AppText variant={hasText(field) ? variant : 'body'} color={getValueColor(field, color)} style={styles.value}>
            {formatFieldValue(field, decimals)}
          </AppText>
          <FieldStatusBadge field={field} />
        </View>
        {hasAmount(field) && (
          <AppText variant="caption" color="secondaryText">
            {t('deedValues.asWritten', { text: formatWrittenText(field) })}
          </AppText>
        )}
      </View>
      {shouldShowPage && <PageNumber pageNumber={field.pageNumber} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: 2 },
  value: { flexShrink: 1 },
});
