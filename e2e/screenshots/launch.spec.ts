import { getAppFrame } from './support/capture';
import { createCustomer, discardErrors, test } from './support/fixtures';

test('Launch stays until the keychain answers', async ({ preview, page, captureState }) => {
  await page.addInitScript(() => {
    const getItem = localStorage.getItem.bind(localStorage);
    Object.assign(Storage.prototype, {
      getItem: (key: string) =>
        key.startsWith('keychain/') ? new Promise(() => {}) : getItem(key),
    });
  });

  await preview.restartApp();

  await captureState('launch', preview.app.frame.getByLabel('Opening Taplet'));
});

test('an unreadable keychain fails the start', async ({ preview, page, captureState }) => {
  await page.addInitScript(() => {
    const getItem = localStorage.getItem.bind(localStorage);
    Storage.prototype.getItem = (key) => {
      if (key.startsWith('keychain/')) {
        throw new Error('Injected keychain fault');
      }
      return getItem(key);
    };
  });

  await preview.restartApp();

  await captureState('launch-failed', 'We couldn’t open your wallet');
  discardErrors(preview, 'Injected keychain fault');
});

test('a render error shows the error screen', async ({ preview, page, captureState }) => {
  const { app } = preview;
  await preview.setUpWallet(await createCustomer());
  await getAppFrame(page).evaluate(() => {
    Object.defineProperty(Intl, 'NumberFormat', {
      get() {
        throw new Error('Injected render fault');
      },
    });
  });

  await app.pressButton(/^Payment mode/);

  await captureState('launch-unexpected-error', 'Something went wrong');
  discardErrors(preview, 'Injected render fault');
});
