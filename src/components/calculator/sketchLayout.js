const LABEL_HEIGHT = 20;
const LABEL_CHARACTER_WIDTH = 8;
const LABEL_GAP = 3;
const MIN_LABEL_WIDTH = 16;
const MIN_SHAPE_WIDTH = 32;

function estimateLabelWidth(text) {
  return Math.max(MIN_LABEL_WIDTH, text.length * LABEL_CHARACTER_WIDTH);
}

function getExtent(values) {
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  return { center: (minValue + maxValue) / 2, size: maxValue - minValue };
}

/** Scales vertices equally on both axes, and centres them in the canvas with a margin for the labels. */
export function fitVertices(vertices, labelTexts, canvas) {
  const horizontal = getExtent(vertices.map((vertex) => vertex.x));
  const vertical = getExtent(vertices.map((vertex) => vertex.y));
  const sideMargin = Math.max(...labelTexts.map(estimateLabelWidth)) + LABEL_GAP;
  const maxWidth = Math.max(MIN_SHAPE_WIDTH, canvas.width - 2 * sideMargin);
  const maxHeight = canvas.height - 2 * LABEL_HEIGHT;
  const scale = Math.min(maxWidth / horizontal.size, maxHeight / vertical.size);

  return vertices.map(({ x, y }) => ({
    x: canvas.width / 2 + (x - horizontal.center) * scale,
    y: canvas.height / 2 + (y - vertical.center) * scale,
  }));
}

/** Returns the frame of a label centred on the middle of a line. */
export function getCenteredLabelFrame(text, start, end) {
  const width = estimateLabelWidth(text) + 2 * LABEL_GAP;
  return { width, left: (start.x + end.x - width) / 2, top: (start.y + end.y - LABEL_HEIGHT) / 2 };
}

/** Returns the frame of a label just outside the middle of a clockwise polygon's side. */
export function getSideLabelFrame(text, start, end) {
  const { width, left, top } = getCenteredLabelFrame(text, start, end);
  const normalAngle = Math.atan2(start.x - end.x, end.y - start.y);
  const normalX = Math.cos(normalAngle);
  const normalY = Math.sin(normalAngle);
  const distance = (Math.abs(normalX) * width + Math.abs(normalY) * LABEL_HEIGHT) / 2;
  return { width, left: left + normalX * distance, top: top + normalY * distance };
}
