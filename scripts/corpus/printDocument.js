const SHEET_SCALE_FACTOR = 2;

// Runs in the page. Loading each face makes a missing font an error instead of a silent fallback.
async function listMissingFontFamilies() {
  const faces = [...document.fonts];
  await Promise.allSettled(faces.map((face) => face.load()));
  return faces.filter((face) => face.status === 'error').map((face) => face.family);
}

// Runs in the page.
function measureOverflowPx(sheet) {
  let overflowPx = 0;
  for (const column of sheet.querySelectorAll('main, aside')) {
    overflowPx = Math.max(
      overflowPx,
      column.scrollHeight - column.clientHeight,
      column.scrollWidth - column.clientWidth,
    );
  }
  return overflowPx;
}

/** Returns the document as a PDF with a text layer, and each of its sheets as a PNG on white. */
export async function printDocument(browser, html) {
  const page = await browser.newPage({ deviceScaleFactor: SHEET_SCALE_FACTOR });
  try {
    await page.setContent(html);
    const missingFamilies = await page.evaluate(listMissingFontFamilies);
    if (missingFamilies.length > 0) {
      throw new Error(`font family ${missingFamilies[0]} failed to load; install fonts-beng and fonts-noto-core`);
    }

    const sheets = await page.locator('.sheet').all();
    const sheetImages = [];
    for (const [pageIndex, sheet] of sheets.entries()) {
      const overflowPx = await sheet.evaluate(measureOverflowPx);
      if (overflowPx > 0) throw new RangeError(`page ${pageIndex + 1} overflows its sheet by ${overflowPx} px`);
      sheetImages.push(await sheet.screenshot());
    }

    const { width, height } = await sheets[0].boundingBox();
    return { textPdf: await page.pdf({ width, height, printBackground: true }), sheetImages };
  } finally {
    await page.close();
  }
}
