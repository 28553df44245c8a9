import { getAimZone, isFinitePoint } from '../../modules/simulation/aimZones';
import { TICKS_PER_SECOND } from '../../modules/simulation/simulation';
import { calculateMean, clamp } from '../../utils/numbers';

// The charts draw one view per mark and per column, so these bound the view count for a trace of any length.
const MAX_AIM_MARK_COUNT = 48;
export const INTENSITY_COLUMN_COUNT = 24;

/** The region of the aim chart, in fire widths. */
export const AIM_CHART_BOUNDS = { minX: -1, maxX: 1, minY: -0.35, maxY: 1.15 };

const AIM_CELL_SIZE = 0.09;
const AIM_CHART_MARGIN = 0.06;

/** Returns the `aimPoint` and `zone` of each discharging tick. A zone depends on the intensity before its tick. */
function getDischarges(debriefTrace, startIntensity) {
  return debriefTrace.flatMap(({ aimPoint, isDischarging }, tickIndex) => {
    const previousIntensity = debriefTrace[tickIndex - 1]?.intensity ?? startIntensity;
    return isDischarging ? [{ aimPoint, zone: getAimZone(aimPoint, previousIntensity) }] : [];
  });
}

/** Merges the discharges of each grid cell into one mark. Sampling every nth tick would alias a regular sweep. */
function createAimMarks(discharges) {
  const { minX, maxX, minY, maxY } = AIM_CHART_BOUNDS;
  const pointsByCellKey = new Map();
  for (const { aimPoint, zone } of discharges.filter((discharge) => isFinitePoint(discharge.aimPoint))) {
    const x = clamp(aimPoint.x, minX + AIM_CHART_MARGIN, maxX - AIM_CHART_MARGIN);
    const y = clamp(aimPoint.y, minY + AIM_CHART_MARGIN, maxY - AIM_CHART_MARGIN);
    const cellKey = [zone, Math.round(x / AIM_CELL_SIZE), Math.round(y / AIM_CELL_SIZE)].join();
    pointsByCellKey.set(cellKey, [...(pointsByCellKey.get(cellKey) ?? []), { x, y, zone }]);
  }
  return [...pointsByCellKey.values()]
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_AIM_MARK_COUNT)
    .map((points) => ({
      x: calculateMean(points.map((point) => point.x)),
      y: calculateMean(points.map((point) => point.y)),
      zone: points[0].zone,
      tickCount: points.length,
    }));
}

/** Returns the `marks` to draw and the share of the discharge in each zone, or null where nothing was discharged. */
export function summarizeAim(debriefTrace, startIntensity) {
  const discharges = getDischarges(debriefTrace, startIntensity);
  if (discharges.length === 0) {
    return null;
  }
  const getZoneShare = (zone) => discharges.filter((discharge) => discharge.zone === zone).length / discharges.length;
  return {
    marks: createAimMarks(discharges),
    shareByZone: { base: getZoneShare('base'), flames: getZoneShare('flames'), offTarget: getZoneShare('offTarget') },
  };
}

/** Returns the seconds before the first discharging tick, or null where there is none. */
export function getStartDelaySec(debriefTrace) {
  const tickIndex = debriefTrace.findIndex((tick) => tick.isDischarging);
  return tickIndex === -1 ? null : tickIndex / TICKS_PER_SECOND;
}

/** Returns evenly spaced `columns` from the start to the last tick. `squeezeColumnIndex` is -1 with no discharge. */
export function summarizeIntensity(debriefTrace, startIntensity) {
  const samples = [{ intensity: startIntensity, isDischarging: false }, ...debriefTrace];
  const sampleIndexes = Array.from({ length: INTENSITY_COLUMN_COUNT }, (_, columnIndex) =>
    Math.floor((columnIndex * debriefTrace.length) / (INTENSITY_COLUMN_COUNT - 1)),
  );
  const squeezeSampleIndex = samples.findIndex((sample) => sample.isDischarging);
  return {
    columns: sampleIndexes.map((sampleIndex) => samples[sampleIndex]),
    squeezeColumnIndex:
      squeezeSampleIndex === -1 ? -1 : sampleIndexes.findIndex((sampleIndex) => sampleIndex >= squeezeSampleIndex),
    peakIntensity: Math.max(...samples.map((sample) => sample.intensity)),
    endIntensity: samples.at(-1).intensity,
    durationSec: debriefTrace.length / TICKS_PER_SECOND,
  };
}
