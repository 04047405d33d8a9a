import { startTestEngine } from '../../../dev/fakes/testEngine';

const SALE = { amountMinor: 500 };
const UNLOCKED = { isPhoneUnlocked: true };
const CHALLENGE = { kind: 'authRequested', request: { level: 'unlock', reason: 'challenge' } };

async function startWithPendingChallenge() {
  const testEngine = await startTestEngine();
  jest.spyOn(testEngine.random, 'getInteger').mockReturnValueOnce(0);
  await testEngine.runTap(SALE);
  return testEngine;
}

it('challenges a screen-on tap that draws 0', async () => {
  const { random, runTap } = await startTestEngine();
  jest.spyOn(random, 'getInteger').mockReturnValue(0);

  expect((await runTap(SALE)).outcome).toMatchObject(CHALLENGE);
});

it.each([1, 9])('passes a screen-on tap that draws %i', async (value) => {
  const { random, runTap } = await startTestEngine();
  jest.spyOn(random, 'getInteger').mockReturnValue(value);

  expect((await runTap(SALE)).outcome.kind).toBe('initiated');
});

it('draws once per tap, from ten values', async () => {
  const { random, runTap } = await startTestEngine();
  const getInteger = jest.spyOn(random, 'getInteger');

  await runTap(SALE);

  expect(getInteger.mock.calls).toEqual([[10]]);
});

it.each([
  ['on an unlocked phone', SALE, UNLOCKED],
  ['above the screen-on limit', { amountMinor: 1501 }, {}],
  ['with a suspended card', SALE, { blockReason: 'cardSuspended' }],
])('does not draw for a tap %s', async (_description, sale, context) => {
  const { random, runTap } = await startTestEngine();
  const getInteger = jest.spyOn(random, 'getInteger');

  await runTap(sale, context);

  expect(getInteger).not.toHaveBeenCalled();
});

it('changes no key, counter or history entry for a challenged tap', async () => {
  const { engine, random, runTap } = await startTestEngine();
  jest.spyOn(random, 'getInteger').mockReturnValue(0);
  const snapshot = engine.getSnapshot();

  await runTap(SALE);

  expect(engine.getSnapshot()).toEqual(snapshot);
});

it('declines the tap if the challenge cannot be stored', async () => {
  const { random, runTap, storage } = await startTestEngine();
  jest.spyOn(random, 'getInteger').mockReturnValue(0);
  storage.failNextWrite();

  expect((await runTap(SALE)).outcome.decline.reason).toBe('storageFailed');
});

describe('a pending challenge', () => {
  it('survives another tap', async () => {
    const { runTap } = await startWithPendingChallenge();

    expect((await runTap(SALE)).outcome).toMatchObject(CHALLENGE);
  });

  it('survives a restart', async () => {
    const { restartEngine } = await startWithPendingChallenge();

    const { runTap } = await restartEngine();

    expect((await runTap(SALE)).outcome).toMatchObject(CHALLENGE);
  });

  it.each([
    ['a refused tap', { amountMinor: 15000 }],
    ['a refund', { amountMinor: 500, type: 'refund' }],
  ])('survives %s on the unlocked phone', async (_description, sale) => {
    const { runTap } = await startWithPendingChallenge();

    await runTap(sale, UNLOCKED);

    expect((await runTap(SALE)).outcome).toMatchObject(CHALLENGE);
  });

  it('ends with a payment at a higher level', async () => {
    const { runTap } = await startWithPendingChallenge();

    await runTap(SALE, UNLOCKED);

    expect((await runTap(SALE)).outcome.kind).toBe('initiated');
  });

  it('ends with a PIN or biometric check', async () => {
    const { engine, runTap } = await startWithPendingChallenge();

    await engine.recordAppAuth();

    expect((await runTap(SALE)).outcome.kind).toBe('initiated');
  });
});
