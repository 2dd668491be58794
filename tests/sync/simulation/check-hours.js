// The timesheets for any split of a period add up to the hours on the worker's phone.
import { addDays, dayOf, daysBetween } from '#domain/calendar/days.js';

import { phoneHours, timesheetHours } from '../rig/hours.js';

function splitAtRandom(random, { from, to }) {
  const end = addDays(from, random.between(0, daysBetween(from, to)));

  return [{ from, to: end }, ...(end < to ? splitAtRandom(random, { from: addDays(end, 1), to }) : [])];
}

export async function checkHours(world, device) {
  const { agency, start } = world.server;
  const period = { from: addDays(dayOf(start, agency.timezone), -2), to: addDays(world.today(), 2) };
  const isHers = (entity) => (record) => entity === 'users' || record.userId === device.userId;
  const herAlone = { ...world, all: async (entity) => (await world.all(entity)).filter(isHers(entity)) };
  const shown = await phoneHours(device, period);
  let paid = 0;

  for (const part of splitAtRandom(world.random, period)) paid += await timesheetHours(herAlone, part);
  if (shown > 0) world.count('checked: hours');

  return paid === shown ? [] : [`HOURS DIFFER: ${device.userId} is shown ${shown} ms and paid ${paid}`];
}
