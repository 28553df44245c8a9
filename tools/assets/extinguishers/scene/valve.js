// The valve assembly at scale 1, with its origin at the top of the cylinder neck.
import * as THREE from 'three';
import { createChannel } from './channelGeometry.js';
import { createDialTexture } from './dialTexture.js';
import {
  alignToZ,
  createBox,
  createGroovedRod,
  createHexNut,
  createLathe,
  createMesh,
  createRod,
  createWire,
} from './geometry.js';
import { createMaterial, MATERIALS } from './materials.js';
import { createPart } from './part.js';

export const HOSE_PORT = { x: -25, y: 31 };

const PORT_POSITION = [0, HOSE_PORT.y, 0];
const PIN_POSITION = [9, 63, 0];

const LEVER_STATIONS = [
  { x: -21, webY: 66, edgeY: 61, halfWidth: 12.4 },
  { x: -17, webY: 70.5, edgeY: 55, halfWidth: 12.5 },
  { x: -8, webY: 72.5, edgeY: 53, halfWidth: 12.5 },
  { x: 6, webY: 73.5, edgeY: 55, halfWidth: 12.5 },
  { x: 19, webY: 75.5, edgeY: 57.5, halfWidth: 12.5 },
  { x: 34, webY: 81, edgeY: 68, halfWidth: 12 },
  { x: 55, webY: 90.5, edgeY: 80, halfWidth: 12 },
  { x: 84, webY: 100.5, edgeY: 91.5, halfWidth: 13 },
  { x: 108, webY: 104.5, edgeY: 97, halfWidth: 13.5 },
  { x: 121, webY: 105, edgeY: 100, halfWidth: 11 },
  { x: 126, webY: 104.5, edgeY: 102, halfWidth: 5.5 },
];

const HANDLE_STATIONS = [
  { x: 17, webY: 32, edgeY: 45, halfWidth: 11.5 },
  { x: 20, webY: 31, edgeY: 50, halfWidth: 11.5 },
  { x: 30, webY: 31, edgeY: 51, halfWidth: 11.5 },
  { x: 43, webY: 33, edgeY: 47, halfWidth: 11.5 },
  { x: 60, webY: 34.5, edgeY: 45, halfWidth: 12 },
  { x: 84, webY: 31.5, edgeY: 41, halfWidth: 13 },
  { x: 106, webY: 24, edgeY: 32.5, halfWidth: 13.5 },
  { x: 118, webY: 18.5, edgeY: 24, halfWidth: 11 },
  { x: 123, webY: 16.5, edgeY: 19, halfWidth: 5.5 },
];

function createRivet(position, halfLength) {
  const head = [
    [2, halfLength],
    [4.2, halfLength],
    [4.2, halfLength + 1.7, 3],
    [0, halfLength + 2],
  ];
  const oppositeHead = head.map(([radius, y, filletRadius]) => [radius, -y, filletRadius]).reverse();
  return createMesh(alignToZ(createLathe([...oppositeHead, ...head])), MATERIALS.chrome, position);
}

function createGaugePort(material) {
  return [
    createMesh(
      alignToZ(
        createLathe([
          [8, 14],
          [8, 17],
          [4.5, 17],
          [4.5, 14],
        ]),
      ),
      material,
      PORT_POSITION,
    ),
    createMesh(alignToZ(createRod(4.6, 14, 15.5)), MATERIALS.cavity, PORT_POSITION),
  ];
}

/** The burst disc of a CO2 valve is on the rear face, where it cannot be mistaken for a gauge. */
function createBurstDisc(material) {
  return [
    createMesh(alignToZ(createHexNut(9.5, -23, -14)), material, PORT_POSITION),
    createMesh(alignToZ(createRod(6, -28, -22, 1.5)), material, PORT_POSITION),
    createMesh(createBox(21, 20, 3, 1.2), material, [0, 33, 14.2]),
  ];
}

function createBodyPart({ finish, gauge }) {
  const material = MATERIALS[finish];
  const hosePort = createLathe([
    [11.5, 14],
    [11.5, -HOSE_PORT.x, 1],
    [6, -HOSE_PORT.x],
    [6, 16],
  ]);
  const meshes = [
    createMesh(createGroovedRod(13.6, -18, 0.5, 8, 1), material),
    createMesh(alignToZ(new THREE.TorusGeometry(14.4, 1.8, 12, 48)), MATERIALS.sealRubber, [0, -2, 0]),
    createMesh(createRod(21, 0.4, 3.5), material),
    createMesh(createHexNut(23, 3.5, 11.5), material),
    createMesh(
      createLathe([
        [17, 11],
        [17, 13.5],
        [13.5, 14.5, 1.5],
        [13.5, 20],
      ]),
      material,
    ),
    createMesh(createBox(32, 33, 29, 3.5), material, [0, 33.5, 0]),
    createMesh(createBox(31, 22, 20, 3), material, [0, 57, 0]),
    createMesh(createBox(19, 15, 19, 3), material, [21, 41, 0]),
    createMesh(hosePort.rotateZ(Math.PI / 2), material, PORT_POSITION),
    createMesh(createRod(6.1, 16, 21).rotateZ(Math.PI / 2), MATERIALS.cavity, PORT_POSITION),
    createMesh(alignToZ(createRod(2.2, -10.1, 10.1, 0.1)), MATERIALS.cavity, PIN_POSITION),
    ...(gauge ? createGaugePort(material) : createBurstDisc(material)),
  ];
  return createPart('valve', { meshes, anchor: [0, 36, 0] });
}

