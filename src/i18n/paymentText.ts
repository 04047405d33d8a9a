import type { TFunction } from 'i18next';

import type {
  AuthRequest,
  HistoryEntry,
  PaymentDetails,
  TapDecline,
  TierLimits,
} from '../core/payment/types';
import type { NoticeText } from '../platform/types';
import { formatAmount, formatLimit } from './amountText';
import { formatCardName } from './cardText';
import type { payment as paymentTexts } from './en/payment';

/** For example "€4.20 at Corner Bakery". */
export function summarizePayment(t: TFunction, payment: PaymentDetails): string {
  const amount = formatAmount(t, payment);
  return payment.merchantName
    ? t(`payment.summaryWithMerchant.${payment.type}`, { amount, merchant: payment.merchantName })
    : t(`payment.summary.${payment.type}`, { amount });
}

function describeAmountLimit(
  t: TFunction,
  { level, payment }: AuthRequest,
  limits: TierLimits,
): string {
  if (payment.amountMinor === 0) {
    return t('payment.requestReason.zeroAmount');
  }
  // Abroad the limit depends on the terminal, so none is named.
  if (payment.isAbroad) {
    return t('payment.requestReason.abroadAmount');
  }
  if (level === 'unlock') {
    return t('payment.requestReason.unlockAmount', {
      limit: formatLimit(limits.maxScreenOnAmountCents),
    });
  }
  return payment.amountMinor > limits.maxRecentAuthAmountCents
    ? t('payment.requestReason.largeAmount', {
        limit: formatLimit(limits.maxRecentAuthAmountCents),
      })
    : t('payment.requestReason.appAmount', { limit: formatLimit(limits.maxUnlockedAmountCents) });
}

export function describeRequestReason(
  t: TFunction,
  request: AuthRequest,
  limits: TierLimits,
): string {
  const { level, reason } = request;
  if (reason === 'amount') {
    return describeAmountLimit(t, request, limits);
  }
  if (reason === 'total') {
    const limitCents =
      level === 'app' ? limits.maxUnlockedTotalCents : limits.maxScreenOnTotalCents;
    return t(`payment.requestReason.${level}Total`, { limit: formatLimit(limitCents) });
  }
  return t(`payment.requestReason.${reason}`);
}

function getBankDeclineKey(declineReason: string | null): keyof typeof paymentTexts.bankDecline {
  switch (declineReason) {
    case 'insufficient_funds':
      return 'insufficientFunds';
    case 'limit_exceeded':
      return 'limitExceeded';
    case 'suspected_fraud':
      return 'suspectedFraud';
    case 'card_inactive':
    case 'wallet_card_inactive':
      return 'cardInactive';
    case 'device_inactive':
      return 'deviceInactive';
    case 'key_expired':
    case 'key_revoked':
      return 'cardOutdated';
    case 'invalid_chip_data':
    case 'invalid_cryptogram':
    case 'key_already_used':
    case 'transaction_mismatch':
    case 'verification_mismatch':
      return 'notVerified';
    default:
      return 'other';
  }
}

/** True if the explanation of `entry` asks the user to call support. */
export function refersToSupport({ status, declineReason }: HistoryEntry): boolean {
  const key = getBankDeclineKey(declineReason);
  return status === 'declined' && (key === 'suspectedFraud' || key === 'other');
}

/** Returns a sentence that explains `entry.status`. */
export function describePaymentStatus(
  t: TFunction,
  entry: HistoryEntry,
  isOnline: boolean,
): string {
  switch (entry.status) {
    case 'approved':
      return t(`payment.notice.approved.${entry.type}`, { card: formatCardName(t, entry.card) });
    case 'declined':
      return t(`payment.bankDecline.${getBankDeclineKey(entry.declineReason)}`);
    case 'initiated':
      return t(`payment.statusDetail.${isOnline ? 'initiated' : 'initiatedOffline'}`);
    case 'reversed':
    case 'unconfirmed':
      return t(`payment.statusDetail.${entry.status}`);
  }
}

export function describeAuthRequest(
  t: TFunction,
  request: AuthRequest,
  limits: TierLimits,
): NoticeText {
  return {
    title: t(`payment.requestTitle.${request.level}`),
    body: t('payment.notice.request', {
      summary: summarizePayment(t, request.payment),
      reason: describeRequestReason(t, request, limits),
    }),
  };
}

export function describeTapAgain(t: TFunction, request: AuthRequest): NoticeText {
  return { title: t('payment.tapAgain'), body: summarizePayment(t, request.payment) };
}

export function describeTapDecline(t: TFunction, { reason, payment }: TapDecline): NoticeText {
  const status = t('payment.status.declined');
  return {
    title: payment
      ? t('payment.notice.title', { status, summary: summarizePayment(t, payment) })
      : status,
    body: t(`payment.tapDecline.${reason}`),
  };
}

export function describePayment(
  t: TFunction,
  entry: HistoryEntry,
  { isOnline, mayNeedUnlock }: { isOnline: boolean; mayNeedUnlock: boolean },
): NoticeText {
  const detail = describePaymentStatus(t, entry, isOnline);
  return {
    title: t('payment.notice.title', {
      status: t(`payment.status.${entry.status}`),
      summary: summarizePayment(t, entry),
    }),
    body: mayNeedUnlock ? t('payment.notice.mayNeedUnlock', { detail }) : detail,
  };
}
