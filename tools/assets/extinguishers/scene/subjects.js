// What the studio can render. A subject is a group whose children are parts (see part.js).
import * as THREE from 'three';
import { createCylinderPart, createLabelPart, createSiphonTubePart } from './cylinder.js';
import { DESIGN_BY_MODEL_ID } from './designs.js';
import { createBezierPath, createGroup, createMesh, createTube } from './geometry.js';
import { createCoupling, createHosePart, createOutletPart, createStrapMeshes } from './hose.js';
import { MATERIALS } from './materials.js';
import { OUTLET_BY_TYPE } from './outlets.js';
import { createPart } from './part.js';
import { createValveParts } from './valve.js';

/** `pinPullDistance`, in millimeters, draws the pin out along its axis. */
export function createExtinguisher({ model, hasTamperSeal = true, pinPullDistance = 0 }) {
  const design = DESIGN_BY_MODEL_ID[model.id];
  const extinguisher = createGroup([
    createCylinderPart(design, createStrapMeshes(design)),
    createLabelPart(design, model),
    createSiphonTubePart(design),
    createHosePart(design),
    createOutletPart(design),
    ...createValveParts(design, hasTamperSeal),
  ]);
  extinguisher.getObjectByName('pin').position.z = pinPullDistance;
  return extinguisher;
}

/**
 * Returns the outlet alone as one part, anchored at its tip, with its hose along the Bezier `hosePoints`.
 * It starts along +Y and is rotated by the XYZ Euler angles `rotationDegrees`.
 */
export function createHeldOutlet({ model, hosePoints, rotationDegrees }) {
  const { degToRad } = THREE.MathUtils;
  const design = DESIGN_BY_MODEL_ID[model.id];
  const { createMeshes, hoseRadius, tip, heldRollDegrees = 0 } = OUTLET_BY_TYPE[design.outlet.type];
  const roll = new THREE.Euler(0, degToRad(heldRollDegrees), 0);
  const outlet = createGroup(createMeshes());
  outlet.rotation.copy(roll);
  const hose = createMesh(createTube(createBezierPath(hosePoints), hoseRadius), MATERIALS.rubber);
  const part = createPart('outlet', {
    meshes: [outlet, hose, ...createCoupling(design, [0, 0, 0], Math.PI)],
    anchor: new THREE.Vector3(...tip).applyEuler(roll),
  });
  part.rotation.set(...rotationDegrees.map(degToRad));
  return createGroup([part]);
}
