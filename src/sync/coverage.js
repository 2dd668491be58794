import isEmpty from 'lodash/isEmpty.js';
import mapValues from 'lodash/mapValues.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import omitBy from 'lodash/omitBy.js';

import { addDays, FIRST_DAY, LAST_DAY } from '#domain/calendar/days.js';
import { isAlwaysAgencyWide } from '#domain/records/phone-scope.js';
import { entities } from '#domain/records/registry.js';

import { AGENCY, namedClientsOf, partiesOf } from './parties.js';

/**
 * Which days the phone has downloaded whole: { [entity]: { [party]: [[from, to], …] } }. The agency's days count for
 * every party. An entity's current records are listed apart, under "{entity}.current". They and undated records are covered
 * from FIRST_DAY to LAST_DAY, or not at all.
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

const ALL_DAYS = [[FIRST_DAY, LAST_DAY]];

// All days, less those that are missing, are the ranges joined up and in order.
const joined = (ranges) => subtract(ALL_DAYS, subtract(ALL_DAYS, ranges));

/** The shortest period that includes both. The first may be undefined. */
export const spanning = (one, other) => (one ? [min([one[0], other[0]]), max([one[1], other[1]])] : other);

/** @returns {Gap[]} What must be downloaded before the query's answer is whole. */
export function gapsOf({ scope, coverage }, userId, entity, query) {
  // Live records are fetched apart from the ended ones only for a whole agency. A few clients' records all come together.
  const comesWhole =
    entities[entity].current === 'live' && (namedClientsOf(query) || !isAlwaysAgencyWide(entity, scope));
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
  const extended = (ranges = []) => joined([...ranges, [from, to]]);

  return {
    ...coverage,
    [key]: {
      ...coverage[key],
      ...Object.fromEntries(parties.map((party) => [party, extended(coverage[key]?.[party])])),
    },
  };
}

/**
 * The coverage without each party's days before `firstDayOf(entity, current)(party)`, which gives null for a party that keeps
 * none. The parties of `heirsOf(entity)` keep the days that they had as part of the agency. `lost` has, by entity, a period
 * that spans all the days given up.
 */
export function trimCoverage(coverage, { firstDayOf, heirsOf }) {
  const lost = {};
  const trimmed = mapValues(coverage, (covered, key) => {
    const [entity, current] = key.split('.');

    if (!entities[entity]?.period) return covered;

    const keptFrom = firstDayOf(entity, Boolean(current));
    const loses = (ranges, party) => ranges?.length > 0 && !(keptFrom(party) && keptFrom(party) <= ranges[0][0]);
    const heirs = loses(covered[AGENCY], AGENCY) ? heirsOf(entity) : [];
    const inherited = heirs.map((party) => [party, joined([...(covered[party] ?? []), ...covered[AGENCY]])]);
    const left = mapValues({ ...covered, ...Object.fromEntries(inherited) }, (ranges, party) => {
      if (!loses(ranges, party)) return ranges;

      const period = keptFrom(party) ? [ranges[0][0], addDays(keptFrom(party), -1)] : [FIRST_DAY, LAST_DAY];

      lost[entity] = spanning(lost[entity], period);

      return subtract(ranges, [period]);
    });

    return omitBy(left, isEmpty);
  });

  return { coverage: trimmed, lost };
}

/** Whether one of these parties' records of that day are downloaded. */
export const isCovered = (coverage, entity, parties, day) =>
  parties.some((party) => coverage[entity]?.[party]?.some(([from, to]) => from <= day && day <= to));
