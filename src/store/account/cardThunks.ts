import { getApiFailure } from '../../core/api/errors';
import { PROVISIONING_TIMEOUT_MS } from '../../core/api/sendRequest';
import type { ApiFailure } from '../../core/api/types';
import type { OutboxEntry } from '../../core/sync/outbox';
import { startBackgroundTask } from '../backgroundTask';
import { selectKeyCount, selectNextPaymentCardId } from '../payment/selectors';
import { chooseNextPaymentCard } from '../payment/thunks';
import { flushOutbox, syncWallet } from '../sync/thunks';
import type { AppThunk, RootState } from '../types';
import { waitForState } from '../waitForState';
import { selectWalletCard } from './selectors';

export type AddCardResult = 'added' | ApiFailure;

function waitForProvisioning(
  walletCardId: string,
  deadlineElapsedMs: number,
): AppThunk<Promise<AddCardResult>> {
  return async (dispatch, getState, { platform }) => {
    const isSynced = (await dispatch(syncWallet())) === 'synced';

    function selectResult(state: RootState): AddCardResult | null {
      const card = selectWalletCard(state, walletCardId);
      if (card === null) {
        // The server removes a card that it cannot provision.
        return isSynced ? 'provisioning_refused' : null;
      }
      if (card.status === 'suspended') {
        return 'card_suspended_by_issuer';
      }
      return selectKeyCount(state, walletCardId) > 0 ? 'added' : null;
    }

    const remainingMs = deadlineElapsedMs - platform.clock.getElapsedMs();
    await dispatch(waitForState((state) => selectResult(state) !== null, remainingMs));
    return selectResult(getState()) ?? 'timeout';
  };
}

/** Resolves when the card can pay. After a timeout, the card appears with a later sync. */
export function addCard(cardId: string, termsVersion: string): AppThunk<Promise<AddCardResult>> {
  return async (dispatch, _getState, { api, platform }) => {
    const deadlineElapsedMs = platform.clock.getElapsedMs() + PROVISIONING_TIMEOUT_MS;
    try {
      await dispatch(flushOutbox());
      const walletCard = await api.addWalletCard({ cardId, termsVersion });
      return await dispatch(waitForProvisioning(walletCard.id, deadlineElapsedMs));
    } catch (error) {
      return getApiFailure(error);
    }
  };
}

function queueCardChange(entry: OutboxEntry): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { account }) => {
    await account.update((current) => ({ ...current, outbox: [...current.outbox, entry] }));
    dispatch(startBackgroundTask(syncWallet()));
  };
}

export function setDefaultCard(walletCardId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(queueCardChange({ action: 'setDefault', walletCardId }));
    dispatch(chooseNextPaymentCard(null));
  };
}

export function suspendCard(walletCardId: string): AppThunk<Promise<void>> {
  return queueCardChange({ action: 'suspend', walletCardId });
}

export function removeCard(walletCardId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(queueCardChange({ action: 'remove', walletCardId }));
    if (selectNextPaymentCardId(getState()) === walletCardId) {
      dispatch(chooseNextPaymentCard(null));
    }
  };
}

/** Never queued: the bank declines the card's payments until the server has resumed it. */
export function resumeCard(walletCardId: string): AppThunk<Promise<'resumed' | ApiFailure>> {
  return async (dispatch, _getState, { api }) => {
    try {
      await dispatch(flushOutbox());
      await api.updateWalletCard(walletCardId, { status: 'active' });
    } catch (error) {
      return getApiFailure(error);
    }
    const result = await dispatch(syncWallet());
    return result === 'synced' ? 'resumed' : result;
  };
}
