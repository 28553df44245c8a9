// Where the nozzle, horn or wand is held. Positions are in points, and angles in radians clockwise from straight up.
import { clamp } from '../../../utils/numbers';
import { getScreenFireFrame } from './sceneLayout';

/** The tip at rest: a share of the viewport's width, and of the height below the fuel. */
const REST_X_RATIO = 0.62;
const REST_Y_RATIO = 0.44;
/** The share of the target's sideways movement that the tip follows. The outlet turns to cover the rest. */
const FOLLOW_RATIO = 0.2;
const MAX_OUTLET_ANGLE = 0.75;
const MIN_TARGET_DISTANCE = 48;

/** A wand that pours is held this many fire widths above the target, and no higher than a share of the viewport. */
const POUR_HEIGHT = 0.7;
const MIN_POUR_Y_RATIO = 0.2;

/**
 * Returns what the pose depends on besides the target: the `restTip`, the `sprayLength` at rest, and `reach`, the
 * greatest height of the tip above the bottom of the viewport.
 */
export function getOutletLayout(viewport, isPoured) {
  const fireFrame = getScreenFireFrame(viewport);
  const restTip = { x: viewport.width * REST_X_RATIO, y: fireFrame.y + (viewport.height - fireFrame.y) * REST_Y_RATIO };
  return {
    isPoured,
    viewport,
    restTip,
    sprayLength: isPoured ? POUR_HEIGHT * fireFrame.width : restTip.y - fireFrame.y,
    reach: viewport.height - (isPoured ? viewport.height * MIN_POUR_Y_RATIO : restTip.y),
  };
}

function getAngle(from, to) {
  'worklet';
  return Math.atan2(to.x - from.x, from.y - to.y);
}

function getAimedPose(target, { viewport, restTip }) {
  'worklet';
  const tip = {
    x: restTip.x + (target.x - viewport.width / 2) * FOLLOW_RATIO,
    y: Math.max(restTip.y, target.y + MIN_TARGET_DISTANCE),
  };
  return { tip, outletAngle: clamp(getAngle(tip, target), -MAX_OUTLET_ANGLE, MAX_OUTLET_ANGLE) };
}

function getPouredPose(target, { viewport, restTip, sprayLength, reach }) {
  'worklet';
  const tip = { x: target.x, y: Math.max(viewport.height - reach, target.y - sprayLength) };
  return { tip, outletAngle: getAngle({ x: restTip.x, y: viewport.height + reach / 4 }, tip) };
}

/** Returns the outlet's `tip` and `outletAngle`, and the `sprayAngle` and `distance` from the tip to `target`. */
export function getOutletPose(target, outletLayout) {
  'worklet';
  const { tip, outletAngle } = (outletLayout.isPoured ? getPouredPose : getAimedPose)(target, outletLayout);
  return {
    tip,
    outletAngle,
    sprayAngle: getAngle(tip, target),
    distance: Math.hypot(target.x - tip.x, target.y - tip.y),
  };
}
