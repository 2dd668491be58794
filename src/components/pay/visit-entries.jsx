import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy.js';
import { useTranslation } from 'react-i18next';

import { HOUR } from '#domain/calendar/days.js';
import { countedEntries } from '#domain/pay/paid-time.js';
import { isClockedIn, visitSpan } from '#domain/visits/visit-span.js';
import { RowGroup } from '#src/components/layout/row-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { useFormat } from '#src/hooks/use-format.js';
import { useNow } from '#src/hooks/use-now.js';
import { useRecords } from '#src/hooks/use-records.js';
import { routes } from '#src/navigation/routes.js';
import { lengthAndMiles, TIME_TYPE_ICONS, timeTypeLabel } from '#src/pay/pay-words.js';

// Sleep changes pay only in a visit of 24 hours, so shorter visits do not offer it until they could have held a night.
const OFFERS_SLEEP_AFTER = 10 * HOUR;

/** A visit's travel, miles and sleep, with ways for its worker or a supervisor to add them. */
export function VisitEntries({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const { id: visitId, userId, day } = visit;
  const { records } = useRecords('timeEntries', { userId, from: day, to: day });
  const entries = sortBy(countedEntries(records.filter((entry) => entry.visitId === visitId)), 'startAt');
  const { start, end } = visitSpan(visit);
  const isLong = (isClockedIn(visit) ? now : end) - start >= OFFERS_SLEEP_AFTER;
  const offered = visit.deleted ? [] : ['clientMiles', ...(isLong ? ['sleep'] : [])];

  if (entries.length + offered.length === 0) return null;

  return (
    <RowGroup>
      {entries.map((entry) => (
        <ListRow
          key={entry.id}
          detail={lengthAndMiles(t, format, entry)}
          icon={TIME_TYPE_ICONS[entry.timeType]}
          title={timeTypeLabel(t, entry.timeType)}
          onPress={() => navigation.navigate(routes.timeEntry, { id: entry.id, day, userId })}
        />
      ))}
      {offered.map((timeType) => (
        <ListRow
          key={timeType}
          icon="plus"
          title={t(`pay:add.${timeType}`)}
          onPress={() => navigation.navigate(routes.timeEntryEditor, { start: { timeType, visitId, day } })}
        />
      ))}
    </RowGroup>
  );
}
