import { shiftIdOf } from '#domain/shifts/shift-ids.js';
import { routes } from '#src/navigation/routes.js';

const ownScreen =
  (route) =>
  ({ id, day, clientId }) => [route, { id, day, clientId }];

const workersScreen =
  (route) =>
  ({ id, day, userId }) => [route, { id, day, userId }];

const profileTab =
  (screen) =>
  ({ day, clientId }) => [routes.client, { clientId, screen, params: { day } }];

const eventScreen =
  (entity) =>
  ({ id, day, clientId }) => [routes.event, { entity, id, day, clientId }];

const slotScreen = ({ clientId, orderId, slotId, day }) => [routes.administration, { clientId, orderId, slotId, day }];

/**
 * For each entity, the route and params of the screen that shows a record, or that lists it.
 *
 * @type {Record<string, (subject: import('#domain/records/record-subject.js').Subject) => [string, object]>}
 */
export const recordScreens = {
  users: ownScreen(routes.teamMember),
  // Days without a bowel movement have no record, so Review names them by their client and `gap`.
  clients: (client) =>
    client.gap
      ? [routes.readingHistory, { clientId: client.id, readingType: 'bowel' }]
      : ownScreen(routes.clientEditor)(client),
  programs: ownScreen(routes.programEditor),
  locations: ownScreen(routes.locationEditor),

  // A missed dose has no record, so Review names it by its order and `slotId`.
  medOrders: (order) =>
    order.slotId ? slotScreen({ ...order, orderId: order.id }) : ownScreen(routes.orderEditor)(order),
  holds: ({ clientId }) => [routes.holdEditor, { clientId }],
  medAdmins: ownScreen(routes.dose),
  supplyEntries: ownScreen(routes.supplyEntry),
  omissions: (omission) => (omission.slotId ? slotScreen : profileTab(routes.clientMedications))(omission),

  shiftReplies: ({ patternId, day, userId }) => [routes.myShift, { shiftId: shiftIdOf(patternId, day), userId }],
  shiftPlans: ({ patternId, shiftDay }) => [routes.shift, { shiftId: shiftIdOf(patternId, shiftDay) }],

  visits: workersScreen(routes.visit),
  timeRequests: ({ visitId, userId, day }) =>
    visitId ? [routes.visit, { id: visitId, day, userId }] : [routes.timeHistory, { userId, from: day, to: day }],
  attendances: ({ visitId, day }) => [routes.group, { id: visitId, day }],
  timeEntries: workersScreen(routes.timeEntry),
  signatures: ({ visitId, day, clientId }) => [routes.signature, { visitId, day, clientId }],
  waiverNotes: ownScreen(routes.waiverNote),
  authorizations: ownScreen(routes.authorizationEditor),

  notes: profileTab(routes.clientNotes),
  addenda: ({ medAdminId, waiverNoteId, day, clientId }) => [
    medAdminId ? routes.dose : routes.waiverNote,
    { id: medAdminId ?? waiverNoteId, day, clientId },
  ],
  incidents: ownScreen(routes.incident),
  readings: ownScreen(routes.reading),
  seriousEvents: eventScreen('seriousEvents'),
  abuseReports: eventScreen('abuseReports'),

  careTasks: ownScreen(routes.taskEditor),
  taskResults: ownScreen(routes.taskResult),

  goals: ownScreen(routes.goalEditor),
  goalTrials: profileTab(routes.clientGoals),
};
