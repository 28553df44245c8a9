// A fireFrame is `{ x, y, width, isVisible }`: the center of the fuel surface and the fire's width, in points.
import { backdropGeometry } from '../../../../assets/rooms';
import { clamp } from '../../../utils/numbers';

/** The outlet's tip at rest: a share of the viewport's width, and of the height below the fuel. */
const OUTLET_REST_X_RATIO = 0.62;
const OUTLET_REST_Y_RATIO = 0.52;
/** The share of the target's movement that the tip follows. The outlet turns to cover the rest. */
const OUTLET_FOLLOW_X_RATIO = 0.2;
const OUTLET_FOLLOW_Y_RATIO = 0.1;
const MAX_OUTLET_ANGLE = 0.75;
const MIN_TARGET_CLEARANCE = 48;

/** Returns where the backdrop is drawn: it covers `viewport`, with the fuel at the same share of both. */
export function getBackdropRect(viewport) {
  const { aspectRatio, fuelCenterX, fuelCenterY } = backdropGeometry;
  const width = Math.max(viewport.width, viewport.height * aspectRatio);
  const height = width / aspectRatio;
  return {
    left: (viewport.width - width) * fuelCenterX,
    top: (viewport.height - height) * fuelCenterY,
    width,
    height,
  };
}

export function getScreenFireFrame(viewport) {
  return {
    x: viewport.width * backdropGeometry.fuelCenterX,
    y: viewport.height * backdropGeometry.fuelCenterY,
    width: getBackdropRect(viewport).width * backdropGeometry.fuelWidth,
    isVisible: true,
  };
}

/** Converts `aimPoint` (fire widths, y up) to points (y down). */
export function toScreenPoint(aimPoint, fireFrame) {
  'worklet';
  return { x: fireFrame.x + aimPoint.x * fireFrame.width, y: fireFrame.y - aimPoint.y * fireFrame.width };
}

/** Returns where an entry of `burningObjects` is drawn, so that its fuel fills `fireFrame`. */
export function getBurningObjectRect(burningObject, fireFrame) {
  const width = fireFrame.width / burningObject.fuelWidth;
  const height = (width * burningObject.height) / burningObject.width;
  return {
    left: fireFrame.x - burningObject.fuelCenter.x * width,
    top: fireFrame.y - burningObject.fuelCenter.y * height,
    width,
    height,
  };
}

/** Returns the outlet's `tip` at rest, and the `target` that it then points at. */
export function getOutletRest(viewport) {
  const { x, y } = getScreenFireFrame(viewport);
  return {
    target: { x, y },
    tip: { x: viewport.width * OUTLET_REST_X_RATIO, y: y + (viewport.height - y) * OUTLET_REST_Y_RATIO },
  };
}

/**
 * Returns the outlet's `tip` when it is aimed at `target`, with the `distance` to the target and its `angle` in
 * radians clockwise from straight up. `outletAngle` is that angle within what a hand would turn.
 */
export function getOutletPose(target, outletRest) {
  'worklet';
  const followedY = outletRest.tip.y + Math.max(0, target.y - outletRest.target.y) * OUTLET_FOLLOW_Y_RATIO;
  const tip = {
    x: outletRest.tip.x + (target.x - outletRest.target.x) * OUTLET_FOLLOW_X_RATIO,
    y: Math.max(followedY, target.y + MIN_TARGET_CLEARANCE),
  };
  const angle = Math.atan2(target.x - tip.x, tip.y - target.y);
  return {
    tip,
    angle,
    outletAngle: clamp(angle, -MAX_OUTLET_ANGLE, MAX_OUTLET_ANGLE),
    distance: Math.hypot(target.x - tip.x, target.y - tip.y),
  };
}
