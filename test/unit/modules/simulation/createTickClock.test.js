import { createTickClock } from '../../../../src/modules/simulation/createTickClock';

/** Returns a started clock, and `fireInterval(timeMs)`, which fires its interval at that monotonic time. */
function startManualClock(onTick) {
  let currentTimeMs = 0;
  let intervalCallback;
  const clock = createTickClock(
    {
      getMonotonicTimeMs: () => currentTimeMs,
      startInterval(callback) {
        intervalCallback = callback;
        return () => {};
      },
    },
    onTick,
  );
  clock.startClock();
  const fireInterval = (timeMs) => {
    currentTimeMs = timeMs;
    intervalCallback();
  };
  return { clock, fireInterval };
}

test('ticks follow elapsed time when the interval drifts', () => {
  const onTick = jest.fn();
  const { fireInterval } = startManualClock(onTick);
  for (let timeMs = 125; timeMs <= 5000; timeMs += 125) {
    fireInterval(timeMs);
  }
  expect(onTick).toHaveBeenCalledTimes(50);
});

test('a stall is caught up by at most five ticks', () => {
  const onTick = jest.fn();
  startManualClock(onTick).fireInterval(3000);
  expect(onTick).toHaveBeenCalledTimes(5);
});

test('the ticks that a stall dropped are not run later', () => {
  const onTick = jest.fn();
  const { fireInterval } = startManualClock(onTick);
  fireInterval(3000);
  fireInterval(3100);
  expect(onTick).toHaveBeenCalledTimes(6);
});

test('stopping the clock during a catch-up cancels the remaining ticks', () => {
  const onTick = jest.fn(() => clock.stopClock());
  const { clock, fireInterval } = startManualClock(onTick);
  fireInterval(500);
  expect(onTick).toHaveBeenCalledTimes(1);
});
