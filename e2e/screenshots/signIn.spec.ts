import { createCustomer, test } from './support/fixtures';
import { deferRequests, rejectRequests, SYNC_URL, type ErrorCode } from './support/routes';

const SESSION_URL = '**/api/session';
const REFUSALS: [name: string, code: ErrorCode, expectedText: string][] = [
  ['failed', 'sign_in_failed', 'We couldn’t sign you in'],
  ['device-locked', 'device_locked', 'The wallet on this phone is locked'],
  ['device-limit', 'device_limit_reached', 'too many phones'],
];

test('a customer signs in at the second attempt', async ({ preview, page, captureState }) => {
  const { app, panel } = preview;
  await captureState('sign-in', 'Sign in with your bank');

  await panel.setSwitch('Network', false);
  await captureState('sign-in-offline', 'Connect to the internet');

  await panel.setSwitch('Network', true);
  await app.pressButton('Sign in with your bank');
  await captureState(
    'sign-in-bank-page',
    page.getByTitle('Bank sign-in').contentFrame().getByText('Anna de Vries'),
  );

  await preview.answerPrompt('Cancel');
  await captureState('sign-in-cancelled', 'Sign-in was cancelled');

  await deferRequests(page, SESSION_URL);
  await Promise.all([page.waitForRequest(SESSION_URL), preview.signIn(await createCustomer())]);
  await captureState('sign-in-waiting', 'Waiting for your bank');
});

test('the server refuses a sign-in', async ({ preview, page, captureState }) => {
  const customer = await createCustomer();
  for (const [name, code, expectedText] of REFUSALS) {
    await rejectRequests(page, SESSION_URL, code);
    await preview.signIn(customer);
    await captureState(`sign-in-${name}`, expectedText);
  }
});

test('an expired session returns to Sign-in', async ({ preview, page, captureState }) => {
  await preview.enrolPhone(await createCustomer());
  await rejectRequests(page, SYNC_URL, 'unauthorized', 401);

  await preview.restartApp();

  await captureState('sign-in-session-expired', 'Your session has ended');
});
