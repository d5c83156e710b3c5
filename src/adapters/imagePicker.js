import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

const listUris = (result) => result?.assets?.map((asset) => asset.uri) ?? [];

/** Resolves with the URIs of temporary copies, in the order chosen. The system's picker needs no permission. */
async function pickImages(maxCount) {
  const result = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: maxCount,
    // At full quality the picker copies each file without decoding it.
    quality: 1,
  });
  return listUris(result);
}

/** Resolves with the images that were picked while Android had destroyed the activity. */
async function getPendingImages() {
  return listUris(await getPendingResultAsync());
}

export const imagePicker = { pickImages, getPendingImages };
