import { createLamp, createMaterial, createPicture, materials } from '../modeling/materials.js';
import {
  ALONG_X,
  FACE_UP,
  createBox,
  createCylinder,
  createDecal,
  createGroup,
  createPlate,
  repeatItem,
} from '../modeling/shapes.js';
import { createSvg, drawLine, drawRectangle, textures } from '../modeling/textures.js';

const ROOM_SIZE = 9;
const WALL_HEIGHT = 4.5;

/** A floor and a back wall at `wallZ`. There is no ceiling, so ambient light enters from above and behind. */
export function createRoomShell({ floorMaterial, wallMaterial, wallZ }) {
  return [
    createDecal(floorMaterial, [ROOM_SIZE, ROOM_SIZE], [0, 0, wallZ + ROOM_SIZE / 2], FACE_UP),
    createDecal(wallMaterial, [ROOM_SIZE, WALL_HEIGHT], [0, WALL_HEIGHT / 2, wallZ]),
  ];
}

/** A band of paint or a baseboard along the back wall, from `bottomY` to `topY`. */
export function createWallBand(material, { bottomY = 0, topY, wallZ, depth = 0.002 }) {
  return createBox(material, [ROOM_SIZE, topY - bottomY, depth], [0, bottomY, wallZ + depth / 2], { bevel: 0 });
}

export function createConcreteFloor(color, roughness) {
  return createMaterial(color, { roughness, texture: textures.concrete, textureSize: 2 });
}

export function createBlockWall(color) {
  return createMaterial(color, { roughness: 0.55, texture: textures.blocks, textureSize: 1.6, bumpHeight: 0.003 });
}

const hazardStripes = createPicture(
  createSvg(256, 256, [
    drawRectangle(0, 0, 256, 256, '#dcae1e'),
    drawLine('M-64 64L64 -64M-64 320L320 -64M192 320L320 192', '#1c1c1e', 90),
  ]),
  { textureSize: 0.16 },
);

/** Yellow and black floor tape along x, centered on `position`. */
export function createHazardTape(length, position, yaw = 0) {
  return createBox(hazardStripes, [length, 0.001, 0.075], position, { bevel: 0, rotation: [0, yaw, 0] });
}

/** A window that faces +z and shows the backlit picture `view`. */
export function createWindow({ view, frameMaterial, size: [width, height], columnCount, rowCount }, position) {
  return createGroup({ position }, [
    createDecal(view, [width, height], [0, 0, 0.004]),
    repeatItem(columnCount + 1, (index) =>
      createPlate(frameMaterial, [0.03, height, 0.04], [(index / columnCount - 0.5) * width, 0, 0]),
    ),
    repeatItem(rowCount + 1, (index) =>
      createPlate(frameMaterial, [width + 0.03, 0.03, 0.041], [0, (index / rowCount - 0.5) * height, 0]),
    ),
    createBox(frameMaterial, [width + 0.12, 0.03, 0.13], [0, -height / 2 - 0.035, 0.05]),
  ]);
}

/** A fluorescent wall fitting along x. It glows, but an area light has to provide its illumination. */
export function createStripLight(length, position) {
  return createGroup({ position }, [
    createPlate(materials.darkSteel, [length + 0.06, 0.02, 0.13], [0, 0.035, 0]),
    createCylinder(createLamp('#e2f0ff', 6), 0.017, length, [-length / 2, 0, 0.08], ALONG_X),
  ]);
}
