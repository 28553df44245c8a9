import { createHash } from 'node:crypto';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { stageImages } from '../../../assets/extinguishers';
import { getAgent, getModel, models } from '../../../src/modules/catalog/catalog';
import { createViewerModel } from '../../../src/screens/equipment/viewer/viewerModel';
import { calculateSum } from '../../../src/utils/numbers';
import { DESIGN_BY_MODEL_ID } from '../../../tools/assets/extinguishers/scene/designs';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../../assets/extinguishers');
const BYTES_PER_PIXEL = 4;
const MIN_OPAQUE_ALPHA = 250;

// Jest replaces every required image with the same number, so the files are found by name.
function getImagePath(model, fileName) {
  return path.join(ASSET_DIRECTORY, model.framePrefix, `${fileName}.webp`);
}

function getFramePath(model, prefix, frameIndex) {
  return getImagePath(model, `${prefix}_${String(frameIndex).padStart(2, '0')}`);
}

function getLayerPath(model, componentId) {
  return getImagePath(model, `layer_${componentId.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)}`);
}

/** Resolves to a function that tells whether the image, drawn at `rect`, is opaque at a canvas point. */
async function readOpacityMask(imagePath, rect) {
  const { data, info } = await sharp(imagePath).extractChannel('alpha').raw().toBuffer({ resolveWithObject: true });
  return ({ x, y }) => {
    const column = Math.floor(((x - rect.x) * info.width) / rect.width);
    const row = Math.floor(((y - rect.y) * info.height) / rect.height);
    return column >= 0 && column < info.width && data[row * info.width + column] >= MIN_OPAQUE_ALPHA;
  };
}

async function getDecodedBytes(imagePath) {
  const { width, height } = await sharp(imagePath).metadata();
  return width * height * BYTES_PER_PIXEL;
}

async function listDecodedBytes(model, fileNamePattern) {
  const directory = path.join(ASSET_DIRECTORY, model.framePrefix);
  const fileNames = readdirSync(directory).filter((fileName) => fileNamePattern.test(fileName));
  return Promise.all(fileNames.map((fileName) => getDecodedBytes(path.join(directory, fileName))));
}

function listComponentIds(modelId) {
  return getModel(modelId).components.map(({ id }) => id);
}

describe.each(models)('$id', (model) => {
  const { frames, layers, parts } = createViewerModel(model);

  test.each(['frame', 'zoom'])('has 36 distinct %s images', async (prefix) => {
    const hashes = new Set();
    for (const frameIndex of frames.keys()) {
      const pixels = await sharp(getFramePath(model, prefix, frameIndex))
        .raw()
        .toBuffer();
      hashes.add(createHash('sha1').update(pixels).digest('hex'));
    }
    expect(hashes.size).toBe(36);
  });

  test('has one zoom image pixel per canvas pixel', async () => {
    const sizes = await Promise.all(
      frames.map((_, frameIndex) => sharp(getFramePath(model, 'zoom', frameIndex)).metadata()),
    );
    expect(sizes).toMatchObject(frames.map(({ rect: { width, height } }) => ({ width, height })));
  });

  test('has every hotspot on an opaque pixel of its frame', async () => {
    const misplacedHotspots = [];
    for (const [frameIndex, { rect }] of frames.entries()) {
      const isOpaqueAt = await readOpacityMask(getFramePath(model, 'zoom', frameIndex), rect);
      const points = parts.map(({ id, geometry }) => ({ id, frameIndex, point: geometry.hotspotByFrame[frameIndex] }));
      misplacedHotspots.push(...points.filter(({ point }) => point !== null && !isOpaqueAt(point)));
    }
    expect(misplacedHotspots).toEqual([]);
  });

  test('has every exploded hotspot on an opaque pixel of its layer', async () => {
    const misplacedPartIds = [];
    for (const { id, geometry } of parts) {
      // The label is printed on the cylinder's layer.
      const layer = layers.find(({ componentId }) => componentId === (id === 'label' ? 'cylinder' : id));
      const isOpaqueAt = await readOpacityMask(getLayerPath(model, layer.componentId), layer.rect);
      if (!isOpaqueAt(geometry.frontAnchor)) {
        misplacedPartIds.push(id);
      }
    }
    expect(misplacedPartIds).toEqual([]);
  });

  test('shows every part on the front frame, except those that only the exploded view reaches', () => {
    const hiddenPartIds = parts.filter(({ geometry }) => geometry.hotspotByFrame[0] === null).map(({ id }) => id);
    expect(hiddenPartIds).toEqual(['valve', 'valveStem', 'siphonTube']);
  });

  test('hides the hotspot of the label when the model faces away', () => {
    expect(parts.find(({ id }) => id === 'label').geometry.hotspotByFrame[18]).toBeNull();
  });

  test('has a label that shows the classes of its agent', () => {
    expect(DESIGN_BY_MODEL_ID[model.id].label.classCodes).toEqual(getAgent(model.agentId).classes);
  });

  test('decodes to at most 60 MB in the Viewer', async () => {
    const mountedBytes = [
      ...(await listDecodedBytes(model, /^(frame|layer)_/)),
      Math.max(...(await listDecodedBytes(model, /^zoom_/))),
      Math.max(...(await listDecodedBytes(model, /outline_/))),
      ...(await Promise.all(
        Object.keys(stageImages).map((name) => getDecodedBytes(path.join(ASSET_DIRECTORY, `stage_${name}.webp`))),
      )),
    ];
    expect(calculateSum(mountedBytes)).toBeLessThanOrEqual(60_000_000);
  });
});

test('all extinguisher images together take at most 26 MB', () => {
  const fileNames = readdirSync(ASSET_DIRECTORY, { recursive: true }).filter((fileName) => fileName.endsWith('.webp'));
  const fileSizes = fileNames.map((fileName) => statSync(path.join(ASSET_DIRECTORY, fileName)).size);
  expect(calculateSum(fileSizes)).toBeLessThanOrEqual(26_000_000);
});

test('only the carbon dioxide model has no gauge', () => {
  expect(models.map(({ id }) => id).filter((id) => !listComponentIds(id).includes('gauge'))).toEqual([
    'carbonDioxide10lb',
  ]);
});

test.each([
  ['carbonDioxide10lb', 'Horn'],
  ['dryPowder30lb', 'Wand and cup'],
  ['foam9l', 'Air-aspirating nozzle'],
  ['wetChemical6l', 'Wand'],
])('%s discharges through its %s', (modelId, expectedName) => {
  expect(getModel(modelId).components.map(({ name }) => name.en)).toContain(expectedName);
});
