import { VisionCamera } from 'react-native-vision-camera';

const STATUS_BY_NATIVE_STATUS = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
  'not-determined': 'undetermined',
};

/** Resolves to 'granted', 'denied' or 'undetermined', with no prompt. */
export async function getPermissionStatus() {
  return STATUS_BY_NATIVE_STATUS[VisionCamera.cameraPermissionStatus];
}

/** Shows the system prompt where one is allowed, and resolves to 'granted' or 'denied'. */
export async function requestPermission() {
  // On Android the status still reads 'not-determined' after a first refusal, so the request's result decides.
  const isGranted = await VisionCamera.requestCameraPermission();
  return isGranted ? 'granted' : 'denied';
}
