import { cumsum, greatest, pairs, sort, sum } from 'd3-array';
import { BACKGROUND_CELL_PIXELS } from './estimateBackground.js';
import { createLineProjection } from './estimateLineDirection.js';

const QUARTER_TURN = Math.PI / 2;
const MAX_SIDE_TILT_RADIANS = 0.3;
const MIN_SIDE_LENGTH_FRACTION = 0.3;

/** Returns the line with the given outward normal that touches the outline, as normalX * x + normalY * y = distance. */
function findTangent(outline, normalAngle) {
  const normalX = Math.cos(normalAngle);
  const normalY = Math.sin(normalAngle);
  const point = greatest(outline, ([x, y]) => normalX * x + normalY * y);
  return { normalX, normalY, point, distance: normalX * point[0] + normalY * point[1] };
}

function intersectLines(first, second) {
  const determinant = first.normalX * second.normalY - first.normalY * second.normalX;
  return [
    (first.distance * second.normalY - second.distance * first.normalY) / determinant,
    (second.distance * first.normalX - first.distance * second.normalX) / determinant,
  ];
}

/** The outline follows the image's border where the sheet extends past it. Those edges say nothing about the sheet. */
function listPaperEdges(outline, { width, height }) {
  return pairs([...outline, outline[0]], ([startX, startY], [endX, endY]) => {
    const x = (startX + endX) / 2;
    const y = (startY + endY) / 2;
    return {
      isOnBorder: Math.min(x, y, width - x, height - y) <= 2 * BACKGROUND_CELL_PIXELS,
      length: Math.hypot(endX - startX, endY - startY),
      normalAngle: Math.atan2(endY - startY, endX - startX) + QUARTER_TURN,
    };
  }).filter((edge) => !edge.isOnBorder);
}

/** Returns the length-weighted median tilt of the edges that face normalAngle, or 0 where too little of them shows. */
function measureSideTilt(outline, imageSize, normalAngle) {
  const edges = listPaperEdges(outline, imageSize)
    .filter((edge) => Math.cos(edge.normalAngle - normalAngle) >= Math.cos(MAX_SIDE_TILT_RADIANS))
    .map((edge) => ({ length: edge.length, tilt: Math.asin(Math.sin(edge.normalAngle - normalAngle)) }));
  const sideLength = sum(edges, (edge) => edge.length);
  if (sideLength < MIN_SIDE_LENGTH_FRACTION * Math.max(imageSize.width, imageSize.height)) return 0;

  const sortedEdges = sort(edges, (edge) => edge.tilt);
  const medianIndex = cumsum(sortedEdges, (edge) => edge.length).findIndex((length) => length >= sideLength / 2);
  return sortedEdges[medianIndex].tilt;
}

/**
 * Returns the quadrilateral around the sheet as [x, y] corners, clockwise from the text's top left. Its top and bottom
 * follow the lines of text, which are always visible. Its sides follow the paper where its edges are.
 */
export function findPageCorners(outline, imageSize, lineDirection) {
  const { angle, convergence } = lineDirection;
  const projectAcrossLines = createLineProjection(lineDirection);

  const [top, bottom] = [angle - QUARTER_TURN, angle + QUARTER_TURN].map((normalAngle) => {
    const lineTilt = Math.atan(convergence * projectAcrossLines(...findTangent(outline, normalAngle).point));
    return findTangent(outline, normalAngle + lineTilt);
  });
  const [left, right] = [angle + Math.PI, angle].map((normalAngle) =>
    findTangent(outline, normalAngle + measureSideTilt(outline, imageSize, normalAngle)),
  );
  return pairs([left, top, right, bottom, left], intersectLines);
}
