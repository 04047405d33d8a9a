import { Mutex } from 'async-mutex';
import { fromByteArray as encodeBase64, toByteArray as decodeBase64 } from 'base64-js';

import type { ApduHandler, CardEmulation, CrashReporter } from '../types';
import type { CommandEvent, Spec as WalletModule } from './specs/NativeWallet';

const STATUS_UNKNOWN_ERROR = Uint8Array.of(0x6f, 0x00);

export function createCardEmulation(
  walletModule: WalletModule,
  crashReporter: CrashReporter,
): CardEmulation {
  const mutex = new Mutex();

  /** Neither the end of a tap nor the closing of the sheet may overtake a command in progress. */
  function enqueueStep(step: () => Promise<void> | void): void {
    mutex.runExclusive(step).catch((error: unknown) => crashReporter.reportError(error));
  }

  async function answerCommand(handler: ApduHandler, event: CommandEvent): Promise<void> {
    let response: Uint8Array = STATUS_UNKNOWN_ERROR;
    try {
      response = await handler.handleCommand(decodeBase64(event.apduBase64), event.phoneState);
    } finally {
      walletModule.sendResponse(event.commandId, encodeBase64(response));
    }
  }

  return {
    listen(handler) {
      const subscriptions = [
        walletModule.onCommand((event) => enqueueStep(() => answerCommand(handler, event))),
        walletModule.onDeactivation(() => enqueueStep(() => handler.handleDeactivation())),
      ];
      walletModule.startRelay();
      return () => {
        walletModule.stopRelay();
        subscriptions.forEach((subscription) => subscription.remove());
      };
    },
    getStatus: () => walletModule.getEmulationStatus(),
    requestDefaultWallet: () => walletModule.requestDefaultWallet(),
    startPresentment: (message) => walletModule.startPresentment(message),
    stopPresentment: (status) =>
      enqueueStep(() => walletModule.stopPresentment(status === 'success')),
  };
}
