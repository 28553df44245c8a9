// Volumetric flames. Each voxel is traced back to the fuel through a looping flow. Emission peaks where the
// fuel runs out, which gives the folded sheets of a real flame. Units are fire widths.
import { Grid } from './Grid.js';
import { fadeOut, lerp, mixColors, sampleRamp, smoothstep } from './math.js';
import { sampleCurlX, sampleCurlY, sampleCurlZ, sampleNoise } from './noise.js';

export const FLAME_BOUNDS = { minX: -0.64, maxX: 0.64, minY: -0.2, maxY: 1.48 };
/** How high the tips usually reach. */
export const FLAME_HEIGHT = 1.2;

const HALF_DEPTH = 0.48;
const TRACE_STEP = 0.075;
const DEPTH_SAMPLE_COUNT = 128;
/** How far the picture of a point drops for each unit that it is nearer, since the camera looks down. */
const CAMERA_TILT = 0.3;
const SOOT_COLOR = [38, 24, 18];

// [emission, red, green, blue, opacity]. Red stays at 255, or overlapping flames turn dark and olive.
export const FIRE_RAMP = [
  [0, 255, 70, 0, 0],
  [0.08, 255, 84, 0, 0.26],
  [0.2, 255, 104, 2, 0.64],
  [0.38, 255, 138, 12, 0.89],
  [0.6, 255, 182, 40, 0.98],
  [0.84, 255, 222, 98, 1],
  [1.1, 255, 244, 176, 1],
  [1.5, 255, 254, 236, 1],
];

export const METAL_RAMP = [
  [0, 255, 130, 40, 0],
  [0.06, 255, 166, 76, 0.3],
  [0.16, 255, 208, 134, 0.7],
  [0.32, 255, 238, 200, 0.93],
  [0.55, 255, 253, 244, 1],
  [1, 244, 250, 255, 1],
];

/** `eddyScale` is eddies per unit, `burnRate` shortens the flame, and `soot` darkens its upper part. */
export const FLAME_STYLES = {
  paper: { seed: 0, eddyScale: 0.76, turbulence: 1.15, burnRate: 1.5, brightness: 1, soot: 0, ramp: FIRE_RAMP },
  liquid: { seed: 0.31, eddyScale: 0.62, turbulence: 1.4, burnRate: 1.3, brightness: 0.92, soot: 1, ramp: FIRE_RAMP },
  insulation: {
    seed: 0.57,
    eddyScale: 0.95,
    turbulence: 1.1,
    burnRate: 1.65,
    brightness: 0.84,
    soot: 0.5,
    ramp: FIRE_RAMP,
  },
  metal: { seed: 0.73, eddyScale: 1.1, turbulence: 1, burnRate: 1.7, brightness: 0.62, soot: 0, ramp: METAL_RAMP },
  oil: { seed: 0.19, eddyScale: 0.7, turbulence: 0.85, burnRate: 1.4, brightness: 1.06, soot: 0.15, ramp: FIRE_RAMP },
};

/** Returns the fuel left at a point: positive inside the flame, and zero on its surface. */
function traceFuel(startX, startY, startZ, phase, { seed, eddyScale, turbulence, burnRate }) {
  if (startX * startX + startZ * startZ * 1.5 > 0.42 || startY < -0.08) {
    return -1;
  }
  let [x, y, z] = [startX, startY, startZ];
  let age = 0;
  while (y > 1e-4) {
    const speed = 1.8 + 1.9 * y;
    const distance = Math.min(TRACE_STEP, y);
    // Gas accelerates as it rises, which stretches the eddies.
    const scroll = Math.log(speed / 1.8) * 0.7 - phase + age;
    const u = x * eddyScale + seed;
    const w = z * eddyScale + seed;
    const gain = distance * turbulence * (0.8 - 0.2 * y);
    const detailGain = 0.25 + 0.85 * Math.exp(-y * 2.4);
    const convergence = 1 + distance * 0.55;
    x = x * convergence - gain * (sampleCurlX(u, scroll, w) + detailGain * sampleCurlX(u * 2.4, scroll * 2, w * 2.4));
    z = z * convergence - gain * (sampleCurlZ(u, scroll, w) + detailGain * sampleCurlZ(u * 2.4, scroll * 2, w * 2.4));
    age += (distance / speed) * (1 - 0.8 * sampleCurlY(u, scroll, w));
    y -= distance;
  }
  const profile = 1 - (x * x + z * z * 1.5) / 0.25;
  const supply = (1.55 * sampleNoise(x * 1.3 + seed, phase - age, z * 1.05) - 0.18) * (0.62 + 0.38 * profile);
  const loss = age * burnRate + smoothstep(startY, 0.8, 1.5) * 0.35 + Math.max(0, -startY) * 9;
  return Math.max(-1, Math.min(profile, supply) - loss);
}

