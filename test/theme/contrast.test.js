import { hex as getContrastRatio } from 'wcag-contrast';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors.js';

const PAGE_BACKGROUNDS = ['background', 'surface'];
const NOTICE_BACKGROUNDS = ['primaryContainer', 'neutralContainer', 'warningContainer', 'errorContainer'];

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...PAGE_BACKGROUNDS, ...NOTICE_BACKGROUNDS],
  secondaryText: [...PAGE_BACKGROUNDS, ...NOTICE_BACKGROUNDS],
  primary: [...PAGE_BACKGROUNDS, ...NOTICE_BACKGROUNDS],
  warning: [...PAGE_BACKGROUNDS, 'warningContainer'],
  error: [...PAGE_BACKGROUNDS, 'errorContainer'],
  neutral: ['neutralContainer'],
  area: ['areaContainer'],
  convert: ['convertContainer'],
  anaGanda: ['anaGandaContainer'],
  accent: ['resultCard', 'mediaBackground'],
  onPrimary: ['primary'],
  onAccent: ['accent'],
  onError: ['error'],
  onResultCard: ['resultCard'],
  onResultCardSecondary: ['resultCard'],
  onMedia: ['mediaBackground'],
};

const TEXT_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([textColor, backgrounds]) =>
  backgrounds.map((background) => [textColor, background]),
);

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (textColor, background) => {
    expect(getContrastRatio(colors[textColor], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(PAGE_BACKGROUNDS)("a field's outline on %s has a contrast of at least 3", (background) => {
    expect(getContrastRatio(colors.fieldOutline, colors[background])).toBeGreaterThanOrEqual(3);
  });
});
