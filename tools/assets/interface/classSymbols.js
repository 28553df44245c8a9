import path from 'node:path';
import sharp from 'sharp';
import { prepareAssetPath, PROJECT_DIRECTORY } from '../common/output.js';

const SYMBOL_SIZE_PX = 240;
const FONT_PATH = path.join(PROJECT_DIRECTORY, 'assets/fonts/BarlowSemiCondensed-Bold.ttf');

// Shapes and letter metrics are in a 100 x 100 view box.
const SYMBOL_BY_CLASS_CODE = {
  A: {
    shape: '<path d="M50 9 95 89H5Z" fill="#2FB56B" stroke="#2FB56B" stroke-width="6" stroke-linejoin="round"/>',
    letter: { color: '#0E1014', size: 52, centerY: 62 },
  },
  B: {
    shape: '<rect x="9" y="9" width="82" height="82" rx="5" fill="#D9362C"/>',
    letter: { color: '#FFFFFF', size: 62, centerY: 50 },
  },
  C: {
    shape: '<circle cx="50" cy="50" r="46" fill="#2570E8"/>',
    letter: { color: '#FFFFFF', size: 62, centerY: 50 },
  },
  D: {
    shape:
      '<path d="M50 4 65 33 97 38 74 61 79 93 50 79 21 93 26 61 3 38 35 33Z" fill="#FFC933" stroke="#FFC933" stroke-width="4" stroke-linejoin="round"/>',
    letter: { color: '#0E1014', size: 44, centerY: 54 },
  },
  K: {
    shape:
      '<path d="M27 10H73L96 50 73 90H27L4 50Z" fill="#000" stroke="#F5F3EF" stroke-width="5" stroke-linejoin="round"/>',
    letter: { color: '#FFFFFF', size: 58, centerY: 50 },
  },
};

async function renderLetter(classCode, { color, size, centerY }) {
  const scale = SYMBOL_SIZE_PX / 100;
  const text = `<span foreground="${color}">${classCode}</span>`;
  const font = `Barlow Semi Condensed, Bold ${size * scale}`;
  const { data, info } = await sharp({ text: { text, font, fontfile: FONT_PATH, dpi: 72, rgba: true } })
    .png()
    .toBuffer({ resolveWithObject: true });
  return {
    input: data,
    left: Math.round((SYMBOL_SIZE_PX - info.width) / 2),
    top: Math.round(centerY * scale - info.height / 2),
  };
}

/** Renders the five fire class symbols, and returns the file paths by class code. */
export async function renderClassSymbols() {
  const pathByClassCode = {};
  for (const [classCode, { shape, letter }] of Object.entries(SYMBOL_BY_CLASS_CODE)) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SYMBOL_SIZE_PX}" height="${SYMBOL_SIZE_PX}" viewBox="0 0 100 100">${shape}</svg>`;
    pathByClassCode[classCode] = `class_${classCode.toLowerCase()}.webp`;
    await sharp(Buffer.from(svg))
      .composite([await renderLetter(classCode, letter)])
      .webp({ lossless: true })
      .toFile(await prepareAssetPath(`interface/${pathByClassCode[classCode]}`));
  }
  return pathByClassCode;
}
