import kebabCase from 'lodash/kebabCase.js';

import { monthOf } from '../../../domain/calendar/days.js';
import { fullName } from '../../../domain/clients/clients.js';
import { MAX_REPORT_MB, reports } from '../../../domain/reports/reports.js';
import { foldText } from '../../../domain/typing/fold-text.js';
import { eventReport } from '../events/reports/event-report.js';
import { medicationRecord } from '../medications/reports/medication-record.js';
import { missedVisits } from '../shifts/reports/missed-visit-list.js';
import { auditPacket } from '../visits/reports/audit-packet.js';
import { timesheet } from '../visits/reports/timesheet.js';
import { visitVerification } from '../visits/reports/visit-verification.js';
import { fhirRecord } from './fhir/fhir-record.js';
import { reportError } from './report-error.js';
import { openSource } from './source.js';

const CSV = { extension: 'csv', mimeType: 'text/csv' };
const PDF = { extension: 'pdf', mimeType: 'application/pdf' };

const MAKERS = {
  timesheet: { make: timesheet, ...CSV },
  visitVerification: { make: visitVerification, ...CSV },
  missedVisits: { make: missedVisits, ...CSV },
  medicationRecord: { make: medicationRecord, ...PDF },
  auditPacket: { make: auditPacket, ...PDF },
  eventReport: { make: eventReport, ...PDF },
  // The bundle is labelled as plain JSON, because share sheets offer few apps for FHIR's own media type.
  fhirRecord: { make: fhirRecord, extension: 'json', mimeType: 'application/json' },
};

function fileName({ report, from, to }, client) {
  // Folding splits Korean syllables into letters, and `normalize` joins them again.
  const who = client && kebabCase(foldText(fullName(client)).normalize()).slice(0, 50);
  const { monthly, ofEvent } = reports[report];
  const when = monthly ? [monthOf(from)] : [from, !ofEvent && to];

  return [kebabCase(report), who, ...when].filter(Boolean).join('_');
}

/**
 * Makes a report's file, as { name, mimeType, bytes, summary }. `summary` has the figures that the phone shows before
 * sharing.
 */
export async function makeReport(request, { db, agency, user, now }) {
  const { report, from, to, clientId, eventId } = request;
  const { make, extension, mimeType } = MAKERS[report];
  const source = openSource(db, agency, request);
  const client = clientId && (await source.get('clients', clientId));

  if (clientId && !client) throw reportError('unknownClient');

  const { bytes, summary } = await make({ source, agency, user, now, client, eventId, period: { from, to } });

  if (bytes.length > MAX_REPORT_MB * 1024 ** 2) throw reportError('tooLarge', { megabytes: MAX_REPORT_MB });

  return { name: `${fileName(request, client)}.${extension}`, mimeType, bytes, summary };
}
