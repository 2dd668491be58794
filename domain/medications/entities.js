import { DAY } from '../calendar/days.js';
import { care } from '../records/rows.js';
import { administrationSchema, omissionSchema } from './schemas.js';

/** The days that a caregiver keeps for every client: today, and the two before it that a dose's checks read. */
export const DOSE_DAYS = 3;

const describe = ({ orderId, slotId, drugName, givenAt, scheduledAt }) => ({
  orderId,
  slotId,
  what: drugName,
  at: givenAt ?? scheduledAt,
});

export const medicationEntities = {
  medAdmins: {
    ...care,
    schema: administrationSchema,
    datedBy: ['scheduledAt', 'givenAt'],
    happenedAt: 'givenAt',
    // The client has had the dose whatever the supervisor decides, so colleagues must see it on its slot.
    shownBeforeApproval: true,
    // Hiding a given dose that the server refused would show it as due again.
    shownIfRefused: ({ status }) => status === 'given',
    edits: 'kept',
    locksAfter: DAY,
    history: true,
    parents: { orderId: 'medOrders' },
    needsOldestFormat: true,
    assignedDays: DOSE_DAYS,
    agencyOnDemand: true,
    current: 'latest',
    latest: {
      per: 'orderId',
      by: 'givenAt',
      // Two, so that the last dose is still known when the newest entry is voided.
      count: 2,
      where: [
        ['status', '==', 'given'],
        ['voided', '==', false],
      ],
    },
    describe,
  },
  omissions: {
    ...care,
    schema: omissionSchema,
    datedBy: ['scheduledAt'],
    edits: 'kept',
    locksAfter: DAY,
    history: true,
    parents: { orderId: 'medOrders' },
    needsOldestFormat: true,
    period: 'week',
    assignedDays: DOSE_DAYS,
    agencyOnDemand: true,
    describe,
  },
};
