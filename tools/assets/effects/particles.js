import { createSeededList, euclideanModulo, getRandom } from './math.js';

/**
 * Returns `count` particles of a loop at `phase`. Each is `createParticle()` plus `age`, which runs from 0 to 1
 * `cycleCount` times a loop. The oldest come first, so that nearer particles are drawn over them.
 */
export function getLoopParticles({ count, seed, phase, cycleCount = 1 }, createParticle) {
  return createSeededList(count, seed, () => ({
    age: euclideanModulo(getRandom() + phase * cycleCount, 1),
    ...createParticle(),
  })).sort((first, second) => second.age - first.age);
}

/** Returns a velocity of `speed` at `angle` radians clockwise from straight up. */
export function getVelocity(angle, speed) {
  return { velocityX: Math.sin(angle) * speed, velocityY: Math.cos(angle) * speed };
}

/** Returns where a thrown particle is at `age`. */
export function getBallisticPoint({ startX = 0, startY = 0, velocityX, velocityY, gravity }, age) {
  return { x: startX + velocityX * age, y: startY + velocityY * age - gravity * age * age };
}

/** Draws a thrown particle at its `age`, smeared back over `trailAge`. */
export function drawTrail(frame, particle, trailAge, brush) {
  const tail = getBallisticPoint(particle, Math.max(0, particle.age - trailAge));
  frame.drawLine(tail, getBallisticPoint(particle, particle.age), brush);
}
