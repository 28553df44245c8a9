import { fadeOut, sampleRamp } from './math.js';

export const GLOW_BOUNDS = { minX: -1, maxX: 1, minY: -1, maxY: 1 };

// [radius, red, green, blue]
export const GLOW_RAMPS = {
  warm: [
    [0, 255, 176, 70],
    [0.35, 255, 122, 28],
    [1, 240, 74, 10],
  ],
  electric: [
    [0, 255, 255, 255],
    [0.22, 226, 240, 255],
    [0.5, 130, 176, 255],
    [1, 70, 100, 255],
  ],
  white: [
    [0, 255, 255, 255],
    [0.35, 255, 244, 226],
    [1, 255, 208, 160],
  ],
};

export function drawGlow(frame, ramp, { center = { x: 0, y: 0 }, radius = 1, opacity = 1 } = {}) {
  frame.drawShader((x, y) => {
    const distance = Math.hypot(x - center.x, y - center.y) / radius;
    return [...sampleRamp(ramp, distance), opacity * Math.exp(-4.5 * distance * distance) * fadeOut(distance, 0.6, 1)];
  });
}
