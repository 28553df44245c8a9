import { createSpatialSession } from './createSpatialSession';
import { haptics } from './haptics';
import { images } from './images';
import { storage } from './storage';
import { system } from './system';
import { timer } from './timer';

export function createDeviceServices() {
  return { storage, timer, images, system, haptics, spatialSession: createSpatialSession() };
}
