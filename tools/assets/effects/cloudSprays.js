// Agents that travel as a cloud. The outlet is at (0, 0) and the agent lands at (0, 1).
import { fadeOut, lerp, smoothstep } from './math.js';
import { sampleBillows, sampleNoise } from './noise.js';
import { drawVolume } from './volume.js';

export const CLOUD_SPRAY_BOUNDS = { minX: -0.4, maxX: 0.4, minY: -0.04, maxY: 1.21 };
/** In fire widths, around the landing point. */
export const IMPACT_BOUNDS = { minX: -0.9, maxX: 0.9, minY: -0.6, maxY: 0.8 };

export const AGENT_PALETTES = {
  yellowPowder: { litColor: [255, 252, 228], shadowColor: [212, 196, 146], shadowStrength: 0.55 },
  whitePowder: { litColor: [255, 255, 252], shadowColor: [186, 187, 190], shadowStrength: 0.55 },
  fog: { litColor: [252, 255, 255], shadowColor: [186, 204, 224], shadowStrength: 0.55 },
  steam: { litColor: [250, 252, 255], shadowColor: [176, 186, 198], shadowStrength: 0.9 },
  metalPowder: { litColor: [232, 222, 206], shadowColor: [128, 116, 104], shadowStrength: 0.9 },
};

/** `outletRadius` and `spread` shape the cone, billows start at `breakupDistance`, and `grain` shows particles. */
export const CLOUD_SPRAY_SHAPES = {
  powder: { outletRadius: 0.022, spread: 0.25, breakupDistance: 0.7, grain: 0.4, density: 2.3 },
  fog: { outletRadius: 0.1, spread: 0.2, breakupDistance: 0.35, grain: 0, density: 2.2 },
};

export function drawCloudSpray(frame, phase, { outletRadius, spread, breakupDistance, grain, density }, palette) {
  const getRadius = (y) => outletRadius + spread * Math.max(0, y);
  drawVolume(frame, {
    palette,
    getHalfDepth: (y) => getRadius(y) * 1.5,
    getDensity(x, y, z) {
      const radius = getRadius(y);
      const u = x / radius;
      const w = z / radius;
      const distanceSquared = u * u + w * w;
      if (distanceSquared > 2.25) {
        return 0;
      }
      const scroll = Math.log(y + 0.3) * 1.6 - phase * 2;
      const breakup = smoothstep(y, 0.02, breakupDistance);
      const billows = sampleBillows(u * 0.36, scroll, w * 0.36) + 0.5 * sampleBillows(u, scroll * 3, w);
      const streaks = sampleNoise(u * 1.4, y * 0.7 - phase * 2, w * 1.4) - 0.5;
      const cap = Math.max(0, y - 0.85) / 0.3;
      const shape = 0.86 - Math.sqrt(distanceSquared + cap * cap) + lerp(streaks * 0.8, billows * 1.4, breakup);
      const core = smoothstep(shape, 0, lerp(0.8, 0.42, breakup));
      const particles = grain * breakup * smoothstep(sampleNoise(u * 5.5, scroll * 4, w), 0.7, 0.95);
      const haze = (0.05 + particles) * smoothstep(shape, -0.5, 0.1);
      const envelope = smoothstep(y, -0.03, 0.03) * fadeOut(y, 0.85, 1.2) * fadeOut(Math.abs(x), 0.3, 0.4);
      return ((core + haze) * density * envelope) / radius;
    },
  });
}

/** Draws a cloud that rolls outward from the landing point and thins as it goes. */
export function drawImpactCloud(frame, phase, palette, density) {
  drawVolume(frame, {
    palette,
    getHalfDepth: () => 0.7,
    getDensity(x, y, z) {
      const height = (y - 0.2 * x * x) * (y > 0 ? 1.2 : 1.6);
      const distance = Math.sqrt(x * x + height * height + z * z * 1.4);
      if (distance > 0.95) {
        return 0;
      }
      const scroll = distance * 0.75 - phase;
      const u = (x / (distance + 0.25)) * 0.55 + z * 0.25;
      const w = (height / (distance + 0.25)) * 0.45;
      const billows = sampleBillows(u, scroll, w) + 0.45 * sampleBillows(u * 2.6, scroll * 2, w * 2.6 + z);
      return density * smoothstep(0.7 - distance + billows * 0.95, 0, 0.3) * fadeOut(distance, 0.25, 0.92);
    },
  });
}
