import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/**
 * While `isEnabled`, blocks any navigation that removes the screen (close button, Android back) until
 * `confirmLeave` is called. A replace action passes, since that is how a flow moves on to its result.
 */
export function useLeaveConfirmation(isEnabled) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);

  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (action.type === 'REPLACE') {
      navigation.dispatch(action);
    } else {
      setPendingAction(action);
    }
  });

  return {
    isConfirmingLeave: pendingAction !== null,
    cancelLeave: () => setPendingAction(null),
    confirmLeave: () => {
      setPendingAction(null);
      if (navigation.isFocused()) {
        navigation.dispatch(pendingAction);
      }
    },
  };
}
