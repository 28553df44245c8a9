export const practiceStates = {};
