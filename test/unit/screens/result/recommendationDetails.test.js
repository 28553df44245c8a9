import { getRecommendationDetails } from '../../../../src/screens/result/recommendationDetails';

test.each([
  ['dryPowder', 'D', 'aimAtBaseGently'],
  ['wetChemical', 'K', 'aimAtBaseGently'],
  ['foam', 'B', 'aimAtBaseGently'],
  ['foam', 'A', 'aimAtBase'],
  ['abcDryChemical', 'B', 'aimAtBase'],
])('advice on aim for %s on class %s uses the text %s', (agentId, classCode, expectedTextId) => {
  expect(getRecommendationDetails(['aimAtBase'], { agentId, classCode })[0].textId).toBe(expectedTextId);
});

test('technique with metal powder links to its own steps, since PASS does not apply', () => {
  expect(getRecommendationDetails(['sweepFullWidth'], { agentId: 'dryPowder', classCode: 'D' })[0].link).toMatchObject({
    routeName: 'AgentDetail',
    params: { agentId: 'dryPowder' },
  });
});

test('a wrong agent links to the class of the fire', () => {
  expect(getRecommendationDetails(['matchAgent'], { agentId: 'water', classCode: 'K' })[0].link).toMatchObject({
    routeName: 'FireClassDetail',
    params: { classCode: 'K' },
  });
});

test('a wrong agent links to the general lesson where the class is unknown', () => {
  expect(getRecommendationDetails(['matchAgent'], {})[0].link).toMatchObject({ params: { lessonId: 'classVsAgent' } });
});

test('unknown and repeated ids are left out', () => {
  const details = getRecommendationDetails(['constructor', 'raiseAlarm', 'raiseAlarm'], {});
  expect(details.map(({ textId }) => textId)).toEqual(['raiseAlarm']);
});
