import sharp from 'sharp';
import { MathUtils } from 'three';
import { prepareAssetPath } from '../common/output.js';

const GRADIENT_SIZE_PX = 256;
const BACKGROUND_RGB = [0x0e, 0x10, 0x14];

// Each function maps (x, y), both from 0 to 1, to a ramp position: 1 is opaque and 0 is transparent.
const RAMP_BY_GRADIENT_NAME = {
  top: (x, y) => 1 - y,
  bottom: (x, y) => y,
  left: (x) => 1 - x,
  radial: (x, y) => 1 - 2 * Math.hypot(x - 0.5, y - 0.5),
};

/** Renders alpha ramps in the background color, and returns the file paths by gradient name. */
export async function renderGradients() {
  const pathByGradientName = {};
  for (const [gradientName, getRampPosition] of Object.entries(RAMP_BY_GRADIENT_NAME)) {
    const pixels = Array.from({ length: GRADIENT_SIZE_PX ** 2 }, (_, pixelIndex) => {
      const x = (pixelIndex % GRADIENT_SIZE_PX) / (GRADIENT_SIZE_PX - 1);
      const y = Math.floor(pixelIndex / GRADIENT_SIZE_PX) / (GRADIENT_SIZE_PX - 1);
      return [...BACKGROUND_RGB, Math.round(255 * MathUtils.smoothstep(getRampPosition(x, y), 0, 1))];
    });
    pathByGradientName[gradientName] = `gradient_${gradientName}.webp`;
    await sharp(Buffer.from(pixels.flat()), { raw: { width: GRADIENT_SIZE_PX, height: GRADIENT_SIZE_PX, channels: 4 } })
      .webp({ lossless: true })
      .toFile(await prepareAssetPath(`interface/${pathByGradientName[gradientName]}`));
  }
  return pathByGradientName;
}
