// A mock of expo-image-manipulator over the mock file system. An image file holds JSON: { width, height }, and
// byteCount, its size as a JPEG of full quality.

import { File, Paths } from 'expo-file-system';

/** The contexts and images that have not been released. */
export const unreleasedObjects = new Set();

let savedImageCount = 0;

function createSharedObject(members) {
  const sharedObject = { ...members, release: () => unreleasedObjects.delete(sharedObject) };
  unreleasedObjects.add(sharedObject);
  return sharedObject;
}

function createImageRef(image) {
  async function saveAsync({ format, compress }) {
    savedImageCount += 1;
    const file = new File(Paths.cache, 'ImageManipulator', `${savedImageCount}.jpg`);
    file.create({ intermediates: true });
    file.write(JSON.stringify({ ...image, format, compress }).padEnd((image.byteCount ?? 0) * compress));
    return { uri: file.uri, width: image.width, height: image.height };
  }

  return createSharedObject({ width: image.width, height: image.height, saveAsync });
}

/** As on a phone, a missing side follows the aspect ratio, and a small image is enlarged. */
function resizeImage(image, { width, height }) {
  const aspectRatio = image.width / image.height;
  return {
    ...image,
    width: width ?? Math.trunc(height * aspectRatio),
    height: height ?? Math.trunc(width / aspectRatio),
  };
}

function createManipulationContext(uri) {
  const transformers = [];
  return createSharedObject({
    resize: (size) => transformers.push((image) => resizeImage(image, size)),
    rotate: (degrees) =>
      transformers.push((image) => ({ ...image, width: image.height, height: image.width, degrees })),
    async renderAsync() {
      const sourceImage = await new File(uri).json();
      return createImageRef(transformers.reduce((image, transformImage) => transformImage(image), sourceImage));
    },
  });
}

export const ImageManipulator = { manipulate: createManipulationContext };
export const { SaveFormat } = jest.requireActual('expo-image-manipulator/src/ImageManipulator.types');
