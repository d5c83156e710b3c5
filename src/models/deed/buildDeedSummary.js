import { hasConsideration } from './categoryRules.js';
import { describeDeed } from './describeDeed.js';
import { hasText } from './describeField.js';
import { mapFields } from './fieldPaths.js';
import { listDeedTerms } from './listDeedTerms.js';
import { listSurveySeries } from './parsing/surveySeries.js';
import { sanitizeTranscript } from './sanitizeTranscript.js';
import { writeSummarySegments } from './summary/writeSummarySegments.js';
import { NOT_A_DEED } from './summarySchema.js';
import { createEmptyTranscript } from './transcriptSchema.js';

function buildNonDeedSummary({ documentKind, pageCount }) {
  return {
    deedType: NOT_A_DEED,
    deedCategory: null,
    deedNumber: null,
    deedDate: null,
    registryOffice: null,
    donors: [],
    recipients: [],
    lands: [],
    considerationTaka: null,
    summaryBn: '',
    summarySegments: [],
    terms: [],
    confidence: 'low',
    findings: [],
    transcript: createEmptyTranscript(documentKind, pageCount),
  };
}

function summarizeParty({ name, relation, address }) {
  return { name: name.text, relation: relation.text || null, address: address.text || null };
}

/** A number labelled সি.এস ও এস.এ is a khatian of each series. */
function summarizeKhatian({ surveyLabel, number }) {
  const seriesList = listSurveySeries(surveyLabel);
  return (seriesList.length > 0 ? seriesList : ['other']).map((series) => ({ series, number: number.identifier }));
}

function summarizeLand({ mouza, jlNo, dags, khatians, transferredArea }) {
  return {
    mouza: mouza.text || null,
    jlNo: jlNo.identifier || null,
    dagNumbers: [...new Set(dags.filter((dag) => hasText(dag.number)).map((dag) => dag.number.identifier))],
    khatians: khatians.filter((khatian) => hasText(khatian.number)).flatMap(summarizeKhatian),
    amountDecimal: transferredArea.amountDecimal,
    amountText: transferredArea.text,
  };
}

function getConfidence({ donors, recipients, lands }) {
  const requiredLists = [donors, recipients, lands, ...lands.map((land) => land.dags)];
  const keyFields = [
    ...[...donors, ...recipients].map((party) => party.name),
    ...lands.flatMap((land) => [land.transferredArea, ...land.dags.map((dag) => dag.number)]),
  ];
  if (requiredLists.some((list) => list.length === 0) || !keyFields.every(hasText)) return 'low';
  return keyFields.some((field) => field.isUncertain) ? 'medium' : 'high';
}

function markUncertainFields(transcript, uncertainFields) {
  const statusByPath = new Map(uncertainFields.map(({ fieldPath, status }) => [fieldPath, status]));
  return mapFields(transcript, (field, fieldPath) =>
    statusByPath.has(fieldPath) ? { ...field, extractionStatus: statusByPath.get(fieldPath) } : field,
  );
}

/**
 * Turns a DeedTranscript into a DeedSummary. Building again from the result's transcript gives the same result, so the
 * app can rebuild after each correction and with other unit standards.
 */
export function buildDeedSummary(readerTranscript, unitStandards) {
  if (readerTranscript.documentKind !== 'deed') return buildNonDeedSummary(readerTranscript);

  const transcript = sanitizeTranscript(readerTranscript);
  const deed = describeDeed(transcript, unitStandards);
  const summarySegments = writeSummarySegments(deed);
  return {
    deedType: deed.deedType.text,
    deedCategory: deed.deedCategory,
    deedNumber: deed.deedNumber.identifier || null,
    deedDate: deed.deedDate.text || null,
    registryOffice: deed.registryOffice.text || null,
    donors: deed.donors.map(summarizeParty),
    recipients: deed.recipients.map(summarizeParty),
    lands: deed.lands.map(summarizeLand),
    considerationTaka: hasConsideration(deed.deedCategory) ? deed.consideration.amountTaka : null,
    summaryBn: summarySegments.map((segment) => segment.text).join(''),
    summarySegments,
    terms: listDeedTerms(deed, summarySegments),
    confidence: getConfidence(deed),
    findings: deed.findings.map(({ code, severity, fieldPaths }) => ({ code, severity, fieldPaths })),
    transcript: markUncertainFields(transcript, deed.uncertainFields),
  };
}
