import type * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../types';

type SentrySdk = Pick<typeof Sentry, 'init' | 'setUser' | 'captureException'>;

/** Omits the message, since a library may quote its input there: a PIN, a key or a card number. */
function filterException({ type, mechanism, stacktrace }: Sentry.Exception): Sentry.Exception {
  const frames = stacktrace?.frames?.map((frame) => ({
    filename: frame.filename,
    function: frame.function,
    lineno: frame.lineno,
    colno: frame.colno,
    in_app: frame.in_app,
    platform: frame.platform,
  }));
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: frames && { frames },
  };
}

/** An allowlist: the build, the device id and the location of the error. */
function filterEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    user: { id: event.user?.id },
    exception: { values: event.exception?.values?.map(filterException) },
  };
}

export function createCrashReporter(sdk: SentrySdk, dsn: string | null): CrashReporter {
  // Until `init` is called, the SDK ignores every other call.
  if (dsn !== null) {
    // `beforeSend` does not see native crashes; the other options apply to them too.
    sdk.init({
      dsn,
      beforeSend: filterEvent,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      enableMemoryIntrospection: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      // The native SDKs send from their disk cache, so one report is the smallest size that works.
      maxCacheItems: 1,
    });
  }

  return {
    setDeviceId: (deviceId) => sdk.setUser(deviceId === null ? null : { id: deviceId }),
    reportError(error) {
      sdk.captureException(error);
    },
  };
}
