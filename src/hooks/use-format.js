import { useSyncExternalStore } from 'react';

import { formatFor } from '#src/i18n/format.js';
import { currentLanguage, onLanguageChange } from '#src/i18n/i18n.js';

import { useAccount } from './use-account.js';

/**
 * Formatters for dates, times and numbers, in the user's language and the agency's time zone.
 *
 * - Of an instant or a day: `day` (Thu, Jan 7), `date` (Jan 7, 2027), `shortDate`, `longDay`, `weekday`, `month` and
 *   `nearDay(when, today)` (Yesterday).
 * - Of an instant: `dateTime`, `relative(at, now)` and `time`, which also takes `HH:mm`.
 * - Of a length in milliseconds: `duration` (2 h 5 min) and `timer` (2:05:09).
 * - Others: `age(born, today)`, `number` and `percent` (0 to 100, or a dash for null).
 */
export function useFormat() {
  // useTranslation would give the language too, but it copies the i18next instance for every component that mounts.
  const language = useSyncExternalStore(onLanguageChange, currentLanguage);

  return formatFor(language, useAccount().agency.timezone);
}
