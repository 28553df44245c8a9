import { selectRecommendations } from '../../../../src/modules/scoring/recommendations';

const SAFE_SCENARIO = { safe: true, exitBlocked: false };
const BLOCKED_EXIT_SCENARIO = { safe: false, exitBlocked: true };
const DEVELOPING_SCENARIO = { safe: false, exitBlocked: false };
const NO_DISCHARGE = { aim: 0, coverage: 0, timeSec: 0 };

function createRun({ factors, ...overrides } = {}) {
  return {
    model: { agentId: 'abcDryChemical' },
    outcome: 'extinguished',
    endReason: 'extinguished',
    isPinSkipped: false,
    factors: { compat: 1, aim: 1, coverage: 0.9, timeSec: 6, chargeLeft: 0.5, ...factors },
    ...overrides,
  };
}

function selectIds({ scenario = SAFE_SCENARIO, decisions, run = createRun() } = {}) {
  return selectRecommendations({
    scenario,
    decisions: { alarm: true, exitChecked: true, intervened: true, ...decisions },
    run,
  });
}

describe('safety misses', () => {
  test('fighting with the exit blocked recommends leaving', () => {
    expect(selectIds({ scenario: BLOCKED_EXIT_SCENARIO })).toEqual(['leaveIfExitBlocked']);
  });

  test('fighting a developing fire recommends leaving', () => {
    expect(selectIds({ scenario: DEVELOPING_SCENARIO, run: null })).toEqual(['leaveIfSpreading']);
  });

  test('come before the weakest factor', () => {
    const run = createRun({ factors: { aim: 0.3 } });
    expect(selectIds({ decisions: { alarm: false }, run })).toEqual(['raiseAlarm', 'aimAtBase']);
  });

  test('fill all three positions when there are three', () => {
    const decisions = { alarm: false, exitChecked: false };
    const run = createRun({ factors: { aim: 0.3 } });
    expect(selectIds({ scenario: DEVELOPING_SCENARIO, decisions, run })).toEqual([
      'leaveIfSpreading',
      'raiseAlarm',
      'checkExit',
    ]);
  });
});

describe('weakest factor', () => {
  test('aim below 0.5 recommends the base, even with less coverage', () => {
    expect(selectIds({ run: createRun({ factors: { aim: 0.49, coverage: 0.1 } }) })).toEqual(['aimAtBase']);
  });

  test('aim below coverage recommends the base', () => {
    expect(selectIds({ run: createRun({ factors: { aim: 0.6, coverage: 0.7 } }) })).toEqual(['aimAtBase']);
  });

  test('coverage below aim recommends a full sweep', () => {
    expect(selectIds({ run: createRun({ factors: { aim: 0.81, coverage: 0.77 } }) })).toEqual(['sweepFullWidth']);
  });

  test.each([0, 0.2])('compat %p recommends another agent and no technique', (compat) => {
    expect(selectIds({ run: createRun({ factors: { compat, aim: 0, coverage: 0 } }) })).toEqual(['matchAgent']);
  });
});

describe('pin', () => {
  test('a skipped pin recommends pulling it', () => {
    expect(selectIds({ run: createRun({ isPinSkipped: true }) })).toEqual(['pullPin']);
  });

  test('a run that times out with no discharge recommends pulling it', () => {
    const run = createRun({ outcome: 'notExtinguished', endReason: 'timeLimit', factors: NO_DISCHARGE });
    expect(selectIds({ run })).toEqual(['pullPin']);
  });
});

describe('with nothing to correct', () => {
  test('an extinguished fire gets the steps that follow a real one', () => {
    expect(selectIds()).toEqual(['backAway', 'watchForReignition', 'recharge']);
  });

  test('wet chemical is emptied first', () => {
    expect(selectIds({ run: createRun({ model: { agentId: 'wetChemical' } }) })[0]).toBe('emptyAndRecharge');
  });

  test('good technique that came too late recommends starting sooner', () => {
    expect(selectIds({ run: createRun({ outcome: 'notExtinguished', endReason: 'chargeEmpty' }) })).toEqual([
      'startSooner',
    ]);
  });

  test('leaving during the run is not corrected', () => {
    const run = createRun({ outcome: 'notExtinguished', endReason: 'learnerLeft', factors: NO_DISCHARGE });
    expect(selectIds({ run })).toEqual(['stayOut']);
  });

  test('a withdrawal recommends staying out', () => {
    expect(selectIds({ decisions: { intervened: false }, run: null })).toEqual(['stayOut']);
  });

  test('a withdrawal with the exit blocked first recommends another exit', () => {
    expect(selectIds({ scenario: BLOCKED_EXIT_SCENARIO, decisions: { intervened: false }, run: null })).toEqual([
      'useAnotherExit',
      'stayOut',
    ]);
  });
});
