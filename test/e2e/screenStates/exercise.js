export const exerciseStates = {};
