import { i18n } from '../i18n.js';

/** Returns the message of an InputError, or null when there is no error. */
export function formatInputError(error) {
  if (!error) return null;
  const { code, minValue, maxValue } = error;
  return i18n.t(`inputErrors.${code}`, { minValue, maxValue });
}
