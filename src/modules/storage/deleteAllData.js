/**
 * Removes the attempts, then the settings, and resolves to whether both were removed. In this order a failure leaves
 * the learner in Settings, in their language, where the app can report it.
 */
export async function deleteAllData({ clearHistory, deleteSettings }) {
  return (await clearHistory()) && deleteSettings();
}
