import unionBy from 'lodash/unionBy.js';
import zipObject from 'lodash/zipObject.js';

import { daysBetween } from '../../../domain/calendar/days.js';
import { reports } from '../../../domain/reports/reports.js';
import { reportError } from './report-error.js';

const WITHOUT_CLIENT = ['users', 'programs'];

/**
 * A report's reader of Firestore. It reads only the request's client, if the request names one, and enforces the
 * report's limits.
 */
export function openSource(db, agency, { report, from, to, clientId }) {
  const { maxDays, maxRecords } = reports[report];
  const limitOf = (query) => query.maxRecords ?? maxRecords;
  const collection = (entity) => db.collection('agencies').doc(agency.id).collection(entity);

  if (daysBetween(from, to) >= maxDays) throw reportError('periodTooLong', { days: maxDays });

  function toQuery({ entity, days, match, fields, ofAllClients }, among) {
    let query = collection(entity);

    if (among) query = query.where(among[0], 'in', among[1]);
    else if (clientId && !ofAllClients && !WITHOUT_CLIENT.includes(entity))
      query = query.where('clientId', '==', clientId);
    if (days && !among) query = query.where('day', '>=', days.from).where('day', '<=', days.to);
    for (const [field, value] of Object.entries(match ?? {})) query = query.where(field, '==', value);

    return fields ? query.select(...fields) : query;
  }

  async function answer(transaction, query) {
    const parts = [toQuery(query), ...(query.also ?? []).map((among) => toQuery(query, among))];
    const lists = await Promise.all(parts.map(async (part) => (await transaction.get(part)).docs));

    return unionBy(...lists, 'id').map((doc) => doc.data());
  }

  // Counting reads only an index, so a period that is too full is refused before any record is fetched.
  async function checkCount(queries) {
    const counts = await Promise.all(
      queries.map((query) =>
        toQuery(query)
          .limit(limitOf(query) + 1)
          .count()
          .get(),
      ),
    );

    const tooFull = queries.find((query, index) => counts[index].data().count > limitOf(query));

    if (tooFull) throw reportError('tooManyRecords', { records: limitOf(tooFull) });
  }

  return {
    get: async (entity, id) => (await collection(entity).doc(id).get()).data(),

    /*
     * Answers named queries, each { entity, days?, match?, fields?, maxRecords?, ofAllClients?, also? }. Each [field, values] of `also` adds the
     * records that have one of those values, whatever their client and day. All see the same moment, or a request approved in
     * mid-report could be neither counted nor listed. A read-only transaction locks nothing.
     */
    async read(named) {
      const queries = Object.values(named);

      await checkCount(queries.filter(({ days }) => days));

      const answers = await db.runTransaction(
        (transaction) => Promise.all(queries.map((query) => answer(transaction, query))),
        { readOnly: true },
      );

      return zipObject(Object.keys(named), answers);
    },
  };
}

/** The records whose day is in a period, without those that were removed. */
export const recordsInPeriod = (records, { from, to }) =>
  records.filter(({ day, deleted }) => !deleted && day >= from && day <= to);
