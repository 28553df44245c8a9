import { Image } from 'expo-image';

function releaseImages(references) {
  references.forEach((reference) => reference.release());
}

/** Resolves to one decoded reference per source. If any source fails, it releases the others and rejects. */
async function loadImages(sources) {
  const results = await Promise.allSettled(sources.map((source) => Image.loadAsync(source)));
  const references = results.filter((result) => result.status === 'fulfilled').map((result) => result.value);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    releaseImages(references);
    throw failure.reason;
  }
  return references;
}

export const images = { loadImages, releaseImages };
