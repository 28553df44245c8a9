// World space is right-handed, in meters, with +Y up. Matrices are column-major arrays of 16 numbers.
// Screen positions are in points from the top left corner of the viewport.

/** Closer than this along the view axis, a projected position is too large to be usable. */
const MIN_DEPTH_METERS = 0.1;

/**
 * Returns the clip coordinates of a world position. `w` is its depth along the view axis, negative behind the camera.
 * Clip z is omitted because its range differs between Metal and OpenGL.
 */
export function toClipPoint(viewProjectionMatrix, worldPosition) {
  'worklet';
  const matrix = viewProjectionMatrix;
  const [x, y, z] = worldPosition;
  return {
    x: matrix[0] * x + matrix[4] * y + matrix[8] * z + matrix[12],
    y: matrix[1] * x + matrix[5] * y + matrix[9] * z + matrix[13],
    w: matrix[3] * x + matrix[7] * y + matrix[11] * z + matrix[15],
  };
}

/**
 * Returns the screen position of a world position and the scale there, as `{ x, y, pointsPerMeter }`.
 * Returns null for a position behind the camera or closer than MIN_DEPTH_METERS.
 */
export function projectPoint(viewProjectionMatrix, worldPosition, viewport) {
  'worklet';
  const clipPoint = toClipPoint(viewProjectionMatrix, worldPosition);
  if (clipPoint.w < MIN_DEPTH_METERS) {
    return null;
  }
  // The first row is the camera's unit right vector multiplied by the projection's horizontal scale.
  const horizontalScale = Math.hypot(viewProjectionMatrix[0], viewProjectionMatrix[4], viewProjectionMatrix[8]);
  return {
    x: ((1 + clipPoint.x / clipPoint.w) * viewport.width) / 2,
    y: ((1 - clipPoint.y / clipPoint.w) * viewport.height) / 2,
    pointsPerMeter: (horizontalScale * viewport.width) / (2 * clipPoint.w),
  };
}

/** Returns whether `screenPoint` is inside the viewport, extended by `margin` points on every side. */
export function isInsideViewport(screenPoint, viewport, margin = 0) {
  'worklet';
  return (
    screenPoint.x >= -margin &&
    screenPoint.x <= viewport.width + margin &&
    screenPoint.y >= -margin &&
    screenPoint.y <= viewport.height + margin
  );
}

/** Returns the distance in meters between two world positions, ignoring height. */
export function calculateHorizontalDistance(firstPosition, secondPosition) {
  'worklet';
  return Math.hypot(firstPosition[0] - secondPosition[0], firstPosition[2] - secondPosition[2]);
}
