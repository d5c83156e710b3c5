import { createField, isReadClearly } from '../createField.js';

export function createNameField(name, deed, label = []) {
  return createField([...label, ...name], isReadClearly(name));
}
