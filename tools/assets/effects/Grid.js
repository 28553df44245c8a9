/** Scalar 3D grid with trilinear sampling. Coordinates are in cells and wrap on every axis. */
export class Grid {
  /** Each size is a power of two. `getValue(x, y, z)` gives the value of each cell. */
  constructor([sizeX, sizeY, sizeZ], getValue) {
    this.sizeX = sizeX;
    this.sizeY = sizeY;
    this.sizeZ = sizeZ;
    this.values = new Float32Array(sizeX * sizeY * sizeZ);
    for (let index = 0; index < this.values.length; index++) {
      this.values[index] = getValue(
        index % sizeX,
        Math.floor(index / sizeX) % sizeY,
        Math.floor(index / sizeX / sizeY),
      );
    }
  }

  sampleValue(x, y, z) {
    const { sizeX, sizeY, sizeZ, values } = this;
    const cellX = Math.floor(x);
    const cellY = Math.floor(y);
    const cellZ = Math.floor(z);
    const u = x - cellX;
    const v = y - cellY;
    const w = z - cellZ;
    const x0 = cellX & (sizeX - 1);
    const x1 = (cellX + 1) & (sizeX - 1);
    const y0 = (cellY & (sizeY - 1)) * sizeX;
    const y1 = ((cellY + 1) & (sizeY - 1)) * sizeX;
    const z0 = (cellZ & (sizeZ - 1)) * sizeX * sizeY;
    const z1 = ((cellZ + 1) & (sizeZ - 1)) * sizeX * sizeY;
    const frontBottom = values[z0 + y0 + x0] * (1 - u) + values[z0 + y0 + x1] * u;
    const frontTop = values[z0 + y1 + x0] * (1 - u) + values[z0 + y1 + x1] * u;
    const backBottom = values[z1 + y0 + x0] * (1 - u) + values[z1 + y0 + x1] * u;
    const backTop = values[z1 + y1 + x0] * (1 - u) + values[z1 + y1 + x1] * u;
    return (frontBottom * (1 - v) + frontTop * v) * (1 - w) + (backBottom * (1 - v) + backTop * v) * w;
  }
}
