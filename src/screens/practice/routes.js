import { PracticeRunScreen } from './PracticeRunScreen';
import { PracticeSetupScreen } from './PracticeSetupScreen';

export const practiceRoutes = [
  { name: 'PracticeSetup', component: PracticeSetupScreen },
  // The iOS back swipe would compete with aiming drags.
  { name: 'PracticeRun', component: PracticeRunScreen, options: { gestureEnabled: false, animation: 'fade' } },
];
