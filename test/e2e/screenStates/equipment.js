export const equipmentStates = {};
