import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeed } from '../../hooks/useDeed.js';
import { useSettings } from '../../hooks/useSettings.js';
import { formatFieldValue } from '../../i18n/formatDeedValue.js';
import { PRIMARY_AREA_UNITS } from '../../models/areaUnits.js';
import { SURVEY_LABEL_CHOICES } from '../../models/deed/corrections/fieldCorrections.js';
import { validateFieldText } from '../../models/deed/corrections/validateFieldText.js';
import { describeField } from '../../models/deed/describeField.js';
import { getFieldKind } from '../../models/deed/fieldPaths.js';
import { formatSurveyLabel } from '../../models/deed/formatSurveyLabel.js';
import { SPACING } from '../../theme/tokens.js';
import { AppText } from '../AppText.js';
import { LabeledChips } from '../LabeledChips.js';
import { TextField } from '../TextField.js';

const AMOUNT_KINDS = ['area', 'money'];
const MAX_SINGLE_LINE_LENGTH = 24;

/** The deed's own label is first, and replaces the choice that differs from it only in punctuation. */
function listSurveyLabels(writtenLabel) {
  const otherLabels = [...SURVEY_LABEL_CHOICES, ''].filter((label) => label !== formatSurveyLabel(writtenLabel));
  return [writtenLabel, ...otherLabels];
}

/** Says how a typed amount is understood, or offers the units that a bare number lacks. */
function AmountFeedback({ fieldPath, text, onChangeText }) {
  const { t } = useTranslation();
  const { analysis } = useDeed();
  const { decimals } = useSettings();

  const errorCode = validateFieldText(fieldPath, text);
  if (errorCode === 'area_unit_missing') {
    const options = PRIMARY_AREA_UNITS.map((unit) => ({ value: unit, label: t(`areaUnits.${unit}`) }));
    const appendUnit = (unit) => onChangeText(`${text.trim()} ${t(`areaUnits.${unit}`)}`);
    return <LabeledChips isScrollable label={t('fieldSheet.unit')} options={options} onChange={appendUnit} />;
  }
  if (errorCode) return null;

  const field = describeField({ text, extractionStatus: 'user_confirmed' }, fieldPath, analysis.unitStandards);
  return (
    <AppText variant="caption" color="secondaryText">
      {t('fieldSheet.parsedValue', { value: formatFieldValue(field, decimals) })}
    </AppText>
  );
}

/**
 * Edits draft, which is { text, surveyLabel }. surveyLabel is null except for a dag or khatian; initialSurveyLabel is
 * its label as the deed writes it. containerRef refers to the input with its error and feedback.
 */
export function FieldInput({ fieldPath, draft, initialSurveyLabel, containerRef, onChange, ...textFieldProps }) {
  const { t } = useTranslation();
  // Decided once, because iOS replaces the native input when multiline changes.
  const [isMultiline] = useState(draft.text.length > MAX_SINGLE_LINE_LENGTH);

  const kind = getFieldKind(fieldPath);
  const changeText = (text) => onChange({ ...draft, text });

  return (
    <>
      <View ref={containerRef} style={styles.container}>
        <TextField
          multiline={isMultiline}
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          placeholder={kind === 'text' ? undefined : t(`fieldSheet.examples.${kind}`)}
          value={draft.text}
          onChangeText={changeText}
          {...textFieldProps}
        />
        {AMOUNT_KINDS.includes(kind) && (
          <AmountFeedback fieldPath={fieldPath} text={draft.text} onChangeText={changeText} />
        )}
      </View>
      {draft.surveyLabel !== null && (
        <LabeledChips
          isScrollable
          label={t('fieldSheet.survey')}
          options={listSurveyLabels(initialSurveyLabel).map((value) => ({
            value,
            label: formatSurveyLabel(value) || t('fieldSheet.noSurvey'),
          }))}
          value={draft.surveyLabel}
          onChange={(surveyLabel) => onChange({ ...draft, surveyLabel })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
