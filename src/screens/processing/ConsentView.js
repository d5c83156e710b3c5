import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorText } from '../../components/ErrorText.js';
import { FactRow } from '../../components/FactRow.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useServices } from '../../hooks/useServices.js';
import { useStorageWrite } from '../../hooks/useStorageWrite.js';

export function ConsentView({ provider, onAgree, onDecline }) {
  const { t } = useTranslation();
  const { settingsRepository } = useServices();
  const { attemptWrite, writeErrorMessage } = useStorageWrite();

  function giveConsent() {
    if (attemptWrite(() => settingsRepository.updateSettings({ consentedProvider: provider }))) onAgree();
  }

  const footer = (
    <>
      {writeErrorMessage && <ErrorText message={writeErrorMessage} />}
      <Button label={t('consent.agree')} onPress={giveConsent} />
      <Button variant="text" label={t('common.keep')} onPress={onDecline} />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('source.title')} />} footer={footer}>
      <EmptyState
        icon="shield-lock-outline"
        title={t('consent.title', provider)}
        message={t('consent.message', provider)}
      />
      <Card isList>
        <FactRow icon="card-account-details-outline" message={t('consent.content')} />
        <FactRow icon="server-security" message={t('consent.relay')} />
        <FactRow icon="check-circle-outline" message={t('consent.once')} />
      </Card>
    </Screen>
  );
}
