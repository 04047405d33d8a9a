import assert from 'node:assert/strict';

import { selectWalletCards } from '../../../src/store/account/selectors';
import { selectAppPhase } from '../../../src/store/appPhase';
import { selectIsWalletLocked } from '../../../src/store/auth/selectors';
import { selectHistory, selectKeyCount } from '../../../src/store/payment/selectors';
import { selectPaymentMode } from '../../../src/store/preferences/selectors';
import type { Observer } from '../observations';
import type { Simulation } from '../simulation';

const REFILL_THRESHOLD = 3;

/** A change is idempotent, so an immediate repetition in `changes` counts as one. */
function isSubsequence(changes: string[], sequence: string[]): boolean {
  let index = 0;
  return changes.every((change) => {
    index = sequence.indexOf(change, index);
    return index !== -1;
  });
}

/** After reconnecting, the server has received each card change once in effect, and in order. */
export function monitorOutbox({ environment }: Simulation): Observer {
  const receivedChanges = environment.bank.cardChangeLog;
  // A change whose write was reported as failed may still have been stored.
  const requestedChanges: string[] = [];
  const acceptedChanges: string[] = [];
  let hasQueuedChanges = false;

  return (observation) => {
    switch (observation.kind) {
      case 'cardChangeRequested':
        requestedChanges.push(observation.change);
        if (observation.isAccepted) {
          acceptedChanges.push(observation.change);
        }
        break;
      case 'stepEnded':
        hasQueuedChanges = !isSubsequence(acceptedChanges, receivedChanges);
        break;
      case 'reconnected': {
        environment.countState('reconnection with queued card changes', hasQueuedChanges);
        const details = `requested [${requestedChanges.join()}], received [${receivedChanges.join()}]`;
        assert(
          isSubsequence(acceptedChanges, receivedChanges),
          `A card change was lost: ${details}`,
        );
        assert(
          isSubsequence(receivedChanges, requestedChanges),
          `A card change was replayed: ${details}`,
        );
        for (const request of observation.repeatedRequests) {
          // A phone whose date is far ahead requests keys at every sync.
          assert(
            /\/(sync|keys)$/.test(request),
            `The outbox did not drain: ${request} was repeated`,
          );
        }
      }
    }
  };
}

/** After reconnecting, the phone and the server agree on cards, mode, lock and payment results. */
export function monitorAgreement(simulation: Simulation): Observer {
  function checkValue(name: string, phoneValue: unknown, serverValue: unknown): void {
    const [phoneJson, serverJson] = [phoneValue, serverValue].map((value) => JSON.stringify(value));
    assert(
      phoneJson === serverJson,
      `${name} is ${phoneJson} on the phone, ${serverJson} on the server`,
    );
  }

  return (observation) => {
    if (observation.kind !== 'reconnected') {
      return;
    }
    const { device, transactions, walletCards } = simulation.environment.bank.state;
    const isLockedOnServer = device.lockNumber > device.clearedLockNumber;
    checkValue('walletCards', simulation.select(selectWalletCards), walletCards);
    checkValue('paymentMode', simulation.select(selectPaymentMode), device.paymentMode);
    checkValue('isLocked', simulation.select(selectIsWalletLocked), isLockedOnServer);
    for (const { id, card, atc, status } of simulation.select(selectHistory)) {
      const transaction = transactions.find(
        (candidate) => candidate.walletCardId === card.id && candidate.atc === atc,
      );
      const result = status === 'initiated' || status === 'unconfirmed' ? null : status;
      checkValue(`The result of payment ${id}`, result, transaction?.status ?? null);
    }
  };
}

/** After reconnecting with the app unlocked and the date correct, each active card has keys. */
export function monitorRefill(simulation: Simulation): Observer {
  const { bank, bankClock, phoneClock } = simulation.environment;

  return (observation) => {
    if (
      observation.kind !== 'reconnected' ||
      simulation.select(selectAppPhase) !== 'wallet' ||
      phoneClock.getTimeMs() !== bankClock.getTimeMs()
    ) {
      return;
    }
    for (const { id } of bank.state.walletCards.filter((card) => card.status === 'active')) {
      const keyCount = simulation.select((state) => selectKeyCount(state, id));
      assert(keyCount > REFILL_THRESHOLD, `Card ${id} has ${keyCount} keys after reconnecting`);
    }
  };
}
