/** A fake recognition worker. A page's file names the fault, or is a counter that a busy loop increments. */
export async function preparePage({ file }) {
  while (file instanceof Int32Array) Atomics.add(file, 0, 1);
  if (file === 'exit') process.exit(1);
  if (file === 'corrupt') return { failure: { errorCode: 'file_corrupt', message: 'The page cannot be decoded' } };
  return { layout: { blocks: [], marginLines: [], segmentImages: [] } };
}

export function recognizeSegments() {
  return [];
}
