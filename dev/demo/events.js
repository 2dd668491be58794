import { HOUR, MINUTE } from '#domain/calendar/days.js';
import { entityOfEvent } from '#domain/events/events.js';
import { decideReview } from '#functions/review/decide-review.js';

// Each of `calls` is [party, minutes after the event, name]. A report without a `closingNote` waits in Review.
const EVENTS = [
  {
    ...{ clientId: 'jose', eventType: 'seizure', daysAgo: 12, around: '16:40', seizureSeconds: 420, injury: false },
    whatHappened: 'He stiffened on the couch, and then both arms jerked. He was drowsy for an hour afterwards.',
    actionTaken: 'Turned him on his side and timed it. The paramedics checked him at home.',
    calls: [
      ['emergencyServices', 5],
      ['onCall', 14, 'Dana'],
      ['guardianOrFamily', 25],
    ],
    closingNote: 'Dr. Marsh saw him the next morning and ordered a blood level. Reported to the county.',
  },
  {
    ...{ clientId: 'eleanor', eventType: 'fall', daysAgo: 3, around: '08:50', injury: true },
    whatHappened:
      'She slipped on the bath mat and landed on her left side. She did not hit her head. Her elbow is bruised.',
    actionTaken: 'Stayed with her and called on-call before helping her up.',
    calls: [['onCall', 4, 'Dana']],
  },
  {
    ...{ clientId: 'mei', eventType: 'abuse', daysAgo: 5, around: '14:40', injury: false },
    whatHappened:
      'She was alone when I came, in yesterday’s clothes, and there was no food in the kitchen. She said, “Nobody came.”',
    actionTaken: 'Bought her a meal and helped her wash and change.',
    calls: [['protectiveServices', 20]],
  },
];

async function close(unit, supervisor, id, reason) {
  const { updatedAt: seenAt } = await unit.get('alerts', id);

  await decideReview(unit, supervisor, { collection: 'alerts', id, decision: 'acknowledge', reason, seenAt });
}

export async function addEvents({ agency, members, time }, shifts) {
  for (const { daysAgo, around, calls, closingNote, ...fields } of EVENTS) {
    const { clientId, seizureSeconds } = fields;
    const entity = entityOfEvent(fields);
    const at = time(daysAgo, around);
    const { author } = shifts.findLast(({ residents, inAt }) => residents.includes(clientId) && inAt <= at);
    const saved = { author, at: at + 30 * MINUTE };
    const told = calls.map(([party, minutes, name = null]) => ({ party, name, at: at + minutes * MINUTE }));
    const { id } = await agency.add(entity, { ...fields, at, told }, saved);

    if (seizureSeconds) await agency.add('readings', { clientId, readingType: 'seizure', at, seizureSeconds }, saved);
    if (closingNote)
      await agency.asOf(at + 20 * HOUR, (unit) => close(unit, members.dana, `${entity}_${id}`, closingNote));
  }
}
