export const learnStates = {};
