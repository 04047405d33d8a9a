import assert from 'node:assert/strict';

import { flushPendingWork } from '../fakes/testWallet';
import { addMissingCard, authenticate, changeCard, enableSecureMode } from './actions/app';
import {
  failDeviceCheck,
  lockPhone,
  passDeviceCheck,
  reconnect,
  unlockPhone,
} from './actions/phone';
import { runTap } from './actions/tap';
import type { Coverage } from './coverage';
import { createEnvironment } from './environment';
import { monitorAgreement, monitorOutbox, monitorRefill } from './invariants/convergence';
import { monitorChallenge, monitorPinLock, monitorTotals } from './invariants/durability';
import { monitorKeyReuse, monitorKeyWipe } from './invariants/keys';
import { monitorDeclines, monitorHistory } from './invariants/releasedPayments';
import { monitorLockedSpending, monitorPreAuth } from './invariants/spending';
import { Simulation } from './simulation';
import type { Action, Step } from './steps';

const MONITORS = [
  monitorKeyReuse,
  monitorLockedSpending,
  monitorPreAuth,
  monitorTotals,
  monitorChallenge,
  monitorPinLock,
  monitorHistory,
  monitorDeclines,
  monitorOutbox,
  monitorAgreement,
  monitorRefill,
  monitorKeyWipe,
];

/** The revocations reach the bank before the last cryptograms do. */
const FINAL_ACTIONS: Action[] = [
  { kind: 'reconnect' },
  { kind: 'presentCryptograms' },
  { kind: 'reconnect' },
];

async function runAction(simulation: Simulation, action: Action): Promise<void> {
  const { bank, bankClock, network, phone, phoneClock } = simulation.environment;
  switch (action.kind) {
    case 'tap':
      return runTap(simulation, action);
    case 'authenticate':
      return authenticate(simulation, action);
    case 'enableSecureMode':
      return enableSecureMode(simulation);
    case 'addCard':
      return addMissingCard(simulation);
    case 'changeCard':
      return changeCard(simulation, action);
    case 'lockPhone':
      return lockPhone(simulation);
    case 'unlockPhone':
      return unlockPhone(simulation, action.isAppOpen);
    case 'failDeviceCheck':
      return failDeviceCheck(simulation, action);
    case 'passDeviceCheck':
      return passDeviceCheck(simulation);
    case 'restart':
      return simulation.restart();
    case 'reconnect':
      return reconnect(simulation);
    case 'setOnline':
      return phone.update({ isOnline: action.isOnline });
    case 'deliverResponses':
      network.deliverDelayedResponses();
      return;
    case 'advanceTime':
      return [phoneClock, bankClock].forEach((clock) => clock.advanceTime(action.durationMs));
    case 'setDate':
      return phoneClock.setTimeMs(bankClock.getTimeMs() + action.offsetMs);
    case 'presentCryptograms':
      return simulation.delayedPresentations
        .splice(0)
        .forEach((presentCryptogram) => presentCryptogram());
    case 'unlockBySupport':
      if (bank.unlockDevice()) {
        simulation.report({ kind: 'unlockedBySupport' });
      }
  }
}

async function runStep(simulation: Simulation, step: Step): Promise<void> {
  simulation.setFaults(step.storageFault, step.networkFault);
  await runAction(simulation, step.action);
  await flushPendingWork();

  simulation.setFaults(null, null);
  if (!simulation.isRunning()) {
    await simulation.restart();
  }
  assert.ifError(simulation.unexpectedErrors[0]);
  assert(simulation.isRunning(), 'The wallet does not start on its stored data');
  simulation.report({ kind: 'stepEnded' });
}

/** Runs `steps` on a newly enrolled phone, and rejects when an invariant is violated. */
export async function runScenario(steps: Step[], coverage: Coverage): Promise<void> {
  const simulation = new Simulation(await createEnvironment(coverage));
  await simulation.restart();
  simulation.observers.push(...MONITORS.map((startMonitor) => startMonitor(simulation)));

  for (const step of steps) {
    await runStep(simulation, step);
    coverage.countState('step');
  }
  for (const action of FINAL_ACTIONS) {
    await runStep(simulation, { action, storageFault: null, networkFault: null });
  }
}
