import { screen } from '@testing-library/react-native';
import { getScenario } from '../../src/modules/catalog/catalog';
import { pressAndroidBack } from '../support/deviceEvents';
import { answerDecisions, beginPractice, openSetup, pressAnswer, waitForResult } from '../support/practiceDriver';
import { pressControl, renderApp } from '../support/renderApp';
import { buildPracticeAttempt } from '../support/storedAttempts';
import { getStoredAttempts } from '../support/storedValues';

describe('the Practice tab', () => {
  test('shows the latest score of a class', async () => {
    await renderApp({ attempts: [buildPracticeAttempt({ scenarioId: 'garageSmall1', score: 84 })] });
    await pressControl('Practice', 'tab');
    expect(screen.getByRole('button', { name: 'Class B: latest score 84' })).toBeOnTheScreen();
  });

  test('suggests the first untried class', async () => {
    await renderApp({ attempts: [buildPracticeAttempt({ scenarioId: 'officeSmall1' })] });
    await openSetup('guided');
    expect(screen.getByRole('radio', { name: 'Class B' })).toBeChecked();
  });
});

describe('set-up', () => {
  test('preselects a safe scenario', async () => {
    await renderApp();
    await openSetup('free');
    await pressControl('Class C', 'radio');
    expect(screen.getByRole('radio', { name: getScenario('electricalSmall1').title.en })).toBeChecked();
  });

  test('preselects "Surprise me" in Assessment', async () => {
    await renderApp();
    await openSetup('assessment');
    expect(screen.getByRole('radio', { name: 'Surprise me' })).toBeChecked();
  });

  test('offers no assisted aiming in Assessment', async () => {
    await renderApp();
    await openSetup('assessment');
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('starts the assisted aiming switch from the setting', async () => {
    await renderApp({ settings: { assistedAim: false } });
    await openSetup('guided');
    expect(screen.getByRole('switch', { name: 'Assisted aiming' })).not.toBeChecked();
  });
});

describe('decisions', () => {
  test('Guided explains a skipped alarm at once', async () => {
    await renderApp();
    await beginPractice({ mode: 'guided', scenarioId: 'officeSmall1' });
    await pressAnswer('Skip the alarm');
    expect(screen.getByText(/Always raise the alarm/)).toBeOnTheScreen();
  });

  test('Assessment goes on without explaining a skipped alarm', async () => {
    await renderApp();
    await beginPractice({ mode: 'assessment', scenarioId: 'officeSmall1' });
    await pressAnswer('Skip the alarm');
    expect(screen.getByText('Decision 2 of 3')).toBeOnTheScreen();
  });

  test('checking the exit describes it in words', async () => {
    await renderApp();
    await beginPractice({ mode: 'assessment', scenarioId: 'officeBlockedExit' });
    await pressAnswer('Raise the alarm');
    await pressAnswer('Check your exit');
    expect(screen.getByText(getScenario('officeBlockedExit').exitDescription.en)).toBeOnTheScreen();
  });

  test('skipping the check reveals nothing about the exit', async () => {
    await renderApp();
    await beginPractice({ mode: 'assessment', scenarioId: 'officeBlockedExit' });
    await pressAnswer('Raise the alarm');
    await pressAnswer('Skip the check');
    expect(screen.queryByText(getScenario('officeBlockedExit').exitDescription.en)).toBeNull();
  });

  test('a double tap does not answer the next question', async () => {
    await renderApp();
    await beginPractice({ mode: 'assessment', scenarioId: 'officeSmall1' });
    await pressAnswer('Skip the alarm');
    await pressControl('Skip the check');
    expect(screen.getByText('Decision 2 of 3')).toBeOnTheScreen();
  });

  test('Guided ends at once when the learner intervenes on an unsafe fire', async () => {
    const services = await renderApp();
    await beginPractice({ mode: 'guided', scenarioId: 'officeSpreading' });
    await answerDecisions();
    await waitForResult();
    expect(getStoredAttempts(services)).toMatchObject([{ outcome: 'criticalError', modelId: null }]);
  });

  test('the choice for a class K fire says that the hood system comes first', async () => {
    await renderApp();
    await beginPractice({ mode: 'assessment', scenarioId: 'kitchenSmall1' });
    await answerDecisions();
    expect(screen.getByText(/hood system/)).toBeOnTheScreen();
  });

  test('ABC carries the splash warning in the choice for a class K fire', async () => {
    await renderApp();
    await beginPractice({ mode: 'assessment', scenarioId: 'kitchenSmall1' });
    await answerDecisions();
    expect(screen.getByRole('button', { name: /^ABC dry chemical.*splash burning oil/ })).toBeOnTheScreen();
  });

  test('Guided lets the learner replace a wrong extinguisher', async () => {
    await renderApp();
    await beginPractice({ mode: 'guided', scenarioId: 'kitchenSmall1' });
    await answerDecisions();
    await pressAnswer(/^Water\./);
    await pressAnswer('Choose another');
    expect(screen.getByRole('button', { name: /^Wet chemical\./ })).toBeOnTheScreen();
  });

  test('Android back asks before quitting', async () => {
    await renderApp();
    await beginPractice({ mode: 'free', scenarioId: 'officeSmall1' });
    await pressAndroidBack();
    expect(screen.getByRole('heading', { name: 'Quit this practice?' })).toBeOnTheScreen();
  });
});
