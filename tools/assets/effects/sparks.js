// What each fuel throws off. Units are fire widths from the center of the fuel.
import { drawGlow, GLOW_RAMPS } from './glow.js';
import { createSeededList, fadeOut, getRandom, getRandomOffset, lerp, sampleRamp, smoothstep } from './math.js';
import { drawTrail, getBallisticPoint, getLoopParticles, getVelocity } from './particles.js';

export const EMBER_BOUNDS = { minX: -0.8, maxX: 0.8, minY: 0, maxY: 2.2 };
export const SPARK_BOUNDS = { minX: -1.1, maxX: 1.1, minY: -0.6, maxY: 1.4 };
export const SPLASH_BOUNDS = { minX: -1.4, maxX: 1.4, minY: -0.8, maxY: 1.2 };

// [age, red, green, blue]
export const COOLING_RAMPS = {
  ember: [
    [0, 255, 232, 150],
    [0.45, 255, 164, 48],
    [1, 255, 76, 10],
  ],
  metal: [
    [0, 255, 255, 255],
    [0.55, 255, 246, 214],
    [1, 255, 176, 80],
  ],
};

/** Draws a thrown `spark` with a halo. It cools along `ramp` and is gone when its age is 1. */
export function drawSpark(frame, spark, { radius, trailAge, ramp }) {
  const opacity = smoothstep(spark.age, 0, 0.04) * fadeOut(spark.age, 0.6, 1);
  const halo = { radius: radius * 3, color: sampleRamp(ramp, spark.age + 0.5), opacity: opacity * 0.28, softness: 1 };
  drawTrail(frame, spark, trailAge, halo);
  drawTrail(frame, spark, trailAge, { radius, color: sampleRamp(ramp, spark.age), opacity });
}

export function drawEmbers(frame, phase) {
  const createEmber = () => ({
    startX: getRandom(-0.4, 0.4),
    drift: getRandomOffset(0.7),
    rise: getRandom(1.1, 1.9),
    swirlPhase: getRandom(0, 7),
    radius: getRandom(0.005, 0.013),
  });
  for (const ember of getLoopParticles({ count: 34, seed: 3, phase }, createEmber)) {
    const getPoint = (age) => ({
      x: ember.startX + ember.drift * age + Math.sin(ember.swirlPhase + age * 9) * 0.09 * age,
      y: 0.25 + ember.rise * age,
    });
    const [tail, head] = [getPoint(ember.age - 0.016), getPoint(ember.age)];
    const opacity = smoothstep(ember.age, 0, 0.1) * fadeOut(ember.age, 0.65, 1);
    frame.drawLine(tail, head, {
      radius: ember.radius * 2.6,
      color: [255, 96, 10],
      opacity: opacity * 0.3,
      softness: 1,
    });
    frame.drawLine(tail, head, { radius: ember.radius, color: sampleRamp(COOLING_RAMPS.ember, ember.age), opacity });
  }
}

function drawSparkFountain(frame, phase, { count, maxSpeed, gravity, ...brush }) {
  const createSpark = () => ({
    ...getVelocity(getRandomOffset(1.25), getRandom(0.45, 1) * maxSpeed),
    startX: getRandom(-0.3, 0.3),
    gravity,
  });
  for (const spark of getLoopParticles({ count, seed: 4, phase }, createSpark)) {
    drawSpark(frame, spark, brush);
  }
}

export function drawMetalSparks(frame, phase) {
  drawGlow(frame, GLOW_RAMPS.white, { center: { x: 0, y: 0.12 }, radius: 0.7, opacity: 0.9 });
  drawSparkFountain(frame, phase, {
    count: 110,
    maxSpeed: 2.7,
    gravity: 1.7,
    radius: 0.008,
    trailAge: 0.06,
    ramp: COOLING_RAMPS.metal,
  });
}

export function drawOilSpatter(frame, phase) {
  drawSparkFountain(frame, phase, {
    count: 22,
    maxSpeed: 2.1,
    gravity: 1.9,
    radius: 0.009,
    trailAge: 0.03,
    ramp: COOLING_RAMPS.ember,
  });
}

