import {
  advanceRunState,
  createRunState,
  endRunState,
  getRunFactors,
} from '../../../../src/modules/simulation/simulation';

const IDLE = { isPinPulled: false, isSqueezing: false, aimPoint: { x: 0, y: 0 } };
const DANGEROUS = { factor: 0, escalates: true };

// With these defaults one tick adds 0.1 of growth, and removes 1 at full aim and coverage.
function createState({
  startIntensity = 40,
  growthRate = 1,
  chargeSeconds = 10,
  compatibility = { factor: 1, escalates: false },
  mode = 'assessment',
} = {}) {
  return createRunState({
    scenario: { startIntensity, growthRate },
    model: { chargeSeconds },
    agent: { suppressRate: 10 },
    compatibility,
    mode,
  });
}

const squeezeAt = (x, y = 0) => ({ isPinPulled: true, isSqueezing: true, aimPoint: { x, y } });
const moveTo = (x) => ({ ...squeezeAt(x), isSqueezing: false });
const repeatInput = (input, tickCount) => Array(tickCount).fill(input);
const applyInputs = (runState, inputs) => inputs.reduce((state, input) => advanceRunState(state, input), runState);

describe('intensity', () => {
  test('grows by a tenth of growthRate in a tick', () => {
    expect(advanceRunState(createState({ growthRate: 2 }), IDLE).intensity).toBeCloseTo(40.2);
  });

  test('falls by a tenth of suppressRate with a full sweep of the base', () => {
    expect(applyInputs(createState(), [squeezeAt(-0.5), squeezeAt(0.5)]).intensity).toBeCloseTo(40.2 - 1);
  });

  test('falls 0.3 times as fast on the flames', () => {
    expect(applyInputs(createState(), [squeezeAt(-0.5, 0.4), squeezeAt(0.5, 0.4)]).intensity).toBeCloseTo(40.2 - 0.3);
  });

  test('does not fall off target', () => {
    expect(applyInputs(createState(), [squeezeAt(-0.5, -1), squeezeAt(0.5, -1)]).intensity).toBeCloseTo(40.2);
  });

  test('falls in proportion to the coverage', () => {
    expect(applyInputs(createState(), [squeezeAt(0), squeezeAt(0.25)]).intensity).toBeCloseTo(40.2 - 0.25);
  });

  test('falls in proportion to the compatibility factor', () => {
    const runState = createState({ compatibility: { factor: 0.2, escalates: false } });
    expect(applyInputs(runState, [squeezeAt(-0.5), squeezeAt(0.5)]).intensity).toBeCloseTo(40.2 - 0.2);
  });

  test('does not fall for movement without discharge', () => {
    expect(applyInputs(createState(), [moveTo(-0.5), moveTo(0.5), squeezeAt(0)]).intensity).toBeCloseTo(40.3);
  });

  test('does not fall for a sweep that is over 20 elapsed ticks old', () => {
    const inputs = [squeezeAt(-0.5), ...repeatInput(moveTo(0), 19), squeezeAt(0.5)];
    expect(applyInputs(createState(), inputs).intensity).toBeCloseTo(42.1);
  });
});

describe('pin', () => {
  const squeezeWithPinIn = { ...squeezeAt(0), isPinPulled: false };

  test.each(['guided', 'assessment'])('blocks the discharge in %s mode', (mode) => {
    expect(getRunFactors(advanceRunState(createState({ mode }), squeezeWithPinIn)).timeSec).toBe(0);
  });

  test('comes out with the squeeze in free mode', () => {
    const runState = advanceRunState(createState({ mode: 'free' }), squeezeWithPinIn);
    expect(runState).toMatchObject({ isDischarging: true, isPinSkipped: true });
  });

  test('is not skipped when it was pulled first in free mode', () => {
    expect(applyInputs(createState({ mode: 'free' }), [moveTo(0), squeezeAt(0)]).isPinSkipped).toBe(false);
  });
});

