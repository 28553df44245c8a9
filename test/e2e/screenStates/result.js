export const resultStates = {};
