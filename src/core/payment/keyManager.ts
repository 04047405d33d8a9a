import type { Clock } from '../../platform/types';
import type { CardToken } from '../emv/types';
import type { CachedRecord } from '../storage/cachedRecord';
import { KEY_EXPIRY_MARGIN_MS, KEY_RENEWAL_MARGIN_MS, REFILL_THRESHOLD } from './constants';
import { KEY_RECORD_FORMAT, type KeyRecord } from './keyRecord';
import { applyKeyWipe, getLastUsedAtc, type PaymentRecord } from './paymentRecord';
import type { CardKeys, PaymentKey, RefillRequest } from './types';

export interface KeyManager {
  getToken(walletCardId: string): CardToken | undefined;
  /** Returns the usable key with the lowest ATC. */
  getNextKey(walletCardId: string): PaymentKey | undefined;
  getKeyCounts(): Record<string, number>;
  getRefillRequests: (walletCardIds: readonly string[]) => RefillRequest[];
  storeKeys: (cards: readonly CardKeys[]) => Promise<void>;
  pruneKeys: (walletCardIds: readonly string[]) => Promise<void>;
  wipeKeys: () => Promise<void>;
  removeKeyRecord(): Promise<void>;
  areKeysBlocked: () => boolean;
  /** Lifts the block in memory. The payment record holds the persistent one. */
  unblockKeys(): void;
}

export function createKeyManager(
  keyRecord: CachedRecord<KeyRecord>,
  paymentRecord: CachedRecord<PaymentRecord>,
  clock: Clock,
): KeyManager {
  // Stops taps and refills as soon as a wipe starts, even if its writes are slow or fail.
  let hasWipeStarted = false;

  function areKeysBlocked(): boolean {
    const record = paymentRecord.get();
    const hasUnrevokedWipe = keyRecord
      .get()
      .some(
        (card) =>
          card.isWiped && card.highestReceivedAtc > getLastUsedAtc(record, card.walletCardId),
      );
    return hasWipeStarted || record.areKeysBlocked || hasUnrevokedWipe;
  }

  function findCard(walletCardId: string): CardKeys | undefined {
    return keyRecord.get().find((card) => card.walletCardId === walletCardId);
  }

  function getKeys(walletCardId: string): PaymentKey[] {
    return areKeysBlocked() ? [] : (findCard(walletCardId)?.keys ?? []);
  }

  /** Returns a predicate for the unused keys that have at least `marginMs` left. */
  function createKeyFilter(
    walletCardId: string,
    marginMs = KEY_EXPIRY_MARGIN_MS,
  ): (key: PaymentKey) => boolean {
    const lastUsedAtc = getLastUsedAtc(paymentRecord.get(), walletCardId);
    const minExpiryMs = clock.getTimeMs() + marginMs;
    return (key) => key.atc > lastUsedAtc && Date.parse(key.expiresAt) >= minExpiryMs;
  }

  function mergeCard(cards: KeyRecord, { walletCardId, token, keys }: CardKeys): KeyRecord {
    const storedCard = cards.find((card) => card.walletCardId === walletCardId);
    const keysByAtc = new Map([...(storedCard?.keys ?? []), ...keys].map((key) => [key.atc, key]));
    const mergedCard = {
      walletCardId,
      token,
      keys: [...keysByAtc.values()]
        .filter(createKeyFilter(walletCardId))
        .sort((first, second) => first.atc - second.atc),
      highestReceivedAtc: Math.max(
        storedCard?.highestReceivedAtc ?? getLastUsedAtc(paymentRecord.get(), walletCardId),
        ...keysByAtc.keys(),
      ),
    };
    return storedCard
      ? cards.map((card) => (card === storedCard ? mergedCard : card))
      : [...cards, mergedCard];
  }

  return {
    getToken: (walletCardId) => findCard(walletCardId)?.token,
    getNextKey: (walletCardId) => getKeys(walletCardId).find(createKeyFilter(walletCardId)),

    getKeyCounts() {
      const walletCardIds = keyRecord.get().map((card) => card.walletCardId);
      return Object.fromEntries(
        walletCardIds.map((id) => [id, getKeys(id).filter(createKeyFilter(id)).length]),
      );
    },

    getRefillRequests(walletCardIds) {
      if (areKeysBlocked()) {
        return [];
      }
      const needsRefill = (id: string): boolean =>
        getKeys(id).filter(createKeyFilter(id, KEY_RENEWAL_MARGIN_MS)).length <= REFILL_THRESHOLD;
      return walletCardIds.filter(needsRefill).map((walletCardId) => ({
        walletCardId,
        lastUsedAtc: getLastUsedAtc(paymentRecord.get(), walletCardId),
      }));
    },

    storeKeys: (receivedCards) =>
      keyRecord.update((cards) => {
        if (areKeysBlocked()) {
          return cards;
        }
        // One malformed key would invalidate the whole record at the next start.
        return KEY_RECORD_FORMAT.schema.parse(receivedCards.reduce(mergeCard, cards));
      }),

    pruneKeys: (walletCardIds) =>
      keyRecord.update((cards) =>
        cards
          .filter((card) => walletCardIds.includes(card.walletCardId))
          .map((card) => ({ ...card, keys: card.keys.filter(createKeyFilter(card.walletCardId)) })),
      ),

    async wipeKeys() {
      hasWipeStarted = true;
      try {
        // Waits for a refill that is being stored, so that its keys are revoked too.
        await keyRecord.runExclusive((cards) =>
          paymentRecord.update((record) => applyKeyWipe(record, cards)),
        );
      } finally {
        await keyRecord.update((cards) =>
          cards.map((card) => ({ ...card, keys: [], isWiped: true })),
        );
      }
    },

    removeKeyRecord() {
      hasWipeStarted = true;
      return keyRecord.remove();
    },

    areKeysBlocked,
    unblockKeys() {
      hasWipeStarted = false;
    },
  };
}
