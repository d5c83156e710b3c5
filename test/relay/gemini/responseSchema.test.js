import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { RESPONSE_JSON_SCHEMA } from '../../../relay/readers/gemini/responseSchema.js';

/** From the SDK's documentation of GenerateContentConfig.responseJsonSchema. */
const SUPPORTED_KEYWORDS = [
  '$id',
  '$defs',
  '$ref',
  '$anchor',
  'type',
  'format',
  'title',
  'description',
  'enum',
  'items',
  'prefixItems',
  'minItems',
  'maxItems',
  'minimum',
  'maximum',
  'anyOf',
  'oneOf',
  'properties',
  'additionalProperties',
  'required',
];

function listSubschemas(schema) {
  const { properties = {}, $defs = {}, anyOf = [], items = [] } = schema;
  const childSchemas = [Object.values(properties), Object.values($defs), anyOf, items].flat();
  return [schema, ...childSchemas.flatMap(listSubschemas)];
}

const subschemas = listSubschemas(RESPONSE_JSON_SCHEMA);

test('uses only the keywords that Gemini supports', () => {
  const unsupportedKeywords = subschemas
    .flatMap(Object.keys)
    .filter((keyword) => !SUPPORTED_KEYWORDS.includes(keyword));

  assert.deepEqual(unsupportedKeywords, []);
});

test('requires every property, so that an absent value is an explicit null', () => {
  const optionalNames = subschemas.flatMap(({ properties = {}, required = [] }) =>
    Object.keys(properties).filter((name) => !required.includes(name)),
  );

  assert.deepEqual(optionalNames, []);
});

test('does not offer the model user_confirmed', () => {
  assert.deepEqual(RESPONSE_JSON_SCHEMA.$defs.Field.properties.extractionStatus.enum, [
    'clear',
    'uncertain',
    'illegible',
  ]);
});

test('has no property that the system instruction leaves unexplained', () => {
  const instructionUrl = new URL('../../../relay/readers/gemini/systemInstruction.md', import.meta.url);
  const instructionText = readFileSync(instructionUrl, 'utf8');

  const propertyNames = subschemas.flatMap(({ properties = {} }) => Object.keys(properties));
  const unexplainedNames = propertyNames.filter((name) => !instructionText.includes(name));

  assert.deepEqual(unexplainedNames, []);
});
