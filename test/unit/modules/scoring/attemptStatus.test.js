import { getPointsTone, getScoreTone, isAssessmentPassed } from '../../../../src/modules/scoring/attemptStatus';

describe('isAssessmentPassed', () => {
  const attempt = { mode: 'assessment', outcome: 'extinguished', score: 80 };

  test('is true for an assessment that scores 80', () => {
    expect(isAssessmentPassed(attempt)).toBe(true);
  });

  test('is false for an assessment that scores 79', () => {
    expect(isAssessmentPassed({ ...attempt, score: 79 })).toBe(false);
  });

  test.each(['guided', 'free', null])('is false in mode %p', (mode) => {
    expect(isAssessmentPassed({ ...attempt, mode })).toBe(false);
  });

  test('is false for an unknown outcome', () => {
    expect(isAssessmentPassed({ ...attempt, outcome: 'contained' })).toBe(false);
  });
});

describe('getScoreTone', () => {
  test.each([
    ['extinguished', 80, 'success'],
    ['extinguished', 79, 'warning'],
    ['withdrewCorrectly', 30, 'success'],
    ['notExtinguished', 30, 'warning'],
    ['escalated', 60, 'danger'],
    ['criticalError', 20, 'danger'],
    ['completed', 50, 'warning'],
    ['completed', 40, 'danger'],
    ['contained', 90, 'success'],
  ])('gives %s with a score of %i the tone %s', (outcome, score, expectedTone) => {
    expect(getScoreTone({ outcome, score })).toBe(expectedTone);
  });
});

test('getPointsTone scales to maxPoints', () => {
  expect([20, 19, 12].map((points) => getPointsTone(points, 25))).toEqual(['success', 'warning', 'danger']);
});
