import { z } from 'zod';

import type { ApiClient } from '../api/client';
import type { WalletCard } from '../api/types';

export const outboxEntrySchema = z.object({
  action: z.enum(['setDefault', 'suspend', 'remove']),
  walletCardId: z.string(),
  /** The server has answered. The entry stays until a sync response includes its effect. */
  isAcknowledged: z.boolean().optional(),
});

/** A card change that has effect on the phone at once. Each action is idempotent on the server. */
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

function setDefault(cards: WalletCard[], walletCardId: string | undefined): WalletCard[] {
  return cards.map((card) => ({ ...card, isDefault: card.id === walletCardId }));
}

function applyEntry(cards: WalletCard[], { action, walletCardId }: OutboxEntry): WalletCard[] {
  const target = cards.find((card) => card.id === walletCardId);
  if (target === undefined) {
    return cards;
  }
  switch (action) {
    case 'setDefault':
      return setDefault(cards, walletCardId);
    case 'suspend':
      return cards.map((card) =>
        card === target ? { ...card, status: 'suspended', isSuspendedByUser: true } : card,
      );
    case 'remove': {
      const remainingCards = cards.filter((card) => card !== target);
      return target.isDefault ? setDefault(remainingCards, remainingCards[0]?.id) : remainingCards;
    }
  }
}

/** Returns `cards` (oldest first) as they will be once the server has received `outbox`. */
export function applyOutbox(cards: WalletCard[], outbox: readonly OutboxEntry[]): WalletCard[] {
  return outbox.reduce(applyEntry, cards);
}

export function acknowledgeEntry(
  outbox: readonly OutboxEntry[],
  entry: OutboxEntry,
): OutboxEntry[] {
  return outbox.map((queued) => (queued === entry ? { ...entry, isAcknowledged: true } : queued));
}

export function listUnacknowledgedEntries(outbox: readonly OutboxEntry[]): OutboxEntry[] {
  return outbox.filter((entry) => !entry.isAcknowledged);
}

export function sendOutboxEntry(
  api: ApiClient,
  { action, walletCardId }: OutboxEntry,
): Promise<unknown> {
  switch (action) {
    case 'setDefault':
      return api.updateWalletCard(walletCardId, { isDefault: true });
    case 'suspend':
      return api.updateWalletCard(walletCardId, { status: 'suspended' });
    case 'remove':
      return api.removeWalletCard(walletCardId);
  }
}
