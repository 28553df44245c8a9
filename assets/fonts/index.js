export const fontSources = {
  'Barlow-Regular': require('./Barlow-Regular.ttf'),
  'Barlow-SemiBold': require('./Barlow-SemiBold.ttf'),
  'BarlowSemiCondensed-Bold': require('./BarlowSemiCondensed-Bold.ttf'),
};
