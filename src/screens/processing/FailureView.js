import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Footnote } from '../../components/Footnote.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { ANALYSIS_ERROR_CODES } from '../../models/errorCodes.js';
import { APPEARANCE_BY_ERROR_CODE, STORAGE_FAILURE_APPEARANCE } from './failureAppearances.js';

// The messages of these codes say themselves what became of the pages.
const ERROR_CODES_WITHOUT_PAGE_NOTE = ['offline', 'file_missing'];

function describeFailure({ errorCode, relayInfo }, pageCount, t) {
  if (!ANALYSIS_ERROR_CODES.includes(errorCode)) {
    return {
      ...STORAGE_FAILURE_APPEARANCE,
      title: t('processing.storageTitle'),
      message: t(`storageErrors.${errorCode}`),
    };
  }
  const isPossiblyHandwritten = errorCode === 'unreadable_document' && !relayInfo?.supportsHandwriting;
  return {
    ...APPEARANCE_BY_ERROR_CODE[errorCode],
    title: t(`analysisErrors.${errorCode}.title`),
    message: isPossiblyHandwritten
      ? t('processing.handwritingUnsupported')
      : t(`analysisErrors.${errorCode}.message`, { pageCount }),
  };
}

export function FailureView({ failure, pageCount, onRetry, onChangePages, onOpenHistory }) {
  const { t } = useTranslation();
  const { shouldChangePages, ...emptyStateProps } = describeFailure(failure, pageCount, t);

  const footer = shouldChangePages ? (
    <>
      <Button icon="file-edit-outline" label={t('processing.changePages')} onPress={onChangePages} />
      <Button variant="text" label={t('common.retry')} onPress={onRetry} />
    </>
  ) : (
    <>
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      <Button variant="text" label={t('processing.openHistory')} onPress={onOpenHistory} />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('source.title')} />} footer={footer}>
      <EmptyState {...emptyStateProps} />
      {!ERROR_CODES_WITHOUT_PAGE_NOTE.includes(failure.errorCode) && (
        <Footnote icon="check-circle-outline" text={t('processing.pagesKept', { pageCount })} style={styles.note} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { justifyContent: 'center' },
});
