import { Vector3 } from 'three';

/** An orthonormal basis whose z axis is `normal`. */
export class Basis {
  tangent = new Vector3();
  bitangent = new Vector3();
  normal = new Vector3();

  setNormal(normal) {
    this.normal.copy(normal);
    if (Math.abs(normal.y) > 0.9) {
      this.tangent.set(0, normal.z, -normal.y);
    } else {
      this.tangent.set(normal.z, 0, -normal.x);
    }
    this.bitangent.crossVectors(normal, this.tangent.normalize());
  }

  /** Writes the world direction at polar `cosine` from the normal, and `turnRatio` (0 to 1) around it, to `target`. */
  getDirection(cosine, turnRatio, target) {
    const sine = Math.sqrt(Math.max(0, 1 - cosine * cosine));
    const angle = 2 * Math.PI * turnRatio;
    return target
      .copy(this.normal)
      .multiplyScalar(cosine)
      .addScaledVector(this.tangent, sine * Math.cos(angle))
      .addScaledVector(this.bitangent, sine * Math.sin(angle));
  }
}
