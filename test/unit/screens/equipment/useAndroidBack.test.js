import { NavigationContainer } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { useAndroidBack } from '../../../../src/screens/equipment/viewer/useAndroidBack';
import { pressAndroidBack } from '../../../support/deviceEvents';

test('Android back calls onBack, and does not reach an earlier listener', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const [leaveScreen, onBack] = [jest.fn(), jest.fn()];
  BackHandler.addEventListener('hardwareBackPress', leaveScreen);
  renderHook(() => useAndroidBack(onBack), { wrapper: NavigationContainer });
  await pressAndroidBack();
  expect(onBack).toHaveBeenCalledTimes(1);
  expect(leaveScreen).not.toHaveBeenCalled();
});
