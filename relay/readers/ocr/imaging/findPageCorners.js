import { cumsum, greatest, pairs, sort, sum } from 'd3-array';
import { BACKGROUND_CELL_PIXELS } from './estimateBackground.js';
import { createLineProjection } from './estimateLineDirection.js';

const RIGHT_ANGLE_RADIANS = Math.PI / 2;

/** An edge of the outline that tilts further belongs to a corner or a tear. */
const MAX_SIDE_TILT_RADIANS = 0.3;

/** A shorter visible side, relative to the image's long side, gives no reliable tilt. */
const MIN_SIDE_LENGTH_FRACTION = 0.3;
const IMAGE_BORDER_PIXELS = 2 * BACKGROUND_CELL_PIXELS;

/** Returns the line with the given outward normal that touches the outline, as normalX * x + normalY * y = distance. */
function findTangent(outline, normalRadians) {
  const normalX = Math.cos(normalRadians);
  const normalY = Math.sin(normalRadians);
  const [x, y] = greatest(outline, ([pointX, pointY]) => normalX * pointX + normalY * pointY);
  return { normalX, normalY, x, y, distance: normalX * x + normalY * y };
}

function intersectLines(first, second) {
  const determinant = first.normalX * second.normalY - first.normalY * second.normalX;
  return [
    (first.distance * second.normalY - second.distance * first.normalY) / determinant,
    (second.distance * first.normalX - first.distance * second.normalX) / determinant,
  ];
}

/** Where the sheet extends past the image, the outline follows the image's border. Those edges are excluded. */
function listPaperEdges(outline, { width, height }) {
  const edges = [];
  for (const [[startX, startY], [endX, endY]] of pairs([...outline, outline[0]])) {
    const x = (startX + endX) / 2;
    const y = (startY + endY) / 2;
    if (Math.min(x, y, width - x, height - y) <= IMAGE_BORDER_PIXELS) continue;
    edges.push({
      length: Math.hypot(endX - startX, endY - startY),
      normalRadians: Math.atan2(endY - startY, endX - startX) + RIGHT_ANGLE_RADIANS,
    });
  }
  return edges;
}

/** Returns the length-weighted median tilt of the edges that face normalRadians, or 0 where they are too short. */
function measureSideTiltRadians(outline, imageSize, normalRadians) {
  const edges = listPaperEdges(outline, imageSize)
    .filter((edge) => Math.cos(edge.normalRadians - normalRadians) >= Math.cos(MAX_SIDE_TILT_RADIANS))
    .map((edge) => ({ length: edge.length, tiltRadians: Math.asin(Math.sin(edge.normalRadians - normalRadians)) }));
  const sideLength = sum(edges, (edge) => edge.length);
  if (sideLength < MIN_SIDE_LENGTH_FRACTION * Math.max(imageSize.width, imageSize.height)) return 0;

  const sortedEdges = sort(edges, (edge) => edge.tiltRadians);
  const medianIndex = cumsum(sortedEdges, (edge) => edge.length).findIndex((length) => length >= sideLength / 2);
  return sortedEdges[medianIndex].tiltRadians;
}

function findTangentAlongText(outline, lineDirection, normalRadians) {
  const { x, y } = findTangent(outline, normalRadians);
  const projectAcrossLines = createLineProjection(lineDirection);
  return findTangent(outline, normalRadians + Math.atan(lineDirection.convergence * projectAcrossLines(x, y)));
}

function findTangentAlongPaper(outline, imageSize, normalRadians) {
  return findTangent(outline, normalRadians + measureSideTiltRadians(outline, imageSize, normalRadians));
}

/**
 * Returns the quadrilateral around the sheet as [x, y] corners, clockwise from the text's top left. Its top and bottom
 * follow the lines of text, which are always visible. Its sides follow the paper's edges where those are visible.
 */
export function findPageCorners(outline, imageSize, lineDirection) {
  const { angleRadians } = lineDirection;
  const top = findTangentAlongText(outline, lineDirection, angleRadians - RIGHT_ANGLE_RADIANS);
  const bottom = findTangentAlongText(outline, lineDirection, angleRadians + RIGHT_ANGLE_RADIANS);
  const left = findTangentAlongPaper(outline, imageSize, angleRadians + Math.PI);
  const right = findTangentAlongPaper(outline, imageSize, angleRadians);
  return pairs([left, top, right, bottom, left], intersectLines);
}
