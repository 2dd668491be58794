import { HOUR, instantOf } from '#domain/calendar/days.js';
import { FIRST_VERSION, HOME } from '#tests/support/defaults.js';

// The fields of a valid record of each kind, for a client whose set-up records have the ids that `addClient` gives them.
export const samples = {
  clients: (id) => ({ id, firstName: id, lastName: 'Vance', dob: '1941-03-18', recordNo: id, allergies: [] }),
  locations: (clientId) => ({ id: `${clientId}-home`, clientId, label: 'Home', ...HOME }),
  goals: (clientId) => ({ id: `${clientId}-goal`, clientId, title: 'Walks to the mailbox', targetRate: 80 }),

  medOrders: (clientId) => ({
    id: `${clientId}-order`,
    clientId,
    versions: [FIRST_VERSION],
  }),

  shiftPlans: (clientId, { day }) => ({
    clientId,
    programId: 'north',
    locationId: `${clientId}-home`,
    ...{ startDate: day, weekdays: [1, 2, 3, 4, 5, 6, 7], start: '09:00', end: '13:00' },
  }),

  shiftReplies: (clientId, { at, day }) => ({
    clientId,
    replyType: 'offer',
    patternId: 'mornings',
    ...{ day, startAt: at, endAt: at + HOUR },
  }),

  visits: (clientId, { at }) => ({
    clientId,
    clientName: `${clientId} Vance`,
    programId: 'north',
    locationId: `${clientId}-home`,
    status: 'open',
    ...{ inAt: at, inLat: HOME.lat, inLng: HOME.lng, inAccM: 10 },
  }),

  timeRequests: (clientId, when) => ({
    ...samples.visits(clientId, when),
    inAt: when.at - HOUR,
    outAt: when.at,
    reason: 'Forgot to clock in',
  }),

  attendances: (clientId) => ({
    ...{ clientId, clientName: `${clientId} Vance`, programId: 'north', locationId: `${clientId}-home` },
    stays: [{ from: null, to: null }],
  }),

  timeEntries: (_, { at }) => ({ timeType: 'training', startAt: at - HOUR, endAt: at }),

  medAdmins: (clientId, { at, day, timezone }) => ({
    clientId,
    day,
    orderId: `${clientId}-order`,
    slotId: `${clientId}-order_${day}_08:00`,
    scheduledAt: instantOf(day, '08:00', timezone),
    drugName: 'Lisinopril',
    status: 'given',
    ...{ givenAt: at, doseGiven: 10, unit: 'mg', route: 'oral' },
  }),

  omissions: (clientId, when) => ({ ...samples.medAdmins(clientId, when), reason: 'noStock' }),
  holds: (clientId, { at }) => ({ clientId, kind: 'away', startAt: at, endAt: at + HOUR }),
  notes: (clientId) => ({ clientId, text: 'Park walk' }),
  incidents: (clientId, { at }) => ({
    clientId,
    type: 'fall',
    startAt: at,
    endAt: at,
    intensity: 2,
    behavior: 'Slipped',
    injury: false,
  }),
  readings: (clientId, { at }) => ({ clientId, readingType: 'pulse', pulse: 72, at }),
  supplyEntries: (clientId, { at }) => ({
    clientId,
    orderId: `${clientId}-order`,
    drugName: 'Lisinopril',
    ...{ entryType: 'count', at, quantity: 30, unit: 'tablets' },
  }),
  seriousEvents: (clientId, { at }) => ({ clientId, eventType: 'fall', at }),
  abuseReports: (clientId, { at }) => ({ clientId, eventType: 'abuse', at }),
  authorizations: (clientId) => ({
    clientId,
    ...{ payer: 'Medicaid', authorizationNo: 'PA-1', serviceCode: 'T1019', modifiers: [] },
    ...{ firstDay: '2020-01-01', lastDay: '2099-12-31', totalUnits: 100 },
  }),
  careTasks: (clientId) => ({ id: `${clientId}-task`, clientId, taskType: 'bathing', weekdays: [1, 2, 3, 4, 5, 6, 7] }),
  taskResults: (clientId, { at }) => ({
    clientId,
    taskId: `${clientId}-task`,
    taskType: 'bathing',
    dueFrom: at,
    result: 'done',
  }),
  signatures: (clientId, { at }) => ({
    clientId,
    signedBy: 'client',
    strokes: 'M20 90l40-30 25 60',
    signedTimes: [{ from: at, to: at }],
  }),
  goalTrials: (clientId, { at }) => ({ clientId, goalId: `${clientId}-goal`, result: 'success', at }),
  waiverNotes: (clientId) => ({
    clientId,
    serviceCode: 'T1019',
    units: 1,
    activities: 'Bathing',
    response: 'Calm',
    attested: true,
  }),
  addenda: (clientId) => ({ clientId, text: 'Resting now' }),
};

export const clockOut = (at) => ({ status: 'closed', outAt: at, outLat: HOME.lat, outLng: HOME.lng, outAccM: 10 });
