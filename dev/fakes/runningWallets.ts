import type { Wallet } from '../../src/createWallet';

const runningWallets = new Set<Wallet>();

export function registerTestWallet(wallet: Wallet): void {
  runningWallets.add(wallet);
}

/** Ends the timers of every test wallet. */
export function stopTestWallets(): void {
  runningWallets.forEach((wallet) => wallet.stop());
  runningWallets.clear();
}
