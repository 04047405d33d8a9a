import { buildCardKeys, CARDS, VISA_CARD } from '../../../dev/fakes/testCards';
import { createTestPlatform, loadTestEngine, startTestEngine } from '../../../dev/fakes/testEngine';
import { createPaymentEngine } from './engine';

const SALE = { amountMinor: 1200 };

describe.each([
  ['that changed nothing', false],
  ['that reached the storage', true],
])("a tap's failed write %s", (_description, isApplied) => {
  async function runFailedTap(context = {}) {
    const testEngine = await startTestEngine();
    testEngine.storage.failNextWrite({ isApplied });
    return { ...testEngine, failedTap: await testEngine.runTap(SALE, context) };
  }

  it.each(CARDS)('releases no $network cryptogram', async (card) => {
    const { failedTap } = await runFailedTap({ card });

    expect(failedTap.responseValues['9F27']).toBe('00');
    expect(failedTap.outcome.decline.reason).toBe('storageFailed');
  });

  it('leaves no trace after the next tap', async () => {
    const { restartEngine, runTap } = await runFailedTap();

    await runTap({ amountMinor: 500 });

    expect((await restartEngine()).engine.getSnapshot()).toMatchObject({
      counters: { screenOnTotalCents: 500 },
      history: [{ atc: 1, amountMinor: 500 }],
    });
  });

  it('leaves no trace after the next sync', async () => {
    const { engine, restartEngine } = await runFailedTap();

    await engine.applyBankResults([]);

    expect((await restartEngine()).engine.getSnapshot().history).toEqual([]);
  });
});

it('wipes the keys of a refill whose failed write reached the keychain', async () => {
  const { engine, keychain } = await startTestEngine({ keyCount: 0 });
  keychain.failNextWrite({ isApplied: true });
  await Promise.allSettled([engine.storeKeys([buildCardKeys(VISA_CARD)])]);

  await engine.wipeKeys();

  expect(keychain.items.get('paymentKeys')).not.toContain('sessionKey');
});

describe.each([
  ['is missing', (items) => items.delete('payment')],
  ['is truncated', (items) => items.set('payment', items.get('payment').slice(0, 40))],
  ['is invalid', (items) => items.set('payment', items.get('payment').replace(':1200', ':-1200'))],
])('when the payment record %s', (_description, corruptRecord) => {
  async function startWithoutRecord() {
    const { restartEngine, runTap, storage } = await startTestEngine();
    await runTap(SALE);
    corruptRecord(storage.items);
    return restartEngine();
  }

  it('no key pays', async () => {
    const { runTap } = await startWithoutRecord();

    expect((await runTap(SALE)).outcome.decline.reason).toBe('noKeys');
  });

  it('refills wait for a PIN or biometric check', async () => {
    const { engine } = await startWithoutRecord();

    expect(engine.getRefillRequests(['visa'])).toEqual([]);
  });

  it('the highest received ATC becomes the last used one', async () => {
    const { engine } = await startWithoutRecord();

    await engine.recordAppAuth();

    expect(engine.getRefillRequests(['visa'])).toEqual([{ walletCardId: 'visa', lastUsedAtc: 10 }]);
  });

  it('a wipe revokes nothing, since any key may be on its way to the bank', async () => {
    const { engine } = await startWithoutRecord();

    await engine.wipeKeys();

    expect(engine.getPendingRevocations()).toEqual([]);
  });
});

it('keeps the highest received ATC in the keychain when no key is left', async () => {
  const { engine, restartEngine, runTap, storage } = await startTestEngine({ keyCount: 1 });
  await runTap(SALE);
  await engine.pruneKeys(['visa']);
  storage.items.clear();

  const restarted = await restartEngine();
  await restarted.engine.recordAppAuth();

  expect(restarted.engine.getRefillRequests(['visa'])).toMatchObject([{ lastUsedAtc: 1 }]);
});

