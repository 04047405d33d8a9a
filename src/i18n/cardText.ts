import type { TFunction } from 'i18next';

import type { PaymentCard } from '../core/payment/types';

/** For example "Visa 4821". */
export function formatCardName(t: TFunction, card: Pick<PaymentCard, 'network' | 'last4'>): string {
  return t('card.shortName', { network: t(`card.network.${card.network}`), last4: card.last4 });
}
