import { useEffect, useState } from 'react';
import { useServices } from '../../../services/ServicesContext';
import { getArtSources } from './sceneArt';

const LOADING = { status: 'loading', loadedArt: null };

function replaceSources(art, sources, references) {
  return Object.fromEntries(
    Object.entries(art).map(([key, picture]) => [
      key,
      { ...picture, source: references[sources.indexOf(picture.source)] },
    ]),
  );
}

/**
 * Decodes `art`, and gives it back as `loadedArt` with a decoded reference for each source. The references are
 * released when `art` changes and on unmount. A null `art` is ready at once.
 */
export function useLoadedArt(art) {
  const { images } = useServices();
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (art === null) {
      return undefined;
    }
    const sources = getArtSources(art);
    let isCurrent = true;
    const loading = images.loadImages(sources).then(
      (references) => {
        if (isCurrent) {
          setResult({ art, status: 'ready', loadedArt: replaceSources(art, sources, references) });
        }
        return references;
      },
      () => {
        if (isCurrent) {
          setResult({ art, status: 'failed', loadedArt: null });
        }
        return [];
      },
    );
    return () => {
      isCurrent = false;
      setResult(null);
      loading.then((references) => images.releaseImages(references));
    };
  }, [art, images, retryCount]);

  function retryLoading() {
    if (result?.status === 'failed') {
      setRetryCount(retryCount + 1);
    }
  }

  if (art === null) {
    return { status: 'ready', loadedArt: null, retryLoading };
  }
  const { status, loadedArt } = result?.art === art ? result : LOADING;
  return { status, loadedArt, retryLoading };
}
