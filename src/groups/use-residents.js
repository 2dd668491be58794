import sortBy from 'lodash/sortBy.js';
import unionBy from 'lodash/unionBy.js';
import { useMemo } from 'react';

import { housematesAt } from '#domain/groups/housemates.js';
import { WHOLE_VISIT } from '#domain/groups/stays.js';
import { foldName } from '#domain/typing/fold-text.js';
import { useRoster } from '#src/visits/use-visit-choice.js';

import { useClientVisits } from './use-client-visits.js';

/**
 * A client who is in a visit, or who could join it.
 *
 * @typedef {object} Resident
 * @property {import('#domain/groups/client-visits.js').ClientVisit} visit With her `stays`, which are none until she is ticked.
 * @property {object} [attendance]
 */

/**
 * A visit's Residents as `records`, with the state of useRecords. They are in the order of their names, so that ticking one
 * moves none. `isGroup` is true once anyone has an attendance.
 */
export function useResidents(visit) {
  const roster = useRoster();
  const { all, attendances, loading, complete, downloading } = useClientVisits(visit);
  const housemates = useMemo(() => (visit ? housematesAt(visit, roster) : []), [visit, roster]);
  const records = sortBy(unionBy(all, housemates, 'clientId'), ({ clientName }) => foldName(clientName)).map((one) => ({
    visit: { stays: WHOLE_VISIT, ...one },
    attendance: attendances.find(({ id }) => id === one.attendanceId),
  }));

  return { records, isGroup: attendances.length > 0, loading, complete, downloading };
}
