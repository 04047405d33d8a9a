import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { flushPendingWork, startEnrolledWallet, TEST_PIN } from '../../../dev/fakes/testWallet';
import { selectWalletCards } from '../../store/account/selectors';
import { selectAppPhase } from '../../store/appPhase';
import { verifyPin } from '../../store/auth/pinThunks';
import { selectKeyCount } from '../../store/payment/selectors';
import { checkDeviceAndSync } from '../../store/sync/thunks';
import { waitForState } from '../../store/waitForState';
import { createKeychain } from './keychain';

/** As in the library, a write deletes the old entry first and takes longer than a reset. */
function createFakeLibrary() {
  const entries = new Map();
  const library = {
    entries,
    isLocked: false,
    hasPasscode: true,
    ACCESSIBLE: { WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'whenPasscodeSet' },
    STORAGE_TYPE: {},
    isPasscodeAuthAvailable: async () => library.hasPasscode,
    getAllGenericPasswordServices: async () => [...entries.keys()],
    resetGenericPassword: async ({ service }) => entries.delete(service),
    async getGenericPassword({ service }) {
      assertUnlocked();
      return entries.has(service) && { password: entries.get(service) };
    },
    async setGenericPassword(_username, password, { service, accessible }) {
      entries.delete(service);
      await flushPendingWork();
      assertUnlocked();
      if (accessible === 'whenPasscodeSet' && !library.hasPasscode) {
        throw new Error('No keychain is available.');
      }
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

it('binds the payment keys to the passcode', async () => {
  const library = createFakeLibrary();
  const setGenericPassword = jest.spyOn(library, 'setGenericPassword');

  await openKeychain(library).setItem('paymentKeys', 'secret');

  expect(setGenericPassword.mock.lastCall[2].accessible).toBe('whenPasscodeSet');
});

it('stores the wiped key record after the passcode is removed', async () => {
  const library = createFakeLibrary();
  const keychain = openKeychain(library);
  library.hasPasscode = false;

  await keychain.setItem('paymentKeys', 'wiped');

  expect(await keychain.getItem('paymentKeys')).toBe('wiped');
});

describe.each([
  ['running', (wallet) => wallet.dispatch(checkDeviceAndSync())],
  ['closed', (wallet) => wallet.restart()],
])('after the passcode is removed while the app is %s', (_appState, openApp) => {
  async function removePasscode() {
    const wallet = await startEnrolledWallet();
    const library = createFakeLibrary();
    const keychain = openKeychain(library);
    for (const key of ['credentials', 'paymentKeys']) {
      await keychain.setItem(key, await wallet.phone.platform.keychain.getItem(key));
    }
    Object.assign(wallet.phone.platform.keychain, keychain);

    library.hasPasscode = false;
    library.entries.delete('com.taplet.paymentKeys');
    wallet.phone.update({ hasScreenLock: false });
    await openApp(wallet);
    return { wallet, library };
  }

  it('shows the device check', async () => {
    const { wallet } = await removePasscode();

    expect(wallet.select(selectAppPhase)).toBe('deviceCheck');
  });

  it('pays again with a new passcode and the PIN', async () => {
    const { wallet, library } = await removePasscode();

    library.hasPasscode = true;
    wallet.phone.update({ hasScreenLock: true });
    await openApp(wallet);
    await wallet.dispatch(verifyPin(TEST_PIN));
    const hasKeys = (state) => selectKeyCount(state, selectWalletCards(state)[0].id) > 0;
    await wallet.dispatch(waitForState(hasKeys, 5000));

    expect((await wallet.tap({ amountMinor: 1200 })).outcome).toBe('online');
  });
});
