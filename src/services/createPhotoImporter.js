import { listPhotoPaths } from '../models/history/listPhotoPaths.js';
import { MAX_PHOTO_COUNT } from '../models/uploadLimits.js';
import { ImportError } from './ImportError.js';
import { StorageError } from './StorageError.js';

/** Turns pictures into the pages of a stored draft. A photo replaces a PDF, whose original is still on the phone. */
export function createPhotoImporter({ adapters, draftStorage, historyRepository }) {
  const { fileStore, imageEditor, imagePicker, createId } = adapters;

  function getFreePageCount(analysisId) {
    return MAX_PHOTO_COUNT - listPhotoPaths(historyRepository.getRecord(analysisId)).length;
  }

  function assertFreePage(analysisId) {
    if (getFreePageCount(analysisId) > 0) return;
    throw new ImportError('too_many_photos', `the draft already has MAX_PHOTO_COUNT ${MAX_PHOTO_COUNT} photos`, {
      details: { maxPageCount: MAX_PHOTO_COUNT },
    });
  }

  /** Stores the image at uri under a new path, and lists it where insertPath(photoPaths, filePath) puts it. */
  async function importImage(analysisId, uri, { shouldRotate, insertPath }) {
    const pageUri = await imageEditor.encodePage(uri, { shouldRotate }).catch((cause) => {
      if (cause instanceof StorageError) throw cause;
      throw new ImportError('image_unreadable', 'the image could not be decoded', { cause });
    });
    try {
      const filePath = `${createId()}.jpg`;
      const draft = await draftStorage.copyFile(analysisId, filePath, pageUri);
      if (draft) draftStorage.setFiles(draft, { filePaths: insertPath(listPhotoPaths(draft), filePath) });
    } finally {
      fileStore.deleteTemporaryFile(pageUri);
    }
  }

  async function appendPhoto(analysisId, uri) {
    if (!historyRepository.getRecord(analysisId)) return;
    assertFreePage(analysisId);
    await importImage(analysisId, uri, { insertPath: (photoPaths, filePath) => [...photoPaths, filePath] });
  }

  /** Appends every photo that it can, one at a time to bound memory, and then throws the first failure. */
  async function addPhotos(analysisId, uris) {
    const errors = [];
    for (const uri of uris) {
      await appendPhoto(analysisId, uri).catch((error) => errors.push(error));
      fileStore.deleteTemporaryFile(uri);
    }
    if (errors.length > 0) throw errors[0];
  }

  async function pickPhotos(analysisId) {
    // The picker reads a limit of 0 as unlimited.
    assertFreePage(analysisId);
    const uris = await imagePicker.pickImages(getFreePageCount(analysisId)).catch((cause) => {
      throw new ImportError('picker_failed', 'the image picker failed', { cause });
    });
    await addPhotos(analysisId, uris);
  }

  /** Turns a page a quarter clockwise. It gets a new path, because image views cache by URI. */
  function rotatePage(analysisId, filePath) {
    return importImage(analysisId, fileStore.getFileUri(analysisId, filePath), {
      shouldRotate: true,
      insertPath: (photoPaths, rotatedPath) => photoPaths.map((path) => (path === filePath ? rotatedPath : path)),
    });
  }

  return { addPhotos, pickPhotos, rotatePage };
}
