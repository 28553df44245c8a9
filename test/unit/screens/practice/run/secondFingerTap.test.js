import { act, render } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { makeMutable } from 'react-native-reanimated';
import { getAgent, getCompatibility, getModel, getScenario } from '../../../../../src/modules/catalog/catalog';
import { createRunController } from '../../../../../src/modules/simulation/createRunController';
import { createRunState } from '../../../../../src/modules/simulation/simulation';
import { PinControl } from '../../../../../src/screens/practice/run/PinControl';
import { StatusRows } from '../../../../../src/screens/practice/run/StatusRows';
import { EnglishProvider } from '../../../../support/EnglishProvider';

const STOPPED_TIMER = { startInterval: () => () => {}, getMonotonicTimeMs: () => 0 };

function renderRunControls() {
  const initialRunState = createRunState({
    scenario: getScenario('officeSmall1'),
    model: getModel('water9l'),
    agent: getAgent('water'),
    compatibility: getCompatibility('water', 'A'),
    mode: 'free',
  });
  const controller = createRunController({ initialRunState, timer: STOPPED_TIMER, getAimPoint: () => null });
  controller.startRun();
  render(
    <EnglishProvider>
      <StatusRows run={{ controller, values: { intensity: makeMutable(0) } }} status="running" />
      <PinControl controller={controller} isEnabled />
    </EnglishProvider>,
  );
  return controller;
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ['pull-tap', { isPinPulled: true }],
  ['pause-tap', { status: 'paused' }],
  ['get-out-tap', { status: 'ended', runState: { endReason: 'learnerLeft' } }],
])('the gesture %s acts on the run with no press event', async (testId, expectedSnapshot) => {
  const controller = renderRunControls();
  await act(async () => fireGestureHandler(getByGestureTestId(testId)));
  expect(controller.getSnapshot()).toMatchObject(expectedSnapshot);
});
