import { code as findCurrency } from 'currency-codes';
import type { TFunction } from 'i18next';

import type { PaymentDetails } from '../core/payment/types';

function formatCurrency(amount: number, currency: string, fractionDigits: number): string {
  return new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  }).format(amount);
}

/** An unknown currency has no exponent, so `amountMinor` cannot be shown as a number. */
export function formatAmount(
  t: TFunction,
  { amountMinor, currency }: Pick<PaymentDetails, 'amountMinor' | 'currency'>,
): string {
  const exponent = currency === 'XXX' ? undefined : findCurrency(currency)?.digits;
  if (exponent === undefined) {
    return t('payment.unknownAmount');
  }
  return formatCurrency(amountMinor / 10 ** exponent, currency, exponent);
}

/** Formats a tier limit in EUR, without a zero fraction. */
export function formatLimit(limitCents: number): string {
  return formatCurrency(limitCents / 100, 'EUR', limitCents % 100 === 0 ? 0 : 2);
}

/** Prefixes the amount of a refund with a plus sign. */
export function formatSignedAmount(t: TFunction, payment: PaymentDetails): string {
  const amount = formatAmount(t, payment);
  return payment.type === 'refund' ? t('payment.refundAmount', { amount }) : amount;
}
