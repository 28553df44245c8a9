import {
  formatDistance,
  getDistanceStatus,
  getFireDistanceMeters,
  getTargetDistanceMeters,
} from '../../../../src/modules/spatial/distanceGuidance';

test('the target distance is 2 m for a model that reaches farther', () => {
  expect(getTargetDistanceMeters({ rangeMeters: 6 })).toBe(2);
});

test("the target distance is the model's range where that is shorter", () => {
  expect(getTargetDistanceMeters({ rangeMeters: 1.8 })).toBe(1.8);
});

test('the fire distance is measured along the floor', () => {
  expect(getFireDistanceMeters({ cameraPosition: [0, 1.4, 1], anchorPosition: [0, 0, -1] })).toBe(2);
});

test('the fire distance is null without an anchor', () => {
  expect(getFireDistanceMeters({ cameraPosition: [0, 1.4, 0], anchorPosition: null })).toBeNull();
});

describe('getDistanceStatus', () => {
  test.each([
    [1.65, 'tooClose'],
    [1.75, 'inRange'],
    [2.25, 'inRange'],
    [2.35, 'tooFar'],
  ])('reads %f m from a 2 m target as %s', (distanceMeters, expectedStatus) => {
    expect(getDistanceStatus(distanceMeters, 2, 'tooFar')).toBe(expectedStatus);
  });

  test('stays in range just past the tolerance', () => {
    expect(getDistanceStatus(2.35, 2, 'inRange')).toBe('inRange');
  });

  test('leaves the range beyond the hysteresis', () => {
    expect(getDistanceStatus(2.45, 2, 'inRange')).toBe('tooFar');
  });

  test('keeps the previous status without a distance', () => {
    expect(getDistanceStatus(null, 2, 'inRange')).toBe('inRange');
  });
});

test('formatDistance gives whole feet and meters to one decimal', () => {
  expect(formatDistance(1.83)).toEqual({ feet: 6, meters: 1.8 });
});
