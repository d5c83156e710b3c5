import { useTranslation } from 'react-i18next';
import { formatStandards } from '../../i18n/calculations/formatStandards.js';
import { Notice } from '../Notice.js';

/** Says so when a standard on which the record depends differs from the current one. */
export function StandardsChangeNotice({ record, unitStandards }) {
  const { t } = useTranslation();
  const savedStandards = formatStandards(record);
  const currentStandards = formatStandards({ kind: record.kind, unitStandards });

  if (savedStandards === currentStandards) return null;
  return (
    <Notice
      title={t('calculator.standardsChangedTitle')}
      message={t('calculator.standardsChangedMessage', { savedStandards, currentStandards })}
    />
  );
}
