import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Creates an empty directory that is removed when the test ends. */
export function createTemporaryDirectory(testContext) {
  const directory = mkdtempSync(path.join(tmpdir(), 'sholo-ana-relay-'));
  testContext.after(() => rmSync(directory, { recursive: true }));
  return directory;
}
