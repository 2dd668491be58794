// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import i18next from 'i18next';
import moment from 'moment';
import { initReactI18next } from 'react-i18next';

import { en } from './en.js';
import { es } from './es.js';
import { spanishCalendar } from './spanish-calendar.js';
import { fallbackKey } from './unknown-values.js';

const CHOICE_KEY = 'language';

/** Each language has its own name for a label, so that someone who cannot read the present language finds hers. */
export const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
];

export const PHONE_LANGUAGE = 'phone';

export const i18n = i18next.createInstance().use(initReactI18next);

moment.defineLocale('es', spanishCalendar);
i18n.on('languageChanged', (language) => moment.locale(language));
i18n.init({
  resources: { en, es },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
  appendNamespaceToMissingKey: true,
  parseMissingKeyHandler: (key, defaultValue, { lng }) => i18n.t(fallbackKey(key), { lng }),
});

export const currentLanguage = () => i18n.language;

export function onLanguageChange(listener) {
  i18n.on('languageChanged', listener);

  return () => i18n.off('languageChanged', listener);
}

let choice = PHONE_LANGUAGE;

const isOffered = (code) => LANGUAGES.some(({ value }) => value === code);

function follow(device, chosen) {
  const wanted = [chosen, ...device.languages().map((tag) => tag.toLowerCase().split(/[-_]/)[0])];

  choice = chosen;

  return i18n.changeLanguage(wanted.find(isOffered) ?? 'en');
}

export const languageChoice = () => choice;

/** Switches to the phone's language at once, then to the stored choice if there is one. It never rejects. */
export async function startI18n({ crashReports, device, storage }) {
  try {
    await follow(device, PHONE_LANGUAGE);
    const stored = await storage.open('device').getMany([CHOICE_KEY]);

    if (stored[CHOICE_KEY]) await follow(device, stored[CHOICE_KEY]);
  } catch (error) {
    crashReports.capture(error, 'language');
  }
}

export async function chooseLanguage({ device, storage }, chosen) {
  await storage.open('device').setMany({ [CHOICE_KEY]: chosen });
  await follow(device, chosen);
}
