import { createDraftAnalysis } from '../models/history/analysisSchema.js';
import { getUnitStandards } from '../models/settings.js';
import { ignoreStorageError } from './ignoreStorageError.js';
import { StorageError } from './StorageError.js';

/**
 * Keeps a draft's record and files consistent wherever the app is killed: the record exists before its directory, a
 * file exists before the record lists it, and a file is deleted only after the record stops listing it.
 */
export function createDraftStorage({ fileStore, historyRepository, settingsRepository }) {
  /** Stores an empty draft, or marks the existing one as the most recently updated. */
  function storeDraft(analysisId) {
    const analysis = historyRepository.getRecord(analysisId);
    if (analysis?.status === 'done') throw new Error(`analysisId ${analysisId} has status done and cannot be edited`);
    if (analysis) {
      historyRepository.updateAnalysis(analysisId, {});
      return;
    }
    historyRepository.saveRecord(
      createDraftAnalysis({
        id: analysisId,
        createdAt: new Date().toISOString(),
        sourceType: 'photos',
        unitStandards: getUnitStandards(settingsRepository.getSettings()),
      }),
    );
  }

  function deleteDraftIfEmpty(analysisId) {
    const isEmpty = historyRepository.getRecord(analysisId)?.filePaths.length === 0;
    if (isEmpty) ignoreStorageError(() => historyRepository.deleteRecord(analysisId));
  }

  /** Returns the draft as it is after the copy, or null when it was deleted meanwhile. */
  async function copyFile(analysisId, filePath, sourceUri) {
    try {
      await fileStore.importFile(analysisId, filePath, sourceUri);
    } catch (cause) {
      fileStore.deleteFile(analysisId, filePath);
      throw new StorageError('write_failed', `filePath ${filePath} could not be written`, { cause });
    } finally {
      if (!historyRepository.getRecord(analysisId)) fileStore.deleteDirectory(analysisId);
    }
    return historyRepository.getRecord(analysisId);
  }

  /** Sets the draft's files and deletes those that it no longer lists. A failed analysis becomes a draft again. */
  function setFiles(draft, { filePaths, sourceType = 'photos', pageCount = filePaths.length }) {
    if (filePaths.length === 0) {
      historyRepository.deleteRecord(draft.id);
      return;
    }
    historyRepository.updateAnalysis(draft.id, { filePaths, sourceType, pageCount, status: 'draft', errorCode: null });
    for (const filePath of draft.filePaths) {
      if (!filePaths.includes(filePath)) fileStore.deleteFile(draft.id, filePath);
    }
  }

  function listDraftEntries() {
    return historyRepository
      .listEntries()
      .filter(({ kind, overview }) => kind === 'analysis' && overview.status !== 'done');
  }

  function listEmptyDraftIds() {
    return listDraftEntries()
      .filter(({ overview }) => overview.pageCount === 0)
      .map(({ id }) => id);
  }

  /** Returns the id of the most recently updated draft, if any. It loads every draft. */
  function findLatestDraftId() {
    const drafts = listDraftEntries().flatMap(({ id }) => historyRepository.getRecord(id) ?? []);
    return drafts.sort((left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt))[0]?.id;
  }

  return { storeDraft, deleteDraftIfEmpty, copyFile, setFiles, listEmptyDraftIds, findLatestDraftId };
}
