import type { WalletCard } from '../core/api/types';

export type CardProduct = Pick<WalletCard, 'kind' | 'funding'>;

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

export function getCardDesign({ kind, funding }: CardProduct): CardDesign {
  return CARD_DESIGNS[kind][funding];
}
