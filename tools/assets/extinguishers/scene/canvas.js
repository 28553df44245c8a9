// 2D drawing for printed surfaces. Shapes are SVG path data.
import * as THREE from 'three';

export const INK = '#15171b';
export const RED = '#d3161e';
export const WHITE = '#ffffff';

/** Returns a texture of `width` x `height` drawing units, painted by `drawContent(context)`. */
export function createCanvasTexture({ width, height, pixelsPerUnit }, drawContent) {
  const canvas = document.createElement('canvas');
  canvas.width = width * pixelsPerUnit;
  canvas.height = height * pixelsPerUnit;
  const context = canvas.getContext('2d');
  context.scale(pixelsPerUnit, pixelsPerUnit);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  drawContent(context);
  return Object.assign(new THREE.CanvasTexture(canvas), { colorSpace: THREE.SRGBColorSpace, anisotropy: 8 });
}

/** Draws `text` vertically centered on y. */
export function drawText(context, text, { x, y, size, color = INK, alignment = 'center', weight = 700 }) {
  Object.assign(context, { font: `${weight} ${size}px Barlow`, fillStyle: color, textAlign: alignment });
  context.fillText(text, x, y + size * 0.35);
}

export function fillPath(context, pathData, color) {
  context.fillStyle = color;
  context.fill(new Path2D(pathData));
}

export function strokePath(context, pathData, color, lineWidth) {
  Object.assign(context, { strokeStyle: color, lineWidth });
  context.stroke(new Path2D(pathData));
}

export function drawTransformed(context, { x, y, scale }, drawContent) {
  context.save();
  context.transform(scale, 0, 0, scale, x, y);
  drawContent();
  context.restore();
}

export function formatRectangle(x, y, width, height) {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

export function formatCircle(x, y, radius) {
  const formatHalf = (deltaX) => `a${radius} ${radius} 0 1 0 ${deltaX} 0`;
  return `M${x - radius} ${y}${formatHalf(2 * radius)}${formatHalf(-2 * radius)}`;
}

/** Formats the point at `radius` from the origin and `angle` radians clockwise from the top. */
export function formatPolarPoint(angle, radius) {
  return `${radius * Math.sin(angle)} ${-radius * Math.cos(angle)}`;
}

/** Returns a polygon around the origin with one evenly spaced vertex per entry of `radii`. */
export function formatPolygon(radii) {
  return `M${radii.map((radius, index) => formatPolarPoint((index * 2 * Math.PI) / radii.length, radius)).join('L')}z`;
}
