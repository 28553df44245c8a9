import { createTaskQueue } from '../../utils/createTaskQueue';

/** Returns null for a missing key and for corrupt JSON. */
function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Keeps one storage `key` in memory, as the stored value plus the changes made since launch. Because the changes are
 * functions, they can be replayed on a stored value that is read late. Reads, writes and removals share one queue, and
 * no method rejects. docs/storage.md lists the guarantees.
 *
 * `sanitizeValue(json)` turns any JSON value into a valid one, and null into the default.
 */
export function createPersistentStore({ storage, key, sanitizeValue }) {
  const enqueueTask = createTaskQueue();
  const listeners = new Set();
  let snapshot = { value: sanitizeValue(null), isLoaded: false, hasWriteFailed: false };
  let changes = [];
  let isStoredValueKnown = false;
  let lastWrittenValue = null;

  function updateSnapshot(fields) {
    snapshot = { ...snapshot, ...fields };
    listeners.forEach((listener) => listener());
  }

  function replayChanges(storedJson) {
    isStoredValueKnown = true;
    updateSnapshot({ value: changes.reduce((value, applyChange) => applyChange(value), sanitizeValue(storedJson)) });
  }

  async function readUnlessKnown() {
    if (!isStoredValueKnown) {
      replayChanges(parseJson(await storage.getItem(key)));
    }
  }

  async function writeCurrentValue() {
    // A failed read rejects here, so that a value that could not be read is never overwritten.
    await readUnlessKnown();
    const { value } = snapshot;
    if (value !== lastWrittenValue) {
      await storage.setItem(key, JSON.stringify(value));
      lastWrittenValue = value;
    }
  }

  /** Resolves to whether `task` succeeded. */
  function runTask(task) {
    return enqueueTask(task).then(
      () => true,
      () => false,
    );
  }

  /** Resolves once the launch read has succeeded or failed. */
  async function loadValue() {
    await runTask(readUnlessKnown);
    updateSnapshot({ isLoaded: true });
  }

  /** Writes the value as it is when the write reaches the front of the queue. Resolves to whether it is stored. */
  async function saveValue() {
    const isSaved = await runTask(writeCurrentValue);
    if (snapshot.hasWriteFailed === isSaved) {
      updateSnapshot({ hasWriteFailed: !isSaved });
    }
    return isSaved;
  }

  /** Applies the pure function `applyChange(value)` in memory at once, then saves. */
  function updateValue(applyChange) {
    changes.push(applyChange);
    updateSnapshot({ value: applyChange(snapshot.value) });
    return saveValue();
  }

  /** Removes the key, then discards every change made before this call. Resolves to whether the key was removed. */
  function removeValue() {
    const discardedChanges = new Set(changes);
    return runTask(async () => {
      await storage.removeItem(key);
      changes = changes.filter((change) => !discardedChanges.has(change));
      lastWrittenValue = null;
      replayChanges(null);
      updateSnapshot({ hasWriteFailed: false });
    });
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { getSnapshot: () => snapshot, subscribe, loadValue, saveValue, updateValue, removeValue };
}
