export const spatialStates = {};
