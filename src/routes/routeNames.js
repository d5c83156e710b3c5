/** Route parameters carry ids and single values, never records. A parameter marked ? is optional. */
export const ROUTES = {
  home: 'Home',
  source: 'Source', // { analysisId? }
  camera: 'Camera', // { analysisId }
  processing: 'Processing', // { analysisId }; starts the analysis when it opens
  viewer: 'Viewer', // { analysisId, pageNumber? }
  result: 'Result', // { analysisId }
  claimCheck: 'ClaimCheck', // { analysisId }
  glossary: 'Glossary',
  landCalculator: 'LandCalculator', // { recordId? } to start from a saved calculation
  converter: 'Converter', // { recordId? }, or { analysisId, amountDecimal, isUncertain } from a deed
  anaGanda: 'AnaGanda', // { recordId? }
  savedCalculation: 'SavedCalculation', // { recordId }
  history: 'History',
  settings: 'Settings',
  privacy: 'Privacy',
  about: 'About',
};
