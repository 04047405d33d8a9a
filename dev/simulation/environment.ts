import type { FakePhone } from '../fakes/fakePhone';
import { createManualClock, type ManualClock } from '../fakes/manualClock';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { stopTestWallets } from '../fakes/runningWallets';
import { startEnrolledWallet } from '../fakes/testWallet';
import { createBank, type Bank } from './bank';
import type { Coverage } from './coverage';
import { createFaultyNetwork, type FaultyNetwork } from './faultyNetwork';

const START_TIME_MS = Date.UTC(2030, 0, 1);

/** Everything that outlives the wallet's process. */
export interface Environment extends Coverage {
  phone: FakePhone;
  phoneClock: ManualClock;
  bankClock: ManualClock;
  bank: Bank;
  network: FaultyNetwork;
  readKeychainText: () => string;
}

/** Enrols a phone with three cards and biometrics. No process runs on it afterwards. */
export async function createEnvironment(coverage: Coverage): Promise<Environment> {
  const phoneClock = createManualClock(START_TIME_MS);
  const bankClock = createManualClock(START_TIME_MS);
  const bank = createBank(bankClock);
  const network = createFaultyNetwork(bank, coverage);
  const keychain = createMemoryStorage();
  const { phone } = await startEnrolledWallet({
    cards: bank.state.eligibleCards,
    useBiometrics: true,
    clock: phoneClock,
    transport: network,
    keychain,
  });
  stopTestWallets();
  const readKeychainText = (): string => [...keychain.items.values()].join();
  return { ...coverage, phone, phoneClock, bankClock, bank, network, readKeychainText };
}
