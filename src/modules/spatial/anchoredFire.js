import { isInsideViewport, projectPoint, toClipPoint } from './projection';

/** The width stays positive because consumers divide by it. */
export const HIDDEN_FIRE_FRAME = { x: 0, y: 0, width: 1, isVisible: false };

/** In fire widths: how far flames, smoke and the burning object can extend from the fuel center. */
const FIRE_EXTENT = 4;

/**
 * Returns `{ fuelWidthMeters, fuelHeightMeters }` for an entry of `burningObjects`.
 * The height is measured in the picture, so that the object's foot is drawn exactly on the anchor.
 */
export function getFuelDimensions({ width, height, fuelCenter, fuelWidth, floorY, fuelWidthMeters }) {
  const metersPerPixel = fuelWidthMeters / (fuelWidth * width);
  return { fuelWidthMeters, fuelHeightMeters: (floorY - fuelCenter.y) * height * metersPerPixel };
}

/** Returns the fire frame `{ x, y, width, isVisible }` in points: the fuel surface's center and the fire's width. */
export function getAnchoredFireFrame(cameraPose, fuelDimensions, viewport) {
  'worklet';
  const anchorPoint =
    cameraPose?.anchorPosition && projectPoint(cameraPose.viewProjectionMatrix, cameraPose.anchorPosition, viewport);
  if (!anchorPoint) {
    return HIDDEN_FIRE_FRAME;
  }
  const x = anchorPoint.x;
  const y = anchorPoint.y - fuelDimensions.fuelHeightMeters * anchorPoint.pointsPerMeter;
  const width = fuelDimensions.fuelWidthMeters * anchorPoint.pointsPerMeter;
  return { x, y, width, isVisible: isInsideViewport({ x, y }, viewport, FIRE_EXTENT * width) };
}

/**
 * Returns the screen direction from the viewport's center to a fire whose fuel center is out of view, in radians
 * clockwise from the right. Returns null while the fire is in view or not placed.
 */
export function getOutOfViewAngle(cameraPose, fireFrame, viewport) {
  'worklet';
  if (!cameraPose?.anchorPosition) {
    return null;
  }
  if (fireFrame.isVisible) {
    return isInsideViewport(fireFrame, viewport)
      ? null
      : Math.atan2(fireFrame.y - viewport.height / 2, fireFrame.x - viewport.width / 2);
  }
  const clipPoint = toClipPoint(cameraPose.viewProjectionMatrix, cameraPose.anchorPosition);
  if (clipPoint.w <= 0) {
    // A floor anchor behind the camera is also below it, but the learner has to turn, not look down.
    return clipPoint.x >= 0 ? 0 : Math.PI;
  }
  return Math.atan2(-clipPoint.y * viewport.height, clipPoint.x * viewport.width);
}

/** Converts a screen position to an aimPoint, in fire widths from the fuel center with y up. */
export function toAimPoint(screenPoint, fireFrame) {
  return { x: (screenPoint.x - fireFrame.x) / fireFrame.width, y: (fireFrame.y - screenPoint.y) / fireFrame.width };
}
