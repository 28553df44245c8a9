// What a dangerous agent does. Each sheet plays once. Units are fire widths from the center of the fuel.
import { drawBlast } from './blast.js';
import { drawFlame, FIRE_RAMP, FLAME_BOUNDS, FLAME_STYLES, METAL_RAMP } from './flames.js';
import { Frame } from './Frame.js';
import { drawGlow, GLOW_RAMPS } from './glow.js';
import { clamp, createSeededList, fadeOut, getRandom, getRandomOffset, lerp, mixColors, smoothstep } from './math.js';
import { sampleBillows, sampleNoise } from './noise.js';
import { getVelocity } from './particles.js';
import { COOLING_RAMPS, createBurningDrop, drawArc, drawBurningDrop, drawSpark } from './sparks.js';

export const FIREBALL_BOUNDS = { minX: -1.6, maxX: 1.6, minY: -0.8, maxY: 3.4 };
export const ARC_FLASH_BOUNDS = { minX: -1.6, maxX: 1.6, minY: -2, maxY: 2.2 };
export const POOL_BOUNDS = { minX: -1.6, maxX: 1.6, minY: -1.2, maxY: 1.4 };
export const POOL_GROWTH_FRAME_COUNT = 22;
export const POOL_LOOP_FRAME_COUNT = 20;

/** Returns `count` results of `createParticle()`, thrown before `lastLaunch` and each alive for `lifetime`. */
function getBurstParticles(progress, { count, lastLaunch, lifetime }, createParticle) {
  return createSeededList(count, 9, () => ({
    age: (progress - getRandom() ** 2 * lastLaunch) / lifetime,
    ...createParticle(),
  })).filter(({ age }) => age > 0 && age < 1);
}

function drawSparkBurst(frame, progress, { count, maxAngle, maxSpeed, gravity }) {
  const createSpark = () => ({
    ...getVelocity(getRandomOffset(maxAngle), getRandom(0.3, 1) * maxSpeed),
    gravity,
    radius: getRandom(0.007, 0.017),
  });
  for (const spark of getBurstParticles(progress, { count, lastLaunch: 0.5, lifetime: 0.46 }, createSpark)) {
    drawSpark(frame, spark, { radius: spark.radius, trailAge: 0.08, ramp: COOLING_RAMPS.metal });
  }
}

function drawDropBurst(frame, progress, maxSpeed) {
  getBurstParticles(progress, { count: 56, lastLaunch: 0.4, lifetime: 0.55 }, () =>
    createBurningDrop(maxSpeed),
  ).forEach((drop) => drawBurningDrop(frame, drop));
}

/** Water flashes to steam under burning oil and throws it into the air. */
export function drawFireball(frame, progress) {
  drawDropBurst(frame, progress, 3.8);
  drawBlast(frame, progress, {
    rise: 1.9,
    maxRadius: 1.2,
    brightness: 0.98,
    ramp: FIRE_RAMP,
    smokeColor: [34, 22, 18],
  });
}

/** Burning metal takes oxygen from the agent, flares and scatters. */
export function drawMetalFlare(frame, progress) {
  const glowOpacity = smoothstep(progress, -0.03, 0.1) * fadeOut(progress, 0.35, 0.9);
  drawGlow(frame, GLOW_RAMPS.white, { center: { x: 0, y: 0.75 }, radius: 1.55, opacity: glowOpacity });
  drawBlast(frame, progress, {
    rise: 1.25,
    maxRadius: 0.85,
    brightness: 0.8,
    ramp: METAL_RAMP,
    smokeColor: [222, 220, 222],
  });
  drawSparkBurst(frame, progress, { count: 420, maxAngle: 1.9, maxSpeed: 5, gravity: 2.3 });
}

const ARC_FLASH_ENDS = [
  { x: -1.35, y: 0.75 },
  { x: -0.55, y: 1.6 },
  { x: 0.7, y: 1.5 },
  { x: 1.35, y: 0.45 },
  { x: -1.15, y: -0.7 },
  { x: 1.1, y: -0.75 },
];
/** Current follows the stream back toward the outlet. */
const STREAM_ARC_END = { x: 0.36, y: -1.6 };

