import { useEffect } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';

const CHECK_INTERVAL_MS = 500;
/** One check without a pose can be a stall of the JavaScript thread, so it takes two in a row. */
const MAX_MISSED_CHECK_COUNT = 2;

/**
 * While `isEnabled`, dispatches 'poseStallChanged' when poses with an anchor stop for about a second, and when they
 * return. ARCore can hang, or drop an anchor, without reporting a change of tracking state.
 */
export function usePoseWatchdog(cameraPose, isEnabled, dispatch) {
  const hasNewPose = useSharedValue(false);

  useAnimatedReaction(
    () => cameraPose.get(),
    (pose) => {
      if (pose?.anchorPosition) {
        hasNewPose.set(true);
      }
    },
  );

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let missedCheckCount = 0;
    let wasPoseStalled = false;
    const intervalId = setInterval(() => {
      missedCheckCount = hasNewPose.get() ? 0 : missedCheckCount + 1;
      hasNewPose.set(false);
      const isPoseStalled = missedCheckCount >= MAX_MISSED_CHECK_COUNT;
      if (isPoseStalled !== wasPoseStalled) {
        wasPoseStalled = isPoseStalled;
        dispatch({ type: 'poseStallChanged', isPoseStalled });
      }
    }, CHECK_INTERVAL_MS);

    return () => {
      clearInterval(intervalId);
      dispatch({ type: 'poseStallChanged', isPoseStalled: false });
    };
  }, [dispatch, hasNewPose, isEnabled]);
}
