import type { paths } from '../../../src/core/api/schema';
import type {
  DeviceSummary,
  EligibleCard,
  RequestBody,
  Transaction,
  WalletCard,
} from '../../../src/core/api/types';
import { MAX_KEY_COUNT } from '../../../src/core/payment/constants';
import type { CardKeys, RefillRequest } from '../../../src/core/payment/types';
import type { SyncedState } from '../../../src/core/sync/accountRecord';
import type { Clock } from '../../../src/platform/types';
import { TERMS, TOKENS } from './sampleData';

const KEY_LIFETIME_MS = 90 * 24 * 60 * 60 * 1000;

/** Tests change these fields directly. The routes store what they receive and enforce no rule. */
export interface ServerState extends SyncedState {
  eligibleCards: EligibleCard[];
  transactions: Transaction[];
  otherDevices: DeviceSummary[];
  /** The status that an added card gets. */
  newCardStatus: WalletCard['status'];
  /** The number of keys issued, which is also the highest ATC, by wallet card id. */
  issuedKeyCounts: Record<string, number>;
}

type JsonContent<Body> = { content: { 'application/json': Body } };

type ResponseBody<Operation> = Operation extends {
  responses: { 200: JsonContent<infer Body> } | { 202: JsonContent<infer Body> };
}
  ? Body
  : undefined;

type Method = 'get' | 'post' | 'patch' | 'delete';

/** `id` is the path parameter. */
type Routes = {
  [Path in keyof paths]?: {
    [Name in Method]?: (
      body: RequestBody<Path, Name>,
      id: string,
    ) => ResponseBody<paths[Path][Name]>;
  };
};

export type RouteName = `${Uppercase<Method>} ${keyof paths}`;

function findById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (item === undefined) {
    throw new RangeError(`No item has id ${id}`);
  }
  return item;
}

export function createRoutes(state: ServerState, clock: Clock): Routes {
  const formatTime = (offsetMs = 0): string => new Date(clock.getTimeMs() + offsetMs).toISOString();
  const getSessionToken = (): string => `token-of-${state.device.id}`;
  let addedCardCount = 0;

  function addWalletCard(cardId: string): WalletCard {
    const { last4, expiry, network, kind, funding } = findById(state.eligibleCards, cardId);
    addedCardCount += 1;
    const walletCard: WalletCard = {
      id: `wallet-card-${addedCardCount}`,
      cardId,
      last4,
      expiry,
      network,
      kind,
      funding,
      status: state.newCardStatus,
      isSuspendedByUser: false,
      issuerStatus: 'active',
      isDefault: state.walletCards.length === 0,
      addedAt: formatTime(),
      tokenLast4: TOKENS[network].number.slice(-4),
    };
    state.walletCards.push(walletCard);
    return walletCard;
  }

  function issueKeys({ walletCardId, lastUsedAtc }: RefillRequest): CardKeys {
    state.issuedKeyCounts[walletCardId] = lastUsedAtc + MAX_KEY_COUNT;
    const atcs = Array.from({ length: MAX_KEY_COUNT }, (_, index) => lastUsedAtc + index + 1);
    return {
      walletCardId,
      token: TOKENS[findById(state.walletCards, walletCardId).network],
      keys: atcs.map((atc) => ({
        atc,
        sessionKey: atc.toString(16).padStart(4, '0').padEnd(32, 'e'),
        expiresAt: formatTime(KEY_LIFETIME_MS),
      })),
    };
  }

  return {
    '/config': { get: () => state.config },
    '/terms': { get: () => TERMS },
    '/session': { post: () => ({ deviceId: state.device.id, sessionToken: getSessionToken() }) },
    '/sync': {
      get() {
        const { eligibleCards, otherDevices, newCardStatus, issuedKeyCounts, ...synced } = state;
        return { ...synced, sessionToken: getSessionToken() };
      },
    },
    '/cards/eligible': {
      get: () =>
        state.eligibleCards.map((card) => ({
          ...card,
          isInWallet: state.walletCards.some(({ cardId }) => cardId === card.id),
        })),
    },
    '/wallet-cards': { post: ({ cardId }) => addWalletCard(cardId) },
    '/wallet-cards/{wallet_card_id}': {
      patch({ isDefault, status }, id) {
        const walletCard = findById(state.walletCards, id);
        if (isDefault) {
          state.walletCards.forEach((card) => (card.isDefault = card === walletCard));
        }
        if (status) {
          walletCard.status = status;
          walletCard.isSuspendedByUser = status === 'suspended';
        }
        return walletCard;
      },
      delete(_body, id) {
        state.walletCards = state.walletCards.filter((card) => card.id !== id);
      },
    },
    '/devices': {
      get: () => [
        {
          id: state.device.id,
          label: 'Pixel 10',
          platform: 'android',
          status: state.device.status,
          enrolledAt: formatTime(),
          lastUsedAt: formatTime(),
          cardCount: state.walletCards.length,
        },
        ...state.otherDevices,
      ],
    },
    '/devices/{device_id}': {
      patch(settings) {
        Object.assign(state.device, settings);
      },
      delete: () => undefined,
    },
    '/devices/{device_id}/lock': {
      post({ lockNumber }) {
        Object.assign(state.device, { lockNumber, status: 'locked' });
      },
    },
    '/devices/{device_id}/keys': { post: ({ cards }) => ({ cards: cards.map(issueKeys) }) },
    '/devices/{device_id}/key-revocations': { post: () => undefined },
  };
}
