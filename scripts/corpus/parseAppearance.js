import { z } from 'zod';
import { BACKGROUND_NAMES } from './drawBackground.js';
import { FONT_NAMES } from './fontFaces.js';
import { PAPER_NAMES } from './simulatePaper.js';

const printSchema = z.strictObject({
  font: z.enum(FONT_NAMES),
  fontSizePx: z.number().positive().default(17),
  lineHeight: z.number().positive().default(1.7),
  textAlign: z.enum(['left', 'justify']).default('justify'),
  headingStyle: z.enum(['bold', 'underlined', 'centered', 'plain']).default('bold'),
  tableRules: z.enum(['grid', 'horizontal', 'none']).default('grid'),
  pageSize: z.enum(['legal', 'a4']).default('legal'),
  pageNumberPrefix: z.string().optional(),
});

const stampSchema = z.strictObject({
  pageCount: z.int().positive(),
  color: z.string(),
  heightPx: z.number().positive().default(250),
  valueDigits: z.string().default('১০০'),
  valueWords: z.string().default('একশত টাকা'),
  slogan: z.string().default(''),
});

const sealSchema = z.strictObject({
  lines: z.array(z.string()),
  shape: z.enum(['round', 'rectangular']).default('round'),
  position: z.enum(['margin', 'body']).default('margin'),
});

const paperSchema = z.strictObject({
  type: z.enum(PAPER_NAMES).default('white'),
  creaseCount: z.int().nonnegative().default(0),
  blurSigma: z.number().min(0.3).default(0.4),
});

const photoSchema = z.strictObject({
  background: z.enum(BACKGROUND_NAMES).default('darkWood'),
  sheetScale: z.number().positive().default(0.9),
  maxSkewDegrees: z.number().nonnegative().default(3),
  maxPerspective: z.number().nonnegative().default(0.04),
  maxCurlPx: z.number().nonnegative().default(4),
  shadowOpacity: z.number().min(0).max(1).default(0.25),
  blurSigma: z.number().min(0.3).default(0.6),
  noiseAmplitude: z.number().nonnegative().default(6),
  rotationDegreesByPage: z.record(z.string(), z.literal([90, 180, 270])).default({}),
});

const appearanceSchema = z.strictObject({
  seed: z.int(),
  print: printSchema,
  stamp: stampSchema.optional(),
  seal: sealSchema.optional(),
  signatureCount: z.int().nonnegative().default(1),
  portraitCount: z.int().nonnegative().default(0),
  paper: paperSchema.prefault({}),
  photo: photoSchema.prefault({}),
  isImageOnlyPdf: z.boolean().default(false),
});

/** Parses the text of an appearance.json and fills in its defaults. */
export function parseAppearance(source) {
  const result = appearanceSchema.safeParse(JSON.parse(source));
  if (!result.success) throw new Error(`appearance.json is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}
