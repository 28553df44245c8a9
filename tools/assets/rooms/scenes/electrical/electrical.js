import { createAreaLight, createFireLights, toLinearColor } from '../../modeling/lights.js';
import { materials } from '../../modeling/materials.js';
import {
  ALONG_X,
  QUARTER_TURN,
  createBox,
  createCylinder,
  createGroup,
  createPlate,
  createRing,
  createTube,
  mirrorItem,
  repeatItem,
} from '../../modeling/shapes.js';
import { createCardboardBox } from '../../props/clutter.js';
import { createBlockWall, createConcreteFloor, createHazardTape, createRoomShell } from '../../props/room.js';
import { createPowerUnit, powerUnitFuel } from './powerUnit.js';
import { createSwitchgear } from './switchgear.js';

const WALL_Z = -1.9;
const BOXES_POSITION = [-0.62, 0, -0.35];
const REEL_POSITION = [0.52, 0, -0.5];
const REEL_HEIGHT = 0.42;

function createCableReel(position) {
  return createGroup({ position }, [
    [0, REEL_HEIGHT - 0.03].map((y) => createCylinder(materials.wood, 0.24, 0.03, [0, y, 0])),
    repeatItem(14, (index) =>
      createRing(materials.orange, 0.185, 0.0135, [0, 0.043 + index * 0.0257, 0], [0.02, 0, 0.02]),
    ),
    createCylinder(materials.char, 0.035, 0.001, [0, REEL_HEIGHT, 0]),
    repeatItem(4, (index) =>
      createCylinder(materials.darkSteel, 0.012, 0.008, [
        0.12 * Math.cos(index * QUARTER_TURN),
        REEL_HEIGHT,
        0.12 * Math.sin(index * QUARTER_TURN),
      ]),
    ),
  ]);
}

function createCableTray(position) {
  const cableMaterials = [materials.orange, materials.black, materials.blue, materials.black, materials.yellow];
  return createGroup({ position }, [
    mirrorItem((side) => createPlate(materials.galvanized, [6, 0.025, 0.07], [0, side * 0.11, 0])),
    repeatItem(24, (index) => createPlate(materials.galvanized, [0.025, 0.22, 0.062], [index * 0.25 - 3, 0, 0])),
    cableMaterials.map((material, index) =>
      createCylinder(material, 0.016, 6, [-3, (index - 2) * 0.036, 0.06], ALONG_X),
    ),
  ]);
}

function createFloorCables() {
  const onFloor = (points) => points.map(([x, z]) => [x, 0.016, z]);
  return [
    createTube(materials.rubber, 0.016, [
      [-0.24, 0.2, 0.05],
      [-0.33, 0.13, 0.06],
      ...onFloor([
        [-0.42, 0.16],
        [-0.62, 0.3],
        [-0.95, 0.1],
        [-1.05, -0.6],
        [-1, -1.5],
      ]),
    ]),
    createTube(materials.rubber, 0.016, [
      [0.24, 0.2, 0.05],
      [0.33, 0.13, 0.06],
      ...onFloor([
        [0.44, 0.12],
        [0.7, 0.1],
        [0.95, -0.4],
        [0.7, -1.5],
      ]),
    ]),
    createTube(materials.orange, 0.011, [
      [0.68, 0.06, -0.42],
      ...onFloor([
        [0.72, -0.2],
        [0.62, 0.3],
        [0.4, 0.62],
        [0.52, 1],
        [1, 1.3],
      ]),
    ]),
  ];
}

function createFurnishings() {
  return [
    createRoomShell({
      floorMaterial: createConcreteFloor('#7c8488', 0.32),
      wallMaterial: createBlockWall('#6f8294'),
      wallZ: WALL_Z,
    }),
    createSwitchgear(7, [-2.2, 0, WALL_Z]),
    createCableTray([0, 2.1, WALL_Z + 0.16]),
    createBox(materials.rubber, [6, 0.008, 0.5], [0, 0, WALL_Z + 0.7], { bevel: 0 }),
    createHazardTape(6, [0, 0, WALL_Z + 1]),
    createHazardTape(6, [0, 0, 0.5]),
    createGroup({ position: BOXES_POSITION }, [
      createCardboardBox([0.4, 0.3, 0.34], [0, 0, 0], 0.3),
      createCardboardBox([0.32, 0.22, 0.28], [0, 0.3, 0], 0.05),
    ]),
    createCableReel(REEL_POSITION),
    createFloorCables(),
  ];
}

export const electrical = {
  name: 'electrical',
  fuel: powerUnitFuel,
  viewpoint: { position: [0.45, 1.45, 2.3], targetY: 1 },
  createBurningObject: createPowerUnit,
  createFurnishings,
  spreadTargets: [
    { position: [BOXES_POSITION[0], 0.52, BOXES_POSITION[2]], width: 0.32 },
    { position: [REEL_POSITION[0], REEL_HEIGHT, REEL_POSITION[2]], width: 0.38 },
  ],
  ambientColor: toLinearColor('#a4c2f0', 0.2),
  lights: [
    createAreaLight({ position: [-1, 2.7, 1.3], target: [0, 0.3, 0], size: [1.2, 0.8], color: '#d6e6ff', power: 40 }),
    createAreaLight({
      position: [-0.3, 2.8, -0.7],
      target: [-0.3, 0.8, -1.4],
      size: [2, 0.2],
      color: '#a8ccff',
      power: 16,
    }),
    createAreaLight({ position: [2.2, 1, 1.6], target: [0, 0.4, 0], size: [0.8, 1.6], color: '#cfe0ff', power: 10 }),
    ...createFireLights(powerUnitFuel, { power: 62 }),
  ],
};
