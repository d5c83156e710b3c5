import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;
const TIMEOUT_MS = 60_000;

export async function waitUntil(isConditionMet) {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (!(await isConditionMet())) {
    if (performance.now() > deadlineMs) throw new Error(`${isConditionMet} is false after TIMEOUT_MS ${TIMEOUT_MS}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
