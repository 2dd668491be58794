// The timesheets for any split of a period add up to the hours on the worker's phone, and those count each minute once.
import sortBy from 'lodash/sortBy.js';

import { addDays, dayOf, daysBetween } from '#domain/calendar/days.js';
import { paidBetween, paidDays, payDaysFor } from '#domain/pay/paid-time.js';
import { visitLength, visitSpan } from '#domain/visits/visit-span.js';

import { timesheetHours } from '../rig/hours.js';

function splitAtRandom(random, { from, to }) {
  const end = addDays(from, random.between(0, daysBetween(from, to)));

  return [{ from, to: end }, ...(end < to ? splitAtRandom(random, { from: addDays(end, 1), to }) : [])];
}

// The time that lies in any of her visits and entries, worked out without the pay rules and without regard to residents.
function timeAtWork({ visits, entries }) {
  const spans = [
    ...visits.filter((visit) => visitLength(visit) > 0).map(visitSpan),
    ...entries.filter(({ voided }) => !voided).map(({ startAt, endAt }) => ({ start: startAt, end: endAt })),
  ];
  let [total, reached] = [0, 0];

  for (const { start, end } of sortBy(spans, 'start')) {
    total += Math.max(0, end - Math.max(start, reached));
    reached = Math.max(reached, end);
  }

  return total;
}

export async function checkHours(world, device) {
  const { agency, start } = world.server;
  const { userId } = device;
  const period = { from: addDays(dayOf(start, agency.timezone), -2), to: addDays(world.today(), 2) };
  const isHers = (entity) => (record) => entity === 'users' || record.userId === userId;
  const herAlone = { ...world, all: async (entity) => (await world.all(entity)).filter(isHers(entity)) };
  const query = { userId, ...payDaysFor(period) };
  const records = { visits: await device.read('visits', query), entries: await device.read('timeEntries', query) };
  const shown = paidBetween(paidDays(records, agency.timezone), period).ms;
  const worked = timeAtWork(records);
  let paid = 0;

  for (const part of splitAtRandom(world.random, period)) paid += await timesheetHours(herAlone, part);
  if (shown > 0) world.count('checked: hours');

  return paid === shown && paid === worked
    ? []
    : [`HOURS DIFFER: ${userId} worked ${worked} ms, is shown ${shown} and is paid ${paid}`];
}
