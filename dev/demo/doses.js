import { addDays, daysBetween, HOUR, MINUTE } from '#domain/calendar/days.js';
import { doseRecord, omissionRecord } from '#domain/medications/dose-record.js';
import { chartSlots, DOSE_WINDOW } from '#domain/medications/slot-status.js';

import { TIMEZONE } from '../seed/people.js';

// Each key is an order's id and a number of days ago.
const REFUSALS = {
  'donepezil 1': 'Said that it upsets her stomach. Offered again with crackers, and she still said no.',
  'donepezil 15': 'Was sure that she had already taken it.',
  'melatonin 8': 'Wanted to stay up for the end of a movie.',
};
const OMISSIONS = {
  'furosemide 12': { reason: 'noStock', notes: 'The refill was late. Told the nurse, and it came that evening.' },
};
const KNEE_PAIN = { 26: [5, 2], 19: [6, 3], 11: [4, 1], 4: [6, 2], 1: [7, 3] };

function recordSlot({ agency, random, today }, slot, author) {
  const { order, day, scheduledAt, version } = slot;
  const at = scheduledAt + random.between(-5, 14) * MINUTE;
  const key = `${order.id} ${daysBetween(day, today)}`;
  const outcome = REFUSALS[key] ? { status: 'refused', refusalReason: REFUSALS[key] } : { status: 'given' };

  if (OMISSIONS[key]) return agency.add('omissions', omissionRecord(slot, version, OMISSIONS[key]), { author, at });

  return agency.add('medAdmins', doseRecord({ order, slot }, { ...outcome, givenAt: at }), { author, at });
}

async function easeKneePain({ agency }, order, { author, inAt, daysAgo }) {
  const [before, after] = KNEE_PAIN[daysAgo];
  const at = inAt + 40 * MINUTE;
  const { clientId } = order;
  const need = { prnReason: 'Right knee aching on the stairs', painScale: before };
  const { id, day } = await agency.add(
    'medAdmins',
    doseRecord({ order, timezone: TIMEZONE }, { status: 'given', givenAt: at, ...need }),
    { author, at },
  );
  const text = 'It helped. She walked to the kitchen without wincing.';

  await agency.add('addenda', { clientId, day, medAdminId: id, text, painScale: after }, { author, at: at + HOUR });
}

/** Records every dose except those due now and the last dose of one antibiotic. */
export async function addDoses(demo, shifts) {
  const { agency, now, today } = demo;
  const [orders, holds] = await Promise.all([agency.all('medOrders'), agency.all('holds')]);
  const slots = chartSlots({
    orders,
    holds,
    entries: [],
    omissions: [],
    from: addDays(today, -demo.days),
    to: today,
    timezone: TIMEZONE,
  });
  const past = slots.filter(({ scheduledAt, hold }) => !hold && scheduledAt <= now - DOSE_WINDOW * 0.75);
  const overdue = past.findLast(({ orderId }) => orderId === 'cephalexin');

  for (const slot of past) {
    const shift = shifts.findLast(
      ({ residents, inAt }) => residents.includes(slot.clientId) && inAt <= slot.scheduledAt,
    );

    if (slot !== overdue) await recordSlot(demo, slot, shift.author);
  }

  const painkiller = orders.find(({ id }) => id === 'acetaminophen');

  for (const shift of shifts)
    if (shift.clientId === 'eleanor' && KNEE_PAIN[shift.daysAgo]) await easeKneePain(demo, painkiller, shift);
}
