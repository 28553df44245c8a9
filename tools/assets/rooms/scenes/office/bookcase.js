import { PlaneGeometry } from 'three';
import { createPaint, createWood, materials } from '../../modeling/materials.js';
import { createRandom } from '../../modeling/random.js';
import {
  ALONG_Z,
  createBox,
  createCylinder,
  createGroup,
  createMesh,
  createPlate,
  createRevolution,
  deformGeometry,
  mirrorItem,
  repeatItem,
} from '../../modeling/shapes.js';

const WIDTH = 0.9;
const SHELF_SPACING = 0.37;
const SHELF_COUNT = 4;

const walnut = createWood('#9a6c46');
const foliage = createPaint('#3f8a3a', 0.35);
const coverMaterials = [
  materials.blue,
  materials.white,
  materials.yellow,
  materials.blue,
  materials.red,
  materials.black,
  materials.green,
];

function createBinder(material, position) {
  return createGroup({ position }, [
    createBox(material, [0.062, 0.3, 0.26]),
    createPlate(materials.paper, [0.036, 0.12, 0.001], [0, 0.2, 0.13]),
    createCylinder(materials.darkSteel, 0.012, 0.002, [0, 0.06, 0.13], ALONG_Z),
  ]);
}

function createBooks(count, getRandom) {
  return repeatItem(count, (index) => {
    const material = coverMaterials[Math.floor(getRandom(0, coverMaterials.length))];
    return createBox(material, [0.035, getRandom(0.19, 0.28), 0.19], [index * 0.038 - 0.39, 0, getRandom(0.02, 0.05)]);
  });
}

function createLeaf(length) {
  const geometry = deformGeometry(new PlaneGeometry(1, 1, 4, 10).translate(0, 0.5, 0), (vertex) => {
    const x = vertex.x * 0.36 * Math.sin(Math.PI * vertex.y ** 1.3 * 0.97 + 0.08);
    vertex.set(x, vertex.y * (1 - 0.25 * vertex.y), 0.55 * vertex.y ** 2 - 0.5 * Math.abs(x)).multiplyScalar(length);
  });
  return createMesh(foliage, geometry);
}

export function createPottedPlant(position, scale) {
  const getRandom = createRandom(6);
  return createGroup({ position, scale }, [
    createRevolution(materials.white, [
      [0, 0],
      [0.06, 0],
      [0.08, 0.13],
      [0.072, 0.13],
      [0.07, 0.11],
      [0, 0.11],
    ]),
    repeatItem(26, (index) =>
      createGroup({ position: [0, 0.1, 0], rotation: [index * 0.032 - 0.2, index * 2.4, 0] }, [
        createLeaf(getRandom(0.26, 0.38) - index * 0.004),
      ]),
    ),
  ]);
}

export function createBookcase(position) {
  const getRandom = createRandom(9);
  const height = (SHELF_COUNT - 1) * SHELF_SPACING + 0.06;
  const shelfContents = [
    repeatItem(11, (index) => createBinder(coverMaterials[Math.floor(index / 4)], [index * 0.066 - 0.38, 0, 0.01])),
    createBooks(19, getRandom),
    repeatItem(10, (index) => createBinder(coverMaterials[2 + Math.floor(index / 3)], [index * 0.066 - 0.38, 0, 0.01])),
    [createPottedPlant([-0.12, 0, 0], 1), createGroup({ position: [0.5, 0, 0] }, createBooks(6, getRandom))],
  ];
  return createGroup({ position }, [
    mirrorItem((side) => createBox(walnut, [0.025, height, 0.32], [(side * WIDTH) / 2, 0, 0])),
    createBox(walnut, [WIDTH, height, 0.01], [0, 0, -0.15]),
    shelfContents.map((contents, index) =>
      createGroup({ position: [0, 0.06 + index * SHELF_SPACING, 0] }, [
        createBox(walnut, [WIDTH, 0.025, 0.32], [0, -0.025, 0]),
        contents,
      ]),
    ),
  ]);
}
