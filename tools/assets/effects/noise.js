// Tiling noise. A renderer scrolls it by a whole number of tiles per loop, so the last frame joins the first.
import { Grid } from './Grid.js';
import { createSeededList, getRandom, smoothstep } from './math.js';

const TILE_CELL_COUNT = 64;
const TILE_SIZE = [TILE_CELL_COUNT, TILE_CELL_COUNT, TILE_CELL_COUNT];

/** Bakes `getValue(x, y, z)` over the unit cube, and returns a sampler whose coordinates are in tiles. */
function bakeTile(getValue) {
  const grid = new Grid(TILE_SIZE, (x, y, z) =>
    getValue(x / TILE_CELL_COUNT, y / TILE_CELL_COUNT, z / TILE_CELL_COUNT),
  );
  return (x, y, z) => grid.sampleValue(x * TILE_CELL_COUNT, y * TILE_CELL_COUNT, z * TILE_CELL_COUNT);
}

function easeWithinCell(coordinate) {
  const cell = Math.floor(coordinate);
  return cell + smoothstep(coordinate - cell, 0, 1);
}

/** Returns a sampler of value noise (0 to 1) with `period` cells to a tile. */
function createValueNoise(period, seed) {
  const values = createSeededList(period ** 3, seed, () => getRandom());
  const grid = new Grid([period, period, period], (x, y, z) => values[(z * period + y) * period + x]);
  return (x, y, z) =>
    grid.sampleValue(easeWithinCell(x * period), easeWithinCell(y * period), easeWithinCell(z * period));
}

/** Returns a sampler of the distance, in cells, to the nearest of one random point per cell. */
function createCellularNoise(period, seed) {
  const points = createSeededList(period ** 3, seed, () => [getRandom(), getRandom(), getRandom()]);
  const mask = period - 1;
  return (x, y, z) => {
    let nearestSquared = Infinity;
    for (let neighborIndex = 0; neighborIndex < 27; neighborIndex++) {
      const cellX = Math.floor(x * period) + (neighborIndex % 3) - 1;
      const cellY = Math.floor(y * period) + (Math.floor(neighborIndex / 3) % 3) - 1;
      const cellZ = Math.floor(z * period) + Math.floor(neighborIndex / 9) - 1;
      const point = points[((cellZ & mask) * period + (cellY & mask)) * period + (cellX & mask)];
      const offsetX = cellX + point[0] - x * period;
      const offsetY = cellY + point[1] - y * period;
      const offsetZ = cellZ + point[2] - z * period;
      nearestSquared = Math.min(nearestSquared, offsetX * offsetX + offsetY * offsetY + offsetZ * offsetZ);
    }
    return Math.sqrt(nearestSquared);
  };
}

/** Value noise from 0 to 1, with eight features to a tile. */
export const sampleNoise = createValueNoise(8, 11);

const sampleLargeCells = createCellularNoise(4, 21);
const sampleSmallCells = createCellularNoise(8, 22);

/** Rounded lumps from about -0.4 to 0.4, with four to a tile. */
export const sampleBillows = bakeTile(
  (x, y, z) => 0.52 - 0.68 * sampleLargeCells(x, y, z) - 0.32 * sampleSmallCells(x, y, z),
);

// The offsets keep the three lattices from lining up.
const potentials = [0, 1, 2].map((axis) => {
  const sample = createValueNoise(8, 31 + axis);
  return bakeTile((x, y, z) => sample(x + axis * 0.046, y + axis * 0.039, z + axis * 0.054));
});

function differentiatePotential(potentialAxis, axis, x, y, z) {
  const step = 2 / TILE_CELL_COUNT;
  const [stepX, stepY, stepZ] = [axis === 0 ? step : 0, axis === 1 ? step : 0, axis === 2 ? step : 0];
  const sample = potentials[potentialAxis];
  return sample(x + stepX, y + stepY, z + stepZ) - sample(x - stepX, y - stepY, z - stepZ);
}

function bakeCurlComponent(nextAxis, lastAxis) {
  return bakeTile(
    (x, y, z) =>
      differentiatePotential(lastAxis, nextAxis, x, y, z) - differentiatePotential(nextAxis, lastAxis, x, y, z),
  );
}

/** The components of a swirling flow with no divergence. */
export const sampleCurlX = bakeCurlComponent(1, 2);
export const sampleCurlY = bakeCurlComponent(2, 0);
export const sampleCurlZ = bakeCurlComponent(0, 1);
