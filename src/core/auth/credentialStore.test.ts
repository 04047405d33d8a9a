import { randomBytes, scryptSync } from 'node:crypto';

import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { createCredentialStore } from './credentialStore';

const PIN = '493817';
const SESSION = { deviceId: 'device-1', sessionToken: 'token-1' };

const keyDerivation = {
  deriveScryptKey: async (password, salt, { keyLength, ...parameters }) =>
    Uint8Array.from(scryptSync(password, salt, keyLength, { ...parameters, maxmem: 2 ** 26 })),
};
const random = { getBytes: (length) => Uint8Array.from(randomBytes(length)) };

async function openStore(keychain = createMemoryStorage()) {
  const onChange = jest.fn();
  const store = createCredentialStore({ keychain, keyDerivation, random }, onChange);
  await store.load();
  return { store, keychain, getSnapshot: () => onChange.mock.lastCall[0] };
}

async function openEnrolledStore() {
  const opened = await openStore();
  await opened.store.enrolDevice(SESSION);
  await opened.store.setPin(PIN);
  return opened;
}

const readStoredData = (keychain) => JSON.parse(keychain.items.get('credentials')).data;

it('opens a version 1 record', async () => {
  const record =
    '{"version":1,"data":{"deviceId":"device-1","sessionToken":"token-1","pinHash":{"salt":"000102030405060708090a0b0c0d0e0f","digest":"b9adb2860d4e64d101ac75d95f1c3c871d1d692faf0b75225ffdef7431d87b8f"},"pinFailureCount":2,"lockNumber":1,"biometricsState":"on"}}';

  const { store } = await openStore(createMemoryStorage(new Map([['credentials', record]])));

  expect(store.getSession()).toEqual(SESSION);
  expect(await store.checkPin(PIN)).toBe('passed');
});

it('stores different hashes for the same PIN on two phones', async () => {
  const first = await openEnrolledStore();
  const second = await openEnrolledStore();

  expect(readStoredData(first.keychain).pinHash.digest).not.toBe(
    readStoredData(second.keychain).pinHash.digest,
  );
});

it('refuses to set a weak PIN', async () => {
  const { store } = await openEnrolledStore();

  await expect(store.setPin('123456')).rejects.toThrow('pin must have 6 digits');
});

it('gives no verdict on a PIN when the failure count cannot be stored', async () => {
  const { store, keychain } = await openEnrolledStore();
  jest.spyOn(keychain, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

  await expect(store.checkPin(PIN)).rejects.toThrow('Disk full');
});

it('counts an attempt whose process dies after the comparison', async () => {
  const { store, keychain } = await openEnrolledStore();
  const { setItem } = keychain;
  jest
    .spyOn(keychain, 'setItem')
    .mockImplementationOnce(setItem)
    .mockRejectedValueOnce(new Error('Killed'));

  await expect(store.checkPin(PIN)).rejects.toThrow('Killed');

  expect((await openStore(keychain)).getSnapshot().pinFailureCount).toBe(1);
});

it('counts each of several concurrent attempts', async () => {
  const { store } = await openEnrolledStore();
  const pins = ['000001', '000002', '000003', '000004', '000005', PIN];

  const results = await Promise.all(pins.map((pin) => store.checkPin(pin)));

  expect(results).toEqual(['wrong', 'wrong', 'wrong', 'wrong', 'locked', 'locked']);
});

it('keeps a renewed session when the old token is refused late', async () => {
  const { store } = await openEnrolledStore();
  await store.renewSession({ ...SESSION, sessionToken: 'token-2' });

  await store.expireSession('token-1');

  expect(store.getSession().sessionToken).toBe('token-2');
});
