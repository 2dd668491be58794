import { captureException, init } from '@sentry/react-native';

import { safeEvent } from '#src/errors/crash-event.js';

// Named one by one, so that a newer SDK adds no collector of its own. None watches the console, requests or touches.
const INTEGRATIONS = [
  'DebugMeta',
  'Dedupe',
  'DeviceContext',
  'ReactNativeErrorHandlers',
  'Release',
  'RewriteFrames',
  'SdkInfo',
];

// Events made by the native SDKs never pass beforeSend, and a native exception can quote text from the screen.
// Those SDKs only keep our events on disk until Sentry can be reached.
const NO_NATIVE_EVENTS = {
  enableAppHangTracking: false,
  enableAutoBreadcrumbTracking: false,
  enableAutoPerformanceTracing: false,
  enableAutoSessionTracking: false,
  enableCaptureFailedRequests: false,
  enableNativeCrashHandling: false,
  enableNdk: false,
  enableNetworkBreadcrumbs: false,
  enableWatchdogTerminationTracking: false,
};

export function startCrashReports(dsn) {
  if (dsn) {
    init({
      ...NO_NATIVE_EVENTS,
      dsn,
      beforeSend(event, hint) {
        // Sentry sends attachments apart from the event, so safeEvent cannot remove them.
        hint.attachments = [];

        return safeEvent(event, hint);
      },
      integrations: (defaults) => defaults.filter(({ name }) => INTEGRATIONS.includes(name)),
      maxBreadcrumbs: 0,
      sendClientReports: false,
      sendDefaultPii: false,
    });
  }

  return {
    capture(error, area) {
      try {
        captureException(error, { tags: { area } });
      } catch {
        // Callers are already handling a failure, and there is nowhere left to report this one.
      }
    },
  };
}
