import { getAimZone, getFlameHeight } from '../../../../src/modules/simulation/aimZones';

describe('getFlameHeight', () => {
  test('is half a fire width at intensity 0', () => {
    expect(getFlameHeight(0)).toBe(0.5);
  });

  test('is 2.2 fire widths at intensity 100', () => {
    expect(getFlameHeight(100)).toBeCloseTo(2.2);
  });
});

describe('getAimZone', () => {
  // At intensity 50 the flames end at y = 1.35.
  test.each([
    [0, 0, 'base'],
    [0.65, 0.25, 'base'],
    [-0.65, -0.2, 'base'],
    [0, 0.26, 'flames'],
    [-0.65, 1.34, 'flames'],
    [0, 1.36, 'offTarget'],
    [0.66, 0, 'offTarget'],
    [-0.66, 0.5, 'offTarget'],
    [0, -0.21, 'offTarget'],
  ])('classifies x = %p, y = %p as %s', (x, y, expectedZone) => {
    expect(getAimZone({ x, y }, 50)).toBe(expectedZone);
  });

  test('shrinks the flames zone with the intensity', () => {
    expect(getAimZone({ x: 0, y: 1 }, 10)).toBe('offTarget');
  });

  test.each([null, undefined, {}, { x: NaN, y: 0 }, { x: 0, y: Infinity }])('treats %p as off target', (aimPoint) => {
    expect(getAimZone(aimPoint, 50)).toBe('offTarget');
  });
});
