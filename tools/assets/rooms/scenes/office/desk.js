import { createLamp, createPicture, materials } from '../../modeling/materials.js';
import {
  ALONG_Z,
  createBox,
  createCylinder,
  createDecal,
  createEllipsoid,
  createGroup,
  createPlate,
  createRevolution,
  createRing,
  createTube,
  mirrorItem,
  repeatItem,
} from '../../modeling/shapes.js';
import { createSvg, drawLine, drawRectangle } from '../../modeling/textures.js';

export const DESK_HEIGHT = 0.73;

const dashboard = createPicture(
  createSvg(480, 280, [
    drawRectangle(0, 0, 480, 280, '#16294a'),
    drawRectangle(0, 0, 480, 22, '#2f7fd6'),
    repeatItem(7, (index) => drawRectangle(14, 44 + index * 26, 58 - (index % 3) * 10, 8, '#7088aa', 4)),
    repeatItem(3, (index) => [
      drawRectangle(104 + index * 122, 36, 112, 56, '#2b4468', 7),
      drawRectangle(116 + index * 122, 52, 54, 14, '#d5e6fa', 4),
    ]),
    [40, 62, 50, 85, 72, 104, 92, 128].map((height, index) =>
      drawRectangle(108 + index * 27, 254 - height, 18, height, '#4aa8f0', 3),
    ),
    drawLine('M400 135A48 48 0 1 1 352 183', '#55e0b8', 20),
  ]),
  { emission: 1.2 },
);

function createMonitor(position, yaw) {
  return createGroup({ position, yaw }, [
    createBox(materials.steel, [0.2, 0.01, 0.15]),
    createBox(materials.steel, [0.05, 0.2, 0.015], [0, 0, -0.03]),
    createPlate(materials.black, [0.54, 0.325, 0.02], [0, 0.28, -0.02], { bevel: 0.006 }),
    createDecal(dashboard, [0.52, 0.3], [0, 0.283, 0.001]),
    createPlate(materials.yellow, [0.045, 0.045, 0.001], [0.22, 0.105, 0.002], { rotation: [0, 0, 0.1] }),
  ]);
}

function createKeyboard(position) {
  return createGroup({ position, yaw: 0.06 }, [
    createBox(materials.darkSteel, [0.36, 0.01, 0.12]),
    repeatItem(56, (index) =>
      createBox(
        materials.white,
        [0.02, 0.006, 0.021],
        [(index % 14) * 0.0245 - 0.16, 0.01, Math.floor(index / 14) * 0.027 - 0.04],
        { bevel: 0 },
      ),
    ),
    createEllipsoid(materials.white, [0.028, 0.02, 0.046], [0.25, 0.006, 0]),
  ]);
}

function createMug(position) {
  return createGroup({ position }, [
    createRevolution(materials.red, [
      [0, 0],
      [0.036, 0],
      [0.04, 0.09],
      [0.035, 0.09],
      [0.033, 0.02],
      [0, 0.02],
    ]),
    createRing(materials.red, 0.025, 0.006, [0.046, 0.047, 0], ALONG_Z),
  ]);
}

function createDeskLamp(position) {
  return createGroup({ position }, [
    createCylinder(materials.black, 0.07, 0.018),
    createTube(materials.brass, 0.006, [
      [0, 0, 0],
      [0.03, 0.25, 0],
      [-0.02, 0.42, 0.03],
      [-0.12, 0.44, 0.08],
    ]),
    createGroup({ position: [-0.15, 0.35, 0.1], rotation: [-0.3, 0, -0.25] }, [
      createRevolution(materials.black, [
        [0.075, 0],
        [0.06, 0.055],
        [0.025, 0.09],
        [0, 0.1],
      ]),
      createEllipsoid(createLamp('#ffe6bd'), [0.05, 0.02, 0.05], [0, 0.005, 0]),
    ]),
  ]);
}

function createDrawerUnit(position) {
  return createGroup({ position }, [
    createBox(materials.white, [0.4, 0.64, 0.52], [0, 0.03, 0]),
    repeatItem(3, (index) => [
      createPlate(materials.white, [0.385, 0.195, 0.018], [0, 0.14 + index * 0.207, 0.26], { bevel: 0.004 }),
      createPlate(materials.darkSteel, [0.16, 0.012, 0.024], [0, 0.19 + index * 0.207, 0.275], { bevel: 0.004 }),
    ]),
  ]);
}

/** A desk with a computer. `position` is on the floor below the middle of the desktop. */
export function createDesk(position) {
  return createGroup({ position }, [
    createBox(materials.wood, [1.5, 0.035, 0.7], [0, DESK_HEIGHT - 0.035, 0], { bevel: 0.006 }),
    mirrorItem((side) =>
      mirrorItem((end) => createBox(materials.black, [0.035, DESK_HEIGHT - 0.03, 0.035], [side * 0.71, 0, end * 0.31])),
    ),
    createDrawerUnit([0.47, 0, 0.03]),
    createGroup({ position: [0, DESK_HEIGHT, 0] }, [
      createMonitor([0.05, 0, -0.16], 0.22),
      createKeyboard([-0.02, 0, 0.14]),
      createMug([0.42, 0, -0.06]),
      createDeskLamp([0.66, 0, -0.22]),
    ]),
  ]);
}
