import type { PhoneState, PlatformAdapters } from '../../src/platform/types';

/** Keeps `isUnlocked`, which decides the tier. */
function maskPhoneState({ isUnlocked }: PhoneState): PhoneState {
  return { isUnlocked, hasScreenLock: true, isDeveloperModeOn: false };
}

/** Lets a phone in developer mode, or an emulator with no screen lock, pass the checks and pay. */
export function addFakeIntegrity(platform: PlatformAdapters): PlatformAdapters {
  const { cardEmulation, integrity } = platform;
  return {
    ...platform,
    integrity: {
      getPhoneState: async () => maskPhoneState(await integrity.getPhoneState()),
      isCompromised: async () => false,
    },
    cardEmulation: {
      ...cardEmulation,
      listen: (handler) =>
        cardEmulation.listen({
          handleCommand: (command, state) => handler.handleCommand(command, maskPhoneState(state)),
          handleDeactivation: () => handler.handleDeactivation(),
        }),
    },
  };
}
