import { trigger } from 'react-native-haptic-feedback';

const METHOD_BY_FEEDBACK_TYPE = {
  selection: 'selection',
  light: 'impactLight',
  heavy: 'impactHeavy',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
};

export const haptics = {
  triggerFeedback: (feedbackType) => trigger(METHOD_BY_FEEDBACK_TYPE[feedbackType]),
};
