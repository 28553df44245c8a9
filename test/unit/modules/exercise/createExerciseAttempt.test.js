import { createExerciseAttempt } from '../../../../src/modules/exercise/createExerciseAttempt';
import { sanitizeAttempts } from '../../../../src/modules/history/attemptSchema';

function createAttempt(agentIdByQuestionId) {
  return createExerciseAttempt({
    id: 'a',
    startedAt: '2027-01-10T15:00:00.000Z',
    durationSec: 90,
    agentIdByQuestionId,
  });
}

test('the score is the percentage of correct answers', () => {
  const answers = { officeBin: 'water', dripTray: 'abcDryChemical', printer: 'abcDryChemical', wok: 'water' };
  expect(createAttempt(answers).score).toBe(75);
});

test('the attempt passes the validation of stored records', () => {
  const attempt = createAttempt({ wok: 'water' });
  expect(sanitizeAttempts([attempt])).toEqual([attempt]);
});

test('an exercise with no miss recommends the withdrawal lesson and a Guided run', () => {
  expect(createAttempt({ wok: 'wetChemical' }).recommendations).toEqual(['readWhenToGetOut', 'tryGuidedRun']);
});

test('a class with one dangerous choice is recommended before a class with two ineffective choices', () => {
  const answers = { officeBin: 'carbonDioxide', binCigarette: 'carbonDioxide', wok: 'water' };
  expect(createAttempt(answers).recommendations).toEqual(['reviewClassK', 'reviewClassA', 'compareAgents']);
});

test('there are at most three recommendations', () => {
  const answers = { dripTray: 'water', printer: 'water', magnesiumChips: 'water', wok: 'water' };
  expect(createAttempt(answers).recommendations).toHaveLength(3);
});
