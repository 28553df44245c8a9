import { act } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

const backListeners = [];
const appStateListenersByType = { change: [], blur: [] };

function addListener(listeners, listener) {
  listeners.push(listener);
  return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
}

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => addListener(backListeners, listener));
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((type, listener) => addListener(appStateListenersByType[type] ?? [], listener));
});

/** Calls the back listeners, newest first, until one handles the event, as Android does. */
export async function pressAndroidBack() {
  await act(async () => backListeners.findLast((listener) => listener()));
}

/** `appState` is 'active', 'inactive' or 'background'. */
export async function setAppState(appState) {
  await act(async () => [...appStateListenersByType.change].forEach((listener) => listener(appState)));
}

/** Android reports the notification shade as a 'blur' event, with no change of the app state. */
export async function openNotificationShade() {
  await act(async () => [...appStateListenersByType.blur].forEach((listener) => listener()));
}
