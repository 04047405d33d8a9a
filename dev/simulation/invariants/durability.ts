// These monitors keep their state across a restart, so the wallet has to keep its own.
import assert from 'node:assert/strict';

import { getEurCents } from '../exchangeRates';
import type { Observation, Observer } from '../observations';
import type { Simulation } from '../simulation';

const MAX_PIN_FAILURES = 5;

function isCorrectAuthentication(observation: Observation): boolean {
  return observation.kind === 'authenticationEnded' && observation.isCorrect;
}

function isUnlockedPurchase(observation: Observation): boolean {
  return (
    observation.kind === 'tapEnded' &&
    !observation.isPhoneLocked &&
    observation.sale.type !== 'refund' &&
    (observation.cryptogram !== null || observation.isInDoubt)
  );
}

/** The purchases at one level stay within its total until a higher level resets it. */
export function monitorTotals({ environment }: Simulation): Observer {
  const { limits } = environment.bank.state;
  const maxCents = { screen: limits.maxScreenOnTotalCents, unlock: limits.maxUnlockedTotalCents };
  const createTotal = () => ({ cents: 0, spansRestart: false });
  const totals = { screen: createTotal(), unlock: createTotal() };

  return (observation) => {
    if (isCorrectAuthentication(observation)) {
      totals.unlock = createTotal();
    }
    if (isCorrectAuthentication(observation) || isUnlockedPurchase(observation)) {
      totals.screen = createTotal();
    }
    if (observation.kind === 'restarted') {
      Object.values(totals).forEach((total) => (total.spansRestart = total.cents > 0));
    }
    if (observation.kind !== 'tapEnded' || observation.sale.type === 'refund') {
      return;
    }
    const level = observation.isPhoneLocked ? 'screen' : 'unlock';
    const total = totals[level];
    const cents = getEurCents(observation.sale);
    if (observation.cryptogram?.level === level) {
      total.cents += cents;
      assert(total.cents <= maxCents[level], `The total at level ${level} is ${total.cents} cents`);
    } else if (observation.cryptogram === null && cents <= limits.maxUnlockedAmountCents) {
      environment.countState(
        `tap refused at the ${level} total after a restart`,
        total.spansRestart && total.cents + cents > maxCents[level],
      );
    }
  };
}

/** A challenge blocks screen-on payments until a higher level has passed. */
export function monitorChallenge({ environment }: Simulation): Observer {
  let challenge: { spansRestart: boolean } | null = null;

  return (observation) => {
    if (isCorrectAuthentication(observation) || isUnlockedPurchase(observation)) {
      challenge = null;
    } else if (observation.kind === 'tapEnded' && observation.isChallenged) {
      challenge = { spansRestart: false };
    } else if (challenge && observation.kind === 'restarted') {
      challenge.spansRestart = true;
    } else if (challenge && observation.kind === 'tapEnded' && observation.isPhoneLocked) {
      assert(observation.cryptogram === null, 'A locked phone paid while a challenge was pending');
      environment.countState('tap refused by a challenge after a restart', challenge.spansRestart);
    }
  };
}

/** The fifth wrong PIN in a row locks the wallet, and only support clears the lock. */
export function monitorPinLock({ environment: { countState } }: Simulation): Observer {
  let failureCount = 0;
  let spansRestart = false;

  function resetFailures(): void {
    failureCount = 0;
    spansRestart = false;
  }

  return (observation) => {
    const isLocked = failureCount === MAX_PIN_FAILURES;
    switch (observation.kind) {
      case 'authenticationEnded':
        assert(!isLocked, 'The app offered a PIN or biometric check after 5 wrong PINs');
        if (observation.result === 'wrong') {
          failureCount += 1;
        } else if (observation.result === 'locked') {
          failureCount = MAX_PIN_FAILURES;
          countState('lock with a restart between the PIN failures', spansRestart);
          spansRestart = false;
        } else if (observation.method === 'pin' && observation.isCorrect) {
          resetFailures();
        }
        break;
      case 'tapEnded':
        assert(!isLocked || !observation.cryptogram, 'The wallet paid after 5 wrong PINs');
        countState('tap on a locked wallet after a restart', isLocked && spansRestart);
        break;
      case 'restarted':
        spansRestart = failureCount > 0;
        break;
      case 'unlockedBySupport':
        countState('unlock by support');
        resetFailures();
    }
  };
}
