import { selectRecommendations } from './recommendations';
import { scorePracticeRun } from './scoring';

/**
 * Returns the Attempt to store. `run` is `{ model, outcome, endReason, factors, isPinSkipped }`, or null where no
 * simulation ran.
 */
export function createPracticeAttempt({
  id,
  startedAt,
  durationSec,
  mode,
  scenario,
  environment,
  isAimAssisted,
  isScenarioRandom,
  decisions,
  run,
}) {
  const factors = run?.factors ?? null;
  return {
    id,
    type: 'practice',
    mode,
    scenarioId: scenario.id,
    environment,
    modelId: run?.model.id ?? null,
    decisions,
    ...scorePracticeRun({ scenario, decisions, runOutcome: run?.outcome ?? null, factors }),
    factors,
    recommendations: selectRecommendations({ scenario, decisions, run }),
    startedAt,
    durationSec,
    isAimAssisted,
    isScenarioRandom,
    agentIdByQuestionId: null,
    endReason: run?.endReason ?? null,
    isPinSkipped: run?.isPinSkipped ?? null,
  };
}
