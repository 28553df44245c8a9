import { act, render, screen } from '@testing-library/react-native';
import { requireOptionalNativeModule } from 'expo';
import { createRef, Profiler } from 'react';
import { Linking, Platform } from 'react-native';
import { isEmulator, isLowRamDevice } from 'react-native-device-info';
import { makeMutable } from 'react-native-reanimated';
import { Camera, VisionCamera } from 'react-native-vision-camera';
import { createSpatialSession } from '../../../src/services/createSpatialSession';
import { CAMERA_STOP_TIMEOUT_MS } from '../../../src/services/spatial/CameraPreview';
import { NativeTrackingView } from '../../../src/services/spatial/nativeModule';

const mockPlaceAnchor = jest.fn();

jest.mock('expo', () => ({
  requireOptionalNativeModule: jest.fn(),
  // As in Expo, the view is a class whose instance carries the native view functions.
  requireNativeView: () =>
    class extends require('react').Component {
      placeAnchor = mockPlaceAnchor;
      render() {
        return null;
      }
    },
}));
jest.mock('react-native-device-info', () => ({ isEmulator: jest.fn(), isLowRamDevice: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

const spatialSession = createSpatialSession();

describe('getCapabilities', () => {
  const SUPPORTED = { isWorldTrackingSupported: true, isHandTrackingSupported: true };
  const UNSUPPORTED = { isWorldTrackingSupported: false, isHandTrackingSupported: false };
  const getTrackingSupport = jest.fn();

  beforeEach(() => {
    getTrackingSupport.mockResolvedValue(SUPPORTED);
    requireOptionalNativeModule.mockReturnValue({ getTrackingSupport });
    isEmulator.mockResolvedValue(false);
    isLowRamDevice.mockReturnValue(false);
  });

  test('reports what the native module supports', async () => {
    expect(await spatialSession.getCapabilities()).toMatchObject(SUPPORTED);
  });

  test('is unsupported when the native module is absent', async () => {
    requireOptionalNativeModule.mockReturnValue(null);
    expect(await spatialSession.getCapabilities()).toMatchObject(UNSUPPORTED);
  });

  test('is unsupported on an emulator', async () => {
    isEmulator.mockResolvedValue(true);
    expect(await spatialSession.getCapabilities()).toMatchObject(UNSUPPORTED);
  });

  test('is unsupported on a low-memory device', async () => {
    isLowRamDevice.mockReturnValue(true);
    expect(await spatialSession.getCapabilities()).toMatchObject(UNSUPPORTED);
  });

  test('is unsupported when the native check fails', async () => {
    getTrackingSupport.mockRejectedValue(new Error('Availability check failed'));
    expect(await spatialSession.getCapabilities()).toMatchObject(UNSUPPORTED);
  });

  test.each([
    ['android', true],
    ['ios', false],
  ])('on %s, isGoogleArService is %s', async (platform, expectedValue) => {
    jest.replaceProperty(Platform, 'OS', platform);
    expect((await spatialSession.getCapabilities()).isGoogleArService).toBe(expectedValue);
  });
});

describe('permission', () => {
  test.each([
    ['authorized', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
    ['not-determined', 'undetermined'],
  ])('the native status %s reads as %s', async (nativeStatus, expectedStatus) => {
    VisionCamera.cameraPermissionStatus = nativeStatus;
    expect(await spatialSession.getPermissionStatus()).toBe(expectedStatus);
  });

  test('an accepted request is granted', async () => {
    VisionCamera.requestCameraPermission.mockResolvedValue(true);
    expect(await spatialSession.requestPermission()).toBe('granted');
  });

  test('a refused request is denied, even while the system allows asking again', async () => {
    VisionCamera.cameraPermissionStatus = 'not-determined';
    VisionCamera.requestCameraPermission.mockResolvedValue(false);
    expect(await spatialSession.requestPermission()).toBe('denied');
  });

  test("openSystemSettings opens the app's settings page", async () => {
    await spatialSession.openSystemSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('CameraPreview', () => {
  const { CameraPreview } = spatialSession;

  function renderPreview() {
    const callbacks = { onStopped: jest.fn(), onError: jest.fn() };
    render(<CameraPreview isActive {...callbacks} />);
    return { ...callbacks, deactivate: () => screen.rerender(<CameraPreview isActive={false} {...callbacks} />) };
  }

  function getCameraProps() {
    return screen.UNSAFE_getByType(Camera).props;
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('stops the camera when deactivated', () => {
    renderPreview().deactivate();
    expect(getCameraProps().isActive).toBe(false);
  });

  test('does not report a stop while the camera is still stopping', () => {
    const { onStopped, deactivate } = renderPreview();
    deactivate();
    jest.advanceTimersByTime(CAMERA_STOP_TIMEOUT_MS - 1);
    expect(onStopped).not.toHaveBeenCalled();
  });

  test('reports the stop as soon as the camera does', () => {
    const { onStopped, deactivate } = renderPreview();
    deactivate();
    getCameraProps().onStopped();
    expect(onStopped).toHaveBeenCalledTimes(1);
  });

  test('reports the stop after the timeout when the camera does not', () => {
    const { onStopped, deactivate } = renderPreview();
    deactivate();
    jest.advanceTimersByTime(CAMERA_STOP_TIMEOUT_MS);
    expect(onStopped).toHaveBeenCalledTimes(1);
  });

  test('reports one stop when the camera event is followed by the timeout', () => {
    const { onStopped, deactivate } = renderPreview();
    deactivate();
    getCameraProps().onStopped();
    jest.advanceTimersByTime(CAMERA_STOP_TIMEOUT_MS);
    expect(onStopped).toHaveBeenCalledTimes(1);
  });

  test('ignores a stop that the system causes while it is active', () => {
    const { onStopped } = renderPreview();
    getCameraProps().onStopped();
    expect(onStopped).not.toHaveBeenCalled();
  });

  test('reports no stop after unmounting', () => {
    const { onStopped, deactivate } = renderPreview();
    deactivate();
    screen.unmount();
    jest.advanceTimersByTime(CAMERA_STOP_TIMEOUT_MS);
    expect(onStopped).not.toHaveBeenCalled();
  });

  test('reports a camera error by code', () => {
    const { onError } = renderPreview();
    getCameraProps().onError(new Error('Camera is in use'));
    expect(onError).toHaveBeenCalledWith({ code: 'cameraUnavailable' });
  });
});

describe('TrackingView', () => {
  const { TrackingView } = spatialSession;
  const POSE = { viewProjectionMatrix: Array.from({ length: 16 }, (_, index) => index), cameraPosition: [0, 1.4, 0] };

  function renderTrackingView() {
    const props = {
      ref: createRef(),
      cameraPose: makeMutable(null),
      onPlanesChange: jest.fn(),
      onTrackingChange: jest.fn(),
      onHandChange: jest.fn(),
      onError: jest.fn(),
    };
    const onRender = jest.fn();
    render(
      <Profiler id="trackingView" onRender={onRender}>
        <TrackingView isActive {...props} />
      </Profiler>,
    );
    return { ...props, onRender };
  }

  function emitNativeEvent(eventName, payload) {
    act(() => screen.UNSAFE_getByType(NativeTrackingView).props[eventName]({ nativeEvent: payload }));
  }

  test('writes a pose to cameraPose', () => {
    const { cameraPose } = renderTrackingView();
    emitNativeEvent('onPose', { ...POSE, anchorPosition: [0, 0, -2] });
    expect(cameraPose.get()).toEqual({ ...POSE, anchorPosition: [0, 0, -2] });
  });

  test('gives a pose without an anchor a null anchorPosition', () => {
    const { cameraPose } = renderTrackingView();
    emitNativeEvent('onPose', POSE);
    expect(cameraPose.get().anchorPosition).toBeNull();
  });

  test('does not render for a pose', () => {
    const { onRender } = renderTrackingView();
    onRender.mockClear();
    emitNativeEvent('onPose', POSE);
    expect(onRender).not.toHaveBeenCalled();
  });

  test('clears cameraPose on unmount', () => {
    const { cameraPose } = renderTrackingView();
    emitNativeEvent('onPose', POSE);
    screen.unmount();
    expect(cameraPose.get()).toBeNull();
  });

  const planes = [{ id: 'floor', boundary: [[0, 0, 0]] }];
  const joints = { wrist: { x: 0.5, y: 0.6, confidence: 0.9 } };
  test.each([
    ['onPlanesChange', { planes }, planes],
    ['onTrackingChange', { state: 'lost', reason: 'interrupted' }, { state: 'lost', reason: 'interrupted' }],
    ['onTrackingChange', { state: 'tracking' }, { state: 'tracking', reason: null }],
    ['onHandChange', { joints }, joints],
    ['onHandChange', {}, null],
    ['onError', { code: 'sessionFailed' }, { code: 'sessionFailed' }],
  ])('unwraps the %s payload %j', (eventName, payload, expectedValue) => {
    const props = renderTrackingView();
    emitNativeEvent(eventName, payload);
    expect(props[eventName]).toHaveBeenCalledWith(expectedValue);
  });

  test('placeAnchor resolves to the position under the point', async () => {
    mockPlaceAnchor.mockImplementation(async (x, y) => [x / 100, 0, -y / 100]);
    const { ref } = renderTrackingView();
    expect(await ref.current.placeAnchor(100, 200)).toEqual([1, 0, -2]);
  });

  test('placeAnchor resolves to null for a miss', async () => {
    mockPlaceAnchor.mockResolvedValue(undefined);
    const { ref } = renderTrackingView();
    expect(await ref.current.placeAnchor(100, 200)).toBeNull();
  });
});
