import {
  getBackdropRect,
  getBurningObjectRect,
  getScreenFireFrame,
  toScreenPoint,
} from '../../../../../src/screens/practice/scene/sceneLayout';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 412, height: 960 },
  { width: 820, height: 1180 },
];

test.each(VIEWPORTS)('the backdrop covers a viewport of $width x $height', (viewport) => {
  const { left, top, width, height } = getBackdropRect(viewport);
  const overhangs = [-left, -top, left + width - viewport.width, top + height - viewport.height];
  expect(Math.min(...overhangs)).toBeCloseTo(0);
});

test.each(VIEWPORTS)("the fire frame is on the backdrop's fuel at $width x $height", (viewport) => {
  const { left, top, width, height } = getBackdropRect(viewport);
  expect(getScreenFireFrame(viewport)).toEqual({
    x: expect.closeTo(left + width * 0.5),
    y: expect.closeTo(top + height * 0.52),
    width: expect.closeTo(width * 0.35),
    isVisible: true,
  });
});

test('toScreenPoint scales by the fire width and turns y down', () => {
  expect(toScreenPoint({ x: -0.5, y: 1 }, { x: 200, y: 400, width: 100 })).toEqual({ x: 150, y: 300 });
});

test('a burning object is drawn with its fuel on the fire frame', () => {
  const burningObject = { width: 400, height: 600, fuelCenter: { x: 0.5, y: 0.25 }, fuelWidth: 0.5 };
  const rect = getBurningObjectRect(burningObject, { x: 200, y: 400, width: 100 });
  expect(rect).toEqual({ left: 100, top: 325, width: 200, height: 300 });
});
