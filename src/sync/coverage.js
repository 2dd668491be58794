import mapValues from 'lodash/mapValues.js';

import { addDays, FIRST_DAY, LAST_DAY } from '#domain/calendar/days.js';
import { entities } from '#domain/records/registry.js';

import { isAgencyWide, isByClient } from './streams.js';

/*
 * Coverage says which days are whole on the phone: { [kind]: { [holder]: [[from, to], …] } }. A kind is an entity, or its
 * current records. A holder is a client's id, a worker's id after "@", or the whole agency.
 */
export const AGENCY = '*';

const kindOf = (entity, current) => (current ? `${entity}.current` : entity);

const without = (ranges, covered = []) =>
  covered.reduce(
    (left, [start, end]) =>
      left.flatMap(([from, to]) => {
        if (end < from || start > to) return [[from, to]];

        return [from < start && [from, addDays(start, -1)], to > end && [addDays(end, 1), to]].filter(Boolean);
      }),
    ranges,
  );

function holdersOf(entity, query, scope, userId) {
  const { ownField, current } = entities[entity];
  const byClient = isByClient(entity, scope);

  if (ownField && query.userId && (scope.supervisor || query.userId === userId)) return [`@${query.userId}`];
  if (byClient && query.clientId) return [query.clientId];
  if (query.followed || (query.current && current === 'latest')) return byClient ? scope.clientIds : [];
  if (isAgencyWide(entity, scope)) return [AGENCY];

  return [...(byClient ? scope.clientIds : []), ...(ownField ? [`@${userId}`] : [])];
}

// What is missing before a query's answer is whole: [{ entity, current, holder, from, to }].
export function gapsOf({ scope, coverage }, userId, entity, query) {
  // Only a whole agency's live records are worth fetching apart from the rest.
  const comesWhole = entities[entity].current === 'live' && (query.clientId || !isAgencyWide(entity, scope));
  const current = Boolean(query.current) && !comesWhole;
  const dated = entities[entity].period && !current;
  const covered = coverage[kindOf(entity, current)] ?? {};
  const asked = [(dated && query.from) || FIRST_DAY, (dated && query.to) || LAST_DAY];
  const open = without([asked], covered[AGENCY]);

  // A period that ends before it begins could never count as downloaded.
  if (open.length === 0 || asked[0] > asked[1]) return [];

  return holdersOf(entity, query, scope, userId).flatMap((holder) =>
    without(open, covered[holder]).map(([from, to]) => ({ entity, current, holder, from, to })),
  );
}

export function withCovered(coverage, { entity, current, holders, from, to }) {
  const kind = kindOf(entity, current);
  const always = [[FIRST_DAY, LAST_DAY]];
  // Taking away what is still missing leaves the covered days joined up and in order.
  const extended = (ranges = []) => without(always, without(always, [...ranges, [from, to]]));

  return {
    ...coverage,
    [kind]: {
      ...coverage[kind],
      ...Object.fromEntries(holders.map((holder) => [holder, extended(coverage[kind]?.[holder])])),
    },
  };
}

// Gives up these days for all but `holders`, for whom those that were whole stay so.
export function narrowedTo(coverage, { entity, holders, from, to }) {
  const whole = coverage[entity]?.[AGENCY] ?? [];
  const left = mapValues(coverage[entity], (ranges, holder) =>
    holders.includes(holder) ? ranges : without(ranges, [[from, to]]),
  );

  return without(whole, left[AGENCY]).reduce(
    (next, range) => withCovered(next, { entity, holders, from: range[0], to: range[1] }),
    { ...coverage, [entity]: left },
  );
}
