export const resultRoutes = [
  {
    name: 'Result',
    getComponent: () => require('./ResultScreen').ResultScreen,
    options: { animation: 'fade', gestureEnabled: false },
  },
  { name: 'AttemptDetail', getComponent: () => require('./AttemptDetailScreen').AttemptDetailScreen },
];
