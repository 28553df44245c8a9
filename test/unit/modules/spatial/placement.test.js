import * as fc from 'fast-check';
import {
  canPlaceFire,
  getCameraView,
  getInterruptionType,
  INITIAL_PLACEMENT_STATE,
  reducePlacementState,
} from '../../../../src/modules/spatial/placement';

const createLoaded = (permissionStatus, isArNoticeRequired = false) => ({
  type: 'loaded',
  permissionStatus,
  isArNoticeRequired,
});
const createTrackingChange = (trackingState) => ({ type: 'trackingChanged', trackingState, trackingReason: null });
const SURFACE_FOUND = { type: 'surfaceChanged', hasSurface: true };
const SURFACE_REMOVED = { type: 'surfaceChanged', hasSurface: false };
const POSE_STALLED = { type: 'poseStallChanged', isPoseStalled: true };
const TRACKING_LOST = createTrackingChange('lost');
const TRACKING_RESTORED = createTrackingChange('tracking');

const toEvent = (event) => (typeof event === 'string' ? { type: event } : event);

/** Each of `events` is an event or, where it has no other field, its type. */
function applyEvents(state, ...events) {
  return events.map(toEvent).reduce(reducePlacementState, state);
}

const requesting = applyEvents(INITIAL_PLACEMENT_STATE, createLoaded('undetermined'), 'permissionRequested');
const clearSpace = applyEvents(INITIAL_PLACEMENT_STATE, createLoaded('granted'));
const scanning = applyEvents(clearSpace, 'spaceCleared', 'previewStopped');
const timedOut = applyEvents(scanning, 'scanTimedOut');
const placing = applyEvents(scanning, TRACKING_RESTORED, SURFACE_FOUND);
const positioning = applyEvents(placing, 'anchorPlaced');
const running = applyEvents(positioning, 'runStarted');

describe('camera access', () => {
  test.each([
    ['undetermined', 'permissionExplanation'],
    ['denied', 'permissionDenied'],
    ['granted', 'clearSpace'],
  ])('a permission that is %s starts at %s', (permissionStatus, expectedStep) => {
    expect(applyEvents(INITIAL_PLACEMENT_STATE, createLoaded(permissionStatus)).step).toBe(expectedStep);
  });

  test('a refused request leads to the denied step', () => {
    expect(applyEvents(requesting, 'permissionDenied').step).toBe('permissionDenied');
  });

  test('a permission granted after a refusal continues the set-up', () => {
    expect(applyEvents(requesting, 'permissionDenied', 'permissionGranted').step).toBe('clearSpace');
  });

  test('a required notice comes before the camera opens', () => {
    const state = applyEvents(INITIAL_PLACEMENT_STATE, createLoaded('denied', true), 'permissionGranted');
    expect([state.step, getCameraView(state)]).toEqual(['arNotice', null]);
  });

  test('the preview stays mounted until it has stopped', () => {
    expect(getCameraView(applyEvents(clearSpace, 'spaceCleared'))).toBe('preview');
  });

  test('a preview that stops in the background does not start tracking', () => {
    expect(applyEvents(clearSpace, 'previewStopped')).toBe(clearSpace);
  });
});

describe('the surface search', () => {
  test('the fire cannot be placed before a surface is found', () => {
    expect([scanning, placing].map(canPlaceFire)).toEqual([false, true]);
  });

  test('a retry after the timeout scans again', () => {
    expect(applyEvents(timedOut, 'scanRetried').step).toBe('scanning');
  });

  test('a surface found after the timeout needs no retry', () => {
    expect(applyEvents(timedOut, SURFACE_FOUND).step).toBe('placing');
  });

  test('a late timeout is ignored', () => {
    expect(applyEvents(placing, 'scanTimedOut')).toBe(placing);
  });

  test('losing the only surface scans again', () => {
    expect(applyEvents(placing, SURFACE_REMOVED).step).toBe('scanning');
  });

  test('losing the surface keeps a placed fire', () => {
    expect(applyEvents(positioning, SURFACE_REMOVED)).toMatchObject({ step: 'positioning', hasAnchor: true });
  });
});

describe('placement', () => {
  test('a miss keeps a placed fire', () => {
    expect(applyEvents(positioning, 'placementMissed')).toMatchObject({
      step: 'positioning',
      hasPlacementMissed: true,
    });
  });

  test('a hit clears an earlier miss', () => {
    expect(applyEvents(placing, 'placementMissed', 'anchorPlaced').hasPlacementMissed).toBe(false);
  });

  test('the fire can be moved only until the run starts', () => {
    expect([positioning, running].map(canPlaceFire)).toEqual([true, false]);
  });

  test('the run cannot start while tracking is lost', () => {
    expect(applyEvents(positioning, TRACKING_LOST, 'runStarted').step).toBe('positioning');
  });

  test('a loss during set-up does not pause the run that follows', () => {
    expect(getInterruptionType(applyEvents(positioning, TRACKING_LOST, TRACKING_RESTORED, 'runStarted'))).toBeNull();
  });

  test('a retry after a camera failure starts again with no anchor', () => {
    expect(applyEvents(positioning, 'cameraFailed', 'cameraRetried')).toEqual(INITIAL_PLACEMENT_STATE);
  });
});

describe('the interruption of a run', () => {
  test.each([
    ['limited tracking', [createTrackingChange('limited')], null],
    ['lost tracking', [TRACKING_LOST], 'trackingLost'],
    ['stalled poses', [POSE_STALLED], 'trackingLost'],
    ['the return of tracking', [TRACKING_LOST, TRACKING_RESTORED], 'trackingRestored'],
    ['the return of tracking without poses', [TRACKING_LOST, POSE_STALLED, TRACKING_RESTORED], 'trackingLost'],
    ['resuming', [TRACKING_LOST, TRACKING_RESTORED, 'runResumed'], null],
    ['resuming while tracking is lost', [TRACKING_LOST, 'runResumed'], 'trackingLost'],
    ['a camera failure', ['cameraFailed'], 'cameraFailed'],
    ['resuming after a camera failure', ['cameraFailed', TRACKING_RESTORED, 'runResumed'], 'cameraFailed'],
  ])('after %s', (_, events, expectedType) => {
    expect(getInterruptionType(applyEvents(running, ...events))).toBe(expectedType);
  });
});

test('no sequence of events leaves a run or removes its anchor', () => {
  const anyEvent = fc.constantFrom(
    ...[createLoaded('granted'), SURFACE_FOUND, SURFACE_REMOVED, POSE_STALLED, TRACKING_LOST, TRACKING_RESTORED],
    ...['permissionGranted', 'permissionDenied', 'previewStopped', 'scanTimedOut', 'scanRetried', 'anchorPlaced'],
    ...['placementMissed', 'runStarted', 'runResumed', 'cameraFailed', 'cameraRetried'],
  );
  fc.assert(
    fc.property(fc.array(anyEvent), (events) => {
      expect(applyEvents(running, ...events)).toMatchObject({ step: 'running', hasAnchor: true });
    }),
    { seed: 7 },
  );
});

test('an unknown event throws', () => {
  expect(() => applyEvents(running, 'unknownType')).toThrow('Unknown event.type "unknownType"');
});
