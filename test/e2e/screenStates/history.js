export const historyStates = {};
