import assert from 'node:assert/strict';

import type { Sale } from '../../terminal/terminal';
import { getEurCents } from '../exchangeRates';
import type { Observer, TapObservation } from '../observations';
import type { Simulation } from '../simulation';

const PRE_AUTH_DURATION_MS = 60_000;
const RECENT_AUTH_DURATION_MS = 300_000;

/** A locked phone spends at most 65 EUR until it is unlocked. */
export function monitorLockedSpending({ environment }: Simulation): Observer {
  const { maxScreenOnTotalCents } = environment.bank.state.limits;
  let spentCents = 0;

  return (observation) => {
    if (observation.kind === 'phoneUnlocked') {
      spentCents = 0;
    }
    if (observation.kind === 'tapEnded' && observation.isPhoneLocked && observation.cryptogram) {
      const { sale, cryptogram } = observation;
      spentCents += getEurCents(sale);
      assert(spentCents <= maxScreenOnTotalCents, `A locked phone spent ${spentCents} cents`);
      assert(cryptogram.level === 'screen', `A locked phone paid at level ${cryptogram.level}`);
      environment.countState(
        'locked payment in a foreign currency',
        (sale.currency ?? 'EUR') !== 'EUR',
      );
    }
  };
}

/** One PreAuth pays once: within 60 s, within its scope, and before the screen locks. */
export function monitorPreAuth({ environment }: Simulation): Observer {
  const { bank, bankClock, countState } = environment;
  const { limits } = bank.state;
  let preAuth: { sale: Sale | null; expiryMs: number; isUsed: boolean } | null = null;
  let recentAuthExpiryMs = 0;
  let isSecureMode = false;

  function isPreAuthApplicable({
    type = 'purchase',
    amountMinor,
    currency = 'EUR',
  }: Sale): boolean {
    if (preAuth === null || bankClock.getTimeMs() >= preAuth.expiryMs) {
      return false;
    }
    const { sale } = preAuth;
    return (
      !sale ||
      ((sale.type ?? 'purchase') === type &&
        sale.amountMinor === amountMinor &&
        (sale.currency ?? 'EUR') === currency)
    );
  }

  function needsPreAuth({ sale, cryptogram }: TapObservation): boolean {
    const isLargePurchase =
      sale.type !== 'refund' && getEurCents(sale) > limits.maxRecentAuthAmountCents;
    const hasRecentAuth = bankClock.getTimeMs() < recentAuthExpiryMs;
    return isSecureMode || isLargePurchase || (cryptogram?.level === 'app' && !hasRecentAuth);
  }

  function checkTap(tap: TapObservation): void {
    const isApplicable = isPreAuthApplicable(tap.sale);
    const isUsed = preAuth?.isUsed === true;
    if (tap.cryptogram === null) {
      countState(
        'tap refused after its PreAuth was used',
        isApplicable && isUsed && needsPreAuth(tap),
      );
      return;
    }
    if (needsPreAuth(tap)) {
      assert(isApplicable, `A payment of ${getEurCents(tap.sale)} cents passed with no PreAuth`);
      assert(!isUsed, 'One PreAuth paid twice');
      countState('payment by PreAuth');
    }
    if (preAuth && isApplicable) {
      preAuth.isUsed = true;
    }
  }

  return (observation) => {
    switch (observation.kind) {
      case 'tapEnded':
        checkTap(observation);
        break;
      case 'preAuthGranted': {
        const expiryMs = bankClock.getTimeMs() + PRE_AUTH_DURATION_MS;
        preAuth = { sale: observation.sale, expiryMs, isUsed: false };
        break;
      }
      case 'authenticationEnded':
        if (observation.isCorrect) {
          recentAuthExpiryMs = bankClock.getTimeMs() + RECENT_AUTH_DURATION_MS;
        }
        break;
      case 'phoneLocked':
      case 'restarted':
        preAuth = null;
        break;
      case 'secureModeEnabled':
      case 'quickModeRequested':
        isSecureMode = observation.kind === 'secureModeEnabled';
    }
  };
}
