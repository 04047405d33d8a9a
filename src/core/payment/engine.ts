import type { PlatformAdapters } from '../../platform/types';
import { createCardExchange } from '../emv/exchange';
import { createCachedRecord } from '../storage/cachedRecord';
import { createAppAuthState } from './appAuth';
import { createAuthorizer } from './authorizer';
import { applyBankResult, pruneHistory } from './history';
import { createKeyManager } from './keyManager';
import { KEY_RECORD_FORMAT } from './keyRecord';
import {
  applyAppAuth,
  applyKeyWipe,
  createPaymentRecord,
  PAYMENT_RECORD_FORMAT,
  removeRevocation,
} from './paymentRecord';
import type { ApduResult, HistoryEntry, PaymentContext, PaymentEngine, TapDecline } from './types';

export type EnginePlatform = Pick<PlatformAdapters, 'storage' | 'keychain' | 'clock' | 'random'>;

export function createPaymentEngine(platform: EnginePlatform): PaymentEngine {
  const { storage, keychain, clock, random } = platform;
  const keyRecord = createCachedRecord(keychain, KEY_RECORD_FORMAT, () => []);
  const paymentRecord = createCachedRecord(storage, PAYMENT_RECORD_FORMAT, () =>
    createPaymentRecord(keyRecord.get()),
  );
  const keyManager = createKeyManager(keyRecord, paymentRecord, clock);
  const appAuth = createAppAuthState(clock);
  const authorizeTap = createAuthorizer({ paymentRecord, keyManager, appAuth, clock, random });
  const exchange = createCardExchange();

  /** With no token to offer, the tap ends before the terminal sends the amount. */
  function refuseCommand(command: Uint8Array, context: PaymentContext | null): ApduResult {
    const { response, isTapStart } = exchange.refuseCommand(command);
    const decline: TapDecline = context
      ? { reason: context.blockReason ?? 'noKeys', payment: null, card: context.card }
      : { reason: 'noCard', payment: null, card: null };
    return { response, outcome: isTapStart ? { kind: 'declined', decline } : null };
  }

  return {
    async load() {
      // The key record is first, since the fallback for the payment record reads it.
      await keyRecord.load();
      await paymentRecord.load();
    },

    getSnapshot() {
      const { counters, history } = paymentRecord.get();
      return {
        counters,
        preAuth: appAuth.getPreAuth(),
        history: pruneHistory(history, clock.getTimeMs()),
        keyCounts: keyManager.getKeyCounts(),
      };
    },

    async processApdu(command, context) {
      const token = context && keyManager.getToken(context.card.id);
      if (!token) {
        return refuseCommand(command, context);
      }
      const { id, network } = context.card;
      const step = exchange.handleCommand(command, { id, network, token });
      if (step.kind === 'response') {
        return { response: step.response, outcome: null };
      }
      const { decision, outcome } = await authorizeTap(step.transaction, context);
      return { response: step.buildResponse(decision), outcome };
    },
    endTap: exchange.reset,

    recordAppAuth() {
      appAuth.recordAppAuth();
      const wereKeysBlocked = keyManager.areKeysBlocked();
      keyManager.unblockKeys();
      // Completes a wipe whose write failed, or the next refill would return the wiped keys.
      return paymentRecord.update((record) =>
        applyAppAuth(wereKeysBlocked ? applyKeyWipe(record, keyRecord.get()) : record),
      );
    },
    grantPreAuth: appAuth.grantPreAuth,
    cancelPreAuth: appAuth.cancelPreAuth,

    getRefillRequests: keyManager.getRefillRequests,
    storeKeys: keyManager.storeKeys,
    pruneKeys: keyManager.pruneKeys,
    wipeKeys: keyManager.wipeKeys,
    getPendingRevocations: () => paymentRecord.get().pendingRevocations,
    acknowledgeRevocation: (revocation) =>
      paymentRecord.update((record) => removeRevocation(record, revocation)),

    async applyBankResults(results) {
      let changedEntries: HistoryEntry[] = [];
      await paymentRecord.update((record) => {
        const timeMs = clock.getTimeMs();
        const entries = pruneHistory(record.history, timeMs);
        const history = entries.map((entry) => applyBankResult(entry, results, timeMs));
        changedEntries = history.filter((entry, index) => entry.status !== entries[index]?.status);
        return { ...record, history };
      });
      return changedEntries;
    },

    async reset() {
      exchange.reset();
      appAuth.reset();
      // The keys are first, so that a failure never leaves them without their last used ATCs.
      await keyManager.removeKeyRecord();
      await paymentRecord.remove();
    },
  };
}
