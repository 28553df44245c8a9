import { Gesture } from 'react-native-gesture-handler';
import { withDecay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DEFAULT_CAMERA, panCamera, zoomCamera } from './camera';
import { findNearestPartId } from './hotspots';
import { CAMERA_TIMING } from './timing';

export const DRAG_POINTS_PER_FRAME = 8;

const TURN_DECELERATION = 0.996;
const DOUBLE_TAP_ZOOM = 2.5;
const DOUBLE_TAP_MAX_DELAY_MS = 240;
const MAX_TAP_DISTANCE = 12;
// Below this zoom the model does not look enlarged, so a drag still turns it.
const MIN_PAN_ZOOM = 1.2;

function isZoomedIn(camera) {
  'worklet';
  return camera.get().zoom >= MIN_PAN_ZOOM;
}

function createDrag({ rotation, explodeProgress, camera, framing }, isExploded) {
  const canTurn = () => {
    'worklet';
    return !isExploded && explodeProgress.get() === 0 && !isZoomedIn(camera);
  };
  return Gesture.Pan()
    .withTestId('stage-drag')
    .averageTouches(true)
    .onBegin(() => {
      if (canTurn()) {
        // Setting a plain value stops the momentum of the previous drag.
        rotation.set(rotation.get());
      }
    })
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      if (isZoomedIn(camera)) {
        camera.set(panCamera(camera.get(), framing.get(), changeX, changeY));
      } else if (canTurn() && numberOfPointers === 1) {
        rotation.set(rotation.get() + changeX / DRAG_POINTS_PER_FRAME);
      }
    })
    .onEnd(({ velocityX }) => {
      if (canTurn()) {
        rotation.set(withDecay({ velocity: velocityX / DRAG_POINTS_PER_FRAME, deceleration: TURN_DECELERATION }));
      }
    });
}

function createPinch({ camera, framing, pinchCenter }) {
  // The center comes from the touches, whose coordinates are relative to the stage on every platform.
  // focalX and focalY are relative to the window in gesture-handler 2.32's browser implementation.
  const trackCenter = ({ allTouches }) => {
    'worklet';
    if (allTouches.length === 2) {
      const [first, second] = allTouches;
      pinchCenter.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
    }
  };
  return Gesture.Pinch()
    .onTouchesDown(trackCenter)
    .onTouchesMove(trackCenter)
    .onChange(({ scaleChange }) => {
      camera.set(zoomCamera(camera.get(), framing.get(), camera.get().zoom * scaleChange, pinchCenter.get()));
    });
}

function createDoubleTap({ camera, framing }) {
  return Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MAX_DELAY_MS)
    .maxDistance(2 * MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const target = isZoomedIn(camera)
        ? DEFAULT_CAMERA
        : zoomCamera(camera.get(), framing.get(), DOUBLE_TAP_ZOOM, { x, y });
      camera.set(withTiming(target, CAMERA_TIMING));
    });
}

function createTap({ frameIndex, explodeProgress, transform }, geometries, onTap) {
  return Gesture.Tap()
    .withTestId('stage-tap')
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const pose = { frameIndex: frameIndex.get(), explodeProgress: explodeProgress.get(), transform: transform.get() };
      scheduleOnRN(onTap, findNearestPartId(geometries, { x, y }, pose));
    });
}

/** `onTap` receives the id of the tapped part, or null for the background. */
export function createStageGesture({ stage, geometries, isExploded, onTap }) {
  return Gesture.Race(
    Gesture.Simultaneous(createDrag(stage, isExploded), createPinch(stage)),
    Gesture.Exclusive(createDoubleTap(stage), createTap(stage, geometries, onTap)),
  );
}
