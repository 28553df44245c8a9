import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { prepareCacheDirectory } from './cache.js';
import { denoiseImage } from './denoise.js';
import { exportModel } from './exportModel.js';

const SCRIPT_PATH = path.join(import.meta.dirname, '../blender/render_scene.py');
const BLENDER_ARGUMENTS = ['--background', '--python-exit-code', '1', '--python', SCRIPT_PATH];

function getBufferPath(directory, name) {
  return path.join(directory, `${name}.f32`);
}

function readBuffers(directory, names) {
  return Promise.all(
    names.map(async (name) => new Float32Array((await readFile(getBufferPath(directory, name))).buffer)),
  );
}

/** Returns the noisy combined, fire, albedo and normal passes. */
async function runBlender(job, objText, parentDirectory) {
  const jobDirectory = await mkdtemp(path.join(parentDirectory, 'job'));
  await writeFile(path.join(jobDirectory, 'scene.json'), JSON.stringify(job));
  await writeFile(path.join(jobDirectory, 'scene.obj'), objText);
  await promisify(execFile)('blender', [...BLENDER_ARGUMENTS, '--', jobDirectory], { maxBuffer: Infinity });
  const passes = await readBuffers(jobDirectory, ['combined', 'fire', 'albedo', 'normal']);
  await rm(jobDirectory, { recursive: true });
  return passes;
}

/** A contact shadow is in the alpha channel, and is as noisy as the color. Mutates `pixels`. */
function denoiseAlpha(pixels, guides) {
  const grayscale = denoiseImage(
    pixels.map((_, index) => pixels[index - (index % 4) + 3]),
    guides,
  );
  for (let offset = 0; offset < pixels.length; offset += 4) {
    pixels[offset + 3] = grayscale[offset];
  }
}

function denoisePasses([combined, fire, albedo, normal], { width, height, isTransparent, lights }) {
  const guides = { albedo, normal, width, height };
  const room = denoiseImage(
    combined.map((value, index) => (index % 4 === 3 ? value : value - fire[index])),
    guides,
  );
  if (isTransparent) {
    denoiseAlpha(room, guides);
  }
  return { room, fire: lights.some((light) => light.isFire) ? denoiseImage(fire, guides) : fire };
}

/**
 * Path-traces `model`, unless the cache has the same job. Returns the room light (with alpha) and the firelight as
 * separate linear RGBA buffers. `frame` is `{ width, height, sampleCount, isTransparent }`.
 */
export async function traceScene({ model, lights, ambientColor, camera, frame }) {
  const { width, height, sampleCount, isTransparent = false } = frame;
  const { objText, materials } = await exportModel(model);
  const job = { width, height, sampleCount, isTransparent, camera, lights, ambientColor, materials };
  const cacheDirectory = prepareCacheDirectory(JSON.stringify(job) + objText);

  if (!existsSync(getBufferPath(cacheDirectory, 'fire'))) {
    const buffers = denoisePasses(await runBlender(job, objText, cacheDirectory), job);
    await writeFile(getBufferPath(cacheDirectory, 'room'), buffers.room);
    await writeFile(getBufferPath(cacheDirectory, 'fire'), buffers.fire);
  }
  const [room, fire] = await readBuffers(cacheDirectory, ['room', 'fire']);
  return { width, height, room, fire };
}
