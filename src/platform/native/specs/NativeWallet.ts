import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

// Codegen resolves no imported type, so this file declares its own.

type PhoneStateValue = { isUnlocked: boolean; hasScreenLock: boolean; isDeveloperModeOn: boolean };

type EmulationStatusValue = {
  availability: 'available' | 'noHardware' | 'notEligible';
  isDefaultWallet: boolean;
  isSecureNfcOn: boolean;
};

export type CommandEvent = { commandId: number; apduBase64: string; phoneState: PhoneStateValue };

type SystemEvent = { type: 'screenLocked' | 'phoneUnlocked' | 'nfcEnabled' | 'nfcDisabled' };

export interface Spec extends TurboModule {
  /** The readiness handshake: no command is emitted before this call. Events are not buffered. */
  startRelay(): void;
  stopRelay(): void;
  /** Ignored if the command has timed out or its tap has ended. */
  sendResponse(commandId: number, apduBase64: string): void;
  readonly onCommand: CodegenTypes.EventEmitter<CommandEvent>;
  readonly onDeactivation: CodegenTypes.EventEmitter<void>;

  getEmulationStatus(): Promise<EmulationStatusValue>;
  getPhoneState(): Promise<PhoneStateValue>;
  getElapsedMs(): number;
  /** Idempotent. No system event is emitted before the first call. */
  startSystemEvents(): void;
  readonly onSystemEvent: CodegenTypes.EventEmitter<SystemEvent>;

  /** Keeps JavaScript running in the background, and resolves to the id of the task. */
  startBackgroundTask(): Promise<number>;
  finishBackgroundTask(taskId: number): void;

  // These do nothing on iOS.
  requestDefaultWallet(): Promise<void>;
  requestPhoneUnlock(): void;
  openApp(): void;

  // These do nothing on Android.
  startPresentment(message: string): Promise<void>;
  stopPresentment(isSuccess: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWallet');
