import { DESIGN_BY_MODEL_ID } from './scene/designs.js';

/** Back to front. Internal parts come first, so that they emerge from behind the part that holds them. */
export const LAYER_ORDER = [
  'siphonTube',
  'valveStem',
  'hose',
  'nozzle',
  'horn',
  'wand',
  'valve',
  'cylinder',
  'handle',
  'lever',
  'pin',
  'gauge',
];

const VALVE_LIFT = 132;

/** Returns the [right, up] displacement in millimeters, in the picture plane, by component id. */
export function getExplodeDisplacements(modelId) {
  const { cylinder, outlet } = DESIGN_BY_MODEL_ID[modelId];
  const outletDisplacement = outlet.type === 'cupWand' ? [-190, 110] : [-62, VALVE_LIFT - 34];
  return {
    cylinder: [0, 0],
    label: [0, 0],
    siphonTube: [cylinder.radius + 52, 10],
    valveStem: [0, 24],
    valve: [0, VALVE_LIFT],
    gauge: [-76, 52],
    handle: [42, VALVE_LIFT - 22],
    lever: [0, VALVE_LIFT + 46],
    pin: [72, VALVE_LIFT + 12],
    hose: [-62, VALVE_LIFT],
    nozzle: outletDisplacement,
    horn: outletDisplacement,
    wand: outletDisplacement,
  };
}
