// A camera is `{ x, z, yawDegrees, pitchDegrees }` at EYE_HEIGHT_METERS over the floor, which is y = 0.
// At zero yaw it faces -Z. Positive yaw turns left and positive pitch looks up.

const EYE_HEIGHT_METERS = 1.4;
export const VERTICAL_FIELD_OF_VIEW_DEGREES = 64;
export const INITIAL_CAMERA = { x: 0, z: 0, yawDegrees: 0, pitchDegrees: -27 };

const NEAR_METERS = 0.05;
const FAR_METERS = 50;
const RADIANS_PER_DEGREE = Math.PI / 180;
const VERTICAL_SCALE = 1 / Math.tan((VERTICAL_FIELD_OF_VIEW_DEGREES / 2) * RADIANS_PER_DEGREE);

export function getCameraPosition(camera) {
  return [camera.x, EYE_HEIGHT_METERS, camera.z];
}

function getCameraAxes(camera) {
  const yaw = camera.yawDegrees * RADIANS_PER_DEGREE;
  const pitch = camera.pitchDegrees * RADIANS_PER_DEGREE;
  return {
    right: [Math.cos(yaw), 0, -Math.sin(yaw)],
    up: [Math.sin(yaw) * Math.sin(pitch), Math.cos(pitch), Math.cos(yaw) * Math.sin(pitch)],
    forward: [-Math.sin(yaw) * Math.cos(pitch), Math.sin(pitch), -Math.cos(yaw) * Math.cos(pitch)],
  };
}

function getHorizontalScale(viewport) {
  return (VERTICAL_SCALE * viewport.height) / viewport.width;
}

/** Returns the matrix row that gives `scale` times a position's offset from `origin` along `axis`, plus `offset`. */
function createMatrixRow(axis, origin, scale, offset = 0) {
  const originCoordinate = axis[0] * origin[0] + axis[1] * origin[1] + axis[2] * origin[2];
  return [...axis.map((component) => component * scale), offset - originCoordinate * scale];
}

/** Returns the column-major view-projection matrix, with OpenGL's depth range. */
export function getViewProjectionMatrix(camera, viewport) {
  const { right, up, forward } = getCameraAxes(camera);
  const position = getCameraPosition(camera);
  const depthScale = (FAR_METERS + NEAR_METERS) / (FAR_METERS - NEAR_METERS);
  const depthOffset = (-2 * FAR_METERS * NEAR_METERS) / (FAR_METERS - NEAR_METERS);
  const rows = [
    createMatrixRow(right, position, getHorizontalScale(viewport)),
    createMatrixRow(up, position, VERTICAL_SCALE),
    createMatrixRow(forward, position, depthScale, depthOffset),
    createMatrixRow(forward, position, 1),
  ];
  return [0, 1, 2, 3].flatMap((columnIndex) => rows.map((row) => row[columnIndex]));
}

/** Returns the floor position seen at `screenPoint`, or null for a point at or above the horizon. */
export function raycastFloor(camera, screenPoint, viewport) {
  const { right, up, forward } = getCameraAxes(camera);
  const rightOffset = ((2 * screenPoint.x) / viewport.width - 1) / getHorizontalScale(viewport);
  const upOffset = (1 - (2 * screenPoint.y) / viewport.height) / VERTICAL_SCALE;
  const [x, y, z] = forward.map((component, index) => component + right[index] * rightOffset + up[index] * upOffset);
  if (y >= 0) {
    return null;
  }
  const rayLength = EYE_HEIGHT_METERS / -y;
  return [camera.x + x * rayLength, 0, camera.z + z * rayLength];
}

/** Returns `camera` after a step along the floor, relative to the direction that it faces, and then a turn. */
export function applyCameraMovement(camera, { forwardMeters = 0, rightMeters = 0, yawDegrees = 0, pitchDegrees = 0 }) {
  const { right, forward } = getCameraAxes({ ...camera, pitchDegrees: 0 });
  return {
    x: camera.x + forward[0] * forwardMeters + right[0] * rightMeters,
    z: camera.z + forward[2] * forwardMeters + right[2] * rightMeters,
    yawDegrees: camera.yawDegrees + yawDegrees,
    pitchDegrees: camera.pitchDegrees + pitchDegrees,
  };
}

/** Returns `camera` with the slight drift of a hand-held phone at `timeMs`. */
export function addHandheldDrift(camera, timeMs) {
  return applyCameraMovement(camera, {
    rightMeters: 0.01 * Math.sin(timeMs / 1700),
    yawDegrees: 0.5 * Math.sin(timeMs / 1300),
    pitchDegrees: 0.3 * Math.sin(timeMs / 900),
  });
}

/** Returns the camera that is `ratio` (0 to 1) of the way from `camera` to `targetCamera`. */
export function interpolateCamera(camera, targetCamera, ratio) {
  return Object.fromEntries(
    Object.entries(camera).map(([key, value]) => [key, value + (targetCamera[key] - value) * ratio]),
  );
}
