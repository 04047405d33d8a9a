import { getApiFailure, isTransientFailure } from '../../core/api/errors';
import type { SyncResponse } from '../../core/api/types';
import {
  acknowledgeEntry,
  listUnacknowledgedEntries,
  sendOutboxEntry,
} from '../../core/sync/outbox';
import { selectWalletCards } from '../account/selectors';
import { selectAreBiometricsEnabled, selectIsWalletLocked } from '../auth/selectors';
import { showPaymentNotice } from '../payment/notices';
import { refreshPaymentSnapshot } from '../payment/snapshot';
import { selectPaymentMode } from '../preferences/selectors';
import type { AppThunk, SyncResult } from '../types';

/** A change that the server refuses for good is dropped, or it would block every later sync. */
function ignorePermanentRefusal(error: unknown): void {
  if (isTransientFailure(getApiFailure(error))) {
    throw error;
  }
}

function sendLock(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { api }) => {
    const { auth, account } = getState();
    const lockNumber = auth.credentials?.lockNumber ?? 0;
    const acknowledgedLockNumber = account.synced?.device.lockNumber ?? 0;
    if (lockNumber > acknowledgedLockNumber) {
      await api.lockDevice({ lockNumber });
    }
  };
}

function sendKeyRevocations(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { api, engine }) => {
    for (const revocation of engine.getPendingRevocations()) {
      await api.revokeKeys(revocation).catch(ignorePermanentRefusal);
      await engine.acknowledgeRevocation(revocation);
    }
  };
}

/** One entry is idempotent but a sequence is not, so each answer is stored before the next request. */
function sendOutbox(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { account, api }) => {
    for (const entry of listUnacknowledgedEntries(getState().account.outbox)) {
      await sendOutboxEntry(api, entry).catch(ignorePermanentRefusal);
      await account.update(({ synced, outbox }) => ({
        synced,
        outbox: acknowledgeEntry(outbox, entry),
      }));
    }
  };
}

function applySyncResponse({
  sessionToken,
  transactions,
  ...synced
}: SyncResponse): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { account, credentials, engine }) => {
    // One write replaces the sent entries with their effect, so a removed card never reappears.
    await account.update(({ outbox }) => ({ synced, outbox: listUnacknowledgedEntries(outbox) }));

    const changedEntries = await engine.applyBankResults(transactions);
    dispatch(refreshPaymentSnapshot());
    changedEntries.forEach((entry) => dispatch(showPaymentNotice(entry.id)));

    await credentials.applyClearedLock(synced.device.clearedLockNumber);
    await credentials.renewSession({ deviceId: synced.device.id, sessionToken });
  };
}

function refillKeys(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, engine }) => {
    const activeCards = selectWalletCards(getState()).filter((card) => card.status === 'active');
    const requests = engine.getRefillRequests(activeCards.map((card) => card.id));
    if (requests.length > 0 && !selectIsWalletLocked(getState())) {
      const { cards } = await api.refillKeys({ cards: requests });
      await engine.storeKeys(cards);
      dispatch(refreshPaymentSnapshot());
    }
  };
}

/** The phone owns these settings. The server keeps a copy for support. */
function sendDeviceSettings(serverDevice: SyncResponse['device']): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { api }) => {
    const paymentMode = selectPaymentMode(getState());
    const biometricsEnabled = selectAreBiometricsEnabled(getState());
    if (
      paymentMode !== serverDevice.paymentMode ||
      biometricsEnabled !== serverDevice.biometricsEnabled
    ) {
      await api.updateDevice({ paymentMode, biometricsEnabled });
    }
  };
}

function pruneKeys(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { engine }) => {
    // A card's last used ATC is kept until the server itself reports the card as gone.
    const { synced } = getState().account;
    if (synced !== null) {
      await engine.pruneKeys(synced.walletCards.map((card) => card.id));
    }
  };
}

/** Sends the phone's changes, then receives the server's. Call it through `syncWallet`. */
export function runSync(): AppThunk<Promise<SyncResult>> {
  return async (dispatch, _getState, { api }) => {
    try {
      await dispatch(sendLock());
      await dispatch(sendKeyRevocations());
      await dispatch(sendOutbox());
      const response = await api.getSyncState();
      await dispatch(applySyncResponse(response));
      await dispatch(refillKeys());
      await dispatch(sendDeviceSettings(response.device));
      return 'synced';
    } catch (error) {
      return getApiFailure(error);
    } finally {
      await dispatch(pruneKeys());
    }
  };
}
