import { calculateSum } from '../../utils/numbers';
import { fireClasses, getCompatibility } from '../catalog/catalog';

const MAX_CLASS_RECOMMENDATION_COUNT = 2;

// A dangerous choice outranks any number of ineffective choices in the same class.
const DANGEROUS_MISS_WEIGHT = 3;
const INEFFECTIVE_MISS_WEIGHT = 1;

function getClassRecommendationId(classCode) {
  return `reviewClass${classCode}`;
}

/** Returns the class that `recommendationId` tells the learner to review, or undefined for any other id. */
export function findRecommendedFireClass(recommendationId) {
  return fireClasses.find(({ code }) => getClassRecommendationId(code) === recommendationId);
}

function getMissWeight({ question, agentId }) {
  return getCompatibility(agentId, question.classCode).escalates ? DANGEROUS_MISS_WEIGHT : INEFFECTIVE_MISS_WEIGHT;
}

/** Returns one to three recommendation ids for graded `answers`, the weakest class first. */
export function selectExerciseRecommendations(answers) {
  const misses = answers.filter(({ isCorrect }) => !isCorrect);
  if (misses.length === 0) {
    return ['readWhenToGetOut', 'tryGuidedRun'];
  }

  const classRecommendationIds = fireClasses
    .map(({ code }) => ({
      code,
      weight: calculateSum(misses.filter(({ question }) => question.classCode === code).map(getMissWeight)),
    }))
    .filter(({ weight }) => weight > 0)
    .sort((first, second) => second.weight - first.weight)
    .slice(0, MAX_CLASS_RECOMMENDATION_COUNT)
    .map(({ code }) => getClassRecommendationId(code));

  return [...classRecommendationIds, 'compareAgents'];
}
