import { useEffect } from 'react';
import { useHaptics } from '../../../modules/settings/useHaptics';

const TICKS_PER_DISCHARGE_PULSE = 2;
const FEEDBACK_BY_OUTCOME = { extinguished: 'success', notExtinguished: 'warning', escalated: 'error' };

function selectFeedbackType(eventName, runState) {
  switch (eventName) {
    case 'pinPulled':
      return 'heavy';
    case 'leverBlocked':
      return 'warning';
    case 'tick':
      return runState.isDischarging && runState.dischargeTickCount % TICKS_PER_DISCHARGE_PULSE === 1 ? 'light' : null;
    case 'ended':
      return runState.endReason === 'learnerLeft' ? null : FEEDBACK_BY_OUTCOME[runState.outcome];
    default:
      return null;
  }
}

export function useRunHaptics(controller) {
  const triggerFeedback = useHaptics();
  useEffect(
    () =>
      controller?.subscribe((eventName) => {
        const feedbackType = selectFeedbackType(eventName, controller.getRunState());
        if (feedbackType !== null) {
          triggerFeedback(feedbackType);
        }
      }),
    [controller, triggerFeedback],
  );
}
