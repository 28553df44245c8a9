import { createPicture, materials } from '../modeling/materials.js';
import {
  ALONG_Z,
  createBox,
  createCylinder,
  createDecal,
  createEllipsoid,
  createGroup,
  createPlate,
  repeatItem,
} from '../modeling/shapes.js';
import { createSvg, drawLine, drawRectangle } from '../modeling/textures.js';

const BOLT_PATH = 'M108 52L78 118H100L88 168L126 100H103L122 52Z';
const TRIANGLE_PATH = 'M100 12L190 180H10Z';

const voltageSign = createPicture(
  createSvg(200, 190, [
    drawRectangle(0, 0, 200, 190, '#f0c419'),
    drawLine(TRIANGLE_PATH, '#151515', 13),
    `<path d="${BOLT_PATH}" fill="#151515"/>`,
  ]),
);

const waveformDisplay = createPicture(
  createSvg(200, 110, [
    drawRectangle(0, 0, 200, 110, '#0a3a5c'),
    drawLine('M12 44Q34 -8 56 44T100 44T144 44T188 44', '#8ff0ff', 6),
    repeatItem(9, (index) => drawRectangle(14 + index * 20, 84, 14, 14, index < 7 ? '#8ff0ff' : '#1c5a80')),
  ]),
  { emission: 1.8 },
);

/** The lightning-bolt hazard sign, `width` meters wide. */
export function createVoltageSign(width, position) {
  return createDecal(voltageSign, [width, width * 0.95], position);
}

export function createDisplay(width, position) {
  return createGroup({ position }, [
    createPlate(materials.black, [width + 0.025, width * 0.55 + 0.025, 0.012], [0, 0, 0], { bevel: 0.004 }),
    createDecal(waveformDisplay, [width, width * 0.55], [0, 0, 0.013]),
  ]);
}

/** A row of panel lamps or push buttons, one for each of `lensMaterials`, centered on `position`. */
export function createIndicatorRow(lensMaterials, spacing, position) {
  return createGroup(
    { position },
    lensMaterials.map((material, index) => {
      const x = (index - (lensMaterials.length - 1) / 2) * spacing;
      return [
        createCylinder(materials.black, 0.018, 0.008, [x, 0, 0], ALONG_Z),
        createEllipsoid(material, [0.013, 0.013, 0.01], [x, 0, 0.008]),
      ];
    }),
  );
}

export function createDialGauge(position) {
  return createGroup({ position }, [
    createPlate(materials.black, [0.115, 0.115, 0.014], [0, 0, 0], { bevel: 0.004 }),
    createPlate(materials.white, [0.095, 0.095, 0.016], [0, 0, 0]),
    createGroup({ position: [0, -0.03, 0.016] }, [
      repeatItem(7, (index) =>
        createGroup({ rotation: [0, 0, (index - 3) * 0.2] }, [
          createPlate(materials.black, [0.003, 0.012, 0.001], [0, 0.058, 0]),
        ]),
      ),
      createBox(materials.red, [0.004, 0.06, 0.003], [0, 0, 0], { bevel: 0, rotation: [0, 0, -0.35] }),
    ]),
  ]);
}

/** A red rotary isolator on a yellow plate. */
export function createIsolator(position) {
  return createGroup({ position }, [
    createPlate(materials.yellow, [0.09, 0.09, 0.008], [0, 0, 0], { bevel: 0.003 }),
    createCylinder(materials.red, 0.032, 0.02, [0, 0, 0], ALONG_Z),
    createPlate(materials.red, [0.018, 0.085, 0.042], [0, 0, 0], { bevel: 0.006 }),
  ]);
}

/** Ventilation louvers, centered horizontally and rising from `position`. */
export function createLouvers(material, width, count, position) {
  return createGroup(
    { position },
    repeatItem(count, (index) => [
      createPlate(materials.char, [width, 0.014, 0.002], [0, index * 0.028, 0]),
      createPlate(material, [width + 0.006, 0.013, 0.003], [0, index * 0.028 + 0.01, 0.004], {
        rotation: [-0.6, 0, 0],
      }),
    ]),
  );
}
