import { fakeTimer } from '../../../../dev/fakeTimer';
import { getAgent, getCompatibility, getModel, getScenario } from '../../../../src/modules/catalog/catalog';
import { createRunController } from '../../../../src/modules/simulation/createRunController';
import { createRunState } from '../../../../src/modules/simulation/simulation';

jest.useFakeTimers();

const BASE_POINT = { x: 0, y: 0 };
const getSweepPoint = () => ({ x: 0.55 * Math.sin(Date.now() / 250), y: 0 });

function startController({ mode = 'guided', modelId = 'water9l', getAimPoint = () => BASE_POINT } = {}) {
  const scenario = getScenario('officeSmall1');
  const model = getModel(modelId);
  const agent = getAgent(model.agentId);
  const compatibility = getCompatibility(agent.id, scenario.classCode);
  const initialRunState = createRunState({ scenario, model, agent, compatibility, mode });
  const controller = createRunController({ initialRunState, timer: fakeTimer, getAimPoint });
  controller.startRun();
  return controller;
}

function startDischarging(options) {
  const controller = startController(options);
  controller.pullPin();
  controller.setSqueezing('touch', true);
  return controller;
}

afterEach(() => jest.clearAllTimers());

describe('the clock', () => {
  test('waits for the pin in Guided mode', () => {
    const controller = startController({ mode: 'guided' });
    jest.advanceTimersByTime(1000);
    expect(controller.getRunState().elapsedTickCount).toBe(0);
  });

  test.each(['free', 'assessment'])('starts at once in %s mode', (mode) => {
    const controller = startController({ mode });
    jest.advanceTimersByTime(1000);
    expect(controller.getRunState().elapsedTickCount).toBe(10);
  });

  test('does not count the time of a pause', () => {
    const controller = startController({ mode: 'free' });
    controller.pauseRun();
    jest.advanceTimersByTime(5000);
    controller.startRun();
    jest.advanceTimersByTime(300);
    expect(controller.getRunState().elapsedTickCount).toBe(3);
  });

  test('stops when the run ends', () => {
    startController({ mode: 'free' }).withdrawFromRun();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('the lever', () => {
  test('does not move in Assessment while the pin is in', () => {
    const controller = startController({ mode: 'assessment' });
    controller.setSqueezing('touch', true);
    expect(controller.getSnapshot().isSqueezing).toBe(false);
  });

  test('discharges for one tick when it is tapped between two ticks', () => {
    const controller = startDischarging();
    controller.setSqueezing('touch', false);
    jest.advanceTimersByTime(1000);
    expect(controller.getRunState().dischargeTickCount).toBe(1);
  });

  test('stays down under a finger when a tracked hand lets go', () => {
    const controller = startDischarging();
    controller.setSqueezing('hand', true);
    controller.setSqueezing('hand', false);
    expect(controller.getSnapshot().isSqueezing).toBe(true);
  });

  test('is released by a second toggle of the latch', () => {
    const controller = startController({ mode: 'free' });
    controller.toggleSqueezeLatch();
    controller.toggleSqueezeLatch();
    expect(controller.getSnapshot().isSqueezing).toBe(false);
  });

  test('ignores a squeeze during a pause', () => {
    const controller = startDischarging();
    controller.pauseRun();
    controller.setSqueezing('touch', true);
    controller.startRun();
    expect(controller.getSnapshot().isSqueezing).toBe(false);
  });
});

describe('the Guided prompt', () => {
  function getPromptAfter(durationMs, options) {
    const controller = startDischarging(options);
    jest.advanceTimersByTime(durationMs);
    return controller.getSnapshot().promptId;
  }

  test.each([
    ['aimLower', { x: 0, y: 0.6 }],
    ['aimHigher', { x: 0, y: -0.5 }],
    ['aimAtFire', { x: 1, y: 0 }],
    ['aimAtFire', null],
    ['sweep', BASE_POINT],
  ])('is %s while discharging at %j', (expectedPromptId, aimPoint) => {
    expect(getPromptAfter(1000, { getAimPoint: () => aimPoint })).toBe(expectedPromptId);
  });

  test('is keepSweeping during a full sweep', () => {
    expect(getPromptAfter(2000, { getAimPoint: getSweepPoint })).toBe('keepSweeping');
  });

  test('is timeToLeave after 5 s of discharge with no progress', () => {
    expect(getPromptAfter(5000)).toBe('timeToLeave');
  });

  test('is timeToLeave once an untouched fire has grown to 65', () => {
    const controller = startController();
    controller.pullPin();
    jest.advanceTimersByTime(33500);
    expect(controller.getSnapshot().promptId).toBe('timeToLeave');
  });

  test('is chargeLow when a fifth of the charge is left and the fire is shrinking', () => {
    const getNarrowSweepPoint = () => ({ x: getSweepPoint().x * 0.25, y: 0 });
    expect(getPromptAfter(11500, { modelId: 'abc10lb', getAimPoint: getNarrowSweepPoint })).toBe('chargeLow');
  });
});

test('the debrief trace has one entry per tick', () => {
  const controller = startDischarging();
  jest.advanceTimersByTime(200);
  expect(controller.getDebriefTrace()).toEqual([
    { intensity: expect.closeTo(32.1), isDischarging: true, aimPoint: BASE_POINT },
    { intensity: expect.closeTo(32.2), isDischarging: true, aimPoint: BASE_POINT },
  ]);
});
