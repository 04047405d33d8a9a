import { sendRequest } from './sendRequest';

const respondWith = (status, error) => async () => ({
  error,
  response: new Response(null, { status }),
});

const waitForAbort = (signal) =>
  new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );

afterEach(() => jest.useRealTimers());

it.each([
  ['a refusal', 409, { code: 'card_already_in_wallet' }, 'card_already_in_wallet'],
  ['a 401 without a body', 401, undefined, 'unauthorized'],
  ['a server error', 500, { code: 'internal_error' }, 'unavailable'],
  ["a proxy's error page", 403, '<html>Forbidden</html>', 'unavailable'],
])('classifies %s', async (_name, status, body, failure) => {
  await expect(sendRequest(respondWith(status, body))).rejects.toMatchObject({ failure });
});

it('classifies a failed connection as offline', async () => {
  const request = sendRequest(() => Promise.reject(new TypeError('Network request failed')));

  await expect(request).rejects.toMatchObject({ failure: 'offline' });
});

it.each([
  [9_999, []],
  [10_000, ['timeout']],
])('after %i ms without a response has failed with %j', async (elapsedMs, expectedFailures) => {
  jest.useFakeTimers();
  const failures = [];
  sendRequest(waitForAbort).catch((error) => failures.push(error.failure));

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(failures).toEqual(expectedFailures);
});
