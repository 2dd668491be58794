import { useDispatch } from 'react-redux';

import { addDays, dayOf } from '#domain/calendar/days.js';
import { freshReading, sameValues } from '#domain/medications/dose-readings.js';
import { needsReading } from '#domain/orders/reading-rules.js';
import { useRecords } from '#src/hooks/use-records.js';
import { recordReading } from '#src/readings/reading-thunks.js';
import { useConfirmReading } from '#src/readings/use-confirm-reading.js';

/**
 * Finds and saves the readings of a dose form. `fresh(type, at)` gives one that was taken shortly before an instant.
 * `save(typed, at, notes)` resolves to the records, or to null if the worker goes back to correct an unlikely value.
 */
export function useDoseReadings({ order, timezone }, { day, now }) {
  const dispatch = useDispatch();
  const confirmReading = useConfirmReading();
  const { clientId } = order;
  const today = dayOf(now, timezone);
  const query = { clientId, from: addDays(day < today ? day : today, -1), to: today };
  const { records } = useRecords('readings', order.versions.some(needsReading) ? query : null);
  const fresh = (type, at) => freshReading(records, type, at);

  async function save(typed, at, notes) {
    // The reading may be on record already: from the Readings screen, another drug's form, or a save that failed halfway.
    // New notes, or a new call for the nurse, need a record of their own.
    const addsNothing = (reading, one) =>
      sameValues(reading, one) &&
      (!notes || notes === one.notes) &&
      (!reading.callNurseFor || Boolean(one.callNurseFor));
    const known = typed.map((reading) =>
      [fresh(reading.readingType, at)].find((one) => one && addsNothing(reading, one)),
    );
    const saved = [];

    for (const [index, reading] of typed.entries()) if (!known[index] && !(await confirmReading(reading))) return null;
    for (const [index, reading] of typed.entries())
      saved.push(known[index] ?? (await dispatch(recordReading({ ...reading, clientId, at, notes }))));

    return saved;
  }

  return { fresh, save };
}
