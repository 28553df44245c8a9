import { Box3 } from 'three';
import { createAreaLight, toLinearColor } from './modeling/lights.js';
import { createMaterial } from './modeling/materials.js';
import { FACE_UP, createDecal, createGroup } from './modeling/shapes.js';
import { createCamera } from './rendering/camera.js';
import { traceScene } from './rendering/traceScene.js';

const FUEL_WIDTH_PIXELS = 420;
/** The space around the object that holds its contact shadow, in fire widths. */
const SHADOW_MARGIN = 0.24;

// Neutral light from above suits any real room. The two side lights put highlights on metal.
const AMBIENT_COLOR = toLinearColor('#fff', 0.22);
const LIGHTS = [
  createAreaLight({ position: [-0.3, 3.4, 0.6], target: [0, 0, 0], size: [1.6, 1.6], color: '#fff', power: 32 }),
  createAreaLight({ position: [-1.1, 0.6, 1.1], target: [0, 0.6, 0], size: [0.45, 1.2], color: '#fff', power: 4.5 }),
  createAreaLight({ position: [1.2, 0.5, 0.5], target: [0, 0.5, 0], size: [0.3, 1], color: '#fff', power: 2 }),
];
const shadowCatcher = createMaterial('#777', { roughness: 1, isShadowCatcher: true });

/** Returns the smallest frame that holds the object and its shadow, with the fuel centered horizontally. */
function fitFrame(room) {
  const unitFrame = { width: 1, height: 1, subjectY: 0, subjectWidth: 1 };
  const { projectPoint } = createCamera(room.viewpoint, room.fuel, unitFrame);
  const { min, max } = new Box3().setFromObject(createGroup({}, room.createBurningObject()), true);
  const corners = [min.y, max.y].flatMap((y) =>
    [min.z, max.z].flatMap((z) => [projectPoint([min.x, y, z]), projectPoint([max.x, y, z])]),
  );
  const width = 2 * (Math.max(...corners.map(({ x }) => Math.abs(x - 0.5))) + SHADOW_MARGIN);
  const top = Math.min(...corners.map(({ y }) => y)) - SHADOW_MARGIN;
  const height = Math.max(...corners.map(({ y }) => y)) + SHADOW_MARGIN - top;
  return {
    width: Math.round(width * FUEL_WIDTH_PIXELS),
    height: Math.round(height * FUEL_WIDTH_PIXELS),
    sampleCount: 10,
    isTransparent: true,
    subjectY: -top / height,
    subjectWidth: 1 / width,
  };
}

/** Returns the size of the object's picture, and where the fuel and the floor below it are, as fractions of it. */
export function getObjectGeometry(room) {
  const frame = fitFrame(room);
  return {
    width: frame.width,
    height: frame.height,
    fuelCenter: { x: 0.5, y: frame.subjectY },
    fuelWidth: frame.subjectWidth,
    floorY: createCamera(room.viewpoint, room.fuel, frame).projectPoint([0, 0, 0]).y,
    fuelWidthMeters: room.fuel.width,
  };
}

export function traceBurningObject(room) {
  const frame = fitFrame(room);
  return traceScene({
    model: createGroup({}, [room.createBurningObject(), createDecal(shadowCatcher, [8, 8], [0, 0, 0], FACE_UP)]),
    lights: LIGHTS,
    ambientColor: AMBIENT_COLOR,
    camera: createCamera(room.viewpoint, room.fuel, frame),
    frame,
  });
}
