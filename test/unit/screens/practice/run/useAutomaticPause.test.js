import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useAutomaticPause } from '../../../../../src/screens/practice/run/useAutomaticPause';
import { openNotificationShade } from '../../../../support/deviceEvents';

test('the notification shade pauses a run on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const controller = { pauseRun: jest.fn() };
  renderHook(() => useAutomaticPause(controller, false));
  await openNotificationShade();
  expect(controller.pauseRun).toHaveBeenCalledTimes(1);
});
