import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';

import { App } from '#src/app.jsx';
import { CannotStart, OpenInAnotherTab } from '#src/app/desk/before-start.jsx';
import { sessionOf } from '#src/app-session.js';
import { rewordForDesk } from '#src/desk/desk-words.js';
import { i18n, startI18n } from '#src/i18n/i18n.js';

import { startCrashReports } from './crash-reports.js';
import { databases, openDeskStorage } from './desk-storage.js';
import { device } from './device.js';
import { onWindow } from './events.js';
import { claimDesk, giveWayWhenAsked, takeDeskOver } from './one-tab.js';
import { createServices } from './services.js';

/** @param {import('../../scripts/desk/build.js').DeskSettings} settings */
export async function startDesk(settings) {
  // The function also answers without the last slash, and at a second host name. Sign-in and storage work at only one.
  if (!location.href.startsWith(settings.address)) return location.replace(settings.address);

  const crashReports = startCrashReports(settings.sentryDsn);
  // React would print a caught error's message, which can hold client data. The error boundary reports it.
  const root = createRoot(document.getElementById('root'), { onCaughtError() {} });

  // On by default on a phone. It keeps a screen that is out of sight from taking the focus.
  enableScreens();
  rewordForDesk();
  i18n.on('languageChanged', (language) => (document.documentElement.lang = language));
  await startI18n({ crashReports, device, storage: databases });

  try {
    if (!(await claimDesk())) {
      await new Promise((onTakeOver) => root.render(<OpenInAnotherTab onTakeOver={onTakeOver} />));
      await takeDeskOver();
    }

    const stores = await openDeskStorage(settings.address);
    const services = createServices(settings, { crashReports, ...stores });

    giveWayWhenAsked(stores.secrets.passOn);
    // Scrolling is use too, and so is a key that is pressed while nothing has the focus.
    onWindow(['wheel', 'keydown'], () => sessionOf(services).touch(), { capture: true, passive: true });
    root.render(<App services={services} />);
  } catch (error) {
    crashReports.capture(error, 'start');
    root.render(<CannotStart onRetry={() => location.reload()} />);
  }
}
