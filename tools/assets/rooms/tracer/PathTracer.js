import { Vector3 } from 'three';
import { Brdf } from './Brdf.js';
import { createEmitter } from './emitters.js';
import { Intersector } from './Intersector.js';
import { Sampler } from './Sampler.js';
import { Surface } from './Surface.js';

const MAX_HIT_COUNT = 4;
const MAX_RAY_DISTANCE = 50;
// Clamping one sample's radiance, and roughening surfaces after the first hit, trade a little bias for less noise.
const MAX_DIRECT_RADIANCE = 10;
const MAX_INDIRECT_RADIANCE = 2;
const MIN_INDIRECT_ROUGHNESS = 0.35;
const CONTACT_SHADOW_OPACITY = 0.85;
const CONTACT_SHADOW_DISTANCE = 0.3;

/** The power heuristic of multiple importance sampling. */
function getSampleWeight(pdf, otherPdf) {
  return (pdf * pdf) / (pdf * pdf + otherPdf * otherPdf);
}

/** Traces paths into one pixel's sums, keeping room light and firelight apart. */
export class PathTracer {
  sums = { room: new Vector3(), fire: new Vector3(), albedo: new Vector3(), normal: new Vector3() };
  alphaSum = NaN;
  sampler = new Sampler();
  brdf = new Brdf();
  throughput = new Vector3();
  lightDirection = new Vector3();
  contribution = new Vector3();
  hitCount = 0;

  constructor({ model, lights, ambientColor, isTransparent }) {
    this.intersector = new Intersector(model);
    this.surface = new Surface(model);
    this.emitters = lights.map(createEmitter);
    this.roomEmitters = this.emitters.filter((emitter) => !emitter.isFire);
    this.fireEmitters = this.emitters.filter((emitter) => emitter.isFire);
    this.emitterWeights = new Float64Array(lights.length);
    this.ambientColor = new Vector3(...ambientColor);
    this.backgroundAlpha = isTransparent ? 0 : 1;
  }

  startPixel() {
    for (const sum of Object.values(this.sums)) {
      sum.setScalar(0);
    }
    this.alphaSum = 0;
    this.sampler.startPixel();
  }

  addRadiance(isFire, radiance, scale) {
    const { x, y, z } = this.contribution.multiplyVectors(radiance, this.throughput).multiplyScalar(scale);
    const maxRadiance = this.hitCount > 1 ? MAX_INDIRECT_RADIANCE : MAX_DIRECT_RADIANCE;
    const sum = isFire ? this.sums.fire : this.sums.room;
    sum.addScaledVector(this.contribution, maxRadiance / Math.max(x, y, z, maxRadiance));
  }

  /** Adds the light of one of `emitters`, chosen in proportion to its estimated irradiance. */
  sampleEmitters(emitters) {
    const { brdf, emitterWeights, lightDirection, sampler } = this;
    const { position } = this.surface;
    let totalWeight = 0;
    for (let index = 0; index < emitters.length; index++) {
      emitterWeights[index] = emitters[index].estimateIrradiance(position);
      totalWeight += emitterWeights[index];
    }
    if (totalWeight === 0) {
      return;
    }
    let index = 0;
    let remainingWeight = sampler.getNext() * totalWeight;
    while (index < emitters.length - 1 && remainingWeight >= emitterWeights[index]) {
      remainingWeight -= emitterWeights[index++];
    }

    const emitter = emitters[index];
    emitter.sampleDirection(position, sampler, lightDirection);
    if (
      brdf.evaluateDirection(lightDirection) &&
      emitter.intersectRay(position, lightDirection) &&
      !this.intersector.intersectRay(position, lightDirection, emitter.distance, true)
    ) {
      const pdf = (emitter.pdf * emitterWeights[index]) / totalWeight;
      this.addRadiance(
        emitter.isFire,
        brdf.value.multiply(emitter.radiance),
        getSampleWeight(emitter.pdf, brdf.pdf) / pdf,
      );
    }
  }

  /** Adds the emitters that a reflected ray crosses before its hit. They block nothing. */
  addCrossedEmitters(origin, direction) {
    for (const emitter of this.emitters) {
      if (emitter.intersectRay(origin, direction) && emitter.distance < this.intersector.distance) {
        this.addRadiance(emitter.isFire, emitter.radiance, getSampleWeight(this.brdf.pdf, emitter.pdf));
      }
    }
  }

  /** A shadow catcher has no color. It is opaque where nearby geometry hides the space above it. */
  addContactShadow() {
    const { brdf, lightDirection, sampler, surface } = this;
    brdf.basis.setNormal(surface.normal);
    brdf.basis.getDirection(sampler.getNext() ** 0.2, sampler.getNext(), lightDirection);
    if (this.intersector.intersectRay(surface.position, lightDirection, CONTACT_SHADOW_DISTANCE, true)) {
      this.alphaSum += CONTACT_SHADOW_OPACITY;
    }
  }

  /** Lights the current hit and reflects `direction`. Returns false where the path ends. */
  scatterRay(direction) {
    const { brdf, surface, throughput } = this;
    const isFirstHit = this.hitCount === 1;
    if (surface.material.emission > 0) {
      this.addRadiance(false, surface.color, surface.material.emission);
      return false;
    }
    brdf.setSurface(surface, direction, isFirstHit ? 0 : MIN_INDIRECT_ROUGHNESS);
    if (isFirstHit) {
      this.sampleEmitters(this.roomEmitters);
      this.sampleEmitters(this.fireEmitters);
    } else {
      this.sampleEmitters(this.emitters);
    }

    brdf.sampleDirection(this.sampler, direction);
    if (this.hitCount === MAX_HIT_COUNT || !brdf.evaluateDirection(direction)) {
      return false;
    }
    const { x, y, z } = throughput.multiply(brdf.value).divideScalar(brdf.pdf);
    const survivalProbability = Math.min(1, Math.max(x, y, z) * (isFirstHit ? 3.5 : 1.2));
    throughput.divideScalar(survivalProbability);
    return Math.random() < survivalProbability;
  }

  /** Adds the path that starts with the given camera ray. Mutates `origin` and `direction`. */
  tracePath(origin, direction) {
    const { intersector, surface } = this;
    if (!intersector.intersectRay(origin, direction, MAX_RAY_DISTANCE, false)) {
      this.alphaSum += this.backgroundAlpha;
      this.sums.room.addScaledVector(this.ambientColor, this.backgroundAlpha);
      return;
    }
    surface.loadHit(intersector, origin, direction);
    if (surface.material.isShadowCatcher) {
      this.addContactShadow();
      return;
    }
    this.alphaSum += 1;
    this.sums.albedo.add(surface.color);
    this.sums.normal.add(surface.normal);

    this.throughput.setScalar(1);
    for (this.hitCount = 1; this.scatterRay(direction); this.hitCount++) {
      const isHit = intersector.intersectRay(origin.copy(surface.position), direction, MAX_RAY_DISTANCE, false);
      this.addCrossedEmitters(origin, direction);
      if (!isHit) {
        this.addRadiance(false, this.ambientColor, 1);
        return;
      }
      surface.loadHit(intersector, origin, direction);
    }
  }
}
