import type { PhoneSwitches } from '../../fakes/phoneState';
import { flushPendingWork } from '../../fakes/testWallet';
import type { Simulation } from '../simulation';
import type { DeviceCheckFailure } from '../steps';

export function lockPhone(simulation: Simulation): void {
  const { phone } = simulation.environment;
  if (phone.getState().hasScreenLock) {
    phone.update({ isLocked: true });
    simulation.report({ kind: 'phoneLocked' });
  }
}

export async function unlockPhone(simulation: Simulation, isAppOpen: boolean): Promise<void> {
  simulation.environment.phone.update({ isLocked: false, isAppOpen });
  simulation.report({ kind: 'phoneUnlocked' });
  await flushPendingWork();
}

/** The user leaves the app, changes `switches` and returns, which starts a device check. */
function changeSettings(simulation: Simulation, switches: Partial<PhoneSwitches>): Promise<void> {
  simulation.environment.phone.update({ ...switches, isAppOpen: false });
  return unlockPhone(simulation, true);
}

export async function failDeviceCheck(
  simulation: Simulation,
  { switches }: DeviceCheckFailure,
): Promise<void> {
  const keychainTextBefore = simulation.environment.readKeychainText();
  await changeSettings(simulation, switches);
  const { hasStorageFault } = simulation;
  simulation.report({ kind: 'deviceCheckFailed', keychainTextBefore, hasStorageFault });
}

export function passDeviceCheck(simulation: Simulation): Promise<void> {
  simulation.report({ kind: 'deviceCheckPassed' });
  return changeSettings(simulation, {
    isRooted: false,
    isDeveloperModeOn: false,
    hasScreenLock: true,
  });
}

async function toggleAirplaneMode({ environment }: Simulation): Promise<void> {
  environment.phone.update({ isOnline: false });
  environment.phone.update({ isOnline: true });
  environment.network.deliverDelayedResponses();
  await flushPendingWork();
}

/** Connects twice, with no fault. A drained outbox sends nothing on the second connection. */
export async function reconnect(simulation: Simulation): Promise<void> {
  const { requestLog } = simulation.environment.bank;
  simulation.setFaults(null, null);
  await toggleAirplaneMode(simulation);
  const requestCount = requestLog.length;
  await toggleAirplaneMode(simulation);
  simulation.report({ kind: 'reconnected', repeatedRequests: requestLog.slice(requestCount) });
}
