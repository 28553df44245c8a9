import { calculateMean } from '../../utils/numbers';

export const NO_HAND_STATE = { isPinching: false, palmPoint: null };

const MIN_JOINT_CONFIDENCE = 0.3;
// A pinch ratio is the distance from thumb tip to index tip, divided by the palm's length.
const PINCH_START_RATIO = 0.35;
const PINCH_END_RATIO = 0.55;
/** The weight of a new sample in the palm position's exponential moving average. */
const PALM_SMOOTHING_WEIGHT = 0.5;

const PALM_JOINT_NAMES = ['wrist', 'indexKnuckle', 'middleKnuckle', 'littleKnuckle'];
const JOINT_NAMES = [...PALM_JOINT_NAMES, 'thumbTip', 'indexTip'];

function isJointReliable(joint) {
  return joint?.confidence >= MIN_JOINT_CONFIDENCE && Number.isFinite(joint.x) && Number.isFinite(joint.y);
}

/** Measures in points, because normalized coordinates have a different scale on each axis. */
function calculateJointDistance(firstJoint, secondJoint, viewport) {
  return Math.hypot((firstJoint.x - secondJoint.x) * viewport.width, (firstJoint.y - secondJoint.y) * viewport.height);
}

function calculatePinchRatio(joints, viewport) {
  return (
    calculateJointDistance(joints.thumbTip, joints.indexTip, viewport) /
    calculateJointDistance(joints.wrist, joints.middleKnuckle, viewport)
  );
}

function calculatePalmPoint(joints, viewport) {
  return {
    x: calculateMean(PALM_JOINT_NAMES.map((jointName) => joints[jointName].x)) * viewport.width,
    y: calculateMean(PALM_JOINT_NAMES.map((jointName) => joints[jointName].y)) * viewport.height,
  };
}

function smoothPoint(previousPoint, point) {
  return {
    x: previousPoint.x + (point.x - previousPoint.x) * PALM_SMOOTHING_WEIGHT,
    y: previousPoint.y + (point.y - previousPoint.y) * PALM_SMOOTHING_WEIGHT,
  };
}

/**
 * Returns `{ isPinching, palmPoint }` after one sample of `joints` (normalized to the view), with `palmPoint` in
 * screen points. Null `joints`, or any unreliable joint, gives NO_HAND_STATE.
 */
export function advanceHandState(handState, joints, viewport) {
  if (!JOINT_NAMES.every((jointName) => isJointReliable(joints?.[jointName]))) {
    return NO_HAND_STATE;
  }
  const palmPoint = calculatePalmPoint(joints, viewport);
  return {
    isPinching: calculatePinchRatio(joints, viewport) < (handState.isPinching ? PINCH_END_RATIO : PINCH_START_RATIO),
    palmPoint: smoothPoint(handState.palmPoint ?? palmPoint, palmPoint),
  };
}
