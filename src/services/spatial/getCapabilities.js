import { Platform } from 'react-native';
import { isEmulator, isLowRamDevice } from 'react-native-device-info';
import { findNativeModule } from './nativeModule';

const UNSUPPORTED = { isWorldTrackingSupported: false, isHandTrackingSupported: false };

async function getTrackingSupport() {
  const nativeModule = findNativeModule();
  if (nativeModule === null || isLowRamDevice() || (await isEmulator())) {
    return UNSUPPORTED;
  }
  return nativeModule.getTrackingSupport();
}

/** Resolves to what this device can track. Never rejects: a failed check reads as unsupported. */
export async function getCapabilities() {
  const trackingSupport = await getTrackingSupport().catch(() => UNSUPPORTED);
  return { ...trackingSupport, isGoogleArService: Platform.OS === 'android' };
}
