// Everything that is derived per component: hotspots, exploded layers, offsets and selection outlines.
import sharp from 'sharp';
import { toSnakeCase } from '../common/output.js';
import { getExplodeDisplacements, LAYER_ORDER } from './explodedLayout.js';
import { createSvg, cropImage, findAlphaBounds, roundFraction, writeImage, writeTrimmedImage } from './images.js';
import { DESIGN_BY_MODEL_ID } from './scene/designs.js';
import { CANVAS_SIZE, getFrameView, loadTurntable } from './turntableView.js';

// The levers and the gauge cover most of the valve, so it counts as internal too.
const INTERNAL_PART_IDS = ['valve', 'valveStem', 'siphonTube'];
const OUTLINE_MARGIN = 24;
const EXPLODED_MARGIN = 50;

// A tinted fill, a solid line around the mask and a glow outside it.
const OUTLINE_FILTER = `<filter id="outline" filterUnits="userSpaceOnUse" x="0" y="0" width="100%" height="100%" color-interpolation-filters="sRGB">
  <feGaussianBlur in="SourceAlpha" stdDeviation="3"/>
  <feComponentTransfer result="line"><feFuncA type="linear" slope="14" intercept="-0.4"/></feComponentTransfer>
  <feGaussianBlur stdDeviation="6"/>
  <feComposite in2="line" operator="arithmetic" k2="0.7" k3="1"/>
  <feComposite in2="SourceAlpha" operator="arithmetic" k2="1" k3="-0.86" result="coverage"/>
  <feFlood flood-color="#ff8a4a"/>
  <feComposite in2="coverage" operator="in"/>
</filter>`;

function expandRect({ x, y, width, height }, margin) {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

async function writeOutline(maskPng, relativePath) {
  const bounds = await findAlphaBounds(maskPng);
  const rect = expandRect(bounds, OUTLINE_MARGIN);
  const maskBase64 = (await cropImage(maskPng, bounds).toBuffer()).toString('base64');
  const maskElement = `<image x="${OUTLINE_MARGIN}" y="${OUTLINE_MARGIN}" width="${bounds.width}" height="${bounds.height}"
    href="data:image/png;base64,${maskBase64}" filter="url(#outline)"/>`;
  return { source: await writeImage(sharp(createSvg(rect, OUTLINE_FILTER + maskElement)), relativePath), rect };
}

/** Returns the exploded layer, and the outline of each part on it. The label shares the cylinder's layer. */
async function renderLayer(studio, model, frontView, componentId) {
  const partIds = componentId === 'cylinder' ? ['cylinder', 'label'] : [componentId];
  await studio.loadSubject({ model, partIds });
  const outlineByPartId = {};
  for (const partId of partIds) {
    const relativePath = `${model.framePrefix}/exploded_outline_${toSnakeCase(partId)}.webp`;
    outlineByPartId[partId] = await writeOutline(await studio.renderMask(frontView, partId), relativePath);
  }
  const relativePath = `${model.framePrefix}/layer_${toSnakeCase(componentId)}.webp`;
  const image = await writeTrimmedImage(await studio.renderColor(frontView), relativePath);
  return { layer: { componentId, ...image }, outlineByPartId };
}

function getHotspots(anchorsByFrame, partId) {
  return anchorsByFrame
    .map((anchors, frame) => ({ frame, ...anchors[partId] }))
    .filter((anchor) => anchor.isVisible)
    .map(({ frame, x, y }) => ({ frame, x: roundFraction(x), y: roundFraction(y) }));
}

function getExplodeOffset(model, frontView, partId) {
  const [right, up] = getExplodeDisplacements(model.id)[partId];
  const viewWidth = (frontView.viewHeight * frontView.width) / frontView.height;
  return { dx: roundFraction(right / viewWidth), dy: roundFraction(-up / frontView.viewHeight) };
}

function getExplodedRect(layers, geometryByPartId) {
  const rects = layers.map(({ componentId, rect }) => {
    const { dx, dy } = geometryByPartId[componentId].explodeOffset;
    return { ...rect, x: Math.round(rect.x + dx * CANVAS_SIZE.width), y: Math.round(rect.y + dy * CANVAS_SIZE.height) };
  });
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  const width = Math.max(...rects.map((rect) => rect.x + rect.width)) - x;
  const height = Math.max(...rects.map((rect) => rect.y + rect.height)) - y;
  return expandRect({ x, y, width, height }, EXPLODED_MARGIN);
}

async function getShadowRect(studio, model, frontView) {
  const floorCenter = await studio.projectPoint(frontView, [0, 0, 0]);
  const radius = (DESIGN_BY_MODEL_ID[model.id].cylinder.radius * frontView.height) / frontView.viewHeight;
  const [width, height] = [Math.round(radius * 4.6), Math.round(radius * 1.2)];
  return {
    x: Math.round((frontView.width - width) / 2),
    y: Math.round(floorCenter.y * frontView.height - height * 0.42),
    width,
    height,
  };
}

export async function renderParts(studio, model) {
  const { frontView, partIds } = await loadTurntable(studio, model);
  const shadowRect = await getShadowRect(studio, model, frontView);
  const anchorsByFrame = [];
  for (let frameIndex = 0; frameIndex < model.frameCount; frameIndex++) {
    anchorsByFrame.push(await studio.projectAnchors(getFrameView(frontView, frameIndex, model.frameCount)));
  }

  const geometryByPartId = {};
  const parts = {};
  for (const partId of partIds) {
    const isInternal = INTERNAL_PART_IDS.includes(partId);
    const { x, y } = anchorsByFrame[0][partId];
    const outlinePath = `${model.framePrefix}/outline_${toSnakeCase(partId)}.webp`;
    geometryByPartId[partId] = {
      hotspot: isInternal ? [] : getHotspots(anchorsByFrame, partId),
      explodeOffset: getExplodeOffset(model, frontView, partId),
    };
    parts[partId] = {
      frontAnchor: { x: roundFraction(x), y: roundFraction(y) },
      outline: isInternal ? null : await writeOutline(await studio.renderMask(frontView, partId), outlinePath),
    };
  }

  const layers = [];
  for (const componentId of LAYER_ORDER.filter((partId) => partIds.includes(partId))) {
    const { layer, outlineByPartId } = await renderLayer(studio, model, frontView, componentId);
    layers.push(layer);
    for (const [partId, outline] of Object.entries(outlineByPartId)) {
      parts[partId].explodedOutline = outline;
    }
    console.log(`  layer ${componentId}`);
  }
  return { geometryByPartId, parts, layers, shadowRect, explodedRect: getExplodedRect(layers, geometryByPartId) };
}
