import { clamp, fadeOut, smoothstep } from './math.js';

const EDGE_FADE_PIXELS = 8;

/**
 * One frame of a sprite sheet. Drawing methods take the sheet's units, with y up. A color is
 * [red, green, blue], each 0 to 255, and opacity is 0 to 1.
 */
export class Frame {
  constructor({ bounds, frameWidth, frameHeight }) {
    this.bounds = bounds;
    this.width = frameWidth;
    this.height = frameHeight;
    this.pixelSize = (bounds.maxX - bounds.minX) / frameWidth;
    this.premultipliedPixels = new Float32Array(frameWidth * frameHeight * 4);
  }

  getX(column) {
    return this.bounds.minX + (column + 0.5) * this.pixelSize;
  }

  getY(row) {
    return this.bounds.maxY - (row + 0.5) * this.pixelSize;
  }

  blendPixel(column, row, color, opacity) {
    const pixels = this.premultipliedPixels;
    const offset = (row * this.width + column) * 4;
    for (let channel = 0; channel < 3; channel++) {
      pixels[offset + channel] = color[channel] * opacity + pixels[offset + channel] * (1 - opacity);
    }
    pixels[offset + 3] = opacity + pixels[offset + 3] * (1 - opacity);
  }

  /** Calls `visitPixel(column, row)` for each pixel of the frame that is inside `area`. */
  forEachPixel(area, visitPixel) {
    const { bounds, pixelSize } = this;
    const firstColumn = Math.max(0, Math.floor((area.minX - bounds.minX) / pixelSize));
    const endColumn = Math.min(this.width, Math.ceil((area.maxX - bounds.minX) / pixelSize));
    const firstRow = Math.max(0, Math.floor((bounds.maxY - area.maxY) / pixelSize));
    const endRow = Math.min(this.height, Math.ceil((bounds.maxY - area.minY) / pixelSize));
    for (let row = firstRow; row < endRow; row++) {
      for (let column = firstColumn; column < endColumn; column++) {
        visitPixel(column, row);
      }
    }
  }

  /** Draws `shadePixel(x, y)`, which returns [red, green, blue, opacity], over `area`. */
  drawShader(shadePixel, area = this.bounds) {
    this.forEachPixel(area, (column, row) => {
      const color = shadePixel(this.getX(column), this.getY(row));
      this.blendPixel(column, row, color, clamp(color[3], 0, 1));
    });
  }

  /** Draws a line with round ends. `softness` is the share of `radius` over which it fades. */
  drawLine(start, end, { radius, color, opacity, softness = 0.6 }) {
    // A line thinner than a pixel is drawn a pixel wide and fainter, so that it does not alias.
    const drawnRadius = Math.max(radius, this.pixelSize);
    const drawnOpacity = (opacity * radius) / drawnRadius;
    const spanX = end.x - start.x;
    const spanY = end.y - start.y;
    const lengthSquared = Math.max(spanX * spanX + spanY * spanY, Number.EPSILON);
    const area = {
      minX: Math.min(start.x, end.x) - drawnRadius,
      maxX: Math.max(start.x, end.x) + drawnRadius,
      minY: Math.min(start.y, end.y) - drawnRadius,
      maxY: Math.max(start.y, end.y) + drawnRadius,
    };
    this.forEachPixel(area, (column, row) => {
      const x = this.getX(column) - start.x;
      const y = this.getY(row) - start.y;
      const ratio = clamp((x * spanX + y * spanY) / lengthSquared, 0, 1);
      const distance = Math.sqrt((x - spanX * ratio) ** 2 + (y - spanY * ratio) ** 2);
      this.blendPixel(column, row, color, drawnOpacity * fadeOut(distance / drawnRadius, 1 - softness, 1));
    });
  }

  drawDisc(center, brush) {
    this.drawLine(center, center, brush);
  }

  /** Returns the straight-alpha [red, green, blue, opacity] of a pixel. */
  getPixel(column, row) {
    const offset = (row * this.width + column) * 4;
    const [red, green, blue, opacity] = this.premultipliedPixels.subarray(offset, offset + 4);
    return opacity === 0 ? [0, 0, 0, 0] : [red / opacity, green / opacity, blue / opacity, opacity];
  }

  /** Draws the frame `source`, multiplied in size by `scale`, with its origin at `position`. */
  drawFrame(source, position, scale) {
    if (scale === 0) {
      return;
    }
    const { minX, maxX, minY, maxY } = source.bounds;
    const area = {
      minX: position.x + minX * scale,
      maxX: position.x + maxX * scale,
      minY: position.y + minY * scale,
      maxY: position.y + maxY * scale,
    };
    this.drawShader((x, y) => {
      const column = Math.floor((x - area.minX) / scale / source.pixelSize);
      const row = Math.floor((area.maxY - y) / scale / source.pixelSize);
      return source.getPixel(clamp(column, 0, source.width - 1), clamp(row, 0, source.height - 1));
    }, area);
  }

  /** Returns straight-alpha RGBA bytes. The edges fade to nothing, so that no frame bleeds into its neighbor. */
  toBytes() {
    const bytes = new Uint8ClampedArray(this.premultipliedPixels.length);
    this.forEachPixel(this.bounds, (column, row) => {
      const [red, green, blue, opacity] = this.getPixel(column, row);
      const edgeFade = smoothstep(
        Math.min(column, row, this.width - 1 - column, this.height - 1 - row),
        0,
        EDGE_FADE_PIXELS,
      );
      bytes.set([red, green, blue, 255 * opacity * edgeFade], (row * this.width + column) * 4);
    });
    return Buffer.from(bytes.buffer);
  }
}
