import { setImmediate } from 'node:timers/promises';

import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { EligibleCard, Transaction } from '../../src/core/api/types';
import { createWallet, type Wallet } from '../../src/createWallet';
import type { KeyDerivation, SignInBrowser } from '../../src/platform/types';
import { addCard } from '../../src/store/account/cardThunks';
import { setInitialPin } from '../../src/store/auth/pinThunks';
import { signIn } from '../../src/store/auth/sessionThunks';
import { selectHistory } from '../../src/store/payment/selectors';
import type { AppDispatch, RootState } from '../../src/store/types';
import { runTerminal, type Sale, type TerminalResult } from '../terminal/terminal';
import { createMemoryApiServer, type MemoryApiServer } from './api/memoryApiServer';
import { TERMS, VISA_CARD } from './api/sampleData';
import { createFakePhone, type FakePhone, type FakePhoneOptions } from './fakePhone';
import { createManualClock, type ManualClock } from './manualClock';
import { registerTestWallet } from './runningWallets';

export const TEST_PIN = '493817';
export const WRONG_PIN = '804627';

/** A real wallet on a fake phone and the in-memory API server. */
export interface TestWallet {
  /** `restart` replaces it. */
  wallet: Wallet;
  phone: FakePhone;
  server: MemoryApiServer;
  clock: ManualClock;
  dispatch: AppDispatch;
  select: <Value>(selector: (state: RootState) => Value) => Value;
  /** Holds the phone to a terminal, and waits for the work that follows the tap. */
  tap: (sale: Sale) => Promise<TerminalResult>;
  /** Publishes the bank's result for the latest payment. */
  sendBankResult: (result?: Partial<Transaction>) => Promise<void>;
  /** Ends the process and starts a new one on the stored data. */
  restart: () => Promise<void>;
}

export interface EnrolmentOptions extends Partial<FakePhoneOptions> {
  cards?: EligibleCard[];
  useBiometrics?: boolean;
}

const approvingBrowser: SignInBrowser = {
  redirectUri: 'com.taplet://sign-in',
  open: async (url) =>
    `com.taplet://sign-in?code=test-code&state=${new URL(url).searchParams.get('state')}`,
};

const fastKeyDerivation: KeyDerivation = {
  deriveScryptKey: async (password, salt) => sha256(concatBytes(utf8ToBytes(password), salt)),
};

/** Waits for all work that needs no timer. It also works under Jest's fake timers. */
export async function flushPendingWork(): Promise<void> {
  await setImmediate();
}

/** Starts a fresh installation. */
export async function startTestWallet(
  options: Partial<FakePhoneOptions> = {},
): Promise<TestWallet> {
  const clock = createManualClock();
  const server = createMemoryApiServer(clock);
  const phone = createFakePhone({
    apiBaseUrl: 'https://wallet.bank.example',
    transport: server,
    signInBrowser: approvingBrowser,
    keyDerivation: fastKeyDerivation,
    clock,
    ...options,
  });

  async function startWallet(): Promise<Wallet> {
    const wallet = createWallet(phone.platform);
    registerTestWallet(wallet);
    await wallet.start();
    await flushPendingWork();
    return wallet;
  }

  const testWallet: TestWallet = {
    wallet: await startWallet(),
    phone,
    server,
    clock,
    dispatch: (action: Parameters<AppDispatch>[0]) => testWallet.wallet.store.dispatch(action),
    select: (selector) => selector(testWallet.wallet.store.getState()),
    async tap(sale) {
      const result = await runTerminal(phone.sendApdu, sale);
      phone.endTap();
      await flushPendingWork();
      return result;
    },
    async sendBankResult(result = {}) {
      const [entry] = testWallet.select(selectHistory);
      if (entry === undefined) {
        throw new Error('sendBankResult requires a payment in the history');
      }
      const { id, card, atc, amountMinor, currency, type, authLevel, isAbroad } = entry;
      server.state.transactions.unshift({
        ...{ id, atc, amountMinor, currency, type, authLevel, isAbroad },
        walletCardId: card.id,
        at: new Date(entry.timeMs).toISOString(),
        merchantName: entry.merchantName ?? 'Corner Bakery',
        status: 'approved',
        declineReason: null,
        ...result,
      });
      server.publishChange();
      await flushPendingWork();
    },
    async restart() {
      testWallet.wallet.stop();
      testWallet.wallet = await startWallet();
    },
  };
  return testWallet;
}

/** Starts a wallet that is signed in and unlocked with `TEST_PIN`, and holds `cards`. */
export async function startEnrolledWallet({
  cards = [VISA_CARD],
  useBiometrics = false,
  ...phoneOptions
}: EnrolmentOptions = {}): Promise<TestWallet> {
  const testWallet = await startTestWallet(phoneOptions);
  await testWallet.dispatch(signIn());
  await testWallet.dispatch(setInitialPin(TEST_PIN, { useBiometrics }));
  for (const card of cards) {
    await testWallet.dispatch(addCard(card.id, TERMS.version));
  }
  await flushPendingWork();
  return testWallet;
}