describe('dangerous agent', () => {
  test('adds 40 and escalates on the first discharge, at any aim', () => {
    const runState = advanceRunState(createState({ compatibility: DANGEROUS }), squeezeAt(5, 5));
    expect(runState).toMatchObject({ intensity: 80, outcome: 'escalated', endReason: 'dangerousAgent' });
  });

  test('clamps the intensity to 100', () => {
    const runState = createState({ compatibility: DANGEROUS, startIntensity: 65 });
    expect(advanceRunState(runState, squeezeAt(0)).intensity).toBe(100);
  });

  test('does nothing until it is discharged', () => {
    expect(advanceRunState(createState({ compatibility: DANGEROUS }), moveTo(0)).outcome).toBeNull();
  });
});

describe('end of the run', () => {
  test('is extinguished when the intensity reaches 0', () => {
    const runState = applyInputs(createState({ startIntensity: 0.5 }), [squeezeAt(-0.5), squeezeAt(0.5)]);
    expect(runState).toMatchObject({ intensity: 0, outcome: 'extinguished' });
  });

  test('is escalated when the intensity reaches 100', () => {
    const runState = advanceRunState(createState({ startIntensity: 99.95 }), IDLE);
    expect(runState).toMatchObject({ intensity: 100, outcome: 'escalated', endReason: 'fireGrew' });
  });

  test('is escalated on the tick in which the growth adds up to exactly 100', () => {
    const runState = applyInputs(createState({ startIntensity: 50, growthRate: 1 }), repeatInput(IDLE, 500));
    expect(runState).toMatchObject({ elapsedTickCount: 500, outcome: 'escalated' });
  });

  test('is notExtinguished on the tick that empties the charge', () => {
    const runState = applyInputs(createState({ chargeSeconds: 8 }), repeatInput(squeezeAt(0), 90));
    expect(runState).toMatchObject({ elapsedTickCount: 80, outcome: 'notExtinguished', endReason: 'chargeEmpty' });
  });

  test('is extinguished when the last of the charge puts the fire out', () => {
    const runState = createState({ startIntensity: 0.5, chargeSeconds: 0.2 });
    expect(applyInputs(runState, [squeezeAt(-0.5), squeezeAt(0.5)]).outcome).toBe('extinguished');
  });

  test('is notExtinguished after 600 ticks', () => {
    const runState = applyInputs(createState({ startIntensity: 10 }), repeatInput(IDLE, 610));
    expect(runState).toMatchObject({ elapsedTickCount: 600, outcome: 'notExtinguished', endReason: 'timeLimit' });
  });

  test('is notExtinguished when the learner leaves', () => {
    expect(endRunState(createState(), 'learnerLeft').outcome).toBe('notExtinguished');
  });

  test('is not changed by a later tick', () => {
    const endedState = endRunState(createState(), 'learnerLeft');
    expect(advanceRunState(endedState, squeezeAt(0))).toBe(endedState);
  });

  test('is not changed by a later end reason', () => {
    const endedState = endRunState(createState(), 'extinguished');
    expect(endRunState(endedState, 'learnerLeft')).toBe(endedState);
  });
});

describe('getRunFactors', () => {
  test('gives an aim and a coverage of 0 with no discharge', () => {
    expect(getRunFactors(advanceRunState(createState(), IDLE))).toEqual({
      compat: 1,
      aim: 0,
      coverage: 0,
      timeSec: 0,
      chargeLeft: 1,
    });
  });

  test('averages over the discharging ticks only, to three decimals', () => {
    const inputs = [IDLE, squeezeAt(-0.5), squeezeAt(0, 0.4), moveTo(0), squeezeAt(0.5)];
    // aim = (1 + 0.3 + 1) / 3; coverage = (0 + 0.5 + 1) / 3; chargeLeft = 1 - 3 / 100
    expect(getRunFactors(applyInputs(createState(), inputs))).toEqual({
      compat: 1,
      aim: 0.767,
      coverage: 0.5,
      timeSec: 0.3,
      chargeLeft: 0.97,
    });
  });

  test('counts a discharge with no aimPoint as off target', () => {
    const inputs = [squeezeAt(0), { ...squeezeAt(0), aimPoint: null }];
    expect(getRunFactors(applyInputs(createState(), inputs))).toMatchObject({ aim: 0.5, coverage: 0, timeSec: 0.2 });
  });
});
