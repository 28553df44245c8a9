import { findNearestPartId, getHotspotPoint } from '../../../../src/screens/equipment/viewer/hotspots';

function createGeometry(id, point, overrides) {
  return {
    id,
    hotspotByFrame: [point, null],
    frontAnchor: point,
    displacement: { x: 40, y: -80 },
    isInternal: false,
    ...overrides,
  };
}

const PIN = createGeometry('pin', { x: 200, y: 200 });
const GAUGE = createGeometry('gauge', { x: 240, y: 200 });
const VALVE = createGeometry('valve', { x: 200, y: 300 }, { hotspotByFrame: [null, null], isInternal: true });
const FRONT_POSE = { frameIndex: 0, explodeProgress: 0, transform: { scale: 0.5, x: 0, y: 0 } };

test('a hotspot follows its part along the displacement', () => {
  expect(getHotspotPoint(PIN, 0, 0.5)).toEqual({ x: 220, y: 160 });
});

test('an internal part has no hotspot until it has emerged', () => {
  expect(getHotspotPoint(VALVE, 0, 0.3)).toBeNull();
  expect(getHotspotPoint(VALVE, 0, 1)).toEqual({ x: 240, y: 220 });
});

test.each([
  [108, 'pin'],
  [112, 'gauge'],
])('a tap at x = %d between two hotspots selects the %s', (x, expectedPartId) => {
  expect(findNearestPartId([PIN, GAUGE], { x, y: 100 }, FRONT_POSE)).toBe(expectedPartId);
});

test('a tap far from every hotspot selects nothing', () => {
  expect(findNearestPartId([PIN, GAUGE], { x: 100, y: 150 }, FRONT_POSE)).toBeNull();
});

test('a part that is hidden on the frame cannot be tapped', () => {
  expect(findNearestPartId([PIN], { x: 100, y: 100 }, { ...FRONT_POSE, frameIndex: 1 })).toBeNull();
});
