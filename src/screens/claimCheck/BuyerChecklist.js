import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { FactRow } from '../../components/FactRow.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { BUYER_CHECKLIST_CODES } from '../../models/claim/checkClaim.js';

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
          <FactRow
            key={code}
            icon={ICON_BY_CODE[code]}
            title={t(`claim.checklist.${code}.title`)}
            message={t(`claim.checklist.${code}.description`)}
          />
        ))}
      </Card>
    </>
  );
}
