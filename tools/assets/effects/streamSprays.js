// Agents that travel as drops or grains. The outlet is at (0, 0) and the agent lands at (0, 1).
import { CubicBezierCurve, Vector2 } from 'three';
import { AGENT_PALETTES, drawImpactCloud } from './cloudSprays.js';
import { fadeOut, getRandom, getRandomOffset, lerp, mixColors, smoothstep } from './math.js';
import { sampleNoise } from './noise.js';
import { drawTrail, getBallisticPoint, getLoopParticles, getVelocity } from './particles.js';

function createPath(...controlPoints) {
  return new CubicBezierCurve(
    new Vector2(0, 0),
    ...controlPoints.map(([x, y]) => new Vector2(x, y)),
    new Vector2(0, 1),
  );
}

/** A jet driven at the target. */
export const DIRECT_PATH = createPath([0.03, 0.45], [0.04, 0.85]);
export const DIRECT_BOUNDS = { minX: -0.2, maxX: 0.2, minY: -0.04, maxY: 1.12 };
/** A soft arc that rises past the target and falls onto it. */
export const LOBBED_PATH = createPath([0.36, 1.05], [0.14, 1.85]);
export const LOBBED_BOUNDS = { minX: -0.3, maxX: 0.42, minY: -0.04, maxY: 1.52 };

/** Returns the angle, in radians clockwise, between the line to the target and the start of `path`. */
export function getLaunchAngle(path) {
  return Number(Math.atan2(path.v1.x, path.v1.y).toFixed(3));
}

const WHITE = [255, 255, 255];
const WATER_DARK = [96, 150, 196];
const WATER_LIGHT = [214, 236, 255];
const FOAM_SHADE = [190, 192, 188];
const FOAM_LIGHT = [255, 254, 246];
const MIST_SHADE = [200, 216, 232];
const { litColor: POWDER_LIGHT, shadowColor: POWDER_SHADE } = AGENT_PALETTES.metalPowder;

// Each layer is drawn over the one before it. A pair is the value at the outlet and at the landing point.
export const STREAM_LAYERS = {
  water: [
    {
      count: 160,
      spread: [0.01, 0.1],
      radius: [0.02, 0.07],
      trail: 0.04,
      opacity: 0.035,
      colors: [WATER_LIGHT, WHITE],
    },
    {
      count: 700,
      spread: [0.014, 0.04],
      radius: [0.009, 0.008],
      trail: 0.06,
      opacity: 0.3,
      colors: [WATER_DARK, WATER_LIGHT],
    },
    {
      count: 420,
      spread: [0.02, 0.16],
      radius: [0.002, 0.0036],
      trail: 0.025,
      opacity: 0.75,
      colors: [WATER_LIGHT, WHITE],
    },
    { count: 190, spread: [0.022, 0.045], radius: [0.003, 0.004], trail: 0.06, opacity: 0.9, colors: [WHITE, WHITE] },
  ],
  foam: [
    {
      count: 900,
      spread: [0.016, 0.075],
      radius: [0.012, 0.02],
      trail: 0.012,
      opacity: 0.6,
      colors: [FOAM_SHADE, FOAM_LIGHT],
    },
    {
      count: 900,
      spread: [0.02, 0.1],
      radius: [0.005, 0.012],
      trail: 0.008,
      opacity: 0.85,
      colors: [FOAM_LIGHT, WHITE],
    },
    {
      count: 360,
      spread: [0.025, 0.2],
      radius: [0.002, 0.006],
      trail: 0.008,
      opacity: 0.85,
      colors: [FOAM_LIGHT, WHITE],
    },
  ],
  mist: [
    {
      count: 420,
      spread: [0.008, 0.2],
      radius: [0.018, 0.1],
      trail: 0.02,
      opacity: 0.032,
      colors: [MIST_SHADE, WHITE],
    },
    {
      count: 5200,
      spread: [0.012, 0.32],
      radius: [0.0016, 0.0024],
      trail: 0.016,
      opacity: 0.5,
      colors: [MIST_SHADE, WHITE],
    },
  ],
  metalPowder: [
    {
      count: 520,
      spread: [0.05, 0.14],
      radius: [0.03, 0.07],
      trail: 0.02,
      opacity: 0.075,
      colors: [POWDER_SHADE, POWDER_LIGHT],
    },
    {
      count: 6000,
      spread: [0.07, 0.19],
      radius: [0.003, 0.0034],
      trail: 0.009,
      opacity: 0.6,
      colors: [POWDER_SHADE, WHITE],
    },
  ],
};

