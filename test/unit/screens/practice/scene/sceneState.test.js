import {
  advanceSceneState,
  createSceneState,
  ENDING_DURATION_MS,
  STEPS_PER_SECOND,
} from '../../../../../src/screens/practice/scene/sceneState';

const ENDING_SEC = ENDING_DURATION_MS / 1000;
const START_STATE = createSceneState({ intensity: 32, hasSpread: false });
const IDLE_INPUT = {
  intensity: 32,
  aimPoint: { x: 0, y: 0 },
  isDischarging: false,
  consequence: null,
  isMotionReduced: false,
};

function advanceFor(durationSec, inputChanges, startState = START_STATE) {
  const input = { ...IDLE_INPUT, ...inputChanges };
  return Array.from({ length: Math.round(durationSec * STEPS_PER_SECOND) }).reduce(
    (state) => advanceSceneState(state, input),
    startState,
  );
}

test('while nothing happens, only the clock of the fire changes', () => {
  expect(advanceFor(1, {})).toEqual({ ...START_STATE, fireSec: expect.closeTo(1) });
});

test('a jump in intensity is spread over several steps', () => {
  expect(advanceFor(1 / STEPS_PER_SECOND, { intensity: 72 }).intensity).toBeCloseTo(40.8);
});

test("the drawn intensity settles on the run's", () => {
  expect(advanceFor(2, { intensity: 72 }).intensity).toBe(72);
});

test('flames move at half speed under reduced motion', () => {
  expect(advanceFor(1, { isMotionReduced: true }).fireSec).toBeCloseTo(0.5);
});

test('the cloud lingers after the spray stops', () => {
  const state = advanceFor(0.3, {}, advanceFor(1, { isDischarging: true }));
  expect(state).toMatchObject({ sprayLevel: 0, impactLevel: expect.closeTo(0.625) });
});

test.each([{ x: 1.2, y: 0 }, null, { x: NaN, y: 0 }])('a discharge at %p does not disturb the flames', (aimPoint) => {
  expect(advanceFor(1, { isDischarging: true, aimPoint })).toMatchObject({ sprayLevel: 1, hitLevel: 0, hitX: 0 });
});

test('residue builds up where the agent suppresses the fire', () => {
  expect(advanceFor(1, { isDischarging: true, intensity: 20 }).residueLevel).toBeGreaterThan(0);
});

test('no residue builds up from aiming at the flames', () => {
  expect(advanceFor(1, { isDischarging: true, intensity: 20, aimPoint: { x: 0, y: 0.6 } }).residueLevel).toBe(0);
});

test('a fire that is out has died into smoke by the end of the ending', () => {
  expect(advanceFor(ENDING_SEC, { intensity: 0 })).toMatchObject({ burnLevel: 0, steamLevel: 1 });
});

test('a dangerous agent is seen arriving, though the run ended on its first tick', () => {
  expect(advanceFor(0.3, { consequence: 'dangerousAgent' }).sprayLevel).toBe(1);
});

test('a dangerous agent has stopped by the end of the ending', () => {
  expect(advanceFor(ENDING_SEC, { consequence: 'dangerousAgent', isDischarging: true }).sprayLevel).toBe(0);
});

test('a developing fire has spread from the first frame', () => {
  expect(createSceneState({ intensity: 65, hasSpread: true }).spreadLevel).toBe(1);
});

test('a fire that grew has spread by the end of the ending', () => {
  expect(advanceFor(ENDING_SEC, { intensity: 100, consequence: 'fireGrew' }).spreadLevel).toBe(1);
});
