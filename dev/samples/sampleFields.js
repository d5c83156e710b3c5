/** box is [x, y, width, height] in fractions of the page's photo. */
export function createField(text, pageNumber, box) {
  const boundingBox = box ? { x: box[0], y: box[1], width: box[2], height: box[3] } : null;
  return { text, pageNumber, extractionStatus: 'clear', boundingBox };
}

export function markUncertain(field, text = field.text) {
  return { ...field, text, extractionStatus: 'uncertain' };
}

export function markIllegible(field) {
  return { ...field, text: '', extractionStatus: 'illegible' };
}
