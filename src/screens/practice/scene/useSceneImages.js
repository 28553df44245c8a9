import { useMemo } from 'react';
import { getExtinguisherArt, getFireArt } from './sceneArt';
import { useLoadedArt } from './useLoadedArt';

/**
 * Loads everything that PracticeScene draws. `model` is null until it is chosen; the fire stays loaded while the
 * model's images load. `status` is 'loading', 'ready' or 'failed'.
 */
export function useSceneImages({ scenario: { classCode }, model, environment }) {
  const fireArt = useMemo(() => getFireArt(classCode, environment), [classCode, environment]);
  const extinguisherArt = useMemo(() => (model ? getExtinguisherArt(model, classCode) : null), [model, classCode]);
  const fire = useLoadedArt(fireArt);
  const extinguisher = useLoadedArt(extinguisherArt);
  const images = useMemo(
    () => ({ fire: fire.loadedArt, extinguisher: extinguisher.loadedArt }),
    [fire.loadedArt, extinguisher.loadedArt],
  );
  const statuses = [fire.status, extinguisher.status];

  return {
    status: ['failed', 'loading', 'ready'].find((status) => statuses.includes(status)),
    images,
    retryLoading() {
      fire.retryLoading();
      extinguisher.retryLoading();
    },
  };
}
