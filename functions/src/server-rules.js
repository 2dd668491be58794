import { mattersUntil } from '../../domain/records/matters-until.js';
import { clientRules } from './clients/clients.js';
import { keepsPastValues } from './clients/past-values.js';
import { doseRules } from './medications/doses.js';
import { omissionRules } from './medications/omissions.js';
import { holdRules } from './orders/holds.js';
import { orderRules } from './orders/orders.js';
import { timeRequestRules } from './visits/time-request-rules.js';
import { visitRules } from './visits/visits.js';
import { waiverNoteRules } from './waiver/waiver-notes.js';

/*
 * What the server does for each kind of record besides storing it. Every part is optional.
 *
 * gather(unit, record)               reads what the other parts need; a push calls it early so that reads go out together
 * refusal(unit, { before, after, user })      why a pushed change may not be made, where that takes more than its author
 * stamp(record, gathered, request)   fields that the server keeps on the record
 * flags(record, gathered, unit)      the care rules that it breaks, which put it before a supervisor
 * isRetracted(record)                its author took it back, so the flags of its arrival no longer matter
 * after(unit, record, { before, gathered, annotate })   effects on other records; `gathered` was read before the write
 * onWrite(unit, record, earlier)     keeps a copy of the record in step, also when a write is no new revision
 * isRoutine(before, after)           an author's edit that needs no audit entry
 * waitingFlags(changes, current)     why it is urgent that these changes are waiting for a supervisor
 * onConflict(current, changes, arrival)   fields to note on the server's copy when an edit loses
 * adopt(current, changes, request)   the changes to make when a supervisor applies the edit that lost
 */
export const careRules = {
  clients: clientRules,
  programs: keepsPastValues('programs'),
  locations: keepsPastValues('locations'),
  incidents: { flags: ({ injury }) => (injury ? ['injury'] : []) },

  goals: {
    gather: (unit, { clientId }) => unit.get('clients', clientId),
    stamp: (goal, client) => ({ mattersUntil: mattersUntil('goals', goal, client) }),
  },

  medOrders: orderRules,
  medAdmins: doseRules,
  omissions: omissionRules,
  holds: holdRules,

  visits: visitRules,
  timeRequests: timeRequestRules,
  waiverNotes: waiverNoteRules,
};
