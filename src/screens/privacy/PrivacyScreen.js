import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ErrorText } from '../../components/ErrorText.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { useSnackbar } from '../../components/SnackbarProvider.js';
import { useServices } from '../../hooks/useServices.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useStorageWrite } from '../../hooks/useStorageWrite.js';
import { PrivacyFact } from './PrivacyFact.js';
import { UploadFacts } from './UploadFacts.js';

const PHONE_FACT_NAMES = ['history', 'backup', 'tracking', 'camera', 'deletion'];

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { settingsRepository } = useServices();
  const { consentedProvider } = useSettings();
  const { attemptWrite, writeErrorMessage } = useStorageWrite();
  const showSnackbar = useSnackbar();

  function withdrawConsent() {
    const isWithdrawn = attemptWrite(() => settingsRepository.updateSettings({ consentedProvider: null }));
    if (isWithdrawn) showSnackbar(t('privacy.consentWithdrawn'));
  }

  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} />}>
      <SectionHeader title={t('privacy.uploadSection')} />
      <UploadFacts />
      {consentedProvider && (
        <Button variant="outlined" label={t('privacy.withdrawConsent')} onPress={withdrawConsent} />
      )}
      {writeErrorMessage && <ErrorText message={writeErrorMessage} />}
      <SectionHeader title={t('privacy.phoneSection')} />
      <Card isList>
        {PHONE_FACT_NAMES.map((name) => (
          <PrivacyFact key={name} name={name} />
        ))}
      </Card>
    </Screen>
  );
}
