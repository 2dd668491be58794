import mapValues from 'lodash/mapValues.js';

import { addDays, FIRST_DAY, LAST_DAY } from '#domain/calendar/days.js';
import { entities } from '#domain/records/registry.js';

import { isAgencyWide, isByClient } from './streams.js';

/**
 * Which days the phone has downloaded whole: { [entity]: { [party]: [[from, to], …] } }. A party says whose records they
 * are: a client's id, a worker's id after "@", or AGENCY, whose days count for everyone. An entity's current records are
 * listed apart, under "{entity}.current". They and undated records are covered from FIRST_DAY to LAST_DAY, or not at all.
 *
 * @typedef {Record<string, Record<string, [string, string][]>>} Coverage
 */

/**
 * @typedef {object} Gap Days that a query needs and the phone has not downloaded.
 * @property {string} entity
 * @property {boolean} current Whether only the current records are needed.
 * @property {string} party
 * @property {string} from
 * @property {string} to
 */

export const AGENCY = '*';
export const workerParty = (userId) => `@${userId}`;
export const userIdOfParty = (party) => (party.startsWith('@') ? party.slice(1) : null);
export const isClientParty = (party) => party !== AGENCY && !userIdOfParty(party);

const coverageKey = (entity, current) => (current ? `${entity}.current` : entity);

// The days of `ranges` that are in none of `removed`.
const subtract = (ranges, removed = []) =>
  removed.reduce(
    (left, [start, end]) =>
      left.flatMap(([from, to]) => {
        if (end < from || start > to) return [[from, to]];

        return [from < start && [from, addDays(start, -1)], to > end && [addDays(end, 1), to]].filter(Boolean);
      }),
    ranges,
  );

// The parties whose records together answer a query. A query with `followed` is for the clients that the phone follows.
function partiesOf(entity, query, scope, userId) {
  const { ownField, current } = entities[entity];
  const byClient = isByClient(entity, scope);
  const forLatest = query.current && current === 'latest';
  const forWorker = ownField && query.userId && (scope.supervisor || query.userId === userId);

  if (forWorker && !forLatest) return [workerParty(query.userId)];
  if (byClient && query.clientId) return [query.clientId];
  if (query.followed || forLatest) return byClient ? scope.clientIds : [];
  if (isAgencyWide(entity, scope)) return [AGENCY];

  return [...(byClient ? scope.clientIds : []), ...(ownField ? [workerParty(userId)] : [])];
}

/** @returns {Gap[]} What must be downloaded before the query's answer is whole. */
export function gapsOf({ scope, coverage }, userId, entity, query) {
  // Live records are fetched apart from the ended ones only for a whole agency. A few clients' records all come together.
  const comesWhole = entities[entity].current === 'live' && (query.clientId || !isAgencyWide(entity, scope));
  const current = Boolean(query.current) && !comesWhole;
  const dated = entities[entity].period && !current;
  const covered = coverage[coverageKey(entity, current)] ?? {};
  const period = [(dated && query.from) || FIRST_DAY, (dated && query.to) || LAST_DAY];
  const missing = subtract([period], covered[AGENCY]);

  // A period that ends before it begins has no days. As a gap it could never be filled, and would be fetched for ever.
  if (missing.length === 0 || period[0] > period[1]) return [];

  return partiesOf(entity, query, scope, userId).flatMap((party) =>
    subtract(missing, covered[party]).map(([from, to]) => ({ entity, current, party, from, to })),
  );
}

/** The coverage once a job has been downloaded. */
export function withCovered(coverage, { entity, current, parties, from, to }) {
  const key = coverageKey(entity, current);
  const allDays = [[FIRST_DAY, LAST_DAY]];
  // All days, less those that are still missing, are the covered ranges joined up and in order.
  const extended = (ranges = []) => subtract(allDays, subtract(allDays, [...ranges, [from, to]]));

  return {
    ...coverage,
    [key]: {
      ...coverage[key],
      ...Object.fromEntries(parties.map((party) => [party, extended(coverage[key]?.[party])])),
    },
  };
}

/** The coverage once a period's records are removed for everyone but `parties`, who also keep the days that the agency had. */
export function narrowedTo(coverage, { entity, parties, from, to }) {
  const agencyRanges = coverage[entity]?.[AGENCY] ?? [];
  const left = mapValues(coverage[entity], (ranges, party) =>
    parties.includes(party) ? ranges : subtract(ranges, [[from, to]]),
  );

  return subtract(agencyRanges, left[AGENCY]).reduce(
    (next, range) => withCovered(next, { entity, parties, from: range[0], to: range[1] }),
    { ...coverage, [entity]: left },
  );
}
