import { toLinearColor } from './lights.js';
import { textures } from './textures.js';

const DEFAULTS = {
  roughness: 0.5,
  metalness: 0,
  texture: null,
  textureSize: 0,
  emission: 0,
  bumpHeight: 0,
  isShadowCatcher: false,
};

/**
 * Describes a surface for the tracer. `options.texture` is SVG markup: it repeats every
 * `options.textureSize` meters, or covers the mesh's own UVs where there is no textureSize.
 */
export function createMaterial(color, options) {
  return { ...DEFAULTS, ...options, color: toLinearColor(color) };
}

export function createPaint(color, roughness = 0.32) {
  return createMaterial(color, { roughness, texture: textures.grime, textureSize: 0.9 });
}

export function createMetal(color, roughness) {
  return createMaterial(color, { roughness, metalness: 1, texture: textures.brushed, textureSize: 0.8 });
}

export function createWood(color) {
  return createMaterial(color, { roughness: 0.4, texture: textures.woodGrain, textureSize: 0.9 });
}

export function createFabric(color) {
  return createMaterial(color, { roughness: 0.9, texture: textures.weave, textureSize: 0.35 });
}

export function createLamp(color, emission = 5) {
  return createMaterial(color, { emission });
}

/** A printed or, with `options.emission`, a backlit picture. */
export function createPicture(texture, options) {
  return createMaterial('#fff', { texture, ...options });
}

export const materials = {
  steel: createMetal('#c9ccd0', 0.3),
  chrome: createMaterial('#dcdde0', { roughness: 0.16, metalness: 1 }),
  darkSteel: createMetal('#6c7077', 0.36),
  galvanized: createMaterial('#c0c6cc', {
    roughness: 0.36,
    metalness: 0.85,
    texture: textures.grime,
    textureSize: 0.4,
  }),
  scorchedSteel: createMaterial('#8a8480', {
    roughness: 0.36,
    metalness: 0.8,
    texture: textures.soot,
    textureSize: 0.7,
  }),
  copper: createMetal('#f0a478', 0.24),
  brass: createMetal('#e0bb6a', 0.26),
  castIron: createPaint('#29292c', 0.45),
  black: createMaterial('#17181b', { roughness: 0.38 }),
  rubber: createMaterial('#1f2022', { roughness: 0.6 }),
  char: createMaterial('#1b1715', { roughness: 0.9 }),
  white: createMaterial('#e6e4de', { roughness: 0.28 }),
  paper: createMaterial('#e8e4d8', { roughness: 0.8 }),
  cardboard: createPaint('#bd9462', 0.75),
  wood: createWood('#cfa26c'),
  red: createPaint('#c0231a', 0.26),
  orange: createPaint('#e8701a'),
  yellow: createPaint('#ecb81c'),
  green: createPaint('#2f8a54'),
  blue: createPaint('#2260b0'),
  redLamp: createLamp('#ff2a1a'),
  amberLamp: createLamp('#ff9a1a', 3),
  greenLamp: createLamp('#20ff60', 2.5),
};
