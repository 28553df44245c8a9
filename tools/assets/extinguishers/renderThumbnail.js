import sharp from 'sharp';
import { cropImage, findAlphaBounds, writeImage } from './images.js';
import { loadTurntable } from './turntableView.js';

const THUMBNAIL_SIZE = { width: 400, height: 600 };

/** Renders the front view, centered on the model's outline instead of its axis. */
export async function renderThumbnail(studio, model) {
  const { frontView } = await loadTurntable(studio, model);
  const png = await studio.renderColor(frontView);
  const bounds = await findAlphaBounds(png);
  const column = await cropImage(png, { ...bounds, y: 0, height: frontView.height }).toBuffer();
  const image = sharp(column).resize({ ...THUMBNAIL_SIZE, fit: 'contain', background: '#00000000' });
  return { thumbnail: await writeImage(image, `${model.framePrefix}/thumbnail.webp`) };
}
