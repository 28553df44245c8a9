// Usage: npm run render:assets -- extinguishers [--model <modelId>]... [--job <jobName>]...
import { parseArgs } from 'node:util';
import { readModels, writeOutputs } from './outputs.js';
import { updateManifest } from './manifest.js';
import { openStudio } from './openStudio.js';
import { renderFrames } from './renderFrames.js';
import { renderHeldOutlet, renderHeldValve } from './renderHeldViews.js';
import { renderParts } from './renderParts.js';
import { renderStageImages } from './renderStageImages.js';
import { renderStepPictures } from './renderStepPictures.js';
import { renderThumbnail } from './renderThumbnail.js';

// The pictures that all models share show this one.
const REFERENCE_MODEL_ID = 'abc10lb';

const RENDER_BY_JOB_NAME = {
  thumbnail: renderThumbnail,
  outlet: renderHeldOutlet,
  parts: renderParts,
  frames: renderFrames,
  shared: renderSharedImages,
};

async function renderSharedImages(studio, model) {
  if (model.id !== REFERENCE_MODEL_ID) {
    return {};
  }
  return {
    stageImages: await renderStageImages(),
    heldValve: await renderHeldValve(studio, model),
    stepPictures: await renderStepPictures(studio, model),
  };
}

/** Returns `requestedValues`, or all `knownValues` when the option was not given. */
function selectValues(optionName, requestedValues, knownValues) {
  const unknownValue = requestedValues?.find((value) => !knownValues.includes(value));
  if (unknownValue !== undefined) {
    throw new Error(`Unknown --${optionName} "${unknownValue}"; expected one of ${knownValues.join(', ')}`);
  }
  return requestedValues ?? knownValues;
}

export async function renderGroup(args) {
  const options = { model: { type: 'string', multiple: true }, job: { type: 'string', multiple: true } };
  const { values } = parseArgs({ args, options });
  const models = await readModels();
  const modelIds = selectValues(
    'model',
    values.model,
    models.map((model) => model.id),
  );
  const jobNames = selectValues('job', values.job, Object.keys(RENDER_BY_JOB_NAME));

  const studio = await openStudio();
  try {
    for (const model of models.filter(({ id }) => modelIds.includes(id))) {
      for (const jobName of jobNames) {
        console.log(`${model.id}: ${jobName}`);
        await updateManifest(model.id, await RENDER_BY_JOB_NAME[jobName](studio, model));
      }
    }
  } finally {
    await studio.close();
  }
  await writeOutputs(REFERENCE_MODEL_ID);
}
