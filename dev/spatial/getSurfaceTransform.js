import { toClipPoint } from '../../src/modules/spatial/projection';

/**
 * Returns the column-major 4 x 4 transform that moves each point of a surface's picture, measured from its top left
 * corner, to where `viewProjectionMatrix` projects that point of the room.
 */
export function getSurfaceTransform(surface, viewProjectionMatrix, viewport) {
  'worklet';
  const toHomogeneousScreenPoint = (worldPosition) => {
    const { x, y, w } = toClipPoint(viewProjectionMatrix, worldPosition);
    return [((w + x) * viewport.width) / 2, ((w - y) * viewport.height) / 2, 0, w];
  };
  const origin = toHomogeneousScreenPoint(surface.topLeft);
  const getAxisColumn = (corner, length) =>
    toHomogeneousScreenPoint(corner).map((value, index) => (value - origin[index]) / length);

  return [
    ...getAxisColumn(surface.topRight, surface.width),
    ...getAxisColumn(surface.bottomLeft, surface.height),
    ...[0, 0, 1, 0],
    ...origin,
  ];
}
