import fc from 'fast-check';
import { DEFAULT_UNIT_STANDARDS } from '../../../src/models/areaUnits.js';
import { buildDeedSummary } from '../../../src/models/deed/buildDeedSummary.js';
import {
  addLand,
  addParty,
  addSurveyNumber,
  removeEntry,
} from '../../../src/models/deed/corrections/entryCorrections.js';
import { clearField, correctField, setSurveyLabel } from '../../../src/models/deed/corrections/fieldCorrections.js';
import {
  canRestoreField,
  getOriginalReading,
  hasCorrections,
  restoreField,
} from '../../../src/models/deed/corrections/originalReading.js';
import { describeDeed } from '../../../src/models/deed/describeDeed.js';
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

const DAG_PATH = 'lands.0.dags.1.number';
const AREA_PATH = 'lands.0.transferredArea';

/** Rebuilds and validates, as the app does when it stores a correction. */
function buildStoredSummary(transcript) {
  return deedSummarySchema.parse(buildDeedSummary(transcript, DEFAULT_UNIT_STANDARDS));
}

function listUncertainPaths(transcript) {
  return describeDeed(transcript, DEFAULT_UNIT_STANDARDS).uncertainFields.map((field) => field.fieldPath);
}

describe('fields', () => {
  test('a correction is confirmed and keeps its source', () => {
    expect(correctField(createTranscript(), DAG_PATH, ' 263 ').lands[0].dags[1].number).toEqual(
      createField('263', 'user_confirmed'),
    );
  });

  test('a correction does not mutate the transcript', () => {
    const transcript = createTranscript();

    correctField(transcript, DAG_PATH, '২৬৩');

    expect(transcript).toEqual(createTranscript());
  });

  test('the summary follows a correction', () => {
    expect(buildStoredSummary(correctField(createTranscript(), DAG_PATH, '263')).summaryBn).toContain('আর.এস ২৬৩');
  });

  test('an uncertain and an illegible field are listed as uncertain', () => {
    const transcript = createTranscript({ deedNumber: createUncertainField('৪৫২১'), deedDate: createIllegibleField() });

    expect(listUncertainPaths(transcript)).toEqual(['deedNumber', 'deedDate']);
  });

  test('a confirmed field leaves the list of uncertain fields', () => {
    const transcript = createTranscript({ deedNumber: createUncertainField('৪৫২১'), deedDate: createIllegibleField() });

    expect(listUncertainPaths(correctField(transcript, 'deedNumber', '৪৫২১'))).toEqual(['deedDate']);
  });

  test('a filled-in field has no page', () => {
    expect(correctField(createTranscript(), 'lands.0.jlNo', '৫৭').lands[0].jlNo).toEqual({
      text: '৫৭',
      pageNumber: null,
      extractionStatus: 'user_confirmed',
      boundingBox: null,
    });
  });

  test('a mouza written once is corrected in each row that repeats it', () => {
    const mouzaOnOtherPage = { ...createField('শিমুলতলী'), pageNumber: 2 };
    const transcript = createTranscript({
      lands: [createLand(), createLand(), createLand({ mouza: mouzaOnOtherPage })],
    });

    const { lands } = correctField(transcript, 'lands.1.mouza', 'বকুলতলী');

    expect(lands.map((land) => land.mouza.text)).toEqual(['বকুলতলী', 'বকুলতলী', 'শিমুলতলী']);
  });

  test('an area is corrected in its own row only', () => {
    const { lands } = correctField(createTranscript({ lands: [createLand(), createLand()] }), AREA_PATH, '৭ শতক');

    expect(lands.map((land) => land.transferredArea.text)).toEqual(['৭ শতক', '০৬৫০ অযুতাংশ']);
  });

  test('filling in one of two illegible names on a line leaves the other illegible', () => {
    const donors = [createParty(createIllegibleField()), createParty(createIllegibleField())];

    expect(correctField(createTranscript({ donors }), 'donors.0.name', 'করিম').donors[1].name.text).toBe('');
  });

  test('filling in one of two illegible dags on a line leaves the other illegible', () => {
    const dags = ['এস.এ', 'আর.এস'].map((surveyLabel) => createSurveyNumber(surveyLabel, createIllegibleField()));

    const { lands } = correctField(createTranscript({ lands: [createLand({ dags })] }), DAG_PATH, '২৬২');

    expect(lands[0].dags.map((dag) => dag.number.text)).toEqual(['', '২৬২']);
  });

  test('a new survey label changes the series', () => {
    const transcript = setSurveyLabel(createTranscript(), 'lands.0.khatians.0.number', 'বি.এস');

    expect(buildStoredSummary(transcript).lands[0].khatians).toEqual([{ series: 'BS', number: '465' }]);
  });

  test('a cleared field is absent', () => {
    expect(clearField(createTranscript({ attorney: 'করিম' }), 'attorney').attorney).toBeNull();
  });

  test('a required field cannot be cleared', () => {
    expect(() => clearField(createTranscript(), 'donors.0.name')).toThrow(
      'fieldPath donors.0.name is absent or required',
    );
  });

  test('invalid text is refused', () => {
    expect(() => correctField(createTranscript(), DAG_PATH, 'abc')).toThrow('identifier_invalid');
  });

  test('a path through a missing row is refused', () => {
    expect(() => correctField(createTranscript(), 'lands.4.mouza', 'বকুলতলী')).toThrow(
      'path lands.4.mouza does not exist',
    );
  });
});

