import { screen } from '@testing-library/react-native';
import {
  activateControl,
  answerDecisions,
  beginPractice,
  pressSqueeze,
  releaseSqueeze,
  startRun,
  sweepUntilResult,
  waitForResult,
} from '../support/practiceDriver';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { getStoredAttempts } from '../support/storedValues';

describe('acceptance check 5', () => {
  beforeEach(async () => {
    await renderApp();
    await startRun({ mode: 'guided', scenarioId: 'officeSmall1', modelId: 'abc10lb' });
    await pressSqueeze();
    await advanceTime(2000);
  });

  test('squeezing before pulling shows "Pull the pin first"', () => {
    expect(screen.getByText('Pull the pin first')).toBeOnTheScreen();
  });

  test('squeezing before pulling uses no charge', () => {
    expect(screen.getByText('14 s')).toBeOnTheScreen();
  });
});

describe('acceptance check 6', () => {
  test('water on a class K fire escalates, and Result shows no compatibility', async () => {
    await renderApp();
    await startRun({ mode: 'free', scenarioId: 'kitchenSmall1', modelId: 'water9l' });
    await pressSqueeze();
    await releaseSqueeze();
    await waitForResult();
    expect(screen.getByRole('heading', { name: 'Escalated' })).toBeOnTheScreen();
    expect(screen.getByLabelText(/Compatibility\W+0%/)).toBeOnTheScreen();
  });
});

describe('acceptance check 7', () => {
  test('withdrawing with the exit blocked is correct and earns 30 for decisions', async () => {
    const services = await renderApp();
    await beginPractice({ mode: 'free', scenarioId: 'officeBlockedExit' });
    await answerDecisions({ intervened: false });
    await waitForResult();
    expect(screen.getByRole('heading', { name: 'Withdrew correctly' })).toBeOnTheScreen();
    expect(getStoredAttempts(services)[0].scoreBreakdown.decisions).toBe(30);
  });
});

describe('acceptance check 8', () => {
  test('extinguishing a class B fire in Assessment passes and is saved', async () => {
    const services = await renderApp();
    await startRun({ mode: 'assessment', scenarioId: 'garageSmall1', modelId: 'abc10lb' });
    await sweepUntilResult();
    expect(screen.getByText('Passed practice assessment')).toBeOnTheScreen();
    expect(getStoredAttempts(services)).toMatchObject([{ mode: 'assessment', outcome: 'extinguished' }]);
    expect(getStoredAttempts(services)[0].score).toBeGreaterThanOrEqual(80);
  });
});

test('the assessment can be passed by role and label alone, at one action every 2 s', async () => {
  await renderApp();
  await startRun({ mode: 'assessment', scenarioId: 'electricalSmall2', modelId: 'bc10lb' });
  await advanceTime(2000);
  await pressControl('Pull the pin');
  for (const name of ['Aim at the base', 'Start sweeping', 'Squeeze']) {
    await advanceTime(2000);
    await activateControl(name);
  }
  await waitForResult();
  expect(screen.getByText('Passed practice assessment')).toBeOnTheScreen();
});
