import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';

/** Returns the actions that leave Result, and sends Android back to Home instead of the finished run's set-up. */
export function useResultNavigation(attempt) {
  const navigation = useNavigation();

  usePreventRemove(true, ({ data: { action } }) => {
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

  return {
    goHome: () => dispatchWhileFocused(StackActions.popTo('Home')),
    retryAttempt: () => dispatchWhileFocused(createRetryAction()),
    chooseScenario: () => dispatchWhileFocused(StackActions.popTo('PracticeSetup', { mode: attempt.mode })),
  };
}
