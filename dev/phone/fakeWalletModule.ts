import { base64, hex } from '@scure/base';

import type { CommandEvent } from '../../src/platform/native/specs/NativeWallet';
import type { PhoneState } from '../../src/platform/types';

type Subscribe<Event> = (listener: (event: Event) => void) => { remove(): void };

/** The JavaScript side of the Turbo Module, for the adapters' tests. */
export interface FakeWalletModule {
  onCommand: Subscribe<CommandEvent>;
  onDeactivation: Subscribe<void>;
  onSystemEvent: Subscribe<{ type: string }>;
  startRelay(): void;
  stopRelay(): void;
  sendResponse(commandId: number, apduBase64: string): void;
  stopPresentment(isSuccess: boolean): void;
  startSystemEvents(): void;
  startBackgroundTask(): Promise<number>;
  finishBackgroundTask(taskId: number): void;

  /** Holds the command until `startRelay`. Ids count from 1. */
  receiveCommand(apduHex: string, phoneState?: PhoneState): void;
  endTap(): void;
  emitSystemEvent(type: string): void;
  /** Responses and closings of the sheet, in order. */
  readonly output: ({ commandId: number; apduHex: string } | { isSuccess: boolean })[];
  readonly activeTaskIds: Set<number>;
}

const LOCKED_PHONE = { isUnlocked: false, hasScreenLock: true, isDeveloperModeOn: false };

function createEmitter<Event>(): { subscribe: Subscribe<Event>; emit: (event: Event) => void } {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit: (event) => listeners.forEach((listener) => listener(event)),
  };
}

export function createFakeWalletModule(): FakeWalletModule {
  const commands = createEmitter<CommandEvent>();
  const deactivations = createEmitter<void>();
  const systemEvents = createEmitter<{ type: string }>();
  const output: FakeWalletModule['output'] = [];
  const activeTaskIds = new Set<number>();
  let heldCommand: CommandEvent | null = null;
  let isRelayStarted = false;
  let areSystemEventsStarted = false;
  let lastCommandId = 0;
  let lastTaskId = 0;

  function deliverHeldCommand(): void {
    if (isRelayStarted && heldCommand !== null) {
      commands.emit(heldCommand);
      heldCommand = null;
    }
  }

  return {
    output,
    activeTaskIds,
    onCommand: commands.subscribe,
    onDeactivation: deactivations.subscribe,
    onSystemEvent: systemEvents.subscribe,
    startRelay() {
      isRelayStarted = true;
      deliverHeldCommand();
    },
    stopRelay() {
      isRelayStarted = false;
    },
    sendResponse: (commandId, apduBase64) =>
      output.push({ commandId, apduHex: hex.encode(base64.decode(apduBase64)) }),
    stopPresentment: (isSuccess) => output.push({ isSuccess }),
    startSystemEvents() {
      areSystemEventsStarted = true;
    },
    async startBackgroundTask() {
      lastTaskId += 1;
      activeTaskIds.add(lastTaskId);
      return lastTaskId;
    },
    finishBackgroundTask: (taskId) => activeTaskIds.delete(taskId),
    receiveCommand(apduHex, phoneState = LOCKED_PHONE) {
      lastCommandId += 1;
      const apduBase64 = base64.encode(hex.decode(apduHex));
      heldCommand = { commandId: lastCommandId, apduBase64, phoneState };
      deliverHeldCommand();
    },
    endTap: deactivations.emit,
    emitSystemEvent(type) {
      if (areSystemEventsStarted) {
        systemEvents.emit({ type });
      }
    },
  };
}
