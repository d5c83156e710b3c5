import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { Footnote } from '../../components/Footnote.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useSnackbar } from '../../components/SnackbarProvider.js';
import { useAnalysisFiles } from '../../hooks/useAnalysisFiles.js';
import { useDraftEdit } from '../../hooks/useDraftEdit.js';
import { useRecord } from '../../hooks/useRecord.js';
import { useServices } from '../../hooks/useServices.js';
import { MAX_PHOTO_COUNT } from '../../models/uploadLimits.js';
import { ROUTES } from '../../routes/routeNames.js';
import { CameraDeniedNotice } from './CameraDeniedNotice.js';
import { EmptyPages } from './EmptyPages.js';
import { PageChecklist } from './PageChecklist.js';
import { PdfPages, PendingPdf } from './PdfPages.js';
import { PhotoPages } from './PhotoPages.js';
import { SourceButtons } from './SourceButtons.js';
import { useCameraPermission } from './useCameraPermission.js';
import { usePdfPageCounter } from './usePdfPageCounter.js';

export function SourceScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { adapters, draftEditor } = useServices();
  const [analysisId, setAnalysisId] = useState(() => route.params?.analysisId ?? adapters.createId());
  const draft = useRecord(analysisId);
  const files = useAnalysisFiles(draft);
  const draftEdit = useDraftEdit();
  const { countPages, pdfViewProps } = usePdfPageCounter();
  const cameraPermission = useCameraPermission();
  const showSnackbar = useSnackbar();

  const { runEdit, runSyncEdit, isBusy, failure, clearFailure } = draftEdit;
  const hasPdf = pdfViewProps !== null || draft?.sourceType === 'pdf';

  async function openCamera() {
    clearFailure();
    if (await cameraPermission.requestPermission()) navigation.navigate(ROUTES.camera, { analysisId });
  }

  async function pickPdf() {
    const draftId = await draftEditor.pickPdf(analysisId, countPages);
    if (draftId === analysisId) return;
    setAnalysisId(draftId);
    showSnackbar(t('source.photosKept'));
  }

  function viewPage(pageNumber) {
    navigation.navigate(ROUTES.viewer, { analysisId, pageNumber });
  }

  function startAnalysis() {
    clearFailure();
    navigation.navigate(ROUTES.processing, { analysisId });
  }

  function renderPages() {
    if (pdfViewProps) return <PendingPdf {...pdfViewProps} />;
    if (files.length === 0) return <EmptyPages isBusy={isBusy} />;
    if (!hasPdf) {
      return <PhotoPages analysisId={analysisId} files={files} draftEdit={draftEdit} onView={viewPage} />;
    }
    return (
      <PdfPages
        file={files[0]}
        pageCount={draft.pageCount}
        isBusy={isBusy}
        onView={() => viewPage(1)}
        onRemove={() => runSyncEdit(() => draftEditor.removeFile(analysisId, files[0].filePath))}
      />
    );
  }

  const footer = (
    <>
      <Footnote icon="lock-outline" text={t('source.uploadNote')} />
      <Button label={t('source.analyze')} isDisabled={isBusy || files.length === 0} onPress={startAnalysis} />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('source.title')} />} footer={footer}>
      {draft?.status === 'failed' && (
        <Notice
          title={t(`analysisErrors.${draft.errorCode}.title`)}
          message={t(`analysisErrors.${draft.errorCode}.message`)}
        />
      )}
      <SourceButtons
        isBusy={isBusy}
        isBelowPhotoLimit={files.length < MAX_PHOTO_COUNT}
        onOpenCamera={openCamera}
        onPickPhotos={() => runEdit(() => draftEditor.pickPhotos(analysisId))}
        onPickPdf={() => runEdit(pickPdf)}
      />
      {failure && <Notice tone="error" {...failure} />}
      {cameraPermission.isDenied && <CameraDeniedNotice />}
      {renderPages()}
      {!hasPdf && <PageChecklist />}
    </Screen>
  );
}
