import { createInstance } from 'i18next';
import { convertToBanglaDigits, formatMeasurement } from '../models/numerals.js';
import * as calculators from './bn/calculators.js';
import * as capture from './bn/capture.js';
import * as claim from './bn/claim.js';
import * as common from './bn/common.js';
import * as glossary from './bn/glossary.js';
import * as history from './bn/history.js';
import * as home from './bn/home.js';
import * as privacy from './bn/privacy.js';
import * as processing from './bn/processing.js';
import * as result from './bn/result.js';
import * as settings from './bn/settings.js';

const MAX_INTERPOLATED_DECIMAL_PLACE_COUNT = 4;

/** Each named export of a string module is one key prefix. */
export const TRANSLATIONS = {
  ...calculators,
  ...capture,
  ...claim,
  ...common,
  ...glossary,
  ...history,
  ...home,
  ...privacy,
  ...processing,
  ...result,
  ...settings,
};

export const i18n = createInstance();

i18n.init({
  lng: 'bn',
  resources: { bn: { translation: TRANSLATIONS } },
  initAsync: false,
  // Without an explicit separator, each lookup first tests whether its key is a sentence.
  keySeparator: '.',
  interpolation: { escapeValue: false },
});

// These replace i18next's Intl formatters, whose output differs between Node, Android and iOS.
i18n.services.formatter.add('number', (value) =>
  formatMeasurement(value, MAX_INTERPOLATED_DECIMAL_PLACE_COUNT, { shouldTrimZeros: true }),
);
i18n.services.formatter.add('digits', (value) => convertToBanglaDigits(value));
