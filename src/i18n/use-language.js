import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '#src/hooks/use-services.js';

import { chooseLanguage, languageChoice, LANGUAGES, PHONE_LANGUAGE } from './i18n.js';

/** The app's present `language`, and the user's `choice` among `options`, which may be to follow the phone. */
export function useLanguage() {
  const services = useServices();
  const { t, i18n } = useTranslation();
  const [choice, setChoice] = useState(languageChoice);

  async function choose(chosen) {
    await chooseLanguage(services, chosen);
    setChoice(chosen);
  }

  const options = [{ value: PHONE_LANGUAGE, label: t('common:phoneLanguage') }, ...LANGUAGES];

  return { language: i18n.language, choice, options, choose };
}
