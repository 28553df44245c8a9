import { storage } from '../src/services/storage';
import { system } from '../src/services/system';
import { fakeTimer } from './fakeTimer';
import { previewImages } from './previewImages';
import { createFakeSpatialSession } from './spatial/createFakeSpatialSession';
import { version } from '../package.json';

/** Returns the real adapters that work without native modules, and fakes for the rest. */
export function createPreviewServices() {
  return {
    storage,
    images: previewImages,
    system: { ...system, getAppVersion: () => version },
    timer: fakeTimer,
    haptics: { triggerFeedback() {} },
    spatialSession: createFakeSpatialSession(),
  };
}
