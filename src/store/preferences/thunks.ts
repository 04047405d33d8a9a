import type { PaymentMode } from '../../core/payment/types';
import { requirePinCheck } from '../auth/guards';
import { startBackgroundTask } from '../backgroundTask';
import { cancelConfirmation } from '../payment/thunks';
import { syncWallet } from '../sync/thunks';
import type { AppThunk } from '../types';

export function setPaymentMode(paymentMode: PaymentMode): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { preferences }) => {
    if (paymentMode === 'quick') {
      dispatch(requirePinCheck());
    }
    await preferences.update((current) => ({ ...current, paymentMode }));
    dispatch(cancelConfirmation());
    dispatch(startBackgroundTask(syncWallet()));
  };
}
