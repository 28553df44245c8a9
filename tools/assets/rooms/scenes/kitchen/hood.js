import { materials } from '../../modeling/materials.js';
import {
  ALONG_Z,
  createBox,
  createCylinder,
  createGroup,
  createPlate,
  mirrorItem,
  repeatItem,
} from '../../modeling/shapes.js';

const WIDTH = 2.6;
const DEPTH = 0.85;

/** A nozzle of the hood's fire suppression system, with its blow-off cap. */
function createSuppressionNozzle(x) {
  return createGroup({ position: [x, -0.1, DEPTH - 0.3] }, [
    createCylinder(materials.chrome, 0.009, 0.3, [0, 0.04, 0]),
    createCylinder(materials.brass, 0.016, 0.04, [0, 0.012, 0]),
    createCylinder(materials.orange, 0.014, 0.016),
  ]);
}

/** An extraction hood with baffle filters. `position` is on the wall, level with the hood's lower edge. */
export function createHood(position) {
  return createGroup({ position }, [
    createBox(materials.darkSteel, [WIDTH, 0.9, 0.03], [0, 0, DEPTH], { bevel: 0.006 }),
    createBox(materials.chrome, [WIDTH, 0.045, 0.06], [0, -0.01, DEPTH], { bevel: 0.012 }),
    createBox(materials.steel, [WIDTH, 0.02, DEPTH], [0, 0.24, DEPTH / 2]),
    createBox(materials.steel, [WIDTH, 0.04, 0.09], [0, -0.13, 0.045]),
    repeatItem(15, (index) =>
      createCylinder(materials.chrome, 0.006, 0.004, [(index - 7) * 0.16, 0.075, DEPTH + 0.015], ALONG_Z),
    ),
    mirrorItem((side) =>
      createBox(materials.char, [0.004, 0.86, 0.004], [side * 0.48, 0.04, DEPTH + 0.015], { bevel: 0 }),
    ),
    createGroup({ position: [0, 0.06, 0.17], rotation: [0.72, 0, 0] }, [
      createPlate(materials.char, [WIDTH, 0.42, 0.01], [0, 0, -0.02]),
      repeatItem(59, (index) =>
        createPlate(materials.steel, [index % 10 === 4 ? 0.055 : 0.026, 0.4, 0.02], [(index - 29) * 0.043, 0, 0], {
          bevel: 0.008,
        }),
      ),
    ]),
    [-0.24, 0.28].map(createSuppressionNozzle),
  ]);
}
