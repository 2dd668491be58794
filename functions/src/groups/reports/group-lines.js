import groupBy from 'lodash/groupBy.js';

import { MINUTE } from '../../../../domain/calendar/days.js';
import { segmentsLength } from '../../../../domain/groups/care.js';
import { timeLeftOut } from '../../../../domain/waiver/waiver-units.js';
import { duration, formatChange, joinNonEmpty, labelled } from '../../reports/format.js';

const inMinutes = (ms) => Math.round((ms / MINUTE) * 100) / 100;

const sizeTitle = (groupSize) => (Number(groupSize) === 1 ? 'alone' : `group of ${groupSize}`);

/** The spreadsheet's columns on the size of a client's group, and on time with two workers. A client who was alone throughout has only the first. */
export const groupColumns = (clock) => ({
  'Largest group': ({ segments }) => (segments.length > 0 ? Math.max(...segments.map((one) => one.groupSize)) : null),
  'Minutes by group size': ({ visit, segments }) =>
    visit.stays &&
    Object.entries(groupBy(segments, 'groupSize'))
      .map(([size, alike]) => `${sizeTitle(size)}: ${inMinutes(segmentsLength(alike))}`)
      .join('; '),
  'Group size over time': ({ visit, segments }) =>
    visit.stays &&
    segments.map(({ from, to, groupSize }) => `${clock.iso(from)} to ${clock.iso(to)}: ${groupSize}`).join('; '),
  'Minutes billed with another visit': ({ visit, ms }) => (ms > 0 && inMinutes(timeLeftOut(visit))) || null,
});

/** The audit packet's lines on a client's part in a group visit, as [label, text]. */
export function groupLines({ visit, segments, attendance }, clock) {
  const segmentLine = ({ from, to, groupSize }) =>
    joinNonEmpty([`${clock.short(from)} to ${clock.short(to)}`, duration(to - from), sizeTitle(groupSize)]);
  const leftOut = segments.length > 0 ? timeLeftOut(visit) : 0;
  const wasAdded = attendance && attendance.userId !== visit.userId;

  return [
    ['Group visit', visit.stays && segments.map(segmentLine).join('\n')],
    ['Billed once', leftOut > 0 && `${duration(leftOut)} of this time is billed with another visit that began earlier`],
    [
      'Attendance',
      wasAdded &&
        joinNonEmpty(
          [
            `Entered by ${attendance.authorName}, ${clock.long(attendance.createdAt)}`,
            labelled('Reason', attendance.reason),
          ],
          '. ',
        ),
    ],
    ...(attendance?.history ?? []).map((change) => ['Attendance', formatChange(change, clock)]),
  ];
}
