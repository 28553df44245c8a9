/** One irrational step for each dimension that the first hit of a path draws. */
const STEPS = Float64Array.of(
  0.754878,
  0.56984,
  0.618034,
  0.414214,
  0.732051,
  0.381966,
  0.236068,
  0.645751,
  0.302776,
  0.819173,
  0.549701,
);

/**
 * Draws numbers from 0 to 1. The first dimensions of a pixel's paths follow a randomly shifted additive recurrence,
 * which spreads few samples evenly. The later ones are independent.
 */
export class Sampler {
  values = new Float64Array(STEPS.length);
  dimension = 0;

  startPixel() {
    for (let index = 0; index < STEPS.length; index++) {
      this.values[index] = Math.random();
    }
  }

  startPath() {
    this.dimension = 0;
  }

  getNext() {
    if (this.dimension === STEPS.length) {
      return Math.random();
    }
    const sum = this.values[this.dimension] + STEPS[this.dimension];
    const value = sum - Math.floor(sum);
    this.values[this.dimension++] = value;
    return value;
  }
}
