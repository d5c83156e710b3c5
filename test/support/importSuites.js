import { readdirSync } from 'node:fs';

/**
 * Imports every *.suite.js file next to the module at moduleUrl. node --test starts a process for each *.test.js file,
 * and starting the relay or the preview takes longer than most suites do.
 * To run one suite alone, pass its path to node --test.
 */
export async function importSuites(moduleUrl) {
  const suiteFileNames = readdirSync(new URL('.', moduleUrl)).filter((fileName) => fileName.endsWith('.suite.js'));
  for (const fileName of suiteFileNames) await import(new URL(fileName, moduleUrl));
}
