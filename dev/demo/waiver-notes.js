import { maxUnits } from '#domain/authorizations/units.js';
import { HOUR, MINUTE } from '#domain/calendar/days.js';
import { visitLength } from '#domain/visits/visit-span.js';

// For each client, the texts of her waiver notes as [activities, response].
const ACCOUNTS = {
  eleanor: [
    [
      'Helped with a shower, dressing and hair care. Made breakfast and gave her morning medications.',
      'Washed her face and arms herself and ate well.',
    ],
    [
      'Stood by for toileting and transfers. Did her leg exercises and walked with her to the mailbox.',
      'Steady with the walker, and needed one rest.',
    ],
    [
      'Sponge bath, skin check and lotion. Practiced buttons. Left lunch ready in the refrigerator.',
      'Her fingers were stiff at first, but she kept at it.',
    ],
    [
      'Took her blood pressure and blood sugar. Helped with dressing, changed the bed and made breakfast.',
      'Alert and talkative. Chose her own clothes.',
    ],
  ],
  jose: [
    [
      'Coached his morning routine from the picture schedule. Made lunch together from the picture recipe.',
      'Followed most steps by himself and was proud of his sandwich.',
    ],
    [
      'Supported grocery shopping with a picture list. Practiced using his break card in the store.',
      'Found six of the eight items, and asked for one break.',
    ],
    [
      'Helped him to clean his room and do his laundry. Walked to the library and practiced crossing streets.',
      'Calm all day. Stopped at every curb.',
    ],
  ],
  aaliyah: [
    [
      'Planned and cooked dinner together. Practiced her breathing exercise and supported her bedtime routine.',
      'Enjoyed cooking, and needed one reminder to start her shower.',
    ],
    [
      'Walked to the corner store to practice paying. Went over her budget for the week.',
      'Counted out the bills herself and asked for help with the coins.',
    ],
    [
      'Supported her chores and a call with her mother. Painted together after dinner.',
      'Tense before the call and relaxed after it.',
    ],
  ],
  night: [
    ['Awake overnight support, with a seizure check every hour.', 'Slept through the night. No seizures seen.'],
    [
      'Hourly checks overnight. Helped him to the bathroom once and back to bed.',
      'Was asleep again within ten minutes.',
    ],
  ],
};

export async function addWaiverNotes({ agency, clients }, shifts) {
  for (const { clientId, serviceCode, night, daysAgo, author, visit, outAt } of shifts) {
    const units = maxUnits(visitLength(visit) / MINUTE, 'completed');

    if (!clients[clientId].waiverType || units === 0) continue;

    const accounts = ACCOUNTS[night ? 'night' : clientId];
    const [activities, response] = accounts[daysAgo % accounts.length];
    const fields = {
      clientId,
      day: visit.day,
      visitId: visit.id,
      serviceCode,
      units,
      activities,
      response,
      attested: true,
    };
    const { id, day } = await agency.add('waiverNotes', fields, { author, at: outAt });

    if (clientId === 'eleanor' && daysAgo === 2) {
      const text = 'I left out that I also trimmed her fingernails and changed the battery in her hearing aid.';

      await agency.add('addenda', { clientId, day, waiverNoteId: id, text }, { author, at: outAt + 21 * HOUR });
    }
  }
}
