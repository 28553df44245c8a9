const MAX_STACK_SIZE = 128;

/**
 * Finds ray hits in a `packModel` result. It walks flat arrays and allocates nothing, because tracing time is spent here.
 *
 * A node has six `nodeBounds` (min xyz, max xyz) and two `nodeLinks`. A leaf's links are its first triangle and its
 * triangle count. An inner node's are its second child and its negated split axis; its first child follows it.
 */
export class Intersector {
  /** The last hit: its distance, triangle and the barycentric weights of that triangle's second and third vertices. */
  distance = Infinity;
  triangleIndex = 0;
  weightB = NaN;
  weightC = NaN;
  stack = new Int32Array(MAX_STACK_SIZE);

  constructor({ nodeBounds, nodeLinks, positions }) {
    this.nodeBounds = nodeBounds;
    this.nodeLinks = nodeLinks;
    this.positions = positions;
  }

  /** The Möller-Trumbore test. Records the hit and returns true where it is nearer than `this.distance`. */
  intersectTriangle(triangleIndex, origin, direction) {
    const { positions } = this;
    const offset = triangleIndex * 9;
    const abX = positions[offset + 3] - positions[offset];
    const abY = positions[offset + 4] - positions[offset + 1];
    const abZ = positions[offset + 5] - positions[offset + 2];
    const acX = positions[offset + 6] - positions[offset];
    const acY = positions[offset + 7] - positions[offset + 1];
    const acZ = positions[offset + 8] - positions[offset + 2];
    const originX = origin.x - positions[offset];
    const originY = origin.y - positions[offset + 1];
    const originZ = origin.z - positions[offset + 2];

    const pX = direction.y * acZ - direction.z * acY;
    const pY = direction.z * acX - direction.x * acZ;
    const pZ = direction.x * acY - direction.y * acX;
    const inverseDeterminant = 1 / (abX * pX + abY * pY + abZ * pZ);
    const weightB = (originX * pX + originY * pY + originZ * pZ) * inverseDeterminant;
    if (weightB < 0 || weightB > 1) {
      return false;
    }

    const qX = originY * abZ - originZ * abY;
    const qY = originZ * abX - originX * abZ;
    const qZ = originX * abY - originY * abX;
    const weightC = (direction.x * qX + direction.y * qY + direction.z * qZ) * inverseDeterminant;
    const distance = (acX * qX + acY * qY + acZ * qZ) * inverseDeterminant;
    const isHit = weightC >= 0 && weightB + weightC <= 1 && distance > 0 && distance < this.distance;
    if (isHit) {
      this.distance = distance;
      this.triangleIndex = triangleIndex;
      this.weightB = weightB;
      this.weightC = weightC;
    }
    return isHit;
  }

  /** Returns whether the ray hits within `maxDistance`. A shadow ray stops at any hit; another finds the nearest. */
  intersectRay(origin, direction, maxDistance, isShadowRay) {
    const { nodeBounds, nodeLinks, stack } = this;
    const { x, y, z } = origin;
    const inverseX = 1 / direction.x;
    const inverseY = 1 / direction.y;
    const inverseZ = 1 / direction.z;
    // The offsets, in a node's bounds, of the planes where the ray enters and exits.
    const entryX = inverseX < 0 ? 3 : 0;
    const entryY = inverseY < 0 ? 4 : 1;
    const entryZ = inverseZ < 0 ? 5 : 2;
    const exitX = 3 - entryX;
    const exitY = 5 - entryY;
    const exitZ = 7 - entryZ;
    const negativeAxisMask = (inverseX < 0 ? 1 : 0) | (inverseY < 0 ? 2 : 0) | (inverseZ < 0 ? 4 : 0);

    this.distance = maxDistance;
    let isHit = false;
    let stackSize = 1;
    stack[0] = 0;
    while (stackSize > 0) {
      const nodeIndex = stack[--stackSize];
      const offset = nodeIndex * 6;
      const nearX = (nodeBounds[offset + entryX] - x) * inverseX;
      const nearY = (nodeBounds[offset + entryY] - y) * inverseY;
      const nearZ = (nodeBounds[offset + entryZ] - z) * inverseZ;
      const farX = (nodeBounds[offset + exitX] - x) * inverseX;
      const farY = (nodeBounds[offset + exitY] - y) * inverseY;
      const farZ = (nodeBounds[offset + exitZ] - z) * inverseZ;
      if (Math.max(nearX, nearY, nearZ, 0) > Math.min(farX, farY, farZ, this.distance)) {
        continue;
      }

      const link = nodeLinks[nodeIndex * 2];
      const countOrAxis = nodeLinks[nodeIndex * 2 + 1];
      if (countOrAxis <= 0) {
        const isSecondChildNearer = (negativeAxisMask >> Math.abs(countOrAxis)) & 1;
        stack[stackSize++] = isSecondChildNearer ? nodeIndex + 1 : link;
        stack[stackSize++] = isSecondChildNearer ? link : nodeIndex + 1;
        continue;
      }
      for (let triangleIndex = link; triangleIndex < link + countOrAxis; triangleIndex++) {
        isHit = this.intersectTriangle(triangleIndex, origin, direction) || isHit;
      }
      if (isHit && isShadowRay) {
        break;
      }
    }
    return isHit;
  }
}
