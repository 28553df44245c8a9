// Renders the room that the fake spatial session shows, into dev/spatial/room. `--draft` renders it small and fast.
//
// Each surface is traced from the virtual camera's starting position, through a frustum that exactly covers it.
// The furniture is thereby projected onto the floor and walls: it looks right from there and near it.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { Matrix4, Vector3 } from 'three';
import { PROJECT_DIRECTORY, writeAssetIndex } from '../common/output.js';
import { encodeRadiance } from '../rooms/rendering/toneMap.js';
import { traceScene } from '../rooms/rendering/traceScene.js';
import { ambientColor, createLivingRoom, lights, ROOM_SIZE } from './livingRoom.js';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/spatial/room');
/** The starting position of dev/spatial/virtualCamera.js. */
const EYE_POSITION = new Vector3(0, 1.4, 0);
const SAMPLE_COUNT = 5;
const EXPOSURE = 1.35;
const DRAFT_SCALE = 0.25;
/** Neighboring surfaces overlap by this much, so that no gap shows between their antialiased edges. */
const OVERLAP_METERS = 0.02;

const X_AXIS = new Vector3(1, 0, 0);
const Y_AXIS = new Vector3(0, 1, 0);
const Z_AXIS = new Vector3(0, 0, 1);

function describeWall(normal, distance, width, pixelsPerMeter) {
  const center = normal
    .clone()
    .multiplyScalar(-distance)
    .setY(ROOM_SIZE.height / 2);
  const right = Y_AXIS.clone().cross(normal);
  return { center, right, up: Y_AXIS, size: [width, ROOM_SIZE.height], pixelsPerMeter };
}

// The front wall and the floor fill the starting view, so they have the highest resolution.
const SURFACES = {
  front: describeWall(Z_AXIS, ROOM_SIZE.depth / 2, ROOM_SIZE.width, 220),
  back: describeWall(Z_AXIS.clone().negate(), ROOM_SIZE.depth / 2, ROOM_SIZE.width, 80),
  left: describeWall(X_AXIS, ROOM_SIZE.width / 2, ROOM_SIZE.depth, 120),
  right: describeWall(X_AXIS.clone().negate(), ROOM_SIZE.width / 2, ROOM_SIZE.depth, 120),
  floor: {
    center: new Vector3(),
    right: X_AXIS,
    up: Z_AXIS.clone().negate(),
    size: [ROOM_SIZE.width, ROOM_SIZE.depth],
    pixelsPerMeter: 190,
  },
};

/** Returns the camera at EYE_POSITION whose picture is the surface. The eye is centered on it horizontally. */
function createSurfaceCamera({ center, right, up }, widthMeters) {
  const normal = right.clone().cross(up);
  const centerOffset = center.clone().sub(EYE_POSITION);
  return {
    matrix: new Matrix4().makeBasis(right, up, normal).setPosition(EYE_POSITION).toArray(),
    focalLength: -centerOffset.dot(normal) / widthMeters,
    shiftY: centerOffset.dot(up) / widthMeters,
  };
}

function getCorner({ center, right, up }, rightOffset, upOffset) {
  const corner = center.clone().addScaledVector(right, rightOffset).addScaledVector(up, upOffset);
  return corner.toArray().map((coordinate) => Number(coordinate.toFixed(4)));
}

/** Writes the surface's picture, and returns its entry in `roomSurfaces`. */
async function renderSurface(surfaceName, surface, resolutionScale) {
  const pixelsPerMeter = surface.pixelsPerMeter * resolutionScale;
  const [width, height] = surface.size.map((length) => Math.ceil((length + 2 * OVERLAP_METERS) * pixelsPerMeter));
  const [halfWidth, halfHeight] = [width, height].map((pixelCount) => pixelCount / pixelsPerMeter / 2);

  const trace = await traceScene({
    model: createLivingRoom(),
    lights,
    ambientColor,
    camera: createSurfaceCamera(surface, 2 * halfWidth),
    frame: { width, height, sampleCount: SAMPLE_COUNT },
  });
  const source = `${surfaceName}.webp`;
  const pixels = Uint8ClampedArray.from(trace.room, (radiance) => encodeRadiance(EXPOSURE * radiance));
  await sharp(pixels, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .webp({ quality: 82 })
    .toFile(path.join(OUTPUT_DIRECTORY, source));

  return {
    source,
    width,
    height,
    topLeft: getCorner(surface, -halfWidth, halfHeight),
    topRight: getCorner(surface, halfWidth, halfHeight),
    bottomLeft: getCorner(surface, -halfWidth, -halfHeight),
  };
}

export async function renderGroup(args) {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const roomSurfaces = {};
  for (const [surfaceName, surface] of Object.entries(SURFACES)) {
    roomSurfaces[surfaceName] = await renderSurface(surfaceName, surface, args.includes('--draft') ? DRAFT_SCALE : 1);
  }
  await writeAssetIndex('fakeRoom', { roomSurfaces }, OUTPUT_DIRECTORY);
}
