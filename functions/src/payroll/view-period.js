import { HttpsError } from 'firebase-functions/https';
import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';

import { workerIdOf } from '../../../domain/team/identity.js';
import { foldName } from '../../../domain/typing/fold-text.js';
import { splitName } from '../import/roster/full-name.js';
import { workOutOpenPeriod } from './open-period.js';
import { findAll, statementsQuery } from './read-pay.js';

/**
 * @typedef {object} PeriodView A pay period as a supervisor sees it.
 * @property {object} period Its `from` and `to`. A closed one is its document in `payPeriods`, with `closedAt`.
 * @property {object[]} workers Statements in order of name, each with its worker's present `name`, `workerId`,
 *   `employeeNo` and `active`. `nameParts` has her `firstName` and `lastName`, unless it is unclear where the name divides.
 * @property {import('./unresolved.js').Unresolved[]} unresolved None once it is closed.
 * @property {string} [fingerprint] Names an open period's figures, for closing it.
 */

export const payrollError = (reason) => new HttpsError('failed-precondition', 'Payroll refused this.', { reason });

function named(statements, users) {
  const byId = keyBy(users, 'id');
  const workers = statements.map(({ userId, weeks, adjustments }) => {
    const user = byId[userId] ?? { id: userId, displayName: userId, active: false };
    const { displayName: name, employeeNo = null, active } = user;
    const nameParts = splitName(name, { firstNameFirst: true }) ?? null;

    return { id: userId, name, nameParts, workerId: workerIdOf(user), employeeNo, active, weeks, adjustments };
  });

  return sortBy(workers, ({ name }) => foldName(name), 'id');
}

/** @returns {Promise<PeriodView>} */
export async function viewClosedPeriod(context, period) {
  const { statements, users } = await findAll(context, {
    statements: statementsQuery(period.id),
    users: { collection: 'users', fields: ['id', 'displayName', 'fhirUser', 'workerId', 'employeeNo', 'active'] },
  });

  return { period, workers: named(statements, users), unresolved: [] };
}

/** @returns {Promise<PeriodView>} The closed period that begins on `from`, or else the open one. */
export async function viewPeriod(context, { from }) {
  const { database, agency } = context;

  if (!agency.payroll) throw payrollError('notSetUp');

  const stored = await database.find(agency.id, { collection: 'payPeriods', where: [['from', '==', from]] });
  const closed = stored.find(({ deleted }) => !deleted);

  if (closed) return viewClosedPeriod(context, closed);

  const { statements, users, ...open } = await workOutOpenPeriod(context);

  return { ...open, workers: named(statements, users) };
}
