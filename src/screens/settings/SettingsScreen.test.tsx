import { fireEvent, screen } from '@testing-library/react-native';

import {
  pressButton,
  pressButtonTwice,
  pullToRefresh,
  renderEnrolledApp,
} from '../../../dev/fakes/renderApp';

const REMOVAL_ROUTE = 'DELETE /devices/{device_id}';

jest.useFakeTimers();

async function renderSettings() {
  const app = await renderEnrolledApp({ cards: [] });
  await pressButton('Settings');
  return app;
}

describe('Call support', () => {
  it("dials the bank's number", async () => {
    const app = await renderSettings();

    await pressButton('Call support');

    expect(app.phone.getState().dialedNumber).toBe('+31 20 555 0100');
  });
});

describe('Sign out', () => {
  it('opens Sign-in after the confirmation', async () => {
    await renderSettings();
    await pressButton('Sign out');

    await pressButton('Sign out');

    expect(screen.getByRole('button', { name: 'Sign in with your bank' })).toBeOnTheScreen();
  });

  it('can be cancelled', async () => {
    await renderSettings();
    await pressButton('Sign out');

    await pressButton('Stay signed in');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('Devices', () => {
  it('marks this phone and shows when it was last used', async () => {
    await renderSettings();

    await pressButton('Devices');

    expect(screen.getByText('This phone')).toBeOnTheScreen();
    expect(screen.getByText(/Last used: Today/)).toBeOnTheScreen();
  });

  it('lists another phone and its lock after a refresh', async () => {
    const app = await renderSettings();
    await pressButton('Devices');
    app.server.state.otherDevices.push({
      id: 'device-2',
      label: 'iPhone 17',
      platform: 'ios',
      status: 'locked',
      enrolledAt: '2026-03-01T12:00:00Z',
      lastUsedAt: '2026-03-04T12:00:00Z',
      cardCount: 2,
    });

    await pullToRefresh();

    expect(screen.getByText('iPhone 17')).toBeOnTheScreen();
    expect(screen.getByText('Locked')).toBeOnTheScreen();
  });

  it('asks for a connection when offline', async () => {
    const app = await renderSettings();
    await app.updatePhone({ isOnline: false });

    await pressButton('Devices');

    expect(screen.getByText('Connect to the internet to see your devices.')).toBeOnTheScreen();
  });

  it('loads on a retry after the 10 s timeout', async () => {
    const app = await renderSettings();
    app.server.setFault('GET /devices', 'noResponse');
    await pressButton('Devices');
    await app.advanceTime(10_000);
    app.server.setFault('GET /devices', null);

    await pressButton('Try again');

    expect(screen.getByText('This phone')).toBeOnTheScreen();
  });
});

describe('Remove this device', () => {
  async function renderRemovalSheet() {
    const app = await renderSettings();
    await pressButton('Devices');
    await pressButton('Remove this device');
    return app;
  }

  it('opens Sign-in after the confirmation', async () => {
    await renderRemovalSheet();

    await pressButton('Remove device');

    expect(screen.getByRole('button', { name: 'Sign in with your bank' })).toBeOnTheScreen();
  });

  it('sends one request for a double press', async () => {
    const app = await renderRemovalSheet();

    await pressButtonTwice('Remove device');

    expect(app.server.getRequests(REMOVAL_ROUTE)).toHaveLength(1);
  });

  it('shows a failure in the open sheet', async () => {
    const app = await renderRemovalSheet();
    await app.updatePhone({ isOnline: false });

    await pressButton('Remove device');

    expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/);
    expect(screen.getByRole('button', { name: 'Remove device' })).toBeEnabled();
  });

  it('disables Keep device once the request is sent', async () => {
    const app = await renderRemovalSheet();
    app.server.setFault(REMOVAL_ROUTE, 'noResponse');

    await pressButton('Remove device');

    expect(screen.getByRole('button', { name: 'Keep device' })).toBeDisabled();
  });
});

describe('FAQ', () => {
  it("shows a skeleton until the bank's page has loaded", async () => {
    await renderSettings();
    await pressButton('FAQ');
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();

    fireEvent(screen.getByRole('document', { name: 'https://bank.example/faq' }), 'load');

    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
  });

  it('asks for a connection when offline', async () => {
    const app = await renderSettings();
    await app.updatePhone({ isOnline: false });

    await pressButton('FAQ');

    expect(screen.getByText('Connect to the internet to read the FAQ.')).toBeOnTheScreen();
  });

  it('loads the page again after an error', async () => {
    await renderSettings();
    await pressButton('FAQ');
    fireEvent(screen.getByRole('document'), 'error');

    await pressButton('Try again');

    expect(screen.getByRole('document')).toBeOnTheScreen();
  });
});
