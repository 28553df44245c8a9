export const getCorrectAgentId = (question) => question.correct[0];

export const getIncorrectAgentId = (question) =>
  question.options.find((agentId) => !question.correct.includes(agentId));

/** Returns an `agentIdByQuestionId` that answers each of `questions` with `getAgentId(question)`. */
export function buildAnswers(questions, getAgentId) {
  return Object.fromEntries(questions.map((question) => [question.id, getAgentId(question)]));
}
