import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { waitUntil } from './waitUntil.js';

const SERVER_PATH = fileURLToPath(new URL('../../../relay/server.js', import.meta.url));

/** Matches "Server listening at http://127.0.0.1:40123". */
const LISTENING_PATTERN = /Server listening at (?<url>http:\/\/[\d.:]+)/;

/** Runs the production entry point with no variable but those given. `getOutput()` joins stdout and stderr. */
export function spawnRelayProcess({ environment, workingDirectory }) {
  const childProcess = spawn(process.execPath, [SERVER_PATH], {
    cwd: workingDirectory,
    env: { PORT: '0', ...environment },
  });
  let output = '';
  for (const stream of [childProcess.stdout, childProcess.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text;
    });
  }
  const exitCodePromise = once(childProcess, 'close').then(([exitCode]) => exitCode);

  /** Sends SIGTERM and resolves to the exit code. */
  function stopProcess() {
    childProcess.kill('SIGTERM');
    return exitCodePromise;
  }

  return { childProcess, exitCodePromise, getOutput: () => output, stop: stopProcess };
}

/** Spawns the relay and adds its `url` once it listens. */
export async function startRelayProcess(options) {
  const relay = spawnRelayProcess(options);
  await waitUntil(() => LISTENING_PATTERN.test(relay.getOutput()) || relay.childProcess.exitCode !== null);
  const match = relay.getOutput().match(LISTENING_PATTERN);
  if (!match) throw new Error(`the relay exited before listening:\n${relay.getOutput()}`);
  return { ...relay, url: match.groups.url };
}