/** Returns a sampler of the fuel. A coarse grid is traced first, and only the voxels near the flame again. */
function createFuelSampler(phase, style) {
  const { minX, maxX, minY, maxY } = FLAME_BOUNDS;
  const traceVoxel = (x, y, z) =>
    traceFuel(
      lerp(minX, maxX, x / 127),
      lerp(minY, maxY, y / 127),
      lerp(-HALF_DEPTH, HALF_DEPTH, z / 63),
      phase,
      style,
    );
  const coarseGrid = new Grid([64, 64, 32], (x, y, z) => traceVoxel(x * 2, y * 2, z * 2));
  const grid = new Grid([128, 128, 64], (x, y, z) => {
    const estimate = coarseGrid.sampleValue(x / 2, y / 2, z / 2);
    return estimate < -0.22 ? estimate : traceVoxel(x, y, z);
  });
  return (x, y, z) =>
    y < minY || y > maxY
      ? -1
      : grid.sampleValue(
          ((x - minX) / (maxX - minX)) * 127,
          ((y - minY) / (maxY - minY)) * 127,
          (z / HALF_DEPTH + 1) * 31.5,
        );
}

/** Marches one view ray from front to back, and returns the `emission` and the `burnedGas` along it. */
function integrateRay(sampleFuel, x, y) {
  let emission = 0;
  let burnedGas = 0;
  let transmittance = 1;
  for (let sampleIndex = 0; sampleIndex < DEPTH_SAMPLE_COUNT; sampleIndex++) {
    const z = lerp(-HALF_DEPTH, HALF_DEPTH, sampleIndex / DEPTH_SAMPLE_COUNT);
    const fuel = sampleFuel(x, y - z * CAMERA_TILT, z);
    if (fuel > 0) {
      const density = smoothstep(fuel, 0, 0.04) / DEPTH_SAMPLE_COUNT;
      emission += transmittance * density * (0.2 + 2.6 * Math.exp(-fuel * 12) + fuel * 0.8);
      transmittance *= 1 - density * 2.2;
    } else if (fuel > -0.16) {
      burnedGas += (transmittance ** 4 * smoothstep(fuel, -0.16, -0.04)) / DEPTH_SAMPLE_COUNT;
    } else if (fuel < -0.6) {
      sampleIndex += 3;
    }
  }
  return { emission: emission * lerp(4.5, 3.3, smoothstep(y, 0.1, 1.1)), burnedGas };
}

/** Returns 0 at the near rim of the fuel and 1 just above it, along a ragged line. */
function getBaseFade(x, y, phase) {
  const raggedness = (sampleNoise(x * 2.2, y * 0.6 - phase * 2, 0) - 0.5) * 0.05;
  return smoothstep(y - 0.42 * x * x + raggedness, -0.14, 0.05);
}

export function drawFlame(frame, phase, style) {
  const sampleFuel = createFuelSampler(phase, style);
  frame.drawShader((x, y) => {
    const { emission, burnedGas } = integrateRay(sampleFuel, x, y);
    const baseFade = getBaseFade(x, y, phase);
    const [red, green, blue, rampOpacity] = sampleRamp(
      style.ramp,
      emission * style.brightness * lerp(0.3, 1, baseFade),
    );
    const flameOpacity = rampOpacity * smoothstep(baseFade, 0, 0.55);
    const sootOpacity =
      style.soot * smoothstep(burnedGas, 0, 0.22) * smoothstep(y, 0.25, 0.8) * fadeOut(y, 1, 1.45) * 0.85;
    const opacity = flameOpacity + sootOpacity * (1 - flameOpacity);
    return [...mixColors(SOOT_COLOR, [red, green, blue], flameOpacity / Math.max(opacity, 1e-6)), opacity];
  });
}
