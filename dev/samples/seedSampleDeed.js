import { DEFAULT_UNIT_STANDARDS } from '../../src/models/areaUnits.js';
import { buildDeedSummary } from '../../src/models/deed/buildDeedSummary.js';
import { createDraftAnalysis } from '../../src/models/history/analysisSchema.js';
import { createHistoryRepository } from '../../src/services/createHistoryRepository.js';
import { importSampleFiles } from './sampleFiles.js';
import { SAMPLE_TRANSCRIPTS } from './sampleTranscripts.js';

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

  const filePaths = await importSampleFiles(fileStore, id, sourceType);
  const result = buildDeedSummary(transcript, DEFAULT_UNIT_STANDARDS);
  historyRepository.saveRecord({
    ...createDraftAnalysis({ id, createdAt, sourceType, unitStandards: DEFAULT_UNIT_STANDARDS }),
    status: 'done',
    filePaths,
    pageCount: transcript.pageCount,
    result,
    originalTranscript: result.transcript,
  });
}
