// Nozzles, the horn and wands. Each is modeled along +Y, from its hose inlet at the origin.
import {
  createBezierPath,
  createBox,
  createGroovedRod,
  createHexNut,
  createLathe,
  createMesh,
  createTube,
} from './geometry.js';
import { MATERIALS } from './materials.js';

function createNozzle() {
  return [
    createMesh(createGroovedRod(11.5, 0, 26, 4), MATERIALS.blackPlastic),
    createMesh(
      createLathe([
        [10, 25],
        [10, 58, 6],
        [14.5, 84, 1.5],
        [11.5, 84],
        [6, 50],
        [0, 50],
      ]),
      MATERIALS.blackPlastic,
    ),
  ];
}

function createJetNozzle() {
  const profile = [
    [0, 0],
    [12, 0, 1.5],
    [12, 10],
    [10, 12],
    [10, 40, 4],
    [6, 68],
    [7.2, 69],
    [7.2, 74],
    [3, 74],
    [3, 60],
  ];
  return [createMesh(createLathe(profile), MATERIALS.blackPlastic)];
}

function createHorn() {
  const cone = [
    [0, 102],
    [17, 102, 3],
    [18, 116, 5],
    [24, 140, 16],
    [44, 336],
    [46, 337],
    [46.4, 346, 1.5],
    [42, 346],
    [19, 140],
    [0, 140],
  ];
  return [
    createMesh(createGroovedRod(15, 0, 92, 8, 1.4), MATERIALS.rubber),
    createMesh(createHexNut(14, 92, 102), MATERIALS.brass),
    createMesh(createLathe(cone, 96), MATERIALS.blackPlastic),
  ];
}

function createAspiratingNozzle() {
  const jet = [
    [0, 0],
    [11, 0],
    [16.5, 10, 3],
    [16.5, 16],
    [5, 16],
    [3.5, 32],
    [0, 32],
  ];
  const barrel = [
    [12, 38],
    [17, 38],
    [17, 52],
    [15.5, 54],
    [15.5, 156, 6],
    [20, 184, 1.2],
    [17.5, 184],
    [12, 150],
    [12, 38],
  ];
  // The gaps between the ribs are the air inlets.
  const ribs = Array.from({ length: 6 }, (_, index) =>
    createMesh(
      createBox(7, 26, 3.5, 1)
        .translate(0, 27, 14.4)
        .rotateY((index * Math.PI) / 3),
      MATERIALS.whitePlastic,
    ),
  );
  return [
    createMesh(createLathe(jet), MATERIALS.blackPlastic),
    ...ribs,
    createMesh(createLathe(barrel), MATERIALS.whitePlastic),
    createMesh(createGroovedRod(17, 62, 112, 7), MATERIALS.rubber),
  ];
}

function createSprayWand() {
  const headPosition = [11, 277, 0];
  const headAngle = -Math.PI / 4;
  const pipePath = createBezierPath([
    [0, 80, 0],
    [0, 140, 0],
    [0, 200, 0],
    [0, 254, 0],
    [0, 264, 0],
    [3, 269, 0],
    headPosition,
  ]);
  const sprayHead = createLathe([
    [8, 8],
    [8, 19, 2],
    [4.5, 24],
    [2, 24],
    [2, 15],
  ]);
  return [
    createMesh(createGroovedRod(12.5, 0, 78, 7, 1), MATERIALS.rubber),
    createMesh(createHexNut(9.5, 78, 86), MATERIALS.chrome),
    createMesh(createTube(pipePath, 5.5), MATERIALS.stainless),
    createMesh(createHexNut(10, -1, 9).rotateZ(headAngle), MATERIALS.chrome, headPosition),
    createMesh(sprayHead.rotateZ(headAngle), MATERIALS.chrome, headPosition),
  ];
}

function createCupWand() {
  const cupPosition = [-62, 460, 0];
  const cupAngle = (5 * Math.PI) / 6;
  const pipePath = createBezierPath([
    [0, 108, 0],
    [0, 200, 0],
    [0, 330, 0],
    [0, 440, 0],
    [0, 484, 0],
    [-40, 498, 0],
    cupPosition,
  ]);
  const cup = createLathe(
    [
      [0, 8],
      [13, 8, 2],
      [14, 20, 4],
      [31, 52, 9],
      [33, 92],
      [34.5, 93],
      [34.5, 98],
      [31, 98],
      [28, 54],
      [0, 40],
    ],
    72,
  );
  return [
    createMesh(createGroovedRod(14.5, 0, 104, 9, 1.2), MATERIALS.rubber),
    createMesh(createHexNut(12, 104, 114), MATERIALS.chrome),
    createMesh(createTube(pipePath, 8), MATERIALS.stainless),
    createMesh(createHexNut(12.5, -3, 9).rotateZ(cupAngle), MATERIALS.chrome, cupPosition),
    createMesh(cup.rotateZ(cupAngle), MATERIALS.yellowPaint, cupPosition),
  ];
}

/**
 * `clearance` is the distance from the cylinder wall to the stowed outlet's axis, and `clipRadii` the radius that
 * each strap's clip grips. `tip` is where the agent leaves. `heldRollDegrees` turns a bent outlet toward the fire.
 */
export const OUTLET_BY_TYPE = {
  nozzle: {
    componentId: 'nozzle',
    createMeshes: createNozzle,
    hoseRadius: 8,
    clearance: 22,
    clipRadii: [10],
    anchor: [0, 70, 0],
    tip: [0, 84, 0],
  },
  jetNozzle: {
    componentId: 'nozzle',
    createMeshes: createJetNozzle,
    hoseRadius: 7.5,
    clearance: 22,
    clipRadii: [10],
    anchor: [0, 56, 0],
    tip: [0, 74, 0],
  },
  aspiratingNozzle: {
    componentId: 'nozzle',
    createMeshes: createAspiratingNozzle,
    hoseRadius: 7.5,
    clearance: 28,
    clipRadii: [15.5],
    anchor: [0, 88, 0],
    tip: [0, 184, 0],
  },
  horn: {
    componentId: 'horn',
    createMeshes: createHorn,
    hoseRadius: 8,
    clearance: 54,
    clipRadii: [38.6],
    anchor: [0, 220, 0],
    tip: [0, 346, 0],
  },
  sprayWand: {
    componentId: 'wand',
    createMeshes: createSprayWand,
    hoseRadius: 7.5,
    clearance: 26,
    clipRadii: [5.5],
    anchor: [0, 160, 0],
    tip: [28, 294, 0],
    heldRollDegrees: 90,
  },
  cupWand: {
    componentId: 'wand',
    createMeshes: createCupWand,
    hoseRadius: 9,
    clearance: 28,
    clipRadii: [10.6, 8],
    anchor: [-93, 406, 0],
    tip: [-111, 375, 0],
    heldRollDegrees: -35,
    isStowedUpright: true,
  },
};
