import { useSyncExternalStore } from 'react';

const subscribeToNothing = () => () => {};

/** Returns `selectValue(snapshot)`, and renders only when that value changes. It is null while `controller` is. */
export function useRunSnapshot(controller, selectValue) {
  return useSyncExternalStore(controller?.subscribe ?? subscribeToNothing, () =>
    controller === null ? null : selectValue(controller.getSnapshot()),
  );
}
