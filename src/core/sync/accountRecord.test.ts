import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { openRecord } from '../storage/versionedRecord';
import { ACCOUNT_FORMAT } from './accountRecord';

const VERSION_1_RECORD = `{"version":1,"data":{
  "outbox":[{"action":"remove","walletCardId":"w1"}],
  "synced":{
    "config":{"bankName":"Bank","supportPhoneNumber":"+31205550100","faqUrl":"https://bank.example/faq",
      "signIn":{"authorizationUrl":"https://bank.example/auth","clientId":"taplet","scope":"openid"}},
    "device":{"id":"d1","status":"active","lockNumber":1,"clearedLockNumber":1,"paymentMode":"quick","biometricsEnabled":true},
    "walletCards":[{"id":"w1","cardId":"c1","status":"active","isSuspendedByUser":false,"issuerStatus":"active",
      "isDefault":true,"addedAt":"2027-01-08T09:00:00Z","last4":"4821","expiry":"03/30","network":"visa",
      "kind":"personal","funding":"debit","tokenLast4":"0194"}],
    "limits":{"maxScreenOnAmountCents":1500,"maxScreenOnTotalCents":6500,"maxUnlockedAmountCents":3500,
      "maxUnlockedTotalCents":32000,"maxRecentAuthAmountCents":10500},
    "exchangeRates":[{"currency":"CZK","unitsPerEur":"24.315"}],
    "bankCountryCode":"528"}}}`;

const readRecord = (text) =>
  openRecord(createMemoryStorage(new Map([['account', text]])), ACCOUNT_FORMAT).read();

it('opens a version 1 record whole', async () => {
  expect(await readRecord(VERSION_1_RECORD)).toEqual(JSON.parse(VERSION_1_RECORD).data);
});

it("keeps the outbox when the copy of the server's state is invalid", async () => {
  const account = await readRecord(VERSION_1_RECORD.replace('"visa"', '"unknown"'));

  expect(account).toEqual({ synced: null, outbox: [{ action: 'remove', walletCardId: 'w1' }] });
});

it('reads a truncated record as absent', async () => {
  expect(await readRecord(VERSION_1_RECORD.slice(0, 80))).toBeNull();
});
