import { newSignature } from '#domain/signatures/visit-signatures.js';
import { routes } from '#src/navigation/routes.js';
import { setUpBilling } from '#tests/support/billing.js';
import { eveningAgency } from '#tests/support/medications.js';
import { addNoClockIn } from '#tests/support/no-clock-ins.js';
import { setUpPayroll } from '#tests/support/payroll.js';
import { addCountedOrder, addSupplyEntry } from '#tests/support/supplies.js';
import { addResult, addTask } from '#tests/support/tasks.js';

/** An agency in which, at noon, the supervisor has a record of her own behind every screen. */
export async function agencyWithEverything() {
  const agency = await eveningAgency();
  const at = (time) => ({ at: agency.time(time) });

  await agency.addMember();
  await agency.addMember({ name: 'Inés Okafor', approved: false });
  await agency.add('locations');
  await agency.add('goals', { title: 'Makes a sandwich', targetRate: 80 });
  await agency.add('medOrders', { drugName: 'Lisinopril', times: ['12:00'], startDate: agency.day() });

  const counted = await addCountedOrder(
    agency,
    { drugName: 'Sertraline', times: ['12:00'], startDate: agency.day() },
    'mg',
  );

  await addSupplyEntry(agency, counted, { entryType: 'received', quantity: 300, ...at('09:30') });
  await agency.add('medOrders', { drugName: 'Acetaminophen', prn: true });
  await agency.add('medAdmins', { prnReason: 'Fever' }, at('01:00'));
  await agency.add('medAdmins', { prnReason: 'Headache' }, at('09:30'));
  await agency.add('notes', { text: 'Slept well.' }, at('09:30'));
  await agency.add('readings', { readingType: 'pulse', pulse: 72, ...at('09:30') }, at('09:30'));
  await agency.add('seriousEvents', { eventType: 'restraint', ...at('09:30'), whatHappened: 'Held.' }, at('09:30'));
  // Two visits away from the location are routine items for Review.
  await agency.add('visits', { inLat: 40.1 }, at('03:00'));

  const early = await agency.add('visits', { inLat: 40.1 }, at('06:00'));

  await agency.add('attendances', { visitId: early.id }, at('06:00'));

  const visit = await agency.add('visits', { serviceCode: 'T1019' }, at('10:00'));
  const { id: visitId, day, inAt } = visit;
  const service = { serviceCode: 'T1019', units: 4, attested: true, activities: 'Cooked lunch.', response: 'Glad.' };
  const fall = { type: 'Fall', startAt: inAt, endAt: inAt, intensity: 2, behavior: 'Slipped', injury: true };

  await addResult(agency, { visit, task: await addTask(agency, { taskType: 'bathing' }), result: 'done' });
  await agency.add(
    'signatures',
    newSignature(visit, { signedBy: 'client', strokes: 'M20 90l40-30 25 60' }),
    at('10:00'),
  );
  await agency.add('waiverNotes', { ...service, visitId, day }, at('10:00'));
  await agency.add('timeEntries', { timeType: 'clientMiles', miles: 4, visitId, day, startAt: inAt }, at('10:00'));
  await agency.add('authorizations', {
    ...{ payer: 'Medicaid', authorizationNo: 'PA-1', serviceCode: 'S5130', modifiers: ['U1'] },
    ...{ firstDay: agency.day(-30), lastDay: agency.day(30), totalUnits: 400, weeklyUnits: 60 },
  });
  await agency.add('incidents', fall, at('10:00'));
  await agency.edit(
    'visits',
    await agency.add('visits', {}, at('08:00')),
    { deleted: true },
    { reason: 'A duplicate' },
  );
  await agency.add('medOrders', { drugName: 'Lidocaine', prn: true, siteKind: 'patch', removeAfterHours: 12 });
  await agency.add('medAdmins', { prnReason: 'Back pain', site: 'leftLowerBack' }, at('09:00'));
  await setUpPayroll(agency, { from: agency.day(-3) });
  await setUpBilling(agency, { from: agency.day(-3) });
  await addNoClockIn(agency, { day: agency.day(-9) });
  await agency.add(
    'shiftPlans',
    { start: '23:15', end: '23:45', startDate: agency.day(), endDate: agency.day() },
    at('00:00'),
  );
  await agency.add('shiftPlans', {
    ...{ workerId: agency.supervisor.id, start: '21:10', end: '21:40' },
    ...{ startDate: agency.day(3), endDate: agency.day(3) },
  });

  return agency;
}

