import { useTranslation } from 'react-i18next';

import { addDays } from '#domain/calendar/days.js';
import { useRecords } from '#src/hooks/use-records.js';
import { routes } from '#src/navigation/routes.js';

import { GROUP_ICON } from './group-words.js';
import { useResidents } from './use-residents.js';

const LATELY_DAYS = 14;

/** For clocking out: a row if nobody else is ticked, in a house whose visits have lately been group visits. */
export function useGroupToRecord(visit) {
  const { t } = useTranslation();
  const { id, day, clientId } = visit;
  const { records, isGroup, loading } = useResidents(visit);
  const isUnticked = !loading && !isGroup && records.length > 1;
  const lately = useRecords(
    'visitSummaries',
    isUnticked ? { clientId, from: addDays(day, -LATELY_DAYS), to: day } : null,
  );

  return lately.records.some(({ othersStays }) => othersStays?.length > 0)
    ? [{ id: 'group', icon: GROUP_ICON, title: t('groups:whoElse'), route: routes.group, params: { id, day } }]
    : [];
}
