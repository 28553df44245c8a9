import { render, renderHook } from '@testing-library/react-native';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { findWorkletProblems } from '../support/findWorkletProblems';

function getPlainValue() {
  return 1;
}

function callPlainFunction() {
  'worklet';
  return getPlainValue();
}

function callLaterWorklet() {
  'worklet';
  return getLaterValue();
}

function getLaterValue() {
  'worklet';
  return 1;
}

const expectedProblem = expect.stringContaining('"getPlainValue" runs on the UI thread but is not a worklet');

test('a plain function that is called through another worklet is found', () => {
  const worklet = () => {
    'worklet';
    return callPlainFunction();
  };
  expect(findWorkletProblems(worklet)).toEqual([expectedProblem]);
});

test('a worklet that is defined after its caller is found', () => {
  expect(findWorkletProblems(callLaterWorklet)).toEqual([expect.stringContaining('"getLaterValue" is undefined')]);
});

test('a plain function that is passed to scheduleOnRN is allowed', () => {
  const worklet = () => {
    'worklet';
    scheduleOnRN(getPlainValue);
  };
  expect(findWorkletProblems(worklet)).toEqual([]);
});

test('the callback of a Reanimated hook is checked', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  renderHook(() => useDerivedValue(() => getPlainValue()));
  expect(logError).toHaveBeenCalledWith(expectedProblem);
});

test('the callback of a gesture is checked', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <GestureDetector gesture={Gesture.Tap().onEnd(() => getPlainValue())}>
      <View />
    </GestureDetector>,
    { wrapper: GestureHandlerRootView },
  );
  expect(logError).toHaveBeenCalledWith(expectedProblem);
});
