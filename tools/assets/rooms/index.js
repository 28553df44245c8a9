import { prepareAssetPath, writeAssetIndex } from '../common/output.js';
import { getObjectGeometry, traceBurningObject } from './burningObject.js';
import { BACKDROP_FRAME, EXIT_FRAME } from './frames.js';
import { createCamera } from './rendering/camera.js';
import { toneMapObject, toneMapRoom } from './rendering/toneMap.js';
import { traceScene } from './rendering/traceScene.js';
import { roomByClassCode } from './rooms.js';
import { corridor } from './scenes/exit/corridor.js';
import { traceRoom } from './traceRoom.js';

const WEBP_OPTIONS = { quality: 88, alphaQuality: 90, smartSubsample: true };
const FIRELIT_WIDTH = BACKDROP_FRAME.width / 2;
const EXIT_FILE_NAMES = { clear: 'exit_clear.webp', blocked: 'exit_blocked.webp' };

function getFileName(room, variant) {
  return `${room.name}_${variant}.webp`;
}

async function writePicture(image, fileName) {
  await image.webp(WEBP_OPTIONS).toFile(await prepareAssetPath(`rooms/${fileName}`));
  console.log(`Rendered rooms/${fileName}`);
}

async function renderRoom(room) {
  const trace = await traceRoom(room, BACKDROP_FRAME);
  await writePicture(await toneMapRoom(trace, 0), getFileName(room, 'unlit'));
  await writePicture((await toneMapRoom(trace, 1)).resize(FIRELIT_WIDTH), getFileName(room, 'firelit'));
  await writePicture(toneMapObject(await traceBurningObject(room)), getFileName(room, 'object'));
}

async function renderExit() {
  const { viewpoint, door, lights, ambientColor } = corridor;
  const camera = createCamera(viewpoint, door, EXIT_FRAME);
  for (const [state, fileName] of Object.entries(EXIT_FILE_NAMES)) {
    const model = corridor.createModel(state === 'blocked');
    const trace = await traceScene({ model, lights, ambientColor, camera, frame: EXIT_FRAME });
    await writePicture(await toneMapRoom(trace, 0), fileName);
  }
}

/** Projects the room's spread targets to fire widths from the fuel center, with y up. */
function getSpreadPoints(room) {
  const { width, height, subjectY, subjectWidth } = BACKDROP_FRAME;
  const { projectPoint } = createCamera(room.viewpoint, room.fuel, BACKDROP_FRAME);
  return room.spreadTargets.map((target) => {
    const { x, y, scale } = projectPoint(target.position);
    return {
      x: (x - 0.5) / subjectWidth,
      y: ((subjectY - y) * height) / width / subjectWidth,
      width: (target.width * scale) / subjectWidth,
    };
  });
}

function mapRooms(getValue) {
  return Object.fromEntries(Object.entries(roomByClassCode).map(([classCode, room]) => [classCode, getValue(room)]));
}

function roundNumbers(data) {
  return JSON.parse(JSON.stringify(data), (_, value) => (typeof value === 'number' ? Number(value.toFixed(3)) : value));
}

function writeRoomIndex() {
  const { width, height, subjectY, subjectWidth } = BACKDROP_FRAME;
  return writeAssetIndex('rooms', {
    backdrops: mapRooms((room) => ({ unlit: getFileName(room, 'unlit'), firelit: getFileName(room, 'firelit') })),
    backdropGeometry: { aspectRatio: width / height, fuelCenterX: 0.5, fuelCenterY: subjectY, fuelWidth: subjectWidth },
    spreadPoints: roundNumbers(mapRooms(getSpreadPoints)),
    burningObjects: roundNumbers(
      mapRooms((room) => ({ source: getFileName(room, 'object'), ...getObjectGeometry(room) })),
    ),
    exitPictures: EXIT_FILE_NAMES,
  });
}

const rendererBySceneName = new Map([
  ...Object.values(roomByClassCode).map((room) => [room.name, () => renderRoom(room)]),
  ['exit', renderExit],
]);

/** Renders the scenes in `sceneNames`, or every scene where it is empty, and writes the index. */
export async function renderGroup(sceneNames) {
  const knownNames = [...rendererBySceneName.keys()];
  const unknownName = sceneNames.find((name) => !rendererBySceneName.has(name));
  if (unknownName !== undefined) {
    throw new Error(`Unknown sceneName "${unknownName}"; expected one of ${knownNames.join(', ')}`);
  }
  for (const name of sceneNames.length > 0 ? sceneNames : knownNames) {
    await rendererBySceneName.get(name)();
  }
  await writeRoomIndex();
}
