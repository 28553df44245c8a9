import { roundToDecimals } from '../../utils/numbers';
import { calculateHorizontalDistance } from './projection';

export const DISTANCE_TOLERANCE_METERS = 0.3;

const DEFAULT_TARGET_DISTANCE_METERS = 2;
/** Widens the tolerance once in range, so that hand tremor at its edge does not alternate the instruction. */
const HYSTERESIS_METERS = 0.1;
const METERS_PER_FOOT = 0.3048;

/** Returns how far from the fire the learner should stand with the extinguisher `model`. */
export function getTargetDistanceMeters(model) {
  return Math.min(DEFAULT_TARGET_DISTANCE_METERS, model.rangeMeters);
}

/** Returns the distance along the floor from the camera to the anchor, or null without an anchor. */
export function getFireDistanceMeters(cameraPose) {
  'worklet';
  return cameraPose?.anchorPosition
    ? calculateHorizontalDistance(cameraPose.cameraPosition, cameraPose.anchorPosition)
    : null;
}

/** Returns 'tooClose', 'inRange' or 'tooFar'. A null `distanceMeters` keeps `previousStatus`. */
export function getDistanceStatus(distanceMeters, targetDistanceMeters, previousStatus) {
  'worklet';
  if (distanceMeters === null) {
    return previousStatus;
  }
  const toleranceMeters = DISTANCE_TOLERANCE_METERS + (previousStatus === 'inRange' ? HYSTERESIS_METERS : 0);
  if (Math.abs(distanceMeters - targetDistanceMeters) <= toleranceMeters) {
    return 'inRange';
  }
  return distanceMeters < targetDistanceMeters ? 'tooClose' : 'tooFar';
}

/** Returns a distance as the learner reads it: whole `feet`, and `meters` to one decimal. */
export function formatDistance(distanceMeters) {
  return { feet: Math.round(distanceMeters / METERS_PER_FOOT), meters: roundToDecimals(distanceMeters, 1) };
}
