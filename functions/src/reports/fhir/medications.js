import groupBy from 'lodash/groupBy.js';
import min from 'lodash/min.js';

import { drugLabel } from '../../../../domain/drugs/drug-label.js';
import { versionRecorded } from '../../../../domain/medications/dose-record.js';
import { holdAt, holdPeriods } from '../../../../domain/orders/holds.js';
import { importWarning } from '../../../../domain/orders/imported-order.js';
import { spansOf } from '../../../../domain/orders/order-spans.js';
import { orderState } from '../../../../domain/orders/order-versions.js';
import {
  firstDayOf,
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

const dosageOf = (version, timezone) => ({
  text: `${formatDose(version)}, ${formatSchedule(version)}`,
  patientInstruction: version.instructions,
  timing: {
    repeat: {
      boundsPeriod: { start: min([firstDayOf(version, timezone), version.endDate]), end: version.endDate },
      ...(!version.prn && {
        timeOfDay: version.times.map((time) => `${time}:00`),
        dayOfWeek: version.weekdays?.map((weekday) => WEEKDAYS[weekday - 1]),
        ...(version.everyDays > 1 && { frequency: version.times.length, period: version.everyDays, periodUnit: 'd' }),
      }),
    },
  },
  asNeededBoolean: version.prn,
  route: { text: version.route },
  doseAndRate: [{ doseQuantity: { value: version.dose, unit: version.unit } }],
  maxDosePerPeriod: version.maxPerDay && {
    numerator: { value: version.maxPerDay, unit: version.unit },
    denominator: { value: 24, unit: 'h', system: 'http://unitsofmeasure.org', code: 'h' },
  },
});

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
        dosageInstruction: [dosageOf(span.version, timezone)],
        priorPrescription: index > 0 ? link('MedicationRequest', all[index - 1].key) : null,
      }),
    );
  });
}

// The prescription for the version `recorded` that a dose was made under. A version that was withdrawn before it began
// has none.
function prescriptionFor(recorded, at, spans) {
  const alike = spans.filter(
    ({ version }) => drugLabel(version) === drugLabel(recorded) && formatDose(version) === formatDose(recorded),
  );

  return alike.find(({ version }) => version === recorded) ?? alike.findLast(({ from }) => from <= at) ?? alike[0];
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
  const outcomeOf = ({ status, refusalReason, doseGiven, unit, route }) =>
    status === 'refused'
      ? { status: 'not-done', statusReason: [{ coding: [REFUSED], text: `Refused: ${refusalReason}` }] }
      : { status: 'completed', dosage: { route: { text: route }, dose: { value: doseGiven, unit } } };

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
