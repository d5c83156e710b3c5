/** On a rectified page, 255 is the intensity of a typical printed stroke. */
export const MIN_TEXT_INTENSITY = 80;

/** Table rules and ornaments are thinner than a pixel of a photo, so their intensity is far below that of text. */
export const MIN_THIN_LINE_INTENSITY = 28;
