import type { Clock, RandomSource } from '../../platform/types';
import { CRYPTOGRAM_LENGTH } from '../emv/cryptogram';
import type { CardDecision, TerminalTransaction } from '../emv/types';
import type { CachedRecord } from '../storage/cachedRecord';
import type { AppAuthState } from './appAuth';
import { CHALLENGE_ODDS } from './constants';
import { convertToEurCents, getCurrencyCode, HOME_CURRENCY } from './currency';
import type { KeyManager } from './keyManager';
import { sanitizeMerchantName } from './merchantName';
import { applyPayment, getLastUsedAtc, type PaymentRecord } from './paymentRecord';
import { decideRefundTier, decideTier, type TierInput } from './tiers';
import type {
  AuthRequest,
  HistoryEntry,
  PaymentContext,
  PaymentDetails,
  TapDeclineReason,
  TapOutcome,
} from './types';

interface AuthorizerDependencies {
  paymentRecord: CachedRecord<PaymentRecord>;
  keyManager: KeyManager;
  appAuth: AppAuthState;
  clock: Clock;
  random: RandomSource;
}

interface Tap {
  transaction: TerminalTransaction;
  context: PaymentContext;
  payment: PaymentDetails;
}

interface Authorization {
  /** For the terminal. */
  decision: CardDecision;
  /** For the user. */
  outcome: TapOutcome;
  /** Must be stored before the terminal receives `decision`. */
  nextRecord?: PaymentRecord;
}

type AuthorizeTap = (
  transaction: TerminalTransaction,
  context: PaymentContext,
) => Promise<Authorization>;

function buildPaymentDetails(
  transaction: TerminalTransaction,
  bankCountryCode: string,
): PaymentDetails {
  const currency = getCurrencyCode(transaction.currencyNumber);
  return {
    type: transaction.type,
    amountMinor: transaction.amountMinor,
    currency,
    merchantName: sanitizeMerchantName(transaction.merchantName),
    isAbroad: currency !== HOME_CURRENCY || transaction.countryNumber !== Number(bankCountryCode),
  };
}

function findDeclineReason({ transaction, context }: Tap): TapDeclineReason | null {
  if (context.blockReason) {
    return context.blockReason;
  }
  if (transaction.isOfflineOnly) {
    return 'offlineTerminal';
  }
  return transaction.isAacRequested ? 'terminalDeclined' : null;
}

/** Returns the function that decides and records a terminal's request for a cryptogram. */
export function createAuthorizer(dependencies: AuthorizerDependencies): AuthorizeTap {
  const { paymentRecord, keyManager, appAuth, clock, random } = dependencies;

  function buildAacDecision(kind: 'seePhone' | 'decline', { context }: Tap): CardDecision {
    const atc = getLastUsedAtc(paymentRecord.get(), context.card.id);
    return { kind, atc, randomBytes: random.getBytes(CRYPTOGRAM_LENGTH) };
  }

  function declineTap(tap: Tap, reason: TapDeclineReason): Authorization {
    const decline = { reason, payment: tap.payment, card: tap.context.card };
    return { decision: buildAacDecision('decline', tap), outcome: { kind: 'declined', decline } };
  }

  function requestAuth(
    tap: Tap,
    { level, reason }: Pick<AuthRequest, 'level' | 'reason'>,
  ): Authorization {
    const request = { level, reason, payment: tap.payment, card: tap.context.card };
    return {
      decision: buildAacDecision('seePhone', tap),
      outcome: { kind: 'authRequested', request },
    };
  }

  function buildTierInput(
    { transaction, context, payment }: Tap,
    record: PaymentRecord,
  ): TierInput {
    const { amountMinor, currency, isAbroad } = payment;
    return {
      amountEurCents: convertToEurCents(amountMinor, currency, context.exchangeRates),
      paymentMode: context.paymentMode,
      isPhoneUnlocked: context.isPhoneUnlocked,
      hasRecentAppAuth: appAuth.hasRecentAppAuth(),
      hasValidPreAuth: appAuth.hasValidPreAuth(payment),
      isChallengePending: record.isChallengePending,
      isAbroad,
      terminalVerification: transaction.verification,
      ...record.counters,
    };
  }

  function decideTap(tap: Tap, record: PaymentRecord): Authorization {
    const { card, limits } = tap.context;
    const declineReason = findDeclineReason(tap);
    const key = keyManager.getNextKey(card.id);
    if (declineReason || !key) {
      return declineTap(tap, declineReason ?? 'noKeys');
    }

    const input = buildTierInput(tap, record);
    const tier =
      tap.payment.type === 'refund' ? decideRefundTier(input) : decideTier(input, limits);
    if (tier.outcome === 'request') {
      return requestAuth(tap, tier);
    }
    if (tier.level === 'screen') {
      const isChallengePending = random.getInteger(CHALLENGE_ODDS) === 0;
      const tierAfterDraw = decideTier({ ...input, isChallengePending }, limits);
      if (tierAfterDraw.outcome === 'request') {
        const nextRecord = { ...record, isChallengePending };
        return { ...requestAuth(tap, tierAfterDraw), nextRecord };
      }
    }

    const { atc, sessionKey } = key;
    const entry: HistoryEntry = {
      id: `${card.id}:${atc}`,
      card,
      atc,
      timeMs: clock.getTimeMs(),
      authLevel: tier.level,
      status: 'initiated',
      declineReason: null,
      ...tap.payment,
    };
    return {
      decision: { kind: 'online', atc, sessionKey, level: tier.level },
      outcome: { kind: 'initiated', entry },
      nextRecord: applyPayment(record, entry, input.amountEurCents),
    };
  }

  return (transaction, context) =>
    paymentRecord.runExclusive(async (record, write) => {
      // The command can arrive before the event that reports the locked screen.
      if (!context.isPhoneUnlocked) {
        appAuth.cancelPreAuth();
      }
      const payment = buildPaymentDetails(transaction, context.bankCountryCode);
      const tap = { transaction, context, payment };
      const authorization = decideTap(tap, record);
      if (authorization.nextRecord) {
        try {
          await write(authorization.nextRecord);
        } catch {
          return declineTap(tap, 'storageFailed');
        }
      }
      if (authorization.outcome.kind === 'initiated') {
        appAuth.cancelPreAuth();
      }
      return authorization;
    });
}
