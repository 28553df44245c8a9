import { createMemoryStorage } from '../../../../dev/createMemoryStorage';
import { createHistoryStore } from '../../../../src/modules/history/createHistoryStore';
import { createSettingsStore } from '../../../../src/modules/settings/createSettingsStore';
import { deleteAllData } from '../../../../src/modules/storage/deleteAllData';

function deleteAllDataFrom(storage) {
  const { clearHistory } = createHistoryStore(storage);
  const { deleteSettings } = createSettingsStore(storage);
  return deleteAllData({ clearHistory, deleteSettings });
}

test('deleteAllData removes attempts, then settings', async () => {
  const storage = createMemoryStorage();
  const removeItem = jest.spyOn(storage, 'removeItem');

  await expect(deleteAllDataFrom(storage)).resolves.toBe(true);
  expect(removeItem.mock.calls).toEqual([['attempts'], ['settings']]);
});

test('deleteAllData keeps the settings when the attempts cannot be removed', async () => {
  const storage = createMemoryStorage({ settings: '{"language":"es"}' });
  jest.spyOn(storage, 'removeItem').mockRejectedValueOnce(new Error('Database locked'));

  await expect(deleteAllDataFrom(storage)).resolves.toBe(false);
  expect(storage.getStoredValue('settings')).toBe('{"language":"es"}');
});
