import './phone.css';

import { AppRegistry, Dimensions } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { App } from '#src/app.jsx';
import { startBackgroundSending } from '#src/background/background-sending.js';
import { navigationRef } from '#src/navigation/main-navigator.jsx';

import { addressesFrom } from '../addresses.js';
import { openControls } from './saved-controls.js';
import { createServices } from './services.js';

const phoneId = new URLSearchParams(location.search).get('phone') ?? '1';
const controls = openControls(phoneId);
const services = createServices({ addresses: addressesFrom(Number(location.port)), controls, phoneId });

const Phone = () => <App services={services} />;

// Applies the panel's text size. Layouts also read it from Dimensions, where a browser always reports a fontScale of 1.
function scaleText() {
  document.documentElement.style.setProperty('--text-scale', controls.get().textScale);
  Dimensions.get('window').fontScale = controls.get().textScale;
}

// On by default on a phone. It keeps a hidden tab from taking the focus.
enableScreens();

scaleText();
Dimensions.addEventListener('change', scaleText);
controls.watch(({ textScale }) => textScale, scaleText);

// Tests have no panel, and reach the controls here.
window.phone = { controls, services, navigation: navigationRef };

startBackgroundSending(services);
AppRegistry.registerComponent('Porchlight', () => Phone);
AppRegistry.runApplication('Porchlight', { rootTag: document.getElementById('root') });
