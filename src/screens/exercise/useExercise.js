import { useState } from 'react';
import { createExerciseAttempt } from '../../modules/exercise/createExerciseAttempt';
import { selectExerciseItems } from '../../modules/exercise/selection';
import { useHistory } from '../../modules/history/useHistory';
import { useServices } from '../../services/ServicesContext';

/** Drives one exercise. The attempt is saved with the last answer, so leaving after that loses nothing. */
export function useExercise() {
  const { system, timer } = useServices();
  const { attempts, saveAttempt } = useHistory();
  const [{ attemptId, startedAt, startTimeMs, items }] = useState(() => ({
    attemptId: system.createId(),
    startedAt: system.getCurrentDate().toISOString(),
    startTimeMs: timer.getMonotonicTimeMs(),
    items: selectExerciseItems(attempts),
  }));
  const [itemIndex, setItemIndex] = useState(0);
  const [agentIdByQuestionId, setAgentIdByQuestionId] = useState({});

  const item = items[itemIndex];
  const isLastItem = itemIndex === items.length - 1;

  function submitAnswer(agentId) {
    const updatedAnswers = { ...agentIdByQuestionId, [item.question.id]: agentId };
    setAgentIdByQuestionId(updatedAnswers);
    if (isLastItem) {
      const durationSec = Math.round((timer.getMonotonicTimeMs() - startTimeMs) / 1000);
      saveAttempt(
        createExerciseAttempt({ id: attemptId, startedAt, durationSec, agentIdByQuestionId: updatedAnswers }),
      );
    }
  }

  return {
    attemptId,
    item,
    itemIndex,
    itemCount: items.length,
    isLastItem,
    answerCount: Object.keys(agentIdByQuestionId).length,
    chosenAgentId: agentIdByQuestionId[item.question.id] ?? null,
    submitAnswer,
    showNextItem: () => setItemIndex(itemIndex + 1),
  };
}
