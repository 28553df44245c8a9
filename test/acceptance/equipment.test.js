import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { getAgent, getModel } from '../../src/modules/catalog/catalog';
import { DRAG_POINTS_PER_FRAME } from '../../src/screens/equipment/viewer/createStageGesture';
import { advanceTime, pressControl, relaunchApp, renderApp } from '../support/renderApp';

// Jest loads the sheet's CommonJS build, which has no worklets. The Playwright tests cover the real sheet.
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

const SETTLE_DURATION_MS = 1500;
const FRAME_DURATION_MS = 20;
const ALL_FRAME_INDICES = [...Array(36).keys()];

async function finishLoading(frameIndices) {
  for (const frameIndex of frameIndices) {
    const [image] = screen.getByTestId(`frame-${frameIndex}`).children;
    fireEvent(image, 'load');
    fireEvent(image, 'loadEnd');
  }
  await advanceTime(FRAME_DURATION_MS);
}

async function navigateToViewer(modelName, loadedFrameIndices = ALL_FRAME_INDICES) {
  await pressControl('Equipment', 'tab');
  await pressControl(new RegExp(`^${modelName}`));
  fireEvent(screen.getByTestId('viewer-workspace'), 'layout', { nativeEvent: { layout: { width: 390, height: 560 } } });
  await finishLoading(loadedFrameIndices);
  await advanceTime(SETTLE_DURATION_MS);
}

async function openViewer(modelName, loadedFrameIndices) {
  await renderApp();
  await navigateToViewer(modelName, loadedFrameIndices);
}

async function fireGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(FRAME_DURATION_MS);
}

function dragModel(frameCount, velocityX = 0) {
  return fireGesture('stage-drag', [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: 0 },
    { translationX: frameCount * DRAG_POINTS_PER_FRAME },
    { state: State.END, velocityX },
  ]);
}

function getStyle(testId) {
  const { opacity, transform = [] } = getAnimatedStyle(screen.getByTestId(testId));
  return Object.assign({ opacity }, ...transform);
}

function getVisibleFrameIndices() {
  return screen
    .getAllByTestId(/^frame-/)
    .flatMap((frame, frameIndex) => (getAnimatedStyle(frame).opacity === 1 ? [frameIndex] : []));
}

async function tapHotspot(componentId) {
  const { translateX: x, translateY: y } = getStyle(`hotspot-${componentId}`);
  await fireGesture('stage-tap', [
    { state: State.BEGAN, x, y },
    { state: State.ACTIVE, x, y },
    { state: State.END, x, y },
  ]);
  await advanceTime(SETTLE_DURATION_MS);
}

async function pressAndSettle(name, role) {
  await pressControl(name, role);
  await advanceTime(SETTLE_DURATION_MS);
}

function getSheetHeading(name) {
  return within(screen.getByTestId('part-sheet-header')).getByRole('heading', { name });
}

describe('acceptance check 4', () => {
  test('a drag through a full turn plays all 36 frames, the horn opens its sheet, and Exploded separates the parts', async () => {
    await openViewer('Carbon dioxide');

    const playedFrameIndices = [];
    for (let step = 0; step < 36; step++) {
      playedFrameIndices.push(...getVisibleFrameIndices());
      await dragModel(1);
    }
    expect(playedFrameIndices).toEqual(ALL_FRAME_INDICES);

    await tapHotspot('horn');
    expect(getSheetHeading('Horn')).toBeOnTheScreen();
    expect(screen.getByText(/hold only its grip/)).toBeOnTheScreen();

    await pressAndSettle('Exploded', 'switch');
    expect(getStyle('exploded-layers').opacity).toBe(1);
    expect(getStyle('layer-horn').translateX).toBeLessThan(-20);
    expect(getStyle('layer-lever').translateY).toBeLessThan(-100);
    expect(getStyle('layer-siphonTube').translateX).toBeGreaterThan(100);
  });
});

describe('turning', () => {
  test('only the front frame is mounted until it has loaded', async () => {
    await openViewer('Water', []);
    expect(screen.getAllByTestId(/frame-/)).toHaveLength(1);
  });

  test('a drag during loading shows the nearest loaded frame', async () => {
    await openViewer('Water', [0, 1, 2]);
    await dragModel(6);
    expect(getVisibleFrameIndices()).toEqual([2]);
  });

  test('a flick keeps the model turning after the finger lifts', async () => {
    await openViewer('Water');
    await dragModel(1, 600);
    await advanceTime(SETTLE_DURATION_MS);
    expect(getVisibleFrameIndices()[0]).toBeGreaterThan(5);
  });

  test('only the frame at rest is mounted at zoom resolution', async () => {
    await openViewer('Water');
    await dragModel(5);
    await advanceTime(SETTLE_DURATION_MS);
    expect(screen.getAllByTestId(/^zoom-frame-/).map((frame) => frame.props.testID)).toEqual(['zoom-frame-5']);
  });

  test('the hotspot of the gauge hides when the model faces away', async () => {
    await openViewer('Water');
    expect(getStyle('hotspot-gauge').opacity).toBe(1);
    await dragModel(18);
    expect(getStyle('hotspot-gauge').opacity).toBe(0);
  });
});

