import { simulateFullStorage } from '../../dev/standIns/simulateFullStorage.js';
import {
  ANALYSIS_ID,
  pauseNextCall,
  startServices,
  startWithPhotos,
  waitForPendingWork,
} from '../support/captureServices.js';

const TWENTY_MEGABYTES = 20_971_520;

const createImages = (imageCount) => Array.from({ length: imageCount }, () => ({ content: 'image' }));
const countThreePages = async () => 3;

describe('photos', () => {
  test('stores a draft from its first photo', async () => {
    const { draftEditor, disk, getAnalysis } = startServices();

    await draftEditor.capturePhoto(ANALYSIS_ID, async () => disk.writeTemporaryFile({ content: 'picture' }));

    expect(getAnalysis()).toMatchObject({ status: 'draft', sourceType: 'photos', pageCount: 1 });
  });

  test('leaves no draft when the picker is cancelled', async () => {
    const { draftEditor, device, historyRepository } = startServices();
    device.pickedImages = [];

    await draftEditor.pickPhotos(ANALYSIS_ID);

    expect(historyRepository.listEntries()).toEqual([]);
  });

  test('leaves no copy in the cache', async () => {
    const { disk } = await startWithPhotos();

    expect(disk.listTemporaryPaths()).toEqual([]);
  });

  test('limits the picker to the pages that are free', async () => {
    const { draftEditor, adapters } = await startWithPhotos();

    await draftEditor.pickPhotos(ANALYSIS_ID);

    expect(adapters.imagePicker.pickImages).toHaveBeenLastCalledWith(7);
  });

  test('does not open the picker at ten pages', async () => {
    const { draftEditor, device, adapters } = startServices();
    device.pickedImages = createImages(10);
    await draftEditor.pickPhotos(ANALYSIS_ID);

    await expect(draftEditor.pickPhotos(ANALYSIS_ID)).rejects.toMatchObject({ errorCode: 'too_many_photos' });
    expect(adapters.imagePicker.pickImages).toHaveBeenCalledTimes(1);
  });

  test('keeps ten photos from a picker that ignores its limit', async () => {
    const { draftEditor, disk, adapters, getAnalysis } = startServices();
    adapters.imagePicker.pickImages.mockResolvedValue(createImages(11).map(disk.writeTemporaryFile));

    await expect(draftEditor.pickPhotos(ANALYSIS_ID)).rejects.toMatchObject({ errorCode: 'too_many_photos' });
    expect(getAnalysis().pageCount).toBe(10);
  });

  test('reports a corrupt image and keeps the others', async () => {
    const { draftEditor, device, readPages } = startServices();
    device.pickedImages[1].isCorrupt = true;

    await expect(draftEditor.pickPhotos(ANALYSIS_ID)).rejects.toMatchObject({ errorCode: 'image_unreadable' });
    expect(readPages()).toEqual(['image 1', 'image 3']);
  });

  test('moves a page', async () => {
    const { draftEditor, readPages } = await startWithPhotos();

    draftEditor.movePage(ANALYSIS_ID, 0, 2);

    expect(readPages()).toEqual(['image 2', 'image 3', 'image 1']);
  });

  test('rotates the chosen page, even if it moves meanwhile', async () => {
    const { draftEditor, getAnalysis, readPages } = await startWithPhotos();

    const rotationPromise = draftEditor.rotatePage(ANALYSIS_ID, getAnalysis().filePaths[0]);
    draftEditor.movePage(ANALYSIS_ID, 0, 1);
    await rotationPromise;

    expect(readPages()).toEqual(['image 2', 'image 1 rotated', 'image 3']);
  });

  test('deletes the file of a removed page', async () => {
    const { draftEditor, disk, getAnalysis } = await startWithPhotos();

    draftEditor.removeFile(ANALYSIS_ID, getAnalysis().filePaths[1]);

    expect(disk.listStoredPaths()).toHaveLength(2);
  });

  test('deletes the draft with its last page', async () => {
    const { draftEditor, getAnalysis, historyRepository } = await startWithPhotos();

    for (const filePath of getAnalysis().filePaths) draftEditor.removeFile(ANALYSIS_ID, filePath);

    expect(historyRepository.listEntries()).toEqual([]);
  });

  test('turns a failed analysis into a draft when its pages change', async () => {
    const { draftEditor, analysisRunner, getAnalysis } = await startWithPhotos({ responseName: 'multiple_deeds' });
    await analysisRunner.startAnalysis(ANALYSIS_ID);

    draftEditor.removeFile(ANALYSIS_ID, getAnalysis().filePaths[2]);

    expect(getAnalysis()).toMatchObject({ status: 'draft', errorCode: null });
  });

  test('refuses to add pages to an analysis that has a result', async () => {
    const { draftEditor, analysisRunner } = await startWithPhotos();
    await analysisRunner.startAnalysis(ANALYSIS_ID);

    await expect(draftEditor.pickPhotos(ANALYSIS_ID)).rejects.toThrow('has status done');
  });

  test('reports a full disk and keeps the earlier pages', async () => {
    const { draftEditor, adapters, readPages } = await startWithPhotos();
    adapters.fileStore.importFile = () => Promise.reject(new Error('ENOSPC'));

    await expect(draftEditor.pickPhotos(ANALYSIS_ID)).rejects.toMatchObject({ errorCode: 'write_failed' });
    expect(readPages()).toEqual(['image 1', 'image 2', 'image 3']);
  });

  test('keeps a page whose removal could not be stored', async () => {
    const { draftEditor, adapters, getAnalysis, readPages } = await startWithPhotos();
    simulateFullStorage(adapters);

    expect(() => draftEditor.removeFile(ANALYSIS_ID, getAnalysis().filePaths[0])).toThrow('refused a write');
    expect(readPages()).toEqual(['image 1', 'image 2', 'image 3']);
  });

  test('leaves no file of a draft that is deleted during an import', async () => {
    const { draftEditor, adapters, disk, historyRepository } = await startWithPhotos();
    const resumeEncoding = pauseNextCall(adapters.imageEditor, 'encodePage');
    const importPromise = draftEditor.pickPhotos(ANALYSIS_ID);
    await waitForPendingWork();

    historyRepository.deleteRecord(ANALYSIS_ID);
    resumeEncoding();
    await importPromise;

    expect([...disk.listStoredPaths(), ...disk.listTemporaryPaths()]).toEqual([]);
  });
});

