import { countCompletedSteps, selectPrompt } from './coaching';
import { createTickClock } from './createTickClock';
import { advanceRunState, endRunState } from './simulation';

const TICKS_PER_SNAPSHOT = 5;

/**
 * Drives one run from `initialRunState`: it owns the clock, the pin and the lever, and reads `getAimPoint` on each tick.
 *
 * Its status goes from 'ready' to 'running', between 'running' and 'paused', and finally to 'ended'. Listeners receive
 * an event name: 'tick', 'pinPulled', 'leverBlocked', 'ended' or 'changed'. The snapshot is replaced on every fifth
 * tick and after each action, so views that subscribe to it render at most twice a second.
 */
export function createRunController({ initialRunState, timer, getAimPoint }) {
  const { mode } = initialRunState;
  const { startClock, stopClock } = createTickClock(timer, runTick);
  const listeners = new Set();
  const squeezeSources = new Set();
  const debriefTrace = [];

  let runState = initialRunState;
  let status = 'ready';
  let isPinPulled = false;
  let isLeverBlocked = false;
  // A squeeze that begins and ends between two ticks still discharges for one tick.
  let hasPendingSqueeze = false;
  let snapshot = createSnapshot();

  function getInput() {
    return {
      isPinPulled: isPinPulled || runState.isPinOut,
      isSqueezing: squeezeSources.size > 0,
      isLeverBlocked,
      aimPoint: status === 'ready' ? null : getAimPoint(),
    };
  }

  function createSnapshot() {
    const input = getInput();
    return {
      status,
      runState,
      isPinPulled: input.isPinPulled,
      isSqueezing: input.isSqueezing,
      promptId: selectPrompt(runState, input),
      completedStepCount: countCompletedSteps(runState, input),
    };
  }

  function emitEvent(eventName) {
    listeners.forEach((listener) => listener(eventName));
  }

  function publishSnapshot(eventName = 'changed') {
    snapshot = createSnapshot();
    emitEvent(eventName);
  }

  function haltRun(nextStatus, eventName) {
    stopClock();
    squeezeSources.clear();
    hasPendingSqueeze = false;
    status = nextStatus;
    publishSnapshot(eventName);
  }

  function runTick() {
    const input = getInput();
    runState = advanceRunState(runState, { ...input, isSqueezing: input.isSqueezing || hasPendingSqueeze });
    hasPendingSqueeze = false;
    const { intensity, isDischarging } = runState;
    debriefTrace.push({ intensity, isDischarging, aimPoint: input.aimPoint });
    emitEvent('tick');
    if (runState.outcome !== null) {
      haltRun('ended', 'ended');
    } else if (runState.elapsedTickCount % TICKS_PER_SNAPSHOT === 0) {
      publishSnapshot();
    }
  }

  /** Starts or resumes the run. In Guided mode the clock waits for the pin. */
  function startRun() {
    if (status === 'ready' || status === 'paused') {
      status = 'running';
      if (mode !== 'guided' || isPinPulled) {
        startClock();
      }
      publishSnapshot();
    }
  }

  function pauseRun() {
    if (status === 'running') {
      haltRun('paused');
    }
  }

  function withdrawFromRun() {
    if (status !== 'ended') {
      runState = endRunState(runState, 'learnerLeft');
      haltRun('ended', 'ended');
    }
  }

  function pullPin() {
    if (status === 'running' && !snapshot.isPinPulled) {
      isPinPulled = true;
      startClock();
      publishSnapshot('pinPulled');
    }
  }

  /** `source` names the input ('touch', 'latch' or 'hand'). The lever is down while any source holds it. */
  function setSqueezing(source, isSqueezing) {
    if (status !== 'running' || squeezeSources.has(source) === isSqueezing) {
      return;
    }
    if (!isSqueezing) {
      squeezeSources.delete(source);
      publishSnapshot();
    } else if (isPinPulled || mode === 'free') {
      squeezeSources.add(source);
      hasPendingSqueeze = true;
      publishSnapshot();
    } else {
      isLeverBlocked = true;
      publishSnapshot('leverBlocked');
    }
  }

  return {
    startRun,
    pauseRun,
    withdrawFromRun,
    pullPin,
    setSqueezing,
    toggleSqueezeLatch: () => setSqueezing('latch', !squeezeSources.has('latch')),
    getRunState: () => runState,
    getDebriefTrace: () => debriefTrace,
    getSnapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
