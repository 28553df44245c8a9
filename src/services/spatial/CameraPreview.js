import { useEffect, useEffectEvent, useRef } from 'react';
import { Camera } from 'react-native-vision-camera';

export const CAMERA_STOP_TIMEOUT_MS = 1000;

/**
 * The live camera view before tracking starts. Each time `isActive` becomes false, `onStopped` is called once,
 * after which TrackingView can open the camera.
 */
export function CameraPreview({ isActive, onStopped, onError, style }) {
  const isStopPendingRef = useRef(false);

  function reportStop() {
    if (isStopPendingRef.current) {
      isStopPendingRef.current = false;
      onStopped();
    }
  }
  const handleStopTimeout = useEffectEvent(reportStop);

  useEffect(() => {
    isStopPendingRef.current = !isActive;
    if (isActive) {
      return undefined;
    }
    // vision-camera emits no stop event for a camera that had not finished starting.
    const timeoutId = setTimeout(() => handleStopTimeout(), CAMERA_STOP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isActive]);

  return (
    <Camera
      device="back"
      orientationSource="interface"
      isActive={isActive}
      onStopped={reportStop}
      onError={() => onError({ code: 'cameraUnavailable' })}
      style={style}
    />
  );
}
