// Tiling grayscale textures as SVG. A material multiplies its color by the texture.
import { createRandom } from './random.js';
import { repeatItem } from './shapes.js';

const TEXTURE_SIZE = 1024;

export function createSvg(width, height, children) {
  const markup = [children].flat(Infinity).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${markup}</svg>`;
}

export function drawRectangle(x, y, width, height, fill, radius = 0) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawCircle(x, y, radius, fill) {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function drawLine(pathData, color, width) {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Darkens the texture with fractal noise. `frequency` is in cycles per texel, or "x y" for streaks. */
function drawNoise(frequency, opacity, { octaveCount = 3, threshold = 0.3 } = {}) {
  const id = `noise${frequency}`.replaceAll(/\W/g, '');
  return `<filter id="${id}" x="0" y="0" width="1" height="1">
    <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="${octaveCount}" stitchTiles="stitch"/>
    <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  0 0 0 2.5 ${-2.5 * threshold}"/>
  </filter><rect width="${TEXTURE_SIZE}" height="${TEXTURE_SIZE}" filter="url(#${id})" opacity="${opacity}"/>`;
}

function createTexture(layers) {
  return createSvg(TEXTURE_SIZE, TEXTURE_SIZE, [drawRectangle(0, 0, TEXTURE_SIZE, TEXTURE_SIZE, '#fff'), layers]);
}

/** Draws a grid of tiles. Each row is shifted by `rowShift` tile widths more than the row before it. */
function drawTiles({ columnCount, rowCount, rowShift = 0, jointWidth, jointColor, minShade }) {
  const getRandom = createRandom(rowCount);
  const width = TEXTURE_SIZE / columnCount;
  const height = TEXTURE_SIZE / rowCount;
  const tiles = repeatItem(rowCount * columnCount, (index) => {
    const rowIndex = Math.floor(index / columnCount);
    const x = (((index % columnCount) + rowIndex * rowShift) * width) % TEXTURE_SIZE;
    const fill = `hsl(0,0%,${getRandom(minShade, 100)}%)`;
    return [x, x - TEXTURE_SIZE].map((left) =>
      drawRectangle(left, rowIndex * height, width - jointWidth, height - jointWidth, fill, jointWidth),
    );
  });
  return [drawRectangle(0, 0, TEXTURE_SIZE, TEXTURE_SIZE, jointColor), tiles];
}

export const textures = {
  grime: createTexture([drawNoise(0.006, 0.14, { octaveCount: 5 }), drawNoise(0.2, 0.05)]),
  soot: createTexture(drawNoise(0.008, 0.9, { octaveCount: 5, threshold: 0.36 })),
  brushed: createTexture([drawNoise('0.004 0.45', 0.07), drawNoise(0.004, 0.06)]),
  weave: createTexture([drawNoise('0.4 0.06', 0.2), drawNoise('0.06 0.4', 0.2)]),
  woodGrain: createTexture([drawNoise('0.002 0.05', 0.28), drawNoise('0.01 0.35', 0.14)]),
  concrete: createTexture([
    drawNoise(0.004, 0.26, { octaveCount: 6 }),
    drawNoise(0.011, 0.3, { octaveCount: 5, threshold: 0.6 }),
    drawNoise(0.07, 0.1),
    drawNoise(0.4, 0.14),
    drawLine(`M0 ${TEXTURE_SIZE}V0H${TEXTURE_SIZE}`, '#555', 7),
  ]),
  planks: createTexture([
    drawTiles({ columnCount: 2, rowCount: 14, rowShift: 0.37, jointWidth: 1.6, jointColor: '#444', minShade: 80 }),
    drawNoise('0.004 0.09', 0.26),
    drawNoise('0.02 0.6', 0.14),
  ]),
  wallTiles: createTexture([
    drawTiles({ columnCount: 6, rowCount: 12, rowShift: 0.5, jointWidth: 5, jointColor: '#555', minShade: 82 }),
    drawNoise(0.012, 0.12, { octaveCount: 2 }),
  ]),
  floorTiles: createTexture([
    drawTiles({ columnCount: 6, rowCount: 6, jointWidth: 6, jointColor: '#666', minShade: 84 }),
    drawNoise(0.012, 0.18, { octaveCount: 5 }),
  ]),
  blocks: createTexture([
    drawTiles({ columnCount: 4, rowCount: 8, rowShift: 0.5, jointWidth: 6, jointColor: '#aaa', minShade: 93 }),
    drawNoise(0.005, 0.12, { octaveCount: 4 }),
    drawNoise(0.22, 0.09),
  ]),
  bricks: createTexture([
    drawTiles({ columnCount: 6, rowCount: 18, rowShift: 0.5, jointWidth: 8, jointColor: '#777', minShade: 70 }),
    drawNoise(0.03, 0.26, { octaveCount: 4 }),
  ]),
  pegboard: createTexture([
    repeatItem(24 * 24, (index) =>
      drawCircle(
        ((index % 24) + 0.5) * (TEXTURE_SIZE / 24),
        (Math.floor(index / 24) + 0.5) * (TEXTURE_SIZE / 24),
        5,
        '#222',
      ),
    ),
    drawNoise(0.005, 0.12),
  ]),
};
