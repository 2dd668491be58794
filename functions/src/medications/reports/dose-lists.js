import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

import { addDays, instantOf, timeOf } from '../../../../domain/calendar/days.js';
import { drugLabel } from '../../../../domain/drugs/drug-label.js';
import { nurseHoldOn } from '../../../../domain/medications/dose-checks.js';
import { isDoubled } from '../../../../domain/medications/double-doses.js';
import { wasGiven } from '../../../../domain/medications/slot-status.js';
import { holdPeriods, voidedHolds } from '../../../../domain/orders/holds.js';
import { instructionsOf } from '../../../../domain/orders/instructions.js';
import { orderMattersUntil, spansOf } from '../../../../domain/orders/order-spans.js';
import { versionAt } from '../../../../domain/orders/order-versions.js';
import { stillCounts } from '../../../../domain/records/voiding.js';
import { choiceTitle, formatChangedFields, joinNonEmpty, labelled } from '../../reports/format.js';
import { recordsInPeriod } from '../../reports/source.js';
import {
  formatDose,
  formatDrug,
  formatFollowUp,
  formatOmission,
  formatOrder,
  formatTime,
  remarksOf,
} from './format-doses.js';

const columns = (when, what, who, detail) => ({ [when]: 112, Medication: 150, [what]: 88, [who]: 96, [detail]: null });

const lines = (parts) => joinNonEmpty(parts, '\n');

const timeOfRecord = ({ givenAt, scheduledAt }) => givenAt ?? scheduledAt;

const changesOf = (record, clock) =>
  record.history?.flatMap((change) => [
    joinNonEmpty([`${change.authorName}, ${clock.short(change.at)}`, change.reason], ': '),
    change.madeAt && `Made on the phone ${clock.short(change.madeAt)}`,
    ...formatChangedFields(change, clock),
  ]) ?? [labelled('Voided', record.voidReason)];

function entryLists({ found, period, timezone, clock }) {
  const entries = sortBy(recordsInPeriod(found.entries, period), 'givenAt');
  const given = entries.filter(wasGiven);
  const givenOf = groupBy(found.entries.filter(wasGiven), 'orderId');
  const orderOf = ({ orderId }) => found.orders.find(({ id }) => id === orderId) ?? { versions: [] };
  const followUps = groupBy(sortBy(found.addenda.filter(stillCounts), 'createdAt'), 'medAdminId');
  const missed = [
    ...entries.filter(({ status }) => status === 'refused'),
    ...recordsInPeriod(found.omissions, period),
  ].filter(stillCounts);
  const dueAt = ({ scheduledAt, givenAt }) => scheduledAt ?? givenAt;
  const row = (entry, details) => [
    clock.short(timeOfRecord(entry)),
    formatDrug(entry),
    formatDose(entry) || (entry.status ? 'Refused' : 'Not given'),
    entry.authorName,
    lines(details),
  ];
  const givenAfterAll = ({ orderId, slotId }) =>
    (givenOf[orderId] ?? [])
      .filter((entry) => slotId && entry.slotId === slotId)
      .map(({ givenAt, authorName }) => `Also recorded as given by ${authorName}, ${clock.short(givenAt)}`);
  const remarks = (entry) =>
    [
      isDoubled(entry, orderOf(entry), givenOf[entry.orderId]) && 'Recorded as given more than once',
      wasGiven(entry) && nurseHoldOn(entry, found.omissions) && 'Given against a nurse’s instruction',
      ...remarksOf(entry),
      ...(followUps[entry.id] ?? []).map(
        (one) => `Follow-up by ${one.authorName}, ${clock.short(one.createdAt)}: ${formatFollowUp(one)}`,
      ),
    ].filter(Boolean);

  return {
    missed: {
      title: 'Refused and not given',
      columns: columns('Due', 'Outcome', 'Recorded by', 'Reason'),
      rows: sortBy(missed, dueAt).map((record) => [
        clock.short(dueAt(record)),
        formatDrug(record),
        record.status ? `Refused at ${formatTime(timeOf(record.givenAt, timezone))}` : 'Not given',
        record.authorName,
        lines([
          ...(record.status ? [record.refusalReason, ...remarks(record)] : [formatOmission(record)]),
          ...givenAfterAll(record),
        ]),
      ]),
    },
    asNeeded: {
      title: 'As-needed (PRN) doses',
      columns: columns('Given', 'Dose', 'Given by', 'Reason and result'),
      rows: given.filter(({ slotId }) => !slotId).map((entry) => row(entry, [entry.prnReason, ...remarks(entry)])),
    },
    remarked: {
      title: 'Scheduled doses with remarks',
      columns: columns('Given', 'Dose', 'Given by', 'Remarks'),
      rows: given
        .filter((entry) => entry.slotId && remarks(entry).length > 0)
        .map((entry) => row(entry, [`Due ${clock.short(entry.scheduledAt)}`, ...remarks(entry)])),
    },
    amended: {
      title: 'Changed and voided entries',
      columns: columns('Entry', 'Dose', 'Recorded by', 'Change'),
      rows: sortBy([...entries, ...recordsInPeriod(found.omissions, period)], timeOfRecord)
        .filter(({ history, voided }) => history || voided)
        .map((record) => row(record, changesOf(record, clock))),
    },
  };
}

