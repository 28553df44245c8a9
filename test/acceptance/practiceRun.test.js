import { fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AccessibilityInfo } from 'react-native';
import { pressAndroidBack, setAppState } from '../support/deviceEvents';
import {
  activateControl,
  answerDecisions,
  chooseModel,
  dragAim,
  prepareRun,
  pressSqueeze,
  releaseSqueeze,
  startRun,
  sweepUntilResult,
  waitForResult,
} from '../support/practiceDriver';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { getStoredAttempts } from '../support/storedValues';

const OFFICE_WATER = { scenarioId: 'officeSmall1', modelId: 'water9l' };

async function renderRun(mode, renderOptions) {
  const services = await renderApp(renderOptions);
  await startRun({ mode, ...OFFICE_WATER });
  return services;
}

async function renderDischargingRun(mode, renderOptions) {
  const services = await renderRun(mode, renderOptions);
  await pressControl('Pull the pin');
  await pressSqueeze();
  await advanceTime(1000);
  return services;
}

describe('before the clock starts', () => {
  test('a first run explains the controls and offers one-finger control', async () => {
    await renderApp({ settings: { hasSeenControls: false } });
    await prepareRun({ mode: 'assessment', ...OFFICE_WATER });
    expect(screen.getByText('Drag anywhere to aim and sweep.')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'One-finger control' })).toBeOnTheScreen();
  });

  test('Guided gives the specialist steps for metal powder', async () => {
    await renderApp();
    await prepareRun({ mode: 'guided', scenarioId: 'shopSmall1', modelId: 'dryPowder30lb' });
    expect(screen.getByText(/PASS does not apply/)).toBeOnTheScreen();
  });

  test('the run cannot start while images are loading', async () => {
    await renderApp({ services: { images: { loadImages: () => new Promise(() => {}), releaseImages() {} } } });
    await prepareRun({ mode: 'free', ...OFFICE_WATER });
    expect(screen.getByRole('button', { name: 'Preparing the scene…' })).toBeDisabled();
  });

  test('a failed image load can be retried', async () => {
    const { images } = await renderApp();
    images.loadImages.mockRejectedValueOnce(new Error('Decoding failed'));
    await prepareRun({ mode: 'free', ...OFFICE_WATER });
    await pressControl('Try again');
    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });
});

describe('controls', () => {
  test('releasing the squeeze stops the discharge', async () => {
    await renderDischargingRun('free');
    await releaseSqueeze();
    await advanceTime(2000);
    expect(screen.getByText('24 s')).toBeOnTheScreen();
  });

  test('one-finger control keeps discharging after the finger lifts', async () => {
    await renderDischargingRun('assessment', { settings: { oneFingerControl: true } });
    await releaseSqueeze();
    await advanceTime(2000);
    expect(screen.getByText('22 s')).toBeOnTheScreen();
  });

  test('dragging down from the flames reaches the base', async () => {
    await renderRun('guided');
    await pressControl('Pull the pin');
    await dragAim(0, 95);
    await advanceTime(500);
    expect(screen.getByText('Squeeze the lever')).toBeOnTheScreen();
  });

  test.each(['free', 'assessment'])('%s mode shows no prompt', async (mode) => {
    await renderDischargingRun(mode);
    expect(screen.queryByText(/Too high/)).toBeNull();
  });

  test('Guided coaches an aim that is too high', async () => {
    await renderDischargingRun('guided');
    expect(screen.getByText('Too high. Aim at the base')).toBeOnTheScreen();
  });

  test('pulling the pin gives haptic feedback', async () => {
    const { haptics } = await renderRun('free');
    await pressControl('Pull the pin');
    expect(haptics.triggerFeedback).toHaveBeenCalledWith('heavy');
  });

  test('no haptic feedback is given while the setting is off', async () => {
    const { haptics } = await renderDischargingRun('free', { settings: { haptics: false } });
    expect(haptics.triggerFeedback).not.toHaveBeenCalled();
  });

  test('the state is spoken every five seconds', async () => {
    await renderRun('assessment');
    await advanceTime(5000);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Fire 37 percent. Charge 25 s.');
  });

  test('a wet chemical run ends with the advice to empty the unit', async () => {
    await renderApp();
    await startRun({ mode: 'free', scenarioId: 'kitchenSmall1', modelId: 'wetChemical6l' });
    await sweepUntilResult();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'The flames are out. Empty the unit, then back away.',
    );
  });

  test('"Get out" ends the run as not extinguished', async () => {
    const services = await renderDischargingRun('free');
    await pressControl('Get out');
    await waitForResult();
    expect(getStoredAttempts(services)).toMatchObject([{ outcome: 'notExtinguished', endReason: 'learnerLeft' }]);
  });
});

