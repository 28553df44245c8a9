import { Triangle, Vector3 } from 'three';

/** Meters by which a ray starts off its surface, so that it does not hit it again. */
const RAY_OFFSET = 0.0002;
const MIN_VIEW_COSINE = 0.05;
/** A black texel is a joint or grime, and is this many times as rough as a white one. */
const DARK_ROUGHNESS_RATIO = 1.6;
const LINEAR_BY_BYTE = Float32Array.from({ length: 256 }, (_, byte) => (byte / 255) ** 2.2);
const X_AXIS = new Vector3(1, 0, 0);
const Y_AXIS = new Vector3(0, 1, 0);
const Z_AXIS = new Vector3(0, 0, 1);

/** Writes the bilinear, repeating sample of `texture` at (`u`, `v`) to `target`, as linear RGB. */
function sampleTexture({ width, height, texels }, u, v, target) {
  const x = (u - Math.floor(u)) * (width - 1);
  const y = (Math.ceil(v) - v) * (height - 1);
  const column = Math.min(x | 0, width - 2);
  const row = Math.min(y | 0, height - 2);
  target.setScalar(0);
  for (let rowStep = 0; rowStep < 2; rowStep++) {
    for (let columnStep = 0; columnStep < 2; columnStep++) {
      const weight = (1 - Math.abs(x - column - columnStep)) * (1 - Math.abs(y - row - rowStep));
      const offset = ((row + rowStep) * width + column + columnStep) * 3;
      target.x += weight * LINEAR_BY_BYTE[texels[offset]];
      target.y += weight * LINEAR_BY_BYTE[texels[offset + 1]];
      target.z += weight * LINEAR_BY_BYTE[texels[offset + 2]];
    }
  }
  return target;
}

function interpolateVertices(values, offset, stride, { weightB, weightC }) {
  return (
    values[offset] * (1 - weightB - weightC) + values[offset + stride] * weightB + values[offset + 2 * stride] * weightC
  );
}

/** The shading data of a ray hit. One instance is reused for every hit. */
export class Surface {
  position = new Vector3();
  normal = new Vector3();
  faceNormal = new Vector3();
  color = new Vector3();
  texel = new Vector3();
  roughness = NaN;
  triangle = new Triangle();

  constructor(model) {
    this.model = model;
    this.material = model.materials[0];
  }

  loadHit(hit, origin, direction) {
    const { materials, materialIndexes } = this.model;
    this.material = materials[materialIndexes[hit.triangleIndex * 3]];
    this.loadNormals(hit, direction);
    this.position.copy(origin).addScaledVector(direction, hit.distance).addScaledVector(this.faceNormal, RAY_OFFSET);
    this.color.fromArray(this.material.color);
    this.roughness = this.material.roughness;
    if (this.material.textureSize > 0) {
      this.applyRepeatingTexture();
    } else if (this.material.texture !== null) {
      this.applyPicture(hit);
    }

    // An interpolated or bumped normal can point away from the viewer at a silhouette.
    const viewCosine = -this.normal.normalize().dot(direction);
    if (viewCosine < MIN_VIEW_COSINE) {
      this.normal.addScaledVector(direction, viewCosine - MIN_VIEW_COSINE).normalize();
    }
  }

  /** Every surface is two-sided, so both normals are turned toward the ray's origin. */
  loadNormals(hit, direction) {
    const { positions, normals } = this.model;
    const { triangle, faceNormal, normal } = this;
    const offset = hit.triangleIndex * 9;
    triangle.a.fromArray(positions, offset);
    triangle.b.fromArray(positions, offset + 3);
    triangle.c.fromArray(positions, offset + 6);
    if (triangle.getNormal(faceNormal).dot(direction) > 0) {
      faceNormal.negate();
    }
    normal.x = interpolateVertices(normals, offset, 3, hit);
    normal.y = interpolateVertices(normals, offset + 1, 3, hit);
    normal.z = interpolateVertices(normals, offset + 2, 3, hit);
    if (normal.dot(faceNormal) < 0) {
      normal.negate();
    }
  }

  applyPicture(hit) {
    const u = interpolateVertices(this.model.uvs, hit.triangleIndex * 6, 2, hit);
    const v = interpolateVertices(this.model.uvs, hit.triangleIndex * 6 + 1, 2, hit);
    this.color.multiply(sampleTexture(this.material.texture, u, v, this.texel));
  }

  /** Projects the texture along the world axis nearest to the normal, centered on the origin. */
  applyRepeatingTexture() {
    const { texture, textureSize, bumpHeight } = this.material;
    const normalX = Math.abs(this.faceNormal.x);
    const normalY = Math.abs(this.faceNormal.y);
    const normalZ = Math.abs(this.faceNormal.z);
    const uAxis = normalX > Math.max(normalY, normalZ) ? Z_AXIS : X_AXIS;
    const vAxis = normalY > Math.max(normalX, normalZ) ? Z_AXIS : Y_AXIS;
    const u = this.position.dot(uAxis) / textureSize + 0.5;
    const v = this.position.dot(vAxis) / textureSize + 0.5;
    const brightness = sampleTexture(texture, u, v, this.texel).y;
    this.color.multiply(this.texel);
    this.roughness *= DARK_ROUGHNESS_RATIO + (1 - DARK_ROUGHNESS_RATIO) * brightness;

    if (bumpHeight > 0) {
      const step = 2 / texture.width;
      const slopeScale = bumpHeight / (step * textureSize);
      this.normal.addScaledVector(uAxis, slopeScale * (brightness - sampleTexture(texture, u + step, v, this.texel).y));
      this.normal.addScaledVector(vAxis, slopeScale * (brightness - sampleTexture(texture, u, v + step, this.texel).y));
    }
  }
}
