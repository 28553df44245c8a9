import { createLamp, createPaint, materials } from '../../modeling/materials.js';
import {
  ALONG_X,
  ALONG_Z,
  createBox,
  createCylinder,
  createEllipsoid,
  createGroup,
  createPlate,
  createRevolution,
  createRing,
  createTube,
  mirrorItem,
  repeatItem,
} from '../../modeling/shapes.js';
import { createIndicatorRow, createLouvers } from '../../props/electrical.js';
import { createTray } from '../../props/workshop.js';

const BED_HEIGHT = 0.8;
const SPINDLE_HEIGHT = 1.03;

const machinePaint = createPaint('#4f9484', 0.3);

function createHandwheel(radius, position, rotation = ALONG_Z) {
  return createGroup({ position, rotation }, [
    createCylinder(materials.steel, radius * 0.28, 0.06),
    createRing(materials.galvanized, radius, radius * 0.14, [0, 0.055, 0]),
    repeatItem(3, (index) =>
      createGroup({ yaw: index * 2.09 }, [
        createTube(materials.galvanized, 0.006, [
          [0, 0.04, 0],
          [radius, 0.055, 0],
        ]),
      ]),
    ),
    createCylinder(materials.black, 0.011, 0.07, [radius, 0.06, 0]),
  ]);
}

function createLever(position, angle) {
  return createGroup({ position, rotation: [0, 0, angle] }, [
    createCylinder(materials.steel, 0.028, 0.03, [0, 0, 0], ALONG_Z),
    createTube(materials.chrome, 0.006, [
      [0, 0, 0.02],
      [0, 0.09, 0.05],
    ]),
    createEllipsoid(materials.red, [0.018, 0.018, 0.018], [0, 0.09, 0.05]),
  ]);
}

function createHeadstock() {
  return createGroup({ position: [-0.68, 0, 0] }, [
    createBox(machinePaint, [0.46, 0.56, 0.42], [0, 0.64, 0], { bevel: 0.03 }),
    createGroup({ position: [0, 0, 0.21] }, [
      createPlate(materials.black, [0.38, 0.22, 0.004], [0, 1.04, 0]),
      [
        [-0.11, 0.5],
        [0.0, -0.4],
        [0.11, 0.2],
      ].map(([x, angle]) => createLever([x, 1, 0], angle)),
      createPlate(materials.galvanized, [0.38, 0.08, 0.004], [0, 0.86, 0]),
      createIndicatorRow(
        [materials.greenLamp, materials.white, materials.amberLamp, materials.red],
        0.085,
        [0, 0.86, 0.004],
      ),
      [-0.09, 0.09].map((x) => createCylinder(materials.black, 0.036, 0.03, [x, 0.74, 0], ALONG_Z)),
    ]),
  ]);
}

/** The chuck and the workpiece, along +x. */
function createSpindle() {
  return createGroup({ position: [-0.45, SPINDLE_HEIGHT, 0], rotation: ALONG_X }, [
    createCylinder(materials.darkSteel, 0.06, 0.05),
    createCylinder(materials.steel, 0.125, 0.1, [0, 0.04, 0]),
    repeatItem(3, (index) =>
      createGroup({ yaw: index * 2.09 + 0.3 }, [
        createBox(materials.darkSteel, [0.035, 0.03, 0.085], [0, 0.14, 0.085]),
        createBox(materials.darkSteel, [0.035, 0.06, 0.04], [0, 0.14, 0.06]),
      ]),
    ),
    createRevolution(materials.galvanized, [
      [0.042, 0.14],
      [0.042, 0.4],
      [0.028, 0.41],
      [0.028, 0.82],
      [0, 0.82],
    ]),
  ]);
}

function createCarriage() {
  return createGroup({ position: [0, BED_HEIGHT, 0] }, [
    createBox(machinePaint, [0.34, 0.05, 0.44], [0, 0.02, 0.02], { bevel: 0.012 }),
    createBox(machinePaint, [0.32, 0.19, 0.08], [0, -0.16, 0.2], { bevel: 0.015 }),
    createBox(materials.steel, [0.15, 0.06, 0.3], [0, 0.07, 0.07]),
    createBox(materials.darkSteel, [0.1, 0.11, 0.1], [0, 0.13, 0.12]),
    createLever([0, 0.22, 0.1], -0.7),
    createHandwheel(0.075, [-0.07, -0.07, 0.24]),
    createHandwheel(0.042, [0, 0.1, 0.22]),
    createLever([0.1, -0.1, 0.24], -0.5),
  ]);
}

function createTailstock() {
  return createGroup({ position: [0.58, 0, 0] }, [
    createBox(machinePaint, [0.22, 0.2, 0.2], [0, BED_HEIGHT + 0.02, 0], { bevel: 0.025 }),
    createCylinder(machinePaint, 0.06, 0.28, [-0.14, SPINDLE_HEIGHT, 0], ALONG_X),
    createRevolution(
      materials.chrome,
      [
        [0, 0],
        [0.025, 0.04],
        [0.025, 0.1],
      ],
      [-0.23, SPINDLE_HEIGHT, 0],
      ALONG_X,
    ),
    createHandwheel(0.08, [0.14, SPINDLE_HEIGHT, 0], ALONG_X),
    createLever([0, 0.92, 0.1], 0.6),
  ]);
}

function createWorkLamp() {
  return [
    createTube(materials.black, 0.011, [
      [-0.55, 1.2, -0.15],
      [-0.53, 1.42, -0.13],
      [-0.4, 1.5, -0.05],
      [-0.3, 1.45, 0],
    ]),
    createGroup({ position: [-0.27, 1.36, 0.03], rotation: [-0.35, 0, 0.25] }, [
      createRevolution(materials.yellow, [
        [0.07, 0],
        [0.055, 0.06],
        [0.025, 0.1],
        [0, 0.11],
      ]),
      createEllipsoid(createLamp('#fff6e0', 8), [0.052, 0.02, 0.052], [0, 0.004, 0]),
    ]),
  ];
}

/** A metalworking lathe, 1.9 meters long, that faces +z. */
export function createLathe(position) {
  return createGroup({ position }, [
    mirrorItem((side) => [
      createBox(machinePaint, [0.46, 0.54, 0.46], [side * 0.66, 0.04, 0], { bevel: 0.02 }),
      createBox(materials.castIron, [0.5, 0.05, 0.5], [side * 0.66, 0, 0]),
      createLouvers(machinePaint, 0.28, 8, [side * 0.66, 0.2, 0.23]),
    ]),
    createBox(materials.castIron, [0.9, 0.4, 0.03], [0, 0.16, -0.1]),
    createTray(materials.castIron, [1.9, 0.05, 0.62], [0, 0.57, 0]),
    createBox(machinePaint, [1.7, 0.2, 0.26], [0, BED_HEIGHT - 0.2, 0], { bevel: 0.012 }),
    mirrorItem((side) => createBox(materials.galvanized, [1.36, 0.025, 0.05], [0.17, BED_HEIGHT, side * 0.11])),
    [0.68, 0.74].map((y) => createCylinder(materials.galvanized, 0.012, 1.3, [-0.45, y, 0.16], ALONG_X)),
    createBox(createPaint('#c9cdc8'), [1.36, 0.62, 0.015], [0.2, 0.6, -0.29]),
    createHeadstock(),
    createSpindle(),
    createCarriage(),
    createTailstock(),
    createWorkLamp(),
  ]);
}
