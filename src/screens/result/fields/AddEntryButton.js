import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { useSheetStack } from '../../../components/SheetStackProvider.js';
import { Touchable } from '../../../components/Touchable.js';
import { getFieldName } from '../../../models/deed/fieldPaths.js';
import { AddEntrySheet } from '../sheets/AddEntrySheet.js';
import { CardAction } from './CardAction.js';

/** Adds a party, dag or khatian. Outside editing it appears only for an empty list, as পাওয়া যায়নি. */
export function AddEntryButton({ listPath, isEditing }) {
  const { t } = useTranslation();
  const { openSheet } = useSheetStack();

  const label = t(`resultEditing.add.${getFieldName(listPath)}`);
  const openAddSheet = () => openSheet(AddEntrySheet, { listPath });

  if (isEditing) return <CardAction icon="plus" label={label} onPress={openAddSheet} />;
  return (
    <Touchable aria-label={`${t('deedValues.absent')}, ${label}`} onPress={openAddSheet} style={styles.absentValue}>
      <AppText color="secondaryText">{t('deedValues.absent')}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  absentValue: { justifyContent: 'center' },
});
