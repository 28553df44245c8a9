import { Matrix4, Vector3 } from 'three';

const UP = new Vector3(0, 1, 0);

/** Returns the world matrix of a camera or light at `position` whose -z axis points at `target`. */
export function createLookAtMatrix(position, target) {
  return new Matrix4().lookAt(new Vector3(...position), new Vector3(...target), UP).setPosition(...position);
}

/**
 * Solves the focal length and lens shift that center `subject` horizontally, at `frame.subjectY` of the picture's
 * height and `frame.subjectWidth` of its width. The subject is on the y axis, `subject.y` meters above the floor.
 * `focalLength` and `shiftY` are in picture widths.
 */
export function createCamera({ position, targetY }, subject, frame) {
  const matrix = createLookAtMatrix(position, [0, targetY, 0]);
  const viewMatrix = matrix.clone().invert();
  const subjectCenter = new Vector3(0, subject.y, 0).applyMatrix4(viewMatrix);
  const focalLength = (frame.subjectWidth * -subjectCenter.z) / subject.width;
  const heightRatio = frame.height / frame.width;
  const shiftY = (focalLength * subjectCenter.y) / -subjectCenter.z + (frame.subjectY - 0.5) * heightRatio;

  /** Returns the picture fractions (origin top left) of a world `point`, and the picture widths per meter there. */
  function projectPoint(point) {
    const { x, y, z } = new Vector3(...point).applyMatrix4(viewMatrix);
    const scale = focalLength / -z;
    return { x: 0.5 + x * scale, y: 0.5 - (y * scale - shiftY) / heightRatio, scale };
  }

  return { matrix: matrix.toArray(), focalLength, shiftY, projectPoint };
}
