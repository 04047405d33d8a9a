import type { TFunction } from 'i18next';

import type { EligibleCard, WalletCard } from '../core/api/types';
import type { PaymentCard } from '../core/payment/types';

/** For example "Visa 4821". */
export function formatCardName(t: TFunction, { network, last4 }: PaymentCard): string {
  return t('card.shortName', { network: t(`card.network.${network}`), last4 });
}

/** For example "Visa •••• 4821". */
export function formatMaskedCard(t: TFunction, { network, last4 }: PaymentCard): string {
  return t('card.maskedName', { network: t(`card.network.${network}`), last4 });
}

export function getCardBadge(
  t: TFunction,
  card: WalletCard,
  nextPaymentCardId: string | null,
): string | undefined {
  if (card.status !== 'active') {
    return t(`card.status.${card.status}`);
  }
  if (card.isDefault) {
    return t('card.default');
  }
  return card.id === nextPaymentCardId ? t('card.nextPayment') : undefined;
}

/** Returns a card's accessible name, for example "Visa 4821, Personal debit, Default". */
export function describeCard(
  t: TFunction,
  card: EligibleCard | WalletCard,
  badge?: string,
): string {
  const product = t(`card.product.${card.kind}.${card.funding}`);
  return [formatCardName(t, card), product, badge].filter(Boolean).join(', ');
}
