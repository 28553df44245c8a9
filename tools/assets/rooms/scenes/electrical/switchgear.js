import { createPaint, materials } from '../../modeling/materials.js';
import {
  ALONG_Z,
  createBox,
  createCylinder,
  createGroup,
  createPlate,
  mirrorItem,
  repeatItem,
} from '../../modeling/shapes.js';
import {
  createDialGauge,
  createDisplay,
  createIndicatorRow,
  createIsolator,
  createLouvers,
  createVoltageSign,
} from '../../props/electrical.js';

const WIDTH = 0.6;
const HEIGHT = 1.6;
const DEPTH = 0.4;

const cabinetPaint = createPaint('#9fadb6', 0.3);

function createCompartment(centerY, height, controls) {
  return createGroup({ position: [0, centerY, 0] }, [
    createPlate(cabinetPaint, [WIDTH - 0.04, height - 0.016, 0.016], [0, 0, -0.016], { bevel: 0.005 }),
    mirrorItem((side) =>
      createCylinder(materials.black, 0.009, 0.008, [0.255, side * (height / 2 - 0.04), 0], ALONG_Z),
    ),
    controls,
  ]);
}

function createBreakerRow(y) {
  return [
    createPlate(materials.black, [0.46, 0.105, 0.004], [0, y, 0]),
    repeatItem(12, (index) => {
      const x = (index - 5.5) * 0.036;
      return [
        createPlate(materials.white, [0.032, 0.085, 0.016], [x, y, 0]),
        createPlate(index % 5 === 0 ? materials.red : materials.blue, [0.02, 0.022, 0.03], [x, y + 0.008, 0]),
      ];
    }),
  ];
}

function createCabinet(middleControls, position) {
  return createGroup({ position }, [
    createBox(materials.castIron, [WIDTH, 0.08, DEPTH]),
    createBox(cabinetPaint, [WIDTH - 0.006, HEIGHT - 0.08, DEPTH], [0, 0.08, 0], { bevel: 0.006 }),
    createPlate(materials.char, [WIDTH - 0.028, HEIGHT - 0.11, 0.002], [0, HEIGHT / 2 + 0.04, DEPTH / 2]),
    createGroup({ position: [0, 0, DEPTH / 2 + 0.016] }, [
      createCompartment(1.42, 0.32, [
        [-0.15, 0, 0.15].map((x) => createDialGauge([x, 0.05, 0])),
        createIndicatorRow([materials.redLamp, materials.amberLamp, materials.greenLamp], 0.15, [0, -0.075, 0]),
      ]),
      createCompartment(0.99, 0.54, middleControls),
      createCompartment(0.41, 0.62, [
        createVoltageSign(0.15, [0, 0.16, 0.001]),
        createLouvers(cabinetPaint, 0.4, 8, [0, -0.23, 0]),
      ]),
    ]),
    [-0.18, -0.06, 0.06, 0.18].map((x) => [
      createCylinder(materials.galvanized, 0.022, 1.6, [x, HEIGHT, -0.08]),
      [0, 0.3].map((offset) => createCylinder(materials.steel, 0.03, 0.045, [x, HEIGHT + offset, -0.08])),
    ]),
  ]);
}

function createBreakerControls() {
  return [-0.16, 0, 0.16].map(createBreakerRow);
}

function createFeederControls() {
  return [
    createDisplay(0.22, [-0.09, 0.14, 0]),
    createIsolator([0.16, 0.14, 0]),
    createPlate(materials.black, [0.24, 0.22, 0.03], [-0.09, -0.11, 0], { bevel: 0.008 }),
    createPlate(materials.red, [0.13, 0.035, 0.07], [-0.09, -0.07, 0], { bevel: 0.01 }),
    [-0.05, -0.15].map((y) => createIndicatorRow([materials.greenLamp, materials.red], 0.06, [0.15, y, 0])),
  ];
}

/** A row of `count` cabinets along +x. `position` is on the floor at the wall, behind the first cabinet's middle. */
export function createSwitchgear(count, position) {
  return createGroup(
    { position },
    repeatItem(count, (index) =>
      createCabinet(index % 2 ? createBreakerControls() : createFeederControls(), [index * WIDTH, 0, DEPTH / 2]),
    ),
  );
}