function createStreamParticle() {
  return { offsetX: getRandomOffset(1), offsetY: getRandomOffset(0.5), size: getRandom(0.6, 1.4), shade: getRandom() };
}

function getStreamPoint(path, layer, particle, age, launchPhase) {
  const center = path.getPoint(age);
  const spread = lerp(...layer.spread, age ** 1.3);
  // Particles that left together wander together, so ripples travel down the stream.
  const ripple = (sampleNoise(0.3, launchPhase, 0.6) - 0.5) * 0.035 * age;
  return { x: center.x + particle.offsetX * spread + ripple, y: center.y + particle.offsetY * spread * age };
}

export function drawStreamSpray(frame, phase, path, layers) {
  layers.forEach((layer, layerIndex) => {
    const loop = { count: layer.count, seed: layerIndex + 1, phase };
    for (const particle of getLoopParticles(loop, createStreamParticle)) {
      const { age } = particle;
      const launchPhase = phase - age;
      const tail = getStreamPoint(path, layer, particle, Math.max(0, age - layer.trail), launchPhase);
      frame.drawLine(tail, getStreamPoint(path, layer, particle, age, launchPhase), {
        radius: lerp(...layer.radius, age) * particle.size,
        color: mixColors(...layer.colors, particle.shade),
        opacity: layer.opacity * fadeOut(age, 0.95, 1),
        softness: layer.opacity < 0.1 ? 1 : 0.6,
      });
    }
  });
}

function createSplashParticle(maxSpeed) {
  return {
    ...getVelocity(getRandom(-1.5, 1.5), getRandom(0.25, 1) * maxSpeed),
    startX: getRandomOffset(0.16),
    gravity: maxSpeed * 0.8,
    size: getRandom(0.5, 1.4),
  };
}

/** Draws steam and a crown of drops around the landing point, in fire widths. */
export function drawWaterImpact(frame, phase) {
  drawImpactCloud(frame, phase, AGENT_PALETTES.steam, 1.3);
  for (const drop of getLoopParticles({ count: 380, seed: 5, phase, cycleCount: 2 }, () =>
    createSplashParticle(0.85),
  )) {
    drawTrail(frame, drop, 0.09, {
      radius: 0.01 * drop.size,
      color: WATER_LIGHT,
      opacity: 0.9 * fadeOut(drop.age, 0.4, 1),
    });
  }
}

/** Draws clumps of foam that heap up and slide away from the landing point, in fire widths. */
export function drawFoamImpact(frame, phase) {
  drawImpactCloud(frame, phase, AGENT_PALETTES.steam, 0.5);
  for (const clump of getLoopParticles({ count: 420, seed: 6, phase }, () => createSplashParticle(0.36))) {
    const center = getBallisticPoint({ ...clump, gravity: 0.16 }, clump.age);
    const radius = 0.042 * clump.size * smoothstep(clump.age, 0, 0.1) * fadeOut(clump.age, 0.2, 1);
    frame.drawDisc(center, { radius, color: FOAM_SHADE, opacity: 0.7 });
    frame.drawDisc(
      { x: center.x - radius * 0.15, y: center.y + radius * 0.25 },
      { radius: radius * 0.9, color: FOAM_LIGHT, opacity: 0.95 },
    );
  }
}
