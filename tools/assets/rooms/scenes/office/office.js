import { createAreaLight, createFireLights, toLinearColor } from '../../modeling/lights.js';
import { createMaterial, createPaint, materials } from '../../modeling/materials.js';
import {
  ALONG_Z,
  createBox,
  createCylinder,
  createGroup,
  createPlate,
  createRing,
  repeatItem,
} from '../../modeling/shapes.js';
import { textures } from '../../modeling/textures.js';
import { createCardboardBox, createPaperBall, createPaperStack } from '../../props/clutter.js';
import { createRoomShell, createWallBand, createWindow } from '../../props/room.js';
import { cityView } from '../../props/windowViews.js';
import { createBookcase } from './bookcase.js';
import { createOfficeChair } from './chair.js';
import { DESK_HEIGHT, createDesk } from './desk.js';
import { binFuel, createWasteBin } from './wasteBin.js';

const WALL_Z = -1.5;
const PAPERS_POSITION = [-0.62, DESK_HEIGHT, -0.9];
const BOXES_POSITION = [0.4, 0, -0.5];

const floorMaterial = createMaterial('#b08f6c', { roughness: 0.27, texture: textures.planks, textureSize: 2.2 });

function createClockMark(angle, size, distance) {
  return createGroup({ rotation: [0, 0, -angle] }, [
    createPlate(materials.black, [...size, 0.002], [0, distance, 0.021]),
  ]);
}

function createClock(position) {
  return createGroup({ position }, [
    createCylinder(materials.white, 0.12, 0.02, [0, 0, 0], ALONG_Z),
    createRing(materials.black, 0.122, 0.011, [0, 0, 0.02], ALONG_Z),
    repeatItem(12, (hour) => createClockMark((hour * Math.PI) / 6, [0.005, 0.018], 0.095)),
    createClockMark(3.75, [0.009, 0.07], 0.026),
    createClockMark(1, [0.006, 0.1], 0.038),
  ]);
}

function createBlind(position) {
  return createGroup(
    { position },
    repeatItem(14, (index) =>
      createBox(materials.white, [1.3, 0.003, 0.038], [0, -index * 0.036, 0], { bevel: 0, rotation: [0.6, 0, 0] }),
    ),
  );
}

function createFurnishings() {
  return [
    createRoomShell({ floorMaterial, wallMaterial: createPaint('#5f8294', 0.6), wallZ: WALL_Z }),
    createWallBand(materials.white, { topY: 0.1, wallZ: WALL_Z, depth: 0.016 }),
    createWindow({ view: cityView, frameMaterial: materials.white, size: [1.3, 1.1], columnCount: 2, rowCount: 1 }, [
      -1.05,
      1.78,
      WALL_Z,
    ]),
    createBlind([-1.05, 2.33, WALL_Z + 0.07]),
    createClock([-0.06, 1.62, WALL_Z]),
    createDesk([-0.98, 0, WALL_Z + 0.4]),
    createPaperStack(9, PAPERS_POSITION),
    createOfficeChair([-0.72, 0, -0.2], 1.15),
    createBookcase([0.5, 0, WALL_Z + 0.18]),
    createGroup({ position: BOXES_POSITION }, [
      createCardboardBox([0.4, 0.28, 0.34], [0.02, 0, 0], -0.1),
      createCardboardBox([0.33, 0.22, 0.28], [0, 0.28, 0], 0.2),
    ]),
    createPaperBall(materials.paper, 0.045, [-0.3, 0, 0.3]),
    createPaperBall(materials.paper, 0.05, [0.34, 0, 0.14]),
    createPaperBall(materials.yellow, 0.034, [0.47, 0, 0.26]),
  ];
}

export const office = {
  name: 'office',
  fuel: binFuel,
  viewpoint: { position: [0.5, 1.5, 2.05], targetY: 0.95 },
  createBurningObject: createWasteBin,
  createFurnishings,
  spreadTargets: [
    { position: [PAPERS_POSITION[0], DESK_HEIGHT + 0.04, PAPERS_POSITION[2]], width: 0.32 },
    { position: [BOXES_POSITION[0], 0.5, BOXES_POSITION[2]], width: 0.33 },
  ],
  ambientColor: toLinearColor('#b4caf0', 0.26),
  lights: [
    createAreaLight({
      position: [-1.3, 2.7, 1],
      target: [0, 0.4, -0.4],
      size: [1.2, 1.2],
      color: '#d6e6ff',
      power: 46,
    }),
    createAreaLight({
      position: [-1.05, 1.7, WALL_Z + 0.2],
      target: [0, 0, 1],
      size: [1, 0.5],
      color: '#8fb8ff',
      power: 7,
    }),
    createAreaLight({ position: [2.2, 1.2, 1.3], target: [0, 0.5, 0], size: [0.8, 1.8], color: '#cfe0ff', power: 10 }),
    ...createFireLights(binFuel, { power: 44 }),
  ],
};
