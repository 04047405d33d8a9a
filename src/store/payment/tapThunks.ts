import type { AuthRequest, HistoryEntry, TapDecline, TapOutcome } from '../../core/payment/types';
import { describeAuthRequest, describeTapDecline } from '../../i18n/paymentText';
import type { PhoneState } from '../../platform/types';
import { selectLimits } from '../account/selectors';
import { startBackgroundTask } from '../backgroundTask';
import { selectIsForeground } from '../device/selectors';
import { checkDeviceAndSync, syncWallet } from '../sync/thunks';
import type { AppThunk, RootState } from '../types';
import { waitForState } from '../waitForState';
import { cancelTapNotice, showPaymentNotice, showTapNotice } from './notices';
import { selectPaymentContext } from './paymentContext';
import { selectHistoryEntry, selectTapReadiness } from './selectors';
import { resultWaitEnded, resultWaitStarted, tapFlowChanged, type TapFlow } from './slice';
import { refreshPaymentSnapshot } from './snapshot';
import { chooseNextPaymentCard, showTapFlow } from './thunks';

const RESULT_TIMEOUT_MS = 30_000;

/** With the app closed, the notice is the result: no screen waits for the next launch. */
function showResultInOpenApp(flow: TapFlow): AppThunk {
  return (dispatch, getState) => {
    if (selectIsForeground(getState())) {
      dispatch(showTapFlow(flow));
    } else {
      dispatch(tapFlowChanged(null));
    }
  };
}

/** Keeps live updates connected until the bank has decided. */
function waitForBankResult(entryId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const isDecided = (state: RootState) =>
      selectHistoryEntry(state, entryId)?.status !== 'initiated';
    dispatch(resultWaitStarted());
    await dispatch(waitForState(isDecided, RESULT_TIMEOUT_MS));
    dispatch(resultWaitEnded());
  };
}

function presentPayment(entry: HistoryEntry): AppThunk {
  return (dispatch) => {
    dispatch(chooseNextPaymentCard(null));
    dispatch(showResultInOpenApp({ step: 'result', entryId: entry.id }));
    dispatch(cancelTapNotice());
    dispatch(showPaymentNotice(entry.id));
    dispatch(startBackgroundTask(waitForBankResult(entry.id)));
  };
}

function presentAuthRequest(request: AuthRequest): AppThunk {
  return (dispatch, getState, { i18n, platform }) => {
    dispatch(showTapFlow({ step: request.level === 'app' ? 'enterPin' : 'unlockPhone', request }));
    const limits = selectLimits(getState());
    if (selectIsForeground(getState()) || limits === null) {
      return;
    }
    // Android may silently refuse to open a screen from the background, so a notice asks too.
    dispatch(showTapNotice(describeAuthRequest(i18n.t, request, limits)));
    if (request.level === 'app') {
      platform.systemUi.openApp();
    } else {
      platform.systemUi.requestPhoneUnlock();
    }
  };
}

function presentDecline(engineDecline: TapDecline): AppThunk {
  return (dispatch, getState, { i18n }) => {
    // The engine cannot tell an empty wallet from a chosen card that the bank has closed.
    const isCardRemoved = selectTapReadiness(getState()) === 'cardRemoved';
    const decline: TapDecline = isCardRemoved
      ? { ...engineDecline, reason: 'cardRemoved' }
      : engineDecline;
    dispatch(showResultInOpenApp({ step: 'declined', decline }));
    dispatch(showTapNotice(describeTapDecline(i18n.t, decline)));
  };
}

function completeTap(outcome: TapOutcome): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform }) => {
    platform.cardEmulation.stopPresentment(outcome.kind === 'initiated' ? 'success' : 'failure');
    dispatch(refreshPaymentSnapshot());
    switch (outcome.kind) {
      case 'initiated':
        dispatch(presentPayment(outcome.entry));
        break;
      case 'authRequested':
        dispatch(presentAuthRequest(outcome.request));
        break;
      case 'declined':
        dispatch(presentDecline(outcome.decline));
        break;
    }
    // Root detection blocks this thread, so it must not run just before the second tap.
    await dispatch<Promise<unknown>>(
      outcome.kind === 'authRequested' ? syncWallet() : checkDeviceAndSync(),
    );
  };
}

/** Resolves to the response APDU. Everything that the terminal does not wait for follows later. */
export function handleApdu(
  command: Uint8Array,
  phoneState: PhoneState,
): AppThunk<Promise<Uint8Array>> {
  return async (dispatch, getState, { engine }) => {
    const context = selectPaymentContext(getState(), phoneState);
    const { response, outcome } = await engine.processApdu(command, context);
    if (outcome !== null) {
      dispatch(startBackgroundTask(completeTap(outcome)));
    }
    return response;
  };
}
