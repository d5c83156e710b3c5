import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../hooks/useSettings.js';
import { useTextExport } from '../../hooks/useTextExport.js';
import { createConversionRow, getAreaUnitLabel } from '../../i18n/calculations/createConversionReport.js';
import { PRIMARY_AREA_UNITS, SECONDARY_AREA_UNITS } from '../../models/areaUnits.js';
import { SPACING } from '../../theme/tokens.js';
import { AppIcon } from '../AppIcon.js';
import { Card } from '../Card.js';
import { SectionHeader } from '../SectionHeader.js';
import { Touchable } from '../Touchable.js';
import { EMPTY_VALUE } from './CalculationCard.js';
import { ReportRow } from './ReportRow.js';

function ConversionRow({ unit, calculation }) {
  const { t } = useTranslation();
  const { decimals } = useSettings();
  const { copyText } = useTextExport();

  const label = getAreaUnitLabel(unit);
  const row = calculation && createConversionRow(calculation, unit, decimals);

  // An empty row has the same views, so that the first digit only changes their text.
  return (
    <Touchable
      aria-label={row ? t('converter.copy', { area: row.areaText }) : `${label}: ${EMPTY_VALUE}`}
      role={row ? 'button' : 'none'}
      disabled={!row}
      onPress={() => copyText(row.areaText)}
      style={styles.button}
    >
      <ReportRow accessible={false} label={label} value={row?.value ?? EMPTY_VALUE} style={styles.row} />
      <View style={!row && styles.hidden}>
        <AppIcon name="content-copy" size="sm" color="secondaryText" />
      </View>
    </Touchable>
  );
}

/** An amount in every unit but its own. Pressing a row copies it. While calculation is null, the rows are empty. */
export function ConversionTables({ fromUnit, calculation }) {
  const { t } = useTranslation();

  function renderRows(units) {
    return units
      .filter((unit) => unit !== fromUnit)
      .map((unit) => <ConversionRow key={unit} unit={unit} calculation={calculation} />);
  }

  return (
    <>
      <Card isList>{renderRows(PRIMARY_AREA_UNITS)}</Card>
      <SectionHeader title={t('converter.moreUnits')} />
      <Card isList>{renderRows(SECONDARY_AREA_UNITS)}</Card>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  row: { flex: 1 },
  hidden: { opacity: 0 },
});
