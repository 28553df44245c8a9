import { PlaneGeometry } from 'three';
import { createMaterial, materials } from '../../modeling/materials.js';
import { createRandom } from '../../modeling/random.js';
import {
  QUARTER_TURN,
  createBox,
  createGroup,
  createMesh,
  createRevolution,
  deformGeometry,
  mirrorItem,
  repeatItem,
} from '../../modeling/shapes.js';
import { createCaster } from '../../props/clutter.js';
import { createTray } from '../../props/workshop.js';

const TRAY_SIZE = [0.54, 0.07, 0.42];
const STAND_HEIGHT = 0.27;
const PILE_HEIGHT = 0.11;

export const chipFuel = { y: STAND_HEIGHT + 0.09, width: 0.52 };

const magnesium = createMaterial('#e6e8ea', { roughness: 0.3, metalness: 0.6 });

/** A helical shaving, as a lathe cuts it. */
export function createChip(position, getRandom) {
  const radius = getRandom(0.005, 0.009);
  const turnCount = getRandom(1, 3.2);
  const geometry = deformGeometry(new PlaneGeometry(1, 1, 22, 1), (vertex) => {
    const angle = vertex.x * turnCount * 2 * Math.PI;
    vertex.set(vertex.x * turnCount * 0.014 + vertex.y * 0.007, radius * Math.cos(angle), radius * Math.sin(angle));
  });
  return createMesh(magnesium, geometry, position, [0, getRandom(0, Math.PI), getRandom(-0.4, 0.4)]);
}

/** The pile's height at `distance`, which is 0 at its center and 1 at its edge. */
function getPileHeight(distance) {
  return 0.045 + PILE_HEIGHT * Math.cos(distance * QUARTER_TURN) ** 1.5;
}

function createChipPile() {
  const getRandom = createRandom(3);
  const [radiusX, radiusZ] = [0.235, 0.18];
  const core = createRevolution(
    materials.darkSteel,
    [1, 0.75, 0.5, 0.25, 0].map((distance) => [distance * radiusX, getPileHeight(distance) - 0.014]),
  );
  core.scale.z = radiusZ / radiusX;
  const chips = repeatItem(1100, () => {
    const x = getRandom(-1, 1);
    const z = getRandom(-1, 1);
    const y = getPileHeight(Math.min(1, Math.hypot(x, z))) + getRandom(-0.012, 0.01);
    return createChip([x * radiusX, y, z * radiusZ], getRandom);
  });
  return [core, chips];
}

export function createChipTray() {
  return [
    mirrorItem((side) =>
      mirrorItem((end) => [
        createCaster(0.09, [side * 0.22, 0, end * 0.16], 1),
        createBox(materials.yellow, [0.03, STAND_HEIGHT - 0.1, 0.03], [side * 0.22, 0.09, end * 0.16]),
      ]),
    ),
    [0.09, STAND_HEIGHT - 0.025].map((y) => createBox(materials.yellow, [0.49, 0.025, 0.37], [0, y, 0])),
    createGroup({ position: [0, STAND_HEIGHT, 0] }, [createTray(materials.scorchedSteel, TRAY_SIZE), createChipPile()]),
  ];
}
