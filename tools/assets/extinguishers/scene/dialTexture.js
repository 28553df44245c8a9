import {
  createCanvasTexture,
  drawText,
  fillPath,
  formatPolarPoint,
  formatRectangle,
  strokePath,
  WHITE,
} from './canvas.js';

const FACE_COLOR = '#f6f5f0';
const BAND_RADIUS = 72;
const TICK_ANGLES = [-1.75, -1.4, -1.05, -0.7, 0.7, 1.05, 1.4, 1.75];

/** Returns an arc of the dial's band that spans `halfAngle` radians to each side of the top. */
function formatBand(halfAngle) {
  const largeArcFlag = Number(halfAngle > Math.PI / 2);
  const [start, end] = [-halfAngle, halfAngle].map((angle) => formatPolarPoint(angle, BAND_RADIUS));
  return `M${start}A${BAND_RADIUS} ${BAND_RADIUS} 0 ${largeArcFlag} 1 ${end}`;
}

export function createDialTexture({ color, pressurePsi }) {
  return createCanvasTexture({ width: 200, height: 200, pixelsPerUnit: 3 }, (context) => {
    fillPath(context, formatRectangle(0, 0, 200, 200), FACE_COLOR);
    context.translate(100, 100);
    context.lineCap = 'butt';
    strokePath(context, formatBand(2.1), color, 36);
    strokePath(context, formatBand(0.42), FACE_COLOR, 38);
    strokePath(context, formatBand(0.37), '#0fa04c', 36);
    for (const angle of TICK_ANGLES) {
      strokePath(context, `M${formatPolarPoint(angle, 77)}L${formatPolarPoint(angle, 91)}`, WHITE, 2.6);
    }
    drawText(context, 0, { x: -52, y: 56, size: 19 });
    drawText(context, pressurePsi * 2, { x: 48, y: 56, size: 19 });
    drawText(context, pressurePsi, { x: 0, y: 36, size: 27 });
    drawText(context, 'psi', { x: 0, y: 66, size: 19, weight: 500 });
  });
}
