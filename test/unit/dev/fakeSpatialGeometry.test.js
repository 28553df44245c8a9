import { Matrix4 } from 'three/src/math/Matrix4.js';
import { Vector3 } from 'three/src/math/Vector3.js';
import { getSurfaceTransform } from '../../../dev/spatial/getSurfaceTransform';
import {
  applyCameraMovement,
  getCameraPosition,
  getViewProjectionMatrix,
  raycastFloor,
  VERTICAL_FIELD_OF_VIEW_DEGREES,
} from '../../../dev/spatial/virtualCamera';
import { createReferenceCamera, VIEWPORT } from '../../support/referenceCamera';

const CAMERA = { x: 0.3, z: -0.5, yawDegrees: 20, pitchDegrees: -30 };
const referenceCamera = createReferenceCamera({
  position: getCameraPosition(CAMERA),
  yawDegrees: CAMERA.yawDegrees,
  pitchDegrees: CAMERA.pitchDegrees,
  fieldOfViewDegrees: VERTICAL_FIELD_OF_VIEW_DEGREES,
});

test("the virtual camera's matrix equals three.js's", () => {
  const expectedMatrix = referenceCamera.pose.viewProjectionMatrix.map((value) => expect.closeTo(value, 8));
  expect(getViewProjectionMatrix(CAMERA, VIEWPORT)).toEqual(expectedMatrix);
});

test('a raycast hits the floor position that is drawn at that point', () => {
  const screenPoint = referenceCamera.projectPoint([-0.6, 0, -2]);
  expect(raycastFloor(CAMERA, screenPoint, VIEWPORT)).toEqual([expect.closeTo(-0.6), 0, expect.closeTo(-2)]);
});

test('a raycast above the horizon misses', () => {
  expect(raycastFloor(CAMERA, { x: 200, y: 0 }, VIEWPORT)).toBeNull();
});

test('a step forward follows the direction that the camera faces', () => {
  const camera = applyCameraMovement({ ...CAMERA, yawDegrees: 90 }, { forwardMeters: 1 });
  expect(camera).toMatchObject({ x: expect.closeTo(-0.7), z: expect.closeTo(-0.5) });
});

test("a point of a surface's picture is drawn where the matrix projects that point of the room", () => {
  const floor = { width: 400, height: 800, topLeft: [-2, 0, -4], topRight: [2, 0, -4], bottomLeft: [-2, 0, 4] };
  const transform = getSurfaceTransform(floor, referenceCamera.pose.viewProjectionMatrix, VIEWPORT);
  const expectedPoint = referenceCamera.projectPoint([-0.5, 0, -2]);
  expect(new Vector3(150, 200, 0).applyMatrix4(new Matrix4().fromArray(transform))).toMatchObject({
    x: expect.closeTo(expectedPoint.x),
    y: expect.closeTo(expectedPoint.y),
  });
});
