import { createMaterial, materials } from '../modeling/materials.js';
import {
  ALONG_Z,
  QUARTER_TURN,
  createBox,
  createCylinder,
  createExtrusion,
  createGroup,
  createPlate,
  createRevolution,
  createRing,
  mirrorItem,
  repeatItem,
} from '../modeling/shapes.js';
import { textures } from '../modeling/textures.js';
import { createCaster } from './clutter.js';

const TIRE_RADIUS = 0.29;
export const TIRE_WIDTH = 0.19;

/** A tire that lies on its side, or stands where `rotation` turns it. */
export function createTire(position, rotation) {
  const tread = [0.04, 0.075, 0.11].flatMap((y) => [
    [TIRE_RADIUS, y],
    [TIRE_RADIUS, y + 0.026],
    [TIRE_RADIUS - 0.009, y + 0.03],
  ]);
  const profile = [
    [0.17, 0.04],
    [0.19, 0.008],
    [0.24, 0],
    [0.278, 0.014],
    ...tread,
    [TIRE_RADIUS, 0.145],
    [TIRE_RADIUS - 0.002, 0.162],
    [0.275, 0.178],
    [0.24, TIRE_WIDTH],
    [0.2, 0.184],
    [0.175, 0.165],
    [0.17, 0.15],
  ];
  return createGroup({ position, rotation }, [
    createRevolution(materials.rubber, profile),
    createRing(materials.rubber, 0.225, 0.003, [0, TIRE_WIDTH - 0.001, 0]),
    repeatItem(44, (index) =>
      createGroup(
        { yaw: (index * Math.PI) / 22 },
        [0.012, 0.148].map((y) =>
          createBox(materials.rubber, [0.028, 0.03, 0.02], [0, y, TIRE_RADIUS - 0.011], { bevel: 0 }),
        ),
      ),
    ),
  ]);
}

/** A combination wrench in the xy plane, hanging from its ring at the origin. */
export function createWrench(length, position, rotation) {
  const jawOutline = [
    [0.03, -0.8],
    [0.085, -0.88],
    [0.08, -0.96],
    [0.045, -1],
    [0.04, -0.9],
    [0, -0.88],
  ];
  const outline = [
    [0.028, -0.05],
    ...jawOutline,
    ...jawOutline
      .slice(0, -1)
      .reverse()
      .map(([x, y]) => [-x, y]),
    [-0.028, -0.05],
  ];
  return createGroup({ position, rotation, scale: length }, [
    createExtrusion(materials.galvanized, outline, 0.012, [0, 0, 0.02], { bevel: 0.007 }),
    createRing(materials.galvanized, 0.052, 0.018, [0, 0, 0.02], ALONG_Z),
  ]);
}

function createScrewdriver(material, length, position) {
  return createGroup({ position }, [
    createCylinder(material, 0.015, 0.1, [0, -0.1, 0.02]),
    createCylinder(materials.chrome, 0.004, length, [0, -0.1 - length, 0.02]),
  ]);
}

function createHammer(position) {
  return createGroup({ position }, [
    createPlate(materials.wood, [0.028, 0.3, 0.02], [0, -0.15, 0.01], { bevel: 0.008 }),
    createPlate(materials.darkSteel, [0.12, 0.036, 0.034], [0, 0, 0.003], { bevel: 0.006 }),
  ]);
}

/** A pegboard of hand tools, 1.2 by 0.55 meters. `position` is its center on the wall. */
export function createToolBoard(color, position) {
  const board = createMaterial(color, { texture: textures.pegboard, textureSize: 0.9 });
  return createGroup({ position }, [
    createPlate(board, [1.2, 0.55, 0.02], [0, 0, 0]),
    createGroup({ position: [0, 0.19, 0.02] }, [
      repeatItem(7, (index) => createWrench(0.36 - index * 0.03, [index * 0.07 - 0.52, 0, 0])),
      repeatItem(4, (index) =>
        createScrewdriver(index % 2 ? materials.yellow : materials.red, 0.18 - index * 0.03, [
          index * 0.055 + 0.03,
          0.02,
          0,
        ]),
      ),
      createHammer([0.32, 0, 0]),
      createRing(materials.blue, 0.04, 0.016, [0.49, -0.03, 0.02], ALONG_Z),
      createRing(materials.yellow, 0.04, 0.016, [0.49, -0.18, 0.02], ALONG_Z),
    ]),
  ]);
}

