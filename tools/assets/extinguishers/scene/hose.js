// The hose, the stowed outlet, and the straps that hold it against the cylinder.
import * as THREE from 'three';
import { toCreasedNormals } from 'three/addons/utils/BufferGeometryUtils.js';
import {
  createBezierPath,
  createBox,
  createGroovedRod,
  createHexNut,
  createLathe,
  createMesh,
  createRod,
  createTube,
} from './geometry.js';
import { MATERIALS } from './materials.js';
import { OUTLET_BY_TYPE } from './outlets.js';
import { createPart } from './part.js';
import { HOSE_PORT } from './valve.js';

const COUPLING_LENGTH = 30;
const HOSE_INSET = COUPLING_LENGTH - 3;

/** Returns the meshes of a crimped coupling that extends from `position` along +Y rotated by `angleZ`. */
export function createCoupling(design, position, angleZ) {
  const { hoseRadius } = OUTLET_BY_TYPE[design.outlet.type];
  const material = design.valve.finish === 'chrome' ? MATERIALS.chrome : MATERIALS.brass;
  return [
    createGroovedRod(5.6, -8, 1, 4),
    createHexNut(hoseRadius + 3.6, 0, 8),
    createRod(hoseRadius - 1, 7, 11),
    createGroovedRod(hoseRadius + 1.6, 9.5, COUPLING_LENGTH, 3),
  ].map((geometry) => createMesh(geometry.rotateZ(angleZ), material, position));
}

function getOutletAxisX({ cylinder, outlet }) {
  return -cylinder.radius - OUTLET_BY_TYPE[outlet.type].clearance;
}

/** A long hose hangs behind an upright wand and rises into it from below. */
function createLoopedPath(start, end) {
  const [x, z] = [end.x - 52, -78];
  return createBezierPath([
    [start.x, start.y, 0],
    [start.x - 50, start.y, 0],
    [x + 8, start.y - 30, z],
    [x, start.y - 170, z],
    [x - 5, start.y - 260, z],
    [x - 4, end.y + 70, z],
    [x - 3, end.y - 40, z],
    [x - 2, end.y - 130, z],
    [end.x, end.y - 130, 0],
    [end.x, end.y - 40, 0],
    [end.x, end.y - 25, 0],
    [end.x, end.y - 10, 0],
    [end.x, end.y, 0],
  ]);
}

/** A hose that reaches far down bows outward first; a short one makes a quarter turn. */
function createHangingPath(start, end) {
  const drop = start.y - end.y;
  if (drop <= 160) {
    const bendX = THREE.MathUtils.lerp(start.x, end.x, 0.7);
    return createBezierPath([
      [start.x, start.y, 0],
      [bendX, start.y, 0],
      [end.x, end.y + drop * 0.65, 0],
      [end.x, end.y, 0],
    ]);
  }
  const apex = { x: Math.min(end.x - 14, start.x - 58), y: start.y - 88 };
  const tangentLength = (apex.y - end.y) * 0.4;
  return createBezierPath([
    [start.x, start.y, 0],
    [start.x - 40, start.y, 0],
    [apex.x, start.y - 36, 0],
    [apex.x, apex.y, 0],
    [apex.x, apex.y - tangentLength, 0],
    [end.x, end.y + tangentLength, 0],
    [end.x, end.y, 0],
  ]);
}

export function createHosePart(design) {
  const { cylinder, valve, outlet } = design;
  const { hoseRadius, isStowedUpright } = OUTLET_BY_TYPE[outlet.type];
  const port = { x: HOSE_PORT.x * valve.scale, y: cylinder.height + HOSE_PORT.y * valve.scale };
  const axisX = getOutletAxisX(design);
  const start = { x: port.x - HOSE_INSET, y: port.y };
  const path = isStowedUpright
    ? createLoopedPath(start, { x: axisX, y: outlet.inletY - HOSE_INSET })
    : createHangingPath(start, { x: axisX, y: outlet.inletY + HOSE_INSET });
  const meshes = [
    createMesh(createTube(path, hoseRadius), MATERIALS.rubber),
    ...createCoupling(design, [port.x, port.y, 0], Math.PI / 2),
    ...createCoupling(design, [axisX, outlet.inletY, 0], isStowedUpright ? Math.PI : 0),
  ];
  return createPart('hose', { meshes, anchor: path.getPoint(0.48) });
}

export function createOutletPart(design) {
  const { componentId, createMeshes, anchor, isStowedUpright } = OUTLET_BY_TYPE[design.outlet.type];
  const part = createPart(componentId, { meshes: createMeshes(), anchor });
  part.position.set(getOutletAxisX(design), design.outlet.inletY, 0);
  part.rotation.z = isStowedUpright ? 0 : Math.PI;
  return part;
}

function createClip(clipRadius) {
  const halfAngle = 2.35;
  const shape = new THREE.Shape()
    .absarc(0, 0, clipRadius + 2.4, -halfAngle, halfAngle)
    .absarc(0, 0, clipRadius + 0.7, halfAngle, -halfAngle, true);
  const options = { depth: 11, bevelSize: 0.6, bevelThickness: 0.6, bevelSegments: 2, curveSegments: 48 };
  return toCreasedNormals(new THREE.ExtrudeGeometry(shape, options), 0.2).rotateX(-Math.PI / 2);
}

export function createStrapMeshes(design) {
  const { radius } = design.cylinder;
  const { clearance, clipRadii } = OUTLET_BY_TYPE[design.outlet.type];
  const bandProfile = [
    [radius, -5],
    [radius + 1.3, -5],
    [radius + 1.3, 5],
    [radius, 5],
  ];
  return design.outlet.strapYs.flatMap((y, index) => {
    const bridgeLength = clearance - clipRadii[index] - 1;
    return [
      createMesh(createLathe(bandProfile, 96), MATERIALS.aluminum, [0, y, 0]),
      createMesh(createBox(4, 13, 18, 1.5), MATERIALS.stainless, [radius + 2, y, 0]),
      createMesh(createBox(bridgeLength, 10, 11, 1.5), MATERIALS.blackPlastic, [
        -radius - 0.5 - bridgeLength / 2,
        y,
        0,
      ]),
      createMesh(createClip(clipRadii[index]), MATERIALS.aluminum, [getOutletAxisX(design), y - 5.5, 0]),
    ];
  });
}
