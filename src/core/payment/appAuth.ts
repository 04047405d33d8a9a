import type { Clock } from '../../platform/types';
import { PRE_AUTH_DURATION_MS, RECENT_APP_AUTH_DURATION_MS } from './constants';
import type { PaymentDetails, PreAuth, PreAuthScope } from './types';

/** What a passed PIN or biometric check permits. It is held in memory, so a restart ends it. */
export interface AppAuthState {
  recordAppAuth(): void;
  hasRecentAppAuth(): boolean;
  grantPreAuth: (scope: PreAuthScope | null) => void;
  cancelPreAuth: () => void;
  /** Returns null once the PreAuth has expired. */
  getPreAuth(): PreAuth | null;
  hasValidPreAuth(payment: PaymentDetails): boolean;
  reset(): void;
}

export function isInScope(payment: PaymentDetails, scope: PreAuthScope): boolean {
  return (
    payment.type === scope.type &&
    payment.amountMinor === scope.amountMinor &&
    payment.currency === scope.currency
  );
}

export function createAppAuthState(clock: Clock): AppAuthState {
  let appAuthElapsedMs: number | null = null;
  let preAuth: PreAuth | null = null;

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
    grantPreAuth(scope) {
      preAuth = { scope, expiresAtElapsedMs: clock.getElapsedMs() + PRE_AUTH_DURATION_MS };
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
      return livePreAuth.scope === null || isInScope(payment, livePreAuth.scope);
    },
    reset() {
      appAuthElapsedMs = null;
      preAuth = null;
    },
  };
}
