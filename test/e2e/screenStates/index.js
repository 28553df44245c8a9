import { equipmentStates } from './equipment';
import { exerciseStates } from './exercise';
import { historyStates } from './history';
import { learnStates } from './learn';
import { onboardingStates } from './onboarding';
import { practiceStates } from './practice';
import { resultStates } from './result';
import { settingsStates } from './settings';
import { spatialStates } from './spatial';

const STATES_BY_FLOW = {
  onboarding: onboardingStates,
  learn: learnStates,
  exercise: exerciseStates,
  equipment: equipmentStates,
  practice: practiceStates,
  spatial: spatialStates,
  result: resultStates,
  history: historyStates,
  settings: settingsStates,
};

/** Every screen and state. `openState(app)` drives the preview from launch to that state. */
export const screenStates = Object.entries(STATES_BY_FLOW).flatMap(([flowName, states]) =>
  Object.entries(states).map(([stateName, openState]) => ({ name: `${flowName}-${stateName}`, openState })),
);
