import { createMemoryStorage } from '../../../../dev/createMemoryStorage';
import { createHistoryStore } from '../../../../src/modules/history/createHistoryStore';
import { buildPracticeAttempt, buildPracticeAttempts } from '../../../support/storedAttempts';

const oldAttempt = buildPracticeAttempt({ id: 'old' });
const newAttempt = buildPracticeAttempt({ id: 'new' });

function createStorageWith(records) {
  return createMemoryStorage({ attempts: JSON.stringify(records) });
}

async function launchStore(storage) {
  const store = createHistoryStore(storage);
  await store.loadHistory();
  return store;
}

function getMemoryIds(store) {
  return store.getSnapshot().value.map(({ id }) => id);
}

function getStoredIds(storage) {
  return JSON.parse(storage.getStoredValue('attempts')).map(({ id }) => id);
}

/** Blocks every call of `blockedMethodName` until the returned function is called. */
function blockMethod(storage, blockedMethodName) {
  let unblockMethod;
  const unblocked = new Promise((resolve) => {
    unblockMethod = resolve;
  });
  storage.setInterceptor((methodName) => methodName === blockedMethodName && unblocked);
  return unblockMethod;
}

describe('saving', () => {
  test('an attempt is in memory before its write has finished', async () => {
    const storage = createMemoryStorage();
    const store = await launchStore(storage);
    blockMethod(storage, 'setItem');

    store.saveAttempt(newAttempt);

    expect(getMemoryIds(store)).toEqual(['new']);
  });

  test('an attempt is there after a relaunch', async () => {
    const storage = createMemoryStorage();
    await (await launchStore(storage)).saveAttempt(newAttempt);

    expect((await launchStore(storage)).getSnapshot().value).toEqual([newAttempt]);
  });

  test('a second save of the same id changes nothing', async () => {
    const storage = createMemoryStorage();
    const store = await launchStore(storage);
    const setItem = jest.spyOn(storage, 'setItem');

    await store.saveAttempt(newAttempt);
    await store.saveAttempt({ ...newAttempt, score: 1 });

    expect(store.getSnapshot().value).toEqual([newAttempt]);
    expect(setItem).toHaveBeenCalledTimes(1);
  });

  test('an attempt saved during the launch read joins the stored attempts', async () => {
    const storage = createStorageWith([oldAttempt]);
    const unblockRead = blockMethod(storage, 'getItem');
    const store = createHistoryStore(storage);
    store.loadHistory();

    const saveResult = store.saveAttempt(newAttempt);
    unblockRead();
    await saveResult;

    expect(getStoredIds(storage)).toEqual(['new', 'old']);
  });

  test('order follows insertion even when the clock was set back', async () => {
    const store = await launchStore(createStorageWith([oldAttempt]));

    await store.saveAttempt({ ...newAttempt, startedAt: '2001-01-01T00:00:00.000Z' });

    expect(getMemoryIds(store)).toEqual(['new', 'old']);
  });

  test('attempt 2,001 evicts the oldest attempt', async () => {
    const storage = createStorageWith(buildPracticeAttempts(2000));

    await (await launchStore(storage)).saveAttempt(newAttempt);

    const storedIds = getStoredIds(storage);
    expect([storedIds.length, storedIds[0], storedIds.at(-1)]).toEqual([2000, 'new', 'attempt-1998']);
  });
});

describe('the debrief trace', () => {
  const debriefTrace = [{ intensity: 32, aimPoint: null, isDischarging: false }];

  test('is kept for the last attempt only', async () => {
    const store = await launchStore(createMemoryStorage());

    store.saveAttempt(oldAttempt, []);
    store.saveAttempt(newAttempt, debriefTrace);

    expect([store.getDebriefTrace('old'), store.getDebriefTrace('new')]).toEqual([null, debriefTrace]);
  });

  test('is not written to storage', async () => {
    const storage = createMemoryStorage();

    await (await launchStore(storage)).saveAttempt(newAttempt, debriefTrace);

    expect(JSON.parse(storage.getStoredValue('attempts'))).toEqual([newAttempt]);
  });
});

describe('after a launch read that throws', () => {
  async function launchWithFailedRead() {
    const storage = createStorageWith([oldAttempt]);
    storage.setFailing('getItem', true);
    return { storage, store: await launchStore(storage) };
  }

  test('history is empty and reports no failure', async () => {
    const { store } = await launchWithFailedRead();

    expect(store.getSnapshot()).toEqual({ value: [], isLoaded: true, hasWriteFailed: false });
  });

  test('the next save reads again and merges', async () => {
    const { storage, store } = await launchWithFailedRead();
    storage.setFailing('getItem', false);

    await store.saveAttempt(newAttempt);

    expect(getMemoryIds(store)).toEqual(['new', 'old']);
    expect(getStoredIds(storage)).toEqual(['new', 'old']);
  });

  test('the merge does not duplicate an id that is already stored', async () => {
    const { storage, store } = await launchWithFailedRead();
    storage.setFailing('getItem', false);

    await store.saveAttempt(oldAttempt);

    expect(getStoredIds(storage)).toEqual(['old']);
  });

  test('a save stays in memory and writes nothing while reads keep failing', async () => {
    const { storage, store } = await launchWithFailedRead();

    await store.saveAttempt(newAttempt);

    expect(getMemoryIds(store)).toEqual(['new']);
    expect(getStoredIds(storage)).toEqual(['old']);
  });

  test('clearing still removes the key', async () => {
    const { storage, store } = await launchWithFailedRead();

    await store.clearHistory();

    expect(storage.getStoredValue('attempts')).toBeNull();
  });
});

