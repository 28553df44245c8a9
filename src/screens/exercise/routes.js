export const exerciseRoutes = [{ name: 'Exercise', getComponent: () => require('./ExerciseScreen').ExerciseScreen }];
