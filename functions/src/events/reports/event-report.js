import { fullName } from '../../../../domain/clients/clients.js';
import { ABUSE, EVENT_FLAGS } from '../../../../domain/events/events.js';
import { clockOf, formatDay } from '../../reports/format.js';
import { facts, INK, PAGE_WIDTH } from '../../reports/pdf/parts.js';
import { renderPdf } from '../../reports/pdf/render.js';
import { reportError } from '../../reports/report-error.js';
import { eventTable } from './event-pages.js';

const RESTRICTED = 'Restricted. Do not file this report where the client’s workers can read it.';

/** One serious event or report of abuse, on pages of its own. */
export async function eventReport(context) {
  const { source, agency, client, eventId } = context;
  const found = await Promise.all(Object.keys(EVENT_FLAGS).map((entity) => source.get(entity, eventId)));
  const event = found.find((one) => one?.clientId === client.id && !one.deleted);

  if (!event) throw reportError('unknownEvent');

  const content = [
    ...(event.eventType === ABUSE ? [{ text: RESTRICTED, bold: true, color: INK.danger, margin: [0, 0, 0, 8] }] : []),
    facts(PAGE_WIDTH.portrait, [
      ['Client', fullName(client), 2],
      ['Date of birth', formatDay(client.dob)],
      ['Record number', client.recordNo],
    ]),
    eventTable(event, clockOf(agency.timezone)),
  ];
  const pages = { title: 'Serious event report', subtitle: formatDay(event.day), orientation: 'portrait', content };

  return { summary: {}, bytes: await renderPdf(pages, context) };
}
