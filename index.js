/* global BUILD_SETTINGS -- written in by Babel, from .env */
import { registerApp } from '#src/native/register-app.jsx';

registerApp({
  firebase: {
    options: {
      apiKey: BUILD_SETTINGS.FIREBASE_API_KEY,
      appId: BUILD_SETTINGS.FIREBASE_APP_ID,
      projectId: BUILD_SETTINGS.FIREBASE_PROJECT_ID,
    },
    region: BUILD_SETTINGS.FIREBASE_REGION,
  },
  sentryDsn: BUILD_SETTINGS.SENTRY_DSN,
});
