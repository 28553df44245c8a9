import {
  getSurfaceGridPositions,
  isOverBoundary,
  projectSurfaceDots,
} from '../../../../src/modules/spatial/surfaceDots';
import { createReferenceCamera, VIEWPORT } from '../../../support/referenceCamera';

const ORIGIN = [0, 0, 0];
const TRIANGLE = [ORIGIN, [1, 0, 0], [0, 0, 1]];

function createSquarePlane(halfSize, y = 0) {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ];
  return { id: 'square', boundary: corners.map(([x, z]) => [x * halfSize, y, z * halfSize]) };
}

describe('isOverBoundary', () => {
  test('accepts an inner position whichever way the boundary winds', () => {
    const boundaries = [TRIANGLE, [...TRIANGLE].reverse()];
    expect(boundaries.map((boundary) => isOverBoundary([0.2, 0, 0.2], boundary))).toEqual([true, true]);
  });

  test('rejects a position that is only inside the bounding box', () => {
    expect(isOverBoundary([0.8, 0, 0.8], TRIANGLE)).toBe(false);
  });
});

describe('getSurfaceGridPositions', () => {
  test('covers a 0.6 m square with 3 by 3 positions', () => {
    expect(getSurfaceGridPositions([createSquarePlane(0.3)], ORIGIN)).toHaveLength(9);
  });

  test("puts positions at the plane's height", () => {
    expect(getSurfaceGridPositions([createSquarePlane(0.1, -1.5)], ORIGIN)).toEqual([[0, -1.5, 0]]);
  });

  test('keeps every position when the plane grows', () => {
    const grownPositions = getSurfaceGridPositions([createSquarePlane(0.9)], ORIGIN);
    expect(grownPositions).toEqual(expect.arrayContaining(getSurfaceGridPositions([createSquarePlane(0.3)], ORIGIN)));
  });

  test('keeps the 400 positions nearest to the camera on a large floor', () => {
    const positions = getSurfaceGridPositions([createSquarePlane(10)], [5, 1.4, 5]);
    expect(positions).toHaveLength(400);
    expect(positions[0]).toEqual([5, 0, 5]);
  });

  test('gives no position for an empty boundary', () => {
    expect(getSurfaceGridPositions([{ id: 'empty', boundary: [] }], ORIGIN)).toEqual([]);
  });
});

describe('projectSurfaceDots', () => {
  const floorPositions = getSurfaceGridPositions([createSquarePlane(3)], ORIGIN);
  const { pose } = createReferenceCamera({ position: [0, 1, 0], pitchDegrees: -45 });

  test('draws at most 24 dots', () => {
    expect(projectSurfaceDots(floorPositions, pose, VIEWPORT)).toHaveLength(24);
  });

  test("starts with the position at the viewport's center", () => {
    const [firstDot] = projectSurfaceDots(floorPositions, pose, VIEWPORT);
    expect(firstDot).toMatchObject({ x: expect.closeTo(200), y: expect.closeTo(400), opacity: 1 });
  });

  test('fades the outermost dot', () => {
    expect(projectSurfaceDots(floorPositions, pose, VIEWPORT).at(-1).opacity).toBe(0.125);
  });

  test('flattens a dot by the angle at which it is seen', () => {
    const [dot] = projectSurfaceDots([[0, 0, -1]], pose, VIEWPORT);
    expect(dot.height / dot.width).toBeCloseTo(Math.SQRT1_2);
  });

  test('omits a position behind the camera', () => {
    expect(projectSurfaceDots([[0, 0, 3]], pose, VIEWPORT)).toEqual([]);
  });

  test('omits a position beside the view', () => {
    expect(projectSurfaceDots([[3, 0, -1]], pose, VIEWPORT)).toEqual([]);
  });

  test('draws nothing before the first pose', () => {
    expect(projectSurfaceDots(floorPositions, null, VIEWPORT)).toEqual([]);
  });
});
