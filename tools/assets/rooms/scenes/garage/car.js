import { Shape } from 'three';
import { createLamp, createMaterial, materials } from '../../modeling/materials.js';
import {
  ALONG_Z,
  QUARTER_TURN,
  createBox,
  createCylinder,
  createEllipsoid,
  createExtrusion,
  createGroup,
  createPlate,
  createRing,
  createTube,
  mirrorItem,
  repeatItem,
} from '../../modeling/shapes.js';
import { createTire } from '../../props/workshop.js';

const WIDTH = 1.62;
const WHEEL_RADIUS = 0.31;

const bodyPaint = createMaterial('#1c74c4', { roughness: 0.14, metalness: 0.15 });
const glass = createMaterial('#0c1620', { roughness: 0.05 });
const headlampLens = createLamp('#fff1d6', 1.5);

/** The side view of the body, with the nose at x = 0 and a cut-out for each wheel. */
function getBodyOutline() {
  const shape = new Shape().moveTo(0, 0.38);
  for (const axleX of [0.62, 3]) {
    shape.absarc(axleX, WHEEL_RADIUS, 0.43, Math.PI - 0.15, 0.15, true);
  }
  shape
    .lineTo(3.8, 0.38)
    .lineTo(3.8, 0.85)
    .lineTo(1.2, 0.85)
    .quadraticCurveTo(0.4, 0.85, 0.1, 0.8)
    .quadraticCurveTo(0, 0.78, 0, 0.7);
  return shape.getPoints(10).map((point) => point.toArray());
}

function createWheel(side, z) {
  return createGroup(
    {
      position: [side * (WIDTH / 2 - 0.21), WHEEL_RADIUS, z],
      rotation: [0, 0, -side * QUARTER_TURN],
      scale: WHEEL_RADIUS / 0.29,
    },
    [
      createTire(),
      createCylinder(materials.black, 0.17, 0.13),
      createRing(materials.galvanized, 0.172, 0.012, [0, 0.17, 0]),
      createCylinder(materials.chrome, 0.05, 0.185),
      repeatItem(5, (index) =>
        createBox(materials.galvanized, [0.34, 0.02, 0.022], [0, 0.152, 0], {
          rotation: [0, (index * Math.PI) / 5, 0],
        }),
      ),
    ],
  );
}

function createFrontEnd() {
  return createGroup({ position: [0, 0, 0.07] }, [
    createPlate(materials.galvanized, [WIDTH - 0.14, 0.25, 0.012], [0, 0.63, 0], { bevel: 0.006 }),
    createPlate(materials.black, [WIDTH - 0.17, 0.22, 0.016], [0, 0.63, 0]),
    repeatItem(5, (index) =>
      createPlate(materials.galvanized, [0.86, 0.012, 0.028], [0, 0.55 + index * 0.04, 0], { bevel: 0.004 }),
    ),
    createPlate(materials.galvanized, [WIDTH + 0.04, 0.11, 0.2], [0, 0.4, -0.11], { bevel: 0.04 }),
    createPlate(materials.paper, [0.3, 0.12, 0.004], [0, 0.39, 0.09]),
    mirrorItem((side) => [
      createRing(materials.chrome, 0.088, 0.012, [side * 0.6, 0.63, 0.025], ALONG_Z),
      createEllipsoid(headlampLens, [0.082, 0.082, 0.03], [side * 0.6, 0.63, 0.02]),
      createPlate(materials.orange, [0.12, 0.04, 0.01], [side * 0.6, 0.4, 0.088], { bevel: 0.004 }),
    ]),
  ]);
}

function createCabin() {
  const acrossCar = [0, QUARTER_TURN, 0];
  return [
    createExtrusion(
      glass,
      [
        [1.2, 0.88],
        [3.4, 0.88],
        [3, 1.32],
        [1.65, 1.32],
      ],
      WIDTH - 0.26,
      [0, 0, 0],
      { bevel: 0.03, rotation: acrossCar },
    ),
    createBox(materials.white, [WIDTH - 0.16, 0.06, 1.48], [0, 1.33, -2.32], { bevel: 0.029 }),
    mirrorItem((side) => [
      [
        [-1.15, -1.63],
        [-2.3, -2.3],
        [-3.42, -3],
      ].map(([bottomZ, topZ]) =>
        createTube(bodyPaint, 0.034, [
          [side * 0.71, 0.88, bottomZ],
          [side * 0.69, 1.35, topZ],
        ]),
      ),
      createEllipsoid(materials.chrome, [0.075, 0.05, 0.03], [side * 0.87, 0.98, -1.3]),
      createTube(materials.black, 0.007, [
        [side * 0.3 - 0.2, 0.94, -1.2],
        [side * 0.3 + 0.2, 0.99, -1.25],
      ]),
      createTube(materials.chrome, 0.008, [
        [side * (WIDTH / 2), 0.8, -0.3],
        [side * (WIDTH / 2), 0.82, -3.7],
      ]),
    ]),
  ];
}

/** A car that faces +z. `position` is on the floor below the middle of its grille. */
export function createCar(position, yaw) {
  const bevel = 0.07;
  return createGroup({ position, yaw }, [
    createExtrusion(bodyPaint, getBodyOutline(), WIDTH - 2 * bevel, [0, 0, 0], {
      bevel,
      rotation: [0, QUARTER_TURN, 0],
    }),
    createBox(materials.char, [WIDTH - 0.5, 0.5, 3.6], [0, 0.22, -1.9]),
    createFrontEnd(),
    createCabin(),
    mirrorItem((side) => [createWheel(side, -0.62), createWheel(side, -3)]),
  ]);
}
