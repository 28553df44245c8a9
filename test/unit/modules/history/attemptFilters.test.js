import { filterAttempts } from '../../../../src/modules/history/attemptFilters';
import { buildExerciseAttempt, buildPracticeAttempt } from '../../../support/storedAttempts';

const attempts = [
  buildPracticeAttempt({ id: 'guided', mode: 'guided' }),
  buildPracticeAttempt({ id: 'free', mode: 'free' }),
  buildPracticeAttempt({ id: 'assessment', mode: 'assessment' }),
  buildExerciseAttempt({ id: 'exercise' }),
  buildPracticeAttempt({ id: 'unknownMode', mode: 'timed' }),
  buildPracticeAttempt({ id: 'unknownType', type: 'drill' }),
];

test.each(['guided', 'free', 'assessment', 'exercise'])('the filter "%s" keeps only its own attempts', (filter) => {
  expect(filterAttempts(attempts, filter).map(({ id }) => id)).toEqual([filter]);
});

test('the filter "all" keeps attempts of an unknown mode or type too', () => {
  expect(filterAttempts(attempts, 'all')).toEqual(attempts);
});
