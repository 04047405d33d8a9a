import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';

const SECRETS = {
  PIN: '739184',
  key: 'C0FFEE00DEADBEEFC0FFEE00DEADBEEF',
  'card number': '4895370012003478',
};

/** Runs the real SDK, with a transport that hands over the report instead of sending it. */
function setUp() {
  let handleEnvelope;
  const envelope = new Promise((resolve) => (handleEnvelope = resolve));
  const init = (options) =>
    Sentry.init({
      ...options,
      enableNative: false,
      transport: () => ({
        send: async (sent) => handleEnvelope(sent) ?? {},
        flush: async () => true,
      }),
      // This one exists only in debug builds, and calls Metro.
      integrations: (defaults) => defaults.filter(({ name }) => name !== 'DebugSymbolicator'),
    });
  const crashReporter = createCrashReporter({ ...Sentry, init }, 'https://key@sentry.invalid/1');
  return { crashReporter, envelope };
}

function getEvent([, [[, event]]]) {
  return event;
}

afterEach(() => Sentry.close());

it.each(Object.entries(SECRETS))(
  'sends no %s, wherever the SDK finds it',
  async (_name, secret) => {
    const { crashReporter, envelope } = setUp();
    Sentry.addBreadcrumb({ message: secret });
    Sentry.setExtra('input', secret);
    Sentry.setTag('input', secret);
    Sentry.setContext('request', { body: secret });

    crashReporter.reportError(new Error(`Cannot parse ${secret}`, { cause: new Error(secret) }));

    expect(JSON.stringify(await envelope)).not.toContain(secret);
  },
);

it('sends no field of a thrown object', async () => {
  const { crashReporter, envelope } = setUp();

  crashReporter.reportError({ pin: SECRETS.PIN });

  expect(JSON.stringify(await envelope)).not.toContain(SECRETS.PIN);
});

it('identifies a report by the device id alone', async () => {
  const { crashReporter, envelope } = setUp();
  crashReporter.setDeviceId('device-1');

  crashReporter.reportError(new Error('Sync failed'));

  expect(getEvent(await envelope).user).toEqual({ id: 'device-1' });
});

it('sends the type and the stack trace of an error', async () => {
  const { crashReporter, envelope } = setUp();
  function createRangeError() {
    return new RangeError('Offset is out of range');
  }

  crashReporter.reportError(createRangeError());

  const [exception] = getEvent(await envelope).exception.values;
  expect(exception.type).toBe('RangeError');
  expect(exception.stacktrace.frames.at(-1).function).toBe('createRangeError');
});
