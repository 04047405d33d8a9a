import { screen } from '@testing-library/react-native';

import { MASTERCARD_CARD, TERMS, VISA_CARD } from '../../../dev/fakes/api/sampleData';
import {
  pressButton,
  pressButtonTwice,
  pressControl,
  renderEnrolledApp,
  runAndRender,
} from '../../../dev/fakes/renderApp';

jest.useFakeTimers();

async function renderAddCard({ listFault = null, provisioningFault = null, ...options } = {}) {
  const app = await renderEnrolledApp({ cards: [], ...options });
  app.server.setFault('GET /cards/eligible', listFault);
  app.server.setFault('POST /wallet-cards', provisioningFault);
  await pressButton('Add card');
  return app;
}

async function submitCard() {
  await pressControl('checkbox', 'I accept the wallet terms');
  await pressButton('Add card');
}

describe('the card list', () => {
  it('shows a skeleton while it loads', async () => {
    await renderAddCard({ listFault: 'noResponse' });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads on a retry after the 10 s timeout', async () => {
    const app = await renderAddCard({ listFault: 'noResponse' });
    await app.advanceTime(10_000);
    app.server.setFault('GET /cards/eligible', null);

    await pressButton('Try again');

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  it('asks for a connection until the phone is online', async () => {
    const app = await renderEnrolledApp({ cards: [] });
    await app.updatePhone({ isOnline: false });
    await pressButton('Add card');
    expect(screen.getByText('Connect to the internet to add a card.')).toBeOnTheScreen();

    await app.updatePhone({ isOnline: true });

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  it('says that no card is eligible', async () => {
    const app = await renderEnrolledApp({ cards: [] });
    app.server.state.eligibleCards = [];

    await pressButton('Add card');

    expect(screen.getByRole('heading', { name: 'No cards to add' })).toBeOnTheScreen();
  });

  it('disables a card that is in the wallet', async () => {
    await renderAddCard({ cards: [VISA_CARD] });

    expect(screen.getByRole('radio', { name: /^Visa 4821.*In this wallet/ })).toBeDisabled();
  });

  it('says that every card has been added', async () => {
    await renderAddCard({ cards: [VISA_CARD, MASTERCARD_CARD] });

    expect(screen.getByText(/already in this wallet/)).toBeOnTheScreen();
  });

  it('disables Add card until the terms are accepted', async () => {
    await renderAddCard();

    expect(screen.getByRole('button', { name: 'Add card' })).toBeDisabled();
  });

  it('links to the terms', async () => {
    await renderAddCard();

    await pressControl('link', 'wallet terms');

    expect(screen.getByText(TERMS.text)).toBeOnTheScreen();
  });
});

describe('provisioning', () => {
  it('adds the chosen card to the Dashboard', async () => {
    await renderAddCard();
    await pressControl('radio', /^Mastercard 7730/);

    await submitCard();
    await pressButton('Done');

    expect(screen.getByRole('button', { name: /^Mastercard 7730.*Default/ })).toBeOnTheScreen();
  });

  it('reports success by announcement and haptic', async () => {
    const app = await renderAddCard();

    await submitCard();

    expect(app.announcements.at(-1)).toMatch('Card added');
    expect(app.hapticEffects).toEqual(['success']);
  });

  it('sends one request for a double press', async () => {
    const app = await renderAddCard();
    await pressControl('checkbox', 'I accept the wallet terms');

    await pressButtonTwice('Add card');

    expect(app.server.getRequests('POST /wallet-cards')).toHaveLength(1);
  });

  it('shows progress until the 30 s timeout', async () => {
    const app = await renderAddCard({ provisioningFault: 'noResponse' });
    await submitCard();
    await app.advanceTime(29_000);
    expect(screen.getByRole('heading', { name: 'Adding your card' })).toBeOnTheScreen();

    await app.advanceTime(1000);

    expect(screen.getByRole('heading', { name: 'This is taking too long' })).toBeOnTheScreen();
  });

  it('replaces the timeout message when the bank finishes late', async () => {
    const app = await renderAddCard();
    app.server.state.newCardStatus = 'provisioning';
    await submitCard();
    await app.advanceTime(30_000);
    app.server.state.walletCards[0].status = 'active';

    await runAndRender(() => app.server.publishChange());

    expect(screen.getByRole('heading', { name: 'Card added' })).toBeOnTheScreen();
  });

  it.each(['noResponse', 'lostResponse'])('succeeds on a retry after %s', async (fault) => {
    const app = await renderAddCard({ provisioningFault: fault });
    await submitCard();
    await app.advanceTime(30_000);
    app.server.setFault('POST /wallet-cards', null);

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Card added' })).toBeOnTheScreen();
  });

  it.each([
    ['card_not_eligible', 'This card is not eligible', 'Choose another card'],
    ['card_already_in_wallet', 'This card is already in this wallet', 'Choose another card'],
    ['card_suspended_by_issuer', 'Your bank has suspended this card', 'Call support'],
    ['provisioning_refused', 'Your bank couldn’t add this card', 'Call support'],
    ['card_limit_reached', 'This wallet is full', 'Back to wallet'],
    ['terms_outdated', 'The wallet terms have changed', 'Review and try again'],
  ])('explains %s and offers an action', async (code, title, action) => {
    await renderAddCard({ provisioningFault: { status: 409, code } });

    await submitCard();

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: action })).toBeOnTheScreen();
  });

  it('requires a new acceptance of changed terms', async () => {
    await renderAddCard({ provisioningFault: { status: 409, code: 'terms_outdated' } });
    await submitCard();

    await pressButton('Review and try again');

    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });

  it('reports a refusal that arrives after the user has gone back', async () => {
    const { server } = await renderAddCard();
    server.state.newCardStatus = 'provisioning';
    await submitCard();
    await pressButton('Back');

    server.state.walletCards = [];
    await runAndRender(server.publishChange);

    expect(screen.getByText(/Your bank couldn’t add this card/)).toBeOnTheScreen();
  });
});

describe('the set-up after the first card', () => {
  async function renderWalletSetup() {
    await renderAddCard({ switches: { isDefaultWallet: false, areNoticesAllowed: false } });
    await submitCard();
    await pressButton('Continue');
  }

  it('sets the default wallet, then turns on notices', async () => {
    await renderWalletSetup();

    await pressButton('Set as default wallet');
    await pressButton('Turn on notifications');

    expect(screen.getByRole('heading', { name: 'You’re all set' })).toBeOnTheScreen();
  });

  it('can be skipped', async () => {
    await renderWalletSetup();

    await pressButton('Not now');
    await pressButton('Not now');

    expect(screen.getByText('Not your default wallet')).toBeOnTheScreen();
  });
});
