import { screen } from '@testing-library/react-native';
import { beginPractice } from '../support/practiceDriver';
import { pressControl, renderApp } from '../support/renderApp';
import { buildPracticeAttempt } from '../support/storedAttempts';

async function renderCrashedApp() {
  const { system } = await renderApp({ attempts: [buildPracticeAttempt({ score: 92 })] });
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(system, 'createId').mockImplementation(() => {
    throw new Error('No random source');
  });
  await beginPractice({ mode: 'free', scenarioId: 'officeSmall1' });
}

test('a render error shows the recovery screen', async () => {
  await renderCrashedApp();
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('recovering returns Home with the history kept', async () => {
  await renderCrashedApp();
  await pressControl('Back to Home');
  await pressControl('Practice', 'tab');
  expect(screen.getByRole('button', { name: 'Class A: latest score 92' })).toBeOnTheScreen();
});
