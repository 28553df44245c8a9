import { getAgent, questions } from '../../src/modules/catalog/catalog';
import { getCorrectAgentId, getIncorrectAgentId } from './exerciseAnswers';
import { buildExerciseAttempt } from './storedAttempts';

/** Starts an exercise in the preview. A stored miss makes `firstQuestionId` its first question. */
export async function startExercise(app, firstQuestionId) {
  await app.open({ attempts: [buildExerciseAttempt({ agentIdByQuestionId: { [firstQuestionId]: 'none' } })] });
  await app.tapControl(app.t('learn.exercise.start'));
  await app.page.getByText(app.t('exercise.premise')).waitFor();
}

export function chooseAgent(app, agentId) {
  return app.tapControl(app.localize(getAgent(agentId).name));
}

/** Answers the shown question with `getAgentId(question)`. */
async function answerQuestion(app, getAgentId) {
  const text = await app.page.getByRole('heading').first().textContent();
  await chooseAgent(app, getAgentId(questions.find(({ scenario }) => app.localize(scenario) === text)));
}

/** Answers the first `missCount` questions incorrectly and the rest correctly, then opens Result. */
export async function finishExercise(app, missCount) {
  for (let questionIndex = 0; questionIndex < 10; questionIndex += 1) {
    await answerQuestion(app, questionIndex < missCount ? getIncorrectAgentId : getCorrectAgentId);
    await app.tapControl(app.t(questionIndex < 9 ? 'exercise.nextQuestion' : 'exercise.seeResult'));
  }
}
