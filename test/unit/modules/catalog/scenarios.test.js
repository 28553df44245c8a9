import { fireClasses, getCompatibility, getModel, getRating, scenarios } from '../../../../src/modules/catalog/catalog';

const getIds = (records) => records.map(({ id }) => id);
const getVisibleText = ({ title, fireDescription }) =>
  [title.en, title.es, fireDescription.en, fireDescription.es].join(' ');

describe.each(fireClasses)('class $code', ({ code }) => {
  const classScenarios = scenarios.filter(({ classCode }) => classCode === code);
  const safeScenarios = classScenarios.filter(({ safe }) => safe);

  test('has two safe scenarios with different extinguishers on offer', () => {
    const offers = safeScenarios.map(({ offeredModels }) => [...offeredModels].sort().join());
    expect(new Set(offers).size).toBeGreaterThanOrEqual(2);
  });

  test('has a developing fire', () => {
    expect(classScenarios).toContainEqual(expect.objectContaining({ size: 'developing' }));
  });

  test('has a blocked exit scenario whose fire and briefing equal those of a safe scenario', () => {
    const { size, startIntensity, growthRate, briefing } = classScenarios.find(({ exitBlocked }) => exitBlocked);
    expect(safeScenarios).toContainEqual(expect.objectContaining({ size, startIntensity, growthRate, briefing }));
  });
});

describe.each(scenarios)('$id', (scenario) => {
  test('is safe only if the fire is incipient and the exit is clear', () => {
    expect(scenario.safe).toBe(scenario.size === 'incipient' && !scenario.exitBlocked);
  });

  test('offers three different models', () => {
    expect(new Set(scenario.offeredModels.map(getModel)).size).toBe(3);
  });

  test('offers a rated model and one that is not rated', () => {
    const isRated = (modelId) => getRating(getCompatibility(getModel(modelId).agentId, scenario.classCode)) === 'rated';
    expect(new Set(scenario.offeredModels.map(isRated))).toEqual(new Set([true, false]));
  });
});

test('every class K scenario offers water', () => {
  const kitchenScenarios = scenarios.filter(({ classCode }) => classCode === 'K');
  expect(getIds(kitchenScenarios.filter(({ offeredModels }) => !offeredModels.includes('water9l')))).toEqual([]);
});

test('no title or fire description mentions the class, safety or the exit', () => {
  const revealingPattern = /\b(class|clase|(un)?safe|(in)?segur|exit|salida|door|puerta|block|bloque)/i;
  expect(getIds(scenarios.filter((scenario) => revealingPattern.test(getVisibleText(scenario))))).toEqual([]);
});

test('no class B scenario is a gas fire', () => {
  const liquidScenarios = scenarios.filter(({ classCode }) => classCode === 'B');
  expect(getIds(liquidScenarios.filter((scenario) => /\b(gas|propan)\b/i.test(getVisibleText(scenario))))).toEqual([]);
});
