// The state machine of a spatial run, from the permission check to the run itself. docs/spatial.md lists its steps.

export const SURFACE_DETECTION_TIMEOUT_MS = 15000;

export const INITIAL_PLACEMENT_STATE = {
  step: 'loading',
  isArNoticeRequired: false,
  hasSurface: false,
  hasAnchor: false,
  hasPlacementMissed: false,
  trackingState: 'limited',
  trackingReason: null,
  isPoseStalled: false,
  hasCameraFailed: false,
  /** Set when the run must pause, and kept until the learner resumes. */
  isInterrupted: false,
};

const PREVIEW_STEPS = ['clearSpace', 'releasingPreview'];
const SEARCH_STEPS = ['scanning', 'surfaceTimeout', 'placing'];
const TRACKING_STEPS = [...SEARCH_STEPS, 'positioning', 'running'];

/** Returns which camera view is mounted: 'preview', 'tracking' or null. The two cannot share the camera. */
export function getCameraView({ step }) {
  if (PREVIEW_STEPS.includes(step)) {
    return 'preview';
  }
  return TRACKING_STEPS.includes(step) ? 'tracking' : null;
}

/** Returns whether a tap on a tracked surface places or moves the fire. */
export function canPlaceFire({ step }) {
  return step === 'placing' || step === 'positioning';
}

/** Limited tracking still reports usable poses, so it does not count as lost. */
export function isTrackingLost({ trackingState, isPoseStalled }) {
  return trackingState === 'lost' || isPoseStalled;
}

/** Returns why the run is paused: 'cameraFailed', 'trackingLost' or 'trackingRestored'. Returns null if it is not. */
export function getInterruptionType(state) {
  if (!state.isInterrupted) {
    return null;
  }
  if (state.hasCameraFailed) {
    return 'cameraFailed';
  }
  return isTrackingLost(state) ? 'trackingLost' : 'trackingRestored';
}

/** Moves to `nextStep` only from one of `fromSteps`, which discards a late or repeated event. */
function changeStep(state, fromSteps, nextStep) {
  return fromSteps.includes(state.step) ? { ...state, step: nextStep } : state;
}

function getStepForPermission(permissionStatus, isArNoticeRequired) {
  if (permissionStatus === 'granted') {
    return isArNoticeRequired ? 'arNotice' : 'clearSpace';
  }
  return permissionStatus === 'undetermined' ? 'permissionExplanation' : 'permissionDenied';
}

function applySurfaceChange(state, hasSurface) {
  const nextState = { ...state, hasSurface };
  return hasSurface ? changeStep(nextState, SEARCH_STEPS, 'placing') : changeStep(nextState, ['placing'], 'scanning');
}

function interruptIfLost(state) {
  return state.step === 'running' && isTrackingLost(state) ? { ...state, isInterrupted: true } : state;
}

function applyCameraFailure(state) {
  // A run keeps its step, so that it can continue in the on-screen scene.
  return state.step === 'running'
    ? { ...state, hasCameraFailed: true, isInterrupted: true }
    : { ...INITIAL_PLACEMENT_STATE, step: 'cameraFailed' };
}

/** Returns the state after `event`. An event that does not apply to the current step changes no step. */
export function reducePlacementState(state, event) {
  switch (event.type) {
    case 'loaded':
      return changeStep(
        { ...state, isArNoticeRequired: event.isArNoticeRequired },
        ['loading'],
        getStepForPermission(event.permissionStatus, event.isArNoticeRequired),
      );
    case 'permissionRequested':
      return changeStep(state, ['permissionExplanation'], 'requestingPermission');
    case 'permissionGranted':
      return changeStep(
        state,
        ['requestingPermission', 'permissionDenied'],
        getStepForPermission('granted', state.isArNoticeRequired),
      );
    case 'permissionDenied':
      return changeStep(state, ['requestingPermission'], 'permissionDenied');
    case 'arNoticeAcknowledged':
      return changeStep(state, ['arNotice'], 'clearSpace');
    case 'spaceCleared':
      return changeStep(state, ['clearSpace'], 'releasingPreview');
    case 'previewStopped':
      return changeStep(state, ['releasingPreview'], 'scanning');
    case 'surfaceChanged':
      return applySurfaceChange(state, event.hasSurface);
    case 'scanTimedOut':
      return changeStep(state, ['scanning'], 'surfaceTimeout');
    case 'scanRetried':
      return changeStep(state, ['surfaceTimeout'], 'scanning');
    case 'anchorPlaced':
      return changeStep({ ...state, hasAnchor: true, hasPlacementMissed: false }, SEARCH_STEPS, 'positioning');
    case 'placementMissed':
      return { ...state, hasPlacementMissed: true };
    case 'missNoticeExpired':
      return { ...state, hasPlacementMissed: false };
    case 'runStarted':
      return isTrackingLost(state) ? state : changeStep(state, ['positioning'], 'running');
    case 'trackingChanged':
      return interruptIfLost({ ...state, trackingState: event.trackingState, trackingReason: event.trackingReason });
    case 'poseStallChanged':
      return interruptIfLost({ ...state, isPoseStalled: event.isPoseStalled });
    case 'runResumed':
      return getInterruptionType(state) === 'trackingRestored' ? { ...state, isInterrupted: false } : state;
    case 'cameraFailed':
      return applyCameraFailure(state);
    case 'cameraRetried':
      return changeStep(state, ['cameraFailed'], 'loading');
    default:
      throw new Error(`Unknown event.type "${event.type}"; expected a case of reducePlacementState`);
  }
}
