/** The frame shows at least this fraction of the photo's short side, so that the words around a value are in view. */
const MIN_VISIBLE_FRACTION = 0.3;
/** A reader's box can miss a leading digit or decimal point, which the outline must not cover. */
const MAX_HIGHLIGHT_PADDING = 8;
const FRAME_MARGIN = 12;

const WHOLE_PAGE = { x: 0, y: 0, width: 1, height: 1 };

/** Returns the image's offset on one axis that centres the box, without showing space beyond an edge of the image. */
function calculateOffset(boxCenter, imageLength, frameLength) {
  if (imageLength <= frameLength) return (frameLength - imageLength) / 2;
  return Math.min(0, Math.max(frameLength - imageLength, frameLength / 2 - boxCenter * imageLength));
}

/**
 * Positions a photo so that a bounding box fills a frame. With a null boundingBox, the whole photo fits the frame.
 * @returns {{ imageRect: object, highlightRect: object | null }} Each is { left, top, width, height } in the frame.
 */
export function calculatePhotoCrop(boundingBox, imageSize, frameSize) {
  const box = boundingBox ?? WHOLE_PAGE;
  const maxScale =
    Math.max(frameSize.width, frameSize.height) / (MIN_VISIBLE_FRACTION * Math.min(imageSize.width, imageSize.height));
  const scale = Math.min(
    maxScale,
    (frameSize.width - 2 * FRAME_MARGIN) / (box.width * imageSize.width),
    (frameSize.height - 2 * FRAME_MARGIN) / (box.height * imageSize.height),
  );
  const width = imageSize.width * scale;
  const height = imageSize.height * scale;
  const left = calculateOffset(box.x + box.width / 2, width, frameSize.width);
  const top = calculateOffset(box.y + box.height / 2, height, frameSize.height);

  const padding = MAX_HIGHLIGHT_PADDING * (scale / maxScale);
  const highlightRect = boundingBox && {
    left: left + box.x * width - padding,
    top: top + box.y * height - padding,
    width: box.width * width + 2 * padding,
    height: box.height * height + 2 * padding,
  };
  return { imageRect: { left, top, width, height }, highlightRect };
}
