import { materials } from '../../modeling/materials.js';
import {
  ALONG_X,
  ALONG_Z,
  QUARTER_TURN,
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

function createPotHandle(side, radius, y) {
  const span = radius * 0.27;
  const innerX = side * radius * 0.95;
  const outerX = side * (radius * 1.12 + 0.02);
  const points = [
    [innerX, y, -span],
    [outerX, y + 0.014, -span * 0.8],
    [outerX, y + 0.014, span * 0.8],
    [innerX, y, span],
  ];
  return createTube(materials.chrome, 0.003 + radius * 0.018, points);
}

export function createOpenPot(material, radius, height, position) {
  const profile = [
    [0, 0],
    [radius - 0.014, 0],
    [radius - 0.004, 0.004],
    [radius, 0.014],
    [radius, height],
    [radius - 0.004, height],
    [radius - 0.005, 0.01],
    [0, 0.01],
  ];
  return createGroup({ position, yaw: 0.12 }, [
    createRevolution(material, profile),
    createRing(materials.chrome, radius, 0.004, [0, height, 0]),
    mirrorItem((side) => createPotHandle(side, radius, height - 0.03)),
  ]);
}

export function createCoveredPot(material, radius, height, position) {
  return createGroup({ position }, [
    createOpenPot(material, radius, height),
    createRevolution(
      material,
      [
        [radius, 0],
        [radius * 0.8, 0.012],
        [radius * 0.4, 0.022],
        [0, 0.025],
      ],
      [0, height, 0],
    ),
    createRing(materials.chrome, 0.022, 0.004, [0, height + 0.026, 0], ALONG_Z),
  ]);
}

export function createPlateStack(count, position) {
  const profile = [
    [0, 0],
    [0.06, 0],
    [0.105, 0.016],
    [0.105, 0.021],
    [0.06, 0.007],
    [0, 0.007],
  ];
  return createGroup(
    { position },
    repeatItem(count, (index) => createRevolution(materials.white, profile, [0, index * 0.014, 0])),
  );
}

function createHangingUtensil(x, handleLength, head) {
  return createGroup({ position: [x, -0.01, 0] }, [
    createRing(materials.chrome, 0.014, 0.002, [0, 0, 0], [QUARTER_TURN, 1, 0]),
    createBox(materials.galvanized, [0.015, handleLength, 0.005], [0, -0.01 - handleLength, 0], { bevel: 0.002 }),
    createGroup({ position: [0, -handleLength, 0] }, [head]),
  ]);
}

/** A wall rail with a ladle, a turner and two frying pans, running along +x from `position`. */
export function createUtensilRail(position) {
  const createPan = (radius) =>
    createRevolution(
      materials.copper,
      [
        [radius, 0],
        [radius * 0.93, 0.025],
        [radius * 0.82, 0.034],
        [0, 0.036],
      ],
      [0, -radius, -0.02],
      [QUARTER_TURN - 0.1, -0.2, 0],
    );
  return createGroup({ position }, [
    createCylinder(materials.chrome, 0.007, 0.8, [0, 0, 0], ALONG_X),
    createHangingUtensil(0.04, 0.22, createEllipsoid(materials.galvanized, [0.038, 0.038, 0.026], [0, -0.03, 0.01])),
    createHangingUtensil(0.13, 0.18, [
      repeatItem(5, (index) =>
        createPlate(materials.galvanized, [0.008, 0.09, 0.003], [(index - 2) * 0.013, -0.05, 0]),
      ),
      [-0.01, -0.09].map((y) => createPlate(materials.galvanized, [0.06, 0.016, 0.004], [0, y, 0])),
    ]),
    createHangingUtensil(0.28, 0.13, createPan(0.09)),
    createHangingUtensil(0.52, 0.15, createPan(0.115)),
  ]);
}

export function createCuttingBoard(position, yaw) {
  return createGroup({ position, yaw }, [
    createBox(materials.wood, [0.3, 0.025, 0.22], [0, 0, 0], { bevel: 0.008 }),
    [
      [0.09, 0.05],
      [0.02, 0.02],
      [0.085, -0.035],
      [-0.06, 0.05],
    ].map(([x, z]) => [
      createEllipsoid(materials.red, [0.034, 0.029, 0.034], [x, 0.053, z]),
      createCylinder(materials.green, 0.008, 0.006, [x, 0.08, z]),
    ]),
  ]);
}
