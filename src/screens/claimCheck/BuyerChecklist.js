import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { IconTile } from '../../components/IconTile.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { BUYER_CHECKLIST_CODES } from '../../models/claim/checkClaim.js';
import { SPACING } from '../../theme/tokens.js';

// No icon is a tick, because none of these has been checked.
const ICON_BY_CODE = {
  latest_khatian: 'file-table-outline',
  mutation: 'account-edit-outline',
  tax_receipt: 'receipt-text-outline',
  registry_search: 'book-search-outline',
  possession: 'map-marker-outline',
  other_heirs: 'account-group-outline',
};

export function BuyerChecklist() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('claim.checklistTitle')} hint={t('claim.checklistHint')} />
      <Card isList>
        {BUYER_CHECKLIST_CODES.map((code) => (
          <View key={code} accessible style={styles.row}>
            <IconTile icon={ICON_BY_CODE[code]} />
            <View style={styles.texts}>
              <AppText variant="bodyStrong">{t(`claim.checklist.${code}.title`)}</AppText>
              <AppText color="secondaryText">{t(`claim.checklist.${code}.description`)}</AppText>
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1 },
});
