import { captureException, dedupeIntegration, globalHandlersIntegration, init } from '@sentry/browser';

import { safeEvent } from '#src/errors/crash-event.js';

import app from '../../app.json';

export function startCrashReports(dsn) {
  init({
    dsn,
    beforeSend: safeEvent,
    // Named one by one, so that nothing watches the console, requests, clicks or the page's address.
    defaultIntegrations: [dedupeIntegration(), globalHandlersIntegration()],
    release: `desk@${app.version}`,
    sendClientReports: false,
    sendDefaultPii: false,
  });

  return {
    capture(error, area) {
      // eslint-disable-next-line no-console -- It names only the area, since an error's message can hold client data.
      console.error(`Porchlight: a failure in ${area}`);
      captureException(error, { tags: { area } });
    },
  };
}
