import { createMaterial, materials } from '../../modeling/materials.js';
import {
  ALONG_X,
  ALONG_Z,
  createBox,
  createCylinder,
  createGroup,
  createPlate,
  mirrorItem,
  repeatItem,
} from '../../modeling/shapes.js';
import { createOpenPot } from './cookware.js';

const WIDTH = 0.72;
const GRATE_HEIGHT = 0.95;
const PAN_RADIUS = 0.24;
const PAN_HEIGHT = 0.1;

export const panFuel = { y: GRATE_HEIGHT + PAN_HEIGHT, width: PAN_RADIUS * 2 };

const cookingOil = createMaterial('#9a640e', { roughness: 0.07, metalness: 0.55 });
const ovenGlass = createMaterial('#0a0b0c', { roughness: 0.07 });

function createBurner(x, z) {
  return createGroup({ position: [x, GRATE_HEIGHT - 0.03, z] }, [
    mirrorItem((side) => [
      createBox(materials.castIron, [0.016, 0.028, 0.32], [side * 0.155, 0, 0]),
      createBox(materials.castIron, [0.32, 0.028, 0.016], [0, 0, side * 0.152]),
      createBox(materials.castIron, [0.12, 0.02, 0.014], [side * 0.095, 0.01, 0]),
      createBox(materials.castIron, [0.014, 0.02, 0.12], [0, 0.01, side * 0.095]),
    ]),
    createCylinder(materials.brass, 0.052, 0.014, [0, -0.01, 0]),
    createCylinder(materials.castIron, 0.044, 0.01, [0, 0.004, 0]),
  ]);
}

function createControlPanel() {
  return createGroup({ position: [0, 0.795, 0.3], rotation: [-0.2, 0, 0] }, [
    createPlate(materials.steel, [WIDTH, 0.13, 0.04], [0, 0, 0], { bevel: 0.004 }),
    repeatItem(5, (index) =>
      createGroup({ position: [(index - 2) * 0.135, -0.006, 0.04], rotation: [0, 0, index === 1 ? 1.2 : 0] }, [
        createCylinder(materials.chrome, 0.037, 0.007, [0, 0, 0], ALONG_Z),
        createCylinder(materials.red, 0.029, 0.026, [0, 0, 0], ALONG_Z),
        createPlate(materials.red, [0.014, 0.056, 0.046], [0, 0, 0], { bevel: 0.005 }),
        createPlate(materials.white, [0.003, 0.018, 0.047], [0, 0.013, 0]),
      ]),
    ),
  ]);
}

function createOvenFront() {
  return createGroup({ position: [0, 0, 0.28] }, [
    createPlate(materials.steel, [WIDTH - 0.03, 0.47, 0.045], [0, 0.48, 0], { bevel: 0.012 }),
    createPlate(materials.chrome, [0.48, 0.24, 0.05], [0, 0.44, 0], { bevel: 0.004 }),
    createPlate(ovenGlass, [0.45, 0.21, 0.052], [0, 0.44, 0]),
    createCylinder(materials.chrome, 0.015, 0.62, [-0.31, 0.655, 0.1], ALONG_X),
    mirrorItem((side) =>
      createPlate(materials.chrome, [0.028, 0.036, 0.11], [side * 0.28, 0.655, 0], { bevel: 0.008 }),
    ),
    createPlate(materials.steel, [WIDTH - 0.02, 0.1, 0.025], [0, 0.185, 0], { bevel: 0.004 }),
    repeatItem(3, (index) => createPlate(materials.char, [0.54, 0.008, 0.027], [0, 0.16 + index * 0.024, 0])),
  ]);
}

/** A four-burner commercial range with the pan of oil on it. */
export function createRangeWithPan() {
  return [
    mirrorItem((side) => [0.22, -0.38].map((z) => createCylinder(materials.chrome, 0.024, 0.14, [side * 0.31, 0, z]))),
    createBox(materials.steel, [WIDTH - 0.01, 0.74, 0.72], [0, 0.13, -0.08]),
    createBox(materials.steel, [WIDTH, 0.04, 0.78], [0, 0.865, -0.07], { bevel: 0.008 }),
    createBox(materials.steel, [WIDTH, 0.05, 0.09], [0, 0.865, 0.325], { bevel: 0.022 }),
    createBox(materials.castIron, [WIDTH - 0.05, 0.01, 0.66], [0, 0.9, -0.055]),
    createBox(materials.steel, [WIDTH, 0.24, 0.05], [0, 0.9, -0.43], { bevel: 0.008 }),
    repeatItem(17, (index) => createPlate(materials.char, [0.014, 0.04, 0.002], [(index - 8) * 0.038, 1.1, -0.405])),
    mirrorItem((side) => [createBurner(side * 0.165, 0.11), createBurner(side * 0.165, -0.22)]),
    createControlPanel(),
    createOvenFront(),
    createOpenPot(materials.steel, PAN_RADIUS, PAN_HEIGHT, [0, GRATE_HEIGHT, 0]),
    createCylinder(cookingOil, PAN_RADIUS - 0.004, 0.002, [0, panFuel.y - 0.026, 0]),
  ];
}
