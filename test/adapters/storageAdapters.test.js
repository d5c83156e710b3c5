import { writeCacheFile } from '../support/mockDeviceLibraries.js';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { createMMKV } from 'react-native-mmkv';
import { createMmkvStore } from '../../src/adapters/createMmkvStore.js';
import { excludeDocumentsFromBackup } from '../../src/adapters/excludeDocumentsFromBackup.js';
import { fileStore } from '../../src/adapters/fileStore.js';
import { imageEditor } from '../../src/adapters/imageEditor.js';
import { unreleasedObjects } from '../support/mockImageManipulator.js';

describe('an MMKV store', () => {
  test('returns what was set', () => {
    const store = createMmkvStore('history');

    store.setString('title', 'উত্তর ভিটা');

    expect(store.getString('title')).toBe('উত্তর ভিটা');
  });

  test('lists the keys that were not removed', () => {
    const store = createMmkvStore('history');
    store.setString('first', '1');
    store.setString('second', '2');

    store.removeKey('first');
    store.compactStore();

    expect(store.listKeys()).toEqual(['second']);
  });

  test('holds only later writes after a reset', () => {
    const store = createMmkvStore('history');
    store.setString('earlier', '1');

    store.resetStore();
    store.setString('later', '2');

    expect(store.listKeys()).toEqual(['later']);
  });

  test('recovers from a checksum failure instead of discarding everything', () => {
    createMmkvStore('settings');

    expect(createMMKV).toHaveBeenLastCalledWith({ id: 'settings', recoveryStrategy: 'recover-on-error' });
  });
});

describe('the file store', () => {
  const importPage = (analysisId) => fileStore.importFile(analysisId, 'page.jpg', writeCacheFile(analysisId, 'bytes'));

  test("copies a file into the analysis's private directory", async () => {
    await importPage('first');

    expect(await new File('file:///mock/document/analyses/first/page.jpg').text()).toBe('bytes');
  });

  test('leaves the source of a copy as it is', async () => {
    const sourceUri = writeCacheFile('source.pdf', 'bytes');

    await fileStore.importFile('first', 'deed.pdf', sourceUri);

    expect(await new File(sourceUri).text()).toBe('bytes');
  });

  test("deletes one analysis's files and no other's", async () => {
    await Promise.all([importPage('first'), importPage('second')]);

    fileStore.deleteDirectory('first');

    expect(['first', 'second'].map((id) => fileStore.getFileSize(id, 'page.jpg'))).toEqual([null, 5]);
  });

  test("deletes every analysis's files, and not the MMKV stores beside them", async () => {
    await importPage('first');
    new Directory(Paths.document, 'mmkv').create();

    fileStore.deleteAllDirectories();

    expect(Paths.document.list().map((entry) => entry.name)).toEqual(['mmkv']);
  });

  test.each(['deleteFile', 'deleteDirectory', 'deleteAllDirectories'])('%s tolerates absence', (methodName) => {
    expect(() => fileStore[methodName]('absent', 'page.jpg')).not.toThrow();
  });

  test('deletes a temporary file', () => {
    const uri = writeCacheFile('Camera/picture.jpg', 'bytes');

    fileStore.deleteTemporaryFile(uri);

    expect(new File(uri).exists).toBe(false);
  });

  test('does not treat a file outside the cache as temporary', async () => {
    await importPage('first');

    fileStore.deleteTemporaryFile(fileStore.getFileUri('first', 'page.jpg'));

    expect(fileStore.getFileSize('first', 'page.jpg')).toBe(5);
  });

  test('clears the copies of pages from the cache, and leaves its fonts', () => {
    for (const name of ['Camera', 'ImagePicker', 'DocumentPicker', 'ImageManipulator']) writeCacheFile(`${name}/a`, '');
    writeCacheFile('font.ttf', '');

    fileStore.deleteAllTemporaryFiles();

    expect(Paths.cache.list().map((entry) => entry.name)).toEqual(['font.ttf']);
  });
});

test('the documents directory is excluded from iCloud by a path without a scheme', async () => {
  await excludeDocumentsFromBackup();

  expect(ReactNativeBlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(
    Platform.select({ ios: [['/mock/document/']], android: [] }),
  );
});

describe('the image editor', () => {
  async function encodeImage(image, options) {
    const uri = await imageEditor.encodePage(writeCacheFile('ImagePicker/photo.heic', image), options);
    return new File(uri).json();
  }

  test.each([
    [3000, 4000, 1500, 2000],
    [4000, 3000, 2000, 1500],
    [600, 800, 600, 800],
  ])('encodes %i x %i as a JPEG of %i x %i', async (width, height, expectedWidth, expectedHeight) => {
    const page = await encodeImage({ width, height });

    expect(page).toMatchObject({ format: 'jpeg', width: expectedWidth, height: expectedHeight });
  });

  test('turns a page a quarter clockwise', async () => {
    const page = await encodeImage({ width: 1500, height: 2000 }, { shouldRotate: true });

    expect(page).toMatchObject({ width: 2000, height: 1500, degrees: 90 });
  });

  test('lowers the quality until ten such pages fit the upload limit', async () => {
    const page = await encodeImage({ width: 1500, height: 2000, byteCount: 2_000_000 });

    expect(page.compress).toBe(0.7);
  });

  test('deletes each encoding that was too large', async () => {
    await encodeImage({ width: 1500, height: 2000, byteCount: 2_000_000 });

    expect(new Directory(Paths.cache, 'ImageManipulator').list()).toHaveLength(1);
  });

  test('releases every bitmap', async () => {
    await encodeImage({ width: 3000, height: 4000 });

    expect(unreleasedObjects.size).toBe(0);
  });

  test('releases its context when the image cannot be decoded', async () => {
    await expect(encodeImage('not an image')).rejects.toThrow();
    expect(unreleasedObjects.size).toBe(0);
  });

  test('reports a page that cannot be written as a storage failure', async () => {
    const uri = writeCacheFile('photo.jpg', { width: 600, height: 800 });
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('ENOSPC');
    });

    await expect(imageEditor.encodePage(uri)).rejects.toMatchObject({ errorCode: 'write_failed' });
  });
});
