// From three/src, because the package's CommonJS entry, which Jest would choose, logs a deprecation warning.
import { PerspectiveCamera } from 'three/src/cameras/PerspectiveCamera.js';
import { degToRad } from 'three/src/math/MathUtils.js';
import { Matrix4 } from 'three/src/math/Matrix4.js';
import { Vector3 } from 'three/src/math/Vector3.js';

export const VIEWPORT = { width: 400, height: 800 };

/** Returns a three.js camera, the independent reference for the app's projection, with the pose that it would report. */
export function createReferenceCamera({
  position = [0, 1.4, 0],
  yawDegrees = 0,
  pitchDegrees = 0,
  rollDegrees = 0,
  fieldOfViewDegrees = 90,
  anchorPosition = null,
} = {}) {
  const camera = new PerspectiveCamera(fieldOfViewDegrees, VIEWPORT.width / VIEWPORT.height, 0.05, 50);
  camera.position.set(...position);
  camera.rotation.set(...[pitchDegrees, yawDegrees, rollDegrees].map(degToRad), 'YXZ');
  camera.updateMatrixWorld();
  const matrix = new Matrix4().multiplyMatrices(camera.projectionMatrix, camera.matrixWorldInverse);

  return {
    pose: { viewProjectionMatrix: matrix.toArray(), cameraPosition: position, anchorPosition },
    /** Converts a position relative to the camera (x right, y up, -z ahead) to world space. */
    toWorldPosition: (localPosition) => camera.localToWorld(new Vector3(...localPosition)).toArray(),
    projectPoint(worldPosition) {
      const { x, y } = new Vector3(...worldPosition).project(camera);
      return { x: ((x + 1) / 2) * VIEWPORT.width, y: ((1 - y) / 2) * VIEWPORT.height };
    },
  };
}
