import * as THREE from 'three';
import { RoundedBoxGeometry } from 'three/addons/geometries/RoundedBoxGeometry.js';

const DEFAULT_FILLET_RADIUS = 0.6;

function createVector(coordinates) {
  return new THREE.Vector3(...coordinates);
}

export function createMesh(geometry, material, position = [0, 0, 0]) {
  const mesh = new THREE.Mesh(geometry, material);
  mesh.position.set(...position);
  return mesh;
}

export function createGroup(children) {
  return new THREE.Group().add(...children);
}

/** Rotates a geometry that was modeled along +Y so that it lies along +Z. */
export function alignToZ(geometry) {
  return geometry.rotateX(Math.PI / 2);
}

function createFilletPoints(previous, corner, next, filletRadius) {
  const moveToward = (neighbor, scale) =>
    corner.clone().lerp(neighbor, scale * Math.min(0.45, filletRadius / corner.distanceTo(neighbor)));
  const fillet = new THREE.QuadraticBezierCurve(moveToward(previous, 1), corner, moveToward(next, 1));
  // The two outer points keep interpolated normals constant along the adjacent straight segments.
  return [moveToward(previous, 1.08), ...fillet.getPoints(filletRadius > 2 ? 8 : 3), moveToward(next, 1.08)];
}

/** Revolves `profile`, a list of [radius, y, filletRadius] ordered upward along the outer surface, around Y. */
export function createLathe(profile, segmentCount = 32) {
  const corners = profile.map(([radius, y]) => new THREE.Vector2(radius, y));
  const points = corners.flatMap((corner, index) => {
    const filletRadius = profile[index][2] ?? DEFAULT_FILLET_RADIUS;
    const isEndPoint = index === 0 || index === corners.length - 1;
    if (isEndPoint || filletRadius === 0) {
      return [corner];
    }
    return createFilletPoints(corners[index - 1], corner, corners[index + 1], filletRadius);
  });
  return new THREE.LatheGeometry(points, segmentCount);
}

export function createRod(radius, startY, endY, filletRadius = DEFAULT_FILLET_RADIUS) {
  return createLathe([
    [0, startY],
    [radius, startY, filletRadius],
    [radius, endY, filletRadius],
    [0, endY],
  ]);
}

/** Returns a rod along Y with circumferential grooves, for ferrules, threads and grips. */
export function createGroovedRod(radius, startY, endY, grooveCount, grooveDepth = 0.7) {
  const pitch = (endY - startY) / (grooveCount + 1);
  const grooves = Array.from({ length: grooveCount }, (_, index) => startY + pitch * (index + 1)).flatMap((y) => [
    [radius, y - pitch * 0.22],
    [radius - grooveDepth, y],
    [radius, y + pitch * 0.22],
  ]);
  return createLathe([[0, startY], [radius, startY, 1], ...grooves, [radius, endY, 1], [0, endY]]);
}

export function createBox(width, height, depth, filletRadius) {
  return new RoundedBoxGeometry(width, height, depth, 4, filletRadius);
}

/** Returns a chamfered hexagonal prism along Y; `radius` is measured to a corner. */
export function createHexNut(radius, startY, endY) {
  const bevelSize = 0.9;
  const corners = Array.from({ length: 6 }, (_, index) =>
    new THREE.Vector2(radius - bevelSize, 0).rotateAround(new THREE.Vector2(), (index * Math.PI) / 3),
  );
  const options = { depth: endY - startY - 2, bevelSize, bevelThickness: 1, bevelSegments: 3 };
  return new THREE.ExtrudeGeometry(new THREE.Shape(corners), options).rotateX(-Math.PI / 2).translate(0, startY + 1, 0);
}

/** Returns a thin tube that passes smoothly through `points`. */
export function createWire(points, radius, isClosed = false) {
  const curve = new THREE.CatmullRomCurve3(points.map(createVector), isClosed);
  return new THREE.TubeGeometry(curve, Math.max(96, points.length * 3), radius, 14, isClosed);
}

/** Joins cubic Bezier segments; `controlPoints` has 3n + 1 entries. */
export function createBezierPath(controlPoints) {
  const path = new THREE.CurvePath();
  for (let index = 0; index + 3 < controlPoints.length; index += 3) {
    path.add(new THREE.CubicBezierCurve3(...controlPoints.slice(index, index + 4).map(createVector)));
  }
  return path;
}

export function createTube(path, radius) {
  return new THREE.TubeGeometry(path, 120, radius, 18);
}
