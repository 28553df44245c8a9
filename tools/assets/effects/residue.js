// What an agent leaves on the fuel. Units are fire widths.
import { clamp, fadeOut, mixColors } from './math.js';
import { sampleBillows, sampleNoise } from './noise.js';

export const RESIDUE_BOUNDS = { minX: -0.56, maxX: 0.56, minY: -0.24, maxY: 0.28 };

// `moundHeight` raises the middle, `lumpiness` deepens the relief, and `grain` speckles it.
const FOAM = { litColor: [246, 242, 230], shadowColor: [140, 134, 122], moundHeight: 0.02, lumpiness: 1, grain: 0.25 };
const METAL_POWDER = {
  litColor: [226, 218, 204],
  shadowColor: [104, 96, 86],
  moundHeight: 0.08,
  lumpiness: 0.6,
  grain: 0.4,
};

// The outline is a superellipse of this `exponent`. `taper` narrows it toward the back, as perspective does.
const ROUND = { exponent: 2, taper: 0, frontDepth: 0.15 };
const TRAY = { exponent: 7, taper: 0.4, frontDepth: 0.15 };

export const RESIDUE_STYLES = {
  foamRound: { ...FOAM, ...ROUND },
  foamTray: { ...FOAM, ...TRAY },
  metalPowder: { ...METAL_POWDER, ...TRAY, exponent: 4, frontDepth: 0.21 },
};

function sampleRelief(x, y) {
  return sampleBillows(x * 1.5, y * 3.2, x * 0.6) + 0.4 * sampleBillows(x * 4.4, y * 8, x * 1.3 + y * 2.1);
}

export function drawResidue(
  frame,
  _phase,
  { litColor, shadowColor, moundHeight, lumpiness, grain, exponent, taper, frontDepth },
) {
  frame.drawShader((x, y) => {
    const relief = sampleRelief(x, y);
    const across = Math.abs(x) / (0.48 * (1 - taper * y));
    const along = Math.abs(y) / (y > 0 ? 0.15 + moundHeight : frontDepth);
    const distance = (across ** exponent + along ** exponent) ** (1 / exponent) - relief * 0.16;
    const slope = relief - sampleRelief(x - 0.006, y + 0.008);
    const speckle = (sampleNoise(x * 17, y * 21, x * 3.3 + y * 4.7) - 0.5) * grain;
    const light = 0.72 + (slope * 2 + relief * 0.3) * lumpiness + speckle + y * 0.8 - x * 0.2 - 0.25 * distance ** 6;
    return [...mixColors(shadowColor, litColor, clamp(light, 0, 1)), fadeOut(distance, 0.92, 1.02)];
  });
}
