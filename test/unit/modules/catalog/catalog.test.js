import {
  agents,
  findAgent,
  findModel,
  findQuestion,
  findScenario,
  fireClasses,
  getAgent,
  getAgentsByRating,
  getCompatibility,
  getFireClass,
  getFireClassesByRating,
  getLesson,
  getLocation,
  getModel,
  getModelForAgent,
  getRating,
  getScenario,
  isAppliedGently,
  models,
  questions,
  scenarios,
} from '../../../../src/modules/catalog/catalog';
import compatibilities from '../../../../src/modules/catalog/data/compatibility.json';

const EXPECTED_RATINGS_BY_AGENT_ID = {
  water: ['rated', 'dangerous', 'dangerous', 'dangerous', 'dangerous'],
  foam: ['rated', 'rated', 'dangerous', 'dangerous', 'dangerous'],
  abcDryChemical: ['rated', 'rated', 'rated', 'dangerous', 'unrated'],
  bcDryChemical: ['unrated', 'rated', 'rated', 'dangerous', 'unrated'],
  carbonDioxide: ['unrated', 'rated', 'rated', 'dangerous', 'unrated'],
  dryPowder: ['unrated', 'unrated', 'unrated', 'rated', 'unrated'],
  wetChemical: ['rated', 'unrated', 'dangerous', 'dangerous', 'rated'],
};

const getPairName = ({ agentId, classCode }) => `${agentId}/${classCode}`;

describe('lookups', () => {
  test.each([
    ['classCode', getFireClass],
    ['agentId', getAgent],
    ['modelId', getModel],
    ['scenarioId', getScenario],
    ['lessonId', getLesson],
    ['locationId', getLocation],
  ])('an unknown %s throws an error that names it', (parameterName, getRecord) => {
    expect(() => getRecord('missing')).toThrow(`Unknown ${parameterName} "missing"`);
  });

  test('an unknown agent and class pair throws an error that names it', () => {
    expect(() => getCompatibility('water', 'F')).toThrow('"water/F"');
  });

  test.each([findAgent, findModel, findQuestion, findScenario])('%p returns undefined for an unknown id', (find) => {
    expect(find('missing')).toBeUndefined();
  });

  test('getAgentsByRating lists the agents in catalog order', () => {
    const agentIds = getAgentsByRating('C', 'dangerous').map(({ id }) => id);
    expect(agentIds).toEqual(['water', 'foam', 'wetChemical']);
  });

  test.each([
    ['foam', 'B', true],
    ['foam', 'A', false],
    ['dryPowder', 'D', true],
    ['wetChemical', 'K', true],
    ['abcDryChemical', 'B', false],
  ])('isAppliedGently(%s, %s) is %s', (agentId, classCode, expectedResult) => {
    expect(isAppliedGently(agentId, classCode)).toBe(expectedResult);
  });
});

describe.each(Object.entries({ agents, models, questions, scenarios }))('%s', (_, records) => {
  const ids = records.map(({ id }) => id);

  test('have unique ids', () => {
    expect(new Set(ids).size).toBe(ids.length);
  });

  test('have ids of at most 24 ASCII characters, since ids are stored', () => {
    expect(ids.filter((id) => !/^\w{1,24}$/.test(id))).toEqual([]);
  });
});

describe('classes and agents', () => {
  test('the classes are A, B, C, D and K', () => {
    expect(fireClasses.map(({ code }) => code)).toEqual(['A', 'B', 'C', 'D', 'K']);
  });

  test('each agent has exactly one model', () => {
    expect(new Set(agents.map(({ id }) => getModelForAgent(id)))).toEqual(new Set(models));
  });

  test.each(agents)('the classes of $id are the ones that it is rated for', (agent) => {
    expect(agent.classes).toEqual(getFireClassesByRating(agent.id, 'rated').map(({ code }) => code));
  });

  test('PASS applies to every agent but dry powder', () => {
    expect(agents.filter(({ passApplies }) => !passApplies).map(({ id }) => id)).toEqual(['dryPowder']);
  });

  test('the agents that are applied gently have specialist steps', () => {
    const agentIds = agents.filter(({ specialistSteps }) => specialistSteps.length > 0).map(({ id }) => id);
    expect(agentIds).toEqual(['foam', 'dryPowder', 'wetChemical']);
  });

  test('every model has 8 to 25 seconds of charge', () => {
    expect(models.filter(({ chargeSeconds }) => !(chargeSeconds >= 8 && chargeSeconds <= 25))).toEqual([]);
  });
});

describe('compatibility', () => {
  test('there is one record for each agent and class', () => {
    const expectedPairNames = agents.flatMap(({ id }) => fireClasses.map(({ code }) => `${id}/${code}`));
    expect(compatibilities.map(getPairName)).toEqual(expectedPairNames);
  });

  test('the ratings equal the reference table', () => {
    const getRatings = (agentId) => fireClasses.map(({ code }) => getRating(getCompatibility(agentId, code)));
    expect(Object.fromEntries(agents.map(({ id }) => [id, getRatings(id)]))).toEqual(EXPECTED_RATINGS_BY_AGENT_ID);
  });

  test('an unrated agent has a factor of at most 0.2', () => {
    expect(compatibilities.filter((record) => getRating(record) === 'unrated' && record.factor > 0.2)).toEqual([]);
  });

  test('a dangerous agent has a factor of 0', () => {
    expect(compatibilities.filter(({ escalates, factor }) => escalates && factor !== 0)).toEqual([]);
  });

  test('each record has its own reason', () => {
    expect(new Set(compatibilities.map(({ reason }) => reason.en)).size).toBe(35);
  });

  test('ABC, BC and CO2 on class K carry the splash warning', () => {
    const warnedRecords = compatibilities.filter(({ warning }) => warning?.en.includes('can splash burning oil'));
    expect(warnedRecords.map(getPairName)).toEqual(['abcDryChemical/K', 'bcDryChemical/K', 'carbonDioxide/K']);
  });
});
