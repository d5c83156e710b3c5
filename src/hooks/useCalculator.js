import { useCallback, useState } from 'react';
import { createCalculationReport } from '../i18n/calculations/createCalculationReport.js';
import { getUnitStandards } from '../models/settings.js';
import { useSettings } from './useSettings.js';

/**
 * Holds a calculator's form, and evaluates it with the current settings. Returns the members of
 * evaluateForm(form, unitStandards) too. setField(name, value) is stable, so memoised fields skip others' keystrokes.
 */
export function useCalculator(createForm, evaluateForm) {
  const settings = useSettings();
  const [initialForm] = useState(createForm);
  const [form, setForm] = useState(initialForm);
  const setField = useCallback((name, value) => setForm((previousForm) => ({ ...previousForm, [name]: value })), []);
  const updateField = useCallback(
    (name, updateValue) => setForm((previousForm) => ({ ...previousForm, [name]: updateValue(previousForm[name]) })),
    [],
  );

  const evaluation = evaluateForm(form, getUnitStandards(settings));
  const report = evaluation.calculation && createCalculationReport(evaluation.calculation, settings.decimals);
  return { ...evaluation, report, form, initialForm, setField, updateField };
}
