const createBoundingBox = ([x, y, width, height]) => ({ x, y, width, height });

/** box is [x, y, width, height] in fractions of the page's photo. */
export function createField(text, pageNumber, box) {
  return { text, pageNumber, extractionStatus: 'clear', boundingBox: box ? createBoundingBox(box) : null };
}

export function markUncertain(field, text = field.text) {
  return { ...field, text, extractionStatus: 'uncertain' };
}

export function markIllegible(field) {
  return { ...field, text: '', extractionStatus: 'illegible' };
}
