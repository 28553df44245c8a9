export const settingsStates = {};
