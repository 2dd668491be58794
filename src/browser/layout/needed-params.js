import { parseShiftId } from '#domain/shifts/shift-ids.js';
import { routes } from '#src/navigation/routes.js';

const EVENT_ENTITIES = ['seriousEvents', 'abuseReports'];
const DOSE_STATUSES = ['pending', 'due', 'overdue', 'given', 'refused'];

// Lists of params with the pages that cannot open without them. A page that is listed twice needs either list.
const NEEDS = [
  ['clientId', 'client about hospitalSheet orders orderEditor holdEditor monthGrid supplies readings emergency'],
  ['clientId', 'noteEditor incidentEditor eventEditor tasks taskEditor protocols seizureTimer goalEditor'],
  ['clientId', 'waiverNoteEditor authorizations authorizationEditor locationEditor'],
  ['id', 'aboutEditor readingLimits linkSignIn teamMember memberEditor'],
  ['id day', 'visit timeCorrection pinFromPunch timeEntry group visitTasks'],
  ['clientId id', 'countingEditor'],
  ['clientId id day', 'dose doseEditor followUp patchRemoval incident supplyEntry reading readingEditor taskResult'],
  ['clientId id day', 'waiverNote waiverAddendum waiverCorrection'],
  ['entity clientId id day', 'event eventTold'],
  ['entity id', 'removedRecord'],
  ['clientId orderId', 'administration supply'],
  ['clientId orderId day', 'asNeededDay'],
  ['clientId orderId slotId day', 'omission'],
  ['clientId orderId entryType', 'supplyEditor'],
  ['clientId day scheduledAt', 'checklist'],
  ['clientId readingType', 'readingHistory readingEditor'],
  ['clientId visitId day', 'signature attendanceEditor'],
  ['id protocol', 'protocolEditor'],
  ['id code', 'serviceRuleEditor'],
  ['shiftId', 'shift shiftCover myShift'],
  ['from', 'payPeriod'],
  ['status', 'doseList'],
  ['ids', 'reviewItem'],
  ['topic', 'reviewRoutine'],
  ['alertId', 'missedVisit'],
  ['userId', 'credentialEditor'],
  ['report', 'report'],
].map(([params, pages]) => ({ params: params.split(' '), names: pages.split(' ').map((page) => routes[page]) }));

const isAboutEvent = ({ entity }) => !entity || EVENT_ENTITIES.includes(entity);

// What some pages ask besides.
const CHECKS = {
  [routes.administration]: ({ slotId, day }) => !slotId || Boolean(day),
  [routes.doseList]: ({ status }) => DOSE_STATUSES.includes(status),
  [routes.event]: isAboutEvent,
  [routes.eventEditor]: isAboutEvent,
  [routes.eventTold]: isAboutEvent,
  [routes.myShift]: ({ shiftId }) => parseShiftId(shiftId) !== null,
};

/** Whether a route that was read from an address has the params that its page needs. */
export function canOpen({ name, params }) {
  const needs = NEEDS.filter(({ names }) => names.includes(name));
  const hasAll = needs.length === 0 || needs.some((need) => need.params.every((param) => param in params));

  return hasAll && (CHECKS[name]?.(params) ?? true);
}
