import { isOverBoundary } from '../../src/modules/spatial/surfaceDots';
import { getCameraPosition, getViewProjectionMatrix, raycastFloor } from './virtualCamera';
import { getHandJoints } from './virtualHand';

/** The part of the virtual room's floor that is clear of furniture. */
const FLOOR_PLANE = {
  id: 'floor',
  boundary: [
    [-1.1, 0, -3.1],
    [1.1, 0, -3.1],
    [1.5, 0, -2.4],
    [1.5, 0, 1],
    [-1.3, 0, 1],
    [-1.3, 0, -2.6],
  ],
};

/**
 * The world tracking of one mounted TrackingView. Like the native views, it reports planes and the tracking state
 * only when they change, and reports no pose while tracking is lost.
 */
export function createFakeTracker() {
  let lastFrame = null;
  let anchorPosition = null;
  let planes = [];
  let trackingState = null;
  let isHandVisible = false;

  function reportTracking(state, onTrackingChange) {
    if (state.trackingState !== trackingState) {
      trackingState = state.trackingState;
      onTrackingChange({ state: trackingState, reason: state.trackingReason });
    }
  }

  function reportPlanes(state, elapsedMs, onPlanesChange) {
    const isFloorDetected = state.surfaceDelayMs !== null && elapsedMs >= state.surfaceDelayMs;
    if (isFloorDetected && planes.length === 0) {
      planes = [FLOOR_PLANE];
      onPlanesChange(planes);
    }
  }

  function reportHand(hand, onHandChange) {
    if (hand || isHandVisible) {
      onHandChange(hand && getHandJoints(hand));
    }
    isHandVisible = hand !== null;
  }

  return {
    /** Reports one camera frame, `{ camera, viewport, elapsedMs }`, to the TrackingView's `props`. */
    reportFrame(frame, state, props) {
      lastFrame = frame;
      reportTracking(state, props.onTrackingChange);
      reportHand(props.isHandTrackingEnabled && state.isHandTrackingSupported ? state.hand : null, props.onHandChange);
      if (trackingState === 'lost') {
        return;
      }
      props.cameraPose.set({
        viewProjectionMatrix: getViewProjectionMatrix(frame.camera, frame.viewport),
        cameraPosition: getCameraPosition(frame.camera),
        anchorPosition,
      });
      reportPlanes(state, frame.elapsedMs, props.onPlanesChange);
    },
    async placeAnchor(x, y) {
      if (planes.length === 0 || trackingState === 'lost') {
        return null;
      }
      const floorPosition = raycastFloor(lastFrame.camera, { x, y }, lastFrame.viewport);
      if (floorPosition === null || !isOverBoundary(floorPosition, FLOOR_PLANE.boundary)) {
        return null;
      }
      anchorPosition = floorPosition;
      return anchorPosition;
    },
  };
}
