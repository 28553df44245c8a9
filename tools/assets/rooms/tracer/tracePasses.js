import { availableParallelism } from 'node:os';
import { Tinypool } from 'tinypool';
import { packModel } from './packModel.js';
import { createSharedArray } from './sharedArrays.js';

const PASS_NAMES = ['room', 'fire', 'albedo', 'normal'];

/** Traces `mergedModel` on every core. Returns one noisy RGBA Float32Array for each of PASS_NAMES. */
export async function tracePasses(mergedModel, settings) {
  const valueCount = settings.width * settings.height * 4;
  const passes = Object.fromEntries(PASS_NAMES.map((name) => [name, createSharedArray(Float32Array, valueCount)]));
  const task = {
    ...settings,
    model: await packModel(mergedModel),
    passes,
    rowCounter: createSharedArray(Int32Array, 1),
  };
  const threadCount = availableParallelism();
  const pool = new Tinypool({
    filename: new URL('traceRows.js', import.meta.url).href,
    name: 'traceRows',
    minThreads: threadCount,
    maxThreads: threadCount,
  });
  await Promise.all(Array.from({ length: threadCount }, () => pool.run(task)));
  await pool.destroy();
  return passes;
}
