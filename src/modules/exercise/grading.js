import { findQuestion, fireClasses } from '../catalog/catalog';

export function isAnswerCorrect(question, agentId) {
  return question.correct.includes(agentId);
}

/** Returns `{ question, agentId, isCorrect }` per answer, in order, omitting question ids that the catalog lacks. */
export function gradeAnswers(agentIdByQuestionId) {
  return Object.entries(agentIdByQuestionId ?? {}).flatMap(([questionId, agentId]) => {
    const question = findQuestion(questionId);
    return question ? [{ question, agentId, isCorrect: isAnswerCorrect(question, agentId) }] : [];
  });
}

/** Returns `{ classCode, correctCount, answerCount }` for each class that `answers` covers, in catalog order. */
export function summarizeByClass(answers) {
  return fireClasses
    .map(({ code }) => {
      const classAnswers = answers.filter(({ question }) => question.classCode === code);
      return {
        classCode: code,
        correctCount: classAnswers.filter(({ isCorrect }) => isCorrect).length,
        answerCount: classAnswers.length,
      };
    })
    .filter(({ answerCount }) => answerCount > 0);
}
