import type { CardEmulationStatus, PhoneState } from '../../platform/types';

export type DeviceFailure =
  'noNfc' | 'notEligible' | 'compromised' | 'noScreenLock' | 'developerMode' | 'nfcOff';

export interface SecuritySignals extends Pick<PhoneState, 'hasScreenLock' | 'isDeveloperModeOn'> {
  isCompromised: boolean;
}

export interface DeviceSignals extends SecuritySignals, Pick<CardEmulationStatus, 'availability'> {
  isNfcOn: boolean;
}

/** False if the phone must not hold payment keys. */
export function isDeviceSecure(signals: SecuritySignals): boolean {
  return signals.hasScreenLock && !signals.isDeveloperModeOn && !signals.isCompromised;
}

/** Lists the failures that have no fix first, so that the user fixes nothing in vain. */
export function listDeviceFailures(signals: DeviceSignals): DeviceFailure[] {
  const checks: [DeviceFailure, boolean][] = [
    ['noNfc', signals.availability === 'noHardware'],
    ['notEligible', signals.availability === 'notEligible'],
    ['compromised', signals.isCompromised],
    ['noScreenLock', !signals.hasScreenLock],
    ['developerMode', signals.isDeveloperModeOn],
    ['nfcOff', signals.availability === 'available' && !signals.isNfcOn],
  ];
  return checks.filter(([, hasFailed]) => hasFailed).map(([failure]) => failure);
}
