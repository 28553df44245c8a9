// The label holds only formulas, numbers and symbols, so one picture serves every language.
import {
  createCanvasTexture,
  drawText,
  drawTransformed,
  fillPath,
  formatCircle,
  formatPolygon,
  formatRectangle,
  INK,
  RED,
  strokePath,
  WHITE,
} from './canvas.js';
import { PICTOGRAMS_BY_PROCEDURE } from './pictograms.js';

export const LABEL_ARC_RADIANS = 4.1;

const FRONT_PANEL_ARC_RADIANS = 1.72;
const LABEL_HEIGHT = 1000;
const BAND_COLOR = '#303134';
const RULE_COLOR = '#8d8e90';
const TILE_GAP = 16;

const SYMBOL_BY_CLASS_CODE = {
  A: { path: 'M0 -46L54 44H-54z', color: '#0c8a44', letterStyle: { y: 13, size: 56 } },
  B: { path: formatRectangle(-44, -44, 88, 88), color: RED },
  C: { path: formatCircle(0, 0, 47), color: '#1260bd' },
  D: { path: formatPolygon(Array(5).fill([60, 30]).flat()), color: '#f7b900', letterStyle: { size: 46, color: INK } },
  K: { path: formatPolygon(Array(6).fill(52)), color: INK },
};

function drawBackground(context, width, accentColor) {
  context.beginPath();
  context.roundRect(0, 0, width, LABEL_HEIGHT, 18);
  context.clip();
  fillPath(context, formatRectangle(0, 0, width, LABEL_HEIGHT), '#f1f0ec');
  fillPath(context, formatRectangle(0, 0, width, 196) + formatRectangle(0, 900, width, 100), BAND_COLOR);
  fillPath(context, formatRectangle(0, 196, width, 16), accentColor);
}

/** Draws `title` from `startX`, with its digits as chemical subscripts. */
function drawTitle(context, title, startX) {
  const size = title.length > 3 ? 112 : 134;
  let x = startX;
  for (const segment of title.split(/(\d)/)) {
    const style = /\d/.test(segment) ? { y: 98 + size * 0.26, size: size * 0.55 } : { y: 98, size };
    drawText(context, segment, { ...style, x, color: WHITE, alignment: 'left' });
    x += context.measureText(segment).width;
  }
}

function drawClassSymbols(context, classCodes) {
  classCodes.forEach((classCode, index) => {
    const { path, color, letterStyle } = SYMBOL_BY_CLASS_CODE[classCode];
    drawTransformed(context, { x: (index - (classCodes.length - 1) / 2) * 156, y: 310, scale: 1.3 }, () => {
      fillPath(context, path, color);
      drawText(context, classCode, { x: 0, y: 0, size: 66, color: WHITE, ...letterStyle });
    });
  });
}

function drawTile(context, shapes, stepNumber) {
  const border = 'M7 0h86q7 0 7 7v86q0 7 -7 7h-86q-7 0 -7 -7v-86q0 -7 7 -7z';
  fillPath(context, border, WHITE);
  strokePath(context, border, INK, 1.1);
  drawTransformed(context, { x: 9, y: 10, scale: 0.84 }, () => {
    for (const { path, color, lineWidth } of shapes) {
      const drawPath = lineWidth ? strokePath : fillPath;
      drawPath(context, path, color, lineWidth);
    }
  });
  fillPath(context, formatCircle(15, 15, 10.5), INK);
  drawText(context, stepNumber, { x: 15, y: 15, size: 16, color: WHITE });
}

function drawProcedure(context, procedure, tileSize) {
  PICTOGRAMS_BY_PROCEDURE[procedure].forEach((shapes, index) => {
    const x = ((index % 2) - 1) * (tileSize + TILE_GAP) + TILE_GAP / 2;
    const y = 648 + (Math.floor(index / 2) - 1) * (tileSize + TILE_GAP);
    drawTransformed(context, { x, y, scale: tileSize / 100 }, () => drawTile(context, shapes, index + 1));
  });
}

/** Draws a grid with one row per month. */
function drawInspectionRecord(context, x, width) {
  fillPath(context, formatRectangle(x, 262, width, 48), BAND_COLOR);
  for (let columnIndex = 0; columnIndex <= 4; columnIndex++) {
    strokePath(context, `M${x + (columnIndex * width) / 4} 310v540`, RULE_COLOR, 1.5);
  }
  for (let monthNumber = 1; monthNumber <= 12; monthNumber++) {
    const bottomY = 310 + monthNumber * 45;
    drawText(context, monthNumber, { x: x + width / 8, y: bottomY - 23, size: 26, weight: 500 });
    strokePath(context, `M${x} ${bottomY}h${width}`, RULE_COLOR, 1.5);
  }
}

function drawDataPanel(context, lines, x, width) {
  lines.forEach((line, index) => {
    const y = 290 + index * 72;
    drawText(context, line, { x, y, size: 32, alignment: 'left', weight: 500 });
    strokePath(context, `M${x} ${y + 34}h${width}`, RULE_COLOR, 1.5);
  });
  const barPitch = 9;
  for (let index = 0; index < width / barPitch; index++) {
    fillPath(context, formatRectangle(x + index * barPitch, 730, 2 + ((index * index * 7) % 11) * 0.6, 120), INK);
  }
}

export function createLabelTexture({ label, cylinder }, model) {
  const unitsPerRadian = (cylinder.radius * LABEL_HEIGHT) / label.height;
  const width = LABEL_ARC_RADIANS * unitsPerRadian;
  const frontHalfWidth = (FRONT_PANEL_ARC_RADIANS * unitsPerRadian) / 2;
  const sidePanelWidth = width / 2 - frontHalfWidth - 110;
  const tileSize = Math.min(226, frontHalfWidth - 26);
  const marginX = tileSize + TILE_GAP / 2;
  const [primaryCapacity] = model.capacity.en.split(' (');
  const footer = model.rating ?? label.footer;

  return createCanvasTexture({ width, height: LABEL_HEIGHT, pixelsPerUnit: 2 }, (context) => {
    drawBackground(context, width, label.accentColor);
    context.translate(width / 2, 0);
    drawTitle(context, label.title, -marginX);
    drawText(context, primaryCapacity, { x: marginX, y: 122, size: 58, color: WHITE, alignment: 'right', weight: 500 });
    drawClassSymbols(context, label.classCodes);
    drawProcedure(context, label.procedure ?? 'pass', tileSize);
    drawText(context, footer, { x: 0, y: 950, size: 64, color: WHITE });
    drawInspectionRecord(context, -width / 2 + 50, sidePanelWidth);
    drawDataPanel(context, [model.capacity.en, footer, '0042 7718'], frontHalfWidth + 60, sidePanelWidth);
  });
}
