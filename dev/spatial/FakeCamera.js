import { useEffect, useEffectEvent, useRef, useSyncExternalStore } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { addHandheldDrift, getViewProjectionMatrix, interpolateCamera } from './virtualCamera';

const FRAME_INTERVAL_MS = 33;
/** The share of the remaining movement that the camera covers in each frame. */
const MOVEMENT_RATIO_PER_FRAME = 0.3;

/**
 * The camera that both fake views share. While `isActive` it holds the camera under `viewName`, draws the virtual
 * room and calls `onFrame({ camera, viewport, elapsedMs })`. A frame causes no React render.
 */
export function FakeCamera({ store, viewName, isActive, style, onFrame, onError, onStopped }) {
  const viewportRef = useRef(Dimensions.get('window'));
  const roomView = useSharedValue(null);
  const cameraErrorCode = useSyncExternalStore(store.subscribe, () => store.getState().cameraErrorCode);

  const reportFrame = useEffectEvent((frame) => onFrame?.(frame));
  const reportError = useEffectEvent((code) => onError({ code }));
  const reportStopped = useEffectEvent(() => onStopped?.());

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    if (cameraErrorCode !== null) {
      reportError(cameraErrorCode);
      return undefined;
    }
    if (store.getState().activeViewName !== null) {
      reportError('cameraUnavailable');
      return undefined;
    }
    store.setState({ activeViewName: viewName });

    let steadyCamera = store.getState().camera;
    let elapsedMs = 0;
    const intervalId = setInterval(() => {
      const state = store.getState();
      if (state.isCameraFrozen) {
        return;
      }
      elapsedMs += FRAME_INTERVAL_MS;
      steadyCamera = interpolateCamera(steadyCamera, state.camera, MOVEMENT_RATIO_PER_FRAME);
      const camera = state.isHandheld ? addHandheldDrift(steadyCamera, elapsedMs) : steadyCamera;
      const { width, height } = viewportRef.current;
      const viewport = { width, height };
      roomView.set({ viewProjectionMatrix: getViewProjectionMatrix(camera, viewport), viewport });
      reportFrame({ camera, viewport, elapsedMs });
    }, FRAME_INTERVAL_MS);

    return () => {
      clearInterval(intervalId);
      store.setState({ activeViewName: null });
      reportStopped();
    };
  }, [cameraErrorCode, isActive, roomView, store, viewName]);

  return (
    <View
      style={[styles.camera, style]}
      onLayout={(event) => {
        viewportRef.current = event.nativeEvent.layout;
      }}
    />
  );
}

const styles = StyleSheet.create({
  camera: { overflow: 'hidden', backgroundColor: '#4A4038' },
});
