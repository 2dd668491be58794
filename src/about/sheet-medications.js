import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';

import { dayOf } from '#domain/calendar/days.js';
import { drugLabel } from '#domain/drugs/drug-label.js';
import { waitingStop } from '#domain/handover/waiting-reports.js';
import { wasGiven } from '#domain/medications/slot-status.js';
import { holdAt, holdPeriods } from '#domain/orders/holds.js';
import { instructionsOf } from '#domain/orders/instructions.js';
import { orderState, versionAt } from '#domain/orders/order-versions.js';
import { amountLabel, doseLabel, holdLabel } from '#src/medications/dose-words.js';
import { scheduleWords } from '#src/orders/schedule-words.js';

// An imported draft is listed too, because the client may be taking it although nobody has set it up.
const LISTED_STATES = ['active', 'upcoming', 'draft'];

/** The hospital sheet's current medications, in words: `{ id, drug, directions, warnings, lastDose }`. */
export function sheetMedications({ client, orders, holds, entries, complete, now, timezone }, t, format) {
  // Being away, as in a hospital, pauses the agency's doses. It is no instruction to withhold a drug.
  const periods = holdPeriods(holds).filter(({ kind }) => kind !== 'away');
  const stateOf = (order) => orderState(order, now, timezone);

  function lastDoseOf({ id }) {
    const last = maxBy(
      entries.filter((entry) => entry.orderId === id && wasGiven(entry)),
      'givenAt',
    );

    if (!last) return complete ? t('about:sheet.noDose') : t('common:download.missingTitle');

    return `${format.dateTime(last.givenAt)} (${amountLabel(format, last.doseGiven, last.unit)})`;
  }

  function describe(order) {
    const version = versionAt(order, now);

    if (!version) {
      const directions = [order.source.dosageText].filter(Boolean);

      return { drug: drugLabel(order.source), directions, warnings: [t('about:sheet.unconfirmed')], lastDose: null };
    }

    const hold = holdAt(periods, { clientId: client.id, orderId: order.id }, now);

    return {
      drug: drugLabel(version),
      directions: [
        `${doseLabel(format, version)}. ${scheduleWords(t, format, version, dayOf(now, timezone))}`,
        instructionsOf(version),
        version.purpose && t('medications:facts.purpose', { purpose: version.purpose }),
      ].filter(Boolean),
      warnings: [hold && holdLabel(t, hold), waitingStop(client, order, now) && t('about:sheet.stopWaiting')].filter(
        Boolean,
      ),
      lastDose: lastDoseOf(order),
    };
  }

  const listed = orders.filter((order) => !order.archived && LISTED_STATES.includes(stateOf(order)));

  return sortBy(listed, [
    (order) => LISTED_STATES.indexOf(stateOf(order)),
    (order) => Boolean(versionAt(order, now)?.prn),
    (order) => (versionAt(order, now) ?? order.source).drugName.toLowerCase(),
  ]).map((order) => ({ id: order.id, ...describe(order) }));
}
