import fc from 'fast-check';
import { DEFAULT_UNIT_STANDARDS } from '../../../src/models/areaUnits.js';
import { buildDeedSummary } from '../../../src/models/deed/buildDeedSummary.js';
import { getAtPath, mapFields, setAtPath } from '../../../src/models/deed/fieldPaths.js';
import { deedSummarySchema } from '../../../src/models/deed/summarySchema.js';
import {
  createField,
  createIllegibleField,
  createLand,
  createParty,
  createSurveyNumber,
  createTranscript,
  createUncertainField,
} from '../../support/transcriptBuilders.js';

function buildSummary(overrides) {
  return buildDeedSummary(createTranscript(overrides), DEFAULT_UNIT_STANDARDS);
}

function buildWithField(fieldPath, field) {
  return buildDeedSummary(setAtPath(createTranscript(), fieldPath, field), DEFAULT_UNIT_STANDARDS);
}

describe('values', () => {
  test('reports the facts of a sale', () => {
    expect(buildSummary()).toMatchObject({
      deedType: 'সাফ কবলা',
      deedCategory: 'sale',
      deedNumber: '4521',
      deedDate: '১৪/০৩/২০১৯',
      registryOffice: null,
      donors: [{ name: 'মোঃ হাশেম আলী', relation: 'পিতা: মৃত কাশেম আলী', address: null }],
      recipients: [{ name: 'রোকেয়া বেগম' }],
      lands: [
        {
          mouza: 'শিমুলতলী',
          jlNo: null,
          dagNumbers: ['128', '262'],
          khatians: [{ series: 'RS', number: '465' }],
          amountDecimal: 6.5,
          amountText: '০৬৫০ অযুতাংশ',
        },
      ],
      considerationTaka: 1250000,
      confidence: 'high',
      findings: [],
    });
  });

  test('reports a finding by its code, severity and paths', () => {
    expect(buildSummary({ statedSheetCount: '৫' }).findings).toEqual([
      { code: 'pages_missing', severity: 'warning', fieldPaths: ['statedSheetCount'] },
    ]);
  });

  test('converts katha by the given standard', () => {
    const transcript = createTranscript({ lands: [createLand({ transferredArea: '৩ কাঠা' })] });

    expect(buildDeedSummary(transcript, { kathaSqft: 726, kaniDecimal: 40 }).lands[0].amountDecimal).toBe(5);
  });

  test('gives a mutation khatian the series other', () => {
    const { lands } = buildSummary({ lands: [createLand({ khatians: [createSurveyNumber('নামজারি', '৮৬৪')] })] });

    expect(lands[0].khatians).toEqual([{ series: 'other', number: '864' }]);
  });

  test("does not report a gift's valuation as money paid", () => {
    expect(buildSummary({ deedType: 'দানপত্র' }).considerationTaka).toBeNull();
  });

  test('has no category when the type was not read', () => {
    expect(buildSummary({ deedType: null })).toMatchObject({ deedType: '', deedCategory: null });
  });

  test('does not report the text of an illegible field', () => {
    expect(buildWithField('lands.0.dags.0.number', createField('১২৮', 'illegible')).lands[0].dagNumbers).toEqual([
      '262',
    ]);
  });

  test('empties a khatian but keeps its kind', () => {
    expect(buildSummary({ documentKind: 'khatian' })).toMatchObject({
      deedType: 'not_a_deed',
      donors: [],
      lands: [],
      summaryBn: '',
      findings: [],
      transcript: { documentKind: 'khatian', pageCount: 3, donors: [], deedNumber: null },
    });
  });

  test.each(['প্রযোজ্য নহে।', '(প্রযোজ্য নয়)', '—'])('treats the placeholder %s as absent', (placeholder) => {
    const { transcript } = buildSummary({ attorney: placeholder, donors: [createParty(placeholder)] });

    expect(transcript).toMatchObject({ attorney: null, donors: [] });
  });
});

