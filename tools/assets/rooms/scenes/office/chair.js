import { createFabric, materials } from '../../modeling/materials.js';
import { createBox, createCylinder, createGroup, createTube, mirrorItem, repeatItem } from '../../modeling/shapes.js';
import { createCaster } from '../../props/clutter.js';

const upholstery = createFabric('#586674');

function createLeg(index) {
  return createGroup({ yaw: (index * Math.PI * 2) / 5 }, [
    createTube(materials.chrome, 0.015, [
      [0, 0.13, 0],
      [0, 0.11, 0.15],
      [0, 0.075, 0.29],
    ]),
    createCaster(0.065, [0, 0, 0.285], index),
  ]);
}

function createArmrest(side) {
  const x = side * 0.26;
  return [
    createTube(materials.chrome, 0.011, [
      [side * 0.15, 0.4, 0],
      [x, 0.43, -0.02],
      [x, 0.63, -0.04],
    ]),
    createBox(materials.black, [0.055, 0.025, 0.24], [x, 0.63, 0], { bevel: 0.012 }),
  ];
}

export function createOfficeChair(position, yaw) {
  return createGroup({ position, yaw }, [
    repeatItem(5, createLeg),
    createCylinder(materials.black, 0.03, 0.17, [0, 0.09, 0]),
    createCylinder(materials.chrome, 0.018, 0.2, [0, 0.22, 0]),
    createBox(upholstery, [0.46, 0.085, 0.45], [0, 0.41, 0], { bevel: 0.04 }),
    mirrorItem(createArmrest),
    createTube(materials.black, 0.018, [
      [0, 0.4, -0.1],
      [0, 0.42, -0.26],
      [0, 0.75, -0.31],
    ]),
    createGroup(
      { position: [0, 0.55, -0.23], rotation: [-0.13, 0, 0] },
      repeatItem(4, (index) => createBox(upholstery, [0.43, 0.125, 0.065], [0, index * 0.105, 0], { bevel: 0.03 })),
    ),
  ]);
}