it('refills above the last used ATC when the key record is invalid', async () => {
  const { keychain, restartEngine, runTap } = await startTestEngine();
  await runTap(SALE);
  keychain.items.set('paymentKeys', '{');

  const { engine } = await restartEngine();

  expect(engine.getRefillRequests(['visa'])).toEqual([{ walletCardId: 'visa', lastUsedAtc: 1 }]);
});

describe.each(['storage', 'keychain'])('when the %s cannot be read', (name) => {
  async function createUnloadedEngine() {
    const platform = await startTestEngine();
    await platform.runTap(SALE);
    jest.spyOn(platform[name], 'getItem').mockRejectedValueOnce(new Error('Read failure'));
    return createPaymentEngine(platform);
  }

  it('load rejects', async () => {
    const engine = await createUnloadedEngine();

    await expect(engine.load()).rejects.toThrow('Read failure');
  });

  it('the unread record cannot be overwritten', async () => {
    const engine = await createUnloadedEngine();
    await Promise.allSettled([engine.load()]);

    await expect(engine.recordAppAuth()).rejects.toThrow('must be loaded');
  });

  it('a second load finds everything', async () => {
    const engine = await createUnloadedEngine();
    await Promise.allSettled([engine.load()]);

    await engine.load();

    expect(engine.getSnapshot()).toMatchObject({ history: [{ atc: 1 }], keyCounts: { visa: 9 } });
  });
});

// Phones hold these exact texts. Add a migration instead of editing them.
describe('version 1 records', () => {
  const PAYMENT_RECORD = `{"version":1,"data":{
    "counters":{"screenOnTotalCents":1200,"unlockedTotalCents":3400},
    "isChallengePending":true,"areKeysBlocked":false,"lastUsedAtcs":{"visa":11},
    "pendingRevocations":[{"walletCardId":"visa","firstAtc":4,"lastAtc":10}],
    "history":[{"id":"visa:11","card":{"id":"visa","network":"visa","last4":"4242"},"atc":11,
      "timeMs":1799400000000,"authLevel":"screen","status":"declined",
      "declineReason":"insufficient_funds","type":"purchase","amountMinor":1200,"currency":"EUR",
      "merchantName":"ACME Peanuts","isAbroad":false}]}}`;
  const KEY_RECORD = `{"version":1,"data":[{"walletCardId":"visa",
    "token":{"number":"4111111111111111","sequenceNumber":"01","expiry":"3202","aip":"0040",
      "issuerCountryCode":"528"},
    "keys":[
      {"atc":11,"sessionKey":"000102030405060708090A0B0C0D0E0F","expiresAt":"2027-04-01T00:00:00Z"},
      {"atc":12,"sessionKey":"6092D7A700121309DE17AFF232F6CEC9","expiresAt":"2027-04-01T00:00:00Z"}],
    "highestReceivedAtc":12}]}`;

  function loadVersion1() {
    const platform = createTestPlatform();
    platform.storage.items.set('payment', PAYMENT_RECORD);
    platform.keychain.items.set('paymentKeys', KEY_RECORD);
    return loadTestEngine(platform);
  }

  it('keep their counters and history', async () => {
    const { engine } = await loadVersion1();

    const { counters, history } = JSON.parse(PAYMENT_RECORD).data;
    expect(engine.getSnapshot()).toMatchObject({ counters, history });
  });

  it('keep their pending revocations', async () => {
    const { engine } = await loadVersion1();

    expect(engine.getPendingRevocations()).toMatchObject([{ firstAtc: 4, lastAtc: 10 }]);
  });

  it('keep their pending challenge', async () => {
    const { runTap } = await loadVersion1();

    expect((await runTap(SALE)).outcome.request.reason).toBe('challenge');
  });

  it('pay with the first unused key', async () => {
    const { runTap } = await loadVersion1();

    expect((await runTap(SALE, { isPhoneUnlocked: true })).outcome.entry.atc).toBe(12);
  });
});
