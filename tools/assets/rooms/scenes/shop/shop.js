import { createAreaLight, createFireLights, toLinearColor } from '../../modeling/lights.js';
import { createMaterial, materials } from '../../modeling/materials.js';
import { createRandom } from '../../modeling/random.js';
import { createBox, createCylinder, createGroup, repeatItem } from '../../modeling/shapes.js';
import { textures } from '../../modeling/textures.js';
import { createCardboardBox, createRag } from '../../props/clutter.js';
import { createConcreteFloor, createRoomShell, createStripLight, createWindow } from '../../props/room.js';
import { skyView } from '../../props/windowViews.js';
import { createCrate, createToolBoard, createToolChest } from '../../props/workshop.js';
import { chipFuel, createChip, createChipTray } from './chipTray.js';
import { createLathe } from './lathe.js';

const WALL_Z = -2.3;
const LATHE_POSITION = [-0.3, 0, -1.7];
const RAGS_POSITION = [-0.64, 0, -0.3];
const CRATE_POSITION = [0.55, 0, -0.42];

const brickWall = createMaterial('#a06e5a', {
  roughness: 0.6,
  texture: textures.bricks,
  textureSize: 1.35,
  bumpHeight: 0.004,
});
const ragMaterials = ['#b8443a', '#cfc8b8', '#4a6a96'].map((color) =>
  createMaterial(color, { roughness: 0.8, texture: textures.soot, textureSize: 1.2 }),
);

function createRagBox(position) {
  return createGroup({ position, yaw: 0.3 }, [
    createCardboardBox([0.36, 0.3, 0.32], [0, 0, 0]),
    repeatItem(5, (index) =>
      createRag(ragMaterials[index % 3], 0.28, [
        0.06 * Math.cos(index * 2.4),
        0.3 + index * 0.01,
        0.05 * Math.sin(index * 2.4),
      ]),
    ),
  ]);
}

function createBarStock(position) {
  const barMaterials = [materials.galvanized, materials.brass, materials.steel, materials.copper];
  return createGroup(
    { position },
    repeatItem(8, (index) =>
      createCylinder(
        barMaterials[index % 4],
        0.014 + (index % 3) * 0.006,
        1.5 + ((index * 5) % 4) * 0.12,
        [index * 0.055, 0, 0],
        [-0.12, 0, 0],
      ),
    ),
  );
}

function createScatteredChips() {
  const getRandom = createRandom(8);
  return repeatItem(110, () => {
    const angle = getRandom(0, 2 * Math.PI);
    const distance = 0.25 + getRandom() ** 2 * 0.6;
    return createChip([distance * Math.cos(angle), 0.008, distance * Math.sin(angle)], getRandom);
  });
}

function createFurnishings() {
  return [
    createRoomShell({ floorMaterial: createConcreteFloor('#74777b', 0.33), wallMaterial: brickWall, wallZ: WALL_Z }),
    createWindow({ view: skyView, frameMaterial: materials.castIron, size: [1.3, 1], columnCount: 4, rowCount: 3 }, [
      -1.15,
      2.02,
      WALL_Z,
    ]),
    createToolBoard('#34506e', [0.32, 1.62, WALL_Z]),
    createStripLight(1.1, [0.32, 1.98, WALL_Z]),
    createLathe(LATHE_POSITION),
    createBarStock([0.95, 0, WALL_Z + 0.25]),
    createToolChest(materials.blue, [-1.75, 0, -1.5], 0.3),
    createBox(materials.rubber, [1.7, 0.012, 0.5], [-0.3, 0, -1.1]),
    createRagBox(RAGS_POSITION),
    createCrate([0.4, 0.38, 0.38], CRATE_POSITION, -0.15),
    [0.62, 0.74].map((z) => createBox(materials.yellow, [6, 0.001, 0.055], [0, 0, z], { bevel: 0 })),
    createScatteredChips(),
  ];
}

export const shop = {
  name: 'shop',
  fuel: chipFuel,
  viewpoint: { position: [0.35, 1.3, 2.25], targetY: 0.85 },
  createBurningObject: createChipTray,
  createFurnishings,
  spreadTargets: [
    { position: [RAGS_POSITION[0], 0.35, RAGS_POSITION[2]], width: 0.34 },
    { position: [CRATE_POSITION[0], 0.39, CRATE_POSITION[2]], width: 0.38 },
  ],
  ambientColor: toLinearColor('#b0c8f0', 0.24),
  lights: [
    createAreaLight({ position: [-0.9, 2.8, 1], target: [0, 0.3, -0.5], size: [1.4, 1], color: '#d6e6ff', power: 48 }),
    createAreaLight({
      position: [-0.56, 1.32, -1.64],
      target: [-0.45, 0.8, -1.6],
      size: [0.1, 0.1],
      color: '#fff6e0',
      power: 1.6,
    }),
    createAreaLight({
      position: [0.32, 1.96, WALL_Z + 0.2],
      target: [0.32, 0, WALL_Z + 0.1],
      size: [1.1, 0.06],
      color: '#e2f0ff',
      power: 7,
    }),
    // Magnesium burns white.
    ...createFireLights(chipFuel, { color: '#ffd6a4', power: 58 }),
  ],
};
