// The four wordless PASS pictures: a render of the model between two SVG layers.
import sharp from 'sharp';
import { createSvg, renderSupersampled, writeImage } from './images.js';
import { DESIGN_BY_MODEL_ID } from './scene/designs.js';
import { DEFINITIONS, drawAimLine, drawArrow, drawBackdrop, drawFire, drawSpray } from './stepDrawings.js';

const PICTURE_SIZE = { width: 960, height: 720 };
const VALVE_HEAD_PART_IDS = ['cylinder', 'label', 'hose', 'valve', 'lever', 'handle', 'gauge'];
const FIRE_BASE = { x: 690, y: 530 };

function toPixels({ x, y }) {
  return { x: x * PICTURE_SIZE.width, y: y * PICTURE_SIZE.height };
}

function writePicture(stepId, { png, underlay = '', overlay }) {
  const image = sharp(createSvg(PICTURE_SIZE, DEFINITIONS + drawBackdrop() + underlay)).composite([
    { input: png },
    { input: createSvg(PICTURE_SIZE, DEFINITIONS + overlay) },
  ]);
  return writeImage(image, `step_${stepId}.webp`);
}

/** Returns the view of a close-up of the valve, and `projectValvePoint`, which maps a valve point to pixels. */
function createValveCloseUp(studio, model, { targetX, yawDegrees }) {
  const neckY = DESIGN_BY_MODEL_ID[model.id].cylinder.height;
  const view = { ...PICTURE_SIZE, target: [targetX, neckY + 48, 0], viewHeight: 205, yawDegrees };
  const projectValvePoint = async (x, y, z) => toPixels(await studio.projectPoint(view, [x, neckY + y, z]));
  return { view, projectValvePoint };
}

async function renderPull(studio, model) {
  await studio.loadSubject({ model, hasTamperSeal: false, pinPullDistance: 62 });
  const { view, projectValvePoint } = createValveCloseUp(studio, model, { targetX: 52, yawDegrees: 56 });
  const arrow = { start: await projectValvePoint(24, 63, 112), end: await projectValvePoint(24, 63, 162) };
  return writePicture('pull', { png: await renderSupersampled(studio, view), overlay: drawArrow(arrow) });
}

async function renderSqueeze(studio, model) {
  await studio.loadSubject({ model, partIds: VALVE_HEAD_PART_IDS });
  const { view, projectValvePoint } = createValveCloseUp(studio, model, { targetX: 26, yawDegrees: 10 });
  const downArrow = { start: await projectValvePoint(89, 137, 0), end: await projectValvePoint(94, 115, 0) };
  const upArrow = { start: await projectValvePoint(86, -12, 0), end: await projectValvePoint(92, 15, 0) };
  const overlay = drawArrow(downArrow) + drawArrow(upArrow);
  return writePicture('squeeze', { png: await renderSupersampled(studio, view), overlay });
}

async function renderAimAndSweep(studio, model) {
  const hosePoints = [
    [0, -20, 0],
    [0, -70, 0],
    [20, -110, 0],
    [90, -150, 0],
  ];
  await studio.loadSubject({ subjectType: 'heldOutlet', model, hosePoints, rotationDegrees: [0, 0, -118] });
  const view = { ...PICTURE_SIZE, target: [165, -62, 0], viewHeight: 350, elevationDegrees: 0 };
  const png = await renderSupersampled(studio, view);
  const tip = toPixels((await studio.projectAnchors(view)).outlet);
  const sweepArrow = drawArrow({
    start: { x: FIRE_BASE.x - 200, y: FIRE_BASE.y + 104 },
    bend: { x: FIRE_BASE.x, y: FIRE_BASE.y + 166 },
    end: { x: FIRE_BASE.x + 200, y: FIRE_BASE.y + 104 },
    isDoubleHeaded: true,
  });
  return {
    aim: await writePicture('aim', { png, underlay: drawFire(FIRE_BASE, 1.1), overlay: drawAimLine(tip, FIRE_BASE) }),
    sweep: await writePicture('sweep', {
      png,
      underlay: drawFire(FIRE_BASE, 0.75) + drawSpray(tip, FIRE_BASE),
      overlay: sweepArrow,
    }),
  };
}

export async function renderStepPictures(studio, model) {
  return {
    pull: await renderPull(studio, model),
    squeeze: await renderSqueeze(studio, model),
    ...(await renderAimAndSweep(studio, model)),
  };
}
