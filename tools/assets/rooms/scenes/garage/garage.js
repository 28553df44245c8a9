import { createAreaLight, createFireLights, toLinearColor } from '../../modeling/lights.js';
import { createFabric, materials } from '../../modeling/materials.js';
import {
  QUARTER_TURN,
  createBox,
  createCylinder,
  createExtrusion,
  createGroup,
  createTube,
  mirrorItem,
  repeatItem,
} from '../../modeling/shapes.js';
import { createBottle, createCardboardBox, createRag, createTin } from '../../props/clutter.js';
import {
  createBlockWall,
  createConcreteFloor,
  createHazardTape,
  createRoomShell,
  createStripLight,
  createWallBand,
  createWindow,
} from '../../props/room.js';
import { skyView } from '../../props/windowViews.js';
import {
  TIRE_WIDTH,
  createDrain,
  createTire,
  createToolBoard,
  createToolChest,
  createWrench,
} from '../../props/workshop.js';
import { createCar } from './car.js';
import { createFuelTray, trayFuel } from './fuelTray.js';

const WALL_Z = -3.6;
const TIRES_POSITION = [0.76, 0, -0.72];
const BOXES_POSITION = [-0.68, 0, -0.22];

const shopRag = createFabric('#b8443a');

function createFuelCan(position, yaw) {
  return createGroup({ position, yaw }, [
    createExtrusion(
      materials.red,
      [
        [-0.13, 0.02],
        [0.13, 0.02],
        [0.13, 0.27],
        [-0.06, 0.27],
        [-0.13, 0.21],
      ],
      0.11,
      [0, 0, 0],
      { bevel: 0.02 },
    ),
    mirrorItem((side) =>
      createTube(materials.red, 0.008, [
        [side * 0.09, 0.05, 0.073],
        [-side * 0.09, 0.22, 0.073],
      ]),
    ),
    createTube(materials.red, 0.012, [
      [-0.03, 0.28, 0],
      [-0.01, 0.335, 0],
      [0.1, 0.335, 0],
      [0.125, 0.28, 0],
    ]),
    createCylinder(materials.black, 0.028, 0.035, [-0.105, 0.25, 0], [0, 0, 0.7]),
    createTube(materials.yellow, 0.012, [
      [-0.11, 0.26, 0],
      [-0.17, 0.33, 0],
      [-0.24, 0.36, 0],
    ]),
  ]);
}

function createSupplyShelf(position) {
  const labelMaterials = [materials.blue, materials.yellow, materials.red, materials.green];
  return createGroup({ position }, [
    createBox(materials.wood, [1.5, 0.03, 0.26], [0, -0.03, 0.13]),
    repeatItem(4, (index) =>
      createTin(labelMaterials[index], 0.08, 0.19 - (index % 2) * 0.04, [index * 0.19 - 0.62, 0, 0.14]),
    ),
    repeatItem(3, (index) => createBottle(labelMaterials[3 - index], 0.27, [index * 0.1 + 0.12, 0, 0.16])),
    createCardboardBox([0.28, 0.2, 0.22], [0.56, 0, 0.13]),
  ]);
}

function createWorkbench(position) {
  return createGroup({ position }, [
    createBox(materials.wood, [1.1, 0.05, 0.55], [0, 0.83, 0]),
    createBox(materials.wood, [1.04, 0.025, 0.5], [0, 0.22, 0]),
    mirrorItem((side) =>
      mirrorItem((end) => createBox(materials.darkSteel, [0.05, 0.83, 0.05], [side * 0.5, 0, end * 0.23])),
    ),
    createBox(materials.blue, [0.42, 0.26, 0.36], [-0.2, 0.245, 0.03], { bevel: 0.02 }),
    createTin(materials.yellow, 0.13, 0.3, [0.25, 0.245, 0.05]),
    createBox(materials.red, [0.4, 0.14, 0.18], [0.1, 0.88, 0], { bevel: 0.015 }),
  ]);
}

function createFurnishings() {
  return [
    createRoomShell({
      floorMaterial: createConcreteFloor('#6f7174', 0.32),
      wallMaterial: createBlockWall('#a6aaac'),
      wallZ: WALL_Z,
    }),
    createWallBand(createBlockWall('#46586c'), { topY: 0.95, wallZ: WALL_Z }),
    createWallBand(materials.red, { bottomY: 0.95, topY: 1.01, wallZ: WALL_Z }),
    createWindow({ view: skyView, frameMaterial: materials.castIron, size: [1.5, 0.55], columnCount: 4, rowCount: 1 }, [
      -1.15,
      1.9,
      WALL_Z,
    ]),
    createToolBoard('#a5784a', [0.55, 1.33, WALL_Z]),
    createStripLight(1.1, [0.55, 1.68, WALL_Z]),
    createSupplyShelf([0.6, 1.84, WALL_Z]),
    createWorkbench([0.6, 0, WALL_Z + 0.3]),
    createToolChest(materials.red, [1.12, 0, -2.5], -0.2),
    createFuelCan([0.52, 0, -2.1], -0.1),
    createCar([-0.55, 0, -2.2], 1.05),
    createGroup(
      { position: TIRES_POSITION },
      repeatItem(2, (index) => createTire([index * 0.025, index * TIRE_WIDTH, 0])),
    ),
    createCardboardBox([0.36, 0.24, 0.3], BOXES_POSITION, 0.35),
    createCardboardBox([0.38, 0.32, 0.32], [-0.92, 0, -0.56], 0.15),
    createRag(shopRag, 0.26, [BOXES_POSITION[0], 0.24, BOXES_POSITION[2]]),
    createHazardTape(6, [0, 0, 1.02], 0.32),
    createWrench(0.26, [0.2, 0, 0.45], [-QUARTER_TURN, 0.9, 0]),
    createRag(shopRag, 0.22, [-0.5, 0, 0.32]),
    createDrain([-0.28, 0, 0.68]),
    createTube(
      materials.orange,
      0.009,
      [
        [3.4, -1.2],
        [2.2, -0.2],
        [1.4, -0.1],
        [0.7, 0.2],
        [0.62, 0.6],
        [0.85, 0.7],
        [0.8, 0.45],
        [0.5, 0.7],
        [0.5, 1.1],
        [1, 1.6],
      ].map(([x, z]) => [x, 0.009, z]),
    ),
  ];
}

export const garage = {
  name: 'garage',
  fuel: trayFuel,
  viewpoint: { position: [0.15, 1.1, 2.15], targetY: 0.6 },
  createBurningObject: createFuelTray,
  createFurnishings,
  spreadTargets: [
    { position: [BOXES_POSITION[0], 0.25, BOXES_POSITION[2]], width: 0.36 },
    { position: [TIRES_POSITION[0], 2 * TIRE_WIDTH, TIRES_POSITION[2]], width: 0.46 },
  ],
  ambientColor: toLinearColor('#b4caf0', 0.26),
  lights: [
    createAreaLight({ position: [0.3, 3, 0.2], target: [0, 0, -0.8], size: [2, 0.7], color: '#dce9ff', power: 50 }),
    createAreaLight({
      position: [0.55, 1.66, WALL_Z + 0.2],
      target: [0.55, 0, WALL_Z + 0.1],
      size: [1.1, 0.06],
      color: '#e2f0ff',
      power: 8,
    }),
    createAreaLight({
      position: [-2, 2.6, -0.4],
      target: [-0.8, 0.4, -2.2],
      size: [1.5, 0.8],
      color: '#b4d0ff',
      power: 30,
    }),
    ...createFireLights(trayFuel, { power: 70 }),
  ],
};
