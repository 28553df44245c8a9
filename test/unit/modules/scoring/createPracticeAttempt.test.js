import { getModel, getScenario } from '../../../../src/modules/catalog/catalog';
import { sanitizeAttempts } from '../../../../src/modules/history/attemptSchema';
import { createPracticeAttempt } from '../../../../src/modules/scoring/createPracticeAttempt';

const SETUP = {
  id: 'attempt-1',
  startedAt: '2026-03-04T15:30:00.000Z',
  durationSec: 21,
  mode: 'assessment',
  environment: 'screen',
  isAimAssisted: false,
  isScenarioRandom: true,
};
const FACTORS = { compat: 1, aim: 0.81, coverage: 0.77, timeSec: 9.4, chargeLeft: 0.329 };

const interventionAttempt = createPracticeAttempt({
  ...SETUP,
  scenario: getScenario('officeSmall1'),
  decisions: { alarm: true, exitChecked: true, intervened: true },
  run: {
    model: getModel('abc10lb'),
    outcome: 'extinguished',
    endReason: 'extinguished',
    factors: FACTORS,
    isPinSkipped: false,
  },
});

const withdrawalAttempt = createPracticeAttempt({
  ...SETUP,
  id: 'attempt-2',
  scenario: getScenario('officeSpreading'),
  decisions: { alarm: true, exitChecked: true, intervened: false },
  run: null,
});

test('an intervention is recorded as ids and numbers', () => {
  expect(interventionAttempt).toEqual({
    ...SETUP,
    type: 'practice',
    scenarioId: 'officeSmall1',
    modelId: 'abc10lb',
    decisions: { alarm: true, exitChecked: true, intervened: true },
    outcome: 'extinguished',
    score: 91,
    scoreBreakdown: { decisions: 30, agentChoice: 25, technique: 16, outcome: 20 },
    factors: FACTORS,
    recommendations: ['sweepFullWidth'],
    agentIdByQuestionId: null,
    endReason: 'extinguished',
    isPinSkipped: false,
  });
});

test('a withdrawal has null for every field of a run', () => {
  expect(withdrawalAttempt).toMatchObject({ modelId: null, factors: null, endReason: null, isPinSkipped: null });
});

test('attempts are read back from storage unchanged', () => {
  const attempts = [interventionAttempt, withdrawalAttempt];
  expect(sanitizeAttempts(JSON.parse(JSON.stringify(attempts)))).toEqual(attempts);
});
