import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Creates an empty directory, which the caller removes. */
export function createTemporaryDirectory() {
  return mkdtempSync(path.join(tmpdir(), 'sholo-ana-relay-'));
}
