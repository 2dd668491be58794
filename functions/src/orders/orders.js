import { mattersUntil } from '../../../domain/clients/ends-with-client.js';
import { changeCameAfterDose, doseTimesOf, versionsOnArrival } from '../../../domain/orders/order-arrival.js';
import { asStated, onlyAppends } from '../../../domain/orders/order-versions.js';
import { drugFields, orderFlags } from '../drugs/drug-checks.js';
import { storeSameDrug } from '../drugs/same-drug.js';
import { closeExplainedAlerts, sweepAhead } from '../medications/missed-doses.js';
import { reflagDosesSince } from '../medications/reflag-doses.js';
import { raiseOldestFormat } from './oldest-format.js';

export const orderRules = {
  gather: (unit, { clientId }) => unit.get('clients', clientId),

  refusal: (unit, { before, after }) => !onlyAppends(before?.versions, after.versions) && 'notAllowed',

  waitingFlags: ({ versions, archived }) => (versions?.at(-1)?.stopped || archived ? ['stopWaiting'] : []),

  stamp(order, client, { before, now, agency, clockErrorMs }) {
    const versions = versionsOnArrival(order, before, { now, clockErrorMs, timezone: agency.timezone });

    return {
      versions,
      doseTimes: doseTimesOf(order.versions),
      mattersUntil: mattersUntil('medOrders', { versions }, client),
      ...drugFields(order, client, order.updatedAt, { now }),
    };
  },

  flags: (order, client, unit) => [
    ...orderFlags(order, client, unit),
    ...(changeCameAfterDose(order, unit.agency.timezone) ? ['changeAfterDose'] : []),
  ],

  async after(unit, order, { before, annotate }) {
    const added = before ? asStated(order).versions.slice(before.versions.length) : [];
    const since = Math.min(...added.map(({ effectiveFrom }) => effectiveFrom));

    await raiseOldestFormat(unit, order);
    if (order.versions.length > 0) await storeSameDrug(unit, order.clientId, annotate);
    if (order.archived && before && !before.archived) await sweepAhead(unit, order.clientId);

    if (added.length > 0) {
      await closeExplainedAlerts(unit, order.clientId, since);
      await reflagDosesSince(unit, { clientId: order.clientId, orderId: order.id, since, annotate });
    }
  },
};
