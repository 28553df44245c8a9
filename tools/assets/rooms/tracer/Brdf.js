import { Vector3 } from 'three';
import { Basis } from './Basis.js';

const DIELECTRIC_REFLECTANCE = 0.04;
const MIN_SPECULAR_PROBABILITY = 0.2;

/** Lambert diffuse plus GGX specular reflection. One instance is reused for every hit. */
export class Brdf {
  basis = new Basis();
  view = new Vector3();
  halfway = new Vector3();
  diffuseColor = new Vector3();
  specularColor = new Vector3();
  alphaSquared = NaN;
  specularProbability = NaN;
  /** The results of `evaluateDirection`: reflectance times cosine, and the density of `sampleDirection`. */
  value = new Vector3();
  pdf = NaN;

  setSurface({ normal, color, roughness, material }, rayDirection, minRoughness) {
    const alpha = Math.min(1, Math.max(roughness, minRoughness)) ** 2;
    this.basis.setNormal(normal);
    this.view.copy(rayDirection).negate();
    this.alphaSquared = alpha * alpha;
    this.diffuseColor.copy(color).multiplyScalar(1 - material.metalness);
    this.specularColor.setScalar(DIELECTRIC_REFLECTANCE).lerp(color, material.metalness);
    this.specularProbability = Math.max(material.metalness, MIN_SPECULAR_PROBABILITY);
  }

  /** Returns the denominator of Smith's masking term for a direction at `cosine` from the normal. */
  getMaskingDenominator(cosine) {
    return cosine + Math.sqrt(this.alphaSquared + (1 - this.alphaSquared) * cosine * cosine);
  }

  /** Sets `value` and `pdf`. Returns false where `direction` is below the surface. */
  evaluateDirection(direction) {
    const { alphaSquared, halfway, specularProbability, view } = this;
    const { normal } = this.basis;
    const lightCosine = normal.dot(direction);
    if (lightCosine <= 0) {
      return false;
    }
    const halfwayCosine = halfway.addVectors(view, direction).normalize().dot(normal);
    const incidenceCosine = halfway.dot(view);
    const distribution = alphaSquared / (Math.PI * (halfwayCosine ** 2 * (alphaSquared - 1) + 1) ** 2);
    const masking = this.getMaskingDenominator(lightCosine) * this.getMaskingDenominator(normal.dot(view));
    const specular = (distribution * lightCosine) / masking;
    const complement = 1 - incidenceCosine;
    const fresnel = complement * complement * complement * complement * complement;
    const diffuse = lightCosine / Math.PI;

    this.value
      .copy(this.specularColor)
      .multiplyScalar((1 - fresnel) * specular)
      .addScalar(fresnel * specular);
    this.value.addScaledVector(this.diffuseColor, diffuse);
    const specularPdf = (distribution * halfwayCosine) / (4 * incidenceCosine);
    this.pdf = specularProbability * specularPdf + (1 - specularProbability) * diffuse;
    return true;
  }

  /** Writes an importance-sampled direction to `target`. */
  sampleDirection(sampler, target) {
    const isSpecular = sampler.getNext() < this.specularProbability;
    const polarSample = sampler.getNext();
    if (isSpecular) {
      const cosine = Math.sqrt((1 - polarSample) / (1 + (this.alphaSquared - 1) * polarSample));
      this.basis.getDirection(cosine, sampler.getNext(), target);
      target.multiplyScalar(2 * target.dot(this.view)).sub(this.view);
    } else {
      this.basis.getDirection(Math.sqrt(1 - polarSample), sampler.getNext(), target);
    }
  }
}
