import * as fc from 'fast-check';
import {
  calculateHorizontalDistance,
  isInsideViewport,
  projectPoint,
} from '../../../../src/modules/spatial/projection';
import { createReferenceCamera, VIEWPORT } from '../../../support/referenceCamera';

const numberBetween = (min, max) => fc.double({ min, max, noNaN: true });

const anyCamera = fc
  .record({
    position: fc.tuple(numberBetween(-10, 10), numberBetween(-2, 2), numberBetween(-10, 10)),
    yawDegrees: numberBetween(-180, 180),
    pitchDegrees: numberBetween(-90, 90),
    rollDegrees: numberBetween(-180, 180),
    fieldOfViewDegrees: numberBetween(40, 100),
  })
  .map(createReferenceCamera);
const localPositionAhead = fc.tuple(numberBetween(-5, 5), numberBetween(-5, 5), numberBetween(-20, -0.2));
const localPositionBehind = fc.tuple(numberBetween(-5, 5), numberBetween(-5, 5), numberBetween(0, 20));

function assertProperty(localPositions, checkProperty) {
  fc.assert(fc.property(anyCamera, localPositions, checkProperty), { seed: 7, numRuns: 300 });
}

describe('projectPoint', () => {
  test('gives the position and scale of a point 2 m ahead', () => {
    // With a 90 degree vertical field of view, 2 m ahead the 800 points of height span 4 m.
    const { pose } = createReferenceCamera({ position: [0, 0, 0] });
    expect(projectPoint(pose.viewProjectionMatrix, [0.5, -1, -2], VIEWPORT)).toEqual({
      x: expect.closeTo(300),
      y: expect.closeTo(600),
      pointsPerMeter: expect.closeTo(200),
    });
  });

  test("matches three.js's camera for any point ahead", () => {
    assertProperty(localPositionAhead, (camera, localPosition) => {
      const worldPosition = camera.toWorldPosition(localPosition);
      const expectedPoint = camera.projectPoint(worldPosition);
      expect(projectPoint(camera.pose.viewProjectionMatrix, worldPosition, VIEWPORT)).toMatchObject({
        x: expect.closeTo(expectedPoint.x, 4),
        y: expect.closeTo(expectedPoint.y, 4),
      });
    });
  });

  test("scales one meter as three.js's camera does", () => {
    assertProperty(localPositionAhead, (camera, [x, y, z]) => {
      const [start, end] = [x, x + 1].map((localX) => camera.toWorldPosition([localX, y, z]));
      const expectedLength = camera.projectPoint(end).x - camera.projectPoint(start).x;
      const { pointsPerMeter } = projectPoint(camera.pose.viewProjectionMatrix, start, VIEWPORT);
      expect(pointsPerMeter).toBeCloseTo(expectedLength, 4);
    });
  });

  test('returns null for any point behind the camera', () => {
    assertProperty(localPositionBehind, (camera, localPosition) => {
      expect(
        projectPoint(camera.pose.viewProjectionMatrix, camera.toWorldPosition(localPosition), VIEWPORT),
      ).toBeNull();
    });
  });

  test('returns null for a point that almost touches the lens', () => {
    const { pose } = createReferenceCamera({ position: [0, 0, 0] });
    expect(projectPoint(pose.viewProjectionMatrix, [0, 0, -0.05], VIEWPORT)).toBeNull();
  });
});

describe('isInsideViewport', () => {
  const outsidePoints = [
    { x: -1, y: 400 },
    { x: 401, y: 400 },
    { x: 200, y: -1 },
    { x: 200, y: 801 },
  ];

  test.each(outsidePoints)('rejects $x, $y', (screenPoint) => {
    expect(isInsideViewport(screenPoint, VIEWPORT)).toBe(false);
  });

  test.each(outsidePoints)('accepts $x, $y within a margin', (screenPoint) => {
    expect(isInsideViewport(screenPoint, VIEWPORT, 1)).toBe(true);
  });
});

test('calculateHorizontalDistance ignores height', () => {
  expect(calculateHorizontalDistance([0, 1.4, 0], [3, 0, -4])).toBe(5);
});
