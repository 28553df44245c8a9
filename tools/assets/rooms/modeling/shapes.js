// Units are meters and radians. y is up, and the camera looks along -z.
import * as THREE from 'three';
import { RoundedBoxGeometry } from 'three/addons/geometries/RoundedBoxGeometry.js';
import { toCreasedNormals } from 'three/addons/utils/BufferGeometryUtils.js';

export const QUARTER_TURN = Math.PI / 2;
/** Rotations that turn a shape's y axis toward +z and toward +x. */
export const ALONG_Z = [QUARTER_TURN, 0, 0];
export const ALONG_X = [0, 0, -QUARTER_TURN];
/** The rotation that lays a plate or decal flat, face up. */
export const FACE_UP = [-QUARTER_TURN, 0, 0];

const ORIGIN = [0, 0, 0];
const CREASE_ANGLE = 0.7;

function setTransform(object, position = ORIGIN, rotation = ORIGIN) {
  object.position.set(...position);
  object.rotation.set(...rotation, 'YXZ');
  return object;
}

function creaseNormals(geometry) {
  // toCreasedNormals merges vertices within 0.01 units, so it runs on an enlarged geometry.
  return toCreasedNormals(geometry.scale(100, 100, 100), CREASE_ANGLE).scale(0.01, 0.01, 0.01);
}

function createBoxGeometry(size, bevel) {
  return bevel > 0 ? new RoundedBoxGeometry(...size, bevel > 0.01 ? 3 : 1, bevel) : new THREE.BoxGeometry(...size);
}

/** Returns `count` results of `createItem(index)`. */
export function repeatItem(count, createItem) {
  return Array.from({ length: count }, (_, index) => createItem(index));
}

/** Returns `createItem(-1)` and `createItem(1)`, for the two sides of a symmetric object. */
export function mirrorItem(createItem) {
  return [createItem(-1), createItem(1)];
}

/** `children` may hold nested arrays. `yaw` is short for a rotation about y. */
export function createGroup({ position, yaw = 0, rotation = [0, yaw, 0], scale = 1 }, children) {
  const group = setTransform(new THREE.Group(), position, rotation).add(...children.flat(Infinity));
  group.scale.setScalar(scale);
  return group;
}

export function createMesh(material, geometry, position, rotation) {
  return setTransform(new THREE.Mesh(geometry, material), position, rotation);
}

/** `position` is the center of the bottom face. */
export function createBox(material, size, position, { bevel = 0.004, rotation } = {}) {
  return createMesh(material, createBoxGeometry(size, bevel).translate(0, size[1] / 2, 0), position, rotation);
}

/** A box that is mounted on a surface facing +z. `position` is the center of the back face. */
export function createPlate(material, size, position, { bevel = 0, rotation } = {}) {
  return createMesh(material, createBoxGeometry(size, bevel).translate(0, 0, size[2] / 2), position, rotation);
}

/** A rectangle that faces +z and shows the whole texture of `material`. */
export function createDecal(material, size, position, rotation) {
  return createMesh(material, new THREE.PlaneGeometry(...size), position, rotation);
}

/** Revolves `profile`, a list of [radius, y] points, about the y axis. */
export function createRevolution(material, profile, position, rotation) {
  const maxRadius = Math.max(...profile.map(([radius]) => radius));
  const segmentCount = THREE.MathUtils.clamp(Math.round(maxRadius * 320), 12, 64);
  const points = profile.map((point) => new THREE.Vector2(...point));
  return createMesh(material, creaseNormals(new THREE.LatheGeometry(points, segmentCount)), position, rotation);
}

/** `position` is the center of the bottom face. */
export function createCylinder(material, radius, height, position, rotation) {
  const bevel = Math.min(radius * 0.15, height * 0.3, 0.006);
  const profile = [
    [0, 0],
    [radius, 0],
    [radius, height - bevel],
    [radius - bevel, height],
    [0, height],
  ];
  return createRevolution(material, profile, position, rotation);
}

/** An ellipsoid with the three `radii`. */
export function createEllipsoid(material, radii, position, rotation) {
  return createMesh(material, new THREE.SphereGeometry(1, 16, 12).scale(...radii), position, rotation);
}

/** A torus about the y axis. */
export function createRing(material, radius, tubeRadius, position, rotation) {
  const geometry = new THREE.TorusGeometry(radius, tubeRadius, 8, radius > 0.08 ? 56 : 20).rotateX(QUARTER_TURN);
  return createMesh(material, geometry, position, rotation);
}

/** A smooth tube through `points`; two points make a straight rod. */
export function createTube(material, radius, points) {
  const curve = new THREE.CatmullRomCurve3(points.map((point) => new THREE.Vector3(...point)));
  const segmentCount = points.length === 2 ? 1 : points.length * 7;
  return createMesh(material, new THREE.TubeGeometry(curve, segmentCount, radius, 10));
}

/** Extrudes `outline`, a list of [x, y] points, by `depth` about z = 0. */
export function createExtrusion(material, outline, depth, position, { bevel = 0.002, rotation } = {}) {
  const shape = new THREE.Shape(outline.map((point) => new THREE.Vector2(...point)));
  const geometry = new THREE.ExtrudeGeometry(shape, {
    depth,
    bevelSize: bevel,
    bevelThickness: bevel,
    bevelSegments: 3,
  });
  return createMesh(material, creaseNormals(geometry.translate(0, 0, -depth / 2)), position, rotation);
}

/** Moves each vertex of `geometry` with `moveVertex(vertex)`, which mutates its argument. */
export function deformGeometry(geometry, moveVertex) {
  const { position } = geometry.attributes;
  const vertex = new THREE.Vector3();
  for (let index = 0; index < position.count; index++) {
    moveVertex(vertex.fromBufferAttribute(position, index));
    position.setXYZ(index, vertex.x, vertex.y, vertex.z);
  }
  geometry.computeVertexNormals();
  return geometry;
}
