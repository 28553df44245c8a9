import { useEffect, useEffectEvent, useRef } from 'react';
import { toAimPoint } from '../../../modules/spatial/anchoredFire';
import { advanceHandState, NO_HAND_STATE } from '../../../modules/spatial/handGestures';

/**
 * Returns the TrackingView's `onHandChange` handler, which turns a pinch into a squeeze and the palm into an aim point.
 * It calls `handInput.setSqueezing` only when the pinch changes, so an open or absent hand does not cancel a touch.
 */
export function useHandControl({ isEnabled, fireFrame, viewport, handInput }) {
  const handStateRef = useRef(NO_HAND_STATE);

  function applyJoints(joints) {
    const wasPinching = handStateRef.current.isPinching;
    const handState = advanceHandState(handStateRef.current, isEnabled ? joints : null, viewport);
    handStateRef.current = handState;

    if (handState.palmPoint) {
      const currentFireFrame = fireFrame.get();
      if (currentFireFrame.isVisible) {
        handInput.setAimPoint(toAimPoint(handState.palmPoint, currentFireFrame));
      }
    }
    if (handState.isPinching !== wasPinching) {
      handInput.setSqueezing(handState.isPinching);
    }
  }

  // Hand events stop without a final null when tracking is turned off or the view unmounts.
  const releaseHand = useEffectEvent(() => applyJoints(null));
  useEffect(() => (isEnabled ? () => releaseHand() : undefined), [isEnabled]);

  return applyJoints;
}
