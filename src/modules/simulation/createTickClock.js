import { TICK_DURATION_MS } from './simulation';

const MAX_CATCH_UP_TICKS = 5;

/**
 * Calls `onTick` once per TICK_DURATION_MS of monotonic time between `startClock` and `stopClock`, however the
 * interval of `timer` drifts. After a stall it runs at most MAX_CATCH_UP_TICKS ticks and drops the rest.
 */
export function createTickClock(timer, onTick) {
  let stopInterval = null;
  let lastTickTimeMs = 0;

  function runDueTicks() {
    // Rounding keeps an interval that fires slightly early from skipping one tick and then running two.
    const dueTickCount = Math.round((timer.getMonotonicTimeMs() - lastTickTimeMs) / TICK_DURATION_MS);
    lastTickTimeMs += dueTickCount * TICK_DURATION_MS;
    for (let index = 0; index < Math.min(dueTickCount, MAX_CATCH_UP_TICKS) && stopInterval !== null; index++) {
      onTick();
    }
  }

  return {
    startClock() {
      if (stopInterval === null) {
        lastTickTimeMs = timer.getMonotonicTimeMs();
        stopInterval = timer.startInterval(runDueTicks, TICK_DURATION_MS);
      }
    },
    stopClock() {
      stopInterval?.();
      stopInterval = null;
    },
  };
}
