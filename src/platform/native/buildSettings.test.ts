import { parseBuildSettings } from './buildSettings';

it.each([undefined, '', 'http://wallet.bank.example', 'wallet.bank.example', 'https://'])(
  'rejects %p as the API address of a release',
  (API_BASE_URL) => {
    expect(() => parseBuildSettings({ API_BASE_URL })).toThrow(/^API_BASE_URL .* https:\/\/ URL$/);
  },
);

it('rejects a Sentry DSN without HTTPS', () => {
  const variables = {
    API_BASE_URL: 'https://wallet.bank.example',
    SENTRY_DSN: 'http://key@sentry.bank.example/1',
  };

  expect(() => parseBuildSettings(variables)).toThrow('SENTRY_DSN');
});

it('removes whitespace and a trailing slash from the API address', () => {
  const settings = parseBuildSettings({ API_BASE_URL: 'https://bank.example/wallet/ \r' });

  expect(settings.apiBaseUrl).toBe('https://bank.example/wallet');
});

it('disables crash reports if the Sentry DSN is empty', () => {
  const settings = parseBuildSettings({ API_BASE_URL: 'https://bank.example', SENTRY_DSN: '' });

  expect(settings.sentryDsn).toBeNull();
});
