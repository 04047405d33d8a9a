import type { WalletCard } from '../core/api/types';

/** A card that is not in the wallet has no `status`. */
export type CardProduct = Pick<WalletCard, 'kind' | 'funding'> &
  Partial<Pick<WalletCard, 'status'>>;

interface CardDesign {
  gradient: [startColor: string, endColor: string];
  textColor: 'on-accent' | 'on-dark';
  ringOpacity: number;
}

const CARD_DESIGNS: Record<CardProduct['kind'], Record<CardProduct['funding'], CardDesign>> = {
  personal: {
    debit: { gradient: ['#FCE29B', '#F0B31F'], textColor: 'on-accent', ringOpacity: 0.4 },
    credit: { gradient: ['#3F5684', '#0F2247'], textColor: 'on-dark', ringOpacity: 0.13 },
  },
  business: {
    debit: { gradient: ['#23705F', '#08302A'], textColor: 'on-dark', ringOpacity: 0.13 },
    credit: { gradient: ['#41464F', '#17181C'], textColor: 'on-dark', ringOpacity: 0.12 },
  },
};

const SUSPENDED_DESIGN: CardDesign = {
  gradient: ['#DDE1E7', '#A3ABB8'],
  textColor: 'on-accent',
  ringOpacity: 0.35,
};

export function getCardDesign({ kind, funding, status }: CardProduct): CardDesign {
  return status === 'suspended' ? SUSPENDED_DESIGN : CARD_DESIGNS[kind][funding];
}
