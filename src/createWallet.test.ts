import { startEnrolledWallet, TEST_PIN } from '../dev/fakes/testWallet';
import { selectAppPhase } from './store/appPhase';

async function startWithUnreadableKeychain() {
  const crashReporter = { setDeviceId: jest.fn(), reportError: jest.fn() };
  const app = await startEnrolledWallet({ crashReporter });
  jest
    .spyOn(app.phone.platform.keychain, 'getItem')
    .mockRejectedValueOnce(new Error('Keychain is locked'));
  await app.restart();
  return app;
}

it('reports a failed start when the keychain cannot be read', async () => {
  const app = await startWithUnreadableKeychain();

  expect(app.select(selectAppPhase)).toBe('startFailed');
});

it('pays with its stored keys when a failed start is retried', async () => {
  const app = await startWithUnreadableKeychain();
  app.phone.update({ isOnline: false });

  await app.wallet.start();

  expect((await app.tap({ amountMinor: 100 })).outcome).toBe('online');
});

it('keeps secrets out of the store and of unencrypted storage', async () => {
  const app = await startEnrolledWallet();
  const { request } = await app.tap({ amountMinor: 100 });
  const secrets = new RegExp(
    [`"${TEST_PIN}"`, 'token-of-', 'e{28}', request.tokenNumber].join('|'),
    'i',
  );

  expect(JSON.stringify(app.wallet.store.getState())).not.toMatch(secrets);
  expect([...app.phone.platform.storage.items.values()].join()).not.toMatch(secrets);
});
