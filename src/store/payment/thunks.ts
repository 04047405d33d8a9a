import { isInScope } from '../../core/payment/appAuth';
import { PRE_AUTH_DURATION_MS } from '../../core/payment/constants';
import type { PreAuthScope } from '../../core/payment/types';
import { describeTapAgain } from '../../i18n/paymentText';
import { requireFreshCheck } from '../auth/guards';
import type { AppThunk, RootState } from '../types';
import { waitForState } from '../waitForState';
import { cancelTapNotice, showTapNotice } from './notices';
import { selectPreAuth, selectTapFlow } from './selectors';
import { nextPaymentCardChosen, tapFlowChanged, type TapFlow } from './slice';
import { refreshPaymentSnapshot } from './snapshot';

/** After this time the user has left the terminal, and opens the app for another reason. */
const TAP_FLOW_TIMEOUT_MS = 60_000;

export function chooseNextPaymentCard(walletCardId: string | null): AppThunk {
  return (dispatch) => {
    dispatch(nextPaymentCardChosen(walletCardId));
  };
}

export function startPresentment(message: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { platform }) => platform.cardEmulation.startPresentment(message);
}

export function showTapFlow(flow: TapFlow): AppThunk {
  return (dispatch, _getState, { platform }) => {
    dispatch(tapFlowChanged({ flow, startElapsedMs: platform.clock.getElapsedMs() }));
  };
}

/** Also withdraws an authorization that was given for one tap. */
export function dismissTapFlow(): AppThunk {
  return (dispatch, getState) => {
    const flow = selectTapFlow(getState());
    if (flow === null) {
      return;
    }
    dispatch(tapFlowChanged(null));
    dispatch(cancelTapNotice());
    if (flow.step === 'tapAgain' || selectPreAuth(getState())?.scope) {
      dispatch(cancelConfirmation());
    }
  };
}

export function dismissStaleTapFlow(): AppThunk {
  return (dispatch, getState, { platform }) => {
    const { latestTap } = getState().payment;
    if (
      latestTap !== null &&
      platform.clock.getElapsedMs() - latestTap.startElapsedMs >= TAP_FLOW_TIMEOUT_MS
    ) {
      dispatch(dismissTapFlow());
    }
  };
}

export function continueAfterPhoneUnlock(): AppThunk {
  return (dispatch, getState, { i18n }) => {
    dispatch(dismissStaleTapFlow());
    const flow = selectTapFlow(getState());
    if (flow?.step === 'unlockPhone') {
      dispatch(showTapFlow({ step: 'tapAgain', request: flow.request }));
      dispatch(showTapNotice(describeTapAgain(i18n.t, flow.request)));
    }
  };
}

export function cancelConfirmation(): AppThunk {
  return (dispatch, _getState, { engine }) => {
    engine.cancelPreAuth();
    dispatch(refreshPaymentSnapshot());
  };
}

/** Only updates the screens: the engine checks the expiry itself, at the tap. */
function endPreAuthAtExpiry(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const selectExpiry = (state: RootState) => selectPreAuth(state)?.expiresAtElapsedMs;
    const expiry = selectExpiry(getState());
    const hasEndedEarly = await dispatch(
      waitForState((state) => selectExpiry(state) !== expiry, PRE_AUTH_DURATION_MS),
    );
    if (!hasEndedEarly) {
      dispatch(cancelConfirmation());
    }
    if (selectPreAuth(getState()) === null && selectTapFlow(getState())?.step === 'tapAgain') {
      dispatch(dismissTapFlow());
    }
  };
}

function grantPreAuth(scope: PreAuthScope | null): AppThunk {
  return (dispatch, _getState, { engine }) => {
    dispatch(requireFreshCheck());
    engine.grantPreAuth(scope);
    dispatch(refreshPaymentSnapshot());
    void dispatch(endPreAuthAtExpiry());
  };
}

/** Authorizes one payment of any amount. */
export function confirmNextPayment(): AppThunk {
  return grantPreAuth(null);
}

/** Authorizes the payment that the prompt showed, unless a later tap has requested another. */
export function confirmTap({ type, amountMinor, currency }: PreAuthScope): AppThunk {
  return (dispatch, getState) => {
    const scope = { type, amountMinor, currency };
    const flow = selectTapFlow(getState());
    if (flow?.step === 'enterPin' && isInScope(flow.request.payment, scope)) {
      dispatch(grantPreAuth(scope));
      dispatch(showTapFlow({ step: 'tapAgain', request: flow.request }));
      dispatch(cancelTapNotice());
    }
  };
}