/** A conductive agent shorts live equipment. There is one flash, and then arcs that fade with it. */
export function drawArcFlash(frame, progress) {
  const origin = { x: 0, y: 0 };
  const reach = smoothstep(progress, -0.04, 0.09);
  const opacity = fadeOut(progress, 0.5, 0.85);
  const seed = Math.floor(progress * 18) * 11 + 1;
  drawGlow(frame, GLOW_RAMPS.electric, { radius: 1.6 * reach, opacity: 1.3 * fadeOut(progress, 0.15, 0.9) });
  ARC_FLASH_ENDS.forEach(({ x, y }, index) => {
    drawArc(frame, origin, { x: x * reach, y: y * reach }, { seed: seed + index, radius: 0.012, opacity });
  });
  drawArc(
    frame,
    origin,
    { x: STREAM_ARC_END.x * reach, y: STREAM_ARC_END.y * reach },
    { seed: seed + 9, radius: 0.022, opacity },
  );
  drawSparkBurst(frame, progress, { count: 240, maxAngle: 3.6, maxSpeed: 2.6, gravity: 1.3 });
  drawGlow(frame, GLOW_RAMPS.white, { radius: 1.15 * reach, opacity: 1.5 * fadeOut(progress, 0.2, 0.75) });
}

const POOL = { centerY: -0.36, halfWidth: 1.32, halfHeight: 0.62 };
const poolFlameFrames = [];

function getPoolFlameFrame(frameIndex) {
  const loopIndex = frameIndex % POOL_LOOP_FRAME_COUNT;
  if (poolFlameFrames[loopIndex] === undefined) {
    poolFlameFrames[loopIndex] = new Frame({ bounds: FLAME_BOUNDS, frameWidth: 96, frameHeight: 126 });
    drawFlame(poolFlameFrames[loopIndex], loopIndex / POOL_LOOP_FRAME_COUNT, {
      ...FLAME_STYLES.liquid,
      brightness: 0.8,
      soot: 0,
    });
  }
  return poolFlameFrames[loopIndex];
}

/** Returns flames on a sunflower spiral across the pool, farthest first, that leave the tray itself uncovered. */
function getPoolFlames() {
  const flameCount = 46;
  return createSeededList(flameCount, 12, (index) => {
    const distance = Math.sqrt((index + 0.5) / flameCount) * 0.92;
    return {
      distance,
      x: Math.cos(index * 2.4) * distance * POOL.halfWidth,
      y: POOL.centerY + Math.sin(index * 2.4) * distance * POOL.halfHeight,
      size: getRandom(0.38, 0.66) * (1.25 - 0.5 * distance),
      frameOffset: Math.floor(getRandom(0, POOL_LOOP_FRAME_COUNT)),
    };
  })
    .filter(({ x, y }) => Math.abs(x) > 0.6 || y < -0.55)
    .sort((first, second) => second.y - first.y);
}

/** Fuel floats out of the tray on water, still burning. The last frames loop. */
export function drawSpreadingFuel(frame, phase) {
  const frameIndex = Math.round(phase * (POOL_GROWTH_FRAME_COUNT + POOL_LOOP_FRAME_COUNT));
  const progress = Math.min(1, frameIndex / POOL_GROWTH_FRAME_COUNT);
  const reach = lerp(0.3, 1.15, 1 - (1 - progress) ** 2);
  frame.drawShader((x, y) => {
    const ripple = sampleNoise(x * 0.7, y * 2.2, frameIndex / POOL_LOOP_FRAME_COUNT);
    const distance =
      Math.hypot(x / POOL.halfWidth, (y - POOL.centerY) / POOL.halfHeight) + sampleBillows(x * 0.4, y * 0.8, 0) * 0.3;
    const outsideTray = smoothstep(Math.hypot(x / 0.66, Math.min(0, y + 0.06) / 0.34), 0.85, 1.15);
    const color = mixColors([130, 40, 6], [255, 150, 30], clamp(ripple * 1.4 - distance * 0.35, 0, 1));
    return [...color, 0.7 * outsideTray * fadeOut(distance, reach - 0.2, reach - 0.06)];
  });
  for (const { distance, x, y, size, frameOffset } of getPoolFlames()) {
    frame.drawFrame(
      getPoolFlameFrame(frameIndex + frameOffset),
      { x, y },
      size * smoothstep(reach - distance, 0, 0.22),
    );
  }
  drawDropBurst(frame, progress, 2.3);
}
