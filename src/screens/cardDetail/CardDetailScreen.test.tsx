import { screen, userEvent } from '@testing-library/react-native';

import { MASTERCARD_CARD, VISA_CARD } from '../../../dev/fakes/api/sampleData';
import {
  pressButton,
  pressButtonTwice,
  renderEnrolledApp,
  runAndRender,
} from '../../../dev/fakes/renderApp';

const SHEET_ANIMATION_MS = 300;

jest.useFakeTimers();

/** Opens the Mastercard card, which is not the default. */
async function renderCardDetail() {
  const app = await renderEnrolledApp({ cards: [VISA_CARD, MASTERCARD_CARD] });
  await pressButton(/^Mastercard 7730/);
  return app;
}

async function renderSuspendedCard(suspension) {
  const app = await renderCardDetail();
  Object.assign(app.server.state.walletCards[1], { status: 'suspended', ...suspension });
  await runAndRender(app.server.publishChange);
  return app;
}

describe('an active card', () => {
  it('shows its status, expiry, number on receipts and offline payments', async () => {
    await renderCardDetail();

    expect(screen.getByText('Active')).toBeOnTheScreen();
    expect(screen.getByText('08/29')).toBeOnTheScreen();
    expect(screen.getByText('•••• 0285')).toBeOnTheScreen();
    expect(screen.getByText('10 of 10')).toBeOnTheScreen();
  });

  it('can become the default', async () => {
    await renderCardDetail();

    await pressButton('Set as default');

    expect(screen.getByRole('img', { name: /^Mastercard 7730.*Default/ })).toBeOnTheScreen();
  });

  it('pays the next tap after Use for next payment', async () => {
    const app = await renderCardDetail();

    await pressButton('Use for next payment');
    await app.tap({ amountMinor: 500 });

    expect(screen.getByText('Mastercard •••• 7730')).toBeOnTheScreen();
  });

  it('returns the next payment to the default card', async () => {
    const app = await renderCardDetail();
    await pressButton('Use for next payment');
    await pressButton(/^Mastercard 7730.*Pays next/);

    await pressButton('Use default card instead');
    await app.tap({ amountMinor: 500 });

    expect(screen.getByText('Visa •••• 4821')).toBeOnTheScreen();
  });
});

describe('suspension', () => {
  it('says that the user suspended the card', async () => {
    await renderCardDetail();

    await pressButton('Suspend');

    expect(screen.getByText(/You suspended this card/)).toBeOnTheScreen();
  });

  it('is not undone by the second press of a double press', async () => {
    await renderCardDetail();

    await pressButton('Suspend');
    await userEvent.press(screen.getByRole('button', { name: /^(Suspend|Resume)$/ }));

    expect(screen.getByText(/You suspended this card/)).toBeOnTheScreen();
  });

  it('ends with Resume', async () => {
    await renderSuspendedCard({ isSuspendedByUser: true });

    await pressButton('Resume');

    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('says that Resume needs a connection', async () => {
    const app = await renderSuspendedCard({ isSuspendedByUser: true });
    await app.updatePhone({ isOnline: false });

    await pressButton('Resume');

    expect(screen.getByRole('alert', { name: /You’re offline/ })).toBeOnTheScreen();
  });

  it.each([
    ['suspended', /Your bank has suspended this card/],
    ['expired', /This card has expired/],
  ])('cannot be lifted for issuerStatus %s', async (issuerStatus, message) => {
    await renderSuspendedCard({ issuerStatus });

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resume' })).toBeDisabled();
  });
});

describe('removal', () => {
  it('keeps the card when the user cancels the sheet', async () => {
    const app = await renderCardDetail();
    await pressButton('Remove');

    await pressButton('Keep card');

    expect(app.server.state.walletCards).toHaveLength(2);
  });

  it('returns to a Dashboard without the card, also offline', async () => {
    const app = await renderCardDetail();
    await app.updatePhone({ isOnline: false });

    await pressButton('Remove');
    await pressButton('Remove card');

    expect(screen.getByRole('heading', { name: 'Wallet' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Mastercard/)).not.toBeOnTheScreen();
    expect(app.announcements).toContain('Card removed');
  });

  it('sends one request for a double press', async () => {
    const app = await renderCardDetail();
    await pressButton('Remove');

    await pressButtonTwice('Remove card');

    expect(app.server.getRequests('DELETE /wallet-cards/{wallet_card_id}')).toHaveLength(1);
  });

  it('closes the sheet and shows an error when the removal is not saved', async () => {
    const app = await renderCardDetail();
    const { storage, crashReporter } = app.phone.platform;
    jest.spyOn(crashReporter, 'reportError').mockImplementation();
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Injected write failure'));
    await pressButton('Remove');
    await app.advanceTime(SHEET_ANIMATION_MS);

    await pressButton('Remove card');
    await app.advanceTime(SHEET_ANIMATION_MS);

    expect(screen.getByRole('alert')).toHaveTextContent(/That didn’t work/);
    expect(screen.queryByText('Remove card')).not.toBeOnTheScreen();
  });

  it('closes the screen when the bank removes the card', async () => {
    const { server } = await renderCardDetail();

    server.state.walletCards.pop();
    await runAndRender(server.publishChange);

    expect(screen.getByRole('heading', { name: 'Wallet' })).toBeOnTheScreen();
  });
});
