import type { ApduHandler, CardEmulation, PhoneState } from '../../src/platform/types';
import type { FakePhoneState, PhoneStateStore } from './phoneState';

/** What a phone answers when no wallet receives the command. */
const FILE_NOT_FOUND = Uint8Array.of(0x6a, 0x82);

export interface FakeRelay {
  cardEmulation: CardEmulation;
  sendApdu: (command: Uint8Array) => Promise<Uint8Array>;
  /** Takes the phone away from the terminal. Every tap ends with this call. */
  endTap: () => void;
  waitForTapEnd: () => Promise<void>;
}

export function getPhoneState({
  isLocked,
  hasScreenLock,
  isDeveloperModeOn,
}: FakePhoneState): PhoneState {
  return { isUnlocked: !isLocked || !hasScreenLock, hasScreenLock, isDeveloperModeOn };
}

export function isForeground(state: FakePhoneState): boolean {
  return state.isAppOpen && !state.isLocked;
}

function isTapRoutedToApp(os: 'android' | 'ios', state: FakePhoneState): boolean {
  if (state.nfcAvailability !== 'available' || !state.isNfcOn) {
    return false;
  }
  if (state.isLocked && (os === 'ios' || state.isSecureNfcOn)) {
    return false;
  }
  return state.isDefaultWallet || isForeground(state);
}

export function createFakeRelay(phone: PhoneStateStore, os: 'android' | 'ios'): FakeRelay {
  let handler: ApduHandler | null = null;
  let tapEnd: Promise<void> | null = null;
  let resolveTapEnd: (() => void) | undefined;

  return {
    cardEmulation: {
      listen(newHandler) {
        handler = newHandler;
        return () => {
          handler = null;
        };
      },
      async getStatus() {
        const { nfcAvailability, isDefaultWallet, isSecureNfcOn } = phone.getState();
        return { availability: nfcAvailability, isDefaultWallet, isSecureNfcOn };
      },
      requestDefaultWallet: async () => phone.update({ isDefaultWallet: true }),
      startPresentment: async (message) => phone.update({ presentmentMessage: message }),
      stopPresentment: () => phone.update({ presentmentMessage: null }),
    },
    sendApdu(command) {
      const state = phone.getState();
      if (handler === null || !isTapRoutedToApp(os, state)) {
        return Promise.resolve(FILE_NOT_FOUND);
      }
      tapEnd ??= new Promise((resolve) => {
        resolveTapEnd = resolve;
      });
      return handler.handleCommand(command, getPhoneState(state));
    },
    endTap() {
      handler?.handleDeactivation();
      resolveTapEnd?.();
      tapEnd = null;
    },
    waitForTapEnd: () => tapEnd ?? Promise.resolve(),
  };
}
