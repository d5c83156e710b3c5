import { getBoundingBox, getBoxArea, getWidth } from '../imaging/box.js';
import { findConnectedComponents } from '../imaging/connectedComponents.js';
import { cropPlane } from '../imaging/plane.js';
import { countMatches } from './countMatches.js';
import { groupIntoColumns } from './groupIntoColumns.js';

/** The signs above the headline are thin, so their intensity is below that of other strokes. */
const MIN_SIGN_INTENSITY = 50;
const MIN_SIGN_AREA_IN_SQUARE_LETTERS = 0.03;

/** Signs are counted above this clearance. Letters such as খ and গ also rise above the headline, but less far. */
const HEADLINE_CLEARANCE_IN_LETTERS = 0.1;
const MIN_SIGN_HEIGHT_IN_LETTERS = 0.2;

const MIN_DOT_AREA_IN_SQUARE_LETTERS = 0.02;
const MIN_DOT_FILL_RATIO = 0.5;
const MAX_DANDA_WIDTH_IN_LETTERS = 0.5;

const ONE_PART_SIGN = /[িীৈৌইঈউঊঐঔটঠ()[\]/'‘’\p{Nd}A-Za-z]|র্/gu; // the ি of জমি, or the reph of ফর্দ
const TWO_PART_SIGN = /[ঁ"“”]/g; // the chandrabindu of চাঁন
const DETACHED_SIGN = /ঁ|র্|['"“”A-Za-z]/; // the chandrabindu of চাঁন
const DANDA_AFTER_CONSONANT = /[ক-হ]\u09bc?।$/; // মাওন।

function countUpperZoneComponents(glyphs, { plane, letterHeight }) {
  const { left, right } = getBoundingBox(glyphs);
  const bottom = Math.round((1 - HEADLINE_CLEARANCE_IN_LETTERS) * letterHeight);
  const upperZone = cropPlane(plane, { left, top: 0, right, bottom });
  const isSign = (component) =>
    component.area >= MIN_SIGN_AREA_IN_SQUARE_LETTERS * letterHeight ** 2 &&
    letterHeight - component.top >= MIN_SIGN_HEIGHT_IN_LETTERS * letterHeight;
  return findConnectedComponents(upperZone, MIN_SIGN_INTENSITY).filter(isSign).length;
}

function isMissingUpperSign(text, glyphs, segmentImage) {
  const expectedCount = countMatches(text, ONE_PART_SIGN) + 2 * countMatches(text, TWO_PART_SIGN);
  return countUpperZoneComponents(glyphs, segmentImage) > expectedCount;
}

/** The dot of a chandrabindu reveals it also where its crescent touches another sign. */
function isMissingUpperDot(text, glyphs, { letterHeight }) {
  const isUpperDot = (glyph) =>
    glyph.bottom < letterHeight &&
    glyph.area >= MIN_DOT_AREA_IN_SQUARE_LETTERS * letterHeight ** 2 &&
    glyph.area >= MIN_DOT_FILL_RATIO * getBoxArea(glyph);
  return glyphs.some(isUpperDot) && !DETACHED_SIGN.test(text);
}

/** A danda stands apart. A final stroke that is connected to its word is the vowel sign া. */
function hasConnectedDanda(text, glyphs, { letterHeight }) {
  const lastColumn = groupIntoColumns(glyphs).at(-1);
  return DANDA_AFTER_CONSONANT.test(text) && getWidth(lastColumn) > MAX_DANDA_WIDTH_IN_LETTERS * letterHeight;
}

/** Tells whether a word's glyphs have a chandrabindu, a reph or a vowel sign that text lacks. */
export function hasWordMismatch(text, glyphs, segmentImage) {
  return (
    isMissingUpperSign(text, glyphs, segmentImage) ||
    isMissingUpperDot(text, glyphs, segmentImage) ||
    hasConnectedDanda(text, glyphs, segmentImage)
  );
}
