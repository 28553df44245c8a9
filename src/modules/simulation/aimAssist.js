import { clamp } from '../../utils/numbers';
import { BASE_ZONE } from './aimZones';

const PULL_DISTANCE = 0.35;

function pullTowardRange(value, min, max) {
  'worklet';
  return clamp(clamp(value, min, max), value - PULL_DISTANCE, value + PULL_DISTANCE);
}

/** Moves `aimPoint` toward the base zone by at most PULL_DISTANCE fire widths per axis. Inside it, nothing moves. */
export function applyAimAssist(aimPoint) {
  'worklet';
  return {
    x: pullTowardRange(aimPoint.x, -BASE_ZONE.halfWidth, BASE_ZONE.halfWidth),
    y: pullTowardRange(aimPoint.y, BASE_ZONE.minY, BASE_ZONE.maxY),
  };
}
