import pick from 'lodash/pick.js';

import { orderSlotsOn } from '#domain/medications/dose-slots.js';
import { routes } from '#src/navigation/routes.js';

/** By route, the params that open it on the first caregiver's records in a generated agency. */
export function screenParams({ agency, today, caregivers: [caregiver], cases, records }, user = caregiver) {
  const { client, location, orders, goals } = cases.find(({ worker }) => worker.id === caregiver.id);
  const clientId = client.id;
  const latest = (entity) =>
    pick(
      records(entity).findLast(({ userId, status }) => userId === caregiver.id && status !== 'open'),
      ['id', 'day', 'clientId'],
    );
  const {
    id: slotId,
    orderId,
    scheduledAt,
  } = orders.flatMap((order) => orderSlotsOn(order, today, agency.timezone)).at(-1);
  const slot = { clientId, orderId, slotId, day: today };
  const supply = { clientId, orderId: orders.find(({ countedIn }) => countedIn).id };
  const event = { entity: 'seriousEvents', ...latest('seriousEvents') };

  return {
    [routes.visit]: latest('visits'),
    // A request is about one's own visit, and the supervisor has made none.
    [routes.timeRequest]: user === caregiver ? latest('visits') : {},
    [routes.timeEntry]: latest('timeEntries'),
    [routes.timeEntryEditor]: latest('timeEntries'),
    [routes.timeCorrection]: latest('visits'),
    [routes.pinFromPunch]: latest('visits'),
    [routes.shift]: { shiftId: `unplanned_${today}` },
    [routes.shiftEditor]: { clientId },
    [routes.myShift]: { shiftId: `unplanned_${today}` },
    [routes.shiftCover]: { shiftId: `unplanned_${today}` },
    [routes.doseList]: { status: 'given' },
    [routes.checklist]: { clientId, day: today, scheduledAt },
    [routes.administration]: slot,
    [routes.dose]: latest('medAdmins'),
    [routes.doseEditor]: latest('medAdmins'),
    [routes.patchRemoval]: latest('medAdmins'),
    [routes.followUp]: latest('medAdmins'),
    [routes.asNeededDay]: slot,
    [routes.omission]: slot,
    [routes.orderEditor]: { clientId, id: orderId },
    [routes.orders]: { clientId },
    [routes.holdEditor]: { clientId },
    [routes.supplies]: { clientId },
    [routes.supply]: supply,
    [routes.supplyEditor]: { ...supply, entryType: 'wasted' },
    [routes.supplyEntry]: latest('supplyEntries'),
    [routes.countingEditor]: { clientId, id: supply.orderId },
    [routes.monthGrid]: { clientId },
    [routes.client]: { clientId },
    [routes.about]: { clientId },
    [routes.aboutEditor]: { id: clientId },
    [routes.hospitalSheet]: { clientId },
    [routes.noteEditor]: latest('notes'),
    [routes.incident]: latest('incidents'),
    [routes.incidentEditor]: latest('incidents'),
    [routes.readings]: latest('readings'),
    [routes.readingHistory]: { ...latest('readings'), readingType: 'weight' },
    [routes.reading]: latest('readings'),
    [routes.readingEditor]: latest('readings'),
    [routes.readingLimits]: { id: clientId },
    [routes.protocols]: { clientId },
    [routes.protocolEditor]: { id: clientId, protocol: 'lowSugar' },
    [routes.seizureTimer]: { clientId },
    [routes.emergency]: { clientId },
    [routes.events]: { clientId },
    [routes.event]: event,
    [routes.eventEditor]: event,
    [routes.eventTold]: event,
    [routes.tasks]: { clientId },
    [routes.taskEditor]: { clientId },
    [routes.group]: latest('visits'),
    [routes.attendanceEditor]: { ...pick(latest('visits'), 'day', 'clientId'), visitId: latest('visits').id },
    [routes.signature]: { ...pick(latest('visits'), 'day', 'clientId'), visitId: latest('visits').id },
    [routes.visitTasks]: latest('visits'),
    [routes.taskResult]: latest('taskResults'),
    [routes.goalEditor]: { clientId, id: goals[0].id },
    [routes.authorizations]: { clientId },
    [routes.authorizationEditor]: { clientId },
    [routes.serviceRuleEditor]: { id: client.programIds[0], code: 'T1019' },
    [routes.waiverNote]: latest('waiverNotes'),
    [routes.waiverNoteEditor]: { clientId },
    [routes.waiverAddendum]: latest('waiverNotes'),
    [routes.waiverCorrection]: latest('waiverNotes'),
    [routes.clientEditor]: { id: clientId },
    [routes.locationEditor]: { clientId, id: location.id },
    [routes.programEditor]: { id: client.programIds[0] },
    [routes.reviewItem]: { ids: [records('alerts').findLast(({ status }) => status === 'open').id] },
    [routes.missedVisit]: { alertId: 'noClockIn_settled' },
    [routes.reviewRoutine]: { topic: 'all' },
    [routes.removedRecord]: { entity: 'notes', ...latest('notes') },
    [routes.linkSignIn]: { id: caregiver.id },
    [routes.teamMember]: { id: caregiver.id },
    [routes.memberEditor]: { id: caregiver.id },
    [routes.credentialEditor]: { userId: caregiver.id },
    [routes.payPeriod]: { from: today },
    [routes.report]: { report: 'timesheet' },
  };
}