describe('interruptions', () => {
  test('backgrounding stops the clock until the learner resumes', async () => {
    await renderDischargingRun('free');
    await setAppState('background');
    await setAppState('active');
    await advanceTime(3000);
    expect(screen.getByRole('timer', { name: '1 second elapsed' })).toBeOnTheScreen();
  });

  test('backgrounding mid-squeeze releases the lever', async () => {
    await renderDischargingRun('free');
    await setAppState('background');
    await setAppState('active');
    await pressControl('Resume');
    await advanceTime(2000);
    expect(screen.getByText('24 s')).toBeOnTheScreen();
  });

  test('declining to quit after Android back leaves the run paused', async () => {
    await renderDischargingRun('free');
    await pressAndroidBack();
    await pressControl('Keep practicing');
    expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
  });

  test('quitting returns Home and saves nothing', async () => {
    const services = await renderDischargingRun('free');
    await pressAndroidBack();
    await pressControl('Quit');
    expect(screen.getByRole('tab', { name: 'Practice' })).toBeSelected();
    expect(getStoredAttempts(services)).toEqual([]);
  });

  test('quitting releases every image that the run loaded', async () => {
    const { images } = await renderRun('free');
    await pressAndroidBack();
    await pressControl('Quit');
    expect(images.releaseImages.mock.calls.flat(2)).toHaveLength(images.loadImages.mock.calls.flat(2).length);
  });

  test('a double tap on "Get out" saves one attempt', async () => {
    const services = await renderRun('free');
    const button = screen.getByRole('button', { name: 'Get out' });
    fireEvent.press(button);
    fireEvent.press(button);
    await waitForResult();
    expect(getStoredAttempts(services)).toHaveLength(1);
  });
});

describe('Retry', () => {
  async function renderRetriedRun() {
    const services = await renderDischargingRun('free');
    await pressControl('Get out');
    await waitForResult();
    await advanceTime(1000);
    await pressControl('Retry');
    await answerDecisions();
    await chooseModel(OFFICE_WATER.modelId);
    await pressControl('Start');
    return services;
  }

  test('starts with the pin in, a full charge and the first intensity', async () => {
    await renderRetriedRun();
    expect(screen.getByRole('button', { name: 'Pull the pin' })).toBeOnTheScreen();
    expect(screen.getByText('25 s')).toBeOnTheScreen();
    expect(screen.getByText('32%')).toBeOnTheScreen();
  });

  test('saves each run once', async () => {
    const services = await renderRetriedRun();
    await pressControl('Get out');
    await waitForResult();
    expect(getStoredAttempts(services).map((attempt) => attempt.factors.timeSec)).toEqual([0, 1]);
  });
});

describe('render count', () => {
  const onRender = jest.fn();
  const wrapper = ({ children }) => (
    <Profiler id="app" onRender={onRender}>
      {children}
    </Profiler>
  );

  test('dragging causes no render', async () => {
    await renderRun('guided', { wrapper });
    onRender.mockClear();
    for (let frameIndex = 0; frameIndex < 30; frameIndex++) {
      await dragAim(2, 4);
    }
    expect(onRender).not.toHaveBeenCalled();
  });

  test('ticks cause at most two renders a second', async () => {
    await renderDischargingRun('assessment', { wrapper });
    await activateControl('Aim at the base');
    await activateControl('Start sweeping');
    onRender.mockClear();
    // One tick per act(), so that React cannot batch the renders of several ticks.
    for (let tickIndex = 0; tickIndex < 40; tickIndex++) {
      await advanceTime(100);
    }
    expect(onRender.mock.calls.length).toBeLessThanOrEqual(8);
  });
});
