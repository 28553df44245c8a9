// A fireFrame is `{ x, y, width, isVisible }`: the center of the fuel surface and the fire's width, in points.
import { backdropGeometry } from '../../../../assets/rooms';

/** Returns where the backdrop is drawn: it covers `viewport`, with the fuel at the same share of both. */
export function getBackdropRect(viewport) {
  const { aspectRatio, fuelCenterX, fuelCenterY } = backdropGeometry;
  const width = Math.max(viewport.width, viewport.height * aspectRatio);
  const height = width / aspectRatio;
  return {
    left: (viewport.width - width) * fuelCenterX,
    top: (viewport.height - height) * fuelCenterY,
    width,
    height,
  };
}

export function getScreenFireFrame(viewport) {
  return {
    x: viewport.width * backdropGeometry.fuelCenterX,
    y: viewport.height * backdropGeometry.fuelCenterY,
    width: getBackdropRect(viewport).width * backdropGeometry.fuelWidth,
    isVisible: true,
  };
}

/** Converts `aimPoint` (fire widths, y up) to points (y down). */
export function toScreenPoint(aimPoint, fireFrame) {
  'worklet';
  return { x: fireFrame.x + aimPoint.x * fireFrame.width, y: fireFrame.y - aimPoint.y * fireFrame.width };
}

/** Returns where an entry of `burningObjects` is drawn, so that its fuel fills `fireFrame`. */
export function getBurningObjectRect(burningObject, fireFrame) {
  const width = fireFrame.width / burningObject.fuelWidth;
  const height = (width * burningObject.height) / burningObject.width;
  return {
    left: fireFrame.x - burningObject.fuelCenter.x * width,
    top: fireFrame.y - burningObject.fuelCenter.y * height,
    width,
    height,
  };
}
