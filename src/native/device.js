import { Linking } from 'react-native';
import { getLocales } from 'react-native-localize';

import app from '../../app.json';

export const device = {
  version: app.version,

  languages: () => getLocales().map(({ languageTag }) => languageTag),

  async dial(number) {
    // A comma makes the dialler pause before an extension.
    const keys = number.replace(/ext\w*|x|#/i, ',').replace(/[^\d+,]/g, '');

    await Linking.openURL(`tel:${keys}`);
  },
};
