import { useImperativeHandle, useState } from 'react';
import { createFakeTracker } from './createFakeTracker';
import { FakeCamera } from './FakeCamera';
import { applyCameraMovement, INITIAL_CAMERA } from './virtualCamera';

const DEFAULT_STATE = {
  isWorldTrackingSupported: true,
  isHandTrackingSupported: true,
  isGoogleArService: false,
  permissionStatus: 'undetermined',
  /** The learner's answer to the system prompt: 'granted' or 'denied'. */
  permissionResponse: 'granted',
  /** How long tracking runs before it detects the floor. With null it never does. */
  surfaceDelayMs: 1500,
  trackingState: 'tracking',
  trackingReason: null,
  /** While not null, an active view reports this code to `onError` and stops. */
  cameraErrorCode: null,
  /** Stops the frames with no event, as a hung tracking session does. */
  isCameraFrozen: false,
  isHandheld: true,
  camera: INITIAL_CAMERA,
  /** Null, or `{ x, y, isPinching }` with the palm's center as fractions of the view. */
  hand: null,

  // Written by the fake, for assertions.
  /** The view that holds the camera: 'CameraPreview', 'TrackingView' or null. */
  activeViewName: null,
  permissionRequestCount: 0,
  openSettingsCount: 0,
};

function createStore(initialState) {
  const listeners = new Set();
  let state = initialState;
  return {
    getState: () => state,
    setState(changes) {
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/**
 * A fake of the `spatialSession` service: a virtual camera in a virtual room. `options` overrides DEFAULT_STATE.
 *
 * Beyond the service contract:
 * - `getState()`, `setState(changes)` and `subscribe(listener)` read and change that state at any time.
 * - `moveCamera({ forwardMeters, rightMeters, yawDegrees, pitchDegrees })` walks and turns over the next few frames.
 */
export function createFakeSpatialSession(options = {}) {
  const store = createStore({ ...DEFAULT_STATE, ...options });

  function CameraPreview(props) {
    return <FakeCamera {...props} store={store} viewName="CameraPreview" />;
  }

  function TrackingView({ ref, ...props }) {
    const [tracker] = useState(createFakeTracker);
    useImperativeHandle(ref, () => ({ placeAnchor: tracker.placeAnchor }));
    return (
      <FakeCamera
        store={store}
        viewName="TrackingView"
        isActive={props.isActive}
        style={props.style}
        onFrame={(frame) => tracker.reportFrame(frame, store.getState(), props)}
        onError={props.onError}
      />
    );
  }

  return {
    async getCapabilities() {
      const { isWorldTrackingSupported, isHandTrackingSupported, isGoogleArService } = store.getState();
      return { isWorldTrackingSupported, isHandTrackingSupported, isGoogleArService };
    },
    async getPermissionStatus() {
      return store.getState().permissionStatus;
    },
    async requestPermission() {
      const { permissionStatus, permissionResponse, permissionRequestCount } = store.getState();
      store.setState({
        permissionStatus: permissionStatus === 'undetermined' ? permissionResponse : permissionStatus,
        permissionRequestCount: permissionRequestCount + 1,
      });
      return store.getState().permissionStatus;
    },
    async openSystemSettings() {
      store.setState({ openSettingsCount: store.getState().openSettingsCount + 1 });
    },
    CameraPreview,
    TrackingView,

    ...store,
    moveCamera(movement) {
      store.setState({ camera: applyCameraMovement(store.getState().camera, movement) });
    },
  };
}
