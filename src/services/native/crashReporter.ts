import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '../crashReporter';

function sanitizeException({
  type,
  mechanism,
  stacktrace,
}: Sentry.Exception): Sentry.Exception {
  return {
    type: type?.match(/^[\w.]*(Error|Exception)$/)?.[0] ?? 'Error',
    mechanism: mechanism && {
      type: mechanism.type,
      handled: mechanism.handled,
    },
    stacktrace: {
      frames: stacktrace?.frames
        // A line of a multi-line message can parse as a frame, but one without a line number.
        ?.filter(frame => frame.lineno !== undefined)
        .map(frame => ({
          filename: frame.filename,
          function: frame.function,
          lineno: frame.lineno,
          colno: frame.colno,
          in_app: frame.in_app,
        })),
    },
  };
}

/** An allowlist: messages, breadcrumbs and extra data can all quote a patient's record. */
function sanitizeEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: {
      os: { name: os?.name, version: os?.version },
      device: { model: device?.model },
    },
    exception: { values: event.exception?.values?.map(sanitizeException) },
  };
}

/** Does nothing without a `dsn`. Never use Sentry.wrap: it records the text of tapped elements. */
export function createNativeCrashReporter(dsn: string | null): CrashReporter {
  if (!dsn) {
    return { report() {} };
  }
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Native crashes bypass beforeSend, so breadcrumbs must not be collected at all.
    maxBreadcrumbs: 0,
    enableNetworkBreadcrumbs: false,
    enableAutoBreadcrumbTracking: false,
    beforeSend: sanitizeEvent,
  });
  return {
    report(error) {
      Sentry.captureException(error);
    },
  };
}
