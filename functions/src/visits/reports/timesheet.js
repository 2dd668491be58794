import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import map from 'lodash/map.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';

import { dayOf, daysFrom } from '../../../../domain/calendar/days.js';
import { overtimeDaysFor, workWeeks } from '../../../../domain/pay/overtime.js';
import { paidDays, sumPaid } from '../../../../domain/pay/paid-time.js';
import { unresolvedEntries } from '../../../../domain/pay/unresolved-entries.js';
import { workerIdOf } from '../../../../domain/team/identity.js';
import { foldName } from '../../../../domain/typing/fold-text.js';
import { visitLength, visitSpan } from '../../../../domain/visits/visit-span.js';
import { payQueries } from '../../pay/pay-queries.js';
import { toCsv } from '../../reports/csv.js';
import {
  choiceTitle,
  clockOf,
  decimal,
  duration,
  flagTitles,
  hundredths,
  joinNonEmpty,
  labelled,
} from '../../reports/format.js';
import { causeTitle, formatProposal, formatSpan, unresolvedIn } from './unresolved.js';

const hours = (ms) => (ms == null ? null : decimal(hundredths(ms)));

// What a row has besides visits, for which the file has no columns.
function payNotes(row) {
  const list = (parts, spell) =>
    joinNonEmpty(
      Object.entries(parts).map(([figure, name]) => row[figure] > 0 && `${spell(row[figure])} ${name}`),
      ', ',
    );
  const included = { travel: 'hours of travel', training: 'hours of training', meeting: 'hours of meetings' };

  return [
    labelled('Includes', list({ ...included, double: 'hours at double time' }, hours)),
    labelled('Leaves out', list({ sleep: 'hours of agreed sleep', overlap: 'hours in two visits at once' }, hours)),
    labelled('Miles', list({ travelMiles: 'between clients', clientMiles: 'with clients' }, String)),
  ];
}

const COLUMNS = {
  Row: ({ kind }) => kind,
  Worker: ({ worker }) => worker?.displayName,
  'Worker ID': ({ worker }) => worker && workerIdOf(worker),
  From: ({ from }) => from,
  To: ({ to }) => to,
  Hours: ({ ms }) => hours(ms),
  'Regular hours': ({ ms, overtime }) => (overtime == null ? null : decimal(hundredths(ms) - hundredths(overtime))),
  'Hours over 40': ({ overtime }) => hours(overtime),
  'Hours and minutes': ({ ms }) => (ms == null ? null : duration(ms)),
  'Unresolved visits': ({ unresolved }) => unresolved,
  Client: ({ clientName }) => clientName,
  Note: (row) => joinNonEmpty([...payNotes(row), ...(row.notes ?? [])], '. '),
  'Employee number': ({ worker }) => worker?.employeeNo,
};

// Every figure is rounded from exact time, so rounded parts can miss their total by a few hundredths.
function roundingNotes(total, parts, partsName) {
  return Object.entries({ ms: 'hours', overtime: 'hours over 40' }).map(([figure, name]) => {
    const added = sumBy(parts, (part) => hundredths(part[figure]));
    const differs = parts.every((part) => figure in part) && added !== hundredths(total[figure]);

    return differs && `The rounded ${partsName} add up to ${decimal(added)} ${name}; this row is from exact time`;
  });
}

function totalRow(kind, parts, partsName, fields) {
  const total = { ...sumPaid(parts), overtime: sumBy(parts, 'overtime'), double: sumBy(parts, 'double') };

  return { kind, ...total, ...fields, notes: [...roundingNotes(total, parts, partsName), ...(fields.notes ?? [])] };
}

function weekRows(part, paid) {
  const { week, from, to, earlier } = part;
  const days = daysFrom(from, to)
    .filter((day) => paid[day])
    .map((day) => ({ kind: 'Day', from: day, to: day, ...paid[day] }));
  const notes = [
    (from !== week.from || to !== week.to) && `Part of the work week ${week.from} to ${week.to}`,
    earlier > 0 && `${hours(earlier)} hours before this period count toward its 40`,
    ...roundingNotes(part, days, 'days'),
  ];

  return [{ kind: 'Week', ...part, notes }, ...days];
}

