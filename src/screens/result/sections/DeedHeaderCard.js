import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Badge } from '../../../components/Badge.js';
import { ResultCard } from '../../../components/ResultCard.js';
import { useDeed } from '../../../hooks/useDeed.js';
import { useSettings } from '../../../hooks/useSettings.js';
import { formatDeedArea, formatDeedType, formatFieldValue } from '../../../i18n/formatDeedValue.js';
import { hasAllottees } from '../../../models/deed/categoryRules.js';
import { getAtPath } from '../../../models/deed/fieldPaths.js';
import { getHeadlineArea } from '../../../models/deed/getHeadlineArea.js';
import { createStylesHook } from '../../../theme/themeHooks.js';
import { BORDER_WIDTH, SPACING } from '../../../theme/tokens.js';
import { FieldButton } from '../fields/FieldButton.js';
import { PageNumber } from '../fields/PageNumber.js';

/** field is undefined for a value that is not written in one place, such as a sum of rows. */
function HeaderFact({ label, field, value = formatFieldValue(field), isUncertain = field.isUncertain }) {
  const { t } = useTranslation();
  const styles = useStyles();

  const content = (
    <View style={styles.fact}>
      <AppText variant="caption" color="onResultCardSecondary">
        {label}
      </AppText>
      <AppText variant="bodyStrong" color="onResultCard">
        {value}
      </AppText>
      <PageNumber pageNumber={field?.pageNumber} color="onResultCardSecondary" />
      {isUncertain && <Badge tone="warning" label={t('deedValues.uncertain')} style={styles.factBadge} />}
    </View>
  );
  if (!field) return content;
  return (
    <FieldButton field={field} style={styles.fact}>
      {content}
    </FieldButton>
  );
}

function AreaFact() {
  const { t } = useTranslation();
  const { deed } = useDeed();
  const { decimals } = useSettings();

  const area = getHeadlineArea(deed);
  return (
    <HeaderFact
      label={t('result.area')}
      field={area?.fieldPath ? getAtPath(deed, area.fieldPath) : undefined}
      value={area ? formatDeedArea(area, decimals) : t('deedValues.absent')}
      isUncertain={area?.isUncertain ?? false}
    />
  );
}

export function DeedHeaderCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { deed, title } = useDeed();

  return (
    <ResultCard>
      <FieldButton field={deed.deedType} style={styles.typeButton}>
        <Badge tone="accent" label={formatDeedType(deed)} style={styles.typeBadge} />
        <PageNumber pageNumber={deed.deedType.pageNumber} color="onResultCardSecondary" />
      </FieldButton>
      <AppText variant="headline" role="heading" color="onResultCard">
        {title}
      </AppText>
      <View style={styles.facts}>
        <HeaderFact label={t('fieldLabels.deedNumber')} field={deed.deedNumber} />
        <HeaderFact label={t('fieldLabels.deedDate')} field={deed.deedDate} />
        {!hasAllottees(deed.deedCategory) && <AreaFact />}
      </View>
    </ResultCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  typeButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    marginVertical: -SPACING.sm,
  },
  typeBadge: { flexShrink: 1 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    borderTopWidth: BORDER_WIDTH.thin,
    borderTopColor: colors.resultCardOutline,
  },
  fact: { maxWidth: '100%', alignItems: 'flex-start' },
  factBadge: { marginTop: SPACING.xs },
}));
