import { care } from '../records/rows.js';
import { administrationSchema, omissionSchema } from './schemas.js';

export const medicationEntities = {
  medAdmins: {
    ...care,
    schema: administrationSchema,
    datedBy: ['scheduledAt', 'givenAt'],
    // The client has had the dose whatever the supervisor decides, so colleagues must see it on its slot.
    shownBeforeApproval: true,
    edits: 'kept',
    history: true,
    parents: { orderId: 'medOrders' },
    agencyDays: 2,
    current: 'latest',
  },
  omissions: {
    ...care,
    schema: omissionSchema,
    datedBy: ['scheduledAt'],
    edits: 'kept',
    history: true,
    parents: { orderId: 'medOrders' },
    period: 'week',
    agencyDays: 2,
  },
};
