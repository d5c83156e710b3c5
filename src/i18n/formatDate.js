import { convertToBanglaDigits } from '../models/numerals.js';
import { i18n } from './i18n.js';

/** Formats an ISO timestamp as a day in the phone's time zone: ২ জানুয়ারি ২০২৬. */
export function formatDate(timestamp) {
  const date = new Date(timestamp);
  return convertToBanglaDigits(`${date.getDate()} ${i18n.t(`dates.months.${date.getMonth()}`)} ${date.getFullYear()}`);
}

/** As formatDate, but names today and yesterday. */
export function formatRelativeDate(timestamp, now = new Date()) {
  const day = new Date(timestamp).toDateString();
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (day === now.toDateString()) return i18n.t('dates.today');
  if (day === yesterday.toDateString()) return i18n.t('dates.yesterday');
  return formatDate(timestamp);
}
