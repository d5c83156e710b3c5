export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { badge: 10, field: 12, button: 14, card: 16, resultCard: 20, pill: 999 };
export const ICON_SIZE = { sm: 18, md: 24, lg: 28, xl: 48 };
export const BORDER_WIDTH = { thin: 1, thick: 2 };
export const MIN_TOUCH_SIZE = 48;
// The space kept between the caret and the footer, so that three lines of a field's error message stay in view.
export const CARET_CLEARANCE = 88;
// The header of a screen or a sheet does not scroll, so a larger title would take its height from the content.
export const MAX_TITLE_FONT_SCALE = 1.4;

// Android ignores fontWeight for fonts loaded at run time, so each weight is its own family.
export const FONT_FAMILY = {
  regular: 'NotoSansBengali_400Regular',
  semiBold: 'NotoSansBengali_600SemiBold',
  bold: 'NotoSansBengali_700Bold',
};

// Bangla vowel signs extend above and below the line, and are clipped at a smaller ratio.
const MIN_LINE_HEIGHT_RATIO = 1.5;

function createTextStyle(fontFamily, fontSize, lineHeightRatio = MIN_LINE_HEIGHT_RATIO) {
  return { fontFamily, fontSize, lineHeight: Math.ceil(fontSize * lineHeightRatio), letterSpacing: 0 };
}

export const TEXT_STYLES = {
  result: createTextStyle(FONT_FAMILY.bold, 34),
  headline: createTextStyle(FONT_FAMILY.bold, 24),
  title: createTextStyle(FONT_FAMILY.bold, 19),
  section: createTextStyle(FONT_FAMILY.semiBold, 17),
  paragraph: createTextStyle(FONT_FAMILY.regular, 17, 1.7),
  body: createTextStyle(FONT_FAMILY.regular, 16),
  bodyStrong: createTextStyle(FONT_FAMILY.semiBold, 16),
  caption: createTextStyle(FONT_FAMILY.regular, 14),
  captionStrong: createTextStyle(FONT_FAMILY.semiBold, 14),
  small: createTextStyle(FONT_FAMILY.regular, 13),
  smallStrong: createTextStyle(FONT_FAMILY.semiBold, 13),
};
