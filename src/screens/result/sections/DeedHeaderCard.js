import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Badge } from '../../../components/Badge.js';
import { ResultCard } from '../../../components/ResultCard.js';
import { useDeed } from '../../../hooks/useDeed.js';
import { useSettings } from '../../../hooks/useSettings.js';
import { formatDeedArea, formatDeedType, formatFieldValue } from '../../../i18n/formatDeedValue.js';
import { getAtPath } from '../../../models/deed/fieldPaths.js';
import { getHeadlineArea } from '../../../models/deed/getHeadlineArea.js';
import { createStylesHook } from '../../../theme/themeHooks.js';
import { BORDER_WIDTH, SPACING } from '../../../theme/tokens.js';
import { FieldButton } from '../fields/FieldButton.js';
import { PageNumber } from '../fields/PageNumber.js';
import { useIsSideBySide } from '../fields/useIsSideBySide.js';

/** One of three columns, or a full row with its page at the end where the columns do not fit. */
function HeaderFact({ label, value, pageNumber, isUncertain }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSideBySide = useIsSideBySide();

  return (
    <View style={isSideBySide ? styles.fact : styles.factRow}>
      <View style={[styles.factTexts, !isSideBySide && styles.rowTexts]}>
        <AppText variant="caption" color="onResultCardSecondary">
          {label}
        </AppText>
        <View style={!isSideBySide && styles.valueRow}>
          <AppText variant="bodyStrong" color={isUncertain ? 'accent' : 'onResultCard'} style={styles.factValue}>
            {value}
          </AppText>
          {isUncertain && <Badge tone="accent" label={t('deedValues.uncertain')} style={styles.factBadge} />}
        </View>
      </View>
      <PageNumber pageNumber={pageNumber} color="onResultCardSecondary" />
    </View>
  );
}

function FieldFact({ label, field }) {
  const styles = useStyles();
  const { decimals } = useSettings();

  return (
    <FieldButton field={field} style={styles.fact}>
      <HeaderFact
        label={label}
        value={formatFieldValue(field, decimals)}
        pageNumber={field.pageNumber}
        isUncertain={field.isUncertain}
      />
    </FieldButton>
  );
}

/** A sum of several rows is not written in one place, so it has no page and opens no sheet. */
function AreaFact() {
  const { t } = useTranslation();
  const { deed } = useDeed();
  const { decimals } = useSettings();

  const label = t('result.area');
  const area = getHeadlineArea(deed);
  if (area?.fieldPath) {
    return <FieldFact label={label} field={{ ...getAtPath(deed, area.fieldPath), isUncertain: area.isUncertain }} />;
  }
  if (area) return <HeaderFact label={label} value={formatDeedArea(area, decimals)} isUncertain={area.isUncertain} />;
  if (deed.lands.length === 1) return <FieldFact label={label} field={deed.lands[0].transferredArea} />;
  return <HeaderFact label={label} value={deed.lands.length > 0 ? t('result.areaInRows') : t('deedValues.absent')} />;
}

export function DeedHeaderCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { deed, title } = useDeed();
  const isSideBySide = useIsSideBySide();

  return (
    <ResultCard>
      <FieldButton field={deed.deedType} style={styles.typeButton}>
        <Badge tone="accent" label={formatDeedType(deed)} />
        <PageNumber pageNumber={deed.deedType.pageNumber} color="onResultCardSecondary" />
      </FieldButton>
      <AppText variant="headline" role="heading" color="onResultCard">
        {title}
      </AppText>
      <View style={[styles.facts, isSideBySide && styles.factColumns]}>
        <FieldFact label={t('fieldLabels.deedNumber')} field={deed.deedNumber} />
        <FieldFact label={t('fieldLabels.deedDate')} field={deed.deedDate} />
        <AreaFact />
      </View>
    </ResultCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  typeButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
    marginVertical: -SPACING.sm,
  },
  facts: {
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    borderTopWidth: BORDER_WIDTH.thin,
    borderTopColor: colors.resultCardOutline,
  },
  factColumns: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.md },
  fact: { maxWidth: '100%' },
  factRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  factTexts: { flexShrink: 1, alignItems: 'flex-start' },
  rowTexts: { flex: 1 },
  factValue: { flexShrink: 1 },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  factBadge: { alignSelf: 'flex-start', marginBottom: SPACING.xs },
}));
