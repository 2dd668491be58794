import { Linking, Platform, Vibration } from 'react-native';
import { getLocales } from 'react-native-localize';

import { dialAddress } from '#domain/typing/dial-address.js';

import app from '../../app.json';

export const device = {
  version: app.version,

  languages: () => getLocales().map(({ languageTag }) => languageTag),

  // Android reads a pattern as pauses and buzzes in turn. iOS reads it as the times between buzzes of a fixed length.
  vibrate: () => Vibration.vibrate([0, 700, 500, 700, 500, 700]),

  async dial(number) {
    await Linking.openURL(dialAddress(number));
  },

  async openMaps(destination) {
    // Only an installed app answers these schemes. A web address could send the client's home to a website instead.
    await Linking.openURL(
      `${Platform.OS === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q='}${encodeURIComponent(destination)}`,
    );
  },
};
