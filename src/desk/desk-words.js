import cloneDeepWith from 'lodash/cloneDeepWith.js';
import merge from 'lodash/merge.js';

import { i18n } from '#src/i18n/i18n.js';

const THIS_PHONE = {
  en: [/\b(this) phone\b(?! number)/gi, '$1 computer'],
  es: [/\b(este) teléfono\b/gi, '$1 equipo'],
};

/** Rewords the app for the desk: "this phone" becomes "this computer", and `instead` in browser.json replaces whole texts. */
export function rewordForDesk() {
  for (const [lng, replacement] of Object.entries(THIS_PHONE)) {
    const reworded = cloneDeepWith(i18n.getDataByLanguage(lng), (text) =>
      typeof text === 'string' ? text.replace(...replacement) : undefined,
    );

    merge(reworded, i18n.t('browser:instead', { returnObjects: true, lng }));
    for (const [namespace, words] of Object.entries(reworded)) i18n.addResourceBundle(lng, namespace, words);
  }
}
