import { incidentTotals } from '../behavior/incident-totals.js';
import { goalTotals } from '../goals/goal-totals.js';
import { doseTotals } from '../medications/dose-totals.js';
import { hourTotals } from '../pay/hour-totals.js';
import { teamTotals } from '../team/team-totals.js';
import { openVisitTotals } from '../visits/open-visit-totals.js';
import { UNCOUNTED } from './stored-totals.js';

/**
 * A kind of totals, such as doses. It is made of parts, one for each client or for each worker, and a part holds all that the
 * dashboard shows of her on one day. The server and the phone count a part with the same code.
 *
 * @typedef {object} Kind
 * @property {'clientId' | 'userId' | 'id'} by The field of a record that says whose part it belongs to. Its value is the part's key.
 * @property {Record<string, Read>} reads The records that a part is counted from, under the names by which
 *   `count` gets them. A change to a record of one of these entities has its part counted again.
 * @property {(records: Record<string, object[]>, when: TotalsDay) => *} count Makes one part as small plain JSON, or null if there
 *   is nothing to show. It is not told the time, so a part carries the instants from which a phone works out what is due or late.
 *   The same records in any order must give the same part.
 * @property {(stored: *, own: *, has: Record<string, boolean>) => *} [layOver] For a phone that lacks some of a part's records: the
 *   server's part with what the phone's own count adds to it. `has` says which of the `reads` the phone has in full. Without
 *   this, the server's part stands there.
 * @property {boolean} [outlivesDay] Its parts still hold after their day, so a phone that lacks today's shows the last that it has.
 */

/** @typedef {{ day: string, timezone: string, weekStart: number }} TotalsDay */

/** @typedef {[entity: string, queryOn?: (when: TotalsDay) => { from?: string, to?: string, current?: boolean }]} Read */

/** @type {Record<string, Kind>} */
export const totalsKinds = {
  doses: doseTotals,
  hours: hourTotals,
  openVisits: openVisitTotals,
  incidents: incidentTotals,
  goals: goalTotals,
  team: teamTotals,
};

/** @returns {TotalsDay} */
export const totalsDay = ({ timezone, weekStart }, day) => ({ day, timezone, weekStart });

/** One part of a kind, or UNCOUNTED if its count throws, so that one client's or worker's records stop nobody else's figures. */
export function countPart(kind, records, when, onFailure) {
  try {
    return kind.count(records, when);
  } catch (error) {
    onFailure?.(error);

    return UNCOUNTED;
  }
}

/** The keys of the parts of a kind that a change to this record can alter. A visit can have passed to another client. */
export function keysChangedBy({ by, reads }, entity, record) {
  const isRead = Object.values(reads).some(([read]) => read === entity);

  return isRead && record[by] ? [record[by], ...((by === 'clientId' && record.pastClientIds) || [])] : [];
}
