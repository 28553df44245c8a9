import { requireNativeView, requireOptionalNativeModule } from 'expo';

const MODULE_NAME = 'SpatialSession';

/** Returns the module in native/spatial-session, or null in a build that leaves it out. */
export function findNativeModule() {
  return requireOptionalNativeModule(MODULE_NAME);
}

// Expo resolves a view on its first render, so this call is safe in a build without the module.
export const NativeTrackingView = requireNativeView(MODULE_NAME);
