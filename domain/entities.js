import { mergeOrders } from './order-arrival.js';
import { sameValue } from './revisions.js';
import { addendumSchema } from './schemas/addenda.js';
import { administrationSchema, omissionSchema } from './schemas/doses.js';
import { goalSchema, trialSchema } from './schemas/goals.js';
import { incidentSchema, noteSchema } from './schemas/notes.js';
import { holdSchema, orderSchema } from './schemas/orders.js';
import { clientSchema, locationSchema, programSchema } from './schemas/roster.js';
import { timeRequestSchema, visitSchema } from './schemas/visits.js';
import { waiverNoteSchema } from './schemas/waiver.js';

/*
 * One row for each collection under agencies/{id}. Storage, sync and the server all read this table.
 *
 * owner        who writes it: its 'author', the 'agency' through its supervisors, or only the 'server'
 * edits        the 'latest' wins field by field, the server's copy is 'kept' and a conflict saved, or there are 'none'
 * lists        fields in which crossing edits keep each other's additions and removals
 * merge        ({ item, current, changes, now, timezone }) => the verdict on an edit that crossed another, or null to go by `edits`
 * correctable  fields that a supervisor may change, with a reason, although `edits` is 'none'
 * direct       the phone writes a new one straight to Firestore, under the rules
 * history      the record carries its earlier values, and only a supervisor removes it, unless `authorDeletes`
 * datedBy      the first of these fields that is set gives its `day`: an instant's day, or a parent's
 * movesDay     an edit may take it to another day
 * assigneesOnly    one from a worker who no longer has the client always waits for a supervisor
 * shownWhileHeld   a new one that waits for a supervisor is stored meanwhile, marked `held`
 * parents      fields that name another record of the same client
 * readers      who reads it besides supervisors: all 'members', those assigned to its 'client', or 'nobody'
 * ofClient     a supervisor's phone also downloads it client by client, although `readers` is 'nobody'
 * ownField     the field by which a worker reads her own, whatever her assignments
 * period       a bucket on the phone holds a 'day' or a 'week'; without one, it holds records of every age
 * splitBy      buckets are also split by 'client', or into the worker's 'own' and the rest
 * keepDays     how far back a phone downloads for the clients it follows
 * agencyDays   how far back a supervisor downloads for the whole agency; null for only the clients she follows
 * current      what is kept at hand whatever its age: the 'open' ones, each order's 'latest' doses, or the 'live' ones
 *              by `mattersUntil`
 */
const setUp = { owner: 'agency', edits: 'latest', readers: 'client', keepDays: Infinity, agencyDays: Infinity };
const carePlan = { ...setUp, splitBy: 'client', current: 'live' };
const care = { owner: 'author', edits: 'none', readers: 'client', period: 'day', keepDays: 35, agencyDays: null };
const review = { owner: 'server', readers: 'nobody', period: 'week', keepDays: 35, agencyDays: 0, current: 'open' };

export const entities = {
  users: { ...setUp, owner: 'server', readers: 'nobody' },
  programs: { ...setUp, schema: programSchema, readers: 'members', lists: ['serviceCodes'] },
  clients: { ...setUp, schema: clientSchema, lists: ['allergies', 'programIds'] },
  locations: { ...setUp, schema: locationSchema },
  medOrders: { ...carePlan, schema: orderSchema, edits: 'kept', merge: mergeOrders },
  goals: { ...carePlan, schema: goalSchema },
  holds: {
    ...carePlan,
    schema: holdSchema,
    owner: 'author',
    edits: 'kept',
    history: true,
    datedBy: ['createdAt'],
    assigneesOnly: true,
    parents: { orderId: 'medOrders', endsHoldId: 'holds' },
  },
  visits: {
    ...care,
    schema: visitSchema,
    datedBy: ['inAt'],
    edits: 'kept',
    // Approving a running visit's start makes no new revision, and a correction made without seeing it has still crossed it.
    merge: ({ item, current, changes }) =>
      'correctedInAt' in changes && !sameValue(item.before?.correctedInAt, current.correctedInAt)
        ? { status: 'conflict', cause: 'stale', changes }
        : null,
    history: true,
    parents: { locationId: 'locations' },
    readers: 'nobody',
    ofClient: true,
    ownField: 'userId',
    splitBy: 'own',
    agencyDays: 35,
    current: 'open',
  },
  visitSummaries: { ...care, owner: 'server', period: 'week' },
  timeRequests: {
    ...care,
    schema: timeRequestSchema,
    datedBy: ['visitId', 'firstRequestId', 'inAt'],
    parents: { locationId: 'locations', visitId: 'visits', firstRequestId: 'timeRequests' },
    readers: 'nobody',
    ownField: 'userId',
    period: 'week',
    agencyDays: 35,
  },
  medAdmins: {
    ...care,
    schema: administrationSchema,
    datedBy: ['scheduledAt', 'givenAt'],
    // The client has had the dose whatever the supervisor decides, so colleagues must see it on its slot.
    shownWhileHeld: true,
    edits: 'kept',
    history: true,
    parents: { orderId: 'medOrders' },
    agencyDays: 2,
    current: 'latest',
  },
  omissions: {
    ...care,
    schema: omissionSchema,
    datedBy: ['scheduledAt'],
    edits: 'kept',
    history: true,
    parents: { orderId: 'medOrders' },
    period: 'week',
    agencyDays: 2,
  },
  notes: {
    ...care,
    schema: noteSchema,
    datedBy: ['createdAt'],
    edits: 'latest',
    history: true,
    authorDeletes: true,
    direct: true,
    period: 'week',
    splitBy: 'client',
    keepDays: Infinity,
  },
  incidents: {
    ...care,
    schema: incidentSchema,
    datedBy: ['startAt'],
    movesDay: true,
    edits: 'latest',
    // An injury that is added to an incident which a supervisor has removed would otherwise reach nobody.
    merge: ({ current, changes }) =>
      current.deleted && changes.injury ? { status: 'conflict', cause: 'stale', changes } : null,
    history: true,
    period: 'week',
    agencyDays: 35,
  },
  goalTrials: {
    ...care,
    schema: trialSchema,
    datedBy: ['at'],
    edits: 'latest',
    direct: true,
    parents: { goalId: 'goals' },
  },
  goalCounts: { ...carePlan, owner: 'server', readers: 'nobody', agencyDays: 0 },
  waiverNotes: {
    ...care,
    schema: waiverNoteSchema,
    datedBy: ['visitId'],
    correctable: ['units', 'serviceCode', 'voided', 'voidReason'],
    history: true,
    parents: { visitId: 'visits' },
    period: 'week',
  },
  addenda: {
    ...care,
    schema: addendumSchema,
    datedBy: ['waiverNoteId', 'medAdminId'],
    parents: { waiverNoteId: 'waiverNotes', medAdminId: 'medAdmins' },
    period: 'week',
  },
  conflicts: { ...review, ownField: 'userIds' },
  alerts: review,
  decisions: {
    owner: 'server',
    readers: 'nobody',
    ownField: 'userId',
    keepDays: Infinity,
    agencyDays: null,
    current: 'live',
  },
};

// No edit changes these, nor a record's parents.
export const fixedFields = (entity) => [
  ...['id', 'agencyId', 'userId', 'authorName', 'createdAt', 'clientId'],
  ...Object.keys(entities[entity].parents ?? {}),
];
