import { createLiveUpdates } from './liveUpdates';

function startLiveUpdates() {
  const sockets = [];
  function createSocket() {
    sockets.push(Object.assign(new EventTarget(), { send: jest.fn(), close: jest.fn() }));
    return sockets.at(-1);
  }
  const liveUpdates = createLiveUpdates(
    {
      apiBaseUrl: 'https://wallet.bank.example',
      network: { createSocket },
      random: { getInteger: () => 0 },
    },
    { getSessionToken: () => 'token-1', onChange: jest.fn() },
  );
  liveUpdates.setEnabled(true);
  const emitEvent = (type) => sockets.at(-1).dispatchEvent(new Event(type));
  return { liveUpdates, sockets, emitEvent };
}

function measureRetryDelay(emitEvent) {
  const startMs = Date.now();
  emitEvent('close');
  jest.advanceTimersToNextTimer();
  return Date.now() - startMs;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends the session token as its first message', () => {
  const { sockets, emitEvent } = startLiveUpdates();

  emitEvent('open');

  expect(sockets[0].send.mock.calls).toEqual([['{"sessionToken":"token-1"}']]);
});

it('doubles the retry delay up to 8 s', () => {
  const { emitEvent } = startLiveUpdates();

  const delaysMs = Array.from({ length: 5 }, () => measureRetryDelay(emitEvent));

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 8000]);
});

it('resets the retry delay after a message', () => {
  const { emitEvent } = startLiveUpdates();
  measureRetryDelay(emitEvent);

  emitEvent('message');

  expect(measureRetryDelay(emitEvent)).toBe(1000);
});

it('cancels a pending retry when it is disabled', () => {
  const { liveUpdates, sockets, emitEvent } = startLiveUpdates();
  emitEvent('close');

  liveUpdates.setEnabled(false);
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
