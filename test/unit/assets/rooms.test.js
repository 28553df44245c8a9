import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { backdropGeometry, backdrops, burningObjects, exitPictures, spreadPoints } from '../../../assets/rooms';
import { fireStills } from '../../../assets/stills';
import { fireClasses } from '../../../src/modules/catalog/catalog';
import { BASE_ZONE } from '../../../src/modules/simulation/aimZones';
import { getAssetPath } from '../../support/assetFiles';

const CLASS_CODES = fireClasses.map((fireClass) => fireClass.code);
const MAX_ART_BYTE_COUNT = 16_000_000;

function listPictures(groupName) {
  return readdirSync(path.join('assets', groupName))
    .filter((fileName) => fileName.endsWith('.webp'))
    .map((fileName) => `assets/${groupName}/${fileName}`);
}

function readMetadata(source) {
  return sharp(getAssetPath(source)).metadata();
}

function readAlphaChannel(source) {
  return sharp(getAssetPath(source)).extractChannel('alpha').raw().toBuffer();
}

/** Returns red minus blue of the picture reduced to one pixel, from -255 to 255. */
async function measureWarmth(source) {
  const [red, , blue] = await sharp(getAssetPath(source)).resize(1, 1, { fit: 'fill' }).raw().toBuffer();
  return red - blue;
}

test.each(Object.entries({ backdrops, spreadPoints, burningObjects, fireStills }))(
  '%s has one entry for each fire class',
  (_, valueByClassCode) => {
    expect(Object.keys(valueByClassCode)).toEqual(CLASS_CODES);
  },
);

test('the indexes refer to each picture file exactly once', () => {
  const sources = [
    ...Object.values(backdrops).flatMap(Object.values),
    ...Object.values(burningObjects).map((burningObject) => burningObject.source),
    ...Object.values(exitPictures),
    ...Object.values(fireStills),
  ];
  expect(sources.map(getAssetPath).sort()).toEqual(['rooms', 'stills'].flatMap(listPictures).sort());
});

test('rooms, stills and effects together take at most 16 MB', () => {
  const byteCounts = ['rooms', 'stills', 'effects'].flatMap(listPictures).map((filePath) => statSync(filePath).size);
  expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThanOrEqual(MAX_ART_BYTE_COUNT);
});

test.each(['clear', 'blocked'])('the %s exit picture is 1170 x 1300', async (state) => {
  expect(await readMetadata(exitPictures[state])).toMatchObject({ width: 1170, height: 1300 });
});

describe.each(CLASS_CODES)('class %s', (classCode) => {
  const { unlit, firelit } = backdrops[classCode];
  const burningObject = burningObjects[classCode];

  test('both backdrops have the aspect ratio of backdropGeometry', async () => {
    for (const { width, height } of await Promise.all([unlit, firelit].map(readMetadata))) {
      expect(width / height).toBeCloseTo(backdropGeometry.aspectRatio, 3);
    }
  });

  test('the firelit backdrop is warmer than the unlit one', async () => {
    expect(await measureWarmth(firelit)).toBeGreaterThan((await measureWarmth(unlit)) + 5);
  });

  test('the fire spreads to one point on each side, outside the base zone', () => {
    const [leftPoint, rightPoint] = spreadPoints[classCode];
    expect(leftPoint.x).toBeLessThan(-BASE_ZONE.halfWidth);
    expect(rightPoint.x).toBeGreaterThan(BASE_ZONE.halfWidth);
  });

  test('each spread point is inside the backdrop', () => {
    for (const { x } of spreadPoints[classCode]) {
      expect(Math.abs(x) * backdropGeometry.fuelWidth).toBeLessThan(0.5);
    }
  });

  test('the burning object has the size that the index states', async () => {
    const { source, width, height } = burningObject;
    expect(await readMetadata(source)).toMatchObject({ width, height });
  });

  test('the burning object is opaque at its fuel center', async () => {
    const { source, width, height, fuelCenter } = burningObject;
    const alpha = await readAlphaChannel(source);
    expect(alpha[Math.round(fuelCenter.y * height) * width + Math.round(fuelCenter.x * width)]).toBe(255);
  });

  test('the contact shadow does not reach the bottom edge of the picture', async () => {
    const alpha = await readAlphaChannel(burningObject.source);
    expect(Math.max(...alpha.subarray(-burningObject.width))).toBe(0);
  });

  test('the fire still is 1050 x 640', async () => {
    expect(await readMetadata(fireStills[classCode])).toMatchObject({ width: 1050, height: 640 });
  });
});
