import { createShareTexts, parseShareTexts } from './shareTexts.js';

/** @typedef {{ key: number, name: string, shareTexts: ShareTexts }} OwnerForm */

const BLANK_OWNER = { name: '', tilCount: 0 };

function createOwnerForm({ name, tilCount }, key) {
  return { key, name, shareTexts: createShareTexts(tilCount) };
}

/** @returns {OwnerForm[]} */
export function createOwnerForms(owners = [BLANK_OWNER, BLANK_OWNER]) {
  return owners.map((owner, index) => createOwnerForm(owner, index));
}

export function appendOwnerForm(ownerForms) {
  const unusedKey = Math.max(-1, ...ownerForms.map((ownerForm) => ownerForm.key)) + 1;
  return [...ownerForms, createOwnerForm(BLANK_OWNER, unusedKey)];
}

export function hasOwnerText({ name, shareTexts }) {
  return [name, ...Object.values(shareTexts)].some((text) => text.trim() !== '');
}

/** Skips blank forms. Returns null when none is left, or while any other lacks a valid share. */
export function parseOwnerForms(ownerForms) {
  const owners = ownerForms
    .filter(hasOwnerText)
    .map(({ name, shareTexts }) => ({ name: name.trim(), tilCount: parseShareTexts(shareTexts).tilCount }));
  return owners.length > 0 && owners.every((owner) => owner.tilCount !== null) ? owners : null;
}
