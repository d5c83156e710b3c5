import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { MediaScreen } from '../../components/MediaScreen.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useAnalysisFiles } from '../../hooks/useAnalysisFiles.js';
import { useRecord } from '../../hooks/useRecord.js';
import { useServices } from '../../hooks/useServices.js';
import { PageNavigator } from './PageNavigator.js';
import { PhotoGallery } from './PhotoGallery.js';

function PageViewer({ analysis, files, requestedPageNumber, onPdfError }) {
  const { t } = useTranslation();
  const { PdfView } = useServices().adapters;
  const pagesRef = useRef(null);
  // A reader can cite a page that the document does not have.
  const firstPageNumber = Math.min(requestedPageNumber, analysis.pageCount);
  const [pageNumber, setPageNumber] = useState(firstPageNumber);

  function changePage(nextPageNumber) {
    pagesRef.current.showPage(nextPageNumber);
    setPageNumber(nextPageNumber);
  }

  return (
    <MediaScreen>
      <ScreenHeader title={t('viewer.title')} color="onMedia" />
      {analysis.sourceType === 'pdf' ? (
        <PdfView
          ref={pagesRef}
          uri={files[0].uri}
          pageNumber={firstPageNumber}
          onPageChange={setPageNumber}
          onError={onPdfError}
          style={styles.pdf}
        />
      ) : (
        <PhotoGallery ref={pagesRef} files={files} pageNumber={firstPageNumber} onPageChange={setPageNumber} />
      )}
      <PageNavigator pageNumber={pageNumber} pageCount={analysis.pageCount} onChangePage={changePage} />
    </MediaScreen>
  );
}

export function ViewerScreen({ navigation, route }) {
  const { analysisId, pageNumber } = route.params;
  const { t } = useTranslation();
  const analysis = useRecord(analysisId);
  const files = useAnalysisFiles(analysis);
  const [pdfErrorCode, setPdfErrorCode] = useState(null);

  const isReadable = pdfErrorCode === null && files.some((file) => !file.isMissing);
  if (isReadable) {
    return (
      <PageViewer
        analysis={analysis}
        files={files}
        requestedPageNumber={pageNumber ?? 1}
        onPdfError={setPdfErrorCode}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('viewer.title')} />}
      footer={<Button label={t('common.close')} onPress={() => navigation.goBack()} />}
    >
      <EmptyState
        icon="file-hidden"
        tone="error"
        title={t('viewer.missingTitle')}
        message={t('viewer.missingMessage')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1 },
});
