// Shapes and finishes by model id. Capacities, ratings and classes come from the catalog.
// Lengths are millimeters. +Y is up, the gauge faces +Z and the hose leaves the valve toward -X.

const DRY_CHEMICAL_DESIGN = {
  cylinder: { radius: 64, height: 412, domeHeight: 51, finish: 'redPaint', foot: 'skirt' },
  valve: { scale: 1, finish: 'aluminum', handleFinish: 'stainless', gauge: { color: '#c8161d', pressurePsi: 195 } },
  outlet: { type: 'nozzle', inletY: 132, strapYs: [84] },
};

const STAINLESS_DESIGN = {
  cylinder: { radius: 89, height: 515, domeHeight: 64, finish: 'polishedSteel', foot: 'boot' },
  valve: { scale: 1.08, finish: 'chrome', handleFinish: 'stainless', gauge: { color: '#1a5fb4', pressurePsi: 100 } },
};

export const DESIGN_BY_MODEL_ID = {
  water9l: {
    ...STAINLESS_DESIGN,
    outlet: { type: 'jetNozzle', inletY: 140, strapYs: [112] },
    label: { title: 'H2O', classCodes: ['A'], accentColor: '#1c8fdc', bottomY: 156, height: 250 },
  },
  foam9l: {
    ...STAINLESS_DESIGN,
    outlet: { type: 'aspiratingNozzle', inletY: 250, strapYs: [112] },
    label: { title: 'AFFF', classCodes: ['A', 'B'], accentColor: '#e0b45c', bottomY: 156, height: 250 },
  },
  abc10lb: {
    ...DRY_CHEMICAL_DESIGN,
    label: { title: 'ABC', classCodes: ['A', 'B', 'C'], accentColor: '#d3161e', bottomY: 108, height: 216 },
  },
  bc10lb: {
    ...DRY_CHEMICAL_DESIGN,
    valve: { ...DRY_CHEMICAL_DESIGN.valve, finish: 'chrome', handleFinish: 'redPaint' },
    label: { title: 'BC', classCodes: ['B', 'C'], accentColor: '#1668c4', bottomY: 108, height: 216 },
  },
  carbonDioxide10lb: {
    cylinder: { radius: 84, height: 478, domeHeight: 88, finish: 'redPaint', foot: 'flat' },
    valve: { scale: 1.08, finish: 'brass', handleFinish: 'stainless', gauge: null },
    outlet: { type: 'horn', inletY: 384, strapYs: [104] },
    label: { title: 'CO2', classCodes: ['B', 'C'], accentColor: '#8b939c', bottomY: 128, height: 236 },
  },
  dryPowder30lb: {
    cylinder: { radius: 95, height: 560, domeHeight: 66, finish: 'yellowPaint', foot: 'skirt' },
    valve: { ...DRY_CHEMICAL_DESIGN.valve, scale: 1.12, finish: 'chrome' },
    outlet: { type: 'cupWand', inletY: 178, strapYs: [156, 470] },
    label: {
      title: 'NaCl',
      classCodes: ['D'],
      accentColor: '#f4b400',
      bottomY: 182,
      height: 264,
      // Class D units carry no numeric rating: the label lists metals, and its own procedure replaces PASS.
      footer: 'Mg · Na',
      procedure: 'coverMetal',
    },
  },
  wetChemical6l: {
    ...STAINLESS_DESIGN,
    cylinder: { ...STAINLESS_DESIGN.cylinder, height: 385 },
    outlet: { type: 'sprayWand', inletY: 318, strapYs: [70] },
    label: { title: 'K', classCodes: ['A', 'K'], accentColor: '#e8731a', bottomY: 94, height: 200 },
  },
};

/** Yaw of turntable frame 0, at which both the gauge and the depth of the valve are visible. */
export const FRONT_YAW_DEGREES = 24;
