import { getCertainCategory } from '../models/deed/categoryRules.js';
import { getSurveyLabel } from '../models/deed/corrections/fieldCorrections.js';
import { getFieldName, removePathIndexes } from '../models/deed/fieldPaths.js';
import { formatSurveyLabel } from '../models/deed/formatSurveyLabel.js';
import { i18n } from './i18n.js';

const CATEGORY_DEPENDENT_FIELD_NAMES = ['transferredArea', 'consideration'];

/** Returns the label of a field of a described deed, for use inside its card: দাগ. */
export function formatFieldLabel(deed, fieldPath) {
  const fieldName = getFieldName(fieldPath);
  return CATEGORY_DEPENDENT_FIELD_NAMES.includes(fieldName)
    ? i18n.t(`deedCategories.${getCertainCategory(deed)}.${fieldName}`)
    : i18n.t(`fieldLabels.${removePathIndexes(fieldPath)}`);
}

/** Returns a label that identifies a field away from its card: আর.এস দাগ (জমি ২). */
export function formatFullFieldLabel(deed, fieldPath) {
  const surveyLabel = formatSurveyLabel(getSurveyLabel(deed, fieldPath) ?? '');
  const label = [surveyLabel, formatFieldLabel(deed, fieldPath)].filter(Boolean).join(' ');
  const [listName, index] = fieldPath.split('.');
  if (index === undefined || deed[listName].length === 1) return label;

  const entryNumber = Number(index) + 1;
  return listName === 'lands'
    ? i18n.t('deedValues.labelInRow', { label, entryNumber })
    : i18n.t('deedValues.labelInList', { label, entryNumber });
}
