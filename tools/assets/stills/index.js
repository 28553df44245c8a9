import sharp from 'sharp';
import { prepareAssetPath, writeAssetIndex } from '../common/output.js';
import { Frame } from '../effects/Frame.js';
import { SHEET_DEFINITIONS } from '../effects/sheetDefinitions.js';
import { STILL_FRAME } from '../rooms/frames.js';
import { toneMapRoom } from '../rooms/rendering/toneMap.js';
import { roomByClassCode } from '../rooms/rooms.js';
import { traceRoom } from '../rooms/traceRoom.js';
import { getFireLayers } from './fireLayers.js';

const WEBP_OPTIONS = { quality: 86, smartSubsample: true };
const FIRE_WIDTH_PIXELS = STILL_FRAME.width * STILL_FRAME.subjectWidth;
const FUEL_CENTER = { x: STILL_FRAME.width / 2, y: STILL_FRAME.height * STILL_FRAME.subjectY };

/** Draws one frame of an effect at the still's resolution, which is higher than its sprite sheet's. */
function drawSprite({ sheetName, phase }) {
  const { layout, drawFrame } = SHEET_DEFINITIONS[sheetName];
  const { bounds } = layout;
  const width = Math.round((bounds.maxX - bounds.minX) * FIRE_WIDTH_PIXELS);
  const height = Math.round((bounds.maxY - bounds.minY) * FIRE_WIDTH_PIXELS);
  const frame = new Frame({ bounds, frameWidth: width, frameHeight: height });
  drawFrame(frame, phase);
  return sharp(frame.toBytes(), { raw: { width, height, channels: 4 } })
    .png()
    .toBuffer();
}

/** Returns the SVG element that places `layer`, in fire widths from the fuel center. */
async function createLayerElement(layer) {
  const { minX, maxX, minY, maxY } = SHEET_DEFINITIONS[layer.sheetName].layout.bounds;
  const source = `data:image/png;base64,${(await drawSprite(layer)).toString('base64')}`;
  return `<image href="${source}" x="${minX}" y="${-maxY}" width="${maxX - minX}" height="${maxY - minY}"
    opacity="${layer.opacity}" transform="translate(${layer.x} ${-layer.y}) scale(${layer.scaleX} ${layer.scaleY})"/>`;
}

async function createFireOverlay(classCode) {
  const elements = await Promise.all(getFireLayers(classCode).map(createLayerElement));
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${STILL_FRAME.width}" height="${STILL_FRAME.height}">
    <g transform="translate(${FUEL_CENTER.x} ${FUEL_CENTER.y}) scale(${FIRE_WIDTH_PIXELS})">${elements.join('')}</g>
  </svg>`);
}

export async function renderGroup() {
  const fireStills = {};
  for (const [classCode, room] of Object.entries(roomByClassCode)) {
    const fileName = `${room.name}.webp`;
    const firelitRoom = await toneMapRoom(await traceRoom(room, STILL_FRAME), 1);
    await firelitRoom
      .composite([{ input: await createFireOverlay(classCode) }])
      .webp(WEBP_OPTIONS)
      .toFile(await prepareAssetPath(`stills/${fileName}`));
    console.log(`Rendered stills/${fileName}`);
    fireStills[classCode] = fileName;
  }
  await writeAssetIndex('stills', { fireStills });
}
