// The test runner starts a process for each *.test.js file, and loading the relay takes longer than most of these
// suites, so they share one process. Each also runs alone: node --test test/relay/http/routes.suite.js

import './capacity.suite.js';
import './config.suite.js';
import './devRelay.suite.js';
import './geminiRelay.suite.js';
import './https.suite.js';
import './pdfWorkers.suite.js';
import './privacy.suite.js';
import './rateLimits.suite.js';
import './routes.suite.js';
import './server.suite.js';
import './timeouts.suite.js';
import './uploads.suite.js';
