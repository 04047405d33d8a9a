import { buildCardKeys, VISA_CARD } from '../../../dev/fakes/testCards';
import { startTestEngine } from '../../../dev/fakes/testEngine';

const SALE = { amountMinor: 100 };
const VISA_REVOCATION = { walletCardId: 'visa', firstAtc: 2, lastAtc: 10 };
const MASTERCARD_REVOCATION = { walletCardId: 'mastercard', firstAtc: 1, lastAtc: 10 };
const REVOCATIONS = [VISA_REVOCATION, MASTERCARD_REVOCATION];

async function startWithPayment() {
  const testEngine = await startTestEngine();
  await testEngine.runTap(SALE);
  return testEngine;
}

async function startAfterWipe() {
  const testEngine = await startWithPayment();
  await testEngine.engine.wipeKeys();
  return testEngine.restartEngine();
}

describe('wipeKeys', () => {
  it('deletes every key from the keychain', async () => {
    const { keychain } = await startAfterWipe();

    expect(keychain.items.get('paymentKeys')).not.toContain('sessionKey');
  });

  it('queues the revocation of exactly the unused keys', async () => {
    const { engine } = await startAfterWipe();

    expect(engine.getPendingRevocations()).toEqual(REVOCATIONS);
  });

  it('queues nothing for a card whose keys are all used', async () => {
    const { engine, runTap } = await startTestEngine({ keyCount: 1 });
    await runTap(SALE);

    await engine.wipeKeys();

    expect(engine.getPendingRevocations()).toMatchObject([{ walletCardId: 'mastercard' }]);
  });

  it('keeps the history', async () => {
    const { engine } = await startAfterWipe();

    expect(engine.getSnapshot().history).toHaveLength(1);
  });

  it('writes nothing when it is repeated', async () => {
    const { engine, keychain, storage } = await startAfterWipe();
    const spies = [jest.spyOn(keychain, 'setItem'), jest.spyOn(storage, 'setItem')];

    await engine.wipeKeys();

    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });

  it('deletes the keys even if the payment record cannot be written', async () => {
    const { engine, keychain, storage } = await startWithPayment();
    storage.failNextWrite();

    await expect(engine.wipeKeys()).rejects.toThrow('Injected write failure');

    expect(keychain.items.get('paymentKeys')).not.toContain('sessionKey');
  });

  it('revokes the keys at the next check if the payment record could not be written', async () => {
    const { engine, storage } = await startWithPayment();
    storage.failNextWrite();
    await Promise.allSettled([engine.wipeKeys()]);

    await engine.recordAppAuth();

    expect(engine.getPendingRevocations()).toEqual(REVOCATIONS);
  });

  it('blocks refills after a restart if the payment record could not be written', async () => {
    const { engine, restartEngine, storage } = await startWithPayment();
    storage.failNextWrite();
    await Promise.allSettled([engine.wipeKeys()]);

    const restarted = await restartEngine();

    expect(restarted.engine.getRefillRequests(['visa'])).toEqual([]);
  });

  it('stops payments even if both writes fail', async () => {
    const { engine, keychain, runTap, storage } = await startWithPayment();
    storage.failNextWrite();
    keychain.failNextWrite();

    await expect(engine.wipeKeys()).rejects.toThrow('Injected write failure');

    expect((await runTap(SALE)).outcome.decline.reason).toBe('noKeys');
  });

  it.each([false, true])(
    'queues each range once when repeated after a failed write with isApplied %s',
    async (isApplied) => {
      const { engine, restartEngine, storage } = await startWithPayment();
      storage.failNextWrite({ isApplied });
      await Promise.allSettled([engine.wipeKeys()]);

      await engine.wipeKeys();

      expect((await restartEngine()).engine.getPendingRevocations()).toEqual(REVOCATIONS);
    },
  );

  it('leaves no usable key if the process dies before the keychain write', async () => {
    const { engine, keychain, restartEngine } = await startWithPayment();
    const writeStart = keychain.suspendNextWrite();
    void engine.wipeKeys();
    await writeStart;

    const restarted = await restartEngine();
    await restarted.engine.recordAppAuth();

    expect(restarted.engine.getSnapshot().keyCounts).toEqual({ visa: 0, mastercard: 0 });
  });
});

describe('after a wipe', () => {
  it('a tap is declined with its amount', async () => {
    const { runTap } = await startAfterWipe();

    expect((await runTap(SALE)).outcome.decline).toMatchObject({ reason: 'noKeys', payment: SALE });
  });

  it('no refill is requested', async () => {
    const { engine } = await startAfterWipe();

    expect(engine.getRefillRequests(['visa'])).toEqual([]);
  });

  it('a late refill response is not stored', async () => {
    const { engine, keychain } = await startAfterWipe();

    await engine.storeKeys([buildCardKeys(VISA_CARD, { lastAtc: 17 })]);

    expect(keychain.items.get('paymentKeys')).not.toContain('sessionKey');
  });

  it('a PIN or biometric check permits a refill above the revoked keys', async () => {
    const { engine } = await startAfterWipe();

    await engine.recordAppAuth();

    expect(engine.getRefillRequests(['visa'])).toEqual([{ walletCardId: 'visa', lastUsedAtc: 10 }]);
  });

  it('a revoked key is never used, even if a refill repeats it', async () => {
    const { engine, runTap } = await startAfterWipe();
    await engine.recordAppAuth();

    await engine.storeKeys([buildCardKeys(VISA_CARD, { lastAtc: 17 })]);

    expect((await runTap(SALE)).outcome.entry.atc).toBe(11);
  });

  it('an acknowledgement removes only its own revocation', async () => {
    const { engine } = await startAfterWipe();

    await engine.acknowledgeRevocation({ ...VISA_REVOCATION });

    expect(engine.getPendingRevocations()).toEqual([MASTERCARD_REVOCATION]);
  });
});

describe('reset', () => {
  it('leaves nothing in storage or in the keychain, even after a late refill', async () => {
    const { engine, keychain, storage } = await startWithPayment();

    await Promise.all([engine.reset(), engine.storeKeys([buildCardKeys(VISA_CARD)])]);

    expect([...storage.items, ...keychain.items]).toEqual([]);
  });

  it('leaves nothing in memory', async () => {
    const { engine } = await startWithPayment();
    engine.grantPreAuth(null);

    await engine.reset();

    expect(engine.getSnapshot()).toEqual({
      counters: { screenOnTotalCents: 0, unlockedTotalCents: 0 },
      preAuth: null,
      history: [],
      keyCounts: {},
    });
  });

  it('keeps the last used ATC if the keys cannot be deleted', async () => {
    const { engine, keychain, restartEngine } = await startWithPayment();
    keychain.failNextWrite();
    await Promise.allSettled([engine.reset()]);

    const { runTap } = await restartEngine();

    expect((await runTap(SALE)).outcome.entry.atc).toBe(2);
  });

  it('lets the next wallet pay once its PIN is set', async () => {
    const { engine, runTap } = await startWithPayment();
    const card = { ...VISA_CARD, id: 'new' };
    await engine.reset();

    await engine.recordAppAuth();
    await engine.storeKeys([buildCardKeys(card)]);

    expect((await runTap(SALE, { card })).outcome.kind).toBe('initiated');
  });
});
