// The panel beside the desktop preview that drives the fake spatial session. It is no part of the app's bundle.

const STEP_METERS = 0.25;
const TURN_DEGREES = 10;

// Each option is a change to the fake's state. The first option of a select is the fake's default.
const STATE_CHANGES_BY_SELECT_LABEL = {
  Device: {
    iPhone: { isWorldTrackingSupported: true, isHandTrackingSupported: true, isGoogleArService: false },
    Android: { isWorldTrackingSupported: true, isHandTrackingSupported: false, isGoogleArService: true },
    Unsupported: { isWorldTrackingSupported: false, isHandTrackingSupported: false, isGoogleArService: false },
  },
  Permission: {
    'Ask, allow': { permissionStatus: 'undetermined', permissionResponse: 'granted' },
    'Ask, deny': { permissionStatus: 'undetermined', permissionResponse: 'denied' },
    Granted: { permissionStatus: 'granted' },
    Denied: { permissionStatus: 'denied' },
  },
  Surface: {
    'After 1.5 s': { surfaceDelayMs: 1500 },
    'After 20 s': { surfaceDelayMs: 20000 },
    Never: { surfaceDelayMs: null },
  },
  Tracking: {
    Normal: { trackingState: 'tracking', trackingReason: null },
    Limited: { trackingState: 'limited', trackingReason: 'excessiveMotion' },
    Lost: { trackingState: 'lost', trackingReason: 'relocalizing' },
  },
  Camera: {
    Working: { cameraErrorCode: null, isCameraFrozen: false },
    Frozen: { cameraErrorCode: null, isCameraFrozen: true },
    Error: { cameraErrorCode: 'cameraUnavailable' },
  },
};

const MOVEMENT_BY_BUTTON_LABEL = {
  'Step forward': { forwardMeters: STEP_METERS },
  'Step back': { forwardMeters: -STEP_METERS },
  'Step left': { rightMeters: -STEP_METERS },
  'Step right': { rightMeters: STEP_METERS },
  'Turn left': { yawDegrees: TURN_DEGREES },
  'Turn right': { yawDegrees: -TURN_DEGREES },
  'Tilt up': { pitchDegrees: TURN_DEGREES },
  'Tilt down': { pitchDegrees: -TURN_DEGREES },
};

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

function createSelect(optionLabels, onchange) {
  return createElement('select', { onchange }, ...optionLabels.map((label) => createElement('option', {}, label)));
}

function labelControl(label, control) {
  control.ariaLabel = label;
  return createElement('label', {}, label, control);
}

function createStateControls() {
  return Object.entries(STATE_CHANGES_BY_SELECT_LABEL).map(([label, changesByOption]) => {
    const applyOption = (event) => globalThis.fakeSpatialSession.setState(changesByOption[event.target.value]);
    return labelControl(label, createSelect(Object.keys(changesByOption), applyOption));
  });
}

function createHandControls() {
  const sliderProperties = { type: 'range', min: 0, max: 1, step: 0.005, value: 0.5, oninput: applyHand };
  const gestureSelect = createSelect(['Absent', 'Open', 'Pinching'], applyHand);
  const xSlider = createElement('input', sliderProperties);
  const ySlider = createElement('input', sliderProperties);

  function applyHand() {
    const hand = { x: xSlider.valueAsNumber, y: ySlider.valueAsNumber, isPinching: gestureSelect.value === 'Pinching' };
    globalThis.fakeSpatialSession.setState({ hand: gestureSelect.value === 'Absent' ? null : hand });
  }

  return [labelControl('Hand', gestureSelect), labelControl('Palm x', xSlider), labelControl('Palm y', ySlider)];
}

function createMovementButtons() {
  return Object.entries(MOVEMENT_BY_BUTTON_LABEL).map(([label, movement]) =>
    createElement('button', { onclick: () => globalThis.fakeSpatialSession.moveCamera(movement) }, label),
  );
}

document.body.append(
  createElement(
    'details',
    { id: 'spatialControls' },
    createElement('summary', {}, 'Fake spatial session'),
    ...createStateControls(),
    ...createHandControls(),
    ...createMovementButtons(),
  ),
);