const tab = (name, from) => ({ from, tab: name });
const taps = (from, ...names) => ({ from, taps: names });

/** By route, the screen that it is opened from and what to tap there. */
export const WAYS_IN = {
  [routes.tabs]: tab('Home'),
  [routes.home]: tab('Home'),
  [routes.clock]: tab('Clock'),
  [routes.round]: tab('Meds'),
  [routes.roster]: tab('Clients'),
  [routes.agency]: tab('Agency'),

  [routes.timeHistory]: taps(routes.clock, 'Time history'),
  [routes.visit]: taps(routes.clientVisits, /9:00.AM/),
  [routes.timeRequest]: taps(routes.clock, 'Request an unclocked visit'),
  [routes.timeEntry]: taps(routes.visit, /^Miles with a client/),
  [routes.timeEntryEditor]: taps(routes.clock, 'Add training, a meeting or travel'),
  [routes.openVisits]: taps(routes.home, /^Open over 16 h/),
  [routes.timeCorrection]: taps(routes.visit, /^Correct/),
  [routes.pinFromPunch]: taps(routes.clientVisits, /2:00.AM/, 'Correct the map pin'),

  [routes.schedule]: taps(routes.agency, /^Schedule/),
  [routes.shift]: taps(routes.schedule, /11:15.PM/),
  [routes.shiftEditor]: taps(routes.schedule, 'Add shift'),
  [routes.myWeek]: taps(routes.clock, /^My week/),
  [routes.myShift]: taps(routes.myWeek, /9:10.PM/),
  [routes.shiftCover]: taps(routes.shift, 'Choose a worker'),

  [routes.doseList]: taps(routes.home, 'Due, 2'),
  [routes.administration]: taps(routes.doseList, 'Lisinopril'),
  [routes.checklist]: taps(routes.clientMedications, /checklist/),
  [routes.dose]: taps(routes.clientMedications, 'Headache'),
  [routes.asNeededDay]: taps(routes.monthGrid, /Acetaminophen/),
  [routes.doseEditor]: taps(routes.dose, 'Edit'),
  [routes.patchRemoval]: taps(routes.clientMedications, 'Back pain', 'Record removal'),
  [routes.followUp]: taps(routes.dose, /follow-up/i),
  [routes.omission]: taps(routes.administration, /^Not given/),
  [routes.orderEditor]: taps(routes.orders, /^Add/),
  [routes.orders]: taps(routes.clientMedications, /^Orders/),
  [routes.holdEditor]: taps(routes.clientMedications, /hold/i),
  [routes.supplies]: taps(routes.clientMedications, /^Counted drugs/),
  [routes.supply]: taps(routes.supplies, /^Sertraline/),
  [routes.supplyEditor]: taps(routes.supply, 'Count now'),
  [routes.supplyEntry]: taps(routes.supply, /^Received/),
  [routes.countingEditor]: taps(routes.supply, 'Count settings'),
  [routes.monthGrid]: taps(routes.clientMedications, /^Month/),

  [routes.client]: taps(routes.roster, 'Eleanor Vance'),
  [routes.clientMedications]: tab('Meds', routes.client),
  [routes.clientNotes]: tab('Notes', routes.client),
  [routes.clientBehavior]: tab('Behavior', routes.client),
  [routes.clientGoals]: tab('Goals', routes.client),
  [routes.clientWaiverNotes]: tab('Waiver', routes.client),
  [routes.clientVisits]: tab('Visits', routes.client),

  [routes.about]: taps(routes.client, 'About'),
  [routes.aboutEditor]: taps(routes.about, 'Edit About'),
  [routes.hospitalSheet]: taps(routes.about, 'Hospital sheet'),
  [routes.recentIncidents]: taps(routes.home, /^Incidents in 7 days/),
  [routes.noteEditor]: taps(routes.clientNotes, /^Edit note/),
  [routes.incident]: taps(routes.recentIncidents, 'Slipped'),
  [routes.incidentEditor]: taps(routes.incident, /^Edit/),

  [routes.readings]: taps(routes.client, 'Readings'),
  [routes.readingHistory]: taps(routes.readings, /^Pulse/),
  [routes.reading]: taps(routes.readingHistory, /^72\/min/),
  [routes.readingEditor]: taps(routes.readings, 'Add blood pressure'),
  [routes.protocols]: taps(routes.readings, /^Protocols/),
  [routes.protocolEditor]: taps(routes.protocols, 'Write steps: Seizure'),
  [routes.seizureTimer]: taps(routes.protocols, 'Start the seizure timer', 'It has stopped'),
  [routes.readingLimits]: taps(routes.readings, 'Set limits'),

  [routes.events]: taps(routes.clientBehavior, 'Serious events'),
  [routes.emergency]: taps(routes.events, 'Report a serious event'),
  [routes.event]: taps(routes.events, /^Restraint/),
  [routes.eventEditor]: taps(routes.event, /^Edit/),
  [routes.eventTold]: taps(routes.event, 'Add or change who was told'),

  [routes.group]: taps(routes.clientVisits, /Group visit/, 'Edit who was here'),
  [routes.signature]: taps(routes.visit, /^Signed by the client/),
  [routes.attendanceEditor]: taps(routes.group, /^Edit: /),

  [routes.tasks]: taps(routes.about, /^Tasks/),
  [routes.taskEditor]: taps(routes.tasks, 'Add task'),
  [routes.visitTasks]: taps(routes.visit, 'Edit tasks'),
  [routes.taskResult]: taps(routes.visit, /^Bathing/),

  [routes.goalEditor]: taps(routes.clientGoals, 'Add goal'),
  [routes.authorizations]: taps(routes.clientWaiverNotes, 'Authorizations'),
  [routes.authorizationEditor]: taps(routes.authorizations, 'Add authorization'),
  [routes.serviceRuleEditor]: taps(routes.programEditor, /^T1019/),
  [routes.waiverNote]: taps(routes.clientWaiverNotes, /T1019/),
  [routes.waiverNoteEditor]: taps(routes.clientWaiverNotes, /^(Add|Write)/),
  [routes.waiverAddendum]: taps(routes.waiverNote, /addendum/i),
  [routes.waiverCorrection]: taps(routes.waiverNote, 'Correct units'),

  [routes.clientEditor]: taps(routes.client, /^Edit/),
  [routes.locationEditor]: taps(routes.clientEditor, /Alder Court/),
  [routes.programs]: taps(routes.agency, 'Programs'),
  [routes.programEditor]: taps(routes.programs, 'Personal Care'),

  [routes.review]: taps(routes.agency, 'Review'),
  [routes.reviewItem]: taps(routes.review, /injur/i),
  [routes.reviewRoutine]: taps(routes.review, /routine/i),
  [routes.missedVisit]: taps(routes.review, /^No clock-in received/, 'Close as missed'),
  [routes.missedVisits]: taps(routes.agency, /^Missed visits/),
  [routes.auditTrail]: taps(routes.agency, 'Audit trail'),
  [routes.removedRecord]: taps(routes.auditTrail, /^Open: Visit/),

  [routes.team]: taps(routes.agency, 'Team'),
  [routes.linkSignIn]: taps(routes.team, 'Inés Okafor', 'Link to an existing account'),
  [routes.teamMember]: taps(routes.team, 'Maria Delgado'),
  [routes.memberEditor]: taps(routes.teamMember, 'Edit'),
  [routes.credentialEditor]: taps(routes.teamMember, 'Add credential'),
  [routes.agencySettings]: taps(routes.agency, 'Agency settings'),

  [routes.importFile]: taps(routes.agency, 'Import'),

  [routes.myPay]: taps(routes.timeHistory, 'My pay'),
  [routes.payroll]: taps(routes.agency, /^Payroll/),
  [routes.payPeriod]: taps(routes.payroll, /Open$/),
  [routes.payrollSettings]: taps(routes.payroll, 'Payroll settings'),

  [routes.dailyAudit]: taps(routes.agency, /^Daily audit/),
  [routes.billing]: taps(routes.agency, /^Billing/),
  [routes.billingSettings]: taps(routes.billing, 'Billing settings'),

  [routes.reports]: taps(routes.agency, 'Reports'),
  [routes.report]: taps(routes.reports, 'Timesheet'),

  [routes.settings]: taps(routes.home, 'Settings'),
  [routes.unsentWork]: taps(routes.settings, /^Unsent work/),
  [routes.decisions]: taps(routes.settings, /decisions/i),
  [routes.drafts]: taps(routes.home, '1 unfinished form'),
};