/** Draws a thrown `drop` of burning liquid, with a tail of flame that lifts behind it. */
export function drawBurningDrop(frame, drop) {
  const segmentCount = 24;
  const opacity = smoothstep(drop.age, 0, 0.06) * fadeOut(drop.age, 0.8, 1);
  for (let segmentIndex = segmentCount; segmentIndex >= 0; segmentIndex--) {
    const tailRatio = segmentIndex / segmentCount;
    const point = getBallisticPoint(drop, Math.max(0, drop.age - tailRatio * 0.09));
    const center = {
      x: point.x + Math.sin(drop.age * 30 + tailRatio * 5) * 0.012 * tailRatio,
      y: point.y + tailRatio ** 2 * 0.08,
    };
    const radius = drop.radius * lerp(1, 0.45, tailRatio);
    frame.drawDisc(center, {
      radius: radius * 2,
      color: [255, 100, 6],
      opacity: opacity * 0.16 * (1 - tailRatio),
      softness: 1,
    });
    frame.drawDisc(center, {
      radius,
      color: sampleRamp(COOLING_RAMPS.ember, tailRatio),
      opacity: opacity * (1 - tailRatio) ** 0.7,
    });
  }
}

export function createBurningDrop(maxSpeed) {
  return {
    ...getVelocity(getRandom(-0.6, 0.6), getRandom(0.5, 1) * maxSpeed),
    startX: getRandom(-0.35, 0.35),
    gravity: maxSpeed * 0.98,
    radius: getRandom(0.014, 0.042),
  };
}

export function drawOilSplash(frame, phase) {
  for (const drop of getLoopParticles({ count: 64, seed: 8, phase }, () => createBurningDrop(3))) {
    drawBurningDrop(frame, drop);
  }
}

/** Draws a jagged electric arc from `start` to `end`. The same `seed` gives the same shape. */
export function drawArc(frame, start, end, { seed, radius, opacity }) {
  const segmentCount = 16;
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const jitters = createSeededList(segmentCount + 1, seed, () => [getRandom(-1, 1), getRandom(-1, 1)]);
  const [bendX, bendY] = jitters[0];
  const points = jitters.map(([jitterX, jitterY], index) => {
    const ratio = index / segmentCount;
    const amplitude = Math.sin(ratio * Math.PI) ** 0.6 * length;
    return {
      x: lerp(start.x, end.x, ratio) + (jitterX * 0.055 + bendX * 0.16) * amplitude,
      y: lerp(start.y, end.y, ratio) + (jitterY * 0.055 + bendY * 0.16) * amplitude,
    };
  });
  const brushes = [
    { radius: radius * 7, color: [70, 120, 255], opacity: opacity * 0.3, softness: 1 },
    { radius: radius * 2.4, color: [130, 184, 255], opacity: opacity * 0.85, softness: 0.9 },
    { radius, color: [255, 255, 255], opacity },
  ];
  for (const brush of brushes) {
    points.slice(1).forEach((point, index) => frame.drawLine(points[index], point, brush));
  }
}

// Two bursts in a loop of 1.33 s stay under three flashes a second.
const ARC_BURSTS = [
  {
    startPhase: 0,
    terminal: { x: -0.3, y: 0.02 },
    ends: [
      { x: -0.72, y: 0.42 },
      { x: 0.12, y: -0.1 },
      { x: -0.62, y: -0.22 },
    ],
  },
  {
    startPhase: 0.54,
    terminal: { x: 0.32, y: 0.04 },
    ends: [
      { x: 0.7, y: 0.5 },
      { x: -0.14, y: -0.08 },
      { x: 0.68, y: -0.16 },
    ],
  },
];

export function drawElectricalArcs(frame, phase) {
  ARC_BURSTS.forEach(({ startPhase, terminal, ends }, burstIndex) => {
    const burstAge = (phase - startPhase + 1) % 1;
    const opacity = fadeOut(burstAge, 0.18, 0.32);
    drawGlow(frame, GLOW_RAMPS.electric, { center: terminal, radius: 0.5, opacity: opacity * 0.9 });
    ends.forEach((end, arcIndex) => {
      drawArc(frame, terminal, end, { seed: Math.floor(phase * 20) * 7 + arcIndex + 1, radius: 0.01, opacity });
    });
    const sparks = createSeededList(30, burstIndex + 1, () => ({
      ...getVelocity(getRandom(-1.6, 1.6) + terminal.x, getRandom(0.4, 1.2)),
      startX: terminal.x,
      gravity: 0.95,
      age: burstAge * getRandom(1.5, 2.4),
    }));
    sparks.forEach((spark) => drawSpark(frame, spark, { radius: 0.007, trailAge: 0.07, ramp: COOLING_RAMPS.metal }));
  });
}
