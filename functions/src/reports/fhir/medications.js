import groupBy from 'lodash/groupBy.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import pick from 'lodash/pick.js';

import { addDays } from '../../../../domain/calendar/days.js';
import { drugLabel } from '../../../../domain/drugs/drug-label.js';
import { versionRecorded } from '../../../../domain/medications/dose-record.js';
import { holdAt, holdPeriods } from '../../../../domain/orders/holds.js';
import { importWarning } from '../../../../domain/orders/imported-order.js';
import { instructionsOf } from '../../../../domain/orders/instructions.js';
import { spansOf } from '../../../../domain/orders/order-spans.js';
import { orderState } from '../../../../domain/orders/order-versions.js';
import { amountLines, amountsOf, amountVaries, withAmount } from '../../../../domain/orders/ordered-amounts.js';
import { intervalOf, isOnceOnly, runsOn } from '../../../../domain/orders/schedule-days.js';
import {
  firstDayOf,
  formatAmountLine,
  formatDose,
  formatFollowUp,
  formatOmission,
  formatSchedule,
  remarksOf,
} from '../../medications/reports/format-doses.js';
import { choiceTitle, joinNonEmpty, labelled } from '../format.js';
import { notesOf } from './bundle.js';

const RXNORM = 'http://www.nlm.nih.gov/research/umls/rxnorm';
const REFUSED = { system: 'http://snomed.info/sct', code: '406149000' };
const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
// The FHIR status of a draft, by the status that its latest import gave it.
const DRAFT_STATUSES = new Map([
  ...['on-hold', 'cancelled', 'completed', 'entered-in-error', 'stopped', 'unknown'].map((status) => [status, status]),
  ['do-not-give', 'stopped'],
]);

const drugOf = (drug) => ({
  coding: drug.rxcui ? [{ system: RXNORM, code: drug.rxcui }] : null,
  text: drugLabel(drug),
});

// Each version of an order becomes one MedicationRequest, except a stop, which only ends the request before it.
const prescriptionsOf = (order) =>
  spansOf(order).flatMap((span) => (span.version.stopped ? [] : { ...span, key: `${order.id}/${span.from}` }));

function repeatOf(version) {
  const frequency = version.times.length;

  if (version.monthDay) return { frequency, period: version.everyMonths ?? 1, periodUnit: 'mo' };
  if (isOnceOnly(version)) return { count: 1 };

  return intervalOf(version) > 1 && { frequency, period: version.everyDays, periodUnit: 'd' };
}

// R4 has no element for a day of the month, so a monthly dosage begins on the day of its first dose.
function startOf(version, timezone) {
  let day = firstDayOf(version, timezone);

  while (version.monthDay && !runsOn(pick(version, 'startDate', 'monthDay', 'everyMonths'), day)) day = addDays(day, 1);

  return day;
}

// R4 has no element for a sliding scale, so its table is in the dosage's text and it has no amount.
function doseAndRateOf({ dose, doseUpTo, slidingScale, unit }) {
  const low = { value: dose, unit };

  if (slidingScale) return null;

  return [doseUpTo ? { doseRange: { low, high: { value: doseUpTo, unit } } } : { doseQuantity: low }];
}

const dosageOf = (version, timezone) => ({
  text: `${formatDose(version)}, ${formatSchedule(version, timezone)}`,
  patientInstruction: instructionsOf(version),
  timing: {
    repeat: {
      boundsPeriod: { start: min([startOf(version, timezone), version.endDate]), end: version.endDate },
      ...(!version.prn && {
        timeOfDay: version.times.map((time) => `${time}:00`),
        dayOfWeek: version.weekdays?.map((weekday) => WEEKDAYS[weekday - 1]),
        ...repeatOf(version),
      }),
    },
  },
  asNeededBoolean: version.prn,
  route: { text: version.route },
  doseAndRate: doseAndRateOf(version),
  maxDosePerPeriod: version.maxPerDay && {
    numerator: { value: version.maxPerDay, unit: version.unit },
    denominator: { value: 24, unit: 'h', system: 'http://unitsofmeasure.org', code: 'h' },
  },
});

// A version whose amount varies has a dosage for each amount. Dosages with the same `sequence` run together. A taper
// that was changed midway leaves out the steps that were over by then, unless all were.
function dosagesOf(version, timezone) {
  if (!amountVaries(version)) return [dosageOf(version, timezone)];

  const lines = amountLines(version);
  const left = lines.filter(({ to }) => !to || to >= firstDayOf(version, timezone));

  return (left.length > 0 ? left : lines).map((line) => {
    const { dose, times, weekdays = version.weekdays, step = 1, from, to } = line;
    const dates = { startDate: max([from, version.startDate]), endDate: min([to, version.endDate]) };

    return {
      ...dosageOf({ ...version, ...dates, dose, times, weekdays }, timezone),
      sequence: step,
      text: `${formatAmountLine(line, version.unit)}, ${version.route}`,
    };
  });
}

const formatImportWarning = (order) =>
  ({
    withdrawn: `The latest import gives this order's status as "${order.source?.status}".`,
    unlisted: 'The latest import does not list this order. It may have been stopped.',
  })[importWarning(order)];