describe('entries', () => {
  test('adds a party', () => {
    const { recipients } = buildStoredSummary(addParty(createTranscript(), 'recipients', 'সালমা খাতুন'));

    expect(recipients.map((party) => party.name)).toEqual(['রোকেয়া বেগম', 'সালমা খাতুন']);
  });

  test('adds a row and a dag in it', () => {
    const transcript = addSurveyNumber(addLand(createTranscript()), 'lands.1.dags', 'বি.এস', '৯০১');

    expect(buildStoredSummary(transcript).lands[1]).toMatchObject({ dagNumbers: ['901'], amountDecimal: null });
  });

  test('removes a dag', () => {
    expect(buildStoredSummary(removeEntry(createTranscript(), 'lands.0.dags.0')).lands[0].dagNumbers).toEqual(['262']);
  });
});

describe('the original reading', () => {
  const original = createTranscript({ deedNumber: createUncertainField('৪৫২১'), lands: [createLand(), createLand()] });

  test.each([
    ['an uncertain status', 'deedNumber', '৪৫২১'],
    ['an absence', 'registryOffice', 'গাজীপুর'],
    ['each repetition', 'lands.1.mouza', 'বকুলতলী'],
  ])('restores %s', (_, fieldPath, text) => {
    expect(restoreField(correctField(original, fieldPath, text), original, fieldPath)).toEqual(original);
  });

  test('restores a survey label', () => {
    expect(restoreField(setSurveyLabel(original, DAG_PATH, 'বি.এস'), original, DAG_PATH)).toEqual(original);
  });

  test.each([
    [DAG_PATH, true],
    [AREA_PATH, false],
  ])('after a correction of the dag, canRestoreField of %s is %s', (fieldPath, expected) => {
    const transcript = correctField(original, DAG_PATH, '২৬৩');

    expect(canRestoreField(transcript, original, fieldPath)).toBe(expected);
  });

  test('a party added at the index of a removed one has no original', () => {
    const transcript = addParty(removeEntry(original, 'donors.0'), 'donors', 'করিম');

    expect(getOriginalReading(transcript, original, 'donors.0.name')).toBeNull();
  });

  test('a removal is a correction', () => {
    expect(hasCorrections(removeEntry(original, 'lands.1'), original)).toBe(true);
  });

  test('a row that was added and removed again is no correction', () => {
    expect(hasCorrections(removeEntry(addLand(original), 'lands.2'), original)).toBe(false);
  });

  test('every remaining dag finds its own original after any additions and removals', () => {
    const createDags = (row) => ['1', '2', '3'].map((column) => createSurveyNumber('আর.এস', row + column));
    const schedule = createTranscript({ lands: ['1', '2', '3'].map((row) => createLand({ dags: createDags(row) })) });
    const applyEdit = (transcript, [editName, index]) => {
      const rowIndex = index % transcript.lands.length;
      const dagCount = transcript.lands[rowIndex]?.dags.length;
      if (editName === 'addRow' || dagCount === undefined) return addLand(transcript);
      if (editName === 'removeRow') return removeEntry(transcript, `lands.${rowIndex}`);
      if (editName === 'addDag' || dagCount === 0)
        return addSurveyNumber(transcript, `lands.${rowIndex}.dags`, '', '99');
      return removeEntry(transcript, `lands.${rowIndex}.dags.${index % dagCount}`);
    };
    const editLists = fc.array(fc.tuple(fc.constantFrom('addRow', 'removeRow', 'addDag', 'removeDag'), fc.nat()));

    const property = fc.property(editLists, (edits) => {
      const { transcript } = buildStoredSummary(edits.reduce(applyEdit, schedule));
      for (const { number } of describeDeed(transcript, DEFAULT_UNIT_STANDARDS).lands.flatMap((land) => land.dags)) {
        const reading = getOriginalReading(transcript, schedule, number.fieldPath);
        expect(reading?.field.text ?? '99').toBe(number.text);
      }
    });
    fc.assert(property, { seed: 16, numRuns: 40 });
  });
});

test('relabels a khatian in every row that repeats it', () => {
  const transcript = createTranscript({ lands: [createLand(), createLand()] });

  const { lands } = setSurveyLabel(transcript, 'lands.0.khatians.0.number', 'বি.এস');

  expect(lands.map((land) => land.khatians[0].surveyLabel)).toEqual(['বি.এস', 'বি.এস']);
});