describe('after a write that fails', () => {
  async function launchWithFailedWrite() {
    const storage = createStorageWith([oldAttempt]);
    const store = await launchStore(storage);
    storage.setFailing('setItem', true);
    await store.saveAttempt(buildPracticeAttempt({ id: 'unsaved' }));
    storage.setFailing('setItem', false);
    return { storage, store };
  }

  test('the attempt stays in memory and the failure is reported', async () => {
    const { store } = await launchWithFailedWrite();

    expect(getMemoryIds(store)).toEqual(['unsaved', 'old']);
    expect(store.getSnapshot().hasWriteFailed).toBe(true);
  });

  test('the next write includes the attempt', async () => {
    const { storage, store } = await launchWithFailedWrite();

    await store.saveAttempt(newAttempt);

    expect(getStoredIds(storage)).toEqual(['new', 'unsaved', 'old']);
  });

  test('retrySave stores the attempt and ends the failure', async () => {
    const { storage, store } = await launchWithFailedWrite();

    await store.retrySave();

    expect(getStoredIds(storage)).toEqual(['unsaved', 'old']);
    expect(store.getSnapshot().hasWriteFailed).toBe(false);
  });

  test('clearing discards the unsaved attempt', async () => {
    const { storage, store } = await launchWithFailedWrite();

    await store.clearHistory();
    await store.saveAttempt(newAttempt);

    expect(getStoredIds(storage)).toEqual(['new']);
  });
});

describe('clearing', () => {
  test('a removal that fails resolves to false and leaves memory as it was', async () => {
    const storage = createStorageWith([oldAttempt]);
    const store = await launchStore(storage);
    storage.setFailing('removeItem', true);

    await expect(store.clearHistory()).resolves.toBe(false);
    expect(getMemoryIds(store)).toEqual(['old']);
  });

  test('a slow write cannot undo it', async () => {
    const storage = createStorageWith([oldAttempt]);
    const store = await launchStore(storage);
    const unblockWrite = blockMethod(storage, 'setItem');

    const results = [store.saveAttempt(newAttempt), store.clearHistory()];
    unblockWrite();
    await Promise.all(results);

    expect(storage.getStoredValue('attempts')).toBeNull();
  });

  test('an attempt saved while the removal is pending is kept', async () => {
    const storage = createStorageWith([oldAttempt]);
    const store = await launchStore(storage);

    await Promise.all([store.clearHistory(), store.saveAttempt(newAttempt)]);

    expect(getStoredIds(storage)).toEqual(['new']);
  });
});

describe('corrupt data', () => {
  test.each([
    ['truncated JSON', JSON.stringify([oldAttempt]).slice(0, -20)],
    ['an empty string', ''],
    ['text that is not JSON', 'undefined'],
    ['an object', JSON.stringify(oldAttempt)],
    ['a string', '"attempts"'],
    ['a number', '7'],
    ['null', 'null'],
  ])('%s gives an empty history', async (_, storedValue) => {
    const store = await launchStore(createMemoryStorage({ attempts: storedValue }));

    expect(store.getSnapshot().value).toEqual([]);
  });

  test('saving works after corrupt JSON', async () => {
    const storage = createMemoryStorage({ attempts: '[{"id":' });

    await (await launchStore(storage)).saveAttempt(newAttempt);

    expect(getStoredIds(storage)).toEqual(['new']);
  });

  test.each([[null], [7], ['attempt'], [[]], [{}]])('the record %j drops only itself', async (record) => {
    const store = await launchStore(createStorageWith([newAttempt, record, oldAttempt]));

    expect(getMemoryIds(store)).toEqual(['new', 'old']);
  });

  test.each([
    { id: '' },
    { id: 7 },
    { type: null },
    { outcome: {} },
    { score: '92' },
    { score: null },
    { score: -1 },
    { score: 101 },
    { startedAt: 'yesterday' },
    { startedAt: 1773151200000 },
    { durationSec: -1 },
    { recommendations: null },
    { recommendations: [7] },
    { mode: 7 },
    { scenarioId: {} },
    { environment: true },
    { modelId: [] },
    { endReason: 7 },
    { isAimAssisted: 'yes' },
    { decisions: { alarm: true } },
    { factors: { compat: 1, aim: 'high', coverage: 1, timeSec: 1, chargeLeft: 1 } },
    { scoreBreakdown: 30 },
    { agentIdByQuestionId: { question1: {} } },
  ])('a record with %j drops only itself', async (fields) => {
    const store = await launchStore(createStorageWith([newAttempt, buildPracticeAttempt(fields), oldAttempt]));

    expect(getMemoryIds(store)).toEqual(['new', 'old']);
  });

  test('a repeated id is listed once', async () => {
    const store = await launchStore(createStorageWith([oldAttempt, { ...oldAttempt, score: 1 }]));

    expect(store.getSnapshot().value).toEqual([oldAttempt]);
  });

  test.each([
    { scenarioId: 'warehouseSmall1' },
    { modelId: 'halotron11lb' },
    { type: 'drill' },
    { mode: 'timed' },
    { outcome: 'reignited' },
    { recommendations: ['stayLow'] },
    { weather: { windSpeed: 3 } },
    { scoreBreakdown: undefined, isAimAssisted: undefined },
  ])('a record with %p is written back whole', async (fields) => {
    const unknownAttempt = buildPracticeAttempt(fields);
    const storage = createStorageWith([unknownAttempt]);

    await (await launchStore(storage)).saveAttempt(newAttempt);

    expect(storage.getStoredValue('attempts')).toBe(JSON.stringify([newAttempt, unknownAttempt]));
  });
});
