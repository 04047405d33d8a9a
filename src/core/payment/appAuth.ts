import type { Clock } from '../../platform/types';
import { PRE_AUTH_DURATION_MS, RECENT_APP_AUTH_DURATION_MS } from './constants';
import type { PaymentDetails, PreAuth, PreAuthScope } from './types';

/** What a passed PIN or biometric check permits. It is held in memory, so a restart ends it. */
export interface AppAuthState {
  recordAppAuth(): void;
  hasRecentAppAuth(): boolean;
  /** Notes the payment for which the user is being asked to authorize. */
  recordAuthRequest(payment: PaymentDetails): void;
  grantPreAuth: (scope: PreAuthScope | null) => void;
  cancelPreAuth: () => void;
  /** Returns null once the PreAuth has expired. */
  getPreAuth(): PreAuth | null;
  hasValidPreAuth(payment: PaymentDetails): boolean;
  reset(): void;
}

function isInScope(payment: PaymentDetails, scope: PreAuthScope): boolean {
  return payment.amountMinor === scope.amountMinor && payment.currency === scope.currency;
}

export function createAppAuthState(clock: Clock): AppAuthState {
  let appAuthElapsedMs: number | null = null;
  let preAuth: PreAuth | null = null;
  let requestedType: PaymentDetails['type'] = 'purchase';
  // Keeps a terminal from turning a PIN entered for a refund into a purchase of that amount.
  let isPreAuthForRefund = false;

  function getPreAuth(): PreAuth | null {
    return preAuth && clock.getElapsedMs() < preAuth.expiresAtElapsedMs ? preAuth : null;
  }

  return {
    recordAppAuth() {
      appAuthElapsedMs = clock.getElapsedMs();
    },
    hasRecentAppAuth: () =>
      appAuthElapsedMs !== null &&
      clock.getElapsedMs() - appAuthElapsedMs < RECENT_APP_AUTH_DURATION_MS,
    recordAuthRequest(payment) {
      requestedType = payment.type;
    },
    grantPreAuth(scope) {
      preAuth = { scope, expiresAtElapsedMs: clock.getElapsedMs() + PRE_AUTH_DURATION_MS };
      isPreAuthForRefund = requestedType === 'refund';
    },
    cancelPreAuth() {
      preAuth = null;
    },
    getPreAuth,
    hasValidPreAuth(payment) {
      const livePreAuth = getPreAuth();
      if (!livePreAuth) {
        return false;
      }
      if (!livePreAuth.scope) {
        return true;
      }
      const isTypeCovered = payment.type === 'refund' || !isPreAuthForRefund;
      return isTypeCovered && isInScope(payment, livePreAuth.scope);
    },
    reset() {
      appAuthElapsedMs = null;
      preAuth = null;
    },
  };
}
