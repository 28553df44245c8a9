import { calculateMean } from '../../utils/numbers';
import { calculateHorizontalDistance, isInsideViewport, projectPoint } from './projection';

export const MAX_DOT_COUNT = 24;

const GRID_SPACING_METERS = 0.25;
/** Bounds the work that projectSurfaceDots does on every camera frame. */
const MAX_GRID_POSITION_COUNT = 400;
const DOT_DIAMETER_METERS = 0.06;
const FADING_DOT_COUNT = 8;

/** Returns whether a world position lies over a convex `boundary`, which may wind in either direction. */
export function isOverBoundary([x, , z], boundary) {
  const edgeSides = boundary.map(([startX, , startZ], index) => {
    const [endX, , endZ] = boundary[(index + 1) % boundary.length];
    return (endX - startX) * (z - startZ) - (endZ - startZ) * (x - startX);
  });
  return edgeSides.some((side) => side > 0) !== edgeSides.some((side) => side < 0);
}

/** Returns the multiples of GRID_SPACING_METERS between the least and the greatest of `coordinates`. */
function getGridCoordinates(coordinates) {
  const firstIndex = Math.ceil(Math.min(...coordinates) / GRID_SPACING_METERS);
  const lastIndex = Math.floor(Math.max(...coordinates) / GRID_SPACING_METERS);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) => (firstIndex + index) * GRID_SPACING_METERS);
}

function getPlaneGridPositions({ boundary }) {
  const y = calculateMean(boundary.map((position) => position[1]));
  const xCoordinates = getGridCoordinates(boundary.map((position) => position[0]));
  const zCoordinates = getGridCoordinates(boundary.map((position) => position[2]));
  return xCoordinates
    .flatMap((x) => zCoordinates.map((z) => [x, y, z]))
    .filter((position) => isOverBoundary(position, boundary));
}

/**
 * Returns the world positions on `planes` where a dot can be drawn, nearest to `cameraPosition` first.
 * The grid is fixed in world space, so dots stay in position while a plane grows.
 */
export function getSurfaceGridPositions(planes, cameraPosition) {
  return planes
    .flatMap(getPlaneGridPositions)
    .map((position) => ({ position, distance: calculateHorizontalDistance(position, cameraPosition) }))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_GRID_POSITION_COUNT)
    .map(({ position }) => position);
}

/**
 * Returns the dots to draw, `{ x, y, width, height, opacity }` in points: the MAX_DOT_COUNT visible grid positions
 * nearest to the viewport's center. The outermost fade, so that dots enter and leave gradually as the camera turns.
 */
export function projectSurfaceDots(gridPositions, cameraPose, viewport) {
  'worklet';
  if (!cameraPose) {
    return [];
  }
  const candidates = [];
  for (const position of gridPositions) {
    const screenPoint = projectPoint(cameraPose.viewProjectionMatrix, position, viewport);
    if (screenPoint && isInsideViewport(screenPoint, viewport)) {
      const centerDistance = Math.hypot(screenPoint.x - viewport.width / 2, screenPoint.y - viewport.height / 2);
      candidates.push({ position, screenPoint, centerDistance });
    }
  }
  candidates.sort((first, second) => first.centerDistance - second.centerDistance);

  return candidates.slice(0, MAX_DOT_COUNT).map(({ position, screenPoint }, index) => {
    const cameraHeight = Math.abs(cameraPose.cameraPosition[1] - position[1]);
    const viewAngle = Math.atan2(cameraHeight, calculateHorizontalDistance(position, cameraPose.cameraPosition));
    const width = DOT_DIAMETER_METERS * screenPoint.pointsPerMeter;
    return {
      x: screenPoint.x,
      y: screenPoint.y,
      width,
      height: width * Math.sin(viewAngle),
      opacity: Math.min(1, (MAX_DOT_COUNT - index) / FADING_DOT_COUNT),
    };
  });
}
