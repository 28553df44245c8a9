import * as fc from 'fast-check';

import { createMemoryStorage } from '../../../../dev/createMemoryStorage';
import { createHistoryStore } from '../../../../src/modules/history/createHistoryStore';
import { createSettingsStore } from '../../../../src/modules/settings/createSettingsStore';
import { deleteAllData } from '../../../../src/modules/storage/deleteAllData';
import { buildPracticeAttempt } from '../../../support/storedAttempts';

const SEED = 20260310;
const SEQUENCE_COUNT = 2000;
const MICROTASK_FLUSH_COUNT = 25;

async function flushMicrotasks() {
  for (let index = 0; index < MICROTASK_FLUSH_COUNT; index += 1) {
    await Promise.resolve();
  }
}

/**
 * Runs the stores over a storage whose calls stay pending until `settleCall` lets one succeed or throw, and keeps a
 * model built only from what the stores report to their callers.
 */
function createSimulatedApp() {
  const storage = createMemoryStorage();
  const model = {
    // Oldest first.
    createdIds: [],
    // Reported as written, and not covered by a later clear that succeeded.
    durableIds: new Set(),
    // Saved since the last launch, and not covered by a later clear that succeeded.
    sessionIds: new Set(),
    // Saved before a clear that succeeded.
    clearedIds: new Set(),
  };
  let pendingCalls = [];
  let historyStore;
  let settingsStore;

  storage.setInterceptor(() => new Promise((resolve, reject) => pendingCalls.push({ resolve, reject })));

  /** Abandons the pending calls, as when the process is terminated, and starts new stores. */
  function relaunch() {
    pendingCalls = [];
    model.sessionIds.clear();
    historyStore = createHistoryStore(storage);
    settingsStore = createSettingsStore(storage);
    historyStore.loadHistory();
    settingsStore.loadSettings();
  }

  async function saveAttempt() {
    const id = `attempt-${model.createdIds.length}`;
    model.createdIds.push(id);
    model.sessionIds.add(id);
    // A successful write also covers every earlier attempt since launch whose own write failed.
    const includedIds = [...model.sessionIds];
    if (await historyStore.saveAttempt(buildPracticeAttempt({ id }))) {
      includedIds
        .filter((includedId) => !model.clearedIds.has(includedId))
        .forEach((savedId) => model.durableIds.add(savedId));
    }
  }

  async function clearHistory() {
    const coveredIds = [...model.createdIds];
    const isCleared = await historyStore.clearHistory();
    for (const id of isCleared ? coveredIds : []) {
      model.clearedIds.add(id);
      model.durableIds.delete(id);
      model.sessionIds.delete(id);
    }
    return isCleared;
  }

  function settleCall({ callIndex, isFailure }) {
    const [call] = pendingCalls.splice(callIndex % Math.max(1, pendingCalls.length), 1);
    if (isFailure) {
      call?.reject(new Error('Simulated storage failure'));
    } else {
      call?.resolve();
    }
  }

  relaunch();
  return {
    model,
    commands: {
      relaunch,
      saveAttempt,
      clearHistory,
      settleCall,
      updateSettings: () => settingsStore.updateSettings({ haptics: false }),
      deleteAllData: () => deleteAllData({ clearHistory, deleteSettings: settingsStore.deleteSettings }),
    },
    getMemoryIds: () => historyStore.getSnapshot().value.map(({ id }) => id),
    getStoredIds: () => JSON.parse(storage.getStoredValue('attempts') ?? '[]').map(({ id }) => id),
  };
}

function findViolations(ids, requiredIds, { createdIds, clearedIds }) {
  const newestFirstIds = createdIds.filter((id) => ids.includes(id)).reverse();
  return [
    ...[...requiredIds].filter((id) => !ids.includes(id)).map((id) => `${id} is lost`),
    ...ids.filter((id) => clearedIds.has(id)).map((id) => `${id} came back after a clear`),
    ...(ids.join() === newestFirstIds.join() ? [] : [`[${ids}] has a duplicate or is out of order`]),
  ];
}

const commandArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constant({ name: 'saveAttempt' }) },
  {
    weight: 4,
    arbitrary: fc.record({ name: fc.constantFrom('clearHistory', 'deleteAllData', 'updateSettings', 'relaunch') }),
  },
  {
    weight: 12,
    arbitrary: fc.record({
      name: fc.constant('settleCall'),
      callIndex: fc.nat(1),
      isFailure: fc.constantFrom(false, false, true),
    }),
  },
);

test('no written attempt is lost or duplicated, and no cleared attempt comes back, whatever storage does', async () => {
  const property = fc.asyncProperty(
    fc.array(commandArbitrary, { minLength: 1, maxLength: 60, size: 'max' }),
    async (commands) => {
      const app = createSimulatedApp();
      await flushMicrotasks();

      for (const command of commands) {
        app.commands[command.name](command);
        await flushMicrotasks();

        const violations = [
          ...findViolations(app.getStoredIds(), app.model.durableIds, app.model).map((text) => `In storage, ${text}`),
          ...findViolations(app.getMemoryIds(), app.model.sessionIds, app.model).map((text) => `In memory, ${text}`),
        ];
        expect(violations).toEqual([]);
      }
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT });
}, 120_000);
