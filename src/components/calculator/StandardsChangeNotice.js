import { useTranslation } from 'react-i18next';
import { useSettings } from '../../hooks/useSettings.js';
import { formatStandards } from '../../i18n/calculations/formatStandards.js';
import { getUnitStandards } from '../../models/settings.js';
import { Notice } from '../Notice.js';

/** Warns that a calculator of this kind uses other standards than the record or the deed that its inputs came from. */
export function StandardsChangeNotice({ kind, sourceStandards }) {
  const { t } = useTranslation();
  const settings = useSettings();

  const savedStandards = formatStandards({ kind, unitStandards: sourceStandards });
  const currentStandards = formatStandards({ kind, unitStandards: getUnitStandards(settings) });

  if (savedStandards === currentStandards) return null;
  return (
    <Notice
      title={t('calculator.standardsChangedTitle')}
      message={t('calculator.standardsChangedMessage', { savedStandards, currentStandards })}
    />
  );
}
