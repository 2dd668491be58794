import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { dayOf } from '#domain/calendar/days.js';
import { serviceNameIn } from '#domain/clients/service-names.js';
import { presentSpan } from '#domain/groups/client-visits.js';
import { foldName } from '#domain/typing/fold-text.js';
import { formatDistance } from '#domain/visits/feet-and-miles.js';
import { isClockedIn } from '#domain/visits/visit-span.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useRecord } from '#src/hooks/use-record.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';

function visitWords(t, format, timezone) {
  // The time alone on `day`, and with its date on any other.
  const timeOn = (at, day) =>
    dayOf(at, timezone) === day ? format.time(at) : `${format.shortDate(at)}, ${format.time(at)}`;

  return {
    distance: formatDistance,
    timeOn,
    signed: (ms) => `${ms < 0 ? '−' : '+'}${format.duration(Math.abs(ms))}`,

    accuracy(fix) {
      if (!fix) return t('clock:gps.none');

      return fix.accM == null
        ? t('clock:gps.unknown')
        : t('clock:gps.accuracy', { distance: formatDistance(fix.accM) });
    },

    span(visit, day = visit.day) {
      const { start, end } = presentSpan(visit);

      if (end !== null) return `${timeOn(start, day)} – ${timeOn(end, day)}`;

      return t(isClockedIn(visit) ? 'history:span.open' : 'history:span.noEnd', { start: timeOn(start, day) });
    },
  };
}

export function useVisitWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const { timezone } = useAccount().agency;

  return useMemo(() => visitWords(t, format, timezone), [t, format, timezone]);
}

/** The program and the place of a visit or a choice. A sent visit carries its place as it then was. */
export function useProgramAndPlace({ programId, locationId, place }) {
  const { record: program } = useRecord('programs', { id: programId });
  const { record: location } = useRecord('locations', { id: place ? null : locationId });

  return { program, place: place ?? location };
}

export function useServiceLine(visit) {
  const { program, place } = useProgramAndPlace(visit);
  const service = serviceNameIn(program, visit.serviceCode) ?? visit.serviceCode;
  const repeatsProgram = service && program && foldName(service) === foldName(program.name);

  return joinWithDots([program?.name, !repeatsProgram && service, place?.label]);
}
