import { aboutChangesAfter } from '../../../domain/about/about-news.js';
import { dayOf } from '../../../domain/calendar/days.js';
import { archivedPeriodsOf } from '../../../domain/clients/clients.js';
import { entitiesEndingWithClient, mattersUntil } from '../../../domain/clients/ends-with-client.js';
import { pastWaiversAfter } from '../../../domain/clients/past-set-up.js';
import { addedAllergies, allergyChangesAfter } from '../../../domain/handover/handover-plan.js';
import { bowelCountAfter } from '../../../domain/readings/bowel-gap.js';
import { sameValue } from '../../../domain/records/revisions.js';
import { recheckOrders } from '../drugs/drug-checks.js';
import { updateShiftsOfClient } from '../shifts/served.js';
import { assignClient } from '../team/assign-clients.js';
import { recheckWaiverDates } from '../waiver/waiver-notes.js';
import { recheckRecordNos, recordNoFlags, sharingRecordNo } from './record-numbers.js';

async function updateMattersUntil(unit, client, annotate) {
  for (const entity of entitiesEndingWithClient()) {
    for (const record of await unit.find(entity, [['clientId', '==', client.id]]))
      await annotate(unit, entity, record, { mattersUntil: mattersUntil(entity, record, client) });
  }
}

export const clientRules = {
  gather: sharingRecordNo,

  flags: recordNoFlags,

  waitingFlags: (changes, current) =>
    current && addedAllergies(current, changes).length > 0 ? ['allergyWaiting'] : [],

  // Archiving or restoring a client counts from its arrival at the server, since caregivers cannot know of it earlier.
  stamp(client, gathered, { agency, before, now }) {
    const archivedPeriods = archivedPeriodsOf(client, now);
    const pastWaivers = before ? pastWaiversAfter(before, client, dayOf(now, agency.timezone)) : [];

    return {
      ...allergyChangesAfter(before, client, now),
      ...aboutChangesAfter(before, client, now),
      ...bowelCountAfter(before, client, now),
      ...(archivedPeriods.length > 0 && { archivedPeriods }),
      ...((pastWaivers.length > 0 || client.pastWaivers) && { pastWaivers }),
    };
  },

  async after(unit, client, { before, annotate }) {
    await recheckRecordNos(unit, client, { before, annotate });
    await recheckWaiverDates(unit, client, { before, annotate });
    await updateShiftsOfClient(unit, client, { before, annotate });
    if (before && before.archived !== client.archived) await updateMattersUntil(unit, client, annotate);
    if (before && !sameValue(before.allergies, client.allergies))
      await recheckOrders(unit, client, { changedAt: client.updatedAt, annotate });
    await assignClient(unit, client, before);
  },
};
