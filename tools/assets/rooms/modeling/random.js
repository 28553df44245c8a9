import { createNoise3D } from 'simplex-noise';
import { MathUtils } from 'three';

/** Returns a repeatable `getRandom(min = 0, max = 1)`. Each generator keeps its own state. */
export function createRandom(seed) {
  let nextSeed = seed * 100003;
  return (min = 0, max = 1) => MathUtils.lerp(min, max, MathUtils.seededRandom(nextSeed++));
}

export const sampleNoise = createNoise3D(createRandom(1));
