import cloneDeepWith from 'lodash/cloneDeepWith.js';
import merge from 'lodash/merge.js';

import { i18n } from '#src/i18n/i18n.js';

const SWAPS = {
  en: [
    [/\b(this) phone\b(?! number)/gi, '$1 computer'],
    [/\bTap\b/g, 'Click'],
    [/\btap(?= the\b)/g, 'click'],
    [/\bUpdate Porchlight/g, 'Reload Porchlight'],
  ],
  es: [
    [/\b(este) teléfono\b/gi, '$1 equipo'],
    [/(guarda en|están en) el teléfono\b/g, '$1 este equipo'],
    [/^El reloj del teléfono marca\b/, 'El reloj de este equipo marca'],
    [/\bToque\b/g, 'Pulse'],
    [/\bTóquela\b/g, 'Púlsela'],
    [/\btoque(?= el\b)/g, 'pulse'],
    [/\bActualice Porchlight/g, 'Recargue Porchlight'],
  ],
};

/** Rewords the app for the desk. SWAPS changes phrases in every text, and `instead` in browser.json replaces whole texts. */
export function rewordForDesk() {
  for (const [lng, swaps] of Object.entries(SWAPS)) {
    const reworded = cloneDeepWith(i18n.getDataByLanguage(lng), (text) =>
      typeof text === 'string' ? swaps.reduce((words, swap) => words.replace(...swap), text) : undefined,
    );

    merge(reworded, i18n.t('browser:instead', { returnObjects: true, lng }));
    for (const [namespace, words] of Object.entries(reworded)) i18n.addResourceBundle(lng, namespace, words);
  }
}
