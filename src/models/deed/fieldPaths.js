/** The kind of each field of a transcript, by its property name. The kind selects the field's parser. */
const KIND_BY_FIELD_NAME = {
  deedType: 'text',
  deedNumber: 'identifier',
  deedDate: 'date',
  registryOffice: 'text',
  consideration: 'money',
  advancePayment: 'money',
  statedTotalArea: 'area',
  statedSheetCount: 'count',
  attorney: 'text',
  name: 'text',
  relation: 'text',
  address: 'text',
  share: 'text',
  district: 'text',
  upazila: 'text',
  mouza: 'text',
  jlNo: 'identifier',
  landClass: 'text',
  dagArea: 'area',
  transferredArea: 'area',
  boundaries: 'text',
  allottee: 'text',
  number: 'identifier',
  quote: 'text',
};

/** The lists whose entries hold fields. */
const LIST_NAMES = ['donors', 'recipients', 'lands', 'dags', 'khatians', 'priorDeeds', 'clauses'];

/** An entry cannot exist without these: a party's name, a dag's or khatian's number, a clause's quote. */
export const REQUIRED_FIELD_NAMES = ['name', 'number', 'quote'];

const PATH_INDEX = /\.\d+/g; // the .0 of lands.0.mouza

/** Returns 'transferredArea' for 'lands.0.transferredArea'. */
export function getFieldName(path) {
  return path.slice(path.lastIndexOf('.') + 1);
}

/** Returns 'lands.0' for 'lands.0.transferredArea'. */
export function getParentPath(path) {
  return path.split('.').slice(0, -1).join('.');
}

/** Returns 'lands.dags.number' for 'lands.0.dags.1.number'. */
export function removePathIndexes(path) {
  return path.replace(PATH_INDEX, '');
}

/** @returns {'identifier' | 'area' | 'money' | 'date' | 'count' | 'text'} */
export function getFieldKind(fieldPath) {
  const kind = KIND_BY_FIELD_NAME[getFieldName(fieldPath)];
  if (!kind) throw new RangeError(`fieldPath ${fieldPath} does not end in the name of a field`);
  return kind;
}

/** Returns the field, entry or list at path, or undefined when the path leads through an entry that does not exist. */
export function getAtPath(root, path) {
  return path.split('.').reduce((node, key) => node?.[key], root);
}

function setAtKeys(node, [key, ...remainingKeys], value) {
  const copy = Array.isArray(node) ? [...node] : { ...node };
  copy[key] = remainingKeys.length === 0 ? value : setAtKeys(node[key], remainingKeys, value);
  return copy;
}

/** Returns a copy of transcript with value at path. */
export function setAtPath(transcript, path, value) {
  if (getAtPath(transcript, path) === undefined) throw new RangeError(`path ${path} does not exist in transcript`);
  return setAtKeys(transcript, path.split('.'), value);
}

/** Returns a copy of a transcript with each field, including each null one, replaced by mapField(field, fieldPath). */
export function mapFields(node, mapField, pathPrefix = '') {
  const copy = { ...node };
  for (const key of Object.keys(node)) {
    if (key in KIND_BY_FIELD_NAME) {
      copy[key] = mapField(node[key], pathPrefix + key);
    } else if (LIST_NAMES.includes(key)) {
      copy[key] = node[key].map((entry, index) => mapFields(entry, mapField, `${pathPrefix}${key}.${index}.`));
    }
  }
  return copy;
}

/** Returns every field of a transcript or of a described deed. */
export function listFields(node) {
  return Object.keys(node).flatMap((key) => {
    if (key in KIND_BY_FIELD_NAME) return [node[key]];
    return LIST_NAMES.includes(key) ? node[key].flatMap(listFields) : [];
  });
}
