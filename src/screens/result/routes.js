import { AttemptDetailScreen } from './AttemptDetailScreen';
import { ResultScreen } from './ResultScreen';

export const resultRoutes = [
  { name: 'Result', component: ResultScreen, options: { animation: 'fade', gestureEnabled: false } },
  { name: 'AttemptDetail', component: AttemptDetailScreen },
];
