import { CylinderGeometry } from 'three';
import { createMaterial, materials } from '../../modeling/materials.js';
import { createRandom } from '../../modeling/random.js';
import { createCylinder, createMesh, createRing, deformGeometry, repeatItem } from '../../modeling/shapes.js';
import { textures } from '../../modeling/textures.js';
import { createPaperBall } from '../../props/clutter.js';

const RADIUS = 0.21;
const BASE_RADIUS = 0.17;
const HEIGHT = 0.48;
const FLUTE_COUNT = 26;

export const binFuel = { y: HEIGHT, width: RADIUS * 2 };

const scorchedPaper = createMaterial('#ecd2a8', { roughness: 0.85, texture: textures.soot, textureSize: 0.35 });

function createFlutedWall() {
  const geometry = new CylinderGeometry(RADIUS, BASE_RADIUS, HEIGHT, FLUTE_COUNT * 6, 16, true);
  return deformGeometry(geometry.translate(0, HEIGHT / 2, 0), (vertex) => {
    const isFluted = vertex.y > 0.07 && vertex.y < HEIGHT - 0.1;
    const scale = isFluted ? 0.985 + 0.015 * Math.cos(FLUTE_COUNT * Math.atan2(vertex.x, vertex.z)) : 1;
    vertex.set(vertex.x * scale, vertex.y, vertex.z * scale);
  });
}

function createPaperFill() {
  const getRandom = createRandom(2);
  const paperMaterials = [materials.char, scorchedPaper, scorchedPaper];
  return repeatItem(24, (index) => {
    const distance = 0.155 * Math.sqrt(index / 23);
    const angle = index * 2.4;
    const position = [distance * Math.cos(angle), HEIGHT - getRandom(0.04, 0.085), distance * Math.sin(angle)];
    return createPaperBall(paperMaterials[index % paperMaterials.length], getRandom(0.04, 0.052), position);
  });
}

export function createWasteBin() {
  return [
    createMesh(materials.galvanized, createFlutedWall()),
    createRing(materials.chrome, RADIUS, 0.008, [0, HEIGHT, 0]),
    createRing(materials.galvanized, RADIUS - 0.007, 0.005, [0, HEIGHT - 0.065, 0]),
    createCylinder(materials.rubber, BASE_RADIUS + 0.008, 0.028),
    createCylinder(materials.char, RADIUS - 0.016, 0.01, [0, HEIGHT - 0.08, 0]),
    createPaperFill(),
  ];
}
