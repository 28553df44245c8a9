import { useDeferredValue } from 'react';

/** Mounts `children` in an interruptible render after the first one. It is for content out of view, or secondary. */
export function Deferred({ children }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
