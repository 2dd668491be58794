import isEqual from 'lodash/isEqual.js';

import { addDays, DAY, dayOf } from '#domain/calendar/days.js';
import { entities } from '#domain/records/registry.js';

// Which records a phone may have, and which it must, is written out here. Reading it from the entity rows would let a
// wrong row pass.
const SET_UP = [
  'shiftPlans',
  'authorizations',
  'programs',
  'clients',
  'locations',
  'medOrders',
  'goals',
  'holds',
  'users',
  'goalCounts',
  'totals',
];
const PRIVATE = ['visits', 'timeRequests', 'decisions', 'shiftReplies', 'timeEntries', 'signatures'];
const SUPERVISORS_ONLY = ['users', 'goalCounts', 'totals', 'conflicts', 'alerts', ...PRIVATE];
const KEPT_WHILE_OPEN = ['visits', 'conflicts', 'alerts'];
const AGENCY_DAYS = {
  visits: 35,
  incidents: 35,
  timeRequests: 35,
  attendances: 35,
  shiftReplies: 35,
  timeEntries: 35,
  signatures: 35,
  medAdmins: 2,
  omissions: 2,
};

const isOwn = (user, entity, record) =>
  entity === 'conflicts'
    ? record.userIds.includes(user.id)
    : PRIVATE.includes(entity) && record[entity === 'signatures' ? 'workerId' : 'userId'] === user.id;

const isFor = (clientIds, entity, record) => !SUPERVISORS_ONLY.includes(entity) && clientIds.includes(record.clientId);

const mayHave = (user, entity, record) =>
  user.active &&
  (user.role === 'supervisor' ||
    entity === 'programs' ||
    isOwn(user, entity, record) ||
    isFor(user.clientIds, entity, record));

function mustHave({ user, followed, today }, entity, record) {
  const within = (days) => record.day > addDays(today, -days);

  if (!mayHave(user, entity, record)) return false;
  if (SET_UP.includes(entity) || (KEPT_WHILE_OPEN.includes(entity) && record.status === 'open')) return true;
  if (isOwn(user, entity, record)) return ['visits', 'decisions'].includes(entity) || within(35);
  if (isFor(followed, entity, record)) return entity === 'notes' || within(35);

  return entity in AGENCY_DAYS && within(AGENCY_DAYS[entity]);
}

// Compares a phone that has had time to settle with the server. Gives the problems.
export async function checkPhone(world, device) {
  const server = await world.everything();
  const { timezone } = world.server.agency;
  const user = server.users.find(({ id }) => id === device.userId);
  const opened = user.role === 'supervisor' ? device.state().storage.progress.scope.clientIds : [];
  const scope = { user, followed: [...user.clientIds, ...opened], today: dayOf(device.now(), timezone) };
  const { pendingCount, refusedCount, error } = device.status();
  const problems = [];
  const report = (what, entity, { id }) => problems.push(`${what}: ${entity}/${id} on ${user.displayName}'s phone`);

  if (pendingCount > refusedCount || (error && user.active)) report(`STUCK (${error})`, 'users', user);
  for (const [entity, record] of await device.stored())
    if (!mayHave(user, entity, record)) report('FORBIDDEN', entity, record);

  for (const [entity, { current }] of Object.entries(entities)) {
    const shown = (await device.read(entity)).filter(({ sync, receivedAt }) => !sync || receivedAt);
    const open = current === 'open' ? await device.read(entity, { current: true }) : [];
    const live = current === 'live' ? await device.read(entity, { current: true }) : null;

    for (const record of shown)
      if (!server[entity].some(({ id }) => id === record.id)) report('NOT ON THE SERVER', entity, record);

    for (const record of server[entity].filter((one) => mustHave(scope, entity, one))) {
      const copies = shown.filter(({ id }) => id === record.id).map(({ sync, ...copy }) => copy);
      const liveCopy = live?.find(({ id }) => id === record.id);
      const isOpen = current === 'open' && record.status === 'open' && !record.deleted;

      if (!isEqual(copies, record.deleted ? [] : [record])) report(copies.length ? 'STALE' : 'MISSING', entity, record);
      else if (open.some(({ id }) => id === record.id) !== isOpen) report('WRONGLY OPEN OR CLOSED', entity, record);
      else if (
        (liveCopy || record.mattersUntil > world.time.now() - 2 * DAY) &&
        liveCopy?.receivedAt !== (record.deleted ? undefined : record.receivedAt)
      )
        report('MISSING OR STALE AMONG THE LIVE', entity, record);
    }
  }

  return problems;
}
