import { ExerciseScreen } from './ExerciseScreen';

export const exerciseRoutes = [{ name: 'Exercise', component: ExerciseScreen }];
