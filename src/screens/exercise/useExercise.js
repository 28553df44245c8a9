import { useState } from 'react';
import { createExerciseAttempt } from '../../modules/exercise/createExerciseAttempt';
import { selectExerciseItems } from '../../modules/exercise/selection';
import { useAttemptStart } from '../../modules/history/useAttemptStart';
import { useHistory } from '../../modules/history/useHistory';

/** Drives one exercise. The attempt is saved with the last answer, so leaving after that loses nothing. */
export function useExercise() {
  const { attempts, saveAttempt } = useHistory();
  const { id: attemptId, startedAt, getElapsedSec } = useAttemptStart();
  const [items] = useState(() => selectExerciseItems(attempts));
  const [itemIndex, setItemIndex] = useState(0);
  const [agentIdByQuestionId, setAgentIdByQuestionId] = useState({});

  const item = items[itemIndex];
  const isLastItem = itemIndex === items.length - 1;

  function submitAnswer(agentId) {
    const updatedAnswers = { ...agentIdByQuestionId, [item.question.id]: agentId };
    setAgentIdByQuestionId(updatedAnswers);
    if (isLastItem) {
      const durationSec = getElapsedSec();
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
