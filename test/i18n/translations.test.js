import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { i18n, TRANSLATIONS } from '../../src/i18n/i18n.js';
import { ANALYSIS_ERROR_CODES } from '../../src/models/errorCodes.js';

const LITERAL_KEY = /\bt\(\s*'([\w.]+)'/g; // t('home.tagline'
const TEMPLATE_KEY_PREFIX = /`(\w+\.[\w.]*)\$\{/g; // `home.tools.${
const PLACEHOLDER = /\{\{.*?\}\}/g; // {{pageCount, number}}
const FORBIDDEN_CHARACTER = /[0-9%≈²→✓½]/; // a Latin digit, % for শতাংশ, or a sign that the font lacks

const SOURCE_TEXT = readdirSync('src', { recursive: true })
  .filter((filePath) => filePath.endsWith('.js'))
  .map((filePath) => readFileSync(path.join('src', filePath), 'utf8'))
  .join('\n');

function listStrings(node, keyParts = []) {
  if (typeof node === 'string') return [{ key: keyParts.join('.'), text: node }];
  return Object.entries(node).flatMap(([name, child]) => listStrings(child, [...keyParts, name]));
}

const findInSource = (pattern) => [...SOURCE_TEXT.matchAll(pattern)].map((match) => match[1]);

test('every key that the source names has a string', () => {
  expect(findInSource(LITERAL_KEY).filter((key) => !i18n.exists(key))).toEqual([]);
});

test('every string is used', () => {
  const prefixes = findInSource(TEMPLATE_KEY_PREFIX);
  const isUsed = ({ key }) => SOURCE_TEXT.includes(`'${key}'`) || prefixes.some((prefix) => key.startsWith(prefix));

  expect(listStrings(TRANSLATIONS).filter((string) => !isUsed(string))).toEqual([]);
});

test('no string has a Latin digit, a percent sign or a sign that the font lacks', () => {
  const hasForbiddenCharacter = ({ text }) => FORBIDDEN_CHARACTER.test(text.replace(PLACEHOLDER, ''));

  expect(listStrings(TRANSLATIONS).filter(hasForbiddenCharacter)).toEqual([]);
});

test.each(ANALYSIS_ERROR_CODES)('the error %s has a title and a next step', (errorCode) => {
  expect(TRANSLATIONS.analysisErrors[errorCode]).toMatchObject({
    title: expect.any(String),
    message: expect.any(String),
  });
});

test("a user's text is never read as a placeholder or a key", () => {
  expect(i18n.t('history.deleteEntry', { title: '{{title}} $t(common.back) <b> $&' })).toBe(
    'মুছুন: {{title}} $t(common.back) <b> $&',
  );
});
