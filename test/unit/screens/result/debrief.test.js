import { getStartDelaySec, summarizeAim, summarizeIntensity } from '../../../../src/screens/result/debrief';

const createIdleTick = (intensity = 40) => ({ intensity, aimPoint: { x: 0, y: 0 }, isDischarging: false });
const createDischargeTick = (x, y, intensity = 40) => ({ intensity, aimPoint: { x, y }, isDischarging: true });

const LONGEST_TRACE = Array.from({ length: 600 }, (_, tickIndex) =>
  createDischargeTick(Math.sin(tickIndex), Math.cos(tickIndex * 0.37), 60 - tickIndex / 10),
);

describe('summarizeAim', () => {
  test('is null where nothing was discharged', () => {
    expect(summarizeAim([createIdleTick()], 40)).toBeNull();
  });

  test('gives the share of the discharging ticks in each zone', () => {
    const trace = [
      createIdleTick(),
      createDischargeTick(0, 0),
      createDischargeTick(0.3, 0),
      createDischargeTick(0, 0.6),
      createDischargeTick(2, 0),
    ];
    expect(summarizeAim(trace, 40).shareByZone).toEqual({ base: 0.5, flames: 0.25, offTarget: 0.25 });
  });

  test('uses the flame height from before the tick, as the simulation does', () => {
    expect(summarizeAim([createDischargeTick(0, 1.5, 80)], 40).shareByZone.offTarget).toBe(1);
  });

  test('merges ticks at one point into one mark', () => {
    expect(summarizeAim([createDischargeTick(0.25, 0), createDischargeTick(0.25, 0)], 40).marks).toEqual([
      { x: 0.25, y: 0, zone: 'base', tickCount: 2 },
    ]);
  });

  test('draws a far miss at the edge of the chart', () => {
    expect(summarizeAim([createDischargeTick(9, 0)], 40).marks[0].x).toBeCloseTo(0.94);
  });

  test('draws no mark for a missing aimPoint', () => {
    expect(summarizeAim([{ intensity: 40, aimPoint: null, isDischarging: true }], 40).marks).toEqual([]);
  });

  test('has 48 marks for the longest run', () => {
    expect(summarizeAim(LONGEST_TRACE, 60).marks).toHaveLength(48);
  });
});

describe('getStartDelaySec', () => {
  test('counts the ticks before the first discharge', () => {
    expect(getStartDelaySec([createIdleTick(), createIdleTick(), createDischargeTick(0, 0)])).toBe(0.2);
  });

  test('is null where nothing was discharged', () => {
    expect(getStartDelaySec([createIdleTick()])).toBeNull();
  });
});

describe('summarizeIntensity', () => {
  test.each([1, 600])('has 24 columns for a run of %i ticks', (tickCount) => {
    expect(summarizeIntensity(LONGEST_TRACE.slice(0, tickCount), 60).columns).toHaveLength(24);
  });

  test('spans the start intensity to the last tick', () => {
    const { columns } = summarizeIntensity([createIdleTick(33), createDischargeTick(0, 0, 73)], 32);
    expect([columns[0].intensity, columns.at(-1).intensity]).toEqual([32, 73]);
  });

  test('marks the first column at or after the first discharge', () => {
    // 46 ticks over 23 intervals: column 6 shows the state after tick 12, and the discharge starts in tick 11.
    const trace = [...Array(10).fill(createIdleTick()), ...Array(36).fill(createDischargeTick(0, 0))];
    expect(summarizeIntensity(trace, 40).squeezeColumnIndex).toBe(6);
  });

  test('gives the peak, the end and the duration', () => {
    expect(summarizeIntensity([createIdleTick(41), createDischargeTick(0, 0, 39)], 40)).toMatchObject({
      peakIntensity: 41,
      endIntensity: 39,
      durationSec: 0.2,
    });
  });
});
