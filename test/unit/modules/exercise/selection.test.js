import { questions } from '../../../../src/modules/catalog/catalog';
import { selectExerciseItems } from '../../../../src/modules/exercise/selection';
import { buildAnswers, getCorrectAgentId } from '../../../support/exerciseAnswers';
import { buildExerciseAttempt, buildPracticeAttempt } from '../../../support/storedAttempts';

const SAMPLE_EXERCISE_COUNT = 2000;

/** Returns a Park-Miller generator, so that the sampled shares are the same on every run. */
function createSeededRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

const selectItems = (attempts = []) => selectExerciseItems(attempts, createSeededRandom(1));
const getQuestions = (items) => items.map(({ question }) => question);
const getQuestionIds = (items) => items.map(({ question }) => question.id);
const calculateShare = (values, predicate) => values.filter(predicate).length / values.length;

const attemptWithMisses = buildExerciseAttempt({
  agentIdByQuestionId: { wok: 'water', deepFryer: 'water', printer: 'foam', officeBin: 'water' },
});

const getRandomNumber = createSeededRandom(1);
const sampledExercises = Array.from({ length: SAMPLE_EXERCISE_COUNT }, () => selectExerciseItems([], getRandomNumber));

test('an exercise has two questions of each class', () => {
  const classSets = sampledExercises.map((items) =>
    getQuestions(items)
      .map(({ classCode }) => classCode)
      .sort()
      .join(''),
  );
  expect(new Set(classSets)).toEqual(new Set(['AABBCCDDKK']));
});

test('no question is repeated within an exercise', () => {
  expect(sampledExercises.filter((items) => new Set(getQuestionIds(items)).size !== 10)).toEqual([]);
});

test('an item has the options of its question', () => {
  const items = selectItems();
  expect(items.map(({ options }) => new Set(options))).toEqual(items.map(({ question }) => new Set(question.options)));
});

test.each([3, 4])('the correct option is at each of %i positions equally often', (optionCount) => {
  const items = sampledExercises
    .flat()
    .filter(({ question, options }) => options.length === optionCount && question.correct.length === 1);
  for (let optionIndex = 0; optionIndex < optionCount; optionIndex += 1) {
    const share = calculateShare(items, ({ question, options }) => options[optionIndex] === question.correct[0]);
    expect(Math.abs(share - 1 / optionCount)).toBeLessThan(0.02);
  }
});

test.each(['A', 'B', 'C', 'D', 'K'])('a fifth of exercises start with class %s', (classCode) => {
  const share = calculateShare(sampledExercises, ([firstItem]) => firstItem.question.classCode === classCode);
  expect(Math.abs(share - 0.2)).toBeLessThan(0.03);
});

test('the questions missed last time are asked first', () => {
  expect(getQuestionIds(selectItems([attemptWithMisses]).slice(0, 3)).sort()).toEqual(['deepFryer', 'printer', 'wok']);
});

test('only the questions missed last time are marked as missed', () => {
  expect(selectItems([attemptWithMisses]).filter(({ wasMissed }) => wasMissed)).toHaveLength(3);
});

test('a later practice run does not hide the missed questions', () => {
  expect(getQuestionIds(selectItems([buildPracticeAttempt(), attemptWithMisses]))).toContain('wok');
});

test('a missed question that has since been answered correctly does not return', () => {
  const laterAttempt = buildExerciseAttempt({ agentIdByQuestionId: { wok: 'wetChemical' } });
  expect(getQuestionIds(selectItems([laterAttempt, attemptWithMisses]))).not.toContain('wok');
});

test('correctly answered exercises cover the whole bank in as few rounds as possible', () => {
  const attempts = [];
  for (let roundIndex = 0; roundIndex < 7; roundIndex += 1) {
    const agentIdByQuestionId = buildAnswers(getQuestions(selectItems(attempts)), getCorrectAgentId);
    attempts.unshift(buildExerciseAttempt({ agentIdByQuestionId }));
  }
  const askedIds = attempts.flatMap(({ agentIdByQuestionId }) => Object.keys(agentIdByQuestionId));
  expect(new Set(askedIds).size).toBe(questions.length);
});

test.each([null, undefined, { removedQuestion: 'water' }])('stored answers %p still give 10 questions', (answers) => {
  expect(selectItems([buildExerciseAttempt({ agentIdByQuestionId: answers })])).toHaveLength(10);
});
