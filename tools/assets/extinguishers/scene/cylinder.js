import * as THREE from 'three';
import { FRONT_YAW_DEGREES } from './designs.js';
import { createGroovedRod, createLathe, createMesh, createRod } from './geometry.js';
import { createLabelTexture, LABEL_ARC_RADIANS } from './labelTexture.js';
import { createMaterial, MATERIALS } from './materials.js';
import { createPart } from './part.js';

const SEGMENT_COUNT = 96;
const NECK_HEIGHT = 11;
const LABEL_AZIMUTH = THREE.MathUtils.degToRad(2 - FRONT_YAW_DEGREES);

const CREATE_PROFILE_BY_FOOT = {
  skirt: (radius) => [
    [radius - 3, 0],
    [radius + 0.5, 0, 1.8],
    [radius + 0.5, 19, 1],
    [radius - 1, 21, 1],
    [radius, 24, 1.5],
  ],
  flat: (radius) => [
    [0, 0],
    [radius, 0, 17],
  ],
  boot: (radius) => [[0, 4], [radius, 4, 4], ...createWeldProfile(radius, 46)],
};

function createWeldProfile(radius, y) {
  return [
    [radius, y - 2],
    [radius + 0.9, y, 1.5],
    [radius, y + 2],
  ];
}

function createShellProfile({ radius, height, domeHeight, foot }, neckRadius) {
  const shoulderY = height - NECK_HEIGHT - domeHeight;
  const domeAngle = Math.acos((neckRadius + 7) / radius);
  const dome = Array.from({ length: 49 }, (_, index) => (domeAngle * index) / 48).map((angle) => [
    radius * Math.cos(angle),
    shoulderY + domeHeight * Math.sin(angle),
    0,
  ]);
  const shoulder = foot === 'boot' ? createWeldProfile(radius, shoulderY - 4) : [[radius, shoulderY - 1, 0]];
  const neck = [
    [neckRadius, height - NECK_HEIGHT - 0.5, 6],
    [neckRadius, height, 1],
    [neckRadius - 5, height],
    [neckRadius - 5, height - 4],
  ];
  return [...CREATE_PROFILE_BY_FOOT[foot](radius), ...shoulder, ...dome, ...neck];
}

function createBoot(radius) {
  const outerRadius = radius + 3;
  const profile = [
    [0, 0],
    [outerRadius, 0, 4],
    [outerRadius, 9],
    [outerRadius - 1, 10],
    [outerRadius, 11],
    [outerRadius, 32, 2.5],
    [radius - 1, 33],
  ];
  return createMesh(createLathe(profile, SEGMENT_COUNT), MATERIALS.blackPlastic);
}

export function createCylinderPart({ cylinder, valve }, strapMeshes) {
  const { radius, height, domeHeight, finish, foot } = cylinder;
  const neckRadius = 19 * valve.scale;
  const meshes = [
    createMesh(createLathe(createShellProfile(cylinder, neckRadius), SEGMENT_COUNT), MATERIALS[finish]),
    createMesh(createRod(neckRadius - 4.8, height - 3, height - 2), MATERIALS.cavity),
    ...(foot === 'boot' ? [createBoot(radius)] : []),
    ...strapMeshes,
  ];
  return createPart('cylinder', { meshes, anchor: [0, height - NECK_HEIGHT - domeHeight, 0] });
}

export function createLabelPart(design, model) {
  const { bottomY, height } = design.label;
  const radius = design.cylinder.radius + 0.3;
  const startAngle = LABEL_AZIMUTH - LABEL_ARC_RADIANS / 2;
  const geometry = new THREE.CylinderGeometry(radius, radius, height, 64, 1, true, startAngle, LABEL_ARC_RADIANS);
  const material = createMaterial({
    map: createLabelTexture(design, model),
    color: '#e4e4e4',
    alphaTest: 0.5,
    roughness: 0.22,
    specularIntensity: 0.55,
  });
  const mesh = createMesh(geometry, material, [0, bottomY + height / 2, 0]);
  // Drawing the label first lets the depth test skip the shading of the shell behind it.
  mesh.renderOrder = -1;
  // The anchor is beside the rating, where the marker hides no print.
  const facing = new THREE.Vector3().setFromCylindricalCoords(1, LABEL_AZIMUTH + 0.8, 0);
  const anchor = facing
    .clone()
    .multiplyScalar(radius)
    .setY(bottomY + height * 0.05);
  return createPart('label', { meshes: [mesh], anchor, facing });
}

export function createSiphonTubePart({ cylinder: { height }, valve }) {
  const isHighPressure = valve.gauge === null;
  const meshes = [
    createMesh(createRod(7, 25, height - 44), isHighPressure ? MATERIALS.aluminum : MATERIALS.whitePlastic),
    createMesh(
      createGroovedRod(10, height - 46, height - 22, 4),
      isHighPressure ? MATERIALS.brass : MATERIALS.blackPlastic,
    ),
  ];
  return createPart('siphonTube', { meshes, anchor: [0, height * 0.6, 0] });
}
