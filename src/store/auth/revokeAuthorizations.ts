import { cancelConfirmation, chooseNextPaymentCard, dismissTapFlow } from '../payment/thunks';
import type { AppThunk } from '../types';
import { appLocked, authorizationsRevoked } from './slice';

/** Locks the app, and ends everything that the user has granted for the next payment. */
export function revokeAuthorizations(): AppThunk {
  return (dispatch) => {
    dispatch(authorizationsRevoked());
    dispatch(appLocked());
    dispatch(dismissTapFlow());
    dispatch(cancelConfirmation());
    dispatch(chooseNextPaymentCard(null));
  };
}
