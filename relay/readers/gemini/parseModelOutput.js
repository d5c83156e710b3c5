import { AnalysisError } from '../../../src/models/errorCodes.js';

/** A box that leaves the page by more than this fraction is on another scale, such as pixels. */
const MAX_BOX_OVERSHOOT = 0.05;

function clampValue(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

function fitBoxToPage(boundingBox) {
  if (!boundingBox) return null;
  const { x, y, width, height } = boundingBox;
  const edges = [x, y, x + width, y + height];
  if (!edges.every((edge) => edge >= -MAX_BOX_OVERSHOOT && edge <= 1 + MAX_BOX_OVERSHOOT)) return null;

  const left = Math.max(x, 0);
  const top = Math.max(y, 0);
  const fittedBox = { x: left, y: top, width: Math.min(width, 1 - left), height: Math.min(height, 1 - top) };
  return fittedBox.width > 0 && fittedBox.height > 0 ? fittedBox : null;
}

/** A value that the model places on a page that was not sent may be invented. */
function getExtractionStatus(field, hasValidPage) {
  if (field.extractionStatus === 'illegible') return 'illegible';
  return field.extractionStatus === 'clear' && hasValidPage ? 'clear' : 'uncertain';
}

/** A misplaced box or page costs that value its highlight, not the user the whole reading. */
function repairField(field, pageCount) {
  const pageNumber = clampValue(Math.round(field.pageNumber) || 1, 1, pageCount);
  const hasValidPage = pageNumber === field.pageNumber;
  return {
    text: field.text,
    pageNumber,
    extractionStatus: getExtractionStatus(field, hasValidPage),
    boundingBox: hasValidPage ? fitBoxToPage(field.boundingBox) : null,
  };
}

/** Parses the model's JSON into a transcript, which the route then validates. */
export function parseModelOutput(jsonText, pageCount) {
  function reviveValue(key, value) {
    const isField = typeof value?.text === 'string';
    return isField ? repairField(value, pageCount) : value;
  }

  try {
    return { ...JSON.parse(jsonText, reviveValue), pageCount };
  } catch (error) {
    throw new AnalysisError('invalid_reader_output', "the model's output is not JSON", { cause: error });
  }
}
