// A rising ball of burning gas on the column that feeds it. Units are fire widths.
import { fadeOut, lerp, mixColors, sampleRamp, smoothstep } from './math.js';
import { sampleBillows, sampleCurlX, sampleCurlY, sampleCurlZ } from './noise.js';

const DEPTH_SAMPLE_COUNT = 110;
const SWIRL_STEP_COUNT = 3;
const DETAIL_GAIN = 0.6;

function getShape(progress, { rise, maxRadius }) {
  const growth = 1 - Math.exp(-progress * 5.5);
  return {
    progress,
    centerY: 0.2 + rise * (0.55 * growth + 0.5 * progress),
    radius: lerp(0.28, maxRadius, growth),
    columnRadius: 0.42 * fadeOut(progress, 0.45, 1.1),
  };
}

/** Returns how far inside the ball or the column a point is. */
function getDepth(x, y, z, { centerY, radius, columnRadius }) {
  const ballDepth = radius - Math.sqrt(x * x + (y - centerY) ** 2 * 1.3 + z * z);
  const columnDepth = columnRadius * (1 + 0.45 * y) - Math.sqrt(x * x + z * z) - Math.max(0, -y * 3, y - centerY);
  return Math.max(ballDepth, columnDepth);
}

/** Returns the `fuel` at a point after the flow has folded the shape, and the `lumps` on its surface there. */
function sampleGas(startX, startY, startZ, shape) {
  const noiseScale = 0.6 / (0.45 + shape.radius);
  const scroll = shape.centerY * noiseScale + shape.progress * 0.55;
  const gain = 0.11 * (0.45 + shape.radius) * smoothstep(startY, -0.3, 0.6);
  let x = startX;
  let y = startY;
  let z = startZ;
  for (let step = 0; step < SWIRL_STEP_COUNT; step++) {
    const u = x * noiseScale;
    const v = y * noiseScale - scroll;
    const w = z * noiseScale + shape.progress * 0.25;
    x += gain * (sampleCurlX(u, v, w) + DETAIL_GAIN * sampleCurlX(u * 2.9, v * 2.2, w * 2.9));
    y += gain * (sampleCurlY(u, v, w) + DETAIL_GAIN * sampleCurlY(u * 2.9, v * 2.2, w * 2.9)) * 1.3;
    z += gain * sampleCurlZ(u, v, w);
  }
  const lumps = sampleBillows(x * noiseScale, y * noiseScale - scroll, z * noiseScale);
  return { fuel: getDepth(x, y, z, shape) + lumps * 0.6 * shape.radius, lumps };
}

/** Marches one view ray. Smoke forms on the lumps as the gas cools, and hides the flame behind it. */
function integrateRay(x, y, shape) {
  const halfDepth = shape.radius + 0.3;
  const stepDepth = (2 * halfDepth) / DEPTH_SAMPLE_COUNT;
  const cooling = smoothstep(shape.progress, 0.12, 0.9) * smoothstep(y, 0.3, shape.centerY + shape.radius * 0.6);
  let emission = 0;
  let smokeOpacity = 0;
  let transmittance = 1;
  for (let z = -halfDepth; z < halfDepth && transmittance > 0.03; z += stepDepth) {
    if (getDepth(x, y, z, shape) > -0.55) {
      const { fuel, lumps } = sampleGas(x, y, z, shape);
      const flameDensity = smoothstep(fuel, 0, 0.1) * stepDepth;
      const smokeDensity = smoothstep(fuel, -0.14, 0) * smoothstep(lumps + cooling * 0.55, 0.2, 0.45) * stepDepth * 9;
      emission += transmittance * flameDensity * (0.85 + 4.4 * Math.exp(-Math.max(0, fuel) * 9));
      smokeOpacity += (1 - smokeOpacity) * smokeDensity;
      transmittance *= Math.exp(-flameDensity * 1.7 - smokeDensity);
    }
  }
  return { emission, smokeOpacity };
}

/** Draws the blast at `progress`, from 0 to 1. It has burned out and cleared by the last frame. */
export function drawBlast(frame, progress, style) {
  const shape = getShape(progress, style);
  const brightness = style.brightness * lerp(1.5, 1, smoothstep(progress, 0, 0.3)) * fadeOut(progress, 0.5, 1.1);
  frame.drawShader((x, y) => {
    const { emission, smokeOpacity } = integrateRay(x, y, shape);
    const [red, green, blue, flameOpacity] = sampleRamp(style.ramp, emission * brightness);
    const opacity = flameOpacity + smokeOpacity * (1 - flameOpacity);
    const envelope = fadeOut(progress, 0.74, 0.97) * fadeOut(y, 3, 3.4) * fadeOut(Math.abs(x), 1.42, 1.6);
    return [
      ...mixColors(style.smokeColor, [red, green, blue], flameOpacity / Math.max(opacity, 1e-6)),
      opacity * envelope,
    ];
  });
}
