// Assembles the two files that the app imports: the image index, and the `components` of models.json.
import path from 'node:path';
import { PROJECT_DIRECTORY, readJson, writeAssetIndex, writeFormattedFile } from '../common/output.js';
import { readManifest } from './manifest.js';
import { CANVAS_SIZE } from './turntableView.js';

const MODELS_PATH = path.join(PROJECT_DIRECTORY, 'src/modules/catalog/data/models.json');
const COMPONENT_TEXTS_PATH = path.join(import.meta.dirname, 'componentTexts.json');

export function readModels() {
  return readJson(MODELS_PATH);
}

/** Lists the model's components in the order of `componentTexts`, with its agent's wording where there is one. */
function assembleComponents(model, geometryByPartId, componentTexts) {
  return componentTexts
    .filter(({ id }) => id in geometryByPartId)
    .map(({ overridesByAgentId, ...texts }) => ({
      ...texts,
      ...overridesByAgentId?.[model.agentId],
      ...geometryByPartId[texts.id],
    }));
}

export async function writeOutputs(referenceModelId) {
  const [manifest, models, componentTexts] = [readManifest(), await readModels(), await readJson(COMPONENT_TEXTS_PATH)];
  const mapModels = (selectValue) => Object.fromEntries(models.map(({ id }) => [id, selectValue(manifest[id])]));
  const { heldValve, stepPictures, stageImages } = manifest[referenceModelId];

  await writeAssetIndex('extinguishers', {
    thumbnails: mapModels((entry) => entry.thumbnail),
    heldOutlets: mapModels((entry) => entry.heldOutlet),
    heldValve,
    stepPictures,
    stageImages,
    canvasSize: CANVAS_SIZE,
    viewerImages: mapModels(({ frames, layers, parts, shadowRect, explodedRect }) => ({
      frames,
      layers,
      parts,
      shadowRect,
      explodedRect,
    })),
  });

  const assembledModels = models.map((model) => ({
    ...model,
    components: assembleComponents(model, manifest[model.id].geometryByPartId ?? {}, componentTexts),
  }));
  await writeFormattedFile(MODELS_PATH, JSON.stringify(assembledModels));
}
