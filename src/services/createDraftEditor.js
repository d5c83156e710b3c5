import { listPhotoPaths } from '../models/history/listPhotoPaths.js';
import { createDraftStorage } from './createDraftStorage.js';
import { createPdfImporter } from './createPdfImporter.js';
import { createPhotoImporter } from './createPhotoImporter.js';
import { ImportError } from './ImportError.js';

/**
 * Edits the pages of an analysis that has no result. An analysisId need not be stored yet: its draft exists from its
 * first page until its last is removed. An edit that fails throws an ImportError or a StorageError.
 */
export function createDraftEditor({ adapters, historyRepository, settingsRepository }) {
  const { fileStore, imagePicker, createId } = adapters;
  const draftStorage = createDraftStorage({ fileStore, historyRepository, settingsRepository });
  const photoImporter = createPhotoImporter({ adapters, draftStorage, historyRepository });
  const pdfImporter = createPdfImporter({ adapters, draftStorage });
  let idlePromise = Promise.resolve();

  /** Runs importFiles on the stored draft, after every earlier import has ended. */
  function enqueueImport(analysisId, importFiles) {
    const importPromise = idlePromise.then(() => {
      draftStorage.storeDraft(analysisId);
      return importFiles().finally(() => draftStorage.deleteDraftIfEmpty(analysisId));
    });
    idlePromise = Promise.allSettled([importPromise]);
    return importPromise;
  }

  function pickPhotos(analysisId) {
    return enqueueImport(analysisId, () => photoImporter.pickPhotos(analysisId));
  }

  /** takePicture resolves with a temporary URI. It is not queued, because it may never settle once the camera closes. */
  async function capturePhoto(analysisId, takePicture) {
    const uri = await takePicture().catch((cause) => {
      throw new ImportError('capture_failed', 'the camera returned no picture', { cause });
    });
    try {
      await enqueueImport(analysisId, () => photoImporter.addPhotos(analysisId, [uri]));
    } finally {
      fileStore.deleteTemporaryFile(uri);
    }
  }

  function rotatePage(analysisId, filePath) {
    return enqueueImport(analysisId, () => photoImporter.rotatePage(analysisId, filePath));
  }

  function movePage(analysisId, fromIndex, toIndex) {
    const draft = historyRepository.getRecord(analysisId);
    const filePaths = [...draft.filePaths];
    const movedPaths = filePaths.splice(fromIndex, 1);
    filePaths.splice(toIndex, 0, ...movedPaths);
    draftStorage.setFiles(draft, { filePaths });
  }

  /** Removes a photo or the PDF. */
  function removeFile(analysisId, filePath) {
    const draft = historyRepository.getRecord(analysisId);
    draftStorage.setFiles(draft, { filePaths: draft.filePaths.filter((path) => path !== filePath) });
  }

  /**
   * Picks and checks a PDF. countPages(uri) resolves with its page count. Resolves with the id of the draft to show:
   * photos may exist nowhere else, so a draft that has any is kept and the PDF starts a new one.
   */
  async function pickPdf(analysisId, countPages) {
    const uri = await pdfImporter.pickPdf();
    if (!uri) return analysisId;
    try {
      const pageCount = await countPages(uri);
      const hasPhotos = listPhotoPaths(historyRepository.getRecord(analysisId)).length > 0;
      const draftId = hasPhotos ? createId() : analysisId;
      await enqueueImport(draftId, () => pdfImporter.importPdf(draftId, { uri, pageCount }));
      return draftId;
    } finally {
      fileStore.deleteTemporaryFile(uri);
    }
  }

  /** Resolves with the id of a new draft that has the same pages. A missing page stays listed, so that it is seen. */
  async function copyToNewDraft(analysisId) {
    const { filePaths, sourceType, pageCount, unitStandards } = historyRepository.getRecord(analysisId);
    const existingPaths = filePaths.filter((filePath) => fileStore.getFileSize(analysisId, filePath) !== null);
    const draftId = createId();
    await enqueueImport(draftId, async () => {
      for (const filePath of existingPaths) {
        await draftStorage.copyFile(draftId, filePath, fileStore.getFileUri(analysisId, filePath));
      }
      historyRepository.updateAnalysis(draftId, { filePaths, sourceType, pageCount, unitStandards });
    });
    return draftId;
  }

  /**
   * Runs at startup. Deletes what an interrupted import left, and adds the photos that were picked while Android had
   * destroyed the activity. Their draft is the most recently updated, because opening the picker stores it.
   */
  async function recoverDrafts() {
    const emptyDraftIds = draftStorage.listEmptyDraftIds();
    for (const analysisId of emptyDraftIds) draftStorage.deleteDraftIfEmpty(analysisId);
    fileStore.deleteAllTemporaryFiles();

    const uris = await imagePicker.getPendingImages();
    if (uris.length === 0) return;
    const draftId = emptyDraftIds[0] ?? draftStorage.findLatestDraftId() ?? createId();
    await enqueueImport(draftId, () => photoImporter.addPhotos(draftId, uris));
  }

  return {
    pickPhotos,
    capturePhoto,
    rotatePage,
    movePage,
    removeFile,
    pickPdf,
    copyToNewDraft,
    recoverDrafts,
    waitUntilIdle: () => idlePromise,
  };
}
