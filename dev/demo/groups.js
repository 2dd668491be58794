import { HOUR } from '#domain/calendar/days.js';
import { fullName } from '#domain/clients/clients.js';
import { clientVisitOf, visitLink } from '#domain/groups/client-visits.js';
import { afterLeaving, WHOLE_VISIT } from '#domain/groups/stays.js';
import { isClockedIn } from '#domain/visits/visit-span.js';
import { visitUnits } from '#domain/waiver/waiver-units.js';

const DAYS_IN_USE = 7;

// Aaliyah shares the group home's night worker with José. Two nights ago she left early, for a trip with her mother.
export async function addGroups({ agency, clients, locations }, shifts) {
  for (const { night, daysAgo, visit, author, programId, serviceCode, inAt, outAt } of shifts) {
    if (!night || daysAgo > DAYS_IN_USE) continue;

    const { day } = visit;
    const who = { clientId: 'aaliyah', clientName: fullName(clients.aaliyah), locationId: locations.aaliyah[0].id };
    const stays = daysAgo === 2 ? afterLeaving(WHOLE_VISIT, outAt - 1.5 * HOUR) : WHOLE_VISIT;
    const fields = { ...who, programId, serviceCode, visitId: visit.id, day, stays };
    const attendance = await agency.add('attendances', fields, { author, at: inAt });

    if (isClockedIn(visit)) continue;

    const hers = clientVisitOf(visit, [attendance], who.clientId);
    const note = {
      activities: 'Awake overnight support, with checks at midnight and at 3:00.',
      response: 'Slept well, and woke to her own alarm.',
      units: visitUnits(hers, { rounding: 'completed' }),
    };

    await agency.add(
      'waiverNotes',
      { ...visitLink(hers), day, serviceCode, ...note, attested: true },
      { author, at: outAt },
    );
  }
}
