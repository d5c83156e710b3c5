// Renders deed texts into the layout that `npm run evaluate` reads. test/fixtures/deeds/README.md gives the format.

import { copyFile, mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseAppearance } from './corpus/parseAppearance.js';
import { parseDeedText } from './corpus/parseDeedText.js';
import { renderCase } from './corpus/renderCase.js';
import { launchChromium } from './launchChromium.js';

async function writeCase(browser, caseDirectory, caseOutputDirectory) {
  const pages = parseDeedText(await readFile(path.join(caseDirectory, 'deed.txt'), 'utf8'));
  const appearance = parseAppearance(await readFile(path.join(caseDirectory, 'appearance.json'), 'utf8'));
  const { pdf, photos } = await renderCase(browser, pages, appearance);

  await mkdir(caseOutputDirectory, { recursive: true });
  await copyFile(path.join(caseDirectory, 'expected.json'), path.join(caseOutputDirectory, 'expected.json'));
  await writeFile(path.join(caseOutputDirectory, 'document.pdf'), pdf);
  for (const [pageIndex, photo] of photos.entries()) {
    await writeFile(path.join(caseOutputDirectory, `page-${pageIndex + 1}.jpg`), photo);
  }
}

const [sourceDirectory, outputDirectory] = process.argv.slice(2);
if (!sourceDirectory || !outputDirectory) {
  console.error('Usage: npm run corpus -- SOURCE_DIRECTORY OUTPUT_DIRECTORY');
  process.exit(2);
}

const directoryEntries = await readdir(sourceDirectory, { withFileTypes: true });
const caseNames = directoryEntries.filter((entry) => entry.isDirectory()).map((entry) => entry.name);
const browser = await launchChromium();
for (const caseName of caseNames) {
  try {
    await writeCase(browser, path.join(sourceDirectory, caseName), path.join(outputDirectory, caseName));
    console.log(`Rendered ${caseName}`);
  } catch (error) {
    console.error(`Failed to render ${caseName}: ${error.message}`);
    process.exitCode = 1;
  }
}
await browser.close();
