import { toStagePoint } from './camera';

const TAP_RADIUS = 44;
const INTERNAL_PART_REVEAL_PROGRESS = 0.6;

/** Returns the canvas point of a part's hotspot, or null while the part is hidden. */
export function getHotspotPoint(
  { hotspotByFrame, frontAnchor, displacement, isInternal },
  frameIndex,
  explodeProgress,
) {
  'worklet';
  if (explodeProgress === 0) {
    return hotspotByFrame[frameIndex];
  }
  if (isInternal && explodeProgress < INTERNAL_PART_REVEAL_PROGRESS) {
    return null;
  }
  return { x: frontAnchor.x + displacement.x * explodeProgress, y: frontAnchor.y + displacement.y * explodeProgress };
}

/** Parts around the valve are closer together than a finger is wide, so a tap goes to the nearest visible hotspot. */
export function findNearestPartId(geometries, tapPoint, { frameIndex, explodeProgress, transform }) {
  'worklet';
  let nearest = { id: null, distance: TAP_RADIUS };
  for (const geometry of geometries) {
    const canvasPoint = getHotspotPoint(geometry, frameIndex, explodeProgress);
    if (canvasPoint !== null) {
      const { x, y } = toStagePoint(canvasPoint, transform);
      const distance = Math.hypot(x - tapPoint.x, y - tapPoint.y);
      if (distance < nearest.distance) {
        nearest = { id: geometry.id, distance };
      }
    }
  }
  return nearest.id;
}
