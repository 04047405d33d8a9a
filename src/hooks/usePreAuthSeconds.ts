import { useCallback, useSyncExternalStore } from 'react';

import { selectPreAuth } from '../store/payment/selectors';
import { usePlatform } from './useAppContext';
import { useAppSelector } from './useAppStore';

const POLL_INTERVAL_MS = 250;

/** Returns the seconds until the PreAuth expires, or null if there is none. */
export function usePreAuthSeconds(): number | null {
  const { clock } = usePlatform();
  const expiresAtElapsedMs = useAppSelector(selectPreAuth)?.expiresAtElapsedMs;
  const hasPreAuth = expiresAtElapsedMs !== undefined;

  const subscribe = useCallback(
    (listener: () => void) => {
      if (!hasPreAuth) {
        return () => {};
      }
      const timer = setInterval(listener, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [hasPreAuth],
  );

  return useSyncExternalStore(subscribe, () =>
    hasPreAuth ? Math.max(0, Math.ceil((expiresAtElapsedMs - clock.getElapsedMs()) / 1000)) : null,
  );
}
