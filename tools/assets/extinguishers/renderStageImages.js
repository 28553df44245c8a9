import sharp from 'sharp';
import { createSvg, writeImage } from './images.js';

const IMAGE_SIZE = { width: 256, height: 256 };
const STOP_COUNT = 12;

function createRadialFade(color, centerOpacity) {
  const stops = Array.from({ length: STOP_COUNT + 1 }, (_, index) => index / STOP_COUNT).map((offset) => {
    const opacity = centerOpacity * Math.cos((offset * Math.PI) / 2) ** 2;
    return `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`;
  });
  const content = `<radialGradient id="fade">${stops.join('')}</radialGradient><rect width="100%" height="100%" fill="url(#fade)"/>`;
  return sharp(createSvg(IMAGE_SIZE, content));
}

/** Renders the light behind a model and the shadow under it. The app stretches both. */
export async function renderStageImages() {
  return {
    glow: await writeImage(createRadialFade('#39414f', 0.85), 'stage_glow.webp'),
    shadow: await writeImage(createRadialFade('#000000', 1), 'stage_shadow.webp'),
  };
}
