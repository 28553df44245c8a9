export const practiceRoutes = [
  { name: 'PracticeSetup', getComponent: () => require('./PracticeSetupScreen').PracticeSetupScreen },
  // The iOS back swipe would compete with aiming drags.
  {
    name: 'PracticeRun',
    getComponent: () => require('./PracticeRunScreen').PracticeRunScreen,
    options: { gestureEnabled: false, animation: 'fade' },
  },
];
