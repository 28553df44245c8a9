import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const BACKGROUND_COLOR = '#0E1014';
const ACCENT_COLOR = '#FF7A33';

// In the units of Phosphor's 256-unit square.
const GLYPH = { height: 216, centerX: 128, centerY: 128 };
const glyphPath = createRequire(import.meta.url).resolve('@phosphor-icons/core/assets/fill/fire-fill.svg');
const glyphOutline = (await readFile(glyphPath, 'utf8')).match(/ d="([^"]+)"/)[1];

const GRADIENTS = `
  <linearGradient id="flame" x1="0" y1="0" x2="0" y2="1">
    <stop offset="0" stop-color="#FFB04D" />
    <stop offset="0.5" stop-color="${ACCENT_COLOR}" />
    <stop offset="1" stop-color="#F5571F" />
  </linearGradient>
  <radialGradient id="glow">
    <stop offset="0" stop-color="#FF5A1F" stop-opacity="0.42" />
    <stop offset="0.45" stop-color="#FF5A1F" stop-opacity="0.17" />
    <stop offset="0.75" stop-color="#FF5A1F" stop-opacity="0.04" />
    <stop offset="1" stop-color="#FF5A1F" stop-opacity="0" />
  </radialGradient>`;

// Each layer is SVG markup on a unit square. `markHeight` is the flame's height as a fraction of that square.

export function drawMark(markHeight) {
  const scale = markHeight / GLYPH.height;
  const transform = `translate(0.5 0.5) scale(${scale}) translate(${-GLYPH.centerX} ${-GLYPH.centerY})`;
  return `<path d="${glyphOutline}" transform="${transform}" fill="url(#flame)" />`;
}

export function drawBackground(markHeight) {
  return `
    <rect width="1" height="1" fill="${BACKGROUND_COLOR}" />
    <circle cx="0.5" cy="${0.5 + markHeight * 0.14}" r="${markHeight * 0.95}" fill="url(#glow)" />`;
}

export function drawIcon(markHeight) {
  return drawBackground(markHeight) + drawMark(markHeight);
}

export function clipToCircle(layer) {
  return `<clipPath id="circle"><circle cx="0.5" cy="0.5" r="0.46" /></clipPath><g clip-path="url(#circle)">${layer}</g>`;
}

export function createSvg(layer, sizePixels) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="0 0 1 1">
    <defs>${GRADIENTS}</defs>${layer}
  </svg>`;
}
