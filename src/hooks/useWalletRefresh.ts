import { useTranslation } from 'react-i18next';

import { summarizeFailure } from '../i18n/failureText';
import { syncWallet } from '../store/sync/thunks';
import { useAppDispatch } from './useAppStore';
import { useToast } from './useToast';

/** Returns a sync that the user has requested, so a failure is shown. */
export function useWalletRefresh(): () => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return async () => {
    const result = await dispatch(syncWallet());
    if (result !== 'synced') {
      showToast('error', summarizeFailure(t, result));
    }
  };
}
