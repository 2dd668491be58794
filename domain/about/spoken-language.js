import { foldText } from '../typing/fold-text.js';

const CODES = { english: 'en', ingles: 'en', spanish: 'es', espanol: 'es', castellano: 'es' };

/** The app's language that a client's "Language" begins with, such as 'es' for "Spanish, and some English". Otherwise undefined. */
export function firstLanguageOf(spokenLanguage) {
  const [firstWord] = foldText(spokenLanguage ?? '').match(/[a-z]+/) ?? [];

  return Object.entries(CODES).find(([name]) => name === firstWord)?.[1];
}
