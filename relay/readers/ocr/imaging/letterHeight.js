/** The height of a body letter, from headline to baseline, on every rectified page. Layout distances derive from it. */
export const LETTER_HEIGHT_PIXELS = 20;
