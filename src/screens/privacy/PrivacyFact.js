import { useTranslation } from 'react-i18next';
import { FactRow } from '../../components/FactRow.js';

const ICON_BY_FACT_NAME = {
  relay: 'lock-outline',
  noProvider: 'server-security',
  provider: 'cloud-upload-outline',
  history: 'cellphone-lock',
  backup: 'cloud-off-outline',
  tracking: 'eye-off-outline',
  camera: 'camera-outline',
  deletion: 'trash-can-outline',
};

export function PrivacyFact({ name, values }) {
  const { t } = useTranslation();
  return (
    <FactRow
      icon={ICON_BY_FACT_NAME[name]}
      title={t(`privacy.facts.${name}.title`, values)}
      message={t(`privacy.facts.${name}.message`, values)}
    />
  );
}
