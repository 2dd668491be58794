import { care } from '../records/rows.js';
import { supplyEntrySchema } from './schemas.js';

export const supplyEntities = {
  supplyEntries: {
    ...care,
    schema: supplyEntrySchema,
    sinceFormat: 2,
    datedBy: ['at'],
    happenedAt: 'at',
    parents: { orderId: 'medOrders' },
    edits: 'kept',
    history: true,
    period: 'week',
    splitBy: 'client',
    describe: ({ orderId, drugName, at }) => ({ orderId, what: drugName, at }),
  },
};
