import { shuffleItems } from '../../utils/shuffleItems';
import { fireClasses, questions } from '../catalog/catalog';
import { gradeAnswers } from './grading';

const QUESTIONS_PER_CLASS = 2;
export const QUESTION_COUNT = QUESTIONS_PER_CLASS * fireClasses.length;

// Bounds the work at the start of an exercise. The whole bank is asked in fewer exercises than this.
const MAX_RECENT_EXERCISE_COUNT = 20;

/** Returns the graded answers of each recent exercise. `attempts` and the result are newest first. */
function getRecentExercises(attempts) {
  return attempts
    .filter(({ type }) => type === 'exercise')
    .slice(0, MAX_RECENT_EXERCISE_COUNT)
    .map(({ agentIdByQuestionId }) => gradeAnswers(agentIdByQuestionId));
}

/** Returns the questions that were answered wrongly in the newest exercise of `attempts`. */
export function getMissedQuestions(attempts) {
  const lastExercise = attempts.find(({ type }) => type === 'exercise');
  return gradeAnswers(lastExercise?.agentIdByQuestionId)
    .filter(({ isCorrect }) => !isCorrect)
    .map(({ question }) => question);
}

/** Returns the number of exercises since `question` was last asked, or the exercise count if it was not asked. */
function getQuestionAge(question, recentExercises) {
  const exerciseIndex = recentExercises.findIndex((answers) => answers.some((answer) => answer.question === question));
  return exerciseIndex === -1 ? recentExercises.length : exerciseIndex;
}

function compareMissedFirst(first, second) {
  return Number(second.wasMissed) - Number(first.wasMissed);
}

/**
 * Returns the items of one exercise, each `{ question, options, wasMissed }`, with `options` shuffled. Within a class,
 * questions missed last time are selected first, then those not asked for the longest. Missed questions are also asked
 * first; the rest are in random order.
 */
export function selectExerciseItems(attempts, getRandomNumber = Math.random) {
  const missedQuestions = getMissedQuestions(attempts);
  const recentExercises = getRecentExercises(attempts);
  const rankedCandidates = shuffleItems(questions, getRandomNumber)
    .map((question) => ({
      question,
      wasMissed: missedQuestions.includes(question),
      age: getQuestionAge(question, recentExercises),
    }))
    .sort((first, second) => compareMissedFirst(first, second) || second.age - first.age);

  const selectedCandidates = fireClasses.flatMap(({ code }) =>
    rankedCandidates.filter(({ question }) => question.classCode === code).slice(0, QUESTIONS_PER_CLASS),
  );

  return shuffleItems(selectedCandidates, getRandomNumber)
    .sort(compareMissedFirst)
    .map(({ question, wasMissed }) => ({
      question,
      options: shuffleItems(question.options, getRandomNumber),
      wasMissed,
    }));
}
