import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

function embedFont(fontPath) {
  const fontData = readFileSync(require.resolve(`@expo-google-fonts/${fontPath}`), 'base64');
  return `url(data:font/ttf;base64,${fontData})`;
}

// Chromium synthesizes bold for a font with no bold source, as a word processor does.
const SOURCES_BY_FONT = {
  'Anek Bangla': {
    normal: embedFont('anek-bangla/400Regular/AnekBangla_400Regular.ttf'),
    bold: embedFont('anek-bangla/700Bold/AnekBangla_700Bold.ttf'),
  },
  'Baloo Da 2': {
    normal: embedFont('baloo-da-2/BalooDa2_400Regular.ttf'),
    bold: embedFont('baloo-da-2/BalooDa2_700Bold.ttf'),
  },
  'Hind Siliguri': {
    normal: embedFont('hind-siliguri/400Regular/HindSiliguri_400Regular.ttf'),
    bold: embedFont('hind-siliguri/600SemiBold/HindSiliguri_600SemiBold.ttf'),
  },
  Jamrul: { normal: 'local(Jamrul)' },
  Likhan: { normal: 'local(Likhan)' },
  'Lohit Bengali': { normal: 'local("Lohit Bengali")' },
  Mina: {
    normal: embedFont('mina/400Regular/Mina_400Regular.ttf'),
    bold: embedFont('mina/700Bold/Mina_700Bold.ttf'),
  },
  Mukti: { normal: 'local(Mukti)' },
  'Noto Sans Bengali': { normal: 'local(NotoSansBengali-Regular)', bold: 'local(NotoSansBengali-Bold)' },
  'Noto Serif Bengali': { normal: 'local(NotoSerifBengali-Regular)', bold: 'local(NotoSerifBengali-Bold)' },
  'Tiro Bangla': { normal: embedFont('tiro-bangla/TiroBangla_400Regular.ttf') },
};

export const FONT_NAMES = Object.keys(SOURCES_BY_FONT);

/** Returns the CSS that defines the families Print and Handwriting. */
export function buildFontFaces(fontName) {
  const printFaces = Object.entries(SOURCES_BY_FONT[fontName]).map(
    ([weight, source]) => `@font-face { font-family: Print; font-weight: ${weight}; src: ${source}; }`,
  );
  return [...printFaces, '@font-face { font-family: Handwriting; src: local(Ani); }'].join('\n');
}
