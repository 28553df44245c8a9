import { getAgent, getCompatibility } from '../../src/modules/catalog/catalog';
import {
  advanceRunState,
  createRunState,
  getRunFactors,
  TICKS_PER_SECOND,
} from '../../src/modules/simulation/simulation';

/** Returns a `getInput` that waits `startSec`, then squeezes and sweeps at height `y` in a sine wave. */
export function createSweepInput({ startSec, amplitude, cycleSec, y = 0 }) {
  return (tickIndex) => {
    const dischargeSec = tickIndex / TICKS_PER_SECOND - startSec;
    const x = amplitude * Math.sin((2 * Math.PI * dischargeSec) / cycleSec);
    return { isPinPulled: true, isSqueezing: dischargeSec >= 0, aimPoint: { x, y } };
  };
}

export const EXPERT_SWEEP = { startSec: 2, amplitude: 0.55, cycleSec: 1.6 };
export const BEGINNER_SWEEP = { startSec: 8, amplitude: 0.4, cycleSec: 3 };

/** Runs the rules to their end with `getInput(tickIndex)`, and returns the `run` that createPracticeAttempt takes. */
export function simulateRun({ scenario, model, mode = 'assessment', getInput }) {
  const agent = getAgent(model.agentId);
  const compatibility = getCompatibility(agent.id, scenario.classCode);
  let runState = createRunState({ scenario, model, agent, compatibility, mode });
  const intensities = [];
  while (runState.outcome === null) {
    runState = advanceRunState(runState, getInput(runState.elapsedTickCount));
    intensities.push(runState.intensity);
  }
  const { outcome, endReason, isPinSkipped } = runState;
  return { model, outcome, endReason, isPinSkipped, factors: getRunFactors(runState), intensities };
}
