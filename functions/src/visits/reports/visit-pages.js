import isPlainObject from 'lodash/isPlainObject.js';

import { reasonCodeText } from '../../../../domain/agency/reason-codes.js';
import { visitUnitRule } from '../../../../domain/authorizations/units.js';
import { hasPin } from '../../../../domain/clients/places.js';
import { workerIdOf } from '../../../../domain/team/identity.js';
import { formatDistance } from '../../../../domain/visits/feet-and-miles.js';
import { distanceM } from '../../../../domain/visits/geofence.js';
import { groupLines } from '../../groups/reports/group-lines.js';
import {
  choiceTitle,
  duration,
  flagTitles,
  formatChangedFields,
  formatDay,
  joinNonEmpty,
  labelled,
} from '../../reports/format.js';
import { INK, isShort, PAGE_WIDTH, spanning, table } from '../../reports/pdf/parts.js';
import { signatureLines } from '../../signatures/reports/signature-lines.js';
import { taskLines } from '../../tasks/reports/task-lines.js';
import { formatSpan, formatUnresolved } from './unresolved.js';

// Labelled lines under a title that repeats if they run on to another page. A line is [label, text, style], or
// [label, drawing].
function block(title, lines, { margin, ...titleStyle }) {
  const filled = lines.filter(([, text]) => text);
  const body = filled.map(([label, text, style]) => [
    { text: label, color: INK.muted },
    isPlainObject(text) ? text : { text, ...style },
  ]);
  const head = spanning({ text: title, bold: true, ...titleStyle }, 2);
  const fitsPage = isShort(filled.map(([, text]) => text).join('\n'), { characters: 1500, lines: 24 });

  return { ...table(PAGE_WIDTH.portrait, [76], [head, ...body], { headerRows: 1 }), margin, unbreakable: fitsPage };
}

const WARNING = { color: INK.warning, bold: true };

function formatPunch(punch, place, clock) {
  if (!punch) return 'No punch';

  const { at, fix, receivedAt } = punch;
  const position =
    fix &&
    joinNonEmpty([
      `GPS ${fix.lat.toFixed(5)}, ${fix.lng.toFixed(5)}`,
      fix.accM !== null && `accurate to ${formatDistance(fix.accM)}`,
      hasPin(place) && `${formatDistance(distanceM(fix, place))} from the location`,
    ]);

  return `${joinNonEmpty([clock.short(at), receivedAt && `received ${clock.short(receivedAt)}`])}\n${position ?? 'No GPS position'}`;
}

const formatPlace = (place, clock) =>
  joinNonEmpty([
    place.label,
    place.address,
    hasPin(place) ? `radius ${formatDistance(place.radiusM)}` : 'no map pin',
    place.pinSetAt && `map pin set afterwards, on ${clock.long(place.pinSetAt)}`,
  ]);

export function formatWaiver({ waiverType, waiverStart, waiverEnd }) {
  const dates = joinNonEmpty(
    [waiverStart && `from ${formatDay(waiverStart)}`, waiverEnd && `to ${formatDay(waiverEnd)}`],
    ' ',
  );

  return joinNonEmpty([waiverType, dates], ', ');
}

const changeLines = ({ history = [] }, clock) =>
  history.map((change) => [
    'Changed',
    joinNonEmpty(
      [
        joinNonEmpty([change.authorName, clock.long(change.at)]),
        labelled('Reason', change.reason),
        ...formatChangedFields(change, clock),
      ],
      '\n',
    ),
  ]);

const HOUR_ROUNDINGS = {
  started: 'each started hour',
  'eight-minute': 'each hour from its 31st minute',
  completed: 'each completed hour',
};

function unitRuleWords({ rounding, per, unitLength }) {
  if (unitLength === 'day') return 'one unit a day';

  const counted = unitLength === 'hour' ? HOUR_ROUNDINGS[rounding] : choiceTitle(rounding).toLowerCase();

  return per === 'day' ? `${counted}, rounded by day` : counted;
}

