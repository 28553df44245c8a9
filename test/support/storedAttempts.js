/** Builds a stored practice attempt: by default a Guided class A run that put the fire out. */
export function buildPracticeAttempt(overrides = {}) {
  return {
    id: 'practice-1',
    type: 'practice',
    mode: 'guided',
    scenarioId: 'officeSmall1',
    environment: 'screen',
    modelId: 'abc10lb',
    decisions: { alarm: true, exitChecked: true, intervened: true },
    outcome: 'extinguished',
    score: 92,
    factors: { compat: 1, aim: 0.85, coverage: 0.8, timeSec: 6.4, chargeLeft: 0.543 },
    recommendations: ['watchForReignition'],
    startedAt: '2026-03-10T14:00:00.000Z',
    durationSec: 41,
    scoreBreakdown: { decisions: 30, agentChoice: 25, technique: 17, outcome: 20 },
    isAimAssisted: false,
    isScenarioRandom: false,
    agentIdByQuestionId: null,
    endReason: 'extinguished',
    isPinSkipped: false,
    ...overrides,
  };
}

/** Builds a stored practice attempt in which the learner got out at the third decision. */
export function buildWithdrawalAttempt(overrides = {}) {
  return buildPracticeAttempt({
    id: 'withdrawal-1',
    scenarioId: 'officeBlockedExit',
    modelId: null,
    decisions: { alarm: true, exitChecked: true, intervened: false },
    outcome: 'withdrewCorrectly',
    score: 30,
    factors: null,
    scoreBreakdown: { decisions: 30, agentChoice: null, technique: null, outcome: null },
    endReason: null,
    isPinSkipped: null,
    ...overrides,
  });
}

/** Builds a stored selection exercise. */
export function buildExerciseAttempt(overrides = {}) {
  return buildPracticeAttempt({
    id: 'exercise-1',
    type: 'exercise',
    mode: null,
    scenarioId: null,
    environment: null,
    modelId: null,
    decisions: null,
    outcome: 'completed',
    score: 90,
    factors: null,
    scoreBreakdown: null,
    isAimAssisted: null,
    isScenarioRandom: null,
    agentIdByQuestionId: {},
    endReason: null,
    isPinSkipped: null,
    ...overrides,
  });
}

const ATTEMPT_INTERVAL_MS = 5 * 60 * 60 * 1000;

/** Builds `attemptCount` practice attempts five hours apart, newest first, with ids from "attempt-0" upward. */
export function buildPracticeAttempts(attemptCount, overrides = {}) {
  const newestTimeMs = Date.parse(buildPracticeAttempt().startedAt);
  return Array.from({ length: attemptCount }, (_, index) =>
    buildPracticeAttempt({
      id: `attempt-${index}`,
      startedAt: new Date(newestTimeMs - index * ATTEMPT_INTERVAL_MS).toISOString(),
      ...overrides,
    }),
  );
}
