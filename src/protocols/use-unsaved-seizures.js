import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { routes } from '#src/navigation/routes.js';

import { selectTimers } from './timer-thunks.js';

/** Clock-out's rows for the timers that are not saved yet. */
export function useUnsavedSeizures() {
  const { t } = useTranslation();

  return useSelector(selectTimers).map(({ id, clientId }) => ({
    id,
    icon: 'timer-outline',
    title: t('protocols:timer.unsaved'),
    route: routes.seizureTimer,
    params: { clientId, timerId: id },
  }));
}
