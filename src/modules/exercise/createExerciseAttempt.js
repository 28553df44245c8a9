import { MAX_SCORE } from '../scoring/scoring';
import { gradeAnswers } from './grading';
import { selectExerciseRecommendations } from './recommendations';

/** Returns the Attempt to store for a finished exercise. Fields that describe a practice run are null. */
export function createExerciseAttempt({ id, startedAt, durationSec, agentIdByQuestionId }) {
  const answers = gradeAnswers(agentIdByQuestionId);
  const correctCount = answers.filter(({ isCorrect }) => isCorrect).length;
  return {
    id,
    type: 'exercise',
    mode: null,
    scenarioId: null,
    environment: null,
    modelId: null,
    decisions: null,
    outcome: 'completed',
    score: Math.round((MAX_SCORE * correctCount) / answers.length),
    scoreBreakdown: null,
    factors: null,
    recommendations: selectExerciseRecommendations(answers),
    startedAt,
    durationSec,
    isAimAssisted: null,
    isScenarioRandom: null,
    agentIdByQuestionId,
    endReason: null,
    isPinSkipped: null,
  };
}
