/**
 * Creates the configured reader, and loads only that reader's libraries. A reader has:
 *
 * - `info`: the response of GET /info.
 * - `maxConcurrentReadCount`: how many documents it can read at once within the deadline.
 * - `readDeed({ sourceType, files, pageCount }, { signal })`: resolves to a transcript, or rejects with an
 *   AnalysisError. `files` are validated Buffers in page order. It stops its work when `signal` aborts.
 * - `close()`: releases its workers.
 */
export async function createReader(config) {
  if (config.readerName === 'gemini') {
    const { createGeminiReader } = await import('./gemini/createGeminiReader.js');
    return createGeminiReader(config.gemini);
  }
  const { createOcrReader } = await import('./ocr/createOcrReader.js');
  return createOcrReader(config.ocr);
}
