import { startEnrolledWallet } from '../../../dev/fakes/testWallet';
import { selectCounters } from '../payment/selectors';
import { syncWallet } from './thunks';

it("applies the bank's new limits to the next tap", async () => {
  const app = await startEnrolledWallet();
  app.phone.update({ isLocked: true });
  app.server.state.limits.maxScreenOnAmountCents = 500;

  await app.dispatch(syncWallet());

  expect((await app.tap({ amountMinor: 501 })).outcome).toBe('seePhone');
});

it("applies the bank's new exchange rates to the next tap", async () => {
  const app = await startEnrolledWallet();
  app.server.state.exchangeRates = [{ currency: 'GBP', unitsPerEur: '0.8' }];
  await app.dispatch(syncWallet());

  await app.tap({ amountMinor: 800, currency: 'GBP' });

  expect(app.select(selectCounters).unlockedTotalCents).toBe(1000);
});

it('stores the renewed session token', async () => {
  const app = await startEnrolledWallet();
  const response = Response.json({ ...app.server.state, sessionToken: 'renewed' });
  const fetch = jest.spyOn(app.server, 'fetch').mockResolvedValueOnce(response);
  await app.dispatch(syncWallet());

  await app.restart();

  expect(fetch.mock.lastCall[0].headers.get('Authorization')).toBe('Bearer renewed');
});
