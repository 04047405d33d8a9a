import type { PlatformAdapters } from '../../src/platform/types';
import type { AppThunk, RootState } from '../../src/store/types';
import { flushPendingWork } from '../fakes/testWallet';
import type { Sale } from '../terminal/terminal';
import type { Environment } from './environment';
import type { Observation, Observer } from './observations';
import type { NetworkFault, StorageFault } from './steps';
import { createWalletProcess, InjectedStorageError, type WalletProcess } from './walletProcess';

/** The state of one scenario: the wallet's current process, and the fault that awaits it. */
export class Simulation {
  readonly environment: Environment;
  readonly observers: Observer[] = [];
  readonly unexpectedErrors: unknown[] = [];
  /** Each one presents a cryptogram that a terminal has kept. */
  readonly delayedPresentations: (() => void)[] = [];
  /** The latest sale at which the terminal showed "See phone". */
  requestedSale: Sale | null = null;
  /** The wallet has drawn a random integer since this was last reset. */
  hasDrawnInteger = false;
  /** The current step's storage fault has occurred. */
  hasStorageFault = false;
  /** Hashing a PIN and a biometric prompt last until this resolves. */
  authenticationDelay: Promise<void> = Promise.resolve();

  private process: WalletProcess;
  private storageFault: StorageFault | null = null;
  private storageCallCount = 0;

  constructor(environment: Environment) {
    this.environment = environment;
    this.process = this.createProcess();
  }

  report(observation: Observation): void {
    this.observers.forEach((observer) => observer(observation));
  }

  setFaults(storageFault: StorageFault | null, networkFault: NetworkFault | null): void {
    this.storageFault = storageFault;
    this.storageCallCount = 0;
    this.hasStorageFault = false;
    this.environment.network.setFault(networkFault);
  }

  /** Reads what the screens show. */
  select<Value>(selector: (state: RootState) => Value): Value {
    return selector(this.process.wallet.store.getState());
  }

  /** Resolves to null if a fault made the thunk fail or left it pending. */
  dispatch<Result>(thunk: AppThunk<Promise<Result> | Result>): Promise<Result | null> {
    return this.runOperation(async () => this.process.wallet.store.dispatch(thunk));
  }

  /** Waits until the wallet is idle. Resolves to null if `operation` has no result by then. */
  async runOperation<Result>(operation: () => Promise<Result>): Promise<Result | null> {
    let result: Result | null = null;
    operation().then(
      (value) => (result = value),
      (error: unknown) => this.recordError(error),
    );
    await this.authenticationDelay;
    await flushPendingWork();
    return result;
  }

  isRunning(): boolean {
    return this.process.isAlive() && this.select((state) => state.device.runState) === 'running';
  }

  async restart(): Promise<void> {
    this.process.kill();
    this.process = this.createProcess();
    this.report({ kind: 'restarted' });
    await this.runOperation(() => this.process.wallet.start());
  }

  private recordError(error: unknown): void {
    if (!(error instanceof InjectedStorageError)) {
      this.unexpectedErrors.push(error);
    }
  }

  private getStorageFault(): StorageFault | null {
    const fault = this.storageFault;
    if (fault?.callIndex !== this.storageCallCount++) {
      return null;
    }
    this.hasStorageFault = true;
    const timing = fault.isApplied ? 'after' : 'before';
    this.environment.countState(`storage: ${fault.kind} ${timing} the call`);
    return fault;
  }

  private createProcess(): WalletProcess {
    const { platform } = this.environment.phone;
    const { biometrics, crashReporter, keyDerivation, random } = platform;
    const instrumentedPlatform: PlatformAdapters = {
      ...platform,
      crashReporter: { ...crashReporter, reportError: (error) => this.recordError(error) },
      random: {
        ...random,
        getInteger: (exclusiveMax) => {
          this.hasDrawnInteger = true;
          return random.getInteger(exclusiveMax);
        },
      },
      keyDerivation: {
        deriveScryptKey: (...parameters) =>
          this.authenticationDelay.then(() => keyDerivation.deriveScryptKey(...parameters)),
      },
      biometrics: {
        ...biometrics,
        authenticate: (prompt) =>
          this.authenticationDelay.then(() => biometrics.authenticate(prompt)),
      },
    };
    return createWalletProcess(instrumentedPlatform, () => this.getStorageFault());
  }
}
