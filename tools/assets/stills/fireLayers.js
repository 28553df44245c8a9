const EFFECTS_BY_CLASS_CODE = {
  A: { flame: 'flamePaper', smoke: 'smokeGray', glow: 'glowWarm', sparks: 'sparksEmber' },
  B: { flame: 'flameLiquid', smoke: 'smokeBlack', glow: 'glowWarm' },
  C: { flame: 'flameInsulation', smoke: 'smokeGray', glow: 'glowWarm', sparks: 'sparksElectrical' },
  D: { flame: 'flameMetal', smoke: 'smokeWhite', glow: 'glowWhite', sparks: 'sparksMetal' },
  K: { flame: 'flameOil', smoke: 'smokeBlack', glow: 'glowWarm', sparks: 'sparksOil' },
};

const LAYER_DEFAULTS = { x: 0, y: 0, scaleX: 1, scaleY: 1, opacity: 1, phase: 0 };

/**
 * Returns the sprites of a small fire of `classCode`, back to front. x and y are in fire widths from the fuel
 * center, with y up, and `phase` (0 to 1) selects the moment in the effect's loop.
 */
export function getFireLayers(classCode) {
  const { flame, smoke, glow, sparks } = EFFECTS_BY_CLASS_CODE[classCode];
  const layers = [
    { sheetName: smoke, y: 0.35, opacity: 0.6, phase: 0.3 },
    { sheetName: glow, y: 0.35, scaleX: 1.2, scaleY: 1.2, opacity: 0.5 },
    { sheetName: flame, x: -0.21, y: -0.03, scaleX: 0.6, scaleY: 0.68, phase: 0.32 },
    { sheetName: flame, x: 0.22, y: -0.03, scaleX: 0.58, scaleY: 0.6, phase: 0.68 },
    { sheetName: flame, y: -0.07, scaleY: 1.02 },
    { sheetName: sparks, phase: 0.1 },
  ];
  return layers.filter(({ sheetName }) => sheetName !== undefined).map((layer) => ({ ...LAYER_DEFAULTS, ...layer }));
}
