import assert from 'node:assert/strict';

import { selectHistory } from '../../../src/store/payment/selectors';
import type { Observer, TapObservation } from '../observations';
import type { Simulation } from '../simulation';

const MAX_HISTORY_LENGTH = 20;
const MAX_HISTORY_AGE_MS = 30 * 86_400_000;

interface RecordedTap extends TapObservation {
  phoneTimeMs: number;
  /** Stays set if the phone's date goes back again. */
  hasExpired: boolean;
}

/** A released payment is in History until it is 30 days old or 20 newer ones follow it. */
export function monitorHistory(simulation: Simulation): Observer {
  const { countState, phoneClock } = simulation.environment;
  let latestTaps: RecordedTap[] = [];

  function checkTap(tap: RecordedTap): void {
    if (tap.cryptogram === null || tap.hasExpired) {
      return;
    }
    if (phoneClock.getTimeMs() - tap.phoneTimeMs > MAX_HISTORY_AGE_MS) {
      tap.hasExpired = true;
      countState('History entry past 30 days');
      return;
    }
    const { walletCardId, atc } = tap.cryptogram;
    const entry = simulation
      .select(selectHistory)
      .find((candidate) => candidate.card.id === walletCardId && candidate.atc === atc);
    assert(
      entry?.amountMinor === tap.sale.amountMinor,
      `History lacks payment ${walletCardId}:${atc}`,
    );
  }

  return (observation) => {
    if (observation.kind === 'tapEnded' && (observation.cryptogram || observation.isInDoubt)) {
      const tap = { ...observation, phoneTimeMs: phoneClock.getTimeMs(), hasExpired: false };
      latestTaps = [tap, ...latestTaps].slice(0, MAX_HISTORY_LENGTH);
      countState('full History', simulation.select(selectHistory).length === MAX_HISTORY_LENGTH);
    }
    if (observation.kind === 'stepEnded') {
      latestTaps.forEach(checkTap);
    }
  };
}

/** No refill or key wipe gets a released payment declined, however late it reaches the bank. */
export function monitorDeclines({ environment }: Simulation): Observer {
  return (observation) => {
    if (observation.kind === 'reconnected') {
      for (const { walletCardId, atc, declineReason } of environment.bank.state.transactions) {
        assert(
          declineReason !== 'key_revoked',
          `Payment ${walletCardId}:${atc} was declined with key_revoked`,
        );
      }
    }
  };
}
