import mapValues from 'lodash/mapValues.js';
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

  function toQuery({ entity, days, match, fields }) {
    let query = collection(entity);

    if (clientId && !WITHOUT_CLIENT.includes(entity)) query = query.where('clientId', '==', clientId);
    if (days) query = query.where('day', '>=', days.from).where('day', '<=', days.to);
    for (const [field, value] of Object.entries(match ?? {})) query = query.where(field, '==', value);

    return fields ? query.select(...fields) : query;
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
     * Answers named queries, each { entity, days?, match?, fields?, maxRecords? }. All see the same moment, or a request approved
     * in mid-report could be neither counted nor listed. A read-only transaction locks nothing.
     */
    async read(named) {
      const queries = Object.values(named);

      await checkCount(queries.filter(({ days }) => days));

      const answers = await db.runTransaction(
        (transaction) => Promise.all(queries.map((query) => transaction.get(toQuery(query)))),
        { readOnly: true },
      );

      return mapValues(zipObject(Object.keys(named), answers), ({ docs }) => docs.map((doc) => doc.data()));
    },
  };
}

/** The records whose day is in a period, without those that were removed. */
export const recordsInPeriod = (records, { from, to }) =>
  records.filter(({ day, deleted }) => !deleted && day >= from && day <= to);
