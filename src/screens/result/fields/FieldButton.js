import { useTranslation } from 'react-i18next';
import { FieldSheet } from '../../../components/deed/FieldSheet.js';
import { useSheetStack } from '../../../components/SheetStackProvider.js';
import { Touchable } from '../../../components/Touchable.js';
import { useDeed } from '../../../hooks/useDeed.js';
import { useSettings } from '../../../hooks/useSettings.js';
import { formatMarkedFieldValue } from '../../../i18n/formatDeedValue.js';
import { formatFullFieldLabel } from '../../../i18n/formatFieldLabel.js';

/** Opens the sheet of a described field. A screen reader hears the field's label, value, uncertainty and page. */
export function FieldButton({ field, ...touchableProps }) {
  const { t } = useTranslation();
  const { deed } = useDeed();
  const { decimals } = useSettings();
  const { openSheet } = useSheetStack();

  const { fieldPath, pageNumber } = field;
  const description = `${formatFullFieldLabel(deed, fieldPath)}: ${formatMarkedFieldValue(field, decimals)}`;

  return (
    <Touchable
      aria-label={pageNumber ? `${description}, ${t('common.pageNumber', { pageNumber })}` : description}
      onPress={() => openSheet(FieldSheet, { fieldPath })}
      {...touchableProps}
    />
  );
}
