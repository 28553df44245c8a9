import { getScenario } from '../../../../src/modules/catalog/catalog';
import {
  getDecisionExplanations,
  getExplanationIds,
  getMissingRequirementIds,
} from '../../../../src/screens/result/explanations';
import { buildPracticeAttempt, buildWithdrawalAttempt } from '../../../support/storedAttempts';

describe('getExplanationIds', () => {
  test.each([
    ['officeSmall1', 'withdrewSafe'],
    ['officeBlockedExit', 'withdrewExitBlocked'],
    ['officeSpreading', 'withdrewSpreading'],
  ])('explains a withdrawal from %s as %s', (scenarioId, expectedId) => {
    expect(getExplanationIds(buildWithdrawalAttempt(), getScenario(scenarioId))).toEqual([expectedId]);
  });

  test.each([
    ['officeBlockedExit', 'foughtExitBlocked'],
    ['officeSpreading', 'foughtSpreading'],
  ])('explains a critical error on %s as %s, before how the run ended', (scenarioId, expectedId) => {
    const attempt = buildPracticeAttempt({ outcome: 'criticalError', endReason: 'chargeEmpty' });
    expect(getExplanationIds(attempt, getScenario(scenarioId))).toEqual([expectedId, 'chargeEmpty']);
  });

  test('does not praise putting out an unsafe fire', () => {
    expect(getExplanationIds(buildPracticeAttempt({ outcome: 'criticalError' }), undefined)).toEqual([
      'extinguishedUnsafe',
    ]);
  });

  test('is empty for an unknown endReason', () => {
    expect(getExplanationIds(buildPracticeAttempt({ endReason: 'sprinkler' }), undefined)).toEqual([]);
  });
});

describe('getMissingRequirementIds', () => {
  const lowAimFactors = { compat: 1, aim: 0.45, coverage: 0.8, timeSec: 12, chargeLeft: 0.1 };

  test('names what limited the score in any mode', () => {
    expect(getMissingRequirementIds(buildPracticeAttempt({ score: 79, factors: lowAimFactors }))).toEqual(['aim']);
  });

  test('names what an assessment lacked even where the score was not limited', () => {
    const attempt = buildPracticeAttempt({ mode: 'assessment', outcome: 'notExtinguished' });
    expect(getMissingRequirementIds(attempt)).toEqual(['extinguished']);
  });

  test('is empty outside an assessment where the score was not limited', () => {
    expect(getMissingRequirementIds(buildPracticeAttempt({ outcome: 'notExtinguished' }))).toEqual([]);
  });

  test('does not ask for better aim with a dangerous agent', () => {
    const factors = { ...lowAimFactors, compat: 0 };
    const attempt = buildPracticeAttempt({ mode: 'assessment', outcome: 'escalated', factors });
    expect(getMissingRequirementIds(attempt)).toEqual(['extinguished']);
  });

  test('does not ask for an unsafe fire to be put out', () => {
    const attempt = buildPracticeAttempt({ mode: 'assessment', outcome: 'criticalError', score: 20 });
    expect(getMissingRequirementIds(attempt)).toEqual([]);
  });
});

describe('getDecisionExplanations', () => {
  test('explains that skipping the alarm also makes intervening wrong', () => {
    const attempt = buildPracticeAttempt({ decisions: { alarm: false, exitChecked: true, intervened: true } });
    expect(getDecisionExplanations(attempt)).toEqual([
      { id: 'alarmSkipped', points: 0 },
      { id: 'exitChecked', points: 10 },
      { id: 'foughtUnprepared', points: 0 },
    ]);
  });

  test.each([
    { attempt: buildPracticeAttempt(), expectedResponse: { id: 'fought', points: 10 } },
    {
      attempt: buildPracticeAttempt({ outcome: 'criticalError' }),
      expectedResponse: { id: 'foughtUnsafe', points: 0 },
    },
    { attempt: buildWithdrawalAttempt(), expectedResponse: { id: 'withdrew', points: 10 } },
  ])('explains the response of $attempt.outcome as $expectedResponse.id', ({ attempt, expectedResponse }) => {
    expect(getDecisionExplanations(attempt)[2]).toEqual(expectedResponse);
  });
});
