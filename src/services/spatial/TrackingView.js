import { useEffect, useImperativeHandle, useRef } from 'react';
import Animated, { useEvent } from 'react-native-reanimated';
import { NativeTrackingView } from './nativeModule';

const AnimatedTrackingView = Animated.createAnimatedComponent(NativeTrackingView);

/**
 * The live camera view with world tracking. Each camera frame is written to the shared value `cameraPose` on the
 * UI thread, with no React render. Native payloads omit an absent value, and the callbacks receive null for it.
 */
export function TrackingView({
  ref,
  isActive,
  isHandTrackingEnabled = false,
  cameraPose,
  onPlanesChange,
  onTrackingChange,
  onHandChange,
  onError,
  style,
}) {
  const nativeViewRef = useRef(null);

  useImperativeHandle(
    ref,
    () => ({
      placeAnchor: async (x, y) => (await nativeViewRef.current.placeAnchor(x, y)) ?? null,
    }),
    [],
  );

  useEffect(() => () => cameraPose.set(null), [cameraPose]);

  const handlePose = useEvent(
    (event) => {
      'worklet';
      cameraPose.set({
        viewProjectionMatrix: event.viewProjectionMatrix,
        cameraPosition: event.cameraPosition,
        anchorPosition: event.anchorPosition ?? null,
      });
    },
    ['onPose'],
  );

  return (
    <AnimatedTrackingView
      ref={nativeViewRef}
      isActive={isActive}
      isHandTrackingEnabled={isHandTrackingEnabled}
      onPose={handlePose}
      onPlanesChange={({ nativeEvent }) => onPlanesChange(nativeEvent.planes)}
      onTrackingChange={({ nativeEvent }) =>
        onTrackingChange({ state: nativeEvent.state, reason: nativeEvent.reason ?? null })
      }
      onHandChange={({ nativeEvent }) => onHandChange(nativeEvent.joints ?? null)}
      onError={({ nativeEvent }) => onError({ code: nativeEvent.code })}
      style={style}
    />
  );
}
