import { DEFAULT_UNIT_STANDARDS } from '../../src/models/areaUnits.js';
import { buildDeedSummary } from '../../src/models/deed/buildDeedSummary.js';
import { createDraftAnalysis } from '../../src/models/history/analysisSchema.js';
import { createHistoryRepository } from '../../src/services/createHistoryRepository.js';
import { SAMPLE_PAGE_URIS, SAMPLE_PDF_URI } from './sampleFiles.js';
import { SAMPLE_TRANSCRIPTS } from './sampleTranscripts.js';

const FILES_BY_SOURCE_TYPE = {
  photos: SAMPLE_PAGE_URIS.map((uri, index) => ({ uri, filePath: `page-${index + 1}.jpg` })),
  pdf: [{ uri: SAMPLE_PDF_URI, filePath: 'document.pdf' }],
};

/**
 * Stores a finished analysis before the app starts, unless it is stored already. name is a key of SAMPLE_TRANSCRIPTS,
 * or 'pdf' for the complete deed as a PDF.
 */
export async function seedSampleDeed({ historyStore, fileStore }, { name, createdAt = new Date().toISOString() }) {
  const sourceType = name === 'pdf' ? 'pdf' : 'photos';
  const transcript = name === 'pdf' ? SAMPLE_TRANSCRIPTS.complete : SAMPLE_TRANSCRIPTS[name];
  if (!transcript) throw new RangeError(`name ${name} is not pdf or one of ${Object.keys(SAMPLE_TRANSCRIPTS)}`);

  const id = `sample-${name}`;
  const historyRepository = createHistoryRepository({ store: historyStore, fileStore });
  if (historyRepository.getRecord(id)) return;

  const files = FILES_BY_SOURCE_TYPE[sourceType];
  await Promise.all(files.map(({ filePath, uri }) => fileStore.importFile(id, filePath, uri)));
  const result = buildDeedSummary(transcript, DEFAULT_UNIT_STANDARDS);
  historyRepository.saveRecord({
    ...createDraftAnalysis({ id, createdAt, sourceType, unitStandards: DEFAULT_UNIT_STANDARDS }),
    status: 'done',
    filePaths: files.map((file) => file.filePath),
    pageCount: transcript.pageCount,
    result,
    originalTranscript: result.transcript,
  });
}
