import type { ComponentType, ReactNode } from 'react';

export type Unsubscribe = () => void;

export interface Clock {
  /** Wall-clock time since the Unix epoch. The user can change it. */
  getTimeMs(): number;
  /** Monotonic time that counts sleep. Only differences are meaningful. */
  getElapsedMs(): number;
}

/** A cryptographically secure source. */
export interface RandomSource {
  getBytes(length: number): Uint8Array;
  /** Returns a uniform integer from 0 to `exclusiveMax - 1`. */
  getInteger(exclusiveMax: number): number;
}

export interface KeyValueStorage {
  /** Resolves to null only if `key` is absent; rejects if the storage cannot be read. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ScryptParameters {
  cost: number;
  blockSize: number;
  parallelization: number;
  keyLength: number;
}

export interface KeyDerivation {
  deriveScryptKey(
    password: string,
    salt: Uint8Array,
    parameters: ScryptParameters,
  ): Promise<Uint8Array>;
}

/** The part of `WebSocket` that live updates use. */
export interface Socket {
  addEventListener(type: 'open' | 'message' | 'close', listener: () => void): void;
  send(data: string): void;
  close(): void;
}

export interface Network {
  fetch(request: Request): Promise<Response>;
  createSocket(url: string): Socket;
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** Read by native code at the moment of each command. */
export interface PhoneState {
  isUnlocked: boolean;
  hasScreenLock: boolean;
  isDeveloperModeOn: boolean;
}

export interface ApduHandler {
  /** Resolves to the response APDU. */
  handleCommand(command: Uint8Array, phoneState: PhoneState): Promise<Uint8Array>;
  /** The link to the terminal has ended, with or without a complete exchange. */
  handleDeactivation(): void;
}

export interface CardEmulationStatus {
  /** `notEligible`: the hardware exists, but iOS does not offer it for this phone or region. */
  availability: 'available' | 'noHardware' | 'notEligible';
  /** Always true on iOS, where the open app can always pay. */
  isDefaultWallet: boolean;
  /** Android's setting that blocks taps on a locked phone. */
  isSecureNfcOn: boolean;
}

export interface CardEmulation {
  /** Signals readiness: native code holds a command until this is called. */
  listen(handler: ApduHandler): Unsubscribe;
  getStatus(): Promise<CardEmulationStatus>;
  /** Android: opens the system dialog, and resolves when it closes. */
  requestDefaultWallet(): Promise<void>;
  /** iOS: opens the system's payment sheet, and rejects if it cannot. Android always listens. */
  startPresentment(message: string): Promise<void>;
  /** iOS: closes the sheet, which covers the app, after the pending response has been sent. */
  stopPresentment(status: 'success' | 'failure'): void;
}

export interface Nfc {
  isEnabled(): Promise<boolean>;
  subscribe(listener: (isEnabled: boolean) => void): Unsubscribe;
}

export interface Integrity {
  getPhoneState(): Promise<PhoneState>;
  /** Root, hook and emulator signals. Too slow for a tap. */
  isCompromised(): Promise<boolean>;
}

export interface DeviceIdentity {
  getHardwareId(): Promise<string>;
  getLabel(): string;
}

export type BiometryKind = 'fingerprint' | 'face';

export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

/** `failed` includes a cancelled prompt. */
export type BiometricResult = 'passed' | 'failed' | 'enrolmentChanged';

export interface Biometrics {
  /** Resolves to null if the phone has no enrolled finger or face. */
  getKind(): Promise<BiometryKind | null>;
  /** Creates a credential that is bound to the fingers or faces enrolled now. */
  createCredential(): Promise<void>;
  deleteCredential(): Promise<void>;
  /** Never rejects. */
  authenticate(prompt: BiometricPrompt): Promise<BiometricResult>;
}

export interface NoticeText {
  title: string;
  body: string;
}

export interface Notice extends NoticeText {
  /** A notice replaces an earlier one with the same id. */
  id: string;
  /** `request`: the user has to act. `result`: information. */
  channel: 'request' | 'result';
}

export interface Notices {
  isAllowed(): Promise<boolean>;
  /** Shows the system's prompt or, if the user has already refused it, the app's settings. */
  requestPermission(): Promise<void>;
  show(notice: Notice): Promise<void>;
  cancel(id: string): Promise<void>;
}

export interface SignInBrowser {
  redirectUri: string;
  /** Resolves to the URL of the redirect, or to null if the user closes the sheet. */
  open(authorizationUrl: string): Promise<string | null>;
}

export interface CrashReporter {
  setDeviceId(deviceId: string | null): void;
  reportError(error: unknown): void;
}

export interface Haptics {
  play(effect: 'key' | 'success' | 'error'): void;
}

export type LifecycleEvent = 'foreground' | 'background' | 'screenLocked' | 'phoneUnlocked';

export interface Lifecycle {
  isForeground(): boolean;
  subscribe(listener: (event: LifecycleEvent) => void): Unsubscribe;
  /** Keeps timers and requests running until `task` settles, also with no Activity. May nest. */
  runBackgroundTask<Result>(task: () => Promise<Result>): Promise<Result>;
}

export interface SystemUi {
  openSettings(page: 'nfc' | 'security' | 'developer'): Promise<void>;
  dialNumber(phoneNumber: string): Promise<void>;
  /** Shows the system's unlock prompt. The system may refuse silently. */
  requestPhoneUnlock(): void;
  /** Brings the app to the front, after the unlock prompt if needed. May be refused silently. */
  openApp(): void;
}

export interface PlatformAdapters {
  os: 'android' | 'ios';
  apiBaseUrl: string;
  clock: Clock;
  random: RandomSource;
  storage: KeyValueStorage;
  keychain: KeyValueStorage;
  keyDerivation: KeyDerivation;
  network: Network;
  cardEmulation: CardEmulation;
  nfc: Nfc;
  integrity: Integrity;
  deviceIdentity: DeviceIdentity;
  biometrics: Biometrics;
  notices: Notices;
  signInBrowser: SignInBrowser;
  crashReporter: CrashReporter;
  haptics: Haptics;
  lifecycle: Lifecycle;
  systemUi: SystemUi;
}

export interface PagerProps {
  /** One child per page. The pager fills its parent, and each page fills the pager. */
  children: ReactNode;
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
}

export interface WebPageProps {
  /** Navigation is limited to the origin of this URL. The page fills its parent. */
  url: string;
  title: string;
  onLoad: () => void;
  onError: () => void;
}

/** Views that exist only as native components. */
export interface PlatformViews {
  Pager: ComponentType<PagerProps>;
  WebPage: ComponentType<WebPageProps>;
}
