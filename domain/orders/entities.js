import { carePlan } from '../records/rows.js';
import { mergeOrders } from './order-arrival.js';
import { orderMattersUntil } from './order-spans.js';
import { holdSchema, orderSchema } from './schemas.js';

export const orderEntities = {
  medOrders: {
    ...carePlan,
    schema: orderSchema,
    edits: 'kept',
    merge: mergeOrders,
    endsAt: ({ versions }) => orderMattersUntil(versions),
    describe: ({ versions, source }) => ({ what: (versions?.at(-1) ?? source)?.drugName }),
  },
  holds: {
    ...carePlan,
    schema: holdSchema,
    writer: 'author',
    edits: 'kept',
    history: true,
    // It has no `happenedAt`, since a hold may be planned ahead.
    datedBy: ['createdAt'],
    // A hold stops doses on colleagues' rounds, so a former assignee's must not take effect unchecked.
    assigneesOnly: true,
    parents: { orderId: 'medOrders', endsHoldId: 'holds' },
    describe: ({ orderId, startAt }) => ({ orderId, at: startAt }),
  },
};
