import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../support/renderApp';
import { buildExerciseAttempt, buildPracticeAttempt, buildWithdrawalAttempt } from '../support/storedAttempts';

/** Opens the detail of `attempt` from its row in History, which is the only button that names a score or decisions. */
async function openAttemptDetail(attempt) {
  await renderApp({ attempts: [attempt] });
  await pressControl('History', 'tab');
  await pressControl(/score|decision/i);
}

function expectTexts(texts) {
  texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
}

describe('a passed assessment', () => {
  const attempt = buildPracticeAttempt({
    mode: 'assessment',
    isScenarioRandom: true,
    startedAt: new Date(2026, 2, 10, 14, 5).toISOString(),
  });

  test('shows the score and the pass label, and that it is not a certification', async () => {
    await openAttemptDetail(attempt);

    expect(screen.getByLabelText('Score: 92 out of 100')).toBeOnTheScreen();
    expectTexts(['Extinguished', 'Passed practice assessment', 'This is not a certification.']);
  });

  test('shows when and under which conditions it was made', async () => {
    await openAttemptDetail(attempt);

    expectTexts([
      /^March 10, 2026, 2:05\sPM$/,
      'Assessment',
      'Paper in an office bin',
      'Picked at random',
      'On-screen scene',
      'Off',
      'ABC dry chemical, 10 lb (4.5 kg)',
    ]);
  });

  test('shows the breakdown, the five factors and each decision', async () => {
    await openAttemptDetail(attempt);

    [
      'Technique: 17 of 25 points',
      'Compatibility: 100%',
      'Aim: 85%',
      'Coverage: 80%',
      'Spraying: 6.4 s',
      'Charge left: 54%',
    ].forEach((label) => expect(screen.getByLabelText(label)).toBeOnTheScreen());
    expectTexts(['You raised the alarm', 'You checked the exit', 'You chose to use an extinguisher']);
  });
});

test('a high score outside an assessment has no pass label', async () => {
  await openAttemptDetail(buildPracticeAttempt({ mode: 'free' }));

  expect(screen.getByLabelText('Score: 92 out of 100')).toBeOnTheScreen();
  expect(screen.queryByText('Passed practice assessment')).toBeNull();
});

test('a score limited to 79 says why', async () => {
  await openAttemptDetail(
    buildPracticeAttempt({
      mode: 'assessment',
      score: 79,
      scoreBreakdown: { decisions: 30, agentChoice: 25, technique: 10, outcome: 20 },
      factors: { compat: 1, aim: 0.45, coverage: 0.9, timeSec: 13, chargeLeft: 0.07 },
    }),
  );

  expectTexts([/add up to 85, but the score stays at 79/, 'Aim was below 50%.']);
});

test('a withdrawal is shown as decisions alone', async () => {
  await openAttemptDetail(buildWithdrawalAttempt({ mode: 'assessment' }));

  expectTexts(['30 / 30 decisions', /leave by another way at once/]);
  expect(screen.getAllByText('Not needed')).toHaveLength(3);
  expect(screen.queryByText(/Not passed/)).toBeNull();
});

test('an unrated agent on cooking oil shows its reason and the splash warning', async () => {
  await openAttemptDetail(
    buildPracticeAttempt({ scenarioId: 'kitchenSmall1', outcome: 'notExtinguished', endReason: 'chargeEmpty' }),
  );

  expectTexts([/ran out with the fire still burning/, /does not cool the oil/, /can splash burning oil/]);
});

test('a recommendation opens its lesson', async () => {
  await openAttemptDetail(buildPracticeAttempt({ recommendations: ['aimAtBase'] }));
  await pressControl(/Aim at the base of the fire/);

  expect(screen.getByRole('heading', { name: 'The PASS method' })).toBeOnTheScreen();
});

test('an exercise shows its correct count and no conditions of a run', async () => {
  await openAttemptDetail(buildExerciseAttempt({ score: 50, agentIdByQuestionId: { first: 'water', second: 'foam' } }));

  expectTexts(['Exercise complete', '1 of 2 correct']);
  expect(screen.queryByText('Environment')).toBeNull();
});

describe('an attempt from another release', () => {
  test('keeps its score and known parts when its ids are unknown', async () => {
    await openAttemptDetail(
      buildPracticeAttempt({
        mode: 'team',
        scenarioId: 'warehouseSmall1',
        environment: 'headset',
        modelId: 'cleanAgent5lb',
        outcome: 'contained',
        endReason: 'sprinkler',
        recommendations: ['closeDamper', 'raiseAlarm'],
      }),
    );

    expect(screen.getByLabelText('Score: 92 out of 100')).toBeOnTheScreen();
    expectTexts(['Saved result', 'Raise the alarm first']);
    expect(screen.getAllByText('Not available in this version')).toHaveLength(5);
    expect(screen.queryByText(/^(result|common)\./)).toBeNull();
  });

  test('opens with only the required fields', async () => {
    const { id, type, outcome, score, startedAt, durationSec } = buildPracticeAttempt();
    await openAttemptDetail({ id, type, outcome, score, startedAt, durationSec, recommendations: [] });

    expect(screen.getByLabelText('Score: 92 out of 100')).toBeOnTheScreen();
  });
});
