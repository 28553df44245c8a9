import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { mergeModel } from '../tracer/packModel.js';
import { tracePasses } from '../tracer/tracePasses.js';
import { prepareCacheDirectory } from './cache.js';
import { denoiseImage } from './denoise.js';

const ALPHA_CHANNEL = 3;

async function readFloats(filePath) {
  return new Float32Array((await readFile(filePath)).buffer);
}

/** A contact shadow is in the alpha channel, and is as noisy as the color. Mutates `pixels`. */
function denoiseAlpha(pixels, guides) {
  const grayscale = pixels.map((_, index) => pixels[index - (index % 4) + ALPHA_CHANNEL]);
  const denoisedGrayscale = denoiseImage(grayscale, guides);
  for (let offset = 0; offset < pixels.length; offset += 4) {
    pixels[offset + ALPHA_CHANNEL] = denoisedGrayscale[offset];
  }
}

function denoisePasses(passes, { width, height, isTransparent, lights }) {
  const guides = { albedo: passes.albedo, normal: passes.normal, width, height };
  const room = denoiseImage(passes.room, guides);
  if (isTransparent) {
    denoiseAlpha(room, guides);
  }
  return { room, fire: lights.some((light) => light.isFire) ? denoiseImage(passes.fire, guides) : passes.fire };
}

/**
 * Path-traces `model`, unless the cache has the same scene. Returns the room light (with alpha) and the firelight as
 * separate linear RGBA buffers. `frame` is `{ width, height, sampleCount, isTransparent }`.
 */
export async function traceScene({ model, lights, ambientColor, camera, frame }) {
  const { width, height, sampleCount, isTransparent = false } = frame;
  const { matrix, focalLength, shiftY } = camera;
  const settings = {
    width,
    height,
    sampleCount,
    isTransparent,
    lights,
    ambientColor,
    camera: { matrix, focalLength, shiftY },
  };
  const mergedModel = mergeModel(model);
  const vertexArrays = Object.values(mergedModel.geometry.attributes).map((attribute) => attribute.array);
  const cacheDirectory = prepareCacheDirectory(JSON.stringify([settings, mergedModel.materials]), ...vertexArrays);
  const roomPath = path.join(cacheDirectory, 'room.f32');
  const firePath = path.join(cacheDirectory, 'fire.f32');

  if (!existsSync(firePath)) {
    const { room, fire } = denoisePasses(await tracePasses(mergedModel, settings), settings);
    await writeFile(roomPath, room);
    await writeFile(firePath, fire);
  }
  return { width, height, room: await readFloats(roomPath), fire: await readFloats(firePath) };
}
