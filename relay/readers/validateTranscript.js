import { listFields } from '../../src/models/deed/fieldPaths.js';
import { transcriptSchema } from '../../src/models/deed/transcriptSchema.js';
import { AnalysisError } from '../../src/models/errorCodes.js';

/** Returns a reader's output as a transcript that can be summarised, or throws the reason that it cannot. */
export function validateTranscript(readerOutput) {
  const { data: transcript, error } = transcriptSchema.safeParse(readerOutput);
  if (error) {
    const [{ code, path }] = error.issues;
    throw new AnalysisError('invalid_reader_output', `the transcript has an issue ${code} at path '${path.join('.')}'`);
  }
  if (listFields(transcript).some((field) => field?.extractionStatus === 'user_confirmed')) {
    throw new AnalysisError('invalid_reader_output', 'only the app may set extractionStatus user_confirmed');
  }
  if (transcript.documentKind === 'unreadable') {
    throw new AnalysisError('unreadable_document', 'the reader found no text that it can read');
  }
  if (transcript.documentKind === 'multiple_deeds') {
    throw new AnalysisError('multiple_deeds', 'the pages belong to more than one deed');
  }
  return transcript;
}
