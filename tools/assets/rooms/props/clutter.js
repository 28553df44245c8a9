import { IcosahedronGeometry, PlaneGeometry } from 'three';
import { createMaterial, createPicture, materials } from '../modeling/materials.js';
import { createRandom, sampleNoise } from '../modeling/random.js';
import {
  ALONG_X,
  QUARTER_TURN,
  createBox,
  createCylinder,
  createDecal,
  createExtrusion,
  createGroup,
  createMesh,
  createRevolution,
  createRing,
  deformGeometry,
  repeatItem,
} from '../modeling/shapes.js';
import { createSvg, drawLine, drawRectangle } from '../modeling/textures.js';

const packingTape = createMaterial('#8f6a3a', { roughness: 0.25 });
const shippingLabel = createPicture(
  createSvg(120, 80, [
    drawRectangle(0, 0, 120, 80, '#eeeae0'),
    drawLine('M12 14H80M12 26H58', '#555', 5),
    repeatItem(16, (index) => drawRectangle(10 + index * 6.3, 40, 1.5 + ((index * 7) % 3) * 1.5, 30, '#222')),
  ]),
);
const uprightMark = createMaterial('#3a2a1a', { roughness: 0.8 });
const ARROW_OUTLINE = [
  [-0.002, 0],
  [0.002, 0],
  [0.002, 0.03],
  [0.009, 0.03],
  [0, 0.045],
  [-0.009, 0.03],
  [-0.002, 0.03],
];

/** A taped shipping box with a label and "this way up" arrows. */
export function createCardboardBox([width, height, depth], position, yaw = 0) {
  const front = depth / 2;
  return createGroup({ position, yaw }, [
    createBox(materials.cardboard, [width, height, depth], [0, 0, 0], { bevel: 0.005 }),
    createBox(packingTape, [0.05, height * 0.3, depth + 0.002], [0, height * 0.7 + 0.001, 0], { bevel: 0 }),
    createDecal(shippingLabel, [width * 0.32, width * 0.21], [width * 0.22, height * 0.36, front + 0.001]),
    [0, 0.028].map((offset) =>
      createExtrusion(uprightMark, ARROW_OUTLINE, 0.0005, [offset - width * 0.36, height * 0.18, front], {
        bevel: 0.0005,
      }),
    ),
  ]);
}

/** A crumpled ball of paper. Its folds depend on `position`. */
export function createPaperBall(material, radius, position) {
  const seed = position[0] * 31 + position[2] * 17;
  const geometry = deformGeometry(new IcosahedronGeometry(1, 4), (vertex) => {
    const fold = Math.abs(sampleNoise(vertex.x * 1.4 + seed, vertex.y * 1.4, vertex.z * 1.4));
    const wrinkle = sampleNoise(vertex.x * 4, vertex.y * 4 + seed, vertex.z * 4);
    vertex.multiplyScalar(radius * (1.12 - 0.5 * fold + 0.12 * wrinkle));
  });
  return createMesh(material, geometry.translate(0, radius * 0.85, 0), position);
}

/** A dropped cloth, `size` meters across. Its folds depend on `position`. */
export function createRag(material, size, position) {
  const seed = position[0] * 13 + position[2] * 7;
  const geometry = deformGeometry(new PlaneGeometry(1, 1, 30, 30).rotateX(-QUARTER_TURN), (vertex) => {
    const { x, z } = vertex;
    const fold = sampleNoise(x * 4 + z * 2, z * 1.5, seed) + 1;
    const height = 0.01 + fold * 0.13 * (1.05 - 2 * (x * x + z * z));
    vertex.set(
      x + 0.1 * sampleNoise(x * 2, z * 2, seed + 3),
      height,
      z * 0.8 + 0.1 * sampleNoise(x * 2, z * 2, seed + 6),
    );
    vertex.multiplyScalar(size);
  });
  return createMesh(material, geometry, position, [0, seed, 0]);
}

export function createPaperStack(sheetCount, position) {
  const getRandom = createRandom(sheetCount);
  return createGroup(
    { position },
    repeatItem(sheetCount, (index) =>
      createBox(materials.paper, [0.21, 0.004, 0.29], [getRandom(-0.01, 0.01), index * 0.006, 0], {
        bevel: 0,
        rotation: [0, getRandom(-0.16, 0.16), 0],
      }),
    ),
  );
}

/** A tin with a paper label: paint, oil or food. */
export function createTin(labelMaterial, radius, height, position) {
  return createGroup({ position }, [
    createCylinder(materials.steel, radius, height),
    createCylinder(labelMaterial, radius + 0.001, height * 0.76, [0, height * 0.1, 0]),
    createCylinder(materials.paper, radius + 0.002, height * 0.2, [0, height * 0.42, 0]),
    createRing(materials.steel, radius - 0.002, 0.003, [0, height, 0]),
  ]);
}

export function createBottle(material, height, position) {
  const radius = height * 0.14;
  const profile = [
    [0, 0],
    [radius, 0],
    [radius, height * 0.58],
    [radius * 0.85, height * 0.67],
    [radius * 0.36, height * 0.78],
    [radius * 0.34, height],
  ];
  return createGroup({ position }, [
    createRevolution(material, profile),
    createCylinder(materials.paper, radius + 0.001, height * 0.28, [0, height * 0.16, 0]),
    createCylinder(materials.black, radius * 0.42, height * 0.09, [0, height * 0.93, 0]),
  ]);
}

/** A swivel caster that stands on the floor, `height` meters tall. */
export function createCaster(height, position, yaw = 0) {
  const radius = height * 0.42;
  return createGroup({ position, yaw }, [
    createCylinder(materials.rubber, radius, radius * 0.8, [-radius * 0.4, radius, 0], ALONG_X),
    createBox(materials.galvanized, [radius * 1.1, height - radius * 0.75, radius * 0.9], [0, radius * 0.75, 0]),
  ]);
}
