import { AnalysisError } from '../../src/models/errorCodes.js';
import { validatePhotos } from './validatePhotos.js';

const SOURCE_TYPES = ['photos', 'pdf'];

/**
 * Returns the `{ sourceType, files, pageCount }` that a reader takes. A file's type is decided by its content; its
 * name and declared media type are ignored.
 */
export async function validateUpload({ sourceType, files }, { pdfValidator, signal }) {
  if (!SOURCE_TYPES.includes(sourceType)) {
    throw new AnalysisError('invalid_request', 'sourceType must be photos or pdf');
  }
  if (files.length === 0) throw new AnalysisError('invalid_request', 'the request has no files');
  const emptyFileIndex = files.findIndex((fileBytes) => fileBytes.length === 0);
  if (emptyFileIndex !== -1) throw new AnalysisError('file_corrupt', `file ${emptyFileIndex + 1} is empty`);

  if (sourceType === 'photos') {
    await validatePhotos(files);
    return { sourceType, files, pageCount: files.length };
  }

  if (files.length > 1) {
    throw new AnalysisError('invalid_request', `fileCount ${files.length} must be 1 when sourceType is pdf`);
  }
  return { sourceType, files, pageCount: await pdfValidator.validatePdf(files[0], { signal }) };
}
