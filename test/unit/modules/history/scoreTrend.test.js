import { getScoreTrend } from '../../../../src/modules/history/scoreTrend';
import { buildExerciseAttempt, buildPracticeAttempt, buildWithdrawalAttempt } from '../../../support/storedAttempts';

function getTrendScores(attempts) {
  return getScoreTrend(attempts).attempts.map(({ score }) => score);
}

test('the trend holds only the category of the newest attempt', () => {
  const attempts = [buildExerciseAttempt({ score: 90 }), buildPracticeAttempt(), buildExerciseAttempt({ score: 70 })];

  expect(getScoreTrend(attempts).category).toBe('exercise');
  expect(getTrendScores(attempts)).toEqual([70, 90]);
});

test('the trend holds the newest 12 scores, oldest first', () => {
  const attempts = Array.from({ length: 15 }, (_, index) => buildPracticeAttempt({ score: index }));

  expect(getTrendScores(attempts)).toEqual([11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1, 0]);
});

test('the average is rounded and leaves out withdrawals', () => {
  const attempts = [buildPracticeAttempt({ score: 91 }), buildWithdrawalAttempt(), buildPracticeAttempt({ score: 80 })];

  expect(getScoreTrend(attempts).averageScore).toBe(86);
});

test('there is no trend when every attempt is a withdrawal or of an unknown mode', () => {
  expect(getScoreTrend([buildWithdrawalAttempt(), buildPracticeAttempt({ mode: 'timed' })])).toBeNull();
});
