// Smoke from the fire. Noise scrolls in cone coordinates, so billows grow as they rise.
import { fadeOut, smoothstep } from './math.js';
import { sampleBillows, sampleNoise } from './noise.js';
import { drawVolume } from './volume.js';

export const SMOKE_BOUNDS = { minX: -1, maxX: 1, minY: -0.1, maxY: 3.1 };
export const ROOM_SMOKE_BOUNDS = { minX: -1, maxX: 1, minY: -2.4, maxY: 0 };

export const SMOKE_PALETTES = {
  gray: { litColor: [176, 172, 168], shadowColor: [48, 46, 48], shadowStrength: 1.6, density: 2.6 },
  black: { litColor: [84, 78, 76], shadowColor: [8, 8, 9], shadowStrength: 1.5, density: 5 },
  white: { litColor: [250, 250, 252], shadowColor: [124, 128, 138], shadowStrength: 1.3, density: 3 },
};

function getPlumeRadius(y) {
  return 0.36 + 0.14 * y;
}

export function drawSmoke(frame, phase, palette) {
  drawVolume(frame, {
    palette,
    getHalfDepth: (y) => getPlumeRadius(y) * 1.4,
    getDensity(x, y, z) {
      const radius = getPlumeRadius(y);
      const scroll = Math.log(radius) * 1.7 - phase;
      const u = x / radius + Math.sin(scroll * 2 * Math.PI) * 0.06 * y;
      const w = z / radius;
      const distance = Math.sqrt(u * u + w * w);
      if (distance > 1.45) {
        return 0;
      }
      const noise = sampleBillows(u * 0.27, scroll, w * 0.27) + 0.45 * sampleBillows(u * 0.75, scroll * 3, w * 0.75);
      const envelope = smoothstep(y, -0.1, 0.7) * fadeOut(y + noise, 1.3, 3) * fadeOut(Math.abs(x), 0.75, 1);
      return palette.density * smoothstep(0.8 - distance + noise * 1.8, 0, 0.26) * envelope;
    },
  });
}

/** Draws the layer of smoke that banks down from a ceiling at y = 0. */
export function drawRoomSmoke(frame) {
  drawVolume(frame, {
    palette: { litColor: [104, 98, 96], shadowColor: [20, 19, 21], shadowStrength: 0.9 },
    getHalfDepth: () => 0.5,
    getDensity(x, y, z) {
      const noise = sampleBillows(x * 0.5, y * 0.7, z * 0.5) + 0.45 * sampleBillows(x * 1.4, y * 1.8, z * 1.4);
      const layer = smoothstep(noise * 1.5 + (y + 1.25) * 0.55 + z * 0.7, 0, 0.22);
      const haze = 0.55 * smoothstep(y, -2.4, -0.9) * (0.6 + 0.8 * sampleNoise(x * 0.2, y * 0.4, z * 0.2));
      return 4.5 * layer * smoothstep(y, -2.1, -1) + haze;
    },
    adjustColor([red, green, blue], x, y) {
      const firelight = fadeOut(Math.hypot(x, y + 1.7), 0.1, 1.2);
      return [red + 62 * firelight, green + 22 * firelight, blue];
    },
  });
}
