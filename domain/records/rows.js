/**
 * A row describes one entity: a kind of record, kept in the collection of that name under agencies/{id}. Storage, sync and
 * the server's push know an entity only by its row. docs/architecture.md has the steps for adding one.
 *
 * @typedef {Access & Editing & Arriving & Keeping & Naming} Row
 */

/**
 * @typedef {object} Access Whose a record is, and who may read and write it.
 * @property {'client' | 'worker' | 'agency'} belongsTo A client's record has a `clientId`, and only someone who serves that
 *   client may send one. The other two need no client, and a change of assignments does not affect them.
 * @property {'author' | 'supervisors' | 'server'} writer With 'author', any member creates and edits her own, and a
 *   supervisor who edits someone else's gives a reason. With 'server', no phone writes it.
 * @property {import('zod').ZodObject} [schema] The fields that a phone writes. Absent if only the server writes.
 * @property {'members' | 'assignees' | 'supervisors'} readers Who reads it: every active member, the workers assigned to its
 *   client, or only supervisors, who read everything. firestore.rules must say the same.
 * @property {string} [ownField] The field that names a worker who reads it whatever `readers` says. `userIds` is a list.
 * @property {(request: import('./access.js').WriteRequest) => string | null} [refusal] This entity's own limits on who
 *   changes which field. Gives the cause for refusing the write, or null.
 */

/**
 * @typedef {object} Editing What happens to edits. Two edits cross when neither author had seen the other's.
 * @property {'latest' | 'kept' | 'none'} [edits] With 'latest', crossing edits are merged, and the later one wins a field that
 *   both changed. With 'kept', the server's copy stays and the second edit goes to Review. With 'none', the record is
 *   read-only once sent, so an edit needs approval.
 * @property {string[]} [lists] List fields in which crossing edits keep each other's additions and removals.
 * @property {(crossing: { item, current, changes, now, timezone }) => import('./verdict-kinds.js').Verdict | null} [merge]
 *   Decides a crossing edit in a special case, or gives null to go by `edits`. `current` is the server's copy.
 * @property {number} [locksAfter] Milliseconds after its creation from which its author's edits need approval.
 * @property {string[]} [correctable] Fields that a supervisor may change, with a reason, although `edits` is 'none'.
 * @property {boolean} [history] The record carries its earlier values, and only a supervisor removes it.
 * @property {boolean} [authorDeletes] Its author may remove it too, although it has `history`.
 * @property {boolean} [movesDay] An edit may take it to another day. Otherwise such an edit is refused.
 */

/**
 * @typedef {object} Arriving How a new record reaches the server, and what is checked there.
 * @property {boolean} [direct] The phone writes a new one straight to Firestore, which takes a `create` rule for it.
 * @property {Record<string, string>} [parents] The fields that name another record, each with that record's entity. The
 *   parent must exist, and no edit changes these fields.
 * @property {string[]} [sharedParents] The entities among its `parents` whose record may be another client's. A record that
 *   names this one may then name that parent too.
 * @property {string[]} [datedBy] The first of these fields that is set gives the record's `day`: the day of that instant, or
 *   the day of that parent.
 * @property {string} [happenedAt] The field with the instant at which it happened. One in the future is flagged.
 * @property {Record<string, (record, related: { client, program }) => boolean>} [arrivalFlags] Flags that are decided once,
 *   when the record arrives, each with its test.
 * @property {boolean} [needsOldestFormat] One that an app below the agency's `oldestFormat` made is stored with `outdatedApp`.
 * @property {boolean} [assigneesOnly] One from a worker who has lost the client always needs approval, however recent the loss.
 * @property {boolean} [shownBeforeApproval] A new one that needs approval is stored meanwhile, so that colleagues see it.
 * @property {(record) => boolean} [shownIfRefused] Whether a new one that the server refused still counts on its author's
 *   phone. Otherwise it is left out of every list and total.
 */

