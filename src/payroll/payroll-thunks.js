import { changedSinceClose } from '#domain/payroll/late-changes.js';
import { officeCaller } from '#src/reports/office-caller.js';
import { findOnServer, keepAgency } from '#src/store/server-requests.js';

export const PERIODS_PAGE_SIZE = 30;

const call = officeCaller({
  crossed: 'payroll:refusal.crossed',
  figuresChanged: 'payroll:refusal.figuresChanged',
  notEnded: 'payroll:refusal.notEnded',
  noAdpCode: 'payroll:refusal.noAdpCode',
});

const changePeriods = (name, data) => async (dispatch) => dispatch(keepAgency(await dispatch(call(name, data))));

/** Gives a PeriodView (functions/src/payroll/view-period.js). */
export const viewPayPeriod = (from) => call('viewPayPeriod', { from });

export const closePayPeriod = ({ period, fingerprint }) =>
  changePeriods('closePayPeriod', { from: period.from, fingerprint });

export const reopenPayPeriod = ({ id, exportedAt = null }, reason) =>
  changePeriods('reopenPayPeriod', { id, reason, seenExportAt: exportedAt });

export const exportPayroll = ({ id }, layout) => call('exportPayroll', { id, layout });

/** The query for one page of closed periods, newest first, that follows the period `last`. */
export const closedPeriodsQuery = (last) => ({
  collection: 'payPeriods',
  where: [['deleted', '==', false]],
  orderBy: 'from',
  descending: true,
  after: last && [last.from, last.id],
  limit: PERIODS_PAGE_SIZE,
});

export const readClosedPeriods = (filter, last) => findOnServer(closedPeriodsQuery(last));

/** A worker's visits and time entries, of any age, that were written since the agency's last close. */
export const findOwnChanges = (userId, agency) => async (dispatch) => {
  const where = [['userId', '==', userId], changedSinceClose(agency)];
  const found = ['visits', 'timeEntries'].map((collection) =>
    dispatch(findOnServer({ collection, where, orderBy: 'receivedAt' })),
  );

  return (await Promise.all(found)).flat();
};
