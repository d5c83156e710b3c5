import { Asset } from 'expo-asset';
import pdfAsset from './sale-deed/document.pdf';
import firstPageAsset from './sale-deed/page-1.jpg';
import secondPageAsset from './sale-deed/page-2.jpg';
import thirdPageAsset from './sale-deed/page-3.jpg';

const getAssetUri = (asset) => Asset.fromModule(asset).uri;

export const SAMPLE_PAGE_URIS = [firstPageAsset, secondPageAsset, thirdPageAsset].map(getAssetUri);

const FILES_BY_SOURCE_TYPE = {
  photos: SAMPLE_PAGE_URIS.map((uri, index) => ({ uri, filePath: `page-${index + 1}.jpg` })),
  pdf: [{ uri: getAssetUri(pdfAsset), filePath: 'document.pdf' }],
};

/** Copies the sample deed's photos or its PDF into an analysis, and returns their filePaths. */
export async function importSampleFiles(fileStore, analysisId, sourceType) {
  const files = FILES_BY_SOURCE_TYPE[sourceType];
  await Promise.all(files.map(({ filePath, uri }) => fileStore.importFile(analysisId, filePath, uri)));
  return files.map((file) => file.filePath);
}