function verificationLines(row, clock) {
  const { visit, worker, program, start, end, ms, notes } = row;
  const { place } = visit;

  return [
    [
      'Worker',
      joinNonEmpty([
        worker.displayName,
        worker.employeeNo && `Employee number ${worker.employeeNo}`,
        workerIdOf(worker),
      ]),
    ],
    ['Service', joinNonEmpty([program?.name, row.serviceCode])],
    ['Waiver', joinNonEmpty([row.waiver.waiverId, formatWaiver(row.waiver)])],
    ['Location', place && formatPlace(place, clock)],
    [
      'Time that counts',
      start ? joinNonEmpty([formatSpan({ inAt: start, outAt: end }, clock.short), duration(ms)]) : 'None',
      { bold: true },
    ],
    ...groupLines(row, clock),
    ['Clock-in', formatPunch(row.punches.in, place, clock)],
    ['Worker said', choiceTitle(visit.inWhereabouts)],
    ['Clock-out', formatPunch(row.punches.out, place, clock)],
    ['Worker said', choiceTitle(visit.outWhereabouts)],
    // A visit that was never clocked is created with corrected times, so no history entry says who entered them.
    [
      'Entered',
      !visit.history &&
        visit.correctedBy &&
        `${joinNonEmpty([row.correctedBy, clock.long(row.correctedAt)])}\nReason: ${visit.correctionReason}`,
    ],
    ['Reason code', reasonCodeText(visit.correctionCode)],
    ...changeLines(visit, clock),
    ['Flags', flagTitles(visit.flags), WARNING],
    ...row.unresolved.map((item) => ['Unresolved', formatUnresolved(item, clock), WARNING]),
    [
      'Units',
      `${row.units} in notes, of ${row.unitsAllowed} allowed (${unitRuleWords(visitUnitRule(visit, program))})`,
    ],
    ['Waiver note', notes.every(({ voided }) => voided) && (notes.length > 0 ? 'None that counts' : 'None'), WARNING],
  ];
}

const noteLines = (note, addenda, clock) => [
  ['Service', joinNonEmpty([note.serviceCode, `${note.units} ${note.units === 1 ? 'unit' : 'units'}`])],
  ['Voided', note.voided && `Its units do not count. Reason: ${note.voidReason}`, WARNING],
  ['Activities', note.activities],
  ['Client’s response', note.response],
  [
    'Attested by',
    note.attested &&
      joinNonEmpty([note.authorName, clock.long(note.createdAt), `received ${clock.long(note.firstReceivedAt)}`]),
  ],
  ['Flags', flagTitles(note.flags), WARNING],
  ...changeLines(note, clock),
  ...addenda.map(({ authorName, createdAt, text }) => [
    'Addendum',
    `${joinNonEmpty([authorName, clock.long(createdAt)])}\n${text}`,
  ]),
];

// One visit of the audit packet: its verification, tasks and signature, then each waiver note with its addenda.
export const visitPages = (row, number, { addenda, taskResults, signatures, clock }) => [
  block(
    joinNonEmpty([`Visit ${number}`, formatDay(row.day, 'dddd, MMM D, YYYY'), row.status]),
    [
      ...verificationLines(row, clock),
      ...taskLines(row, taskResults[row.visit.id] ?? [], clock),
      ...signatureLines(
        row,
        { signatures: signatures[row.visit.id] ?? [], taskResults: taskResults[row.visit.id] ?? [] },
        clock,
      ),
    ],
    {
      fontSize: 10,
      color: INK.brand,
      fillColor: INK.tint,
      margin: [0, 16, 0, 0],
    },
  ),
  ...row.notes.map((note) =>
    block(`Waiver note for visit ${number}`, noteLines(note, addenda[note.id] ?? [], clock), {
      fillColor: INK.panel,
      margin: [0, 4, 0, 0],
    }),
  ),
];
