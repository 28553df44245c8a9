import { images } from '../src/services/images';

/** The real adapter. In a browser a reference holds an object URL, which release() does not revoke. */
export const previewImages = {
  ...images,
  releaseImages(references) {
    references.forEach(({ uri }) => URL.revokeObjectURL(uri));
    images.releaseImages(references);
  },
};
