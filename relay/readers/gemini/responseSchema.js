import { z } from 'zod';
import { fieldSchema, transcriptSchema } from '../../../src/models/deed/transcriptSchema.js';
import { MAX_PDF_PAGE_COUNT } from '../../../src/models/uploadLimits.js';

/** Only the app's corrections set originalIndex, user_confirmed or a null pageNumber. */
function removeAppOnlyValues({ zodSchema, jsonSchema }) {
  delete jsonSchema.properties?.originalIndex;
  if (zodSchema !== fieldSchema) return;
  const readerStatuses = fieldSchema.shape.extractionStatus.exclude(['user_confirmed']).options;
  jsonSchema.properties.extractionStatus = { type: 'string', enum: readerStatuses };
  jsonSchema.properties.pageNumber = { type: 'integer', minimum: 1, maximum: MAX_PDF_PAGE_COUNT };
}

function createResponseJsonSchema() {
  const jsonSchema = z.toJSONSchema(transcriptSchema.omit({ pageCount: true }), {
    metadata: z.registry().add(fieldSchema, { id: 'Field' }),
    override: removeAppOnlyValues,
  });
  // $schema is not among the keywords that Gemini supports.
  delete jsonSchema.$schema;
  return jsonSchema;
}

/** The transcript as the model returns it: without pageCount, which the relay already knows. */
export const RESPONSE_JSON_SCHEMA = createResponseJsonSchema();
