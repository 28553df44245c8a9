import { advanceHandState, NO_HAND_STATE } from '../../../../src/modules/spatial/handGestures';

const VIEWPORT = { width: 400, height: 800 };
const PALM_LENGTH = 100;

/** Returns the joints of an upright hand whose palm is centered at `x`, `y` in points, with level fingertips. */
function createJoints({ x = 200, y = 400, pinchRatio = 1, confidence = 0.9 } = {}) {
  const createJoint = (offsetX, offsetY) => ({
    x: (x + offsetX) / VIEWPORT.width,
    y: (y + offsetY) / VIEWPORT.height,
    confidence,
  });
  return {
    wrist: createJoint(0, 0.75 * PALM_LENGTH),
    indexKnuckle: createJoint(-30, -0.25 * PALM_LENGTH),
    middleKnuckle: createJoint(0, -0.25 * PALM_LENGTH),
    littleKnuckle: createJoint(30, -0.25 * PALM_LENGTH),
    indexTip: createJoint(0, -80),
    thumbTip: createJoint(-pinchRatio * PALM_LENGTH, -80),
  };
}

function trackHand(...samples) {
  return samples.reduce((handState, joints) => advanceHandState(handState, joints, VIEWPORT), NO_HAND_STATE);
}

describe('the pinch', () => {
  test('starts below 0.35 of the palm length', () => {
    expect(trackHand(createJoints({ pinchRatio: 0.34 })).isPinching).toBe(true);
  });

  test('does not start between the two thresholds', () => {
    expect(trackHand(createJoints({ pinchRatio: 0.36 })).isPinching).toBe(false);
  });

  test('holds between the two thresholds', () => {
    expect(trackHand(createJoints({ pinchRatio: 0.1 }), createJoints({ pinchRatio: 0.54 })).isPinching).toBe(true);
  });

  test('ends above 0.55 of the palm length', () => {
    expect(trackHand(createJoints({ pinchRatio: 0.1 }), createJoints({ pinchRatio: 0.56 })).isPinching).toBe(false);
  });

  test('does not start when every joint has the same position', () => {
    const joints = createJoints();
    const collapsedJoints = Object.fromEntries(Object.keys(joints).map((jointName) => [jointName, joints.wrist]));
    expect(trackHand(collapsedJoints).isPinching).toBe(false);
  });
});

describe('the palm', () => {
  test('starts at the mean of the wrist and knuckles, in points', () => {
    expect(trackHand(createJoints({ x: 120, y: 300 })).palmPoint).toEqual({
      x: expect.closeTo(120),
      y: expect.closeTo(300),
    });
  });

  test('moves halfway to each new sample', () => {
    expect(trackHand(createJoints({ x: 100 }), createJoints({ x: 200 })).palmPoint.x).toBeCloseTo(150);
  });

  test('is not smoothed across a loss of the hand', () => {
    expect(trackHand(createJoints({ x: 100 }), null, createJoints({ x: 300 })).palmPoint.x).toBeCloseTo(300);
  });
});

test.each([
  ['no hand', null],
  ['low confidence', createJoints({ pinchRatio: 0.1, confidence: 0.29 })],
  ['a missing joint', { ...createJoints({ pinchRatio: 0.1 }), wrist: undefined }],
  ['a coordinate that is not finite', createJoints({ pinchRatio: 0.1, x: NaN })],
])('a sample with %s releases the pinch and the palm', (_, joints) => {
  expect(trackHand(createJoints({ pinchRatio: 0.1 }), joints)).toEqual({ isPinching: false, palmPoint: null });
});
