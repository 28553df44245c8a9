// Each emitter has the same three methods:
// - estimateIrradiance(position): a rough weight for choosing among emitters.
// - sampleDirection(position, sampler, target): writes a direction toward the emitter.
// - intersectRay(origin, direction): returns whether the ray hits it, and then sets its `distance` and the
//   solid-angle `pdf` of that direction.
import { Matrix4, Vector3 } from 'three';
import { Basis } from './Basis.js';

class RectangleEmitter {
  isFire = false;
  distance = NaN;
  pdf = NaN;
  offset = new Vector3();
  xAxis = new Vector3();
  yAxis = new Vector3();
  /** Light leaves along -zAxis. */
  zAxis = new Vector3();

  constructor({ matrix, size, color, power }) {
    const transform = new Matrix4().fromArray(matrix).extractBasis(this.xAxis, this.yAxis, this.zAxis);
    this.center = new Vector3().setFromMatrixPosition(transform);
    [this.width, this.height] = size;
    this.area = this.width * this.height;
    this.power = power;
    this.radiance = new Vector3(...color).multiplyScalar(power / (4 * this.area));
  }

  estimateIrradiance(position) {
    const distanceSquared = this.offset.subVectors(this.center, position).lengthSq();
    const cosine = Math.max(0, this.offset.dot(this.zAxis)) / Math.sqrt(distanceSquared);
    return (this.power * cosine) / (4 * (distanceSquared + this.area));
  }

  sampleDirection(position, sampler, target) {
    target.subVectors(this.center, position);
    target.addScaledVector(this.xAxis, (sampler.getNext() - 0.5) * this.width);
    target.addScaledVector(this.yAxis, (sampler.getNext() - 0.5) * this.height).normalize();
  }

  intersectRay(origin, direction) {
    const cosine = direction.dot(this.zAxis);
    const distance = this.offset.subVectors(this.center, origin).dot(this.zAxis) / cosine;
    this.offset.addScaledVector(direction, -distance);
    this.distance = distance;
    this.pdf = (distance * distance) / (this.area * cosine);
    return (
      cosine > 0 &&
      distance > 0 &&
      Math.abs(this.offset.dot(this.xAxis)) <= this.width / 2 &&
      Math.abs(this.offset.dot(this.yAxis)) <= this.height / 2
    );
  }
}

class FireEmitter {
  isFire = true;
  distance = NaN;
  pdf = NaN;
  offset = new Vector3();
  basis = new Basis();

  constructor({ position, radius, color, power }) {
    this.center = new Vector3(...position);
    this.radius = radius;
    this.power = power;
    this.radiance = new Vector3(...color).multiplyScalar(power / (2 * Math.PI * radius) ** 2);
  }

  /** Returns the cosine of the half angle that the sphere subtends at `position`, and points `offset` at its center. */
  getConeCosine(position) {
    const distanceSquared = this.offset.subVectors(this.center, position).lengthSq();
    return Math.sqrt(Math.max(0, 1 - (this.radius * this.radius) / distanceSquared));
  }

  estimateIrradiance(position) {
    return this.power / (4 * Math.PI * this.center.distanceToSquared(position));
  }

  sampleDirection(position, sampler, target) {
    const coneCosine = this.getConeCosine(position);
    this.basis.setNormal(this.offset.normalize());
    this.basis.getDirection(1 - sampler.getNext() * (1 - coneCosine), sampler.getNext(), target);
  }

  intersectRay(origin, direction) {
    const coneCosine = this.getConeCosine(origin);
    this.distance = this.offset.dot(direction);
    this.pdf = 1 / (2 * Math.PI * (1 - coneCosine));
    return this.distance >= coneCosine * this.offset.length();
  }
}

/** Returns the emitter for a light from modeling/lights.js. */
export function createEmitter(light) {
  return light.isFire ? new FireEmitter(light) : new RectangleEmitter(light);
}
