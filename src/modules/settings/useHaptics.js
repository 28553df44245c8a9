import { useCallback } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useSettings } from './useSettings';

/**
 * Returns `triggerFeedback(feedbackType)`, which does nothing while the haptics setting is off.
 * `feedbackType` is 'selection', 'light', 'heavy', 'success', 'warning' or 'error'.
 */
export function useHaptics() {
  const { haptics } = useServices();
  const isEnabled = useSettings().settings.haptics;
  return useCallback(
    (feedbackType) => {
      if (isEnabled) {
        haptics.triggerFeedback(feedbackType);
      }
    },
    [haptics, isEnabled],
  );
}
