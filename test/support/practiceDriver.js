// Drives the practice flow of the app that renderApp() rendered, in English.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAgent, getModel, getScenario } from '../../src/modules/catalog/catalog';
import { advanceTime, pressControl } from './renderApp';

const STEP_DELAY_MS = 400;
const MAX_RUN_SECONDS = 65;
const MODE_CARD_NAMES = { guided: /Guided/, free: /^Free/, assessment: /^Assessment/ };

/** Presses an answer of the decision phase, once its double-tap window has passed. */
export async function pressAnswer(name) {
  await advanceTime(STEP_DELAY_MS);
  await pressControl(name);
}

async function continueIfOffered() {
  if (screen.queryByRole('button', { name: 'Continue' })) {
    await pressAnswer('Continue');
  }
}

export async function openSetup(mode) {
  await pressControl('Practice', 'tab');
  await pressControl(MODE_CARD_NAMES[mode]);
}

/** Goes from Home to the first decision. */
export async function beginPractice({ mode, scenarioId, environment = 'screen' }) {
  const scenario = getScenario(scenarioId);
  await openSetup(mode);
  await pressControl('I’ll choose', 'radio');
  await pressControl(`Class ${scenario.classCode}`, 'radio');
  await pressControl(scenario.size === 'incipient' ? 'Just started' : 'Developing', 'radio');
  await pressControl(scenario.title.en, 'radio');
  if (environment === 'spatial') {
    await pressControl('Spatial', 'radio');
  }
  await pressControl('Begin');
}

export async function answerDecisions({ alarm = true, exitChecked = true, intervened = true } = {}) {
  await pressAnswer(alarm ? 'Raise the alarm' : 'Skip the alarm');
  await continueIfOffered();
  await pressAnswer(exitChecked ? 'Check your exit' : 'Skip the check');
  await continueIfOffered();
  await pressAnswer(intervened ? 'Use an extinguisher' : 'Get out');
  await continueIfOffered();
}

export async function chooseModel(modelId) {
  const agentName = getAgent(getModel(modelId).agentId).name.en;
  await pressAnswer(new RegExp(`^${agentName}\\.`));
  await continueIfOffered();
}

/** Goes from Home to the briefing, or to spatial set-up. */
export async function prepareRun({ modelId, decisions, ...setup }) {
  await beginPractice(setup);
  await answerDecisions(decisions);
  await chooseModel(modelId);
}

/** Goes from Home to a started on-screen run. */
export async function startRun(options) {
  await prepareRun(options);
  await pressControl('Start');
}

/** Activates a control as a screen reader does. */
export async function activateControl(name) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  await advanceTime(0);
}

// fireGestureHandler always completes a gesture, so a finger that stays down is simulated through its callbacks.

export async function pressSqueeze() {
  await act(async () => getByGestureTestId('squeeze').handlers.onBegin());
}

export async function releaseSqueeze() {
  await act(async () => getByGestureTestId('squeeze').handlers.onFinalize());
}

/** Moves the aiming finger by `changeX` and `changeY` points, and lets one frame pass. */
export async function dragAim(changeX, changeY) {
  await act(async () => getByGestureTestId('aim').handlers.onChange({ changeX, changeY }));
  await advanceTime(20);
}

/** Resolves once Result is open and the attempt's write, which Result does not wait for, has settled. */
export async function waitForResult() {
  await advanceTime(0);
  for (let second = 0; second < MAX_RUN_SECONDS && !screen.queryByRole('button', { name: 'Done' }); second++) {
    await advanceTime(1000);
  }
  screen.getByRole('button', { name: 'Done' });
}

/** In a started run: pulls the pin, and sweeps the base with the lever down until Result opens. */
export async function sweepUntilResult() {
  await pressControl('Pull the pin');
  await activateControl('Aim at the base');
  await activateControl('Start sweeping');
  await pressSqueeze();
  await waitForResult();
}
