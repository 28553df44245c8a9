import * as fc from 'fast-check';
import { applyAimAssist } from '../../../../src/modules/simulation/aimAssist';
import { BASE_ZONE } from '../../../../src/modules/simulation/aimZones';

test('a point just above the base zone is pulled into it', () => {
  expect(applyAimAssist({ x: 0, y: 0.5 })).toEqual({ x: 0, y: 0.25 });
});

test('a point just beyond the side of the base zone is pulled into it', () => {
  expect(applyAimAssist({ x: -0.9, y: 0 })).toEqual({ x: -0.65, y: 0 });
});

test('a distant point moves 0.35 fire widths toward the base zone', () => {
  expect(applyAimAssist({ x: 0, y: 1.35 }).y).toBeCloseTo(1);
});

test('a point inside the base zone does not move, so a sweep is never narrowed', () => {
  const pointInZone = fc.record({
    x: fc.double({ min: -BASE_ZONE.halfWidth, max: BASE_ZONE.halfWidth, noNaN: true }),
    y: fc.double({ min: BASE_ZONE.minY, max: BASE_ZONE.maxY, noNaN: true }),
  });
  fc.assert(
    fc.property(pointInZone, (point) => {
      expect(applyAimAssist(point)).toEqual(point);
    }),
    { seed: 1 },
  );
});