describe('a PDF', () => {
  test('is accepted at exactly 20 MB and 30 pages', async () => {
    const { draftEditor, device, getAnalysis } = startServices();
    device.pickedPdf.byteCount = TWENTY_MEGABYTES;

    await draftEditor.pickPdf(ANALYSIS_ID, async () => 30);

    expect(getAnalysis()).toMatchObject({ status: 'draft', sourceType: 'pdf', pageCount: 30 });
  });

  test.each([
    ['pdf_too_large', TWENTY_MEGABYTES + 1, 3],
    ['pdf_too_long', 1000, 31],
    ['file_corrupt', 1000, 0],
  ])('is refused as %s at %i bytes and %i pages, and no copy stays', async (errorCode, byteCount, pageCount) => {
    const { draftEditor, device, disk } = startServices();
    device.pickedPdf.byteCount = byteCount;

    await expect(draftEditor.pickPdf(ANALYSIS_ID, async () => pageCount)).rejects.toMatchObject({ errorCode });
    expect([...disk.listStoredPaths(), ...disk.listTemporaryPaths()]).toEqual([]);
  });

  test('stays when its replacement is refused', async () => {
    const { draftEditor, device, readPages } = startServices();
    await draftEditor.pickPdf(ANALYSIS_ID, countThreePages);
    device.pickedPdf = { content: 'long pdf', byteCount: 1000 };

    await expect(draftEditor.pickPdf(ANALYSIS_ID, async () => 31)).rejects.toThrow('pageCount 31');
    expect(readPages()).toEqual(['pdf']);
  });

  test('starts a new draft and keeps the one that has photos', async () => {
    const { draftEditor, readPages } = await startWithPhotos();

    const pdfDraftId = await draftEditor.pickPdf(ANALYSIS_ID, countThreePages);

    expect([readPages(pdfDraftId), readPages(ANALYSIS_ID)]).toEqual([['pdf'], ['image 1', 'image 2', 'image 3']]);
  });

  test('is replaced by photos', async () => {
    const { draftEditor, readPages } = startServices();
    await draftEditor.pickPdf(ANALYSIS_ID, countThreePages);

    await draftEditor.pickPhotos(ANALYSIS_ID);

    expect(readPages()).toEqual(['image 1', 'image 2', 'image 3']);
  });
});

describe('a copy to a new draft', () => {
  test('keeps its pages when the first analysis is deleted', async () => {
    const { draftEditor, historyRepository, readPages } = await startWithPhotos();

    const draftId = await draftEditor.copyToNewDraft(ANALYSIS_ID);
    historyRepository.deleteRecord(ANALYSIS_ID);

    expect(readPages(draftId)).toEqual(['image 1', 'image 2', 'image 3']);
  });

  test("has the first analysis's unit standards", async () => {
    const { draftEditor, settingsRepository, getAnalysis } = await startWithPhotos();
    settingsRepository.updateSettings({ kathaSqft: 1440 });

    const draftId = await draftEditor.copyToNewDraft(ANALYSIS_ID);

    expect(getAnalysis(draftId).unitStandards.kathaSqft).toBe(720);
  });

  test('cannot be analysed without a page that was missing', async () => {
    const { draftEditor, analysisRunner, adapters, getAnalysis } = await startWithPhotos();
    adapters.fileStore.deleteFile(ANALYSIS_ID, getAnalysis().filePaths[2]);

    const draftId = await draftEditor.copyToNewDraft(ANALYSIS_ID);

    expect(await analysisRunner.startAnalysis(draftId)).toMatchObject({ errorCode: 'file_missing' });
  });
});
