import {
  getAnchoredFireFrame,
  getFuelDimensions,
  getOutOfViewAngle,
  HIDDEN_FIRE_FRAME,
  toAimPoint,
} from '../../../../src/modules/spatial/anchoredFire';
import { createReferenceCamera, VIEWPORT } from '../../../support/referenceCamera';

const FUEL_DIMENSIONS = { fuelWidthMeters: 0.4, fuelHeightMeters: 0.5 };

/** Returns the pose of a camera 1 m above the floor, with an anchor 2 m along -z. */
function createPose(cameraOptions) {
  return createReferenceCamera({ position: [0, 1, 0], anchorPosition: [0, 0, -2], ...cameraOptions }).pose;
}

function getFireFrame(cameraOptions) {
  return getAnchoredFireFrame(createPose(cameraOptions), FUEL_DIMENSIONS, VIEWPORT);
}

function getArrowAngle(cameraOptions) {
  return getOutOfViewAngle(createPose(cameraOptions), getFireFrame(cameraOptions), VIEWPORT);
}

test("getFuelDimensions measures the fuel's height in the picture", () => {
  const picture = { width: 200, height: 400, fuelCenter: { y: 0.25 }, fuelWidth: 0.5, floorY: 0.75 };
  expect(getFuelDimensions({ ...picture, fuelWidthMeters: 0.3 })).toEqual({
    fuelWidthMeters: 0.3,
    fuelHeightMeters: expect.closeTo(0.6),
  });
});

describe('getAnchoredFireFrame', () => {
  test('puts the fuel surface above the anchor', () => {
    // At 200 points per meter the anchor is at y = 600.
    expect(getFireFrame()).toEqual({
      x: expect.closeTo(200),
      y: expect.closeTo(500),
      width: expect.closeTo(80),
      isVisible: true,
    });
  });

  test('halves the width at twice the distance', () => {
    expect(getFireFrame({ position: [0, 1, 2] }).width).toBeCloseTo(40);
  });

  test('moves the fire left when the camera steps right', () => {
    expect(getFireFrame({ position: [0.5, 1, 0] }).x).toBeCloseTo(100);
  });

  test('keeps drawing a fire whose center has just left the view', () => {
    expect(getFireFrame({ position: [1.1, 1, 0] })).toMatchObject({ x: expect.closeTo(-20), isVisible: true });
  });

  test('hides a fire far outside the view', () => {
    expect(getFireFrame({ position: [4, 1, 0] }).isVisible).toBe(false);
  });

  test('hides a fire behind the camera', () => {
    expect(getFireFrame({ yawDegrees: 180 })).toBe(HIDDEN_FIRE_FRAME);
  });

  test('hides the fire without an anchor', () => {
    expect(getFireFrame({ anchorPosition: null })).toBe(HIDDEN_FIRE_FRAME);
  });

  test('hides the fire before the first pose', () => {
    expect(getAnchoredFireFrame(null, FUEL_DIMENSIONS, VIEWPORT)).toBe(HIDDEN_FIRE_FRAME);
  });
});

describe('getOutOfViewAngle', () => {
  test('is null while the fire is in view', () => {
    expect(getArrowAngle()).toBeNull();
  });

  test('is null without an anchor', () => {
    expect(getArrowAngle({ anchorPosition: null })).toBeNull();
  });

  test.each([40, 80])('points right after a left turn of %i degrees', (yawDegrees) => {
    expect(Math.cos(getArrowAngle({ yawDegrees }))).toBeGreaterThan(0.8);
  });

  test.each([40, 80])('points left after a right turn of %i degrees', (yawDegrees) => {
    expect(Math.cos(getArrowAngle({ yawDegrees: -yawDegrees }))).toBeLessThan(-0.8);
  });

  test('points down when the camera looks up', () => {
    expect(getArrowAngle({ pitchDegrees: 45 })).toBeCloseTo(Math.PI / 2);
  });

  test('points up when the camera looks straight down', () => {
    expect(getArrowAngle({ pitchDegrees: -90 })).toBeCloseTo(-Math.PI / 2);
  });

  test.each([
    [170, 0],
    [-170, Math.PI],
  ])('points along the shorter turn to a fire behind a camera at %i degrees', (yawDegrees, expectedAngle) => {
    expect(getArrowAngle({ yawDegrees, pitchDegrees: -30 })).toBe(expectedAngle);
  });
});

test('toAimPoint measures in fire widths with y up', () => {
  expect(toAimPoint({ x: 240, y: 480 }, { x: 200, y: 500, width: 80 })).toEqual({ x: 0.5, y: 0.25 });
});
