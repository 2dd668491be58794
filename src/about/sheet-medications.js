import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';

import { dayOf } from '#domain/calendar/days.js';
import { drugLabel } from '#domain/drugs/drug-label.js';
import { waitingStop } from '#domain/handover/waiting-reports.js';
import { slotsOn } from '#domain/medications/dose-slots.js';
import { wasGiven } from '#domain/medications/slot-status.js';
import { holdAt, holdPeriods } from '#domain/orders/holds.js';
import { instructionsOf } from '#domain/orders/instructions.js';
import { spansOf } from '#domain/orders/order-spans.js';
import { orderState, versionAt } from '#domain/orders/order-versions.js';
import { joinWithDots } from '#src/i18n/join-with-dots.js';
import { amountLabel, doseLabel, holdLabel, readingsAndSite } from '#src/medications/dose-words.js';
import { scheduleWords } from '#src/orders/schedule-words.js';

// An imported draft is listed too, because the client may be taking it although nobody has set it up.
const LISTED_STATES = ['active', 'upcoming', 'draft'];

/** The hospital sheet's current medications, in words: `{ id, drug, directions, warnings, lastDose }`. */
export function sheetMedications({ client, orders, holds, entries, complete, now, timezone }, t, format) {
  // Being away, as in a hospital, pauses the agency's doses. It is no instruction to withhold a drug.
  const periods = holdPeriods(holds).filter(({ kind }) => kind !== 'away');
  const stateOf = (order) => orderState(order, now, timezone);
  const today = dayOf(now, timezone);

  const dosageOf = (version) => `${doseLabel(format, version)}. ${scheduleWords(t, format, version, today)}`;

  function todaysAmounts(order, version) {
    if (!version.steps && !version.doseByWeekday) return null;

    const amounts = slotsOn({ ...version, id: order.id }, today, timezone).map((slot) =>
      t('orders:words.amountAt', {
        amount: amountLabel(format, slot.version.dose, version.unit),
        times: format.time(slot.time),
      }),
    );

    return t('about:sheet.today', {
      day: format.shortDate(today),
      amounts: amounts.join('; ') || t('orders:words.noDose'),
    });
  }

  const comingChanges = (order, current) =>
    spansOf(order)
      .filter(({ version, from }) => from > now && version !== current)
      .map(({ version, from }) =>
        version.stopped
          ? t('about:sheet.stops', { time: format.dateTime(from) })
          : t('about:sheet.changes', {
              time: format.dateTime(from),
              drug: drugLabel(version),
              dosage: [dosageOf(version), instructionsOf(version)].filter(Boolean).join(' '),
            }),
      );

  function lastDoseOf({ id }) {
    const last = maxBy(
      entries.filter((entry) => entry.orderId === id && wasGiven(entry)),
      'givenAt',
    );

    if (!last) return complete ? t('about:sheet.noDose') : t('common:download.missingTitle');

    const given = joinWithDots([amountLabel(format, last.doseGiven, last.unit), readingsAndSite(t, last)]);

    return `${format.dateTime(last.givenAt)} (${given})`;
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
        !hold && todaysAmounts(order, version),
        dosageOf(version),
        instructionsOf(version),
        version.purpose && t('medications:facts.purpose', { purpose: version.purpose }),
        ...comingChanges(order, version),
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
