import { useTranslation } from 'react-i18next';
import { useDeed } from '../../hooks/useDeed.js';
import { formatUnitStandard } from '../../i18n/formatDeedValue.js';
import { ListRow } from '../ListRow.js';
import { useSheetStack } from '../SheetStackProvider.js';
import { DeedStandardSheet } from './DeedStandardSheet.js';

/** Says which size of katha or kani converted an area, and lets the user apply another to this deed. */
export function UnitStandardRow({ standardName }) {
  const { t } = useTranslation();
  const { analysis } = useDeed();
  const { openSheet } = useSheetStack();

  return (
    <ListRow
      hasChevron
      icon="ruler"
      label={formatUnitStandard(standardName, analysis.unitStandards)}
      description={t('lands.changeStandard')}
      onPress={() => openSheet(DeedStandardSheet, { standardName })}
    />
  );
}