export function orderResources({ orders, holds }, { now, timezone }, { resource, link, subject, time }) {
  const periods = holdPeriods(holds).filter(({ startAt, until }) => until > startAt);
  const formatHold = ({ kind, startAt, until, reason }) =>
    joinNonEmpty(
      [
        joinNonEmpty([`${choiceTitle(kind)} from ${time(startAt)}`, until < Infinity && time(until)], ' until '),
        reason,
      ],
      ': ',
    );
  const formatAllergyReason = ({ allergy, authorName, at, reason }) =>
    `Ordered despite an allergy to ${allergy}. ${authorName}, ${time(at)}: ${reason}`;
  const request = (key, drug, fields) =>
    resource('MedicationRequest', key, {
      intent: 'order',
      // The request is "reported", because the agency has only a copy of what the prescriber ordered.
      reportedBoolean: true,
      medicationCodeableConcept: drugOf(drug),
      subject,
      requester: { display: drug.prescriber },
      reasonCode: [{ text: drug.purpose }],
      ...fields,
    });

  function statusOf(order, { from, until }, index) {
    if (until <= now) return 'stopped';
    // A change that has not begun must not read as a second active order of the same drug.
    if (from > now && index > 0) return 'draft';
    if (orderState(order, now, timezone) === 'ended') return 'completed';

    return holdAt(periods, { clientId: order.clientId, orderId: order.id }, now) ? 'on-hold' : 'active';
  }

  return orders.flatMap((order) => {
    if (order.versions.length === 0) {
      return request(order.id, order.source, {
        status: DRAFT_STATUSES.get(order.source.status) ?? (order.archived ? 'cancelled' : 'draft'),
        note: notesOf([formatImportWarning(order)]),
        dosageInstruction: [{ text: order.source.dosageText }],
      });
    }

    return prescriptionsOf(order).map((span, index, all) =>
      request(span.key, span.version, {
        status: statusOf(order, span, index),
        note: notesOf([
          joinNonEmpty([`In force from ${time(span.from)}`, span.until < Infinity && time(span.until)], ' until '),
          ...periods
            .filter(
              ({ orderId, startAt, until }) =>
                (!orderId || orderId === order.id) && startAt < span.until && until > span.from,
            )
            .map(formatHold),
          ...(order.allergyReasons ?? [])
            .filter(({ drugName }) => drugName === span.version.drugName)
            .map(formatAllergyReason),
          span.until > now && formatImportWarning(order),
        ]),
        dosageInstruction: dosagesOf(span.version, timezone),
        priorPrescription: index > 0 ? link('MedicationRequest', all[index - 1].key) : null,
      }),
    );
  });
}

// The prescription for the version `recorded` that a dose was made under. A version that was withdrawn before it began
// has none.
function prescriptionFor(recorded, at, spans) {
  const asGiven = (version) => [version, ...amountsOf(version).map((amount) => withAmount(version, amount))];
  const isAlike = (version) =>
    drugLabel(version) === drugLabel(recorded) && formatDose(version) === formatDose(recorded);
  const alike = spans.filter(({ version }) => asGiven(version).some(isAlike));

  return (
    alike.find(({ version }) => asGiven(version).includes(recorded)) ??
    alike.findLast(({ from }) => from <= at) ??
    alike[0]
  );
}

export function doseResources({ orders, entries, omissions, addenda }, { resource, link, subject, authorOf, time }) {
  const prescriptions = new Map(orders.map((order) => [order.id, prescriptionsOf(order)]));
  const followUps = groupBy(addenda, 'medAdminId');

  function administration(record, at, fields) {
    const order = orders.find(({ id }) => id === record.orderId);
    const recorded = order && versionRecorded(record, order);
    const span = recorded && prescriptionFor(recorded, at, prescriptions.get(order.id));

    return resource('MedicationAdministration', record.id, {
      medicationCodeableConcept: drugOf(recorded?.drugName === record.drugName ? recorded : (record.ordered ?? record)),
      subject,
      effectiveDateTime: time(at),
      performer: [{ actor: authorOf(record) }],
      request: span && link('MedicationRequest', span.key),
      ...fields,
      note: [...fields.note, ...notesOf([recorded && !span && labelled('Ordered as', formatDose(recorded))])],
    });
  }

  // R4 has no status for a refusal: it is "not-done", with the refusal as its reason.
  const outcomeOf = ({ status, refusalReason, doseGiven, unit, route, site }) =>
    status === 'refused'
      ? { status: 'not-done', statusReason: [{ coding: [REFUSED], text: `Refused: ${refusalReason}` }] }
      : {
          status: 'completed',
          dosage: {
            site: site && { text: choiceTitle(site) },
            route: { text: route },
            dose: { value: doseGiven, unit },
          },
        };

  return [
    ...entries.map((entry) =>
      administration(entry, entry.givenAt, {
        ...outcomeOf(entry),
        ...(entry.voided && { status: 'entered-in-error' }),
        reasonCode: [{ text: entry.prnReason }],
        note: [
          ...notesOf([
            labelled('Scheduled for', time(entry.scheduledAt)),
            ...remarksOf(entry),
            entry.voided && labelled('Voided', entry.voidReason),
          ]),
          ...(followUps[entry.id] ?? []).map((one) => ({
            authorReference: authorOf(one),
            time: time(one.createdAt),
            text: formatFollowUp(one),
          })),
        ],
      }),
    ),
    ...omissions.map((omission) =>
      administration(omission, omission.scheduledAt, {
        status: omission.voided ? 'entered-in-error' : 'not-done',
        statusReason: [{ text: formatOmission(omission) }],
        note: notesOf([labelled('Voided', omission.voidReason)]),
      }),
    ),
  ];
}
