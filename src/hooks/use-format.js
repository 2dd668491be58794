import { useTranslation } from 'react-i18next';

import { formatFor } from '#src/i18n/format.js';

import { useAccount } from './use-account.js';

/** Formatters for dates, times and numbers, in the user's language and the agency's time zone. */
export const useFormat = () => formatFor(useTranslation().i18n.language, useAccount().agency.timezone);
