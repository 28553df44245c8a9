import { getLatestScoreByClass, suggestNextClass } from '../../../../src/modules/history/progress';
import { buildExerciseAttempt, buildPracticeAttempt, buildWithdrawalAttempt } from '../../../support/storedAttempts';

const NO_SCORES = { A: null, B: null, C: null, D: null, K: null };

describe('getLatestScoreByClass', () => {
  test('gives each class the score of its newest run', () => {
    const attempts = [
      buildPracticeAttempt({ scenarioId: 'officeSmall2', score: 61 }),
      buildPracticeAttempt({ scenarioId: 'kitchenSmall1', score: 88 }),
      buildPracticeAttempt({ scenarioId: 'officeSmall1', score: 95 }),
    ];

    expect(getLatestScoreByClass(attempts)).toEqual({ ...NO_SCORES, A: 61, K: 88 });
  });

  test('counts a score of 0', () => {
    expect(getLatestScoreByClass([buildPracticeAttempt({ score: 0 }), buildPracticeAttempt({ score: 95 })]).A).toBe(0);
  });

  test.each([
    ['a withdrawal', buildWithdrawalAttempt()],
    ['an exercise', buildExerciseAttempt()],
    ['a run with no discharge', buildPracticeAttempt({ factors: { ...buildPracticeAttempt().factors, timeSec: 0 } })],
    ['a run on an unknown scenario', buildPracticeAttempt({ scenarioId: 'warehouseSmall1' })],
  ])('ignores %s', (_, attempt) => {
    expect(getLatestScoreByClass([attempt])).toEqual(NO_SCORES);
  });
});

describe('suggestNextClass', () => {
  test('prefers the first untried class to a weak one', () => {
    expect(suggestNextClass({ ...NO_SCORES, A: 10, B: 90 })).toBe('C');
  });

  test('gives the weakest class once all are tried', () => {
    expect(suggestNextClass({ A: 91, B: 85, C: 70, D: 55, K: 80 })).toBe('D');
  });
});
