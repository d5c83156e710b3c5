// Runs every suite in one process. node --test starts a process for each file, and loading and compiling the extraction
// costs more than most suites do. To run one suite, pass its path to node --test.

import { readdirSync } from 'node:fs';

const SUITE_DIRECTORY_URL = new URL('suites/', import.meta.url);

for (const fileName of readdirSync(SUITE_DIRECTORY_URL)) {
  await import(new URL(fileName, SUITE_DIRECTORY_URL));
}
