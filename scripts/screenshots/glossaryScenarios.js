import { createKeyboardScenario, createScenario } from './createScenario.js';
import { createFillStep, createPressStep } from './scenarioSteps.js';

const OPEN_GLOSSARY = createPressStep('দলিলের শব্দের মানে');
const SEARCH = [OPEN_GLOSSARY, createFillStep({ 'শব্দ খুঁজুন': 'খতিয়ান' })];
const NO_MATCH = [OPEN_GLOSSARY, createFillStep({ 'শব্দ খুঁজুন': 'উড়োজাহাজ' })];

export const GLOSSARY_SCENARIOS = [
  createScenario('glossary-list', [OPEN_GLOSSARY]),
  createScenario('glossary-search', SEARCH),
  createScenario('glossary-no-match', NO_MATCH),
  createScenario('glossary-term', [OPEN_GLOSSARY, createPressStep(/^সাফ কবলা /)]),

  createKeyboardScenario('glossary-search', SEARCH),
  createKeyboardScenario('glossary-no-match', NO_MATCH),
];
