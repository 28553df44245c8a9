import { Linking } from 'react-native';
import { getPermissionStatus, requestPermission } from './spatial/cameraPermission';
import { CameraPreview } from './spatial/CameraPreview';
import { getCapabilities } from './spatial/getCapabilities';
import { TrackingView } from './spatial/TrackingView';

/** Returns the SpatialSession service: vision-camera for the permission and preview, ARKit or ARCore for tracking. */
export function createSpatialSession() {
  return {
    getCapabilities,
    getPermissionStatus,
    requestPermission,
    openSystemSettings: () => Linking.openSettings(),
    CameraPreview,
    TrackingView,
  };
}
