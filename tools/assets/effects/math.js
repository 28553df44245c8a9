import { MathUtils } from 'three';

export const { clamp, euclideanModulo, lerp, smoothstep } = MathUtils;

/** Returns 1 up to `start` and 0 from `end`, with a smooth step between them. */
export function fadeOut(value, start, end) {
  return 1 - smoothstep(value, start, end);
}

/** Returns a uniform value from `min` to `max`. Call it inside `createSeededList`, which seeds the sequence. */
export function getRandom(min = 0, max = 1) {
  return lerp(min, max, MathUtils.seededRandom());
}

/** Returns a bell-shaped value from -`spread` to `spread`. */
export function getRandomOffset(spread) {
  return ((getRandom(-1, 1) + getRandom(-1, 1) + getRandom(-1, 1)) / 3) * spread;
}

/** Returns `length` results of `createItem(index)`, the same for the same `seed`. */
export function createSeededList(length, seed, createItem) {
  MathUtils.seededRandom(seed);
  return Array.from({ length }, (_, index) => createItem(index));
}

export function mixColors(from, to, ratio) {
  return from.map((channel, index) => lerp(channel, to[index], ratio));
}

/** Interpolates `ramp`, a list of [position, ...channels] in ascending position, and returns the channels. */
export function sampleRamp(ramp, position) {
  const nextIndex = ramp.findIndex(([stopPosition]) => stopPosition > position);
  if (nextIndex === -1) {
    return ramp.at(-1).slice(1);
  }
  const [startPosition, ...startColor] = ramp[Math.max(0, nextIndex - 1)];
  const [endPosition, ...endColor] = ramp[nextIndex];
  return mixColors(
    startColor,
    endColor,
    nextIndex === 0 ? 0 : (position - startPosition) / (endPosition - startPosition),
  );
}
