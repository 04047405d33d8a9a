import { buildCardKeys, MASTERCARD_CARD, VISA_CARD } from '../../../dev/fakes/testCards';
import { startTestEngine } from '../../../dev/fakes/testEngine';
import { PREAMBLES, RECORDED_COMMANDS } from '../../../dev/terminal/recordedCommands';

const SALE = { amountMinor: 1200 };
const SECURE = { isPhoneUnlocked: true, paymentMode: 'secure' };

/** Runs `operation` up to its write to `storage`, and resolves to a function that completes it. */
async function suspendAtWrite(storage, operation) {
  const writeStart = storage.suspendNextWrite();
  const result = operation();
  const resumeWrite = await writeStart;
  return () => {
    resumeWrite();
    return result;
  };
}

/** Sends a second tap's cryptogram request while the first tap's write is in progress. */
async function runOverlappingTaps({ runTap, sendCommands, storage }, context = {}) {
  const completeFirstTap = await suspendAtWrite(storage, () => runTap(SALE, context));
  await sendCommands(PREAMBLES.visa, context);
  await Promise.all([sendCommands([RECORDED_COMMANDS.visaEur], context), completeFirstTap()]);
}

describe("during a tap's write", () => {
  it('a second tap takes the next key', async () => {
    const testEngine = await startTestEngine();

    await runOverlappingTaps(testEngine);

    expect(testEngine.engine.getSnapshot().history).toMatchObject([{ atc: 2 }, { atc: 1 }]);
  });

  it('a second tap cannot use the same PreAuth', async () => {
    const testEngine = await startTestEngine();
    testEngine.engine.grantPreAuth(null);

    await runOverlappingTaps(testEngine, SECURE);

    expect(testEngine.engine.getSnapshot().history).toHaveLength(1);
  });

  it("a wipe does not revoke the tap's key", async () => {
    const { engine, runTap, storage } = await startTestEngine();
    const completeTap = await suspendAtWrite(storage, () => runTap(SALE));

    await Promise.all([engine.wipeKeys(), completeTap()]);

    const revocation = { walletCardId: 'visa', firstAtc: 2, lastAtc: 10 };
    expect(engine.getPendingRevocations()).toContainEqual(revocation);
  });

  it('a sync loses neither its result nor the tap', async () => {
    const { engine, runTap, storage } = await startTestEngine();
    await runTap(SALE);
    const completeTap = await suspendAtWrite(storage, () => runTap(SALE));
    const result = { merchantName: 'ACME', status: 'approved', declineReason: null };

    await Promise.all([
      engine.applyBankResults([{ walletCardId: 'visa', atc: 1, ...result }]),
      completeTap(),
    ]);

    const statuses = engine.getSnapshot().history.map((entry) => entry.status);
    expect(statuses).toEqual(['initiated', 'approved']);
  });

  it('a lost link leaves the payment recorded', async () => {
    const { engine, runTap, storage } = await startTestEngine();
    const completeTap = await suspendAtWrite(storage, () => runTap(SALE));

    engine.endTap();
    await completeTap();

    expect(engine.getSnapshot()).toMatchObject({ history: [{ atc: 1 }], keyCounts: { visa: 9 } });
  });
});

describe("during a refill's keychain write", () => {
  async function startRefill(keyCount) {
    const testEngine = await startTestEngine({ keyCount });
    const completeRefill = await suspendAtWrite(testEngine.keychain, () =>
      testEngine.engine.storeKeys([buildCardKeys(VISA_CARD)]),
    );
    return { ...testEngine, completeRefill };
  }

  it('a tap pays without waiting', async () => {
    const { runTap } = await startRefill(3);

    expect((await runTap(SALE)).outcome.kind).toBe('initiated');
  });

  it("a tap's key is not restored by the refill", async () => {
    const { completeRefill, runTap } = await startRefill(3);
    await runTap(SALE);

    await completeRefill();

    expect((await runTap(SALE)).outcome.entry.atc).toBe(2);
  });

  it('a tap cannot use a key that the keychain does not hold yet', async () => {
    const { runTap } = await startRefill(0);

    expect((await runTap(SALE)).outcome.decline.reason).toBe('noKeys');
  });

  it('a wipe stops payments at once', async () => {
    const { engine, runTap } = await startRefill(3);

    void engine.wipeKeys();

    expect((await runTap(SALE)).outcome.decline.reason).toBe('noKeys');
  });

  it("a wipe revokes the refill's keys too", async () => {
    const { completeRefill, engine } = await startRefill(3);

    await Promise.all([engine.wipeKeys(), completeRefill()]);

    const revocation = { walletCardId: 'visa', firstAtc: 1, lastAtc: 10 };
    expect(engine.getPendingRevocations()).toContainEqual(revocation);
  });

  it.each(['wipeKeys', 'reset'])("%s deletes the refill's keys too", async (method) => {
    const { completeRefill, engine, keychain } = await startRefill(3);

    await Promise.all([engine[method](), completeRefill()]);

    expect([...keychain.items.values()].join()).not.toContain('sessionKey');
  });

  it("another card's refill overwrites nothing", async () => {
    const { completeRefill, engine, restartEngine } = await startRefill(3);

    await Promise.all([engine.storeKeys([buildCardKeys(MASTERCARD_CARD)]), completeRefill()]);

    const restarted = await restartEngine();
    expect(restarted.engine.getSnapshot().keyCounts).toEqual({ visa: 10, mastercard: 10 });
  });
});
