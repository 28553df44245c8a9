import { screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../dev/createMemoryStorage';
import { answerDecisions, beginPractice, startRun, sweepUntilResult } from '../support/practiceDriver';
import { advanceTime, pressControl, relaunchApp, renderApp } from '../support/renderApp';
import { buildPracticeAttempt } from '../support/storedAttempts';
import { createStoredValues, getStoredAttempts } from '../support/storedValues';

const SAVE_FAILURE_TEXT = /could not be saved to this device/;

async function openHistoryFromResult() {
  await advanceTime(1000);
  await pressControl('Done');
  await pressControl('History', 'tab');
}

async function withdrawAndOpenHistory() {
  await beginPractice({ mode: 'free', scenarioId: 'officeBlockedExit' });
  await answerDecisions({ intervened: false });
  await openHistoryFromResult();
}

describe('acceptance check 8', () => {
  test('a passed class B assessment appears in History with its label', async () => {
    await renderApp();
    await startRun({ mode: 'assessment', scenarioId: 'garageSmall1', modelId: 'abc10lb' });
    await sweepUntilResult();

    await openHistoryFromResult();

    const row = screen.getByRole('button', { name: /^Extinguished, Class B, Assessment, .*Score (8\d|9\d|100) out/ });
    expect(row).toHaveTextContent(/Passed practice assessment/);
  });
});

test('an attempt whose write failed is listed, and "Try again" stores it', async () => {
  const services = await renderApp();
  services.storage.setFailing('setItem');
  await withdrawAndOpenHistory();
  expect(screen.getByText('Withdrew correctly')).toBeOnTheScreen();
  expect(screen.getByText(SAVE_FAILURE_TEXT)).toBeOnTheScreen();

  services.storage.setFailing('setItem', false);
  await pressControl('Try again');

  expect(screen.queryByText(SAVE_FAILURE_TEXT)).toBeNull();
  expect(getStoredAttempts(services)).toMatchObject([{ outcome: 'withdrewCorrectly' }]);
});

test('a run after a failed launch read does not overwrite the stored attempts', async () => {
  const storage = createMemoryStorage(createStoredValues({ attempts: [buildPracticeAttempt()] }));
  storage.setInterceptor((_, key) => key === 'attempts' && Promise.reject(new Error('Database locked')));
  await renderApp({ services: { storage } });
  storage.setInterceptor(() => {});
  await withdrawAndOpenHistory();

  await relaunchApp({ storage });
  await pressControl('History', 'tab');

  expect(screen.getByText('2 sessions')).toBeOnTheScreen();
});
