import { captureException, init, type ErrorEvent } from '@sentry/react-native';

/** Tokens, secrets and ids; then card, account and phone numbers, passwords and patterns. */
const PRIVATE = /[\w-]{32,}(\.[\w-]+)*|eyJ[\w.-]+|\d([ .,-]?\d){3,}/g;

/** Builds the outgoing event from a list of what may leave, so that a new field stays behind. */
function withoutPrivateData(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment } = event;
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment },
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    exception: {
      values: event.exception?.values?.map(({ type, value, stacktrace, mechanism }) => ({
        type,
        value: value?.replace(PRIVATE, '[removed]'),
        stacktrace,
        mechanism,
      })),
    },
  };
}

export const crashReports = {
  /** Without a DSN, nothing starts and nothing is sent. */
  start(dsn = process.env.EXPO_PUBLIC_SENTRY_DSN): void {
    if (!dsn) return;
    init({
      dsn,
      beforeSend: withoutPrivateData,
      // Native crashes bypass beforeSend, so nothing private may be collected in the first place.
      maxBreadcrumbs: 0,
      sendDefaultPii: false,
      sendClientReports: false,
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
      enableAppHangTracking: false,
    });
  },

  /** Only the error's name, message and stack leave: an axios error also holds body and token. */
  report(error: unknown): void {
    const { name, message, stack } = error instanceof Error ? error : new Error('Not an Error');
    captureException(Object.assign(new Error(message), { name, stack }));
  },
};
