import { useTranslation } from 'react-i18next';

import { routes } from '#src/navigation/routes.js';

import { useReadingsToday } from './use-readings-today.js';

/**
 * Home's way to the readings of the client being visited, unless she has no limits and no recent readings.
 *
 * @returns {import('#src/home/to-do.js').ToDo[]}
 */
export function useReadingsToDo({ clientId }) {
  const { t } = useTranslation();
  const today = useReadingsToday(clientId);
  const row = {
    id: 'readings',
    icon: 'heart-pulse',
    title: t('readings:title'),
    route: routes.readings,
    params: { clientId },
  };

  return today ? [{ ...row, ...today, when: today.danger ? 'now' : 'duringVisit' }] : [];
}
