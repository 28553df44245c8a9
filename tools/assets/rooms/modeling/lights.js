import { Color } from 'three';
import { createLookAtMatrix } from '../rendering/camera.js';

// y and radius are in fire widths.
const FLAME_SPHERES = [
  { y: 0.5, radius: 0.34, powerShare: 0.62 },
  { y: 0.95, radius: 0.24, powerShare: 0.38 },
];

/** Returns the CSS `color` as linear RGB, multiplied by `intensity`. */
export function toLinearColor(color, intensity = 1) {
  return new Color(color).multiplyScalar(intensity).toArray();
}

/** A rectangular light that the camera cannot see. `power` is in watts and `size` in meters. */
export function createAreaLight({ position, target, size, color, power }) {
  return {
    isFire: false,
    matrix: createLookAtMatrix(position, target).toArray(),
    size,
    color: toLinearColor(color),
    power,
  };
}

/** Two spherical lights that stand in for the flames above `fuel`. They are traced into the firelight buffer. */
export function createFireLights(fuel, { color = '#ff8c3a', power }) {
  return FLAME_SPHERES.map(({ y, radius, powerShare }) => ({
    isFire: true,
    position: [0, fuel.y + fuel.width * y, 0],
    radius: fuel.width * radius,
    color: toLinearColor(color),
    power: power * powerShare,
  }));
}
