import type { DeclineReason } from '../../src/core/api/types';
import type { KeyRevocation, RefillRequest } from '../../src/core/payment/types';
import type { Clock } from '../../src/platform/types';
import { createMemoryApiServer } from '../fakes/api/memoryApiServer';
import type { ServerState } from '../fakes/api/routes';
import { VISA_CARD } from '../fakes/api/sampleData';
import type { Transport } from '../fakes/fakeNetwork';
import type { AuthorizationRequest } from '../terminal/terminal';
import { EXCHANGE_RATES } from './exchangeRates';
import type { Cryptogram } from './observations';
import { createTokenService, type TokenService } from './tokenService';

/** The in-memory API server, with keys that can be revoked and payments that can be declined. */
export interface Bank extends Transport {
  state: ServerState;
  tokenService: TokenService;
  /** The method and path of each request received. */
  requestLog: string[];
  /** Each change received of the kinds that the phone queues, such as "remove wallet-card-1". */
  cardChangeLog: string[];
  authorizePayment(request: AuthorizationRequest, cryptogram: Cryptogram): void;
  /** Returns false if the server knows of no lock. */
  unlockDevice(): boolean;
}

export function createBank(clock: Clock): Bank {
  const server = createMemoryApiServer(clock);
  const tokenService = createTokenService(() => clock.getTimeMs());
  const requestLog: string[] = [];
  const cardChangeLog: string[] = [];
  const { state } = server;
  state.exchangeRates = EXCHANGE_RATES.map(({ currency, unitsPerEur }) => ({
    currency,
    unitsPerEur,
  }));
  state.eligibleCards.push({ ...VISA_CARD, id: 'visa-credit', funding: 'credit' });

  async function refillKeys(request: Request): Promise<Response> {
    const body = (await request.json()) as { cards: RefillRequest[] };
    const cards = body.cards.flatMap(({ walletCardId, lastUsedAtc }) => {
      const card = state.walletCards.find(({ id }) => id === walletCardId);
      return card?.status === 'active' ? [tokenService.refillKeys(card, lastUsedAtc)] : [];
    });
    return Response.json({ cards });
  }

  async function revokeKeys(request: Request): Promise<Response> {
    tokenService.revokeKeys((await request.json()) as KeyRevocation);
    return new Response(null, { status: 204 });
  }

  async function updateCard(request: Request, walletCardId: string): Promise<Response> {
    const body = (await request.clone().json()) as { isDefault?: true; status?: string };
    if (body.status !== 'active') {
      cardChangeLog.push(`${body.isDefault ? 'setDefault' : 'suspend'} ${walletCardId}`);
    }
    return server.fetch(request);
  }

  async function removeCard(request: Request, walletCardId: string): Promise<Response> {
    cardChangeLog.push(`remove ${walletCardId}`);
    const response = await server.fetch(request);
    const [oldestCard] = state.walletCards;
    if (oldestCard && !state.walletCards.some((card) => card.isDefault)) {
      oldestCard.isDefault = true;
    }
    return response;
  }

  function findDeclineReason({ walletCardId, atc }: Cryptogram): DeclineReason | null {
    const keys = tokenService.listKeys();
    if (keys.some((key) => key.walletCardId === walletCardId && key.atc === atc && key.isRevoked)) {
      return 'key_revoked';
    }
    const card = state.walletCards.find(({ id }) => id === walletCardId);
    return card?.status === 'active' ? null : 'wallet_card_inactive';
  }

  return {
    state,
    tokenService,
    requestLog,
    cardChangeLog,
    createSocket: (url) => server.createSocket(url),
    fetch(request) {
      const { pathname } = new URL(request.url);
      const [, collection, id, operation] = pathname.split('/');
      requestLog.push(`${request.method} ${pathname}`);
      if (operation === 'keys') {
        return refillKeys(request);
      }
      if (operation === 'key-revocations') {
        return revokeKeys(request);
      }
      if (collection === 'wallet-cards' && id !== undefined) {
        return request.method === 'DELETE' ? removeCard(request, id) : updateCard(request, id);
      }
      return server.fetch(request);
    },
    authorizePayment({ amountMinor, currency, type, merchantName }, cryptogram) {
      const declineReason = findDeclineReason(cryptogram);
      state.transactions.unshift({
        id: `transaction-${state.transactions.length}`,
        walletCardId: cryptogram.walletCardId,
        atc: cryptogram.atc,
        authLevel: cryptogram.level,
        at: new Date(clock.getTimeMs()).toISOString(),
        amountMinor,
        currency,
        type,
        merchantName,
        isAbroad: currency !== 'EUR',
        status: declineReason ? 'declined' : 'approved',
        declineReason,
      });
      server.publishChange();
    },
    unlockDevice() {
      const { device } = state;
      if (device.clearedLockNumber === device.lockNumber) {
        return false;
      }
      Object.assign(device, { status: 'active', clearedLockNumber: device.lockNumber });
      server.publishChange();
      return true;
    },
  };
}
