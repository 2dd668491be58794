import { dayOf } from '#domain/calendar/days.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useFormat } from '#src/hooks/use-format.js';
import { useToday } from '#src/hooks/use-today.js';

/** Puts a Subject's times into words: its `start`, and `when` it was, which for a visit includes its end. It reads no records. */
export function useSubjectTimes() {
  const format = useFormat();
  const { timezone } = useAccount().agency;
  const thisYear = useToday().slice(0, 4);

  // A date in the present year is shown without the year, so that a card's details fit on one line.
  const moment = (at) =>
    dayOf(at, timezone).startsWith(thisYear) ? `${format.shortDate(at)}, ${format.time(at)}` : format.dateTime(at);

  return ({ at, until }) => {
    const start = at && moment(at);
    const end = until && (dayOf(at, timezone) === dayOf(until, timezone) ? format.time(until) : moment(until));

    return { start, when: end ? `${start} – ${end}` : start };
  };
}
