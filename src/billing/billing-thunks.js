import { officeCaller } from '#src/reports/office-caller.js';
import { findOnServer } from '#src/store/server-requests.js';

export const BILLING_PAGE_SIZE = 20;

const call = officeCaller({
  crossed: 'billing:refusal.crossed',
  notOver: 'billing:refusal.notOver',
  nothing: 'billing:refusal.nothing',
  tooMany: 'billing:refusal.tooMany',
  settled: 'billing:refusal.settled',
});

/** Gives a BillingView (functions/src/billing/view-billing.js), or with `onlyTotals` its `totals` of the last few minutes. */
export const viewDailyAudit = (onlyTotals) => call('viewDailyAudit', { onlyTotals });

export const settleFinding = ({ visitId, clientId, problems, settledAt }, outcome, reason) =>
  call('settleFinding', { visitId, clientId, problems, settledAt, outcome, reason });

export const undoSettlement = ({ visitId, clientId, at }, reason) =>
  settleFinding({ visitId, clientId, problems: [], settledAt: at }, null, reason);

export const makeBillingFile = (kind, to, { lastFileNo }) => call('makeBillingFile', { kind, to, lastFileNo });

export const remakeBillingFile = ({ fileNo }) => call('remakeBillingFile', { fileNo });

export const listHeldLines = () => call('listHeldLines', {});

export const billingFilesQuery = (last) => ({
  collection: 'billingFiles',
  orderBy: 'fileNo',
  descending: true,
  after: last && [last.fileNo, last.id],
  limit: BILLING_PAGE_SIZE,
});

export const readBillingFiles = (filter, last) => findOnServer(billingFilesQuery(last));

export const settlementsQuery = (last) => ({
  collection: 'billingSettlements',
  where: [['at', '>=', 0]],
  orderBy: 'at',
  descending: true,
  after: last && [last.at, last.id],
  limit: BILLING_PAGE_SIZE,
});

export const readSettlements = (filter, last) => findOnServer(settlementsQuery(last));
