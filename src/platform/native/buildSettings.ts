export interface BuildSettings {
  apiBaseUrl: string;
  /** Null disables crash reports. */
  sentryDsn: string | null;
}

function parseHttpsUrl(name: string, value: string): string {
  if (!/^https:\/\/[^\s/]\S*$/.test(value)) {
    throw new Error(`${name} is "${value}", expected an https:// URL`);
  }
  return value.replace(/\/+$/, '');
}

/** Parses the variables that a release build has read from .env. */
export function parseBuildSettings(variables: Record<string, string | undefined>): BuildSettings {
  const apiBaseUrl = variables.API_BASE_URL?.trim() ?? '';
  const sentryDsn = variables.SENTRY_DSN?.trim() ?? '';
  return {
    apiBaseUrl: parseHttpsUrl('API_BASE_URL', apiBaseUrl),
    sentryDsn: sentryDsn === '' ? null : parseHttpsUrl('SENTRY_DSN', sentryDsn),
  };
}
