import { hexToBytes, randomBytes } from '@noble/ciphers/utils.js';

import { encodeBytes, type Hex } from '../../src/core/emv/hex';
import { createPaymentEngine, type EnginePlatform } from '../../src/core/payment/engine';
import type { PaymentContext, PaymentEngine, TapOutcome } from '../../src/core/payment/types';
import { runTerminal, type Sale, type TerminalResult } from '../terminal/terminal';
import { parseTlv } from '../terminal/tlvParser';
import { createFaultyStorage, type FaultyStorage } from './faultyStorage';
import { createManualClock, type ManualClock } from './manualClock';
import { buildCardKeys, buildContext, CARDS, START_TIME_MS } from './testCards';

interface TestPlatform extends EnginePlatform {
  storage: FaultyStorage;
  keychain: FaultyStorage;
  clock: ManualClock;
}

interface TestTap {
  terminal: TerminalResult;
  outcome: TapOutcome | null;
  /** The values of the card's last response, by tag. */
  responseValues: Record<Hex, Hex>;
}

/** Null stands for a wallet with no card. */
type ContextOverrides = Partial<PaymentContext> | null;

export interface TestEngine extends TestPlatform {
  engine: PaymentEngine;
  /** Resolves to the last response. */
  sendCommands: (commands: readonly Hex[], context?: ContextOverrides) => Promise<Hex>;
  runTap: (sale: Sale, context?: ContextOverrides) => Promise<TestTap>;
  /** Loads a new engine from the same storage, as a new process does. */
  restartEngine: () => Promise<TestEngine>;
}

/** Its random source never draws the challenge. */
export function createTestPlatform(): TestPlatform {
  return {
    storage: createFaultyStorage(),
    keychain: createFaultyStorage(),
    clock: createManualClock(START_TIME_MS),
    random: { getBytes: randomBytes, getInteger: (exclusiveMax) => exclusiveMax - 1 },
  };
}

export async function loadTestEngine(platform = createTestPlatform()): Promise<TestEngine> {
  const engine = createPaymentEngine(platform);
  await engine.load();
  const processApdu = (command: Uint8Array, overrides: ContextOverrides = {}) =>
    engine.processApdu(command, overrides && buildContext(overrides));

  return {
    ...platform,
    engine,
    async sendCommands(commands, context) {
      let response = '';
      for (const command of commands) {
        response = encodeBytes((await processApdu(hexToBytes(command), context)).response);
      }
      return response;
    },
    async runTap(sale, context) {
      let outcome: TapOutcome | null = null;
      let responseData = '';
      const terminal = await runTerminal(async (command) => {
        const result = await processApdu(command, context);
        outcome ??= result.outcome;
        responseData = encodeBytes(result.response.subarray(0, -2));
        return result.response;
      }, sale);
      engine.endTap();
      return { terminal, outcome, responseValues: parseTlv(responseData) };
    },
    restartEngine: () => loadTestEngine(platform),
  };
}

/** Starts an engine with `keyCount` keys for each test card, and no recent app authorization. */
export async function startTestEngine({ keyCount = 10 } = {}): Promise<TestEngine> {
  const { engine, restartEngine } = await loadTestEngine();
  await engine.recordAppAuth();
  await engine.storeKeys(CARDS.map((card) => buildCardKeys(card, { lastAtc: keyCount })));
  return restartEngine();
}
