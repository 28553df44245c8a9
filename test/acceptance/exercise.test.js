import { screen } from '@testing-library/react-native';
import { getAgent, getCompatibility, questions } from '../../src/modules/catalog/catalog';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/components/useDoubleTapGuard';
import { pressAndroidBack } from '../support/deviceEvents';
import { getCorrectAgentId, getIncorrectAgentId } from '../support/exerciseAnswers';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { buildExerciseAttempt } from '../support/storedAttempts';
import { getStoredAttempts } from '../support/storedValues';

// Makes the deep fryer question the first of the next exercise.
const FRYER_MISS = buildExerciseAttempt({ agentIdByQuestionId: { deepFryer: 'water' } });

function getShownQuestion() {
  const { children: text } = screen.getAllByRole('heading')[0].props;
  return questions.find(({ scenario }) => scenario.en === text);
}

async function pressAndWait(name) {
  await pressControl(name);
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
}

async function startExercise(attempts = [FRYER_MISS]) {
  const services = await renderApp({ attempts });
  await pressAndWait('Start exercise');
  return services;
}

/** Answers all ten questions: the first incorrectly and the rest correctly. */
async function answerAllQuestions() {
  await pressAndWait(getAgent(getIncorrectAgentId(getShownQuestion())).name.en);
  for (let questionNumber = 2; questionNumber <= 10; questionNumber += 1) {
    await pressAndWait('Next question');
    await pressAndWait(getAgent(getCorrectAgentId(getShownQuestion())).name.en);
  }
}

test('a question that was missed last time is asked first and says so', async () => {
  await startExercise();
  expect(getShownQuestion().id).toBe('deepFryer');
  expect(screen.getByText('Missed last time')).toBeOnTheScreen();
});

test.each([
  ['wetChemical', 'Correct'],
  ['abcDryChemical', 'Incorrect: not rated'],
  ['water', 'Incorrect: dangerous'],
])('choosing %s shows "%s" with the reason for that agent', async (agentId, expectedVerdict) => {
  await startExercise();
  await pressControl(getAgent(agentId).name.en);
  expect(screen.getByRole('heading', { name: expectedVerdict })).toBeOnTheScreen();
  expect(screen.getByText(getCompatibility(agentId, 'K').reason.en)).toBeOnTheScreen();
});

test('choosing ABC on cooking oil shows the splash warning', async () => {
  await startExercise();
  await pressControl('ABC dry chemical');
  expect(screen.getByText('The blast can splash burning oil.')).toBeOnTheScreen();
});

test('an answer is final', async () => {
  await startExercise();
  await pressAndWait('Water');
  await pressControl('Wet chemical, correct answer');
  expect(screen.getByRole('heading', { name: 'Incorrect: dangerous' })).toBeOnTheScreen();
});

test('the second tap of a double tap on an option does not skip the feedback', async () => {
  await startExercise();
  await pressControl('Water');
  await pressControl('Next question');
  expect(screen.getByText('1 of 10')).toBeOnTheScreen();
});

test('the second tap of a double tap on "Next question" does not answer it', async () => {
  await startExercise();
  await pressAndWait('Water');
  await pressControl('Next question');
  await pressControl(getAgent(getShownQuestion().options[0]).name.en);
  expect(screen.queryByRole('button', { name: 'Next question' })).toBeNull();
});

test('the last answer saves the attempt once, with its score', async () => {
  const services = await startExercise();
  await answerAllQuestions();
  expect(getStoredAttempts(services)).toMatchObject([{ type: 'exercise', score: 90 }, { id: FRYER_MISS.id }]);
});

describe('leaving', () => {
  test('before any answer does not ask', async () => {
    await startExercise();
    await pressControl('Close');
    expect(screen.getByRole('button', { name: 'Start exercise' })).toBeOnTheScreen();
  });

  test('midway with Android back asks first', async () => {
    await startExercise();
    await pressAndWait('Water');
    await pressAndroidBack();
    expect(screen.getByRole('heading', { name: 'Leave this exercise?' })).toBeOnTheScreen();
  });

  test('can be canceled without losing the answer', async () => {
    await startExercise();
    await pressAndWait('Water');
    await pressControl('Close');
    await pressControl('Keep going');
    expect(screen.getByRole('heading', { name: 'Incorrect: dangerous' })).toBeOnTheScreen();
  });

  test('when confirmed returns to Learn and saves nothing', async () => {
    const services = await startExercise();
    await pressAndWait('Water');
    await pressControl('Close');
    await pressControl('Leave exercise');
    expect(screen.getByRole('button', { name: 'Start exercise' })).toBeOnTheScreen();
    expect(getStoredAttempts(services)).toHaveLength(1);
  });
});

describe('the report', () => {
  test('shows the class result, the missed question and what to read next', async () => {
    await startExercise();
    await answerAllQuestions();
    await pressControl('See result');
    expect(screen.getByLabelText('Class K: 1 of 2 correct')).toBeOnTheScreen();
    expect(screen.getByText(/Low flames remain in a deep fryer/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Review class K' })).toBeOnTheScreen();
  });

  test('opens for an attempt with unknown question, agent and recommendation ids', async () => {
    const attempt = buildExerciseAttempt({
      agentIdByQuestionId: { removedQuestion: 'water', wok: 'removedAgent' },
      recommendations: ['removedRecommendation'],
    });
    await renderApp({ attempts: [attempt] });
    await pressControl('History', 'tab');
    await pressControl(/Selection exercise/);
    expect(screen.getByText(/not in this version of the app/)).toBeOnTheScreen();
    expect(screen.getByText('Wet chemical is rated for class K')).toBeOnTheScreen();
  });
});
