import { versionsOnArrival } from '../../../domain/order-arrival.js';
import { asStated } from '../../../domain/order-versions.js';
import { reflagDosesSince } from './dose-records.js';

export const orderRules = {
  stamp: (order, gathered, { before, now, agency }) => ({
    versions: versionsOnArrival(order, before, { now, timezone: agency.timezone }),
  }),

  async after(unit, order, { before, annotate }) {
    const added = before ? asStated(order).versions.slice(before.versions.length) : [];
    const since = Math.min(...added.map(({ effectiveFrom }) => effectiveFrom));

    if (added.length > 0)
      await reflagDosesSince(unit, { clientId: order.clientId, orderId: order.id, since, annotate });
  },
};
