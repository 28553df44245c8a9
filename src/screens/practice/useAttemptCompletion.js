import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useAttemptStart } from '../../modules/history/useAttemptStart';
import { useHistory } from '../../modules/history/useHistory';
import { createPracticeAttempt } from '../../modules/scoring/createPracticeAttempt';
import { getRunFactors, TICKS_PER_SECOND } from '../../modules/simulation/simulation';
import { ENDING_DURATION_MS } from './scene/PracticeScene';

function describeRun({ model, runState }) {
  const { outcome, endReason, isPinSkipped } = runState;
  return { model, outcome, endReason, isPinSkipped, factors: getRunFactors(runState) };
}

/**
 * Gives the attempt its id, and returns `completeAttempt(decisions, runResult)`, which saves the attempt and then opens
 * Result. `runResult` is `{ model, runState, debriefTrace }`, or null where no simulation ran.
 */
export function useAttemptCompletion({ mode, scenario, environment, isAimAssisted, isScenarioRandom }) {
  const navigation = useNavigation();
  const { saveAttempt } = useHistory();
  const { id, startedAt, getElapsedSec } = useAttemptStart();
  const [isEndingPlaying, setIsEndingPlaying] = useState(false);
  const openResult = useCallback(() => navigation.replace('Result', { attemptId: id }), [navigation, id]);

  useEffect(() => {
    if (isEndingPlaying) {
      const timeoutId = setTimeout(openResult, ENDING_DURATION_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [isEndingPlaying, openResult]);

  function completeAttempt(decisions, runResult) {
    const durationSec = runResult ? runResult.runState.elapsedTickCount / TICKS_PER_SECOND : getElapsedSec();
    const run = runResult && describeRun(runResult);
    const setup = { mode, scenario, environment, isAimAssisted, isScenarioRandom };
    saveAttempt(
      createPracticeAttempt({ id, startedAt, durationSec, ...setup, decisions, run }),
      runResult?.debriefTrace,
    );
    // The scene plays the ending first, unless the learner has left the fire.
    if (run !== null && run.endReason !== 'learnerLeft') {
      setIsEndingPlaying(true);
    } else if (navigation.isFocused()) {
      openResult();
    }
  }

  return { isEndingPlaying, completeAttempt };
}
