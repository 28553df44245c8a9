import {
  DEFAULT_CAMERA,
  focusCamera,
  getStageTransform,
  panCamera,
  toStagePoint,
  zoomCamera,
} from '../../../../src/screens/equipment/viewer/camera';

// At zoom 1 the content is drawn at a quarter of its size, and fills the viewport exactly.
const FRAMING = { contentRect: { x: 0, y: 0, width: 1200, height: 1800 }, viewport: { width: 300, height: 450 } };
const VIEWPORT_CENTER = { x: 150, y: 225 };

function projectPoint(canvasPoint, camera, framing = FRAMING) {
  return toStagePoint(canvasPoint, getStageTransform(camera, framing));
}

test('the default camera centers the content in a wider viewport', () => {
  const framing = { ...FRAMING, viewport: { width: 400, height: 450 } };
  expect(getStageTransform(DEFAULT_CAMERA, framing)).toEqual({ scale: 0.25, x: 50, y: 0 });
});

test('the largest zoom leaves one image pixel per point in a tablet viewport', () => {
  const framing = { ...FRAMING, viewport: { width: 1024, height: 1100 } };
  expect(getStageTransform({ ...DEFAULT_CAMERA, zoom: 3 }, framing).scale).toBe(1);
});

test.each([
  [0.4, 1],
  [2, 2],
  [5, 3],
])('zoomCamera turns a targetZoom of %d into %d', (targetZoom, expectedZoom) => {
  expect(zoomCamera(DEFAULT_CAMERA, FRAMING, targetZoom, VIEWPORT_CENTER).zoom).toBe(expectedZoom);
});

test('zoomCamera keeps the content under the focal point in place', () => {
  const camera = zoomCamera(DEFAULT_CAMERA, FRAMING, 2, { x: 100, y: 50 });
  expect(projectPoint({ x: 400, y: 200 }, camera)).toEqual({ x: 100, y: 50 });
});

test('zooming all the way out centers the content again', () => {
  const zoomedCamera = zoomCamera(DEFAULT_CAMERA, FRAMING, 3, { x: 10, y: 10 });
  const camera = zoomCamera(zoomedCamera, FRAMING, 1, { x: 290, y: 440 });
  expect(getStageTransform(camera, FRAMING)).toEqual({ scale: 0.25, x: 0, y: 0 });
});

test('panCamera moves the content as far as the finger', () => {
  const camera = panCamera({ ...DEFAULT_CAMERA, zoom: 2 }, FRAMING, 30, -20);
  expect(projectPoint({ x: 600, y: 900 }, camera)).toEqual({ x: 180, y: 205 });
});

test('panCamera stops at the edge of the content', () => {
  const camera = panCamera({ ...DEFAULT_CAMERA, zoom: 2 }, FRAMING, 5000, 5000);
  expect(projectPoint({ x: 0, y: 0 }, camera)).toEqual({ x: 0, y: 0 });
});

test('focusCamera centers a small part at the largest zoom', () => {
  const camera = focusCamera({ x: 650, y: 450, width: 100, height: 100 }, FRAMING);
  expect(camera.zoom).toBe(3);
  expect(projectPoint({ x: 700, y: 500 }, camera)).toEqual(VIEWPORT_CENTER);
});

test('focusCamera does not enlarge a part that already fills the viewport', () => {
  expect(focusCamera({ x: 400, y: 200, width: 400, height: 1550 }, FRAMING).zoom).toBe(1);
});
