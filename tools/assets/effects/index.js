// Usage: npm run render:assets -- effects [namePrefix ...]. With no namePrefix, every sheet is rendered.
import sharp from 'sharp';
import { prepareAssetPath, toSnakeCase, writeAssetIndex } from '../common/output.js';
import { Frame } from './Frame.js';
import { SHEET_DEFINITIONS } from './sheetDefinitions.js';

// Opacity takes most of the bytes. Motion hides its coarser steps, which would show as bands in a still.
const ANIMATION_WEBP_OPTIONS = { quality: 76, alphaQuality: 75, smartSubsample: true };
const STILL_WEBP_OPTIONS = { quality: 85, alphaQuality: 100, smartSubsample: true };

function getFileName(sheetName) {
  return `${toSnakeCase(sheetName)}.webp`;
}

async function writeSheet(sheetName, { layout, drawFrame }) {
  const { frameWidth, frameHeight, frameCount, columnCount } = layout;
  const tiles = Array.from({ length: frameCount }, (_, frameIndex) => {
    const frame = new Frame(layout);
    drawFrame(frame, frameIndex / frameCount);
    return {
      input: frame.toBytes(),
      raw: { width: frameWidth, height: frameHeight, channels: 4 },
      left: (frameIndex % columnCount) * frameWidth,
      top: Math.floor(frameIndex / columnCount) * frameHeight,
    };
  });
  const size = { width: frameWidth * columnCount, height: frameHeight * Math.ceil(frameCount / columnCount) };
  const file = await sharp({ create: { ...size, channels: 4, background: 'transparent' } })
    .composite(tiles)
    .webp(frameCount === 1 ? STILL_WEBP_OPTIONS : ANIMATION_WEBP_OPTIONS)
    .toFile(await prepareAssetPath(`effects/${getFileName(sheetName)}`));
  console.log(`${sheetName}: ${file.width} x ${file.height}, ${Math.round(file.size / 1000)} KB`);
}

export async function renderGroup(namePrefixes) {
  const definitions = Object.entries(SHEET_DEFINITIONS);
  const selectedDefinitions = definitions.filter(
    ([sheetName]) => namePrefixes.length === 0 || namePrefixes.some((prefix) => sheetName.startsWith(prefix)),
  );
  if (selectedDefinitions.length === 0) {
    throw new Error(`No sheet matches namePrefixes "${namePrefixes}"; expected a key of SHEET_DEFINITIONS`);
  }
  for (const [sheetName, definition] of selectedDefinitions) {
    await writeSheet(sheetName, definition);
  }
  const entries = definitions.map(([sheetName, { layout }]) => [
    sheetName,
    { source: getFileName(sheetName), ...layout },
  ]);
  await writeAssetIndex('effects', { spriteSheets: Object.fromEntries(entries) });
}
