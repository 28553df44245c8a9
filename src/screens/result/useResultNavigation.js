import { StackActions, useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { getScenario } from '../../modules/catalog/catalog';

/** Returns the actions that leave Result, and sends Android back to Home, whichever screen is below Result. */
export function useResultNavigation(attempt) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  usePreventRemove(isFocused, ({ data: { action } }) => {
    navigation.dispatch(action.type === 'GO_BACK' ? StackActions.popTo('Home') : action);
  });

  // The second tap of a double tap arrives after this screen has lost focus.
  const dispatchWhileFocused = (action) => navigation.isFocused() && navigation.dispatch(action);

  function createRetryAction() {
    if (attempt.type === 'exercise') {
      return StackActions.replace('Exercise');
    }
    const { mode, scenarioId, environment, isAimAssisted } = attempt;
    // The learner now knows the scenario, so a retry is recorded as chosen.
    return StackActions.replace('PracticeRun', {
      mode,
      scenarioId,
      environment,
      isAimAssisted,
      isScenarioRandom: false,
    });
  }

  function createSetupAction() {
    const { classCode } = getScenario(attempt.scenarioId);
    return StackActions.replace('PracticeSetup', { mode: attempt.mode, classCode });
  }

  return {
    goHome: () => dispatchWhileFocused(StackActions.popTo('Home')),
    retryAttempt: () => dispatchWhileFocused(createRetryAction()),
    chooseScenario: () => dispatchWhileFocused(createSetupAction()),
  };
}
