import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';

/** Starts an attempt on mount. Returns its `id`, its ISO `startedAt`, and `getElapsedSec()` in whole seconds. */
export function useAttemptStart() {
  const { system, timer } = useServices();
  const [attemptStart] = useState(() => {
    const startTimeMs = timer.getMonotonicTimeMs();
    return {
      id: system.createId(),
      startedAt: system.getCurrentDate().toISOString(),
      getElapsedSec: () => Math.round((timer.getMonotonicTimeMs() - startTimeMs) / 1000),
    };
  });
  return attemptStart;
}
