import { captureException, init, type ErrorEvent } from '@sentry/react-native';
import type { Network } from '../network/network.types';
import type { CrashReporter, CrashReportSettings } from './crashReporter.types';

const EMAIL_PATTERN = /[^\s@]+@[^\s@]+/g;
const URL_PATTERN = /\b[a-z]+:\/\/\S+/gi;
const COORDINATE_PATTERN = /\b\d{1,3}\.\d{3,}/g;

function redactText(text: string | undefined): string | undefined {
  return text
    ?.replace(URL_PATTERN, '[url]')
    .replace(EMAIL_PATTERN, '[email]')
    .replace(COORDINATE_PATTERN, '[coordinate]');
}

/** Copies only the fields that describe the error, the build and the phone model. */
function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    message: redactText(event.message),
    exception: {
      values: event.exception?.values?.map(exception => ({
        ...exception,
        value: redactText(exception.value),
      })),
    },
    contexts: {
      os: event.contexts?.os,
      device: { model: event.contexts?.device?.model },
    },
  };
}

/** Initialises Sentry. With `settings` null, nothing is reported. */
export function createPhoneCrashReporter(
  settings: CrashReportSettings | null,
  network: Network,
): CrashReporter {
  let isOnline = true;
  network.subscribe(value => {
    isOnline = value;
  });

  if (settings) {
    init({
      dsn: settings.dsn,
      environment: settings.environment,
      // The native SDKs, which report native crashes, read these options too.
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      attachScreenshot: false,
      attachViewHierarchy: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      beforeSend: event => (isOnline ? scrubEvent(event) : null),
    });
  }

  return {
    reportError(error) {
      captureException(error);
    },
  };
}
