import { DEFAULT_UNIT_STANDARDS } from '../../src/models/areaUnits.js';
import { createPlotForm, evaluatePlotForm } from '../../src/models/plot/plotForm.js';
import { createShareForm, evaluateShareForm } from '../../src/models/shares/shareForm.js';
import { createShareTexts, editShareTexts } from '../../src/models/shares/shareTexts.js';

/** Returns the ShareTexts after each text is typed into a blank share, in order. */
export function typeShareTexts(textByName) {
  let shareTexts = createShareTexts();
  for (const [name, text] of Object.entries(textByName)) shareTexts = editShareTexts(shareTexts, name, text);
  return shareTexts;
}

/** Each owner is a name and the texts of a share: { name: 'করিম', ana: '8' }. */
export function typeOwnerForms(owners) {
  return owners.map(({ name = '', ...textByName }, key) => ({ key, name, shareTexts: typeShareTexts(textByName) }));
}

export function evaluatePlot(formOverrides) {
  return evaluatePlotForm({ ...createPlotForm(), ...formOverrides }, DEFAULT_UNIT_STANDARDS);
}

export function evaluateShare(formOverrides) {
  return evaluateShareForm({ ...createShareForm(), ...formOverrides }, DEFAULT_UNIT_STANDARDS);
}
