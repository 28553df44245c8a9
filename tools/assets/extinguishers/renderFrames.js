import { cropImage, findAlphaBounds, renderSupersampled, writeImage } from './images.js';
import { CANVAS_SIZE, getFrameView, loadTurntable } from './turntableView.js';

// The Viewer holds all 36 turning frames decoded; this scale keeps the widest model within its memory budget.
const TURNING_FRAME_SCALE = 0.45;
const TURNING_FRAME_QUALITY = 78;
const ZOOM_FRAME_QUALITY = 82;

function assertInsideCanvas({ x, y, width, height }, imageName) {
  if (x === 0 || y === 0 || x + width >= CANVAS_SIZE.width || y + height >= CANVAS_SIZE.height) {
    throw new Error(`${imageName} touches the canvas edge; increase viewHeight in turntableView.js`);
  }
}

/** Renders each turntable frame once at zoom size, and writes it trimmed at that size and reduced. */
export async function renderFrames(studio, model) {
  const { frontView } = await loadTurntable(studio, model);
  const frames = [];
  for (let frameIndex = 0; frameIndex < model.frameCount; frameIndex++) {
    const view = getFrameView(frontView, frameIndex, model.frameCount);
    // Selecting a part magnifies the front frame, so only that frame justifies four times the render time.
    const png = await (frameIndex === 0 ? renderSupersampled(studio, view) : studio.renderColor(view));
    const rect = await findAlphaBounds(png);
    const suffix = String(frameIndex).padStart(2, '0');
    assertInsideCanvas(rect, `${model.id} frame ${suffix}`);
    frames.push({
      source: await writeImage(
        cropImage(png, rect).resize(Math.round(rect.width * TURNING_FRAME_SCALE)),
        `${model.framePrefix}/frame_${suffix}.webp`,
        TURNING_FRAME_QUALITY,
      ),
      zoomSource: await writeImage(
        cropImage(png, rect),
        `${model.framePrefix}/zoom_${suffix}.webp`,
        ZOOM_FRAME_QUALITY,
      ),
      rect,
    });
    console.log(`  frame ${frameIndex + 1} of ${model.frameCount}`);
  }
  return { frames };
}
