import sharp from 'sharp';
import { prepareAssetPath } from '../common/output.js';

/** Writes the sharp `image` to `relativePath` in assets/extinguishers, and returns `relativePath`. */
export async function writeImage(image, relativePath, quality = 86) {
  const filePath = await prepareAssetPath(`extinguishers/${relativePath}`);
  await image.webp({ quality, smartSubsample: true }).toFile(filePath);
  return relativePath;
}

/** Renders `view` at twice its size and reduces it, which removes the sampling noise of the shadows. */
export async function renderSupersampled(studio, view) {
  const png = await studio.renderColor({ ...view, width: view.width * 2, height: view.height * 2 });
  return sharp(png).resize(view.width, view.height).png().toBuffer();
}

/** Returns the `{ x, y, width, height }` around the visible pixels of `png`. */
export async function findAlphaBounds(png) {
  const { info } = await sharp(png)
    .trim({ background: '#00000000', threshold: 0, lineArt: true })
    .toBuffer({ resolveWithObject: true });
  return { x: Math.abs(info.trimOffsetLeft), y: Math.abs(info.trimOffsetTop), width: info.width, height: info.height };
}

export function cropImage(png, { x, y, width, height }) {
  return sharp(png).extract({ left: x, top: y, width, height });
}

/** Writes `png` trimmed to its visible pixels, and returns `{ source, rect }`. */
export async function writeTrimmedImage(png, relativePath) {
  const rect = await findAlphaBounds(png);
  return { source: await writeImage(cropImage(png, rect), relativePath), rect };
}

export function createSvg({ width, height }, content) {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`);
}

export function roundFraction(fraction) {
  return Number(fraction.toFixed(4));
}
