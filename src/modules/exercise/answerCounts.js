import { MAX_SCORE } from '../scoring/scoring';

/** Returns `{ correctCount, answerCount }` from the stored score, which stays true if a question is later removed. */
export function getAnswerCounts({ score, agentIdByQuestionId }) {
  const answerCount = Object.keys(agentIdByQuestionId ?? {}).length;
  return { correctCount: Math.round((score * answerCount) / MAX_SCORE), answerCount };
}
