import maxBy from 'lodash/maxBy.js';

import { addDays, dayOf, instantOf, timeOf } from '#domain/calendar/days.js';
import { shiftIdOf } from '#domain/shifts/shift-ids.js';
import { routes } from '#src/navigation/routes.js';

import { demoClientId } from '../seed/opaque-ids.js';
import { TIMEZONE } from '../seed/people.js';

const key = ({ id, day, clientId }) => ({ id, day, clientId });
const newest = (records) => maxBy(records, 'createdAt');

// The margin leaves the caregiver filter in view.
const scrollToFigures = (phone, label) =>
  phone.control(label('home:team.review')).evaluate((tile) => {
    tile.style.scrollMarginTop = '80px';
    tile.scrollIntoView();
  });

/**
 * A screen to photograph.
 *
 * @typedef {object} Stop
 * @property {string} name Its route.
 * @property {object} [params]
 * @property {string} [within] The route of the tabs that hold it.
 * @property {string} [picture] Names the picture, in place of the route.
 * @property {(phone: object, label: (key: string) => RegExp) => Promise<void>} [steps] What to do there first, on a phone.
 */

/** Every screen as a Stop, for each role. `all(entity)` gives the demo agency's records. */
export async function tourOf(all, caregiverId, now) {
  const [visits, doses, orders, incidents, waiverNotes, goals, alerts, locations, programs] = await Promise.all(
    ['visits', 'medAdmins', 'medOrders', 'incidents', 'waiverNotes', 'goals', 'alerts', 'locations', 'programs'].map(
      all,
    ),
  );
  const { clientId } = maxBy(
    goals,
    (goal) => incidents.filter((incident) => incident.clientId === goal.clientId).length,
  );
  const hers = (records) => records.filter((record) => record.clientId === clientId);
  const visit = key(newest(visits.filter(({ userId, outAt }) => userId === caregiverId && outAt)));
  const dose = newest(doses.filter(({ userId, slotId }) => userId === caregiverId && slotId));
  const tomorrow = addDays(dayOf(now, TIMEZONE), 1);
  const slot = {
    clientId: dose.clientId,
    orderId: dose.orderId,
    slotId: dose.slotId.replace(dose.day, tomorrow),
    day: tomorrow,
  };
  const scheduledAt = instantOf(tomorrow, timeOf(dose.scheduledAt, TIMEZONE), TIMEZONE);
  const asNeeded = newest(doses.filter(({ slotId }) => !slotId));
  const patch = newest((await all('medAdmins')).filter(({ unit }) => unit === 'patch'));
  const reading = newest((await all('readings')).filter(({ flags }) => flags?.includes('outsideLimits')));
  const ofItsType = { clientId: reading.clientId, readingType: reading.readingType };
  const event = { entity: 'seriousEvents', ...key(newest(await all('seriousEvents'))) };
  const taskResult = newest((await all('taskResults')).filter(({ userId }) => userId === caregiverId));
  const { id: withSeizures } = (await all('clients')).find(({ seizureSteps }) => seizureSteps);
  const shortCount = (await all('supplyEntries')).find(({ difference }) => difference);
  const supply = { clientId: shortCount.clientId, orderId: shortCount.orderId };
  const timeEntry = newest((await all('timeEntries')).filter(({ userId }) => userId === caregiverId));
  const signature = newest((await all('signatures')).filter(({ userId }) => userId === caregiverId));
  const attendance = (await all('attendances')).find(({ stays }) => stays[0].to);
  const opened = (await all('shiftPlans')).find(
    ({ onlyThisDay, placeId, workerId }) => onlyThisDay && !placeId && !workerId,
  );
  const openShift = { shiftId: shiftIdOf(opened.patternId, opened.startDate) };
  const screen = (name, params) => ({ name, params });
  const tab = (name) => ({ name, within: routes.tabs });
  const profileTab = (name) => ({ name, params: { clientId }, within: routes.client });

  return {
    caregiver: [
      ...[routes.home, routes.clock, routes.round, routes.roster].map(tab),
      ...[routes.clientMedications, routes.clientNotes, routes.clientBehavior].map(profileTab),
      ...[routes.clientGoals, routes.clientWaiverNotes, routes.clientVisits].map(profileTab),
      screen(routes.about, { clientId }),
      screen(routes.hospitalSheet, { clientId }),
      screen(routes.myWeek),
      screen(routes.myShift, openShift),
      screen(routes.timeHistory),
      screen(routes.visit, visit),
      screen(routes.timeRequest, visit),
      screen(routes.timeEntry, key(timeEntry)),
      screen(routes.timeEntryEditor),
      screen(routes.myPay),
      screen(routes.doseList, { status: 'given' }),
      screen(routes.checklist, { ...slot, scheduledAt }),
      screen(routes.administration, slot),
      screen(routes.omission, slot),
      screen(routes.dose, key(dose)),
      screen(routes.patchRemoval, key(patch)),
      screen(routes.followUp, key(asNeeded)),
      screen(routes.asNeededDay, { ...key(asNeeded), orderId: asNeeded.orderId }),
      screen(routes.monthGrid, { clientId }),
      screen(routes.noteEditor, { clientId }),
      screen(routes.recentIncidents),
      screen(routes.incident, key(newest(incidents))),
      screen(routes.incidentEditor, { clientId }),
      screen(routes.readings, { clientId: reading.clientId }),
      screen(routes.readingHistory, ofItsType),
      screen(routes.reading, key(reading)),
      screen(routes.readingEditor, ofItsType),
      screen(routes.protocols, { clientId: withSeizures }),
      screen(routes.seizureTimer, { clientId: withSeizures }),
      screen(routes.emergency, { clientId }),
      screen(routes.eventEditor, { clientId, start: { eventType: 'fall' } }),
      screen(routes.visitTasks, { id: taskResult.visitId, day: taskResult.day }),
      screen(routes.taskResult, key(taskResult)),
      screen(routes.signature, { visitId: signature.visitId, day: signature.day, clientId: signature.clientId }),
      screen(routes.waiverNote, key(newest(waiverNotes))),
      screen(routes.waiverNoteEditor, { clientId: visit.clientId }),
      screen(routes.waiverAddendum, key(newest(waiverNotes))),
      screen(routes.settings),
      screen(routes.unsentWork),
      screen(routes.decisions),
      screen(routes.drafts),
    ],
    supervisor: [
      ...[routes.home, routes.agency].map(tab),
      { ...tab(routes.home), picture: 'dashboard', steps: scrollToFigures },
      screen(routes.schedule),
      screen(routes.shift, openShift),
      screen(routes.shiftEditor, { ...openShift, andLater: true }),
      screen(routes.shiftCover, openShift),
      screen(routes.openVisits, {}),
      screen(routes.timeCorrection, visit),
      screen(routes.pinFromPunch, key(visits.find(({ flags }) => flags?.includes('noPin')))),
      screen(routes.waiverCorrection, key(newest(waiverNotes))),
      screen(routes.doseEditor, key(dose)),
      screen(routes.orders, { clientId }),
      screen(routes.orderEditor, key(hers(orders)[0])),
      screen(routes.holdEditor, { clientId }),
      screen(routes.supplies, supply),
      screen(routes.supply, supply),
      screen(routes.supplyEditor, { ...supply, entryType: 'count' }),
      screen(routes.supplyEntry, key(shortCount)),
      screen(routes.countingEditor, { clientId: supply.clientId, id: supply.orderId }),
      screen(routes.goalEditor, key(hers(goals)[0])),
      screen(routes.aboutEditor, { id: clientId }),
      screen(routes.group, { id: attendance.visitId, day: attendance.day }),
      screen(routes.attendanceEditor, {
        visitId: attendance.visitId,
        day: attendance.day,
        clientId: attendance.clientId,
      }),
      screen(routes.tasks, { clientId: taskResult.clientId }),
      screen(routes.taskEditor, { clientId: taskResult.clientId, id: taskResult.taskId }),
      screen(routes.protocolEditor, { id: withSeizures, protocol: 'seizure' }),
      screen(routes.readingLimits, { id: reading.clientId }),
      screen(routes.clientEditor, { id: clientId }),
      screen(routes.locationEditor, key(hers(locations)[0])),
      screen(routes.programs),
      screen(routes.programEditor, key(programs[0])),
      screen(routes.serviceRuleEditor, { id: programs[0].id, code: programs[0].serviceCodes[0] }),
      screen(routes.authorizations, { clientId: demoClientId('walter') }),
      screen(routes.authorizationEditor, { clientId: demoClientId('walter') }),
      screen(routes.review),
      screen(routes.reviewItem, {
        ids: [alerts.find(({ entity, status }) => entity === 'timeRequests' && status === 'open').id],
      }),
      screen(routes.reviewRoutine, { topic: 'all' }),
      screen(routes.removedRecord, { entity: 'incidents', ...key(newest(incidents)) }),
      screen(routes.events, {}),
      screen(routes.event, event),
      screen(routes.eventTold, event),
      screen(routes.missedVisit, { alertId: alerts.find(({ awaiting, missed }) => awaiting && !missed).id }),
      screen(routes.missedVisits),
      screen(routes.payroll),
      screen(routes.payPeriod, { from: addDays((await all('payPeriods'))[0].to, 1) }),
      screen(routes.payrollSettings),
      screen(routes.dailyAudit),
      screen(routes.billing),
      screen(routes.billingSettings),
      screen(routes.auditTrail),
      screen(routes.team),
      screen(routes.teamMember, { id: caregiverId }),
      screen(routes.memberEditor, { id: caregiverId }),
      screen(routes.credentialEditor, { userId: caregiverId }),
      screen(routes.agencySettings),
      screen(routes.linkSignIn, { id: caregiverId }),
      screen(routes.importFile),
      screen(routes.reports),
      screen(routes.report, { report: 'timesheet' }),
    ],
  };
}
