import {
  AGENT_PALETTES,
  CLOUD_SPRAY_BOUNDS,
  CLOUD_SPRAY_SHAPES,
  drawCloudSpray,
  drawImpactCloud,
  IMPACT_BOUNDS,
} from './cloudSprays.js';
import {
  ARC_FLASH_BOUNDS,
  drawArcFlash,
  drawFireball,
  drawMetalFlare,
  drawSpreadingFuel,
  FIREBALL_BOUNDS,
  POOL_BOUNDS,
  POOL_GROWTH_FRAME_COUNT,
  POOL_LOOP_FRAME_COUNT,
} from './consequences.js';
import { drawFlame, FLAME_BOUNDS, FLAME_HEIGHT, FLAME_STYLES } from './flames.js';
import { drawGlow, GLOW_BOUNDS, GLOW_RAMPS } from './glow.js';
import { drawResidue, RESIDUE_BOUNDS, RESIDUE_STYLES } from './residue.js';
import { drawRoomSmoke, drawSmoke, ROOM_SMOKE_BOUNDS, SMOKE_BOUNDS, SMOKE_PALETTES } from './smoke.js';
import {
  drawElectricalArcs,
  drawEmbers,
  drawMetalSparks,
  drawOilSpatter,
  drawOilSplash,
  EMBER_BOUNDS,
  SPARK_BOUNDS,
  SPLASH_BOUNDS,
} from './sparks.js';
import {
  DIRECT_BOUNDS,
  DIRECT_PATH,
  drawFoamImpact,
  drawStreamSpray,
  drawWaterImpact,
  getLaunchAngle,
  LOBBED_BOUNDS,
  LOBBED_PATH,
  POURED_BOUNDS,
  POURED_PATH,
  STREAM_LAYERS,
} from './streamSprays.js';

// After its last frame a sheet continues from `loopStartFrame`, which is 0 unless a format sets it.
const STILL = { frameCount: 1, columnCount: 1, framesPerSecond: 0 };
const FLAME = {
  bounds: FLAME_BOUNDS,
  frameWidth: 256,
  frameCount: 40,
  columnCount: 8,
  framesPerSecond: 30,
  flameHeight: FLAME_HEIGHT,
};
const SMOKE = { bounds: SMOKE_BOUNDS, frameWidth: 140, frameCount: 48, columnCount: 8, framesPerSecond: 15 };
const CLOUD_SPRAY = {
  bounds: CLOUD_SPRAY_BOUNDS,
  frameWidth: 224,
  frameCount: 20,
  columnCount: 5,
  framesPerSecond: 30,
  launchAngle: 0,
};
const DIRECT_SPRAY = {
  bounds: DIRECT_BOUNDS,
  frameWidth: 160,
  frameCount: 16,
  columnCount: 8,
  framesPerSecond: 30,
  launchAngle: getLaunchAngle(DIRECT_PATH),
};
const LOBBED_SPRAY = {
  bounds: LOBBED_BOUNDS,
  frameWidth: 200,
  frameCount: 30,
  columnCount: 10,
  framesPerSecond: 30,
  launchAngle: getLaunchAngle(LOBBED_PATH),
};
const POURED_SPRAY = {
  bounds: POURED_BOUNDS,
  frameWidth: 160,
  frameCount: 24,
  columnCount: 8,
  framesPerSecond: 30,
  launchAngle: 0,
};
const EMBERS = { bounds: EMBER_BOUNDS, frameWidth: 176, frameCount: 40, columnCount: 8, framesPerSecond: 30 };
const SPARKS = { bounds: SPARK_BOUNDS, frameWidth: 242, frameCount: 32, columnCount: 8, framesPerSecond: 30 };
const SPLASH = { bounds: SPLASH_BOUNDS, frameWidth: 308, frameCount: 24, columnCount: 6, framesPerSecond: 30 };
const BURST = { frameWidth: 272, frameCount: 35, columnCount: 7, framesPerSecond: 20, loopStartFrame: 34 };
const POOL = {
  bounds: POOL_BOUNDS,
  frameWidth: 320,
  frameCount: POOL_GROWTH_FRAME_COUNT + POOL_LOOP_FRAME_COUNT,
  columnCount: 6,
  framesPerSecond: 20,
  loopStartFrame: POOL_GROWTH_FRAME_COUNT,
};
const RESIDUE = { ...STILL, bounds: RESIDUE_BOUNDS, frameWidth: 448 };
const IMPACT = { bounds: IMPACT_BOUNDS, frameWidth: 198, frameCount: 24, columnCount: 6, framesPerSecond: 30 };
const GLOW = { ...STILL, bounds: GLOW_BOUNDS, frameWidth: 256 };

/** Returns the definition of a sheet whose frames are drawn by `draw(frame, phase, ...drawArguments)`. */
function defineSheet(format, draw, ...drawArguments) {
  const { bounds, frameWidth } = format;
  const frameHeight = Math.round((frameWidth * (bounds.maxY - bounds.minY)) / (bounds.maxX - bounds.minX));
  return {
    layout: { loopStartFrame: 0, ...format, frameHeight },
    drawFrame: (frame, phase) => draw(frame, phase, ...drawArguments),
  };
}

