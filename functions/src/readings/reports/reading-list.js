import sortBy from 'lodash/sortBy.js';

import { breachesOf } from '../../../../domain/readings/reading-limits.js';
import { amountText, valueText } from '../../../../domain/readings/reading-text.js';
import { choiceTitle, flagTitles, formatChange, joinNonEmpty } from '../../reports/format.js';
import { list, PAGE_WIDTH } from '../../reports/pdf/parts.js';

/** A year of readings is many more records than a year of visits, so they have a limit of their own. */
export const readingsQuery = (period) => ({ entity: 'readings', days: period, maxRecords: 10_000 });

const remarksOn = (reading, clock) =>
  joinNonEmpty(
    [
      ...breachesOf(reading).map(
        ({ field, side, limit }) =>
          `${side === 'low' ? 'Under' : 'Over'} ${limit ? `the limit of ${amountText(field, limit)}` : 'the meter’s range'}`,
      ),
      flagTitles(reading.flags?.filter((flag) => flag !== 'outsideLimits')),
      reading.notes,
      ...(reading.history ?? []).map((change) => formatChange(change, clock)),
    ],
    '\n',
  );

/** The audit packet's table of readings, as a list of PDF parts that is empty if there are none. */
export function readingList(readings, clock) {
  const rows = sortBy(readings, 'at', 'createdAt').map((reading) => [
    clock.long(reading.at),
    choiceTitle(reading.readingType),
    joinNonEmpty([valueText(reading, choiceTitle), reading.voided && '(voided)'], ' '),
    reading.authorName,
    remarksOn(reading, clock),
  ]);
  const columns = { Time: 112, Reading: 70, Value: 72, Worker: 84, Remarks: null };

  return rows.length > 0 ? [list(PAGE_WIDTH.portrait, { title: 'Readings', columns, rows })] : [];
}
