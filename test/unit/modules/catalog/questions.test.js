import { icons } from '../../../../assets/interface';
import {
  fireClasses,
  getCompatibility,
  getFireClass,
  getLocation,
  getRating,
  questions,
} from '../../../../src/modules/catalog/catalog';

const getMatchingIds = (predicate) => questions.filter(predicate).map(({ id }) => id);
const getScenarioText = ({ scenario }) => `${scenario.en} ${scenario.es}`.toLowerCase();

test.each(fireClasses)('class $code has at least 12 questions', ({ code }) => {
  expect(getMatchingIds(({ classCode }) => classCode === code).length).toBeGreaterThanOrEqual(12);
});

test.each(questions)('$id marks exactly the rated options as correct', ({ classCode, options, correct }) => {
  expect(correct).toEqual(options.filter((agentId) => getRating(getCompatibility(agentId, classCode)) === 'rated'));
});

test('every question has 3 or 4 different options', () => {
  const isValid = ({ options }) => [3, 4].includes(options.length) && new Set(options).size === options.length;
  expect(getMatchingIds((question) => !isValid(question))).toEqual([]);
});

test('every question has a correct and an incorrect option', () => {
  expect(getMatchingIds(({ options, correct }) => correct.length === 0 || correct.length === options.length)).toEqual(
    [],
  );
});

test('no two questions have the same text', () => {
  expect(new Set(questions.map(getScenarioText)).size).toBe(questions.length);
});

test('no question names its class', () => {
  const namesClass = (question) =>
    ['class ', 'clase ', ...Object.values(getFireClass(question.classCode).name)].some((term) =>
      getScenarioText(question).includes(term.toLowerCase()),
    );
  expect(getMatchingIds(namesClass)).toEqual([]);
});

test('no question uses a term that describes a fire to leave', () => {
  const withdrawalPattern = /solvent|lithium|leak|propane|spread|smoke|ceiling|\bwall\b|closet|blocked|\bdust\b/i;
  expect(getMatchingIds(({ scenario }) => withdrawalPattern.test(scenario.en))).toEqual([]);
});

test('no question has an extinguisher used on a pan at home', () => {
  expect(getMatchingIds(({ classCode, locationId }) => classCode === 'K' && locationId === 'home')).toEqual([]);
});

test('every class K question says whether there is a hood system', () => {
  expect(getMatchingIds(({ classCode, scenario }) => classCode === 'K' && !scenario.en.includes('hood'))).toEqual([]);
});

test('CO2 is a correct answer only in a large room', () => {
  const isInLargeRoom = ({ scenario }) => /large|open plant/.test(scenario.en);
  expect(getMatchingIds((question) => question.correct.includes('carbonDioxide') && !isInLargeRoom(question))).toEqual(
    [],
  );
});

test('every question has a location with a bundled icon', () => {
  expect(getMatchingIds(({ locationId }) => !(getLocation(locationId).iconName in icons))).toEqual([]);
});
