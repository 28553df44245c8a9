import { useEffect } from 'react';

const START_DELAY_MS = 300;
const ROUTE_INTERVAL_MS = 30;

/**
 * Evaluates the screen modules of `routes` after launch, one per task, so that neither the launch nor the first tap on
 * a screen waits for them.
 */
export function useScreenPreloading(routes) {
  useEffect(() => {
    const timeoutIds = routes.map(({ getComponent }, routeIndex) =>
      setTimeout(getComponent, START_DELAY_MS + routeIndex * ROUTE_INTERVAL_MS),
    );
    return () => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
  }, [routes]);
}
