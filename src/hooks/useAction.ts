import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from './useAppContext';
import { useToast } from './useToast';

/**
 * Wraps `action` for use as an event handler. Calls are ignored while its promise is pending. An
 * exception is reported and shown as a toast.
 */
export function useAction<Arguments extends unknown[]>(
  action: (...parameters: Arguments) => unknown,
): [runAction: (...parameters: Arguments) => void, isPending: boolean] {
  const { t } = useTranslation();
  const { crashReporter } = usePlatform();
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);
  // A second press can arrive before `isPending` has rendered.
  const isRunningRef = useRef(false);

  async function runAction(parameters: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      const result = action(...parameters);
      if (result !== undefined) {
        setIsPending(true);
        await Promise.resolve(result);
      }
    } catch (error) {
      crashReporter.reportError(error);
      showToast('error', t('failure.unexpected'));
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return [(...parameters) => void runAction(parameters), isPending];
}
