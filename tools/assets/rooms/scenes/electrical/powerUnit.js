import { createMaterial, createPaint, materials } from '../../modeling/materials.js';
import { createRandom } from '../../modeling/random.js';
import {
  createBox,
  createCylinder,
  createGroup,
  createPlate,
  createRing,
  createTube,
  mirrorItem,
  repeatItem,
} from '../../modeling/shapes.js';
import { textures } from '../../modeling/textures.js';
import {
  createDisplay,
  createIndicatorRow,
  createIsolator,
  createLouvers,
  createVoltageSign,
} from '../../props/electrical.js';

const WIDTH = 0.5;
const HEIGHT = 0.56;
const DEPTH = 0.38;

export const powerUnitFuel = { y: HEIGHT, width: WIDTH };

const enamel = createPaint('#c3c8ca', 0.3);
const scorchedEnamel = createMaterial('#77746f', { texture: textures.soot, textureSize: 0.5 });
const wireMaterials = [materials.red, materials.black, materials.blue, materials.yellow, materials.char];

function createCoil(x) {
  return createGroup({ position: [x, HEIGHT - 0.08, -0.02] }, [
    createCylinder(materials.char, 0.05, 0.105),
    repeatItem(7, (index) => createRing(materials.copper, 0.054, 0.0065, [0, 0.01 + index * 0.013, 0])),
    createCylinder(materials.brass, 0.009, 0.13),
  ]);
}

function createWires() {
  const getRandom = createRandom(5);
  return repeatItem(11, (index) => {
    const startX = index * 0.04 - 0.2;
    const endX = startX * 0.8 + getRandom(-0.06, 0.06);
    return createTube(wireMaterials[index % wireMaterials.length], 0.005, [
      [startX, HEIGHT - 0.06, 0.15],
      [startX, HEIGHT + getRandom(0, 0.02), 0.125],
      [endX, HEIGHT + getRandom(0.02, 0.05), 0.06],
      [endX, HEIGHT - 0.05, 0.02],
    ]);
  });
}

function createOpenTop() {
  const rimY = HEIGHT - 0.06;
  return [
    createBox(materials.char, [WIDTH - 0.02, 0.004, DEPTH - 0.02], [0, rimY, 0], { bevel: 0 }),
    mirrorItem((side) => [
      createBox(scorchedEnamel, [WIDTH + 0.008, 0.06, 0.014], [0, rimY, (side * (DEPTH - 0.006)) / 2]),
      createBox(scorchedEnamel, [0.014, 0.06, DEPTH], [(side * (WIDTH - 0.006)) / 2, rimY, 0]),
    ]),
    [-0.14, 0, 0.14].map(createCoil),
    createWires(),
  ];
}

function createFrontPanel() {
  return createGroup({ position: [0, 0, DEPTH / 2] }, [
    createPlate(enamel, [WIDTH - 0.04, 0.41, 0.008], [0, 0.275, -0.004], { bevel: 0.003 }),
    createDisplay(0.15, [-0.11, 0.405, 0.004]),
    createIndicatorRow([materials.greenLamp, materials.amberLamp, materials.redLamp], 0.055, [-0.11, 0.305, 0.004]),
    createVoltageSign(0.16, [0.115, 0.37, 0.005]),
    createLouvers(enamel, 0.27, 5, [-0.055, 0.11, 0.004]),
    createIsolator([0.155, 0.17, 0.004]),
  ]);
}

export function createPowerUnit() {
  return [
    mirrorItem((side) => createBox(materials.castIron, [0.06, 0.05, DEPTH + 0.04], [side * 0.19, 0, 0])),
    createBox(enamel, [WIDTH, HEIGHT - 0.11, DEPTH], [0, 0.05, 0], { bevel: 0.008 }),
    createOpenTop(),
    createFrontPanel(),
  ];
}
