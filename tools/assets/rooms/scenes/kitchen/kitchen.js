import { createAreaLight, createFireLights, toLinearColor } from '../../modeling/lights.js';
import { createFabric, createMaterial, materials } from '../../modeling/materials.js';
import {
  createBox,
  createCylinder,
  createGroup,
  createPlate,
  createTube,
  mirrorItem,
  repeatItem,
} from '../../modeling/shapes.js';
import { textures } from '../../modeling/textures.js';
import { createBottle, createCardboardBox, createTin } from '../../props/clutter.js';
import { createRoomShell } from '../../props/room.js';
import { createCoveredPot, createCuttingBoard, createPlateStack, createUtensilRail } from './cookware.js';
import { createHood } from './hood.js';
import { createRangeWithPan, panFuel } from './range.js';

const WALL_Z = -0.52;
const COUNTER_HEIGHT = 0.9;
const HOOD_HEIGHT = 2.05;
const TOWELS_POSITION = [-0.55, COUNTER_HEIGHT, -0.12];
const BOX_POSITION = [0.55, COUNTER_HEIGHT, -0.12];

const wallMaterial = createMaterial('#33608e', {
  roughness: 0.14,
  texture: textures.wallTiles,
  textureSize: 0.96,
  bumpHeight: 0.003,
});
const floorMaterial = createMaterial('#98928c', {
  roughness: 0.28,
  texture: textures.floorTiles,
  textureSize: 1.2,
  bumpHeight: 0.002,
});
const towelMaterials = [createFabric('#f0ece2'), createFabric('#5b86bd')];

function createCounter(side) {
  return createGroup({ position: [side * 0.825, 0, 0] }, [
    createBox(materials.steel, [0.9, 0.045, 0.82], [0, COUNTER_HEIGHT - 0.045, -0.11], { bevel: 0.01 }),
    createBox(materials.steel, [0.9, 0.09, 0.02], [0, COUNTER_HEIGHT, WALL_Z + 0.012]),
    createBox(materials.darkSteel, [0.88, 0.72, 0.74], [0, 0.14, -0.13]),
    [0.26, 0.5, 0.735].map((y) => [
      createPlate(materials.steel, [0.86, 0.226, 0.025], [0, y, 0.24], { bevel: 0.006 }),
      createPlate(materials.chrome, [0.74, 0.018, 0.035], [0, y + 0.07, 0.26], { bevel: 0.007 }),
    ]),
    mirrorItem((end) => createCylinder(materials.chrome, 0.02, 0.14, [end * 0.39, 0, 0.19])),
  ]);
}

function createShelf(x, y, contents) {
  return createGroup({ position: [x, y, WALL_Z + 0.13] }, [
    createBox(materials.steel, [0.86, 0.026, 0.26], [0, -0.026, 0]),
    mirrorItem((side) =>
      createTube(materials.steel, 0.006, [
        [side * 0.39, -0.12, -0.13],
        [side * 0.39, -0.02, 0.08],
      ]),
    ),
    contents,
  ]);
}

function createShelves() {
  const spiceMaterials = [materials.orange, materials.yellow, materials.green, materials.red];
  return [
    createShelf(-0.85, 1.32, [
      createPlateStack(7, [0.3, 0, 0]),
      spiceMaterials.map((material, index) => createTin(material, 0.033, 0.11, [0.14 - index * 0.075, 0, 0.05])),
    ]),
    createShelf(-0.85, 1.62, [
      createCoveredPot(materials.copper, 0.095, 0.11, [0.28, 0, 0]),
      createCoveredPot(materials.steel, 0.1, 0.16, [0, 0, 0]),
    ]),
    createShelf(0.76, 1.62, [
      createCoveredPot(materials.red, 0.1, 0.1, [-0.27, 0, 0]),
      createCoveredPot(materials.steel, 0.085, 0.15, [0, 0, 0]),
    ]),
  ];
}

function createTowelStack(position) {
  return createGroup(
    { position },
    repeatItem(4, (index) =>
      createBox(towelMaterials[index % 2], [0.23, 0.028, 0.18], [0, index * 0.026, 0], {
        bevel: 0.013,
        rotation: [0, 0.15 - (index % 3) * 0.1, 0],
      }),
    ),
  );
}

function createFurnishings() {
  return [
    createRoomShell({ floorMaterial, wallMaterial, wallZ: WALL_Z }),
    createHood([0, HOOD_HEIGHT, WALL_Z]),
    mirrorItem(createCounter),
    createShelves(),
    createUtensilRail([0.3, 1.52, WALL_Z + 0.045]),
    createTowelStack(TOWELS_POSITION),
    createCuttingBoard([-0.56, COUNTER_HEIGHT, 0.15], 0.1),
    createCoveredPot(materials.steel, 0.12, 0.22, [-0.72, COUNTER_HEIGHT, -0.36]),
    createCardboardBox([0.24, 0.15, 0.2], BOX_POSITION, -0.1),
    createBottle(createMaterial('#6a7414', { roughness: 0.1 }), 0.27, [0.44, COUNTER_HEIGHT, -0.4]),
    createPlateStack(3, [0.58, COUNTER_HEIGHT, 0.16]),
    createBox(towelMaterials[0], [0.14, 0.25, 0.038], [-0.16, 0.425, 0.38], { bevel: 0.018 }),
    mirrorItem((side) =>
      createBox(towelMaterials[1], [0.012, 0.252, 0.04], [side * 0.04 - 0.16, 0.424, 0.38], { bevel: 0.005 }),
    ),
  ];
}

export const kitchen = {
  name: 'kitchen',
  fuel: panFuel,
  viewpoint: { position: [0.3, 1.66, 2.4], targetY: 1.25 },
  createBurningObject: createRangeWithPan,
  createFurnishings,
  spreadTargets: [
    { position: [TOWELS_POSITION[0], COUNTER_HEIGHT + 0.1, TOWELS_POSITION[2]], width: 0.25 },
    { position: [BOX_POSITION[0], COUNTER_HEIGHT + 0.15, BOX_POSITION[2]], width: 0.25 },
  ],
  ambientColor: toLinearColor('#c0d2ee', 0.3),
  lights: [
    createAreaLight({ position: [-1.5, 3, 1.5], target: [-0.3, 0, 0.5], size: [1, 1], color: '#dce9ff', power: 44 }),
    createAreaLight({
      position: [0, HOOD_HEIGHT + 0.1, 0.1],
      target: [0, 1, -0.3],
      size: [1.8, 0.1],
      color: '#e2f0ff',
      power: 5,
    }),
    createAreaLight({ position: [-1.1, 0.9, 2.8], target: [0, 0.6, 0], size: [0.7, 1.8], color: '#dce9ff', power: 12 }),
    ...createFireLights(panFuel, { power: 36 }),
  ],
};
