import sharp from 'sharp';
import { MathUtils } from 'three';

const CHANNEL_COUNT = 4;
const ALPHA_CHANNEL = 3;
const BLOOM_THRESHOLD = 0.9;
const BLOOM_RANGE = 4;
const BLOOM_STRENGTH = 0.2;
const EDGE_FADE_WIDTH = 0.05;

/** Converts linear radiance to a display byte with Narkowicz's fit of the ACES curve. */
export function encodeRadiance(radiance) {
  const value = Math.max(0, radiance);
  const mapped = (value * (2.51 * value + 0.03)) / (value * (2.43 * value + 0.59) + 0.14);
  return 255 * mapped ** (1 / 2.2);
}

function getPixelFractions(pixelIndex, { width, height }) {
  return { x: (pixelIndex % width) / width, y: Math.floor(pixelIndex / width) / height };
}

function createImage(pixels, { width, height }) {
  return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } });
}

function blurHighlights(radiance, size) {
  const highlights = new Uint8ClampedArray(radiance.length).fill(255);
  for (let offset = 0; offset < radiance.length; offset += CHANNEL_COUNT) {
    // One gain for the three channels keeps the hue of a highlight that exceeds BLOOM_RANGE.
    const peak = Math.max(radiance[offset], radiance[offset + 1], radiance[offset + 2], BLOOM_THRESHOLD);
    const gain = Math.min(1, (peak - BLOOM_THRESHOLD) / BLOOM_RANGE) / peak;
    for (let index = offset; index < offset + ALPHA_CHANNEL; index++) {
      highlights[index] = 255 * gain * radiance[index];
    }
  }
  return createImage(highlights, size)
    .blur(size.width / 90)
    .raw()
    .toBuffer();
}

/** Returns the opaque sharp image of a `traceScene` result, with its firelight scaled by `fireGain`. */
export async function toneMapRoom(trace, fireGain) {
  const radiance = trace.room.map((value, index) => value + fireGain * trace.fire[index]);
  const bloom = await blurHighlights(radiance, trace);
  const pixels = new Uint8ClampedArray(radiance.length).fill(255);
  for (let offset = 0; offset < pixels.length; offset += CHANNEL_COUNT) {
    const { x, y } = getPixelFractions(offset / CHANNEL_COUNT, trace);
    const vignette = Math.exp(-0.9 * (x - 0.5) ** 2 - 2.8 * (y - 0.45) ** 2);
    for (let index = offset; index < offset + ALPHA_CHANNEL; index++) {
      pixels[index] = encodeRadiance(
        vignette * (radiance[index] + (BLOOM_STRENGTH * BLOOM_RANGE * bloom[index]) / 255),
      );
    }
  }
  return createImage(pixels, trace).removeAlpha();
}

/** Returns the transparent sharp image of a `traceScene` result. The shadow fades out before the picture's edge. */
export function toneMapObject(trace) {
  const pixels = new Uint8ClampedArray(trace.room.length);
  for (let offset = 0; offset < pixels.length; offset += CHANNEL_COUNT) {
    const { x, y } = getPixelFractions(offset / CHANNEL_COUNT, trace);
    const alpha = MathUtils.clamp(trace.room[offset + ALPHA_CHANNEL], 0, 1);
    const edgeFade = MathUtils.smoothstep(Math.min(x, 1 - x, y, 1 - y), 0, EDGE_FADE_WIDTH);
    for (let index = offset; index < offset + ALPHA_CHANNEL; index++) {
      pixels[index] = encodeRadiance(trace.room[index] / Math.max(alpha, 0.5));
    }
    // The offset removes the faint occlusion that covers the whole floor.
    pixels[offset + ALPHA_CHANNEL] = 255 * edgeFade * MathUtils.inverseLerp(0.08, 0.97, alpha);
  }
  return createImage(pixels, trace);
}
