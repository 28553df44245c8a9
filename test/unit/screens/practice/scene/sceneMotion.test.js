import { getFlameHeight } from '../../../../../src/modules/simulation/aimZones';
import {
  getFirelight,
  getFlameSize,
  getFrameIndex,
  getShake,
  getSprayPressure,
} from '../../../../../src/screens/practice/scene/sceneMotion';

const SAMPLES_PER_SECOND = 30;

function sampleCurve(getValue, durationSec) {
  return Array.from({ length: durationSec * SAMPLES_PER_SECOND }, (_, index) => getValue(index / SAMPLES_PER_SECOND));
}

/** Returns the greatest number of peaks in any one second of `values`. */
function countPeaksPerSecond(values) {
  const isPeak = values.map((value, index) => value > values[index - 1] && value >= values[index + 1]);
  return Math.max(...isPeak.map((_, index) => isPeak.slice(index, index + SAMPLES_PER_SECOND).filter(Boolean).length));
}

describe('getFrameIndex', () => {
  const getIndexes = (loopStartFrame) =>
    [0, 0.1, 0.2, 0.3, 0.4, 0.5, 0.6].map((timeSec) =>
      getFrameIndex({ frameCount: 4, framesPerSecond: 10, loopStartFrame }, timeSec),
    );

  test('a loop starts again after its last frame', () => {
    expect(getIndexes(0)).toEqual([0, 1, 2, 3, 0, 1, 2]);
  });

  test('a sheet with an opening repeats only the frames after it', () => {
    expect(getIndexes(2)).toEqual([0, 1, 2, 3, 2, 3, 2]);
  });

  test('a sheet waits on its first frame before its start', () => {
    expect(getFrameIndex({ frameCount: 4, framesPerSecond: 10, loopStartFrame: 0 }, -0.2)).toBe(0);
  });
});

test.each([1, 32, 100])('at intensity %d the flames are as high as the zone that scores as flames', (intensity) => {
  expect(getFlameSize({ intensity, burnLevel: 1 }).height).toBe(getFlameHeight(intensity));
});

describe('firelight', () => {
  const sampleFirelight = (isMotionReduced) =>
    sampleCurve((fireSec) => getFirelight({ fireSec, intensity: 40, burnLevel: 1 }, isMotionReduced), 20);

  test('flickers at most three times a second', () => {
    expect(countPeaksPerSecond(sampleFirelight(false))).toBe(3);
  });

  test('is steady under reduced motion', () => {
    expect(new Set(sampleFirelight(true)).size).toBe(1);
  });

  test('is dimmer from a weaker fire', () => {
    const [weak, strong] = [10, 40].map((intensity) => getFirelight({ fireSec: 0, intensity, burnLevel: 1 }, false));
    expect(weak).toBeLessThan(strong);
  });

  test('is gone once the fire is out', () => {
    expect(getFirelight({ fireSec: 0.3, intensity: 0, burnLevel: 0 }, false)).toBe(0);
  });
});

describe('the spray', () => {
  const samplePressure = (chargeRatio, isMotionReduced) =>
    sampleCurve((timeSec) => getSprayPressure(chargeRatio, timeSec, isMotionReduced), 4);

  test('is steady with half the charge left', () => {
    expect(new Set(samplePressure(0.5, false))).toEqual(new Set([1]));
  });

  test('sputters at most three times a second as the charge ends', () => {
    expect(countPeaksPerSecond(samplePressure(0.04, false))).toBe(3);
  });

  test('weakens without sputtering under reduced motion', () => {
    expect([...new Set(samplePressure(0.04, true))]).toEqual([expect.closeTo(0.52)]);
  });
});

test('the shake has stopped two seconds after a consequence starts', () => {
  expect(Math.abs(getShake(2))).toBe(0);
});
