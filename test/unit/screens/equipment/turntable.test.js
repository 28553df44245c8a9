import { getDisplayedFrameIndex, getNearestFrontRotation } from '../../../../src/screens/equipment/viewer/turntable';

function markLoaded(frameIndices) {
  return Array.from({ length: 36 }, (_, frameIndex) => frameIndices.includes(frameIndex));
}

test.each([
  [4.4, 4],
  [35.6, 0],
  [-1, 35],
  [75, 3],
])('a rotation of %d shows frame %d', (rotation, expectedFrameIndex) => {
  expect(getDisplayedFrameIndex(rotation, Array(36).fill(true))).toBe(expectedFrameIndex);
});

test('a frame that has not loaded is replaced by the nearest loaded one', () => {
  expect(getDisplayedFrameIndex(10, markLoaded([0, 8, 13]))).toBe(8);
});

test('the search for a loaded frame crosses the front', () => {
  expect(getDisplayedFrameIndex(34, markLoaded([1, 28]))).toBe(1);
});

test('the front frame is shown before any frame has loaded', () => {
  expect(getDisplayedFrameIndex(17, markLoaded([]))).toBe(0);
});

test.each([
  [17, 0],
  [19, 36],
  [-40, -36],
])('the shorter way to the front from a rotation of %d ends at %d', (rotation, expectedRotation) => {
  expect(getNearestFrontRotation(rotation, 36)).toBe(expectedRotation);
});