describe('certainty', () => {
  test.each([
    ['lands.0.transferredArea', '২৪ (আটাশ) শতাংশ'],
    ['lands.0.transferredArea', '০.৩৩০০ শতাংশ'],
    ['lands.0.transferredArea', '১২'],
    ['lands.0.khatians.0.number', '৬৭.৬৮'],
    ['consideration', '৫,০০০ (ছয় হাজার) টাকা'],
    ['deedDate', '৪৪/০৩/২০১৯'],
    ['deedType', 'বিক্রয় বায়লাপত্র'],
  ])('lowers a clear %s of %s to uncertain', (fieldPath, text) => {
    const { transcript } = buildWithField(fieldPath, createField(text));

    expect(getAtPath(transcript, fieldPath)).toMatchObject({ text, extractionStatus: 'uncertain' });
  });

  test('leaves a confirmed field confirmed', () => {
    const { transcript } = buildWithField('consideration', createField('৫,০০০ (ছয় হাজার)', 'user_confirmed'));

    expect(transcript.consideration.extractionStatus).toBe('user_confirmed');
  });

  test.each([
    ['low', 'donors', []],
    ['low', 'lands', []],
    ['low', 'lands.0.dags', []],
    ['low', 'lands.0.transferredArea', null],
    ['low', 'recipients.0.name', createIllegibleField()],
    ['medium', 'donors.0.name', createUncertainField('হাশেম')],
    ['medium', 'lands.0.dags.1.number', createUncertainField('২৬২')],
    ['medium', 'lands.0.transferredArea', createField('৫ গন্ডা')],
    ['high', 'deedDate', createUncertainField('১৪/০৩/২০১৯')],
  ])('confidence is %s with a fault in %s', (confidence, path, value) => {
    expect(buildWithField(path, value).confidence).toBe(confidence);
  });
});

describe('personal data', () => {
  test('is removed from a field', () => {
    const { transcript } = buildWithField('donors.0.address', createField('সাং শিমুলতলী (NID: 1234567890)'));

    expect(transcript.donors[0].address.text).toBe('সাং শিমুলতলী');
  });

  test("is removed from a clause and from the reader's explanation", () => {
    const clause = { quote: createField('যোগাযোগ 01700000000'), meaningBn: 'দাতার সঙ্গে কথা বলুন, ফোন 01700000000' };

    expect(buildSummary({ clauses: [clause] }).transcript.clauses).toMatchObject([
      { quote: { text: 'যোগাযোগ' }, meaningBn: 'দাতার সঙ্গে কথা বলুন' },
    ]);
  });

  test('a national ID taken for the deed number leaves no deed number', () => {
    expect(buildSummary({ deedNumber: '১২৩৪৫৬৭৮৯০' }).deedNumber).toBeNull();
  });
});

describe('for any field contents', () => {
  const texts = [
    '',
    ' - ',
    'হেবা',
    'বায়না',
    'বণ্টননামা',
    'করিম গং',
    '১',
    '৫ গন্ডা',
    '২ পাখি',
    '২৪ (আটাশ) শতক',
    '৯ শতক 01700000000',
  ];
  const fields = fc
    .tuple(
      fc.oneof(fc.constantFrom(...texts), fc.string()),
      fc.constantFrom('clear', 'uncertain', 'illegible', 'user_confirmed'),
    )
    .map(([text, extractionStatus]) => createField(text, extractionStatus));
  const summaries = fc.infiniteStream(fields).map((stream) => {
    const transcript = mapFields(createTranscript(), () => stream.next().value);
    return buildDeedSummary(transcript, DEFAULT_UNIT_STANDARDS);
  });

  test('the summary satisfies its schema', () => {
    const property = fc.property(summaries, (summary) => {
      expect(deedSummarySchema.parse(summary)).toEqual(summary);
    });
    fc.assert(property, { seed: 16, numRuns: 50 });
  });

  test("rebuilding from the summary's transcript changes nothing", () => {
    const property = fc.property(summaries, (summary) => {
      expect(buildDeedSummary(summary.transcript, DEFAULT_UNIT_STANDARDS)).toEqual(summary);
    });
    fc.assert(property, { seed: 17, numRuns: 50 });
  });
});
