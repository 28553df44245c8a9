import * as THREE from 'three';
import { createGroup } from './geometry.js';

/**
 * Returns the group of one component. `anchor` is the fixed point of its hotspot, in the group's coordinates.
 * `facing` is given for a flat component, whose hotspot is hidden while that direction points away.
 */
export function createPart(componentId, { meshes, anchor, facing = null }) {
  const part = createGroup(meshes);
  part.name = componentId;
  part.userData = { anchor: new THREE.Vector3(...anchor), facing: facing && new THREE.Vector3(...facing) };
  return part;
}
