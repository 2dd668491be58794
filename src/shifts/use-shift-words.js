import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { dayOf } from '#domain/calendar/days.js';
import { fullName } from '#domain/clients/clients.js';
import { nameAndAddress } from '#domain/clients/places.js';
import { nameWithCode, serviceNameIn } from '#domain/clients/service-names.js';
import { houseName } from '#domain/shifts/houses.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { byId } from '#src/hooks/use-record.js';
import { useRecords } from '#src/hooks/use-records.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { daysLabel } from '#src/tasks/task-words.js';
import { useRoster } from '#src/visits/use-visit-choice.js';

export const SHIFTS_ICON = 'calendar-clock-outline';

/** Puts a shift's parts into words. Only a supervisor's phone has the names of workers. */
export function useShiftWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const { agency, isSupervisor } = useAccount();
  const roster = useRoster();
  const users = byId(useRecords('users', isSupervisor ? {} : null).records);

  return useMemo(() => {
    const { clients, programs, locations } = roster;

    function served({ placeId, clientId, locationId }) {
      const [client, location] = [clients.get(clientId), locations.get(locationId)];

      if (!placeId) return client ? fullName(client) : '—';

      return location ? houseName(location) : '—';
    }

    function times({ day, startAt, endAt }) {
      const range = `${format.time(startAt)} – ${format.time(endAt)}`;

      return dayOf(endAt, agency.timezone) === day ? range : t('shifts:nextDay', { range });
    }

    function repeats({ weekdays, everyWeeks, endDate, once }) {
      if (once) return t('shifts:repeat.once');

      return joinWithDots([
        daysLabel(format, weekdays),
        everyWeeks > 1 && t('shifts:repeat.weeks', { count: everyWeeks }),
        endDate && t('shifts:repeat.until', { date: format.date(endDate) }),
      ]);
    }

    return {
      served,
      times,
      repeats,
      worker: ({ workerId }) => (workerId ? (users.get(workerId)?.displayName ?? '—') : t('shifts:open')),
      place: ({ locationId }) => (locations.has(locationId) ? nameAndAddress(locations.get(locationId)) : '—'),
      service: ({ programId, serviceCode }) =>
        joinWithDots([
          programs.get(programId)?.name,
          serviceCode && nameWithCode(serviceNameIn(programs.get(programId), serviceCode), serviceCode),
        ]),
    };
  }, [t, format, agency.timezone, roster, users]);
}