function orderLists({ found: { orders, holds }, period, timezone, clock }) {
  const [start, end] = [period.from, addDays(period.to, 1)].map((day) => instantOf(day, '00:00', timezone));
  const changes = orders.flatMap((order) =>
    spansOf(order).map(({ version, from }, index, spans) => {
      const kind = index === 0 ? 'Started' : spans[index - 1].version.stopped ? 'Restarted' : 'Changed';

      return { version, from, kind: version.stopped ? 'Stopped' : kind, earlier: spans[index - 1]?.version };
    }),
  );
  const whole = (version) =>
    joinNonEmpty([formatOrder(version, timezone), labelled('Instructions', instructionsOf(version))]);

  function drugOnHold({ orderId, startAt }) {
    const order = orders.find(({ id }) => id === orderId);

    return order
      ? drugLabel(versionAt(order, startAt) ?? order.source)
      : orderId
        ? 'A removed order'
        : 'All medications';
  }

  return {
    holds: {
      title: 'Holds and absences',
      columns: columns('From', 'Kind', 'Placed by', 'End and reason'),
      rows: sortBy([...holdPeriods(holds), ...voidedHolds(holds)], 'startAt')
        .filter(({ startAt, until }) => startAt < end && until > Math.max(start, startAt))
        .map((hold) => [
          clock.long(hold.startAt),
          drugOnHold(hold),
          joinNonEmpty([choiceTitle(hold.kind), hold.voided && 'voided'], ', '),
          hold.authorName,
          lines([
            hold.until === Infinity ? 'No end yet' : `Until ${clock.long(hold.until)}`,
            hold.reason,
            ...changesOf(hold, clock),
          ]),
        ]),
    },
    changes: {
      title: 'Order changes',
      columns: { From: 112, Medication: 150, Change: 88, Order: null },
      rows: sortBy(changes, 'from')
        .filter(({ from }) => from >= start && from < end)
        .map(({ version, from, kind, earlier }) => [
          clock.short(from),
          drugLabel(version),
          kind,
          kind === 'Changed'
            ? `Now: ${whole(version)}\nWas: ${drugLabel(earlier)}, ${whole(earlier)}`
            : whole(version.stopped ? (earlier ?? version) : version),
        ]),
    },
    despiteAllergy: {
      title: 'Ordered despite an allergy',
      columns: columns('Recorded', 'Allergy', 'By', 'Reason'),
      rows: orders
        .filter(({ versions }) => orderMattersUntil(versions) >= start)
        .flatMap(({ allergyReasons }) => allergyReasons ?? [])
        .filter(({ at }) => at < end)
        .map(({ at, drugName, allergy, authorName, reason }) => [
          clock.long(at),
          drugName,
          allergy,
          authorName,
          reason,
        ]),
    },
    drafts: {
      title: 'Imported orders awaiting set-up',
      columns: { Medication: 272, 'As the source has it': null },
      rows: orders
        .filter(({ versions, archived, createdAt }) => versions.length === 0 && !archived && createdAt < end)
        .map(({ source }) => [
          source.drugName,
          lines([
            source.dosageText,
            joinNonEmpty([
              labelled('Purpose', source.purpose),
              labelled('Prescriber', source.prescriber),
              labelled('Status', source.status),
            ]),
          ]),
        ]),
    },
  };
}

/**
 * The lists that follow the grid, as on the back of a paper medication record. The first four appear even when empty,
 * to show that nothing was left out.
 */
export function doseLists(context) {
  const { missed, asNeeded, remarked, amended } = entryLists(context);
  const { holds, changes, despiteAllergy, drafts } = orderLists(context);

  return [
    missed,
    holds,
    asNeeded,
    changes,
    ...[despiteAllergy, remarked, amended, drafts].filter(({ rows }) => rows.length > 0),
  ];
}
