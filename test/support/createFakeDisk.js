const DEFAULT_BYTE_COUNT = 400 * 1024;

/** An app container in memory. A file is { content, byteCount }, where content is a label that follows its copies. */
export function createFakeDisk() {
  let containerUri = 'file:///container-1/';
  let temporaryFileCount = 0;
  const fileByPath = new Map();

  const getStoredPath = (analysisId, filePath) => `documents/${analysisId}/${filePath}`;
  const getPath = (uri) => uri.replace(containerUri, '');
  const listPaths = (prefix) => [...fileByPath.keys()].filter((path) => path.startsWith(prefix));

  function deleteByPrefix(prefix) {
    for (const path of listPaths(prefix)) fileByPath.delete(path);
  }

  /** A URI outside every container stands for a bundled sample, which always exists. */
  function readFile(uri) {
    if (!uri.startsWith('file:///container-')) return { content: uri, byteCount: DEFAULT_BYTE_COUNT };
    if (!fileByPath.has(getPath(uri))) throw new Error(`uri ${uri} does not exist`);
    return fileByPath.get(getPath(uri));
  }

  /** Returns the URI of the new file. */
  function writeTemporaryFile(file) {
    temporaryFileCount += 1;
    const path = `cache/${temporaryFileCount}`;
    fileByPath.set(path, { byteCount: DEFAULT_BYTE_COUNT, ...file });
    return containerUri + path;
  }

  const fileStore = {
    async importFile(analysisId, filePath, sourceUri) {
      fileByPath.set(getStoredPath(analysisId, filePath), readFile(sourceUri));
    },
    getFileUri: (analysisId, filePath) => containerUri + getStoredPath(analysisId, filePath),
    getFileSize: (analysisId, filePath) => fileByPath.get(getStoredPath(analysisId, filePath))?.byteCount ?? null,
    deleteFile: (analysisId, filePath) => fileByPath.delete(getStoredPath(analysisId, filePath)),
    deleteDirectory: (analysisId) => deleteByPrefix(getStoredPath(analysisId, '')),
    deleteAllDirectories: () => deleteByPrefix('documents/'),
    deleteTemporaryFile: (uri) => getPath(uri).startsWith('cache/') && fileByPath.delete(getPath(uri)),
    deleteAllTemporaryFiles: () => deleteByPrefix('cache/'),
  };

  return {
    fileStore,
    readFile,
    writeTemporaryFile,
    listStoredPaths: () => listPaths('documents/'),
    listTemporaryPaths: () => listPaths('cache/'),
    moveContainer() {
      containerUri = 'file:///container-2/';
    },
  };
}
