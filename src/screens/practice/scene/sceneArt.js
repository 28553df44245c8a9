// Which pictures a run needs. "Art" is an object whose values each have a `source` and that picture's geometry.
import { spriteSheets as sheets } from '../../../../assets/effects';
import { heldOutlets } from '../../../../assets/extinguishers';
import { backdrops, burningObjects } from '../../../../assets/rooms';
import { getCompatibility, isAppliedGently } from '../../../modules/catalog/catalog';

const FIRE_ART_BY_CLASS = {
  A: { flame: sheets.flamePaper, smoke: sheets.smokeGray, sparks: sheets.sparksEmber },
  B: { flame: sheets.flameLiquid, smoke: sheets.smokeBlack },
  C: { flame: sheets.flameInsulation, smoke: sheets.smokeBlack, sparks: sheets.sparksElectrical },
  D: {
    flame: sheets.flameMetal,
    smoke: sheets.smokeWhite,
    sparks: sheets.sparksMetal,
    glow: sheets.glowWhite,
    // What a metal fire sets alight burns with an ordinary flame.
    spreadFlame: sheets.flamePaper,
  },
  K: { flame: sheets.flameOil, smoke: sheets.smokeBlack, sparks: sheets.sparksOil },
};

const DISCHARGE_ART_BY_AGENT = {
  water: { spray: sheets.sprayWater, impact: sheets.impactWater },
  foam: {
    spray: sheets.sprayFoamDirect,
    gentleSpray: sheets.sprayFoamLobbed,
    impact: sheets.impactFoam,
    residueByClass: { A: sheets.residueFoamRound, B: sheets.residueFoamTray },
  },
  abcDryChemical: { spray: sheets.sprayYellowPowder, impact: sheets.impactYellowPowder },
  bcDryChemical: { spray: sheets.sprayWhitePowder, impact: sheets.impactWhitePowder },
  carbonDioxide: { spray: sheets.sprayFog, impact: sheets.impactFog },
  dryPowder: {
    gentleSpray: { ...sheets.sprayMetalPowder, isPoured: true },
    impact: sheets.impactMetalPowder,
    residueByClass: { D: sheets.residueMetalPowder },
  },
  wetChemical: {
    gentleSpray: sheets.sprayMist,
    impact: sheets.impactSteam,
    residueByClass: { K: sheets.residueFoamRound },
  },
};

/** No agent is dangerous on class A. */
const CONSEQUENCE_ART_BY_CLASS = {
  B: { consequence: sheets.consequenceSpreadingFuel, consequenceGlow: sheets.glowWarm },
  C: { consequence: sheets.consequenceArcFlash, consequenceGlow: sheets.glowElectric },
  D: { consequence: sheets.consequenceMetalFlare, consequenceGlow: sheets.glowWhite },
  K: { consequence: sheets.consequenceFireball, consequenceGlow: sheets.glowWarm },
};

/** Returns the art of the fire and its surroundings. */
export function getFireArt(classCode, environment) {
  const classArt = FIRE_ART_BY_CLASS[classCode];
  const { unlit, firelit } = backdrops[classCode];
  const surroundings =
    environment === 'spatial'
      ? { burningObject: burningObjects[classCode] }
      : { unlitBackdrop: { source: unlit }, firelitBackdrop: { source: firelit } };
  return {
    glow: sheets.glowWarm,
    spreadFlame: classArt.flame,
    spreadGlow: sheets.glowWarm,
    steam: sheets.smokeWhite,
    roomSmoke: sheets.roomSmoke,
    ...classArt,
    ...surroundings,
  };
}

/** Returns the art of the extinguisher `model` and of what its agent does to a fire of `classCode`. */
export function getExtinguisherArt(model, classCode) {
  const { spray, gentleSpray, impact, residueByClass } = DISCHARGE_ART_BY_AGENT[model.agentId];
  const compatibility = getCompatibility(model.agentId, classCode);
  const residue = residueByClass?.[classCode];
  return {
    outlet: heldOutlets[model.id],
    spray: isAppliedGently(model.agentId, classCode) ? gentleSpray : spray,
    impact,
    ...(residue && { residue }),
    ...(compatibility.escalates && CONSEQUENCE_ART_BY_CLASS[classCode]),
    ...(compatibility.warning && { oilSplash: sheets.oilSplash }),
  };
}

/** Returns the sources of `art`, each once. */
export function getArtSources(art) {
  return [...new Set(Object.values(art).map(({ source }) => source))];
}
