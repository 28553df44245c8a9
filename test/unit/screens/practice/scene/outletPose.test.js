import { getOutletLayout, getOutletPose } from '../../../../../src/screens/practice/scene/outletPose';

const VIEWPORT = { width: 390, height: 844 };
const FUEL = { x: 195, y: 439 };
const AIMED_LAYOUT = getOutletLayout(VIEWPORT, false);
const POURED_LAYOUT = getOutletLayout(VIEWPORT, true);

describe.each([
  ['an aimed outlet', AIMED_LAYOUT],
  ['a wand that pours', POURED_LAYOUT],
])('%s', (_, layout) => {
  test.each([FUEL, { x: 25, y: 207 }, { x: 365, y: 800 }])('lands its spray on the target at ($x, $y)', (target) => {
    const { tip, sprayAngle, distance } = getOutletPose(target, layout);
    expect({ x: tip.x + Math.sin(sprayAngle) * distance, y: tip.y - Math.cos(sprayAngle) * distance }).toEqual({
      x: expect.closeTo(target.x),
      y: expect.closeTo(target.y),
    });
  });

  test('turns clockwise as the target moves right', () => {
    const [leftPose, rightPose] = [120, 270].map((x) => getOutletPose({ x, y: FUEL.y }, layout));
    expect(rightPose.outletAngle).toBeGreaterThan(leftPose.outletAngle);
  });

  test('stays within its reach when the target is at the top of the viewport', () => {
    expect(VIEWPORT.height - getOutletPose({ x: FUEL.x, y: 0 }, layout).tip.y).toBeCloseTo(layout.reach);
  });
});

test('a wand that pours is held straight above the target', () => {
  expect(getOutletPose(FUEL, POURED_LAYOUT).tip).toEqual({ x: FUEL.x, y: FUEL.y - POURED_LAYOUT.sprayLength });
});

test('an aimed outlet stays below a target that is lower than its resting place', () => {
  expect(getOutletPose({ x: FUEL.x, y: 760 }, AIMED_LAYOUT).tip.y).toBeGreaterThan(760);
});
