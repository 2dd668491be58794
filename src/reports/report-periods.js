import { reports } from '#domain/reports/reports.js';

/** The periods that each report offers, with the default first. A third would push "Other dates" off a small screen. */
export const REPORT_PERIODS = {
  timesheet: ['lastWeek', 'thisWeek'],
  visitVerification: ['lastWeek', 'thisWeek'],
  missedVisits: ['lastWeek', 'thisWeek'],
  medicationRecord: ['thisMonth'],
  auditPacket: ['lastMonth', 'last90'],
  fhirRecord: ['last90', 'last30'],
};

export const periodLabel = (format, { report, from, to }) =>
  reports[report].monthly ? format.month(from) : `${format.date(from)} – ${format.date(to)}`;
