import { importSuites } from '../../support/importSuites.js';

await importSuites(import.meta.url);
