// Maps canvas pixels to stage points. A `framing` is { contentRect, viewport }: the content fits the viewport at zoom 1.
// A `camera` is { zoom, offsetX, offsetY }, where the offset is the canvas distance from the content's center to the
// point that is shown at the viewport's center.
import { clamp } from '../../../utils/numbers';

const MAX_ZOOM = 3;
export const DEFAULT_CAMERA = { zoom: 1, offsetX: 0, offsetY: 0 };

/** The largest scale at zoom 1, in points per canvas pixel. It leaves one image pixel per point at MAX_ZOOM. */
export const MAX_FIT_SCALE = 1 / MAX_ZOOM;

const FOCUSED_PART_VIEWPORT_RATIO = 0.5;

function getCenter({ x, y, width, height }) {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

function getFitScale({ contentRect, viewport }) {
  'worklet';
  return Math.min(viewport.width / contentRect.width, viewport.height / contentRect.height, MAX_FIT_SCALE);
}

/** Limits the zoom to its range, and the offset so that no edge of the content moves inside the viewport. */
function clampCamera({ zoom, offsetX, offsetY }, framing) {
  'worklet';
  const { contentRect, viewport } = framing;
  const clampedZoom = clamp(zoom, 1, MAX_ZOOM);
  const scale = getFitScale(framing) * clampedZoom;
  const maxOffsetX = Math.max(0, contentRect.width - viewport.width / scale) / 2;
  const maxOffsetY = Math.max(0, contentRect.height - viewport.height / scale) / 2;
  return {
    zoom: clampedZoom,
    offsetX: clamp(offsetX, -maxOffsetX, maxOffsetX),
    offsetY: clamp(offsetY, -maxOffsetY, maxOffsetY),
  };
}

/** Returns `{ scale, x, y }`, where (x, y) is the stage position of the canvas origin. */
export function getStageTransform(camera, framing) {
  'worklet';
  const { zoom, offsetX, offsetY } = clampCamera(camera, framing);
  const scale = getFitScale(framing) * zoom;
  const center = getCenter(framing.contentRect);
  return {
    scale,
    x: framing.viewport.width / 2 - (center.x + offsetX) * scale,
    y: framing.viewport.height / 2 - (center.y + offsetY) * scale,
  };
}

export function toStagePoint(canvasPoint, { scale, x, y }) {
  'worklet';
  return { x: x + canvasPoint.x * scale, y: y + canvasPoint.y * scale };
}

/** Moves the content by `deltaX` and `deltaY` stage points. */
export function panCamera(camera, framing, deltaX, deltaY) {
  'worklet';
  const { zoom, offsetX, offsetY } = clampCamera(camera, framing);
  const scale = getFitScale(framing) * zoom;
  return clampCamera({ zoom, offsetX: offsetX - deltaX / scale, offsetY: offsetY - deltaY / scale }, framing);
}

/** Changes to `targetZoom` while the content under the stage point `focalPoint` stays there. */
export function zoomCamera(camera, framing, targetZoom, focalPoint) {
  'worklet';
  const current = clampCamera(camera, framing);
  const zoom = clamp(targetZoom, 1, MAX_ZOOM);
  const pixelsPerPointChange = (1 / current.zoom - 1 / zoom) / getFitScale(framing);
  const offsetX = current.offsetX + (focalPoint.x - framing.viewport.width / 2) * pixelsPerPointChange;
  const offsetY = current.offsetY + (focalPoint.y - framing.viewport.height / 2) * pixelsPerPointChange;
  return clampCamera({ zoom, offsetX, offsetY }, framing);
}

/** Returns the camera that shows all of `partRect`, as large and as central as the limits allow. */
export function focusCamera(partRect, framing) {
  const { contentRect, viewport } = framing;
  const partScale =
    FOCUSED_PART_VIEWPORT_RATIO * Math.min(viewport.width / partRect.width, viewport.height / partRect.height);
  const [partCenter, contentCenter] = [getCenter(partRect), getCenter(contentRect)];
  return clampCamera(
    {
      zoom: partScale / getFitScale(framing),
      offsetX: partCenter.x - contentCenter.x,
      offsetY: partCenter.y - contentCenter.y,
    },
    framing,
  );
}
