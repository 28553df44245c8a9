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
export const DIRECT_BOUNDS = { minX: -0.22, maxX: 0.22, minY: -0.04, maxY: 1.15 };
/** A soft arc that rises past the target and falls onto it. */
export const LOBBED_PATH = createPath([0.36, 1.05], [0.14, 1.85]);
export const LOBBED_BOUNDS = { minX: -0.36, maxX: 0.44, minY: -0.04, maxY: 1.56 };
/** A fall from an outlet that is held over the target. The app draws it upside down. */
export const POURED_PATH = createPath([0, 0.2], [0, 0.52]);
export const POURED_BOUNDS = { minX: -0.5, maxX: 0.5, minY: -0.1, maxY: 1.2 };

/** Returns the angle, in radians clockwise, between the line to the target and the start of `path`. */
export function getLaunchAngle(path) {
  return Number(Math.atan2(path.v1.x, path.v1.y).toFixed(3));
}

const WHITE = [255, 255, 255];
const WATER_SHADE = [84, 140, 190];
const WATER_LIGHT = [214, 236, 255];
const FOAM_SHADE = [204, 205, 200];
const FOAM_LIGHT = [255, 254, 246];
const MIST_SHADE = [200, 216, 232];

// A particle's color is between the two of its layer.
const WATER_BODY = [WATER_SHADE, WATER_LIGHT];
const WATER_HIGHLIGHTS = [WATER_LIGHT, WHITE];
const FOAM_BODY = [FOAM_SHADE, WHITE];
const FOAM_HIGHLIGHTS = [FOAM_LIGHT, WHITE];
const MIST_BODY = [MIST_SHADE, WHITE];
const POWDER_BODY = [AGENT_PALETTES.metalPowder.shadowColor, AGENT_PALETTES.metalPowder.litColor];

// Each layer is drawn over the one before it. A pair is the value at the outlet and at the landing point.
export const STREAM_LAYERS = {
  water: [
    { count: 160, spread: [0.01, 0.1], radius: [0.02, 0.08], trail: 0.04, opacity: 0.035, colors: WATER_HIGHLIGHTS },
    { count: 620, spread: [0.018, 0.06], radius: [0.011, 0.011], trail: 0.06, opacity: 0.26, colors: WATER_BODY },
    { count: 420, spread: [0.025, 0.19], radius: [0.002, 0.0036], trail: 0.02, opacity: 0.7, colors: WATER_HIGHLIGHTS },
    { count: 130, spread: [0.03, 0.07], radius: [0.003, 0.004], trail: 0.06, opacity: 0.9, colors: WATER_HIGHLIGHTS },
  ],
  foam: [
    { count: 700, spread: [0.035, 0.11], radius: [0.016, 0.026], trail: 0.01, opacity: 0.5, colors: FOAM_BODY },
    { count: 1200, spread: [0.045, 0.14], radius: [0.006, 0.012], trail: 0.006, opacity: 0.7, colors: FOAM_BODY },
    { count: 520, spread: [0.045, 0.22], radius: [0.003, 0.007], trail: 0.006, opacity: 0.9, colors: FOAM_HIGHLIGHTS },
  ],
  mist: [
    { count: 520, spread: [0.01, 0.26], radius: [0.02, 0.13], trail: 0.02, opacity: 0.04, colors: MIST_BODY },
    { count: 4200, spread: [0.02, 0.38], radius: [0.0012, 0.002], trail: 0.012, opacity: 0.42, colors: MIST_BODY },
  ],
  metalPowder: [
    { count: 300, spread: [0.14, 0.36], radius: [0.07, 0.15], trail: 0.03, opacity: 0.095, colors: POWDER_BODY },
    { count: 3600, spread: [0.2, 0.48], radius: [0.005, 0.006], trail: 0.02, opacity: 0.75, colors: POWDER_BODY },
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
    createSplashParticle(1.05),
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
  for (const clump of getLoopParticles({ count: 420, seed: 6, phase }, () => createSplashParticle(0.46))) {
    const center = getBallisticPoint({ ...clump, gravity: 0.16 }, clump.age);
    const radius = 0.05 * clump.size * smoothstep(clump.age, 0, 0.1) * fadeOut(clump.age, 0.2, 1);
    frame.drawDisc(center, { radius, color: FOAM_SHADE, opacity: 0.7 });
    frame.drawDisc(
      { x: center.x - radius * 0.15, y: center.y + radius * 0.25 },
      { radius: radius * 0.9, color: FOAM_LIGHT, opacity: 0.95 },
    );
  }
}
