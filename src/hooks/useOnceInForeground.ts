import { useEffect, useEffectEvent } from 'react';

import { usePlatform } from './useAppContext';

/** Calls `callback` once, as soon as `isEnabled` is true and the app is in the foreground. */
export function useOnceInForeground(callback: () => void, isEnabled: boolean): void {
  const { lifecycle } = usePlatform();
  const runCallback = useEffectEvent(callback);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    if (lifecycle.isForeground()) {
      runCallback();
      return undefined;
    }
    const unsubscribe = lifecycle.subscribe((event) => {
      if (event === 'foreground') {
        unsubscribe();
        runCallback();
      }
    });
    return unsubscribe;
  }, [isEnabled, lifecycle]);
}
