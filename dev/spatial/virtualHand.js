// Offsets from the palm's center, as fractions of the view's width and height. The four palm joints average to zero.
const OPEN_JOINT_OFFSETS = {
  wrist: [0, 0.09],
  indexKnuckle: [-0.08, -0.035],
  middleKnuckle: [-0.02, -0.04],
  littleKnuckle: [0.1, -0.015],
  indexTip: [-0.14, -0.13],
  thumbTip: [-0.26, -0.01],
};
const PINCHING_JOINT_OFFSETS = { ...OPEN_JOINT_OFFSETS, indexTip: [-0.2, -0.06], thumbTip: [-0.21, -0.05] };
const JOINT_CONFIDENCE = 0.9;

/** Returns the `onHandChange` payload for a hand whose palm is centered at `x`, `y` (0 to 1 of the view). */
export function getHandJoints({ x, y, isPinching = false }) {
  const jointOffsets = isPinching ? PINCHING_JOINT_OFFSETS : OPEN_JOINT_OFFSETS;
  return Object.fromEntries(
    Object.entries(jointOffsets).map(([jointName, [offsetX, offsetY]]) => [
      jointName,
      { x: x + offsetX, y: y + offsetY, confidence: JOINT_CONFIDENCE },
    ]),
  );
}
