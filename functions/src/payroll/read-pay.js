import mapValues from 'lodash/mapValues.js';
import zipObject from 'lodash/zipObject.js';

import { payQueries } from '../pay/pay-queries.js';

// Whether a trip lies between two visits depends on whose they are and where.
const TRIP_FIELDS = ['day', 'clientId', 'place', 'inLat', 'inLng'];

/** Answers queries by name. */
export async function findAll({ database, agency }, named) {
  const answers = await Promise.all(Object.values(named).map((query) => database.find(agency.id, query)));

  return zipObject(Object.keys(named), answers);
}

/** The timesheet's `payQueries` as the database takes them, for everybody or for one worker. */
export const payrollQueries = (period, userId) =>
  mapValues(payQueries(period), ({ entity, days, match, fields }) => ({
    collection: entity,
    fields: fields && [...fields, ...({ visits: TRIP_FIELDS, users: ['active'] }[entity] ?? [])],
    where: [
      ...Object.entries({ ...match, ...(userId && { userId }) }).map(([field, value]) => [field, '==', value]),
      ...(days
        ? [
            ['day', '>=', days.from],
            ['day', '<=', days.to],
          ]
        : []),
    ],
  }));

export const statementsQuery = (periodId) => ({ collection: 'payStatements', where: [['periodId', '==', periodId]] });
