// The app in Chromium, with the real relay and its OCR reader.

import { importSuites } from '../support/importSuites.js';

await importSuites(import.meta.url);
