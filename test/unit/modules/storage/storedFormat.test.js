import { createMemoryStorage } from '../../../../dev/createMemoryStorage';
import { findAgent, findModel, findQuestion, findScenario } from '../../../../src/modules/catalog/catalog';
import { createHistoryStore } from '../../../../src/modules/history/createHistoryStore';
import { createSettingsStore } from '../../../../src/modules/settings/createSettingsStore';
// Data as release 1.0.0 stored it. Never edit this fixture: a new format version gets a fixture of its own.
import version1 from '../../../fixtures/storedDataVersion1.json';

function createVersion1Storage() {
  return createMemoryStorage({
    settings: JSON.stringify(version1.settings),
    attempts: JSON.stringify(version1.attempts),
  });
}

test('version 1 settings open whole', async () => {
  const store = createSettingsStore(createVersion1Storage());

  await store.loadSettings();

  expect(store.getSnapshot().value).toMatchObject(version1.settings);
});

test('version 1 attempts open whole', async () => {
  const store = createHistoryStore(createVersion1Storage());

  await store.loadHistory();

  expect(store.getSnapshot().value).toEqual(version1.attempts);
});

test('the catalog still has every id that the version 1 attempts name', () => {
  const lookups = version1.attempts.flatMap(({ scenarioId, modelId, agentIdByQuestionId }) => [
    [scenarioId, findScenario],
    [modelId, findModel],
    ...Object.keys(agentIdByQuestionId ?? {}).map((questionId) => [questionId, findQuestion]),
    ...Object.values(agentIdByQuestionId ?? {}).map((agentId) => [agentId, findAgent]),
  ]);

  const unknownIds = lookups.filter(([id, findRecord]) => id !== null && !findRecord(id)).map(([id]) => id);

  expect(unknownIds).toEqual([]);
});
