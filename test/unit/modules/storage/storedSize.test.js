import { Buffer } from 'node:buffer';

import { createMemoryStorage } from '../../../../dev/createMemoryStorage';
import { agents, models, questions, scenarios } from '../../../../src/modules/catalog/catalog';
import { createExerciseAttempt } from '../../../../src/modules/exercise/createExerciseAttempt';
import { QUESTION_COUNT } from '../../../../src/modules/exercise/selection';
import { MAX_ATTEMPT_COUNT } from '../../../../src/modules/history/attemptSchema';
import { createHistoryStore } from '../../../../src/modules/history/createHistoryStore';
import { createPracticeAttempt } from '../../../../src/modules/scoring/createPracticeAttempt';
import { MAX_RECOMMENDATION_COUNT } from '../../../../src/modules/scoring/recommendations';

const MAX_STORED_BYTE_COUNT = 1_800_000;
const MAX_ID_LENGTH = 24;
const UUID_LENGTH = 36;
const LONGEST_TIMING = { startedAt: '2026-03-10T14:00:00.000Z', durationSec: 99999.999 };
const LONGEST_RECOMMENDATIONS = Array(MAX_RECOMMENDATION_COUNT).fill('r'.repeat(MAX_ID_LENGTH));

function sortByLongestId(records) {
  return [...records].sort((first, second) => second.id.length - first.id.length);
}

function createLargestExercise() {
  const agentId = sortByLongestId(agents)[0].id;
  const answers = sortByLongestId(questions)
    .slice(0, QUESTION_COUNT)
    .map(({ id }) => [id, agentId]);
  return createExerciseAttempt({ ...LONGEST_TIMING, agentIdByQuestionId: Object.fromEntries(answers) });
}

function createLargestPracticeRun() {
  return createPracticeAttempt({
    ...LONGEST_TIMING,
    mode: 'assessment',
    scenario: sortByLongestId(scenarios)[0],
    environment: 'spatial',
    isAimAssisted: false,
    isScenarioRandom: false,
    decisions: { alarm: false, exitChecked: false, intervened: true },
    run: {
      model: sortByLongestId(models)[0],
      outcome: 'notExtinguished',
      endReason: 'dangerousAgent',
      factors: { compat: 0.125, aim: 0.999, coverage: 0.999, timeSec: 24.999, chargeLeft: 0.999 },
      isPinSkipped: false,
    },
  });
}

test.each([
  ['exercises', createLargestExercise],
  ['practice runs', createLargestPracticeRun],
])('2,000 of the largest %s take less than 1,800,000 bytes', async (_, createAttempt) => {
  const storage = createMemoryStorage();
  const store = createHistoryStore(storage);
  const largestAttempt = { ...createAttempt(), recommendations: LONGEST_RECOMMENDATIONS };

  await Promise.all(
    Array.from({ length: MAX_ATTEMPT_COUNT }, (__, index) =>
      store.saveAttempt({ ...largestAttempt, id: String(index).padStart(UUID_LENGTH, '0') }),
    ),
  );

  const storedValue = storage.getStoredValue('attempts');
  expect(JSON.parse(storedValue)).toHaveLength(2000);
  expect(Buffer.byteLength(storedValue)).toBeLessThan(MAX_STORED_BYTE_COUNT);
});
