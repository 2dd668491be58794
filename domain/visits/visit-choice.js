import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';

import { DAY, dayOf, timeOf, weekdayOf } from '../calendar/days.js';
import { visitSpan } from './visit-span.js';

// A choice is { clientId, programId, locationId, serviceCode }. A roster has `clients`, `programs` and `locations` as
// Maps by id.
export const CHOICE_FIELDS = ['clientId', 'programId', 'locationId', 'serviceCode'];

export const HABIT_DAYS = 28;

const inUse = (record) => Boolean(record) && !record.archived && !record.deleted;

/**
 * Keeps the fields of a `wanted` choice that the roster still allows, and fills in each field that has only one option.
 * In the result, `missing` is the first field that is left to choose.
 */
export function completeChoice(wanted, roster) {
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

function hoursApart(one, other, timezone) {
  const apart = Math.abs(hourOfDay(one, timezone) - hourOfDay(other, timezone));

  return Math.min(apart, 24 - apart);
}

// How strongly past visits with the same choice suggest that choice now. A visit scores most if it was recent and began
// at this hour on this weekday. It scores almost nothing if the worker has already made that hour's visit today.
function habitScore(alike, now, timezone) {
  const today = dayOf(now, timezone);
  const madeToday = alike.filter(({ day }) => day === today).map((visit) => visitSpan(visit).start);

  return sumBy(alike, (visit) => {
    const { start } = visitSpan(visit);
    const made = madeToday.some((at) => hoursApart(at, start, timezone) < 2);
    const byWeekday = weekdayOf(visit.day) === weekdayOf(today) ? 10 : 1;
    const byHour = 1 / (1 + hoursApart(start, now, timezone) ** 2);

    return (made ? 0.001 : byWeekday) * byHour * 0.5 ** ((now - start) / (14 * DAY));
  });
}

// The choice that a worker most likely wants now, from her own recent visits, or null.
export function likelyVisit(visits, roster, { now, timezone }) {
  const habits = Object.values(groupBy(visits, (visit) => CHOICE_FIELDS.map((field) => visit[field] ?? '')));

  for (const [visit] of sortBy(habits, (alike) => -habitScore(alike, now, timezone))) {
    const { choice, missing } = completeChoice(visit, roster);

    if (!missing && choice.clientId === visit.clientId) return choice;
  }

  return null;
}
