import { useEffect, useState } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Returns true for DOUBLE_TAP_INTERVAL_MS after `stepKey` changes. The controls of consecutive steps replace each other
 * at the same position, so the second tap of a double tap would give a final answer or skip its feedback.
 */
export function useDoubleTapGuard(stepKey) {
  const [unlockedStepKey, setUnlockedStepKey] = useState(null);
  useEffect(() => {
    const timeoutId = setTimeout(() => setUnlockedStepKey(stepKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [stepKey]);
  return unlockedStepKey !== stepKey;
}
