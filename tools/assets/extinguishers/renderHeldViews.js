// First-person pictures for the practice scene.
import sharp from 'sharp';
import { cropImage, findAlphaBounds, renderSupersampled, roundFraction, writeImage } from './images.js';
import { DESIGN_BY_MODEL_ID } from './scene/designs.js';

const FORWARD_POSE = {
  size: { width: 400, height: 700 },
  hosePoints: [
    [0, -20, 0],
    [0, -90, 0],
    [4, -150, -20],
    [24, -330, -130],
  ],
  rotationDegrees: [-42, 0, 0],
};

// The cup is held above the fire, so its wand and hose have to reach the bottom of the screen from there.
const RAISED_POSE = {
  size: { width: 400, height: 1400 },
  hosePoints: [
    [0, -20, 0],
    [0, -300, 0],
    [4, -600, 0],
    [30, -950, 0],
  ],
  rotationDegrees: [-12, 0, 0],
};

// Each shot frames the outlet's tip near the top and crops the hose at the bottom edge.
const SHOT_BY_OUTLET_TYPE = {
  nozzle: { pose: FORWARD_POSE, target: [0, -24, 0], viewHeight: 190 },
  jetNozzle: { pose: FORWARD_POSE, target: [0, -28, 0], viewHeight: 185 },
  aspiratingNozzle: { pose: FORWARD_POSE, target: [0, 6, 0], viewHeight: 260 },
  horn: { pose: FORWARD_POSE, target: [0, 46, 0], viewHeight: 370 },
  sprayWand: { pose: FORWARD_POSE, target: [0, 24, 0], viewHeight: 300 },
  cupWand: { pose: RAISED_POSE, target: [-30, -120, 0], viewHeight: 1220 },
};

export async function renderHeldOutlet(studio, model) {
  const { pose, target, viewHeight } = SHOT_BY_OUTLET_TYPE[DESIGN_BY_MODEL_ID[model.id].outlet.type];
  const { size, hosePoints, rotationDegrees } = pose;
  const view = { ...size, target, viewHeight, elevationDegrees: 0, fieldOfViewDegrees: 34 };
  await studio.loadSubject({ subjectType: 'heldOutlet', model, hosePoints, rotationDegrees });
  const png = await renderSupersampled(studio, view);
  const { outlet: tip } = await studio.projectAnchors(view);
  const rect = await findAlphaBounds(png);
  const heldOutlet = {
    source: await writeImage(cropImage(png, rect), `${model.framePrefix}/held_outlet.webp`),
    width: rect.width,
    height: rect.height,
    tip: {
      x: roundFraction((tip.x * view.width - rect.x) / rect.width),
      y: roundFraction((tip.y * view.height - rect.y) / rect.height),
    },
  };
  return { heldOutlet };
}

/** Renders the valve head and its pin with one camera. Drawn under `body`, the pin sits in its hole. */
export async function renderHeldValve(studio, model) {
  const targetY = DESIGN_BY_MODEL_ID[model.id].cylinder.height + 56;
  const view = {
    width: 400,
    height: 400,
    target: [24, targetY, 0],
    viewHeight: 132,
    yawDegrees: 52,
    elevationDegrees: 4,
  };
  const renderValveParts = async (partIds, fileName) => {
    await studio.loadSubject({ model, partIds, hasTamperSeal: false });
    return writeImage(sharp(await renderSupersampled(studio, view)), fileName);
  };
  return {
    body: await renderValveParts(['valve', 'lever', 'handle', 'gauge'], 'held_valve_body.webp'),
    pin: await renderValveParts(['pin'], 'held_valve_pin.webp'),
  };
}
