import { useEffect, useReducer } from 'react';
import {
  INITIAL_PLACEMENT_STATE,
  reducePlacementState,
  SURFACE_DETECTION_TIMEOUT_MS,
} from '../../../modules/spatial/placement';
import { useCameraAccess } from './useCameraAccess';
import { useIsInBackground } from './useIsInBackground';
import { usePoseWatchdog } from './usePoseWatchdog';

const MISS_NOTICE_DURATION_MS = 5000;

/** Dispatches an event of `eventType` once `isEnabled` has been true for `delayMs`. */
function useDelayedEvent(dispatch, eventType, delayMs, isEnabled) {
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const timeoutId = setTimeout(() => dispatch({ type: eventType }), delayMs);
    return () => clearTimeout(timeoutId);
  }, [delayMs, dispatch, eventType, isEnabled]);
}

/** Runs the placement state machine with its device calls and timeouts. */
export function usePlacement(cameraPose) {
  const [placement, dispatch] = useReducer(reducePlacementState, INITIAL_PLACEMENT_STATE);
  const isInBackground = useIsInBackground();
  const isCameraActive = !isInBackground && !placement.hasCameraFailed && placement.step !== 'releasingPreview';

  useCameraAccess(placement.step, dispatch);
  usePoseWatchdog(cameraPose, isCameraActive && placement.hasAnchor, dispatch);
  useDelayedEvent(
    dispatch,
    'scanTimedOut',
    SURFACE_DETECTION_TIMEOUT_MS,
    isCameraActive && placement.step === 'scanning',
  );
  useDelayedEvent(dispatch, 'missNoticeExpired', MISS_NOTICE_DURATION_MS, placement.hasPlacementMissed);

  return { placement, dispatch, isCameraActive };
}
