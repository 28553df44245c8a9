// Checks every function that the app hands to the UI thread in any test. A problem is logged, which fails that test.
import { findWorkletProblems } from './findWorkletProblems';

// jest.mock factories may only use outer variables whose names start with "mock".
function mockReportProblems(values) {
  const callbacks = values.filter((value) => typeof value === 'function');
  callbacks.flatMap((callback) => findWorkletProblems(callback)).forEach((problem) => console.error(problem));
}

jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  const hookNames = ['useAnimatedReaction', 'useAnimatedStyle', 'useDerivedValue', 'useEvent', 'useFrameCallback'];
  const animationNames = ['withDecay', 'withRepeat', 'withSpring', 'withTiming'];
  const checkedFunctions = [...hookNames, ...animationNames].map((name) => {
    const callChecked = (...values) => {
      mockReportProblems(values);
      return reanimated[name](...values);
    };
    return [name, Object.assign(callChecked, reanimated[name])];
  });
  return { __esModule: true, ...reanimated, ...Object.fromEntries(checkedFunctions) };
});

jest.mock('react-native-gesture-handler', () => {
  const gestureHandler = jest.requireActual('react-native-gesture-handler');
  function GestureDetector(props) {
    const uiThreadGestures = props.gesture.toGestureArray().filter((gesture) => !gesture.config.runOnJS);
    uiThreadGestures.forEach((gesture) => mockReportProblems(Object.values(gesture.handlers)));
    return <gestureHandler.GestureDetector {...props} />;
  }
  return Object.create(gestureHandler, { GestureDetector: { value: GestureDetector } });
});
