import {
  buildCardKeys,
  buildSessionKey,
  DAY_MS,
  MASTERCARD_CARD,
  START_TIME_MS,
  VISA_CARD,
} from '../../../dev/fakes/testCards';
import { startTestEngine } from '../../../dev/fakes/testEngine';

const SALE = { amountMinor: 100 };
const CARD_IDS = ['visa', 'mastercard'];

describe('key use', () => {
  it('follows ATC order, whatever the order of the refill', async () => {
    const { engine, runTap } = await startTestEngine({ keyCount: 0 });
    const cardKeys = buildCardKeys(VISA_CARD);
    await engine.storeKeys([{ ...cardKeys, keys: cardKeys.keys.reverse() }]);

    const taps = [await runTap(SALE), await runTap(SALE)];

    expect(taps.map((tap) => tap.outcome.entry.atc)).toEqual([1, 2]);
  });

  it('continues after a restart', async () => {
    const { restartEngine, runTap } = await startTestEngine();
    await runTap(SALE);

    const restarted = await restartEngine();

    expect((await restarted.runTap(SALE)).outcome.entry.atc).toBe(2);
  });

  it('is counted per card', async () => {
    const { engine, runTap } = await startTestEngine();

    await runTap(SALE, { card: MASTERCARD_CARD });

    expect(engine.getSnapshot().keyCounts).toEqual({ visa: 10, mastercard: 9 });
  });

  it.each([
    [DAY_MS, 'initiated'],
    [DAY_MS - 1, 'declined'],
  ])('%i ms before the expiry gives %s', async (remainingMs, expected) => {
    const { clock, runTap } = await startTestEngine();

    clock.advanceTime(90 * DAY_MS - remainingMs);

    expect((await runTap(SALE)).outcome.kind).toBe(expected);
  });

  it('puts no key and no token number outside the keychain', async () => {
    const { engine, runTap, storage } = await startTestEngine();

    const { outcome } = await runTap(SALE);

    const exposedData = JSON.stringify([outcome, engine.getSnapshot(), [...storage.items]]);
    expect(exposedData).not.toMatch(/[0-9A-F]{16}/i);
  });
});

describe('getRefillRequests', () => {
  it.each([
    [4, []],
    [3, [{ walletCardId: 'visa', lastUsedAtc: 1 }]],
  ])('with %i keys left returns %j', async (remainingCount, expected) => {
    const { engine, runTap } = await startTestEngine({ keyCount: remainingCount + 1 });
    await runTap(SALE);

    expect(engine.getRefillRequests(['visa'])).toEqual(expected);
  });

  it.each([
    [30 * DAY_MS, []],
    [30 * DAY_MS - 1, [{ walletCardId: 'visa', lastUsedAtc: 0 }]],
  ])('%i ms before the keys expire returns %j', async (remainingMs, expected) => {
    const { clock, engine } = await startTestEngine();

    clock.advanceTime(90 * DAY_MS - remainingMs);

    expect(engine.getRefillRequests(['visa'])).toEqual(expected);
  });

  it('includes a card that has never had keys', async () => {
    const { engine } = await startTestEngine();

    expect(engine.getRefillRequests(['new'])).toEqual([{ walletCardId: 'new', lastUsedAtc: 0 }]);
  });
});

describe('storeKeys', () => {
  it('adds nothing for a duplicated response', async () => {
    const { engine, keychain } = await startTestEngine();
    const setItem = jest.spyOn(keychain, 'setItem');

    await engine.storeKeys([buildCardKeys(VISA_CARD)]);

    expect(setItem).not.toHaveBeenCalled();
  });

  it('keeps the keys that the response omits', async () => {
    const { engine } = await startTestEngine({ keyCount: 3 });

    await engine.storeKeys([buildCardKeys(VISA_CARD, { firstAtc: 4, lastAtc: 10 })]);

    expect(engine.getSnapshot().keyCounts.visa).toBe(10);
  });

  it('discards a key that a tap used while the response was on its way', async () => {
    const { engine, runTap } = await startTestEngine({ keyCount: 3 });
    await runTap(SALE);

    await engine.storeKeys([buildCardKeys(VISA_CARD)]);

    expect((await runTap(SALE)).outcome.entry.atc).toBe(2);
  });

  it('rejects a malformed key and keeps the stored ones', async () => {
    const { engine, restartEngine } = await startTestEngine({ keyCount: 3 });
    const keys = [{ atc: 4, sessionKey: 'AB', expiresAt: '2027-04-01T00:00:00Z' }];

    const refill = engine.storeKeys([{ ...buildCardKeys(VISA_CARD), keys }]);

    await expect(refill).rejects.toThrow('sessionKey');
    expect((await restartEngine()).engine.getSnapshot().keyCounts.visa).toBe(3);
  });

  it.each(['2027-04-01T00:00:00.123456Z', '2027-04-01T00:00:00+00:00'])(
    'accepts the expiry %s',
    async (expiresAt) => {
      const { engine } = await startTestEngine({ keyCount: 0 });
      const keys = [{ atc: 1, sessionKey: 'ab'.repeat(16), expiresAt }];

      await engine.storeKeys([{ ...buildCardKeys(VISA_CARD), keys }]);

      expect(engine.getSnapshot().keyCounts.visa).toBe(1);
    },
  );

  it("restores the keys that were pruned while the phone's date was wrong", async () => {
    const { clock, engine } = await startTestEngine();
    clock.setTimeMs(START_TIME_MS + 365 * DAY_MS);
    await engine.pruneKeys(CARD_IDS);
    clock.setTimeMs(START_TIME_MS);

    await engine.storeKeys([buildCardKeys(VISA_CARD)]);

    expect(engine.getSnapshot().keyCounts.visa).toBe(10);
  });
});

describe('pruneKeys', () => {
  it('deletes a used key from the keychain', async () => {
    const { engine, keychain, runTap } = await startTestEngine();
    await runTap(SALE);

    await engine.pruneKeys(['visa']);

    expect(keychain.items.get('paymentKeys')).not.toContain(buildSessionKey(1));
    expect(keychain.items.get('paymentKeys')).toContain(buildSessionKey(2));
  });

  it('deletes expired keys from the keychain', async () => {
    const { clock, engine, keychain } = await startTestEngine();
    clock.advanceTime(90 * DAY_MS);

    await engine.pruneKeys(CARD_IDS);

    expect(keychain.items.get('paymentKeys')).not.toContain('sessionKey');
  });

  it('deletes the token of a card that is not listed', async () => {
    const { engine, keychain } = await startTestEngine();

    await engine.pruneKeys(['mastercard']);

    expect(keychain.items.get('paymentKeys')).not.toContain('4111111111111111');
  });

  it('does not let a late refill restore a used key of a deleted card', async () => {
    const { engine, runTap } = await startTestEngine();
    await runTap(SALE);
    await engine.pruneKeys([]);

    await engine.storeKeys([buildCardKeys(VISA_CARD)]);

    expect((await runTap(SALE)).outcome.entry.atc).toBe(2);
  });

  it('writes nothing when nothing changes', async () => {
    const { engine, keychain, storage } = await startTestEngine();
    const spies = [jest.spyOn(keychain, 'setItem'), jest.spyOn(storage, 'setItem')];

    await engine.pruneKeys(CARD_IDS);

    expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });
});
