/*
 * One row for each collection under agencies/{id}. Storage, sync and the server all read this table.
 *
 * writer        who writes it: its 'author', the 'agency' through its supervisors, or only the 'server'
 * edits        the 'latest' wins field by field, the server's copy is 'kept' and a conflict saved, or there are 'none'
 * lists        fields in which crossing edits keep each other's additions and removals
 * merge        ({ item, current, changes, now, timezone }) => the verdict on an edit that crossed another, or null to go by `edits`
 * correctable  fields that a supervisor may change, with a reason, although `edits` is 'none'
 * direct       the phone writes a new one straight to Firestore, under the rules
 * history      the record carries its earlier values, and only a supervisor removes it, unless `authorDeletes`
 * datedBy      the first of these fields that is set gives its `day`: an instant's day, or a parent's
 * movesDay     an edit may take it to another day
 * assigneesOnly    one from a worker who no longer has the client always waits for a supervisor
 * shownBeforeApproval   a new one that waits for a supervisor is stored meanwhile, marked `held`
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
export const setUp = {
  belongsTo: 'client',
  writer: 'supervisors',
  edits: 'latest',
  readers: 'assignees',
  keepDays: Infinity,
  agencyDays: Infinity,
};
export const carePlan = { ...setUp, splitBy: 'client', current: 'live' };
export const care = {
  belongsTo: 'client',
  writer: 'author',
  edits: 'none',
  readers: 'assignees',
  period: 'day',
  keepDays: 35,
  agencyDays: null,
};
