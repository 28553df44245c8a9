// A sheet-metal U channel, lofted along X: the shape of the lever and the carry handle.
import * as THREE from 'three';

const SHEET_THICKNESS = 1.5;
const SECTION_COUNT = 56;
const EDGE_ROUNDING = 0.4;

/** Returns [z, distance from the web] points across one face of the sheet, `inset` below the outer face. */
function traceFace({ halfWidth, depth }, inset) {
  const outerBendRadius = Math.min(5, depth * 0.7, halfWidth * 0.8);
  const bendRadius = Math.max(outerBendRadius - inset, 0.1);
  const flangeZ = halfWidth - inset;
  const edge = [flangeZ + (inset > 0 ? EDGE_ROUNDING : -EDGE_ROUNDING), depth];
  // The flange bulges slightly: a planar one would reflect a single flat tone.
  const flange = [0, 0.1, 0.3, 0.5, 0.7, 0.9].map((fraction) => [
    flangeZ + depth * 0.03 * Math.sin(fraction * Math.PI),
    THREE.MathUtils.lerp(depth - EDGE_ROUNDING, outerBendRadius, fraction),
  ]);
  const bend = Array.from({ length: 7 }, (_, index) => (index * Math.PI) / 12).map((angle) => [
    flangeZ - bendRadius * (1 - Math.cos(angle)),
    Math.min(depth - 0.3, inset + bendRadius * (1 - Math.sin(angle))),
  ]);
  const half = [edge, ...flange, ...bend];
  const mirroredHalf = half.map(([z, distance]) => [-z, distance]).reverse();
  return [...half, [0, inset - 0.5], ...mirroredHalf];
}

function createSections(stations) {
  const createCurve = (points) => new THREE.CatmullRomCurve3(points, false, 'catmullrom');
  const webCurve = createCurve(stations.map(({ x, webY }) => new THREE.Vector3(x, webY, 0)));
  const edgeCurve = createCurve(stations.map(({ edgeY, halfWidth }) => new THREE.Vector3(0, edgeY, halfWidth)));
  return webCurve.getPoints(SECTION_COUNT).map((web, index) => {
    const edge = edgeCurve.getPoint(index / SECTION_COUNT);
    const size = { halfWidth: edge.z, depth: Math.abs(edge.y - web.y) };
    const outline = [...traceFace(size, 0), ...traceFace(size, SHEET_THICKNESS).reverse()];
    return outline.map(([z, distance]) => [web.x, web.y + Math.sign(edge.y - web.y) * distance, z]);
  });
}

/** Collapses the outer and inner faces of `section` onto their midline, which closes an end. */
function createEndCap(section, offsetX) {
  return section.map(([x, y, z], index) => {
    const [, oppositeY, oppositeZ] = section.at(-1 - index);
    return [x + offsetX, (y + oppositeY) / 2, (z + oppositeZ) / 2];
  });
}

function createGridIndices(rowCount, columnCount) {
  const indices = [];
  for (let rowIndex = 0; rowIndex < rowCount - 1; rowIndex++) {
    for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
      const current = rowIndex * columnCount + columnIndex;
      const next = rowIndex * columnCount + ((columnIndex + 1) % columnCount);
      indices.push(current, next, current + columnCount, next, next + columnCount, current + columnCount);
    }
  }
  return indices;
}

/** `stations` lists `{ x, webY, edgeY, halfWidth }` cross-sections by increasing x. */
export function createChannel(stations) {
  const sections = createSections(stations);
  const rows = [createEndCap(sections[0], -EDGE_ROUNDING), ...sections, createEndCap(sections.at(-1), EDGE_ROUNDING)];
  const indices = createGridIndices(rows.length, rows[0].length);
  const isOpenDownward = stations[0].edgeY < stations[0].webY;
  const geometry = new THREE.BufferGeometry().setIndex(isOpenDownward ? indices.reverse() : indices);
  geometry.setAttribute('position', new THREE.Float32BufferAttribute(rows.flat(2), 3));
  geometry.computeVertexNormals();
  return geometry;
}
