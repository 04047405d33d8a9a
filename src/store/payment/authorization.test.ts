import { flushPendingWork, startEnrolledWallet, TEST_PIN } from '../../../dev/fakes/testWallet';
import { verifyPin } from '../auth/pinThunks';
import { setPaymentMode } from '../preferences/thunks';
import { selectPreAuth, selectTapFlow } from './selectors';
import {
  cancelConfirmation,
  confirmNextPayment,
  confirmTap,
  dismissTapFlow,
  startPresentment,
} from './thunks';

const LARGE_SALE = { amountMinor: 15000 };

async function startOnLockedPhone() {
  const app = await startEnrolledWallet();
  app.phone.update({ isAppOpen: false, isLocked: true });
  return app;
}

async function startAtTapAgain() {
  const app = await startOnLockedPhone();
  await app.tap(LARGE_SALE);
  app.phone.update({ isLocked: false });
  await app.dispatch(verifyPin(TEST_PIN));
  app.dispatch(confirmTap(app.select(selectTapFlow).request.payment));
  return app;
}

afterEach(() => jest.useRealTimers());

describe('an unlock request', () => {
  it('shows the unlock prompt and a notice, without opening the app', async () => {
    const app = await startOnLockedPhone();

    await app.tap({ amountMinor: 2000 });

    expect(app.phone.getState()).toMatchObject({
      isUnlockRequested: true,
      isAppOpen: false,
      notices: [{ channel: 'request' }],
    });
  });

  it('says to tap again once the phone is unlocked', async () => {
    const app = await startOnLockedPhone();
    await app.tap({ amountMinor: 2000 });

    app.phone.update({ isLocked: false });
    await flushPendingWork();

    expect(app.phone.getState().notices).toMatchObject([
      { title: expect.stringMatching(/^Tap again/) },
    ]);
  });

  it('lets the second tap pass', async () => {
    const app = await startOnLockedPhone();
    await app.tap({ amountMinor: 2000 });

    app.phone.update({ isLocked: false });

    expect((await app.tap({ amountMinor: 2000 })).outcome).toBe('online');
  });

  it.each([
    [59_999, 'tapAgain'],
    [60_000, undefined],
  ])('that is answered after %i ms continues to step %s', async (delayMs, expectedStep) => {
    const app = await startOnLockedPhone();
    await app.tap({ amountMinor: 2000 });

    app.clock.advanceTime(delayMs);
    app.phone.update({ isLocked: false });

    expect(app.select(selectTapFlow)?.step).toBe(expectedStep);
  });
});

describe('a PIN request', () => {
  it('opens the app at the prompt', async () => {
    const app = await startOnLockedPhone();

    await app.tap(LARGE_SALE);

    expect(app.phone.getState().isAppOpen).toBe(true);
    expect(app.select(selectTapFlow)).toMatchObject({
      step: 'enterPin',
      request: { reason: 'amount' },
    });
  });

  it('lets the second tap pass', async () => {
    const app = await startAtTapAgain();

    expect((await app.tap(LARGE_SALE)).outcome).toBe('online');
  });

  it('does not authorize another amount', async () => {
    const app = await startAtTapAgain();

    expect((await app.tap({ amountMinor: 15001 })).outcome).toBe('seePhone');
  });

  it('for a refund does not authorize a purchase that is tapped during the check', async () => {
    const app = await startEnrolledWallet();
    await app.dispatch(setPaymentMode('secure'));
    await app.tap({ ...LARGE_SALE, type: 'refund' });
    const promptedPayment = app.select(selectTapFlow).request.payment;
    await app.tap(LARGE_SALE);

    await app.dispatch(verifyPin(TEST_PIN));
    app.dispatch(confirmTap(promptedPayment));

    expect((await app.tap(LARGE_SALE)).outcome).toBe('seePhone');
  });

  it('is withdrawn when the user closes Tap again', async () => {
    const app = await startAtTapAgain();

    app.dispatch(dismissTapFlow());

    expect((await app.tap(LARGE_SALE)).outcome).toBe('seePhone');
  });

  it('closes Tap again when the authorization expires', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    const app = await startAtTapAgain();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(app.select(selectTapFlow)).toBeNull();
    expect(app.select(selectPreAuth)).toBeNull();
  });

  it("closes the iPhone's payment sheet, which would cover the prompt", async () => {
    const app = await startEnrolledWallet({ os: 'ios' });
    await app.dispatch(startPresentment('Hold near the terminal'));

    await app.tap(LARGE_SALE);

    expect(app.phone.getState().presentmentMessage).toBeNull();
  });
});

describe('Confirm payment', () => {
  it('authorizes one payment of any amount', async () => {
    const app = await startEnrolledWallet();

    app.dispatch(confirmNextPayment());

    expect((await app.tap(LARGE_SALE)).outcome).toBe('online');
    expect((await app.tap(LARGE_SALE)).outcome).toBe('seePhone');
  });

  it('can be cancelled', async () => {
    const app = await startEnrolledWallet();
    app.dispatch(confirmNextPayment());

    app.dispatch(cancelConfirmation());

    expect((await app.tap(LARGE_SALE)).outcome).toBe('seePhone');
  });

  it('is voided when the screen locks', async () => {
    const app = await startEnrolledWallet();
    app.dispatch(confirmNextPayment());

    app.phone.update({ isLocked: true });
    app.phone.update({ isLocked: false });

    expect((await app.tap(LARGE_SALE)).outcome).toBe('seePhone');
  });

  it('is voided by a switch to secure mode', async () => {
    const app = await startEnrolledWallet();
    app.dispatch(confirmNextPayment());

    await app.dispatch(setPaymentMode('secure'));

    expect((await app.tap(LARGE_SALE)).outcome).toBe('seePhone');
  });

  it('accepts a check that passed 10 s earlier', async () => {
    const app = await startEnrolledWallet();
    app.clock.advanceTime(10_000);

    app.dispatch(confirmNextPayment());

    expect(app.select(selectPreAuth)).toMatchObject({ scope: null });
  });

  it('needs a check of its own', async () => {
    const app = await startEnrolledWallet();
    app.clock.advanceTime(10_001);

    expect(() => app.dispatch(confirmNextPayment())).toThrow('No PIN or biometric check');
  });
});