describe('parts', () => {
  test('the list turns the model to the part and highlights it', async () => {
    await openViewer('Water');
    await dragModel(18);
    await pressAndSettle('Gauge');
    expect(getVisibleFrameIndices()).toEqual([0]);
    expect(getStyle('outline-gauge').opacity).toBe(1);
  });

  test('Next reaches every part and returns to the first', async () => {
    await openViewer('Foam');
    await pressControl('Pin');
    for (const { name } of getModel('foam9l').components) {
      expect(getSheetHeading(name.en)).toBeOnTheScreen();
      await pressControl('Next part');
    }
    expect(getSheetHeading('Pin')).toBeOnTheScreen();
  });

  test('Previous goes from the first part to the last', async () => {
    await openViewer('Water');
    await pressControl('Pin');
    await pressControl('Previous part');
    expect(getSheetHeading('Siphon tube')).toBeOnTheScreen();
  });

  test('choosing an internal part explodes the model', async () => {
    await openViewer('Water');
    await pressAndSettle('Siphon tube');
    expect(screen.getByRole('switch', { name: 'Exploded' })).toBeChecked();
  });

  test('assembling closes the sheet of an internal part', async () => {
    await openViewer('Water');
    await pressAndSettle('Siphon tube');
    await pressAndSettle('Exploded', 'switch');
    expect(screen.queryByTestId('part-sheet-header')).toBeNull();
  });

  test('the carbon dioxide model says why it has no gauge', async () => {
    await openViewer('Carbon dioxide');
    await pressControl('Why no gauge?');
    expect(screen.getByText(/a gauge would read the same full or nearly empty/)).toBeOnTheScreen();
  });
});

describe('exploded view', () => {
  test('it turns the model to the front', async () => {
    await openViewer('Water');
    await dragModel(12);
    await pressAndSettle('Exploded', 'switch');
    expect(getVisibleFrameIndices()).toEqual([0]);
  });

  test('it reverses from where it is when toggled midway', async () => {
    await openViewer('Water');
    await pressControl('Exploded', 'switch');
    await advanceTime(350);
    const midwayY = getStyle('layer-lever').translateY;
    await pressControl('Exploded', 'switch');
    await advanceTime(200);
    expect(getStyle('layer-lever').translateY).toBeGreaterThan(midwayY);
    expect(getStyle('layer-lever').translateY).toBeLessThan(0);
  });

  test('the valve can be tapped once it has appeared', async () => {
    await openViewer('Water');
    await pressAndSettle('Exploded', 'switch');
    await tapHotspot('valve');
    expect(getSheetHeading('Valve')).toBeOnTheScreen();
  });
});

describe('PASS steps', () => {
  test('the four steps are followed by the precautions of the agent', async () => {
    await openViewer('Carbon dioxide');
    await pressControl('PASS steps');
    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings).toEqual([
      'Carbon dioxide',
      'Pull the pin',
      'Aim at the base',
      'Squeeze the lever',
      'Sweep from side to side',
      'Precautions',
    ]);
    expect(screen.getByText(/can make you pass out/)).toBeOnTheScreen();
  });

  test('the specialist steps replace PASS for the metal powder', async () => {
    await openViewer('Class D metal powder');
    await pressControl('PASS steps');
    expect(screen.getByText('PASS does not apply')).toBeOnTheScreen();
    expect(screen.getByText(getAgent('dryPowder').specialistSteps[0].en)).toBeOnTheScreen();
    expect(screen.queryByText('Sweep from side to side')).toBeNull();
  });
});

test('the Viewer shows the classes, the rating, the real discharge time and the range', async () => {
  await openViewer('Water');
  expect(screen.getByLabelText('Class A')).toBeOnTheScreen();
  expect(screen.getByText(/2-A$/)).toBeOnTheScreen();
  expect(screen.getByText('55 s')).toBeOnTheScreen();
  expect(screen.getByText('30–40 ft (9–12 m)')).toBeOnTheScreen();
});

test('the Viewer links to the agent', async () => {
  await openViewer('Water');
  await pressControl('About this agent');
  expect(screen.getByText(getAgent('water').howItWorks.en)).toBeOnTheScreen();
});

test('a dismissed gesture hint stays hidden after a relaunch', async () => {
  const services = await renderApp({ settings: { hasSeenViewerHint: false } });
  await navigateToViewer('Water');
  await pressControl('Hide the gesture tips');
  await relaunchApp(services);
  await navigateToViewer('Foam');
  expect(screen.queryByText('Drag to turn')).toBeNull();
});
