import { Directory, File, Paths } from 'expo-file-system';

const ANALYSES_DIRECTORY_NAME = 'analyses';

// The cache directories in which the camera, the pickers and the manipulator leave their copies.
const TEMPORARY_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'DocumentPicker', 'ImageManipulator'];

// The iOS container's path changes on update, so every URI is derived on use and none is stored.
const getDirectory = (analysisId) => new Directory(Paths.document, ANALYSES_DIRECTORY_NAME, analysisId);
const getFile = (analysisId, filePath) => new File(getDirectory(analysisId), filePath);

function deleteIfPresent(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}

/** Copies the file at sourceUri, which stays as it is. */
async function importFile(analysisId, filePath, sourceUri) {
  getDirectory(analysisId).create({ intermediates: true, idempotent: true });
  await new File(sourceUri).copy(getFile(analysisId, filePath), { overwrite: true });
}

/** Returns the size in bytes, or null when the file is missing. */
function getFileSize(analysisId, filePath) {
  const file = getFile(analysisId, filePath);
  return file.exists ? file.size : null;
}

/** A URI outside the cache may be the user's original, so it is left alone. */
function deleteTemporaryFile(uri) {
  if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
}

function deleteAllTemporaryFiles() {
  for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
}

/** The app's private files, in one directory per analysis. */
export const fileStore = {
  importFile,
  getFileUri: (analysisId, filePath) => getFile(analysisId, filePath).uri,
  getFileSize,
  deleteFile: (analysisId, filePath) => deleteIfPresent(getFile(analysisId, filePath)),
  deleteDirectory: (analysisId) => deleteIfPresent(getDirectory(analysisId)),
  deleteAllDirectories: () => deleteIfPresent(new Directory(Paths.document, ANALYSES_DIRECTORY_NAME)),
  deleteTemporaryFile,
  deleteAllTemporaryFiles,
};