function createStemPart() {
  const springPoints = Array.from({ length: 85 }, (_, index) => [
    6.5 * Math.cos(index * 0.52),
    22 - index * 0.38,
    6.5 * Math.sin(index * 0.52),
  ]);
  const meshes = [
    createMesh(
      createLathe([
        [0, 22],
        [7.5, 22],
        [7.5, 26],
        [3, 31, 2],
        [3, 70.5, 1.5],
        [0, 70.5],
      ]),
      MATERIALS.brass,
    ),
    createMesh(alignToZ(new THREE.TorusGeometry(6, 1.5, 12, 32)), MATERIALS.sealRubber, [0, 27, 0]),
    createMesh(createWire(springPoints, 0.9), MATERIALS.stainless),
  ];
  return createPart('valveStem', { meshes, anchor: [0, 42, 0] });
}

function createGaugePart(gauge) {
  const housing = [
    [0, 21],
    [17.5, 21, 3],
    [18, 29],
    [19.6, 29.3],
    [19.6, 34, 1.8],
    [16.8, 34, 0.9],
    [16.5, 31],
  ];
  const dialMaterial = createMaterial({
    map: createDialTexture(gauge),
    roughness: 0.7,
    clearcoat: 0.6,
    clearcoatRoughness: 0.04,
  });
  const needleShape = new THREE.Shape().moveTo(-1.2, -3).lineTo(1.2, -3).lineTo(0.25, 14).lineTo(-0.25, 14);
  const needle = new THREE.ExtrudeGeometry(needleShape, { depth: 0.3, bevelEnabled: false }).rotateZ(-0.08);
  const meshes = [
    createMesh(alignToZ(createGroovedRod(4.4, 9, 17, 4)), MATERIALS.brass, PORT_POSITION),
    createMesh(alignToZ(createHexNut(7.5, 17, 21.2)), MATERIALS.brass, PORT_POSITION),
    createMesh(alignToZ(createLathe(housing, 64)), MATERIALS.chrome, PORT_POSITION),
    createMesh(new THREE.CircleGeometry(16.7, 64).translate(0, 0, 31.8), dialMaterial, PORT_POSITION),
    createMesh(needle.translate(0, 0, 32.3), MATERIALS.blackPlastic, PORT_POSITION),
    createMesh(alignToZ(createRod(2, 31.8, 33.1)), MATERIALS.brass, PORT_POSITION),
  ];
  // The anchor is low on the dial, so that the marker leaves the needle and the green band visible.
  return createPart('gauge', { meshes, anchor: [0, HOSE_PORT.y - 15, 30], facing: [0, 0, 1] });
}

function createLeverPart(material) {
  const meshes = [
    createMesh(createChannel(LEVER_STATIONS), material),
    createMesh(alignToZ(createRod(2.4, -13.15, 13.15, 0.1)), MATERIALS.cavity, PIN_POSITION),
    createRivet([-10, 61, 0], 12.8),
  ];
  return createPart('lever', { meshes, anchor: [96, 101, 0] });
}

function createHandlePart(material) {
  const meshes = [createMesh(createChannel(HANDLE_STATIONS), material), createRivet([25, 42, 0], 11.8)];
  return createPart('handle', { meshes, anchor: [100, 27.5, 0] });
}

/** The loop of the seal passes through the ring of the pin and around the lever. */
function createTamperSeal() {
  const loop = [
    [28, 65, 29],
    [27, 77, 27],
    [27, 80, 15],
    [27, 79.6, 4],
    [27, 79, -8],
    [27, 73, -13.9],
    [27, 63, -13.6],
    [27, 60.5, 0],
    [28, 61, 16],
  ];
  return [
    createMesh(createWire(loop, 0.9, true), MATERIALS.yellowPlastic),
    createMesh(createBox(6, 7, 4.5, 1), MATERIALS.yellowPlastic, [28, 64, 30]),
    createMesh(createBox(3, 14, 1.2, 0.5).rotateZ(0.3), MATERIALS.yellowPlastic, [30, 55, 30.6]),
    createMesh(createBox(11, 19, 1.4, 0.7).rotateZ(0.3), MATERIALS.yellowPlastic, [34.6, 40, 30.6]),
  ];
}

function createPinPart(hasTamperSeal) {
  const ringRadius = 14;
  const ringCenter = [24.5, 63, 23];
  const shaftPoints = [
    [0, 0, -20],
    [0, 0, 0],
    [0, 0, 14],
    [0.6, 0, 17.5],
    [2.4, 0, 19],
  ];
  const meshes = [
    createMesh(createWire(shaftPoints, 1.7), MATERIALS.chrome, PIN_POSITION),
    createMesh(new THREE.TorusGeometry(ringRadius, 2, 16, 72).rotateY(-0.3), MATERIALS.aluminum, ringCenter),
    ...(hasTamperSeal ? createTamperSeal() : []),
  ];
  const anchor = [
    ringCenter[0] + ringRadius * Math.cos(0.3),
    ringCenter[1],
    ringCenter[2] + ringRadius * Math.sin(0.3),
  ];
  return createPart('pin', { meshes, anchor });
}

/** Returns the parts of the valve assembly, placed on top of the cylinder. */
export function createValveParts({ valve, cylinder }, hasTamperSeal) {
  const handleMaterial = MATERIALS[valve.handleFinish];
  const parts = [
    createBodyPart(valve),
    createStemPart(),
    createLeverPart(handleMaterial),
    createHandlePart(handleMaterial),
    createPinPart(hasTamperSeal),
    ...(valve.gauge ? [createGaugePart(valve.gauge)] : []),
  ];
  for (const part of parts) {
    part.position.y = cylinder.height;
    part.scale.setScalar(valve.scale);
  }
  return parts;
}
