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
  'totals',
];
const PRIVATE = ['visits', 'timeRequests', 'decisions', 'shiftReplies', 'timeEntries', 'signatures'];
const SUPERVISORS_ONLY = ['users', 'goalCounts', 'totals', 'conflicts', 'alerts', ...PRIVATE];
const REVIEW = ['conflicts', 'alerts'];
const FOR_EVERY_CLIENT = ['medAdmins', 'omissions', 'addenda'];
const BY_CLIENT_FOR_SUPERVISORS = ['visits', 'timeRequests'];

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
  if (SET_UP.includes(entity) || (REVIEW.includes(entity) && record.status === 'open')) return true;
  if (isOwn(user, entity, record)) return ['visits', 'decisions'].includes(entity) || within(35);
  if (isFor(followed, entity, record)) return entity === 'notes' || within(35);
  if (user.role !== 'supervisor') return FOR_EVERY_CLIENT.includes(entity) && within(3);
  if (entity === 'goalCounts') return followed.includes(record.clientId);
  if (entity === 'shiftReplies') return within(35);

  return BY_CLIENT_FOR_SUPERVISORS.includes(entity) && followed.includes(record.clientId) && within(35);
}

// Whether a screen that asks for the record's day, for its client or its worker, is told that the phone has it whole.
function claimsToHave(device, user, entity, record) {
  const { clientId, userId, day } = record;
  const byClient = clientId && (user.role === 'supervisor' || isFor(user.clientIds, entity, record));
  const byWorker = user.role === 'supervisor' && isOwn({ id: userId }, entity, record);

  return [byClient && { clientId }, byWorker && { userId }].some(
    (party) => party && day && device.isComplete(entity, { ...party, from: day, to: day }),
  );
}

// The clients whose history the phone must have: a few assigned ones, those whom she has visited, and any that it says it follows.
function followedBy(device, user, { visits }, today) {
  const visited = visits.filter(
    ({ userId, day, deleted }) => userId === user.id && !deleted && day > addDays(today, -35),
  );

  return [
    ...(user.clientIds.length <= 20 ? user.clientIds : []),
    ...visited.filter(({ day }) => day <= today).map(({ clientId }) => clientId),
    ...device.state().storage.progress.scope.clientIds,
  ];
}

// Compares a phone that has had time to settle with the server. Gives the problems.
export async function checkPhone(world, device) {
  const server = await world.everything();
  const { timezone } = world.server.agency;
  const user = server.users.find(({ id }) => id === device.userId);
  const today = dayOf(device.now(), timezone);
  const scope = { user, followed: followedBy(device, user, server, today), today };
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

    const isDue = (one) => mustHave(scope, entity, one) || (user.active && claimsToHave(device, user, entity, one));
    const hasAllOpen = current === 'open' && device.isComplete(entity, { current: true });

    // No screen shows a conflict about a dose of a client whom she has lost.
    const isShown = ({ sync, givenIds, record }) => !sync && (!givenIds || mayHave(user, 'medAdmins', record));

    for (const record of hasAllOpen ? open.filter(isShown) : [])
      if (server[entity].find(({ id }) => id === record.id)?.status !== 'open')
        report('NO LONGER OPEN', entity, record);

    for (const record of server[entity].filter(isDue)) {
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
