import sortBy from 'lodash/sortBy.js';

import { EVENT_FLAGS, toldText } from '../../../../domain/events/events.js';
import { amountText } from '../../../../domain/readings/reading-text.js';
import { choiceTitle, flagTitles, formatChange, joinNonEmpty } from '../../reports/format.js';
import { INK, isShort, PAGE_WIDTH, spanning, table } from '../../reports/pdf/parts.js';

const injuryText = (injury) => (injury == null ? 'Not recorded' : injury ? 'Yes' : 'No');

function rowsOf(event, clock) {
  const { seizureSeconds, closedAt, closings = [], history = [], flags = [] } = event;

  return [
    ['Status', joinNonEmpty([event.voided && `Voided: ${event.voidReason}`, closedAt ? 'Closed' : 'Open'], '\n')],
    ['Reported by', `${event.authorName}, ${clock.long(event.createdAt)}`],
    ['First reported by', event.firstReportedBy],
    ['Reached the agency', clock.long(event.firstReceivedAt)],
    ['Length', seizureSeconds && amountText('seizureSeconds', seizureSeconds)],
    ['Someone was injured', injuryText(event.injury)],
    ['What happened', event.whatHappened || 'Not recorded'],
    ['What was done', event.actionTaken || 'Not recorded'],
    ['Who was told', toldText(event.told, choiceTitle, clock.long) || 'Nobody is listed'],
    ['Flags', flagTitles(flags.filter((flag) => !Object.values(EVENT_FLAGS).includes(flag)))],
    ...closings.map(({ at, authorName, note }) => ['Closing note', `${note}\n${authorName}, ${clock.long(at)}`]),
    ...history.map((change) => ['Change', formatChange(change, clock)]),
  ].filter(([, text]) => text);
}

/** One report as a PDF table. Its heading repeats if it runs over a page. */
export function eventTable(event, clock) {
  const rows = rowsOf(event, clock);
  const heading = joinNonEmpty([
    `Serious event: ${choiceTitle(event.eventType)}`,
    clock.long(event.at),
    event.voided && 'Voided',
  ]);
  const body = [
    spanning({ text: heading, style: 'heading' }, 2),
    ...rows.map(([label, text]) => [{ text: label, color: INK.muted }, text]),
  ];

  return {
    ...table(PAGE_WIDTH.portrait, [96], body, { openTop: true, headerRows: 1 }),
    unbreakable: isShort(rows.map(([, text]) => text).join('\n'), { characters: 1500, lines: 25 }),
  };
}

/** The audit packet's serious events, earliest first. */
export const eventTables = (events, clock) =>
  sortBy(events, 'at', 'createdAt').map((event) => eventTable(event, clock));
