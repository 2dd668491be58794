import { Linking } from 'react-native';

import { fakeNativeModule, IS_IOS } from '#tests/native/native-modules.js';

fakeNativeModule('RNLocalize', { getLocales: () => [{ languageTag: 'es-MX' }, { languageTag: 'en-US' }] });
const { device } = require('./device.js');

test("gives the phone's languages in order", () => {
  expect(device.languages()).toEqual(['es-MX', 'en-US']);
});

test.each([
  ['(215) 555-0142', 'tel:2155550142'],
  ['+1 215.555.0142 ext. 12', 'tel:+12155550142,12'],
  ['215-555-0142 x7', 'tel:2155550142,7'],
])('dials %s', async (number, url) => {
  await device.dial(number);
  expect(Linking.openURL).toHaveBeenCalledWith(url);
});

test("opens the phone's own maps app, with the whole address", async () => {
  await device.openMaps('5th & Elm #3');
  expect(Linking.openURL).toHaveBeenCalledWith(`${IS_IOS ? 'maps://?daddr=' : 'geo:0,0?q='}5th%20%26%20Elm%20%233`);
});
