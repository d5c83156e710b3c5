const LABEL_HEIGHT = 20;
const LABEL_CHARACTER_WIDTH = 8;
const LABEL_PADDING = 6;
// A longer label lies along its side, as on a surveyor's drawing, so that it takes no room from the plot.
const MAX_UPRIGHT_LABEL_LENGTH = 3;

/** @typedef {{ left: number, top: number, width: number, rotationRadians: number }} LabelFrame */

function estimateLabelWidth(characterCount) {
  return characterCount * LABEL_CHARACTER_WIDTH + LABEL_PADDING;
}

function getExtent(values) {
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  return { center: (minValue + maxValue) / 2, size: maxValue - minValue };
}

/** Scales vertices equally on both axes, and centres them in the canvas with a margin for the labels. */
export function fitVertices(vertices, canvas) {
  const horizontal = getExtent(vertices.map((vertex) => vertex.x));
  const vertical = getExtent(vertices.map((vertex) => vertex.y));
  const maxWidth = canvas.width - 2 * estimateLabelWidth(MAX_UPRIGHT_LABEL_LENGTH);
  const maxHeight = canvas.height - 2 * LABEL_HEIGHT;
  const scale = Math.min(maxWidth / horizontal.size, maxHeight / vertical.size);

  return vertices.map(({ x, y }) => ({
    x: canvas.width / 2 + (x - horizontal.center) * scale,
    y: canvas.height / 2 + (y - vertical.center) * scale,
  }));
}

/** Returns the LabelFrame of an upright label on the middle of a line. */
export function getCenteredLabelFrame(text, start, end) {
  const width = estimateLabelWidth(text.length);
  return { width, left: (start.x + end.x - width) / 2, top: (start.y + end.y - LABEL_HEIGHT) / 2, rotationRadians: 0 };
}

/** Returns the LabelFrame of a label just outside the middle of a clockwise polygon's side. */
export function getSideLabelFrame(text, start, end) {
  const { width, left, top } = getCenteredLabelFrame(text, start, end);
  const sideAngle = Math.atan2(end.y - start.y, end.x - start.x);
  const normalX = Math.sin(sideAngle);
  const normalY = -Math.cos(sideAngle);

  const isUpright = text.length <= MAX_UPRIGHT_LABEL_LENGTH;
  const depth = isUpright ? Math.abs(normalX) * width + Math.abs(normalY) * LABEL_HEIGHT : LABEL_HEIGHT;
  // The arctangent of the slope is within a quarter turn, so the text is never upside down.
  const rotationRadians = isUpright ? 0 : Math.atan(Math.tan(sideAngle));
  return { width, left: left + (normalX * depth) / 2, top: top + (normalY * depth) / 2, rotationRadians };
}