const TOOL_CHEST_HEIGHT = 0.9;

export function createToolChest(material, position, yaw = 0) {
  const drawers = [
    [0.23, 0.19],
    [0.41, 0.15],
    [0.555, 0.12],
    [0.67, 0.09],
    [0.76, 0.07],
    [0.84, 0.07],
  ];
  return createGroup({ position, yaw }, [
    createBox(material, [0.7, 0.77, 0.44], [0, 0.12, 0], { bevel: 0.012 }),
    createPlate(materials.black, [0.63, 0.745, 0.002], [0, 0.505, 0.22]),
    createBox(materials.rubber, [0.68, 0.012, 0.42], [0, TOOL_CHEST_HEIGHT - 0.012, 0]),
    drawers.map(([y, height]) => [
      createPlate(material, [0.62, height, 0.014], [0, y, 0.22], { bevel: 0.003 }),
      createPlate(materials.galvanized, [0.58, 0.016, 0.03], [0, y + height / 2 - 0.015, 0.22], { bevel: 0.005 }),
    ]),
    mirrorItem((side) => mirrorItem((end) => createCaster(0.12, [side * 0.28, 0, end * 0.16], 0.8))),
  ]);
}

/** An open rectangular tray with flared sides. `size` is measured at the rim. */
export function createTray(material, [width, height, depth], position) {
  const flare = 0.2;
  const createSide = (length, distance, yaw) =>
    createGroup({ yaw }, [
      createExtrusion(
        material,
        [
          [-length / 2 + height * flare, 0],
          [length / 2 - height * flare, 0],
          [length / 2, height],
          [-length / 2, height],
        ],
        0.002,
        [0, 0, distance - height * flare],
        { rotation: [flare, 0, 0] },
      ),
      createBox(materials.steel, [length + 0.016, 0.008, 0.018], [0, height - 0.005, distance], { bevel: 0.0035 }),
    ]);
  return createGroup({ position }, [
    createBox(material, [width - 2 * height * flare, 0.004, depth - 2 * height * flare], [0, 0, 0], { bevel: 0 }),
    [0, Math.PI].map((yaw) => createSide(width, depth / 2, yaw)),
    mirrorItem((side) => createSide(depth, width / 2, side * QUARTER_TURN)),
  ]);
}

/** A slatted wooden crate. */
export function createCrate([width, height, depth], position, yaw = 0) {
  const slatHeight = height / 4;
  return createGroup({ position, yaw }, [
    createBox(materials.char, [width - 0.02, height - 0.02, depth - 0.02]),
    repeatItem(4, (index) => createBox(materials.wood, [width, slatHeight - 0.008, depth], [0, index * slatHeight, 0])),
    repeatItem(4, (index) =>
      createBox(materials.wood, [width, 0.016, depth / 4 - 0.008], [0, height - 0.008, ((index - 1.5) * depth) / 4]),
    ),
    mirrorItem((side) => [
      createBox(materials.wood, [0.05, height, depth + 0.03], [side * (width / 2 - 0.018), 0, 0]),
      repeatItem(4, (index) =>
        createCylinder(
          materials.darkSteel,
          0.005,
          0.002,
          [side * (width / 2 - 0.018), (index + 0.5) * slatHeight, depth / 2 + 0.015],
          ALONG_Z,
        ),
      ),
    ]),
  ]);
}

/** A steel floor drain. */
export function createDrain(position) {
  return createGroup({ position }, [
    createCylinder(materials.char, 0.1, 0.002),
    createRing(materials.darkSteel, 0.1, 0.009, [0, 0, 0]),
    repeatItem(7, (index) => {
      const x = (index - 3) * 0.026;
      return createBox(materials.darkSteel, [0.014, 0.006, 2 * Math.sqrt(0.01 - x * x)], [x, 0, 0], { bevel: 0 });
    }),
  ]);
}
