import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';

import { DAY, dayOf, timeOf, weekdayOf } from './days.js';
import { visitSpan } from './visit-span.js';

// A choice is { clientId, programId, locationId, serviceCode }. A roster holds clients, programs and locations as Maps.
export const CHOICE_FIELDS = ['clientId', 'programId', 'locationId', 'serviceCode'];

export const HABIT_DAYS = 28;

const inUse = (record) => Boolean(record) && !record.archived && !record.deleted;

// Keeps what is still possible of a choice and fills in whatever has one option. `missing` is the first field left to choose.
export function settleChoice(wanted, roster) {
  const keep = (options, value) => (options.length === 1 ? options[0] : (options.find((one) => one === value) ?? null));
  const keepRecord = (records, id) =>
    keep(
      records,
      records.find((record) => record.id === id),
    );
  const clients = [...roster.clients.values()].filter(inUse);
  const client = keepRecord(clients, wanted.clientId);
  const programs = (client?.programIds ?? []).map((id) => roster.programs.get(id)).filter(inUse);
  const locations = [...roster.locations.values()].filter((place) => place.clientId === client?.id && inUse(place));
  const program = keepRecord(programs, wanted.programId);
  const serviceCodes = program?.serviceCodes ?? [];
  const choice = {
    clientId: client?.id ?? null,
    programId: program?.id ?? null,
    locationId: keepRecord(locations, wanted.locationId)?.id ?? null,
    serviceCode: keep(serviceCodes, wanted.serviceCode),
  };
  // A program that has no service codes must not keep anyone from working.
  const missing = CHOICE_FIELDS.find((field) => !choice[field] && (field !== 'serviceCode' || serviceCodes.length > 0));

  return { choice, missing: missing ?? null, options: { clients, programs, locations, serviceCodes } };
}

function hourOfDay(at, timezone) {
  const [hours, minutes] = timeOf(at, timezone).split(':').map(Number);

  return hours + minutes / 60;
}

// How much a past visit says about the present: most when it began at this hour, on this weekday, not long ago.
function likeness(visit, now, timezone) {
  const { start } = visitSpan(visit);
  const today = dayOf(now, timezone);
  const apart = Math.abs(hourOfDay(start, timezone) - hourOfDay(now, timezone));
  const byHour = 1 / (1 + Math.min(apart, 24 - apart) ** 2);
  const byWeekday = weekdayOf(visit.day) === weekdayOf(today) ? 10 : 1;

  // A visit already made today is seldom the next one.
  return byHour * (visit.day === today ? 0.01 : byWeekday) * 0.5 ** ((now - start) / (14 * DAY));
}

// The choice that a worker most likely wants now, from her own recent visits, or null.
export function likelyVisit(visits, roster, { now, timezone }) {
  const habits = Object.values(groupBy(visits, (visit) => CHOICE_FIELDS.map((field) => visit[field] ?? '')));

  for (const habit of sortBy(habits, (alike) => -sumBy(alike, (visit) => likeness(visit, now, timezone)))) {
    const last = maxBy(habit, 'createdAt');
    const { choice, missing } = settleChoice(last, roster);

    if (!missing && choice.clientId === last.clientId) return choice;
  }

  return null;
}
