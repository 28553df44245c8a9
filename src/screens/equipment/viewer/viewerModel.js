import { canvasSize, viewerImages } from '../../../../assets/extinguishers';

function toCanvasPoint(xFraction, yFraction) {
  return { x: xFraction * canvasSize.width, y: yFraction * canvasSize.height };
}

function createPartGeometry({ id, hotspot, explodeOffset }, frontAnchor, frameCount) {
  const hotspotByFrame = Array(frameCount).fill(null);
  for (const { frame, x, y } of hotspot) {
    hotspotByFrame[frame] = toCanvasPoint(x, y);
  }
  return {
    id,
    hotspotByFrame,
    frontAnchor: toCanvasPoint(frontAnchor.x, frontAnchor.y),
    displacement: toCanvasPoint(explodeOffset.dx, explodeOffset.dy),
    isInternal: hotspot.length === 0,
  };
}

/**
 * Joins a catalog `model` with its images. Every point and rect is in pixels of the untrimmed zoom frame, the canvas.
 * A part's `geometry` holds no text or image, so that a worklet copies only what it needs to the UI thread.
 */
export function createViewerModel(model) {
  const images = viewerImages[model.id];
  const parts = model.components.map((component) => {
    const { frontAnchor, outline, explodedOutline } = images.parts[component.id];
    return {
      ...component,
      outline,
      explodedOutline,
      geometry: createPartGeometry(component, frontAnchor, model.frameCount),
    };
  });
  const layers = images.layers.map((layer) => ({
    ...layer,
    displacement: parts.find((part) => part.id === layer.componentId).geometry.displacement,
  }));
  return { ...images, parts, layers, assembledRect: { x: 0, y: 0, ...canvasSize } };
}