export const SHEET_DEFINITIONS = {
  flamePaper: defineSheet(FLAME, drawFlame, FLAME_STYLES.paper),
  flameLiquid: defineSheet(FLAME, drawFlame, FLAME_STYLES.liquid),
  flameInsulation: defineSheet(FLAME, drawFlame, FLAME_STYLES.insulation),
  flameMetal: defineSheet({ ...FLAME, frameWidth: 192 }, drawFlame, FLAME_STYLES.metal),
  flameOil: defineSheet(FLAME, drawFlame, FLAME_STYLES.oil),

  smokeGray: defineSheet(SMOKE, drawSmoke, SMOKE_PALETTES.gray),
  smokeBlack: defineSheet(SMOKE, drawSmoke, SMOKE_PALETTES.black),
  smokeWhite: defineSheet(SMOKE, drawSmoke, SMOKE_PALETTES.white),
  roomSmoke: defineSheet({ ...STILL, bounds: ROOM_SMOKE_BOUNDS, frameWidth: 480 }, drawRoomSmoke),

  glowWarm: defineSheet(GLOW, (frame) => drawGlow(frame, GLOW_RAMPS.warm)),
  glowElectric: defineSheet(GLOW, (frame) => drawGlow(frame, GLOW_RAMPS.electric)),
  glowWhite: defineSheet(GLOW, (frame) => drawGlow(frame, GLOW_RAMPS.white)),

  sprayYellowPowder: defineSheet(CLOUD_SPRAY, drawCloudSpray, CLOUD_SPRAY_SHAPES.powder, AGENT_PALETTES.yellowPowder),
  sprayWhitePowder: defineSheet(CLOUD_SPRAY, drawCloudSpray, CLOUD_SPRAY_SHAPES.powder, AGENT_PALETTES.whitePowder),
  sprayFog: defineSheet(CLOUD_SPRAY, drawCloudSpray, CLOUD_SPRAY_SHAPES.fog, AGENT_PALETTES.fog),
  sprayWater: defineSheet(DIRECT_SPRAY, drawStreamSpray, DIRECT_PATH, STREAM_LAYERS.water),
  sprayFoamDirect: defineSheet(DIRECT_SPRAY, drawStreamSpray, DIRECT_PATH, STREAM_LAYERS.foam),
  sprayFoamLobbed: defineSheet(LOBBED_SPRAY, drawStreamSpray, LOBBED_PATH, STREAM_LAYERS.foam),
  sprayMist: defineSheet(LOBBED_SPRAY, drawStreamSpray, LOBBED_PATH, STREAM_LAYERS.mist),
  sprayMetalPowder: defineSheet(POURED_SPRAY, drawStreamSpray, POURED_PATH, STREAM_LAYERS.metalPowder),

  impactYellowPowder: defineSheet(IMPACT, drawImpactCloud, AGENT_PALETTES.yellowPowder, 5),
  impactWhitePowder: defineSheet(IMPACT, drawImpactCloud, AGENT_PALETTES.whitePowder, 5),
  impactFog: defineSheet(IMPACT, drawImpactCloud, AGENT_PALETTES.fog, 5),
  impactMetalPowder: defineSheet(IMPACT, drawImpactCloud, AGENT_PALETTES.metalPowder, 1.6),
  impactSteam: defineSheet(IMPACT, drawImpactCloud, AGENT_PALETTES.steam, 1.4),
  impactWater: defineSheet(IMPACT, drawWaterImpact),
  impactFoam: defineSheet(IMPACT, drawFoamImpact),

  residueFoamRound: defineSheet(RESIDUE, drawResidue, RESIDUE_STYLES.foamRound),
  residueFoamTray: defineSheet(RESIDUE, drawResidue, RESIDUE_STYLES.foamTray),
  residueMetalPowder: defineSheet(RESIDUE, drawResidue, RESIDUE_STYLES.metalPowder),

  sparksEmber: defineSheet(EMBERS, drawEmbers),
  sparksElectrical: defineSheet({ ...SPARKS, frameCount: 40 }, drawElectricalArcs),
  sparksMetal: defineSheet(SPARKS, drawMetalSparks),
  sparksOil: defineSheet(SPARKS, drawOilSpatter),
  oilSplash: defineSheet(SPLASH, drawOilSplash),

  consequenceFireball: defineSheet({ ...BURST, bounds: FIREBALL_BOUNDS }, drawFireball),
  consequenceMetalFlare: defineSheet({ ...BURST, bounds: FIREBALL_BOUNDS }, drawMetalFlare),
  consequenceArcFlash: defineSheet({ ...BURST, bounds: ARC_FLASH_BOUNDS }, drawArcFlash),
  consequenceSpreadingFuel: defineSheet(POOL, drawSpreadingFuel),
};
