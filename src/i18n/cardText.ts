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

export function listCardBadges(
  t: TFunction,
  card: WalletCard,
  nextPaymentCardId: string | null,
): string[] {
  const badges: string[] = [];
  if (card.isDefault) {
    badges.push(t('card.default'));
  } else if (card.id === nextPaymentCardId) {
    badges.push(t('card.nextPayment'));
  }
  if (card.status !== 'active') {
    badges.push(t(`card.status.${card.status}`));
  }
  return badges;
}

/** Returns a card's accessible name, for example "Visa 4821, Personal debit, Default". */
export function describeCard(
  t: TFunction,
  card: EligibleCard | WalletCard,
  badges: string[],
): string {
  const product = t(`card.product.${card.kind}.${card.funding}`);
  return [formatCardName(t, card), product, ...badges].join(', ');
}
