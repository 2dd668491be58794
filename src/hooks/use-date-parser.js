import { useTranslation } from 'react-i18next';

import { parseDate } from '#domain/typing/typed-dates.js';

import { useToday } from './use-today.js';

/** Gives `parseDate` for the reader's language and the agency's today. */
export function useDateParser(past) {
  const today = useToday();
  // Spanish speakers in the US write 3/4 both ways round, so they are asked which they mean.
  const order = useTranslation().i18n.language === 'en' ? 'mdy' : undefined;

  return (text) => parseDate(text, { order, past, today });
}
