import FakeTimers from '@sinonjs/fake-timers';

/** Stops setTimeout and Date until the test ends; `clock.tick(durationMs)` advances them. Sockets still run. */
export function installFakeClock(testContext) {
  const clock = FakeTimers.install({ toFake: ['setTimeout', 'clearTimeout', 'Date'], shouldClearNativeTimers: true });
  testContext.after(() => clock.uninstall());
  return clock;
}
