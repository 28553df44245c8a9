import {
  createObjectValidator,
  createOptionalValidator,
  isBoolean,
  isDateString,
  isPlainObject,
  isString,
} from '../../utils/validators';

/** Android cannot read back a stored value over about 2 MB. */
export const MAX_ATTEMPT_COUNT = 2000;

const isOptionalString = createOptionalValidator(isString);
const isOptionalBoolean = createOptionalValidator(isBoolean);
const isOptionalNumber = createOptionalValidator(Number.isFinite);

// Checks types only. Ids, outcomes and modes are not checked against the catalog, so that a record written by another
// release is kept.
const isAttempt = createObjectValidator({
  id: (value) => isString(value) && value !== '',
  type: isString,
  outcome: isString,
  score: (value) => Number.isFinite(value) && value >= 0 && value <= 100,
  startedAt: isDateString,
  durationSec: (value) => Number.isFinite(value) && value >= 0,
  recommendations: (value) => Array.isArray(value) && value.every(isString),
  mode: isOptionalString,
  scenarioId: isOptionalString,
  environment: isOptionalString,
  modelId: isOptionalString,
  endReason: isOptionalString,
  isAimAssisted: isOptionalBoolean,
  isScenarioRandom: isOptionalBoolean,
  isPinSkipped: isOptionalBoolean,
  decisions: createOptionalValidator(
    createObjectValidator({ alarm: isBoolean, exitChecked: isBoolean, intervened: isBoolean }),
  ),
  factors: createOptionalValidator(
    createObjectValidator({
      compat: Number.isFinite,
      aim: Number.isFinite,
      coverage: Number.isFinite,
      timeSec: Number.isFinite,
      chargeLeft: Number.isFinite,
    }),
  ),
  scoreBreakdown: createOptionalValidator(
    createObjectValidator({
      decisions: Number.isFinite,
      agentChoice: isOptionalNumber,
      technique: isOptionalNumber,
      outcome: isOptionalNumber,
    }),
  ),
  agentIdByQuestionId: createOptionalValidator((value) => isPlainObject(value) && Object.values(value).every(isString)),
});

/** Returns the well-formed records of any JSON value, unchanged and in order, keeping the first of each id. */
export function sanitizeAttempts(json) {
  const attemptById = new Map();
  for (const record of Array.isArray(json) ? json : []) {
    if (isAttempt(record) && !attemptById.has(record.id)) {
      attemptById.set(record.id, record);
    }
  }
  return [...attemptById.values()].slice(0, MAX_ATTEMPT_COUNT);
}
