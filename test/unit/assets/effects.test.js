import { readdirSync, statSync } from 'node:fs';
import sharp from 'sharp';
import { spriteSheets } from '../../../assets/effects';
import { CONSEQUENCE_DELAY_SEC, ENDING_DURATION_MS } from '../../../src/screens/practice/scene/sceneState';
import { calculateSum } from '../../../src/utils/numbers';
import { getAssetPath } from '../../support/assetFiles';

const SHEETS = Object.entries(spriteSheets);
const SHEET_PATHS = SHEETS.map(([, sheet]) => getAssetPath(sheet.source));
const ANIMATED_SHEETS = SHEETS.filter(([, sheet]) => sheet.frameCount > 1);
const SINGLE_PLAY_SHEETS = ANIMATED_SHEETS.filter(([, sheet]) => sheet.loopStartFrame === sheet.frameCount - 1);
const MAX_BYTE_COUNT = 11_000_000;
const MAX_SHEET_SIZE = 2048;
const REDUCED_FRAME_SIZE = 8;
/** WCAG 2.3.1 counts a pair of opposing changes, each a tenth of full luminance, as one flash. */
const FLASH_LUMINANCE_CHANGE = 0.1;

/** Returns the mean luminance (0 to 1) of each frame of `sheet`, drawn over black. */
async function measureFrameLuminances({ source, frameCount, columnCount }) {
  const width = columnCount * REDUCED_FRAME_SIZE;
  const height = Math.ceil(frameCount / columnCount) * REDUCED_FRAME_SIZE;
  const pixels = await sharp(getAssetPath(source))
    .flatten()
    .resize(width, height, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer();
  const luminances = new Array(frameCount).fill(0);
  pixels.forEach((value, offset) => {
    const column = Math.floor((offset % width) / REDUCED_FRAME_SIZE);
    const row = Math.floor(offset / width / REDUCED_FRAME_SIZE);
    luminances[row * columnCount + column] += value / 255 / REDUCED_FRAME_SIZE ** 2;
  });
  return luminances;
}

/** Returns how many times `luminances` falls by FLASH_LUMINANCE_CHANGE after rising by as much. */
function countFlashes(luminances) {
  let flashCount = 0;
  let isBright = false;
  let extreme = luminances[0];
  for (const luminance of luminances) {
    extreme = isBright ? Math.max(extreme, luminance) : Math.min(extreme, luminance);
    if (Math.abs(luminance - extreme) >= FLASH_LUMINANCE_CHANGE) {
      flashCount += isBright ? 1 : 0;
      isBright = !isBright;
      extreme = luminance;
    }
  }
  return flashCount;
}

test('the index lists every sheet file once', () => {
  const fileNames = readdirSync('assets/effects').filter((fileName) => fileName.endsWith('.webp'));
  expect([...SHEET_PATHS].sort()).toEqual(fileNames.map((fileName) => `assets/effects/${fileName}`).sort());
});

test('the sheets take at most 11 MB', () => {
  expect(calculateSum(SHEET_PATHS.map((sheetPath) => statSync(sheetPath).size))).toBeLessThanOrEqual(MAX_BYTE_COUNT);
});

test.each(SHEETS)('%s has the size that its layout gives, within 2048 pixels', async (_, sheet) => {
  const { width, height } = await sharp(getAssetPath(sheet.source)).metadata();
  expect({ width, height }).toEqual({
    width: sheet.frameWidth * sheet.columnCount,
    height: sheet.frameHeight * Math.ceil(sheet.frameCount / sheet.columnCount),
  });
  expect(Math.max(width, height)).toBeLessThanOrEqual(MAX_SHEET_SIZE);
});

test('countFlashes counts each large rise and fall, and ignores a small one', () => {
  expect(countFlashes([0, 0.3, 0.1, 0.15, 0.1, 0.5, 0.45, 0.5, 0.2])).toBe(2);
});

test('the fireball is measured as one flash', async () => {
  expect(countFlashes(await measureFrameLuminances(spriteSheets.consequenceFireball))).toBe(1);
});

test.each(ANIMATED_SHEETS)('%s flashes at most three times a second', async (_, sheet) => {
  const luminances = await measureFrameLuminances(sheet);
  const loop = luminances.slice(sheet.loopStartFrame);
  const playback = [...luminances, ...loop, ...loop];
  const flashCounts = luminances.map((__, index) => countFlashes(playback.slice(index, index + sheet.framesPerSecond)));
  expect(Math.max(...flashCounts)).toBeLessThanOrEqual(3);
});

test.each(SINGLE_PLAY_SHEETS)('%s finishes within the ending', (_, { frameCount, framesPerSecond }) => {
  expect(CONSEQUENCE_DELAY_SEC + frameCount / framesPerSecond).toBeLessThan(ENDING_DURATION_MS / 1000);
});
