import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow.js';
import { useSheetStack } from '../../../components/SheetStackProvider.js';
import { useDeed } from '../../../hooks/useDeed.js';
import { formatUnitStandard } from '../../../i18n/formatDeedValue.js';
import { DeedStandardSheet } from '../sheets/DeedStandardSheet.js';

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
