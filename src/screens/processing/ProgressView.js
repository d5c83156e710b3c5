import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useServices } from '../../hooks/useServices.js';
import { formatMegabytes } from '../../i18n/formatMegabytes.js';
import { SPACING } from '../../theme/tokens.js';
import { ScanningPage } from './ScanningPage.js';
import { StepRow } from './StepRow.js';

const ILLUSTRATION_HEIGHT_FRACTION = 0.24;

const STATUSES_BY_ACTIVE_STEP = {
  preparing: { preparing: 'active', sending: 'pending', reading: 'pending' },
  sending: { preparing: 'done', sending: 'active', reading: 'pending' },
  reading: { preparing: 'done', sending: 'done', reading: 'active' },
};

function getActiveStepName(progress) {
  if (!progress) return 'preparing';
  return progress.sentFraction < 1 ? 'sending' : 'reading';
}

function formatUploadSizes({ sentFraction, totalByteCount }) {
  return {
    sentMegabytes: formatMegabytes(sentFraction * totalByteCount),
    totalMegabytes: formatMegabytes(totalByteCount),
  };
}

export function ProgressView({ pageCount, progress, onCancel }) {
  const { t } = useTranslation();
  const { KeepAwake } = useServices().adapters;
  const { height: windowHeight } = useWindowDimensions();

  const activeStepName = getActiveStepName(progress);
  const statuses = STATUSES_BY_ACTIVE_STEP[activeStepName];
  const heading = t(`processing.steps.${activeStepName}.heading`);
  useAnnouncement(heading);

  return (
    <Screen
      header={<ScreenHeader title={t('processing.title')} />}
      footer={<Button variant="outlined" label={t('common.cancel')} onPress={onCancel} />}
    >
      {/* iOS drops a request when the screen locks. */}
      <KeepAwake />
      <View style={styles.content}>
        <ScanningPage height={windowHeight * ILLUSTRATION_HEIGHT_FRACTION} />
        <View>
          <AppText variant="headline" role="heading" isCentered>
            {heading}
          </AppText>
          <AppText color="secondaryText" isCentered>
            {t('processing.keepOpen')}
          </AppText>
        </View>
        <Card isList>
          <StepRow stepName="preparing" status={statuses.preparing} detail={t('common.pageCount', { pageCount })} />
          <StepRow
            stepName="sending"
            status={statuses.sending}
            detail={progress && t('processing.sentMegabytes', formatUploadSizes(progress))}
            completedFraction={progress?.sentFraction}
          />
          <StepRow stepName="reading" status={statuses.reading} detail={t('processing.readingDuration')} />
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
});
