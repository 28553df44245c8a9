import { scenarios } from '../catalog/catalog';

export function getMatchingScenarios(classCode, size) {
  return scenarios.filter((scenario) => scenario.classCode === classCode && scenario.size === size);
}

/** Returns the first safe scenario of `classCode` and `size`, or the first one where none is safe. */
export function getDefaultScenario(classCode, size) {
  const matchingScenarios = getMatchingScenarios(classCode, size);
  return matchingScenarios.find((scenario) => scenario.safe) ?? matchingScenarios[0];
}

/** `randomValue` is from 0 (inclusive) to 1 (exclusive). */
export function getRandomScenario(randomValue) {
  return scenarios[Math.floor(randomValue * scenarios.length)];
}
