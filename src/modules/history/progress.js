import { findScenario, fireClasses } from '../catalog/catalog';

function hasDischarged(attempt) {
  return attempt.type === 'practice' && attempt.factors?.timeSec > 0;
}

/**
 * Maps each class code to the score of its newest run in which an extinguisher was discharged, or to null. A run that
 * the learner left before discharging says nothing about technique, so it does not count.
 */
export function getLatestScoreByClass(attempts) {
  const latestScoreByClass = Object.fromEntries(fireClasses.map(({ code }) => [code, null]));
  for (const attempt of attempts.filter(hasDischarged)) {
    const scenario = findScenario(attempt.scenarioId);
    if (scenario) {
      latestScoreByClass[scenario.classCode] ??= attempt.score;
    }
  }
  return latestScoreByClass;
}

/** Returns the code of the first untried class, or else of the first class with the lowest score. */
export function suggestNextClass(latestScoreByClass) {
  const classCodes = fireClasses.map(({ code }) => code);
  const untriedCode = classCodes.find((code) => latestScoreByClass[code] === null);
  const lowestScore = Math.min(...Object.values(latestScoreByClass));
  return untriedCode ?? classCodes.find((code) => latestScoreByClass[code] === lowestScore);
}
