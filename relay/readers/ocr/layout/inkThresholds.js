/** On a rectified page, 255 is the darkness of a typical printed stroke. */
export const MIN_TEXT_DARKNESS = 80;

/** Table rules and ornaments are thinner than a pixel of a photo, so they come out much lighter than text. */
export const MIN_HAIRLINE_DARKNESS = 28;

export const MIN_COLORED_CHROMA = 16;
