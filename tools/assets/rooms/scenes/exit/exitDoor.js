import { createPaint, createPicture, materials } from '../../modeling/materials.js';
import {
  createBox,
  createCylinder,
  createDecal,
  createGroup,
  createPlate,
  createTube,
  mirrorItem,
  repeatItem,
} from '../../modeling/shapes.js';
import { createSvg, drawCircle, drawLine, drawRectangle } from '../../modeling/textures.js';

export const DOOR_SIZE = [0.98, 2.05];

const doorPaint = createPaint('#8394a3', 0.32);
const framePaint = createPaint('#39424c');

const SIGN_GREEN = '#0a9a4e';
const exitSign = createPicture(
  createSvg(400, 200, [
    drawRectangle(0, 0, 400, 200, SIGN_GREEN),
    drawRectangle(70, 20, 120, 160, '#fff'),
    drawCircle(146, 52, 14, SIGN_GREEN),
    drawLine('M133 78L119 114', SIGN_GREEN, 22),
    drawLine('M92 94L104 74H134L150 98H172M121 114L144 138L150 176M117 114L106 146H74', SIGN_GREEN, 14),
    drawLine('M295 150V54M252 96L295 52L338 96', '#fff', 24),
  ]),
  { emission: 1.3 },
);

const visionPanel = createPicture(
  createSvg(100, 300, [
    '<linearGradient id="daylight" x2="0" y2="1"><stop stop-color="#a8ccf0"/><stop offset="1" stop-color="#e8eef0"/></linearGradient>',
    drawRectangle(0, 0, 100, 300, 'url(#daylight)'),
    repeatItem(20, (index) => drawLine(`M0 ${index * 20 - 100}l100 100M0 ${index * 20}l100 -100`, '#8098ac', 1)),
  ]),
  { emission: 1 },
);

function createPanicBar() {
  return createGroup({ position: [0, 1, 0.03] }, [
    createPlate(materials.darkSteel, [0.84, 0.075, 0.035], [0, 0, 0], { bevel: 0.006 }),
    createPlate(materials.galvanized, [0.62, 0.06, 0.07], [-0.03, 0, 0], { bevel: 0.012 }),
    createPlate(materials.galvanized, [0.09, 0.2, 0.07], [0.4, 0, 0], { bevel: 0.012 }),
  ]);
}

/** A steel exit door with a panic bar and a running-man sign. `position` is the middle of its threshold. */
export function createExitDoor(position) {
  const [width, height] = DOOR_SIZE;
  return createGroup({ position }, [
    createPlate(materials.char, [width + 0.02, height + 0.02, 0.004], [0, height / 2, 0]),
    createPlate(doorPaint, [width - 0.012, height - 0.02, 0.03], [0, height / 2, 0], { bevel: 0.004 }),
    mirrorItem((side) =>
      createBox(framePaint, [0.07, height, 0.14], [side * (width / 2 + 0.035), 0, 0], { bevel: 0.008 }),
    ),
    createBox(framePaint, [width + 0.14, 0.07, 0.14], [0, height, 0], { bevel: 0.008 }),
    createPlate(materials.galvanized, [width - 0.08, 0.24, 0.034], [0, 0.16, 0]),
    createPanicBar(),
    createPlate(framePaint, [0.23, 0.59, 0.04], [0.22, 1.52, 0], { bevel: 0.005 }),
    createDecal(visionPanel, [0.18, 0.54], [0.22, 1.52, 0.041]),
    createPlate(materials.galvanized, [0.26, 0.06, 0.085], [-0.28, height - 0.09, 0], { bevel: 0.008 }),
    createTube(materials.darkSteel, 0.008, [
      [-0.24, height - 0.05, 0.07],
      [0.08, height - 0.02, 0.1],
    ]),
    [0.3, 1.05, 1.75].map((y) => createCylinder(materials.steel, 0.011, 0.11, [-width / 2 + 0.008, y, 0.04])),
    createPlate(materials.white, [0.5, 0.26, 0.07], [0, height + 0.22, 0], { bevel: 0.01 }),
    createDecal(exitSign, [0.46, 0.23], [0, height + 0.22, 0.071]),
  ]);
}