// `items` are all about one visit.
function unresolvedRow(items, timezone) {
  const [{ visit, proposed }] = items;
  const clock = clockOf(timezone);
  const day = dayOf(visitSpan(visit ?? proposed).start, timezone);
  const counted = visit && visitLength(visit) > 0 ? 'Counted' : 'Not counted';
  const notes = [
    joinNonEmpty(
      items.map(({ cause }) => causeTitle(cause)),
      '; ',
    ),
    joinNonEmpty([counted, visit && formatSpan(visit, clock.short)], ': '),
    ...items.map((item) => formatProposal(item, clock)),
  ];

  return { kind: 'Unresolved', from: day, to: day, clientName: (visit ?? proposed).clientName, notes };
}

// `items` are all about one time entry.
function unresolvedEntryRow(items, timezone) {
  const [{ entry, counted }] = items;
  const day = dayOf(entry.startAt, timezone);
  const what = [
    choiceTitle(entry.timeType),
    entry.endAt != null && formatSpan({ inAt: entry.startAt, outAt: entry.endAt }, clockOf(timezone).short),
    entry.miles > 0 && `${entry.miles} miles`,
  ];
  const notes = [
    flagTitles(map(items, 'cause')),
    `${counted ? 'Counted' : 'Not counted'}: ${joinNonEmpty(what, ', ')}`,
  ];

  return { kind: 'Unresolved', from: day, to: day, notes };
}

// The first row is the worker's total.
function workerRows({ visits = [], entries = [], unresolved = [] }, period, agency) {
  const { timezone } = agency;
  const paid = paidDays({ visits, entries }, timezone);
  // The file has one column for all hours that are not regular, so double time is part of it.
  const weeks = workWeeks(paid, period, agency)
    .filter(({ from, to }) => daysFrom(from, to).some((day) => paid[day]))
    .map((week) => ({ ...week, overtime: week.overtime + week.double }));
  const listed = Object.values(groupBy(unresolved, ({ visitId, entry }) => visitId ?? entry.id)).map((items) =>
    (items[0].entry ? unresolvedEntryRow : unresolvedRow)(items, timezone),
  );

  return [
    totalRow('Worker total', weeks, 'weeks', { ...period, unresolved: listed.length }),
    ...weeks.flatMap((week) => weekRows(week, paid)),
    ...listed,
  ];
}

export async function timesheet({ source, agency, now, period }) {
  const deciding = overtimeDaysFor(period, agency.weekStart);
  const found = await source.read(payQueries(deciding));
  const unresolved = [unresolvedIn, unresolvedEntries].flatMap((find) => find(found, deciding, agency.timezone));
  const subjectOf = ({ visit, proposed, entry }) => visit ?? proposed ?? entry;
  const users = keyBy(found.users, 'id');
  const visitsOf = groupBy(found.visits, 'userId');
  const entriesOf = groupBy(found.entries, 'userId');
  const unresolvedOf = groupBy(unresolved, (item) => subjectOf(item).userId);
  const workers = uniqBy([...found.visits, ...found.entries, ...unresolved.map(subjectOf)], 'userId').map(
    ({ userId, authorName }) => users[userId] ?? { id: userId, displayName: authorName },
  );
  const sheets = sortBy(workers, ({ displayName }) => foldName(displayName), 'id')
    .map((worker) =>
      workerRows(
        { visits: visitsOf[worker.id], entries: entriesOf[worker.id], unresolved: unresolvedOf[worker.id] },
        period,
        agency,
      ).map((row) => ({
        ...row,
        worker,
      })),
    )
    .filter((rows) => rows.length > 1);
  const totals = sheets.map(([first]) => first);
  const total = totalRow('Agency total', totals, 'worker totals', {
    ...period,
    unresolved: sumBy(totals, 'unresolved'),
    notes: [`Made ${clockOf(agency.timezone).iso(now)} for ${agency.name}, with days in ${agency.timezone}`],
  });

  return {
    bytes: toCsv(COLUMNS, [total, ...sheets.flat()]),
    summary: { workedMs: total.ms, overtimeMs: total.overtime, workers: sheets.length, unresolved: total.unresolved },
  };
}
