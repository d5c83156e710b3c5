import { readFileSync } from 'node:fs';
import { MediaResolution, ThinkingLevel } from '@google/genai';
import { RESPONSE_JSON_SCHEMA } from './responseSchema.js';

const GENERATION_CONFIG = {
  systemInstruction: readFileSync(new URL('./systemInstruction.md', import.meta.url), 'utf8'),
  responseMimeType: 'application/json',
  responseJsonSchema: RESPONSE_JSON_SCHEMA,
  mediaResolution: MediaResolution.MEDIA_RESOLUTION_HIGH,
  thinkingConfig: { thinkingLevel: ThinkingLevel.LOW },
  // Thinking counts toward this limit.
  maxOutputTokens: 32_768,
  // Google stores requests by default.
  store: false,
  // Each continuation is a paid call that DAILY_MODEL_CALL_LIMIT would not count.
  automaticContinuation: false,
};

/** Files are sent inline, because the Files API retains an upload for 48 hours. */
function createFilePart(fileBytes, mimeType) {
  return { inlineData: { mimeType, data: fileBytes.toString('base64') } };
}

function createPageParts({ sourceType, files }) {
  if (sourceType === 'pdf') return [createFilePart(files[0], 'application/pdf')];
  return files.flatMap((photoBytes, index) => [
    { text: `Page ${index + 1}:` },
    createFilePart(photoBytes, 'image/jpeg'),
  ]);
}

/** Returns the parameters of the SDK's `generateContent`. */
export function createGenerationRequest(deedDocument, { model, signal }) {
  const promptPart = { text: `Transcribe the document above. Its page count is ${deedDocument.pageCount}.` };
  return {
    model,
    contents: [{ role: 'user', parts: [...createPageParts(deedDocument), promptPart] }],
    config: { ...GENERATION_CONFIG, abortSignal: signal },
  };
}
