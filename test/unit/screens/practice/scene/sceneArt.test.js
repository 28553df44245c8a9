import sharp from 'sharp';
import { spriteSheets } from '../../../../../assets/effects';
import { heldValve, thumbnails } from '../../../../../assets/extinguishers';
import { exitPictures } from '../../../../../assets/rooms';
import {
  fireClasses,
  getAgentsByRating,
  getModel,
  getModelForAgent,
  models,
  scenarios,
} from '../../../../../src/modules/catalog/catalog';
import { getArtSources, getExtinguisherArt, getFireArt } from '../../../../../src/screens/practice/scene/sceneArt';
import { getAssetPath } from '../../../../support/assetFiles';

const CLASS_CODES = fireClasses.map(({ code }) => code);
const MAX_DECODED_BYTE_COUNT = 90_000_000;

async function measureDecodedBytes(sources) {
  const sizes = await Promise.all(sources.map((source) => sharp(getAssetPath(source)).metadata()));
  return sizes.reduce((total, { width, height }) => total + width * height * 4, 0);
}

/** Returns the ids of the agents whose art on `classCode` has `key`. */
function listAgentsWithArt(classCode, key) {
  return models.filter((model) => getExtinguisherArt(model, classCode)[key]).map(({ agentId }) => agentId);
}

test.each(scenarios)(
  'a run of $id decodes at most 90 MB, with the pictures of its decisions and pin',
  async (scenario) => {
    const { classCode, offeredModels, exitBlocked } = scenario;
    const decisionSources = [
      exitBlocked ? exitPictures.blocked : exitPictures.clear,
      ...offeredModels.map((id) => thumbnails[id]),
    ];
    for (const environment of ['screen', 'spatial']) {
      for (const modelId of offeredModels) {
        const art = { ...getFireArt(classCode, environment), ...getExtinguisherArt(getModel(modelId), classCode) };
        const byteCount = await measureDecodedBytes([
          ...getArtSources(art),
          ...decisionSources,
          heldValve.body,
          heldValve.pin,
        ]);
        expect(byteCount).toBeLessThanOrEqual(MAX_DECODED_BYTE_COUNT);
      }
    }
  },
);

test('every sheet is drawn in some run', () => {
  const drawnSources = CLASS_CODES.flatMap((classCode) => [
    getFireArt(classCode, 'screen'),
    ...models.map((model) => getExtinguisherArt(model, classCode)),
  ]).flatMap(getArtSources);
  expect(Object.keys(spriteSheets).filter((name) => !drawnSources.includes(spriteSheets[name].source))).toEqual([]);
});

test('each class has flames of its own', () => {
  expect(new Set(CLASS_CODES.map((classCode) => getFireArt(classCode, 'screen').flame.source)).size).toBe(5);
});

test.each(CLASS_CODES)('on class %s each agent has a spray of its own', (classCode) => {
  expect(new Set(models.map((model) => getExtinguisherArt(model, classCode).spray.source)).size).toBe(7);
});

test.each(CLASS_CODES)('on class %s the dangerous agents, and no others, have a consequence', (classCode) => {
  const dangerousAgentIds = getAgentsByRating(classCode, 'dangerous').map(({ id }) => id);
  expect(listAgentsWithArt(classCode, 'consequence').sort()).toEqual(dangerousAgentIds.sort());
});

test('dry chemicals and carbon dioxide splash burning oil', () => {
  expect(listAgentsWithArt('K', 'oilSplash').sort()).toEqual(['abcDryChemical', 'bcDryChemical', 'carbonDioxide']);
});

test('only wet chemical leaves a blanket on cooking oil', () => {
  expect(listAgentsWithArt('K', 'residue')).toEqual(['wetChemical']);
});

test.each([
  ['A', spriteSheets.sprayFoamDirect],
  ['B', spriteSheets.sprayFoamLobbed],
])('foam on class %s is driven at a solid and dropped onto a liquid', (classCode, expectedSheet) => {
  expect(getExtinguisherArt(getModelForAgent('foam'), classCode).spray).toBe(expectedSheet);
});