/**
 * @typedef {object} Keeping What a phone downloads, and how it groups the records into buckets on its disk.
 * @property {'day' | 'week'} [period] The days in one bucket. Without it, records of every age are downloaded and kept together.
 * @property {'client' | 'own'} [splitBy] Buckets are also split by client, or into the user's own records and the rest. With
 *   'own', her phone downloads her own of every age.
 * @property {number} keepDays How many days back a phone downloads, for the clients that it follows and for its own user.
 * @property {number} [assignedDays] How many days back a caregiver's phone downloads for every assigned client, followed or
 *   not. It is for what safe care needs at an unplanned door, and costs a listener for each 30 clients.
 * @property {number | null} agencyDays How many days back a phone that may read the whole agency's downloads them. With 0 it
 *   only hears of changes. With null even a supervisor's phone goes client by client.
 * @property {boolean} [agencyOnDemand] Although `agencyDays` is null, a supervisor's screen may ask for the whole agency's or
 *   for a worker's. Her phone then follows that party. It is for dated entities.
 * @property {number} [sinceFormat] The format that added this entity. A phone does not ask an older server for it.
 * @property {boolean} [ofClient] A supervisor's phone also downloads it client by client, although workers' phones cannot.
 * @property {'open' | 'latest' | 'live'} [current] Which records are kept at hand whatever their age: those whose `status`
 *   is 'open', those that `latest` picks, or those whose `mattersUntil` has not passed.
 * @property {string} [workerField] The field, never edited, that names the worker whom a record is for. A query with `current`
 *   and `mine` then gives the user's stored ones without reading everyone's. It leaves no unsent record out.
 * @property {{ reads: string[], mayHavePassed: (record, related) => boolean }} [passing] For live records that the server can pass
 *   to a client whom the user does not serve. No stream reports that, so a caregiver's pull asks about each that `mayHavePassed`.
 *   `related` has the records of the entities in `reads`, by entity and id. Those must be undated and not split.
 * @property {Latest} [latest] Needed when `current` is 'latest'.
 * @property {(record) => number} [endsAt] For a live record that also ends when its client is archived: the instant at which it
 *   would otherwise stop mattering.
 */

/**
 * @typedef {object} Latest Picks a client's newest records in each of several groups, such as each order's last doses. It is
 *   for rows whose `readers` are 'assignees', and needs an index on `clientId`, `per`, the fields of `where` and `by` descending.
 * @property {string} per The field whose value is a record's group.
 * @property {string[]} [groups] Every value of that field. Leave it out if `per` is one of the row's `parents`: the groups are
 *   then the client's records of that entity, except archived ones.
 * @property {string} by The instant that says which record is newest.
 * @property {number} count How many of each group are kept.
 * @property {[string, '==', unknown][]} [where] Only the records that pass these filters count.
 */

/**
 * @typedef {object} Naming
 * @property {(record) => Partial<import('./record-subject.js').Subject>} [describe] What Review, the audit trail and Unsent
 *   work need to name a record in one line and to open it, beyond its id, day, client and author.
 */

// Rows are made by spreading one of these and overriding what differs.

/** What supervisors enter about a client beforehand. Phones keep all of it. */
export const setUp = {
  belongsTo: 'client',
  writer: 'supervisors',
  edits: 'latest',
  readers: 'assignees',
  keepDays: Infinity,
  assignedDays: Infinity,
  agencyDays: Infinity,
};

/** What supervisors enter for the whole agency, and every member reads. */
export const agencySetUp = { ...setUp, belongsTo: 'agency', readers: 'members' };

/** A client's set-up that piles up over the years, so that the live records are kept apart from the rest. */
export const carePlan = { ...setUp, splitBy: 'client', current: 'live' };

/** What a worker records about a client on one day. */
export const care = {
  belongsTo: 'client',
  writer: 'author',
  edits: 'none',
  readers: 'assignees',
  period: 'day',
  keepDays: 35,
  agencyDays: null,
};

/** Spread after one of the above: only the worker named in `userId` and supervisors read it. */
export const hiddenFromColleagues = { readers: 'supervisors', ownField: 'userId' };
