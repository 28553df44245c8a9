import { fireEvent, screen } from '@testing-library/react-native';
import { pressAndroidBack } from '../support/deviceEvents';
import {
  answerDecisions,
  beginPractice,
  pressSqueeze,
  startRun,
  sweepUntilResult,
  waitForResult,
} from '../support/practiceDriver';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { getStoredAttempts } from '../support/storedValues';

async function withdrawFrom(scenarioId) {
  await beginPractice({ mode: 'free', scenarioId });
  await answerDecisions({ intervened: false });
  await waitForResult();
}

describe('debrief', () => {
  test('describes the aim and the fire over time in words', async () => {
    await renderApp();
    await startRun({ mode: 'assessment', scenarioId: 'officeSmall1', modelId: 'abc10lb' });
    await sweepUntilResult();

    expect(screen.getByLabelText(/^Where you aimed while spraying: (9\d|100)% on the base/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^The fire started at 32%, peaked at \d+% and was at 0%/)).toBeOnTheScreen();
  });

  test('shows the time taken to start', async () => {
    await renderApp();
    await startRun({ mode: 'free', scenarioId: 'kitchenSmall1', modelId: 'water9l' });
    await advanceTime(3000);
    await pressSqueeze();
    await waitForResult();

    expect(screen.getByLabelText('Time to start: 3 s')).toBeOnTheScreen();
  });

  test('says so when nothing was sprayed', async () => {
    await renderApp();
    await startRun({ mode: 'free', scenarioId: 'officeSmall1', modelId: 'abc10lb' });
    await advanceTime(1000);
    await pressControl('Get out');
    await waitForResult();

    expect(screen.getByLabelText('You did not spray.')).toBeOnTheScreen();
  });
});

describe('what happened', () => {
  test('a squeeze with the pin in says that a real lever would not have moved', async () => {
    await renderApp();
    await startRun({ mode: 'free', scenarioId: 'kitchenSmall1', modelId: 'water9l' });
    await pressSqueeze();
    await waitForResult();

    expect(screen.getByText(/a real lever would not have moved/)).toBeOnTheScreen();
  });

  test('leaving before the first tick is called sound', async () => {
    await renderApp();
    await startRun({ mode: 'free', scenarioId: 'officeSmall1', modelId: 'abc10lb' });
    await pressControl('Get out');
    await waitForResult();

    expect(screen.getByText(/leaving was sound/)).toBeOnTheScreen();
  });

  test('a withdrawal from a safe fire says that leaving is allowed and that the fire suits practice', async () => {
    await renderApp();
    await withdrawFrom('officeSmall1');

    expect(
      screen.getByText(/^Leaving is always allowed.*you could also practice on it in the app\.$/),
    ).toBeOnTheScreen();
  });
});

describe('leaving Result', () => {
  test('a withdrawal offers another scenario of the same class', async () => {
    await renderApp();
    await withdrawFrom('garageBlockedExit');
    await pressControl('Try another scenario');

    expect(screen.getByRole('radio', { name: 'Fuel in a drip tray' })).toBeChecked();
  });

  test('Android back goes Home', async () => {
    await renderApp();
    await withdrawFrom('officeSpreading');
    await pressAndroidBack();

    expect(screen.getByRole('tab', { name: 'Practice' })).toBeSelected();
  });

  test('a double tap on Done goes Home', async () => {
    await renderApp();
    await withdrawFrom('officeSpreading');
    const doneButton = screen.getByRole('button', { name: 'Done' });
    fireEvent.press(doneButton);
    fireEvent.press(doneButton);
    await advanceTime(0);

    expect(screen.getByRole('tab', { name: 'Practice' })).toBeSelected();
  });

  test('going back from a recommended lesson returns to Result', async () => {
    await renderApp();
    await withdrawFrom('officeSpreading');
    await pressControl(/Once you are out, stay out/);
    expect(screen.getByRole('heading', { name: 'When to get out' })).toBeOnTheScreen();
    await pressAndroidBack();

    expect(screen.getByRole('heading', { name: 'Withdrew correctly' })).toBeOnTheScreen();
  });

  test('a retry of a random scenario keeps the scenario and is recorded as chosen', async () => {
    const services = await renderApp();
    await pressControl('Practice', 'tab');
    await pressControl(/^Assessment/);
    await pressControl('Begin');
    await answerDecisions({ intervened: false });
    await waitForResult();
    await pressControl('Retry');
    await answerDecisions({ intervened: false });
    await waitForResult();

    const [retry, firstAttempt] = getStoredAttempts(services);
    expect(firstAttempt.isScenarioRandom).toBe(true);
    expect(retry).toMatchObject({ scenarioId: firstAttempt.scenarioId, isScenarioRandom: false });
  });
});

test('a failed save is shown on Result and can be retried', async () => {
  const services = await renderApp();
  services.storage.setFailing('setItem', true);
  await withdrawFrom('officeSpreading');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  services.storage.setFailing('setItem', false);
  await pressControl('Try again');

  expect(getStoredAttempts(services)).toHaveLength(1);
  expect(screen.queryByText(/could not be saved/)).toBeNull();
});
