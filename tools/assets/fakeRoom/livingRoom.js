import { createAreaLight, toLinearColor } from '../rooms/modeling/lights.js';
import {
  createFabric,
  createLamp,
  createMaterial,
  createPicture,
  createWood,
  materials,
} from '../rooms/modeling/materials.js';
import {
  ALONG_Z,
  FACE_UP,
  QUARTER_TURN,
  createBox,
  createCylinder,
  createDecal,
  createGroup,
  createPlate,
  createRevolution,
  mirrorItem,
  repeatItem,
} from '../rooms/modeling/shapes.js';
import { createSvg, drawCircle, drawRectangle, textures } from '../rooms/modeling/textures.js';
import { createWindow } from '../rooms/props/room.js';
import { skyView } from '../rooms/props/windowViews.js';
import { createBookcase, createPottedPlant } from '../rooms/scenes/office/bookcase.js';
import { createDesk } from '../rooms/scenes/office/desk.js';

/** In meters. The room is centered on the origin, and the virtual camera starts there, facing the front wall at -z. */
export const ROOM_SIZE = { width: 4.4, depth: 8.4, height: 2.7 };

const oakFloor = createMaterial('#a9835c', { roughness: 0.42, texture: textures.planks, textureSize: 2 });
const plaster = createMaterial('#d8d0c2', { roughness: 0.8 });
const accentPlaster = createMaterial('#8fa39a', { roughness: 0.8 });
const walnut = createWood('#8a5e3c');
const upholstery = createFabric('#3f5a74');

function createSofa(position) {
  const soft = { bevel: 0.05 };
  return createGroup({ position }, [
    mirrorItem((side) => mirrorItem((end) => createCylinder(walnut, 0.025, 0.12, [side * 0.82, 0, end * 0.32]))),
    createBox(upholstery, [1.8, 0.18, 0.8], [0, 0.12, 0], { bevel: 0.02 }),
    createBox(upholstery, [1.8, 0.6, 0.14], [0, 0.2, -0.34], soft),
    mirrorItem((side) => [
      createBox(upholstery, [0.16, 0.48, 0.82], [side * 0.86, 0.12, 0], soft),
      createBox(upholstery, [0.77, 0.15, 0.68], [side * 0.39, 0.3, 0.08], soft),
      createBox(upholstery, [0.76, 0.44, 0.16], [side * 0.39, 0.44, -0.17], { ...soft, rotation: [-0.18, 0, 0] }),
      createBox(createFabric(side < 0 ? '#d9a441' : '#ddd3c0'), [0.36, 0.34, 0.11], [side * 0.56, 0.45, 0.04], {
        ...soft,
        rotation: [-0.35, side * -0.35, 0],
      }),
    ]),
  ]);
}

function createFloorLamp(position) {
  return createGroup({ position }, [
    createCylinder(materials.black, 0.14, 0.02),
    createCylinder(materials.brass, 0.011, 1.3),
    createRevolution(createLamp('#ffd9a3', 1.3), [
      [0.19, 1.22],
      [0.14, 1.5],
    ]),
  ]);
}

function createPrint(circleColor, bandColor, position) {
  const artwork = createSvg(300, 400, [
    drawRectangle(0, 0, 300, 400, '#ece5d6'),
    drawCircle(150, 170, 84, circleColor),
    drawRectangle(40, 220, 220, 130, bandColor),
  ]);
  return createGroup({ position }, [
    createPlate(walnut, [0.4, 0.52, 0.025]),
    createDecal(createPicture(artwork), [0.36, 0.48], [0, 0, 0.026]),
  ]);
}

function createSideboard(position) {
  return createGroup({ position }, [
    mirrorItem((side) => createCylinder(materials.black, 0.015, 0.16, [side * 0.7, 0, 0.13])),
    createBox(walnut, [1.56, 0.56, 0.38], [0, 0.16, 0]),
    repeatItem(3, (index) => createPlate(materials.white, [0.49, 0.51, 0.015], [(index - 1) * 0.505, 0.44, 0.19])),
    createPottedPlant([0.5, 0.72, 0], 1.1),
  ]);
}

function createDoor(position) {
  return createGroup({ position }, [
    createPlate(materials.white, [1.04, 2.12, 0.02], [0, 1.06, 0]),
    createPlate(walnut, [0.88, 2.03, 0.03], [0, 1.02, 0]),
    createCylinder(materials.steel, 0.028, 0.08, [0.36, 1, 0], ALONG_Z),
  ]);
}

/** A wall `distance` meters from the origin. The positions of `furnishings` have the wall at z = 0, facing +z. */
function createWall({ material, length, distance, yaw }, furnishings) {
  return createGroup({ yaw }, [
    createGroup({ position: [0, 0, -distance] }, [
      createDecal(material, [length, ROOM_SIZE.height], [0, ROOM_SIZE.height / 2, 0]),
      createPlate(materials.white, [length, 0.1, 0.015], [0, 0.05, 0]),
      furnishings,
    ]),
  ]);
}

export function createLivingRoom() {
  const endWall = { material: plaster, length: ROOM_SIZE.width, distance: ROOM_SIZE.depth / 2 };
  const sideWall = { material: plaster, length: ROOM_SIZE.depth, distance: ROOM_SIZE.width / 2 };
  const window = { view: skyView, frameMaterial: materials.white, size: [1.8, 1.3], columnCount: 3, rowCount: 2 };

  return createGroup({}, [
    createDecal(oakFloor, [ROOM_SIZE.width, ROOM_SIZE.depth], [0, 0, 0], FACE_UP),
    createWall({ ...endWall, material: accentPlaster, yaw: 0 }, [
      createSofa([-0.15, 0, 0.46]),
      createPrint('#d9763f', '#3f5a74', [-0.42, 1.32, 0]),
      createPrint('#d9a441', '#56705f', [0.12, 1.32, 0]),
      createFloorLamp([-1.35, 0, 0.3]),
      createPottedPlant([1.15, 0, 0.45], 2.6),
    ]),
    createWall({ ...sideWall, yaw: QUARTER_TURN }, [createWindow(window, [2.2, 1.6, 0]), createDesk([-1.2, 0, 0.37])]),
    createWall({ ...sideWall, yaw: -QUARTER_TURN }, [
      createBookcase([-3.2, 0, 0.18]),
      createSideboard([-1.5, 0, 0.21]),
      createPrint('#3f5a74', '#d9763f', [-1.7, 1.4, 0]),
    ]),
    createWall({ ...endWall, yaw: 2 * QUARTER_TURN }, [createDoor([0, 0, 0])]),
  ]);
}

export const ambientColor = toLinearColor('#f4f4f8', 0.32);

export const lights = [
  createAreaLight({ position: [-2, 1.6, -2.2], target: [0, 0.3, -2.4], size: [1.6, 1.1], color: '#e4eeff', power: 34 }),
  createAreaLight({ position: [0.3, 2.65, -2.4], target: [0.2, 0, -2.6], size: [1, 1], color: '#ffe2bd', power: 16 }),
  createAreaLight({ position: [0, 2.65, 1.8], target: [0, 0, 2], size: [1, 1], color: '#ffe2bd', power: 26 }),
];
