import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import map from 'lodash/map.js';
import sortBy from 'lodash/sortBy.js';
import uniqWith from 'lodash/uniqWith.js';

import { fullName } from '../../../../domain/clients/clients.js';
import { waiverOn } from '../../../../domain/clients/past-set-up.js';
import { wasPresent } from '../../../../domain/groups/client-visits.js';
import { visitDisplayStatus } from '../../../../domain/visits/visit-span.js';
import { eventTables } from '../../events/reports/event-pages.js';
import { withGroups } from '../../groups/reports/group-queries.js';
import { readingList, readingsQuery } from '../../readings/reports/reading-list.js';
import { clockOf, duration, flagTitles, formatDay, formatPeriod, joinNonEmpty } from '../../reports/format.js';
import { facts, list, PAGE_WIDTH } from '../../reports/pdf/parts.js';
import { renderPdf } from '../../reports/pdf/render.js';
import { recordsInPeriod } from '../../reports/source.js';
import { missedVisitsQuery, missedVisitTables } from '../../shifts/reports/missed-visit-list.js';
import { signaturesQuery } from '../../signatures/reports/signature-lines.js';
import { resultsByVisit, taskResultsQuery } from '../../tasks/reports/task-lines.js';
import { verificationQueries, verifiedVisits, visitTotals } from './verified-visits.js';
import { formatWaiver, visitPages } from './visit-pages.js';

const WIDTH = PAGE_WIDTH.portrait;

const indexRow = ({ visit, day, worker, serviceCode, ms, units, status, notes, flags, unresolved }, index) => [
  index + 1,
  formatDay(day),
  worker.displayName,
  serviceCode,
  duration(ms),
  units,
  joinNonEmpty(
    [
      unresolved.length > 0 && 'Unresolved',
      (visitDisplayStatus(visit) !== 'closed' || visit.deleted || visit.awaited || !wasPresent(visit)) && status,
      visit.stays && 'Group visit',
      flagTitles(flags),
      notes.every(({ voided }) => voided) && 'No waiver note',
    ],
    '; ',
  ),
];

function waiverFacts(waiver) {
  return facts(WIDTH, [
    ['Waiver', formatWaiver(waiver), 3],
    ['Waiver ID', waiver.waiverId],
  ]);
}

function cover({ agency, client, period }, rows, summary) {
  const waivers = rows.length > 0 ? uniqWith(map(rows, 'waiver'), isEqual) : [waiverOn(client, period.to)];

  return [
    facts(WIDTH, [
      ['Client', fullName(client), 2],
      ['Date of birth', formatDay(client.dob)],
      ['Record number', client.recordNo],
    ]),
    ...waivers.map(waiverFacts),
    facts(WIDTH, [
      ['Visits', summary.visits],
      ['Time', duration(summary.workedMs)],
      ['Units in notes', summary.units],
      ['Unresolved visits', summary.unresolved],
    ]),
    {
      style: 'small',
      text: `Each visit that began in the period is listed whole. Times are in ${agency.timezone}. Lengths drop their seconds, and the total is from exact time.`,
    },
    list(WIDTH, {
      title: 'Visits in this packet',
      columns: { 'No.': 20, Date: 56, Worker: 105, Service: 48, Length: 48, Units: 24, Remarks: null },
      rows: rows.map(indexRow),
    }),
  ];
}

export async function auditPacket(context) {
  const { source, agency, client, period } = context;
  const queries = await withGroups(context, verificationQueries(period));
  const found = await source.read({
    ...queries,
    addenda: { ...queries.waiverNotes, entity: 'addenda' },
    events: { entity: 'seriousEvents', days: period },
    missed: missedVisitsQuery(period),
    readings: readingsQuery(period),
    signatures: signaturesQuery(period),
    taskResults: taskResultsQuery(period),
  });
  const rows = verifiedVisits(found, period, agency.timezone, client.id);
  const addenda = groupBy(
    sortBy(
      found.addenda.filter(({ deleted }) => !deleted),
      'createdAt',
    ),
    'waiverNoteId',
  );
  const taskResults = resultsByVisit(found.taskResults);
  const signatures = groupBy(found.signatures, 'visitId');
  const clock = clockOf(agency.timezone);
  const summary = visitTotals(rows);
  const content = [
    ...cover(context, rows, summary),
    ...rows.map((row, index) => visitPages(row, index + 1, { addenda, taskResults, signatures, clock })),
    ...missedVisitTables(found.missed, client, clock),
    ...eventTables(recordsInPeriod(found.events, period), clock),
    ...readingList(recordsInPeriod(found.readings, period), clock),
  ];

  return {
    summary,
    bytes: await renderPdf(
      { title: 'Audit packet', subtitle: formatPeriod(period), orientation: 'portrait', content },
      context,
    ),
  };
}
