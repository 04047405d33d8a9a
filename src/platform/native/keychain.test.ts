import { setImmediate as flushPromises } from 'node:timers/promises';

import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { createKeychain } from './keychain';

/** As in the library, a write deletes the old entry first and takes longer than a reset. */
function createFakeLibrary() {
  const entries = new Map();
  const library = {
    entries,
    isLocked: false,
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getAllGenericPasswordServices: async () => [...entries.keys()],
    resetGenericPassword: async ({ service }) => entries.delete(service),
    async getGenericPassword({ service }) {
      assertUnlocked();
      return entries.has(service) && { password: entries.get(service) };
    },
    async setGenericPassword(_username, password, { service }) {
      entries.delete(service);
      await flushPromises();
      assertUnlocked();
      entries.set(service, password);
    },
  };

  function assertUnlocked() {
    if (library.isLocked) {
      throw new Error('User interaction is not allowed.');
    }
  }

  return library;
}

function openKeychain(library, storage = createMemoryStorage()) {
  return createKeychain(library, { os: 'ios', storage });
}

it('keeps an entry across a restart', async () => {
  const library = createFakeLibrary();
  const storage = createMemoryStorage();
  await openKeychain(library, storage).setItem('credentials', 'secret');

  expect(await openKeychain(library, storage).getItem('credentials')).toBe('secret');
});

it('does not let a removal overtake a write', async () => {
  const keychain = openKeychain(createFakeLibrary());

  await Promise.all([
    keychain.setItem('paymentKeys', 'secret'),
    keychain.removeItem('paymentKeys'),
  ]);

  expect(await keychain.getItem('paymentKeys')).toBeNull();
});

it('wipes the entries of a previous installation', async () => {
  const library = createFakeLibrary();
  await openKeychain(library).setItem('credentials', 'secret');

  expect(await openKeychain(library).getItem('credentials')).toBeNull();
});

it('keeps the hardware id across a reinstall', async () => {
  const library = createFakeLibrary();
  library.entries.set('deviceUID', 'hardware-id');

  await openKeychain(library).getItem('credentials');

  expect(library.entries.get('deviceUID')).toBe('hardware-id');
});

it('wipes nothing if the storage cannot be read', async () => {
  const library = createFakeLibrary();
  const storage = createMemoryStorage();
  await openKeychain(library, storage).setItem('credentials', 'secret');
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Storage is unavailable'));
  const keychain = openKeychain(library, storage);

  await expect(keychain.getItem('credentials')).rejects.toThrow('Storage is unavailable');

  expect(await keychain.getItem('credentials')).toBe('secret');
});

it('keeps the old value if a locked iPhone refuses a write', async () => {
  const library = createFakeLibrary();
  const keychain = openKeychain(library);
  await keychain.setItem('paymentKeys', 'old');

  library.isLocked = true;
  await expect(keychain.setItem('paymentKeys', 'new')).rejects.toThrow('not allowed');
  library.isLocked = false;

  expect(await keychain.getItem('paymentKeys')).toBe('old');
});
