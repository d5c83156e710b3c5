import { AnalysisError } from '../../../src/models/errorCodes.js';

/** A box that exceeds the page bounds by more than this fraction has another unit, such as pixels. */
const MAX_BOX_OVERSHOOT = 0.05;

function clampValue(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

function fitBoxToPage(boundingBox) {
  const { x, y, width, height } = boundingBox ?? {};
  if (![x, y, width, height].every(Number.isFinite)) return null;
  const edges = [x, y, x + width, y + height];
  if (!edges.every((edge) => edge >= -MAX_BOX_OVERSHOOT && edge <= 1 + MAX_BOX_OVERSHOOT)) return null;

  const left = Math.max(x, 0);
  const top = Math.max(y, 0);
  const fittedBox = { x: left, y: top, width: Math.min(width, 1 - left), height: Math.min(height, 1 - top) };
  return fittedBox.width > 0 && fittedBox.height > 0 ? fittedBox : null;
}

/** A field whose pageNumber is outside the upload may be hallucinated. */
function getExtractionStatus(field, hasValidPage) {
  if (field.extractionStatus === 'illegible') return 'illegible';
  return field.extractionStatus === 'clear' && hasValidPage ? 'clear' : 'uncertain';
}

/** Drops an invalid boundingBox and clamps pageNumber, so that neither fails the whole transcript's validation. */
function repairField(field, pageCount) {
  const pageNumber = Number.isInteger(field.pageNumber) ? clampValue(field.pageNumber, 1, pageCount) : 1;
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
