import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';

import type { WalletCard } from '../../src/core/api/types';
import { computeArqc, CRYPTOGRAM_DOL } from '../../src/core/emv/cryptogram';
import { readByte } from '../../src/core/emv/hex';
import { TAG } from '../../src/core/emv/tags';
import type { AuthLevel, CardKeys, KeyRevocation, PaymentKey } from '../../src/core/payment/types';
import { TOKENS } from '../fakes/api/sampleData';
import type { AuthorizationRequest } from '../terminal/terminal';
import { parseTlv } from '../terminal/tlvParser';
import type { Cryptogram } from './observations';

const DAY_MS = 86_400_000;
const KEYS_PER_CARD = 10;
const KEY_LIFETIME_MS = 90 * DAY_MS;
const MIN_REMAINING_LIFETIME_MS = 30 * DAY_MS;
const AUTHENTICATED_TAGS = [...CRYPTOGRAM_DOL.map(({ tag }) => tag), TAG.aip, TAG.atc, TAG.iad];
const IAD_LEVEL_OFFSET = 3;
const IAD_LEVELS: Record<number, AuthLevel> = { 1: 'screen', 2: 'unlock', 3: 'app' };

export interface IssuedKey extends PaymentKey {
  walletCardId: string;
  isRevoked: boolean;
}

interface IssuedCard extends CardKeys {
  /** The key with ATC n is at index n - 1. */
  keys: IssuedKey[];
}

/** A model of the server's handling of keys, which the in-memory API server leaves out. */
export interface TokenService {
  refillKeys(walletCard: WalletCard, lastUsedAtc: number): CardKeys;
  revokeKeys(revocation: KeyRevocation): void;
  listKeys(): IssuedKey[];
  /** Throws unless the key that was issued for its ATC produced the cryptogram. */
  verifyCryptogram(request: AuthorizationRequest): Cryptogram;
}

export function createTokenService(getTimeMs: () => number): TokenService {
  const cards = new Map<string, IssuedCard>();

  function issueToken({ id, network }: WalletCard): IssuedCard {
    const number = TOKENS[network].number.slice(0, 12) + String(cards.size).padStart(4, '0');
    const card = { walletCardId: id, token: { ...TOKENS[network], number }, keys: [] };
    cards.set(id, card);
    return card;
  }

  function issueKey({ walletCardId, keys }: IssuedCard): void {
    const atc = keys.length + 1;
    keys.push({
      walletCardId,
      atc,
      sessionKey: createHash('sha256').update(`${walletCardId}:${atc}`).digest('hex').slice(0, 32),
      expiresAt: new Date(getTimeMs() + KEY_LIFETIME_MS).toISOString(),
      isRevoked: false,
    });
  }

  return {
    refillKeys(walletCard, lastUsedAtc) {
      const card = cards.get(walletCard.id) ?? issueToken(walletCard);
      const listUnusedKeys = (minLifetimeMs: number): IssuedKey[] =>
        card.keys
          .slice(lastUsedAtc)
          .filter(
            (key) => !key.isRevoked && Date.parse(key.expiresAt) >= getTimeMs() + minLifetimeMs,
          );
      while (listUnusedKeys(MIN_REMAINING_LIFETIME_MS).length < KEYS_PER_CARD) {
        issueKey(card);
      }
      return { ...card, keys: listUnusedKeys(0) };
    },
    revokeKeys({ walletCardId, firstAtc, lastAtc }) {
      for (const key of cards.get(walletCardId)?.keys.slice(firstAtc - 1, lastAtc) ?? []) {
        key.isRevoked = true;
      }
    },
    listKeys: () => [...cards.values()].flatMap((card) => card.keys),
    verifyCryptogram({ tokenNumber, chipData }) {
      const values = parseTlv(chipData);
      const atc = parseInt(values[TAG.atc] ?? '', 16);
      const level = IAD_LEVELS[readByte(values[TAG.iad] ?? '', IAD_LEVEL_OFFSET)];
      const key = [...cards.values()].find(({ token }) => token.number === tokenNumber)?.keys[
        atc - 1
      ];
      assert(key && level, `Cryptogram with ATC ${atc} has no issued key or no valid level`);
      const input = AUTHENTICATED_TAGS.map((tag) => values[tag]).join('');
      assert.equal(values[TAG.cryptogram], computeArqc(key.sessionKey, input));
      return { walletCardId: key.walletCardId, atc, level };
    },
  };
}
