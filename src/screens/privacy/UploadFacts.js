import { useTranslation } from 'react-i18next';
import { BusyLabel } from '../../components/BusyLabel.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Notice } from '../../components/Notice.js';
import { PrivacyFact } from './PrivacyFact.js';
import { useRelayInfo } from './useRelayInfo.js';

/** Says where an uploaded deed goes, and promises nothing until the relay has answered. */
export function UploadFacts() {
  const { t } = useTranslation();
  const { status, relayInfo, reloadInfo } = useRelayInfo();

  if (status === 'loading') {
    return (
      <Card>
        <BusyLabel text={t('privacy.loading')} />
      </Card>
    );
  }
  if (status === 'failed') {
    return (
      <>
        <Notice title={t('privacy.unknownTitle')} message={t('privacy.unknownMessage')} />
        <Button variant="outlined" icon="refresh" label={t('common.retry')} onPress={reloadInfo} />
      </>
    );
  }
  return (
    <Card isList>
      <PrivacyFact name="relay" />
      {relayInfo.provider ? (
        <PrivacyFact name="provider" values={relayInfo.provider} />
      ) : (
        <PrivacyFact name="noProvider" />
      )}
    </Card>
  );
}
