import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { App } from '#src/app.jsx';

import { openDeskStorage } from './desk-storage.js';
import { createServices } from './services.js';

const crashReports = { capture: (error) => reportError(error) };

/** @param {import('../../scripts/desk/build.js').DeskSettings} settings */
export async function startDesk(settings) {
  const services = createServices(settings, { crashReports, ...(await openDeskStorage(settings.address)) });
  const Desk = () => <App services={services} />;

  // On by default on a phone. It keeps a hidden tab from taking the focus.
  enableScreens();
  AppRegistry.registerComponent('Porchlight', () => Desk);
  AppRegistry.runApplication('Porchlight', { rootTag: document.getElementById('root') });
}
