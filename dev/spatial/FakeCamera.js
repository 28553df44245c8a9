import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { addHandheldDrift, getViewProjectionMatrix, interpolateCamera } from './virtualCamera';
import { VirtualRoom } from './VirtualRoom';

const CEILING_COLOR = '#8C857B';
const FRAME_INTERVAL_MS = 33;
/** The share of the remaining movement that the camera covers in each frame. */
const MOVEMENT_RATIO_PER_FRAME = 0.3;

/**
 * The full-screen camera of both fake views. While `isActive` it holds the camera under `viewName`, draws the virtual
 * room and calls `onFrame({ camera, viewport, elapsedMs })`. A frame causes no React render.
 */
export function FakeCamera({ store, viewName, isActive, style, onFrame, onError, onStopped }) {
  const { width, height } = useSafeAreaFrame();
  const viewport = { width, height };
  const viewProjectionMatrix = useSharedValue(null);
  const cameraErrorCode = useSyncExternalStore(store.subscribe, () => store.getState().cameraErrorCode);

  const reportFrame = useEffectEvent((camera, elapsedMs) => {
    viewProjectionMatrix.set(getViewProjectionMatrix(camera, viewport));
    onFrame?.({ camera, viewport, elapsedMs });
  });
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
      reportFrame(state.isHandheld ? addHandheldDrift(steadyCamera, elapsedMs) : steadyCamera, elapsedMs);
    }, FRAME_INTERVAL_MS);

    return () => {
      clearInterval(intervalId);
      store.setState({ activeViewName: null });
      reportStopped();
    };
  }, [cameraErrorCode, isActive, store, viewName]);

  return (
    <View style={[styles.camera, style]}>
      <VirtualRoom viewProjectionMatrix={viewProjectionMatrix} viewport={viewport} />
    </View>
  );
}

const styles = StyleSheet.create({
  camera: { overflow: 'hidden', backgroundColor: CEILING_COLOR },
});
