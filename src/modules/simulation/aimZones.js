// An aimPoint is in fire widths: x = 0 at the fire's center, y = 0 at the fuel surface, y up.

export const FIRE_HALF_WIDTH = 0.5;
export const BASE_ZONE = { halfWidth: 0.65, minY: -0.2, maxY: 0.25 };
export const AIM_FACTOR_BY_ZONE = { base: 1, flames: 0.3, offTarget: 0 };

const MIN_FLAME_HEIGHT = 0.5;
const FLAME_HEIGHT_PER_INTENSITY = 0.017;

/** Returns the flame height in fire widths. It bounds the flames zone and sizes the drawn flames. */
export function getFlameHeight(intensity) {
  'worklet';
  return MIN_FLAME_HEIGHT + intensity * FLAME_HEIGHT_PER_INTENSITY;
}

export function isFinitePoint(point) {
  'worklet';
  return Number.isFinite(point?.x) && Number.isFinite(point?.y);
}

/** Returns 'base', 'flames' or 'offTarget'. A missing or non-finite `aimPoint` is off target. */
export function getAimZone(aimPoint, intensity) {
  'worklet';
  if (!isFinitePoint(aimPoint) || Math.abs(aimPoint.x) > BASE_ZONE.halfWidth || aimPoint.y < BASE_ZONE.minY) {
    return 'offTarget';
  }
  if (aimPoint.y <= BASE_ZONE.maxY) {
    return 'base';
  }
  return aimPoint.y <= getFlameHeight(intensity) ? 'flames' : 'offTarget';
}
