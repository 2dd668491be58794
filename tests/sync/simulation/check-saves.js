import difference from 'lodash/difference.js';

import { isMarkedAt } from '#domain/groups/stays.js';
import { entities } from '#domain/records/registry.js';
import { sameValue } from '#domain/records/revisions.js';

import { ENTRIES_OF, gained, setByServer } from './check-fields.js';
import { containsSave, fieldsOf, revisionsOf } from './ledger.js';

// Many edits write the same values to these fields, so a final value cannot be traced to one save. check-fields.js
// checks them write by write.
const SHARED_FIELDS = ['status', 'correctedBy', 'outLat', 'outLng', 'outAccM', 'injury', 'deleted', 'voided'];

// An entry that a save added to a list stays until someone who saw it removes it.
function keepsEntries(save, field, copy, rivals) {
  const removed = rivals
    .filter((rival) => fieldsOf(rival).includes(field))
    .flatMap(({ original, changes }) => gained(field, changes, original));

  return difference(gained(field, save.original, save.changes), ENTRIES_OF[field](copy[field]), removed).length === 0;
}

// A saved value may be replaced by someone who saw it, by a supervisor's decision, or by a later edit where the latest
// edit wins.
function wasReplaced(save, field, { rivals, decided }) {
  const sawIt = (rival) => fieldsOf(rival).includes(field) && sameValue(rival.original[field], save.record[field]);
  // The server moves updatedAt on by a millisecond for each edit from a slower clock.
  const isLater = (rival) =>
    fieldsOf(rival).includes(field) &&
    (!rival.record || rival.record.updatedAt + rivals.length >= save.record.updatedAt);

  return (
    rivals.some(sawIt) ||
    // Choosing a worker's clock-out sets a supervisor's correction aside.
    decided.some(({ changes }) => field in changes || (changes.outAt && field.startsWith('correct'))) ||
    (entities[save.entity].edits === 'latest' && rivals.some(isLater))
  );
}

function lostFields(save, copy, context) {
  const edited = context.rivals.flatMap(fieldsOf);
  // A creation's fields are compared unless another save edited them.
  const created = Object.keys(save.record).filter(
    (field) => !['rev', 'sync', 'updatedAt', 'day', ...edited, ...setByServer(save.entity, copy)].includes(field),
  );

  return (save.original ? fieldsOf(save) : created).filter(
    (field) =>
      !SHARED_FIELDS.includes(field) &&
      !sameValue(copy[field], save.record[field]) &&
      !(ENTRIES_OF[field] ? keepsEntries(save, field, copy, context.rivals) : wasReplaced(save, field, context)),
  );
}

// Marking a resident as leaving or returning goes on from her stays, as a clock-out does from a clock-in, and needs no history.
const wasMarkedOn = (save, rivals) =>
  save.entity === 'attendances' &&
  rivals.some(
    ({ original, record }) =>
      original &&
      record &&
      sameValue(original.stays, save.record.stays) &&
      isMarkedAt(original.stays, record.stays, record.updatedAt),
  );

const changedSilently = (save, copy, { rivals }) =>
  entities[save.entity].history &&
  !wasMarkedOn(save, rivals) &&
  fieldsOf(save).some(
    (field) =>
      ![copy, ...(copy.history ?? []).flatMap(({ before, superseded }) => [before, superseded ?? {}])].some((values) =>
        sameValue(values[field], save.record[field]),
      ),
  );

// Care that happened is always stored. A refusal is right only if a parent record is missing, or the save needs a role
// that its author has lost.
function deservesRefusal(save, { ledger, server, demoted }) {
  const origin = (id) => ledger.find((other) => other.id === id && !other.original) ?? {};
  const { orphan, parentId } = origin(save.id);
  const parentNeedsApproval = server.conflicts.some(({ recordId, kind }) => recordId === parentId && kind === 'held');
  const usesPower =
    entities[save.entity].writer === 'supervisors' ||
    save.record.userId !== save.userId ||
    save.record.correctedBy ||
    (save.changes && 'shiftLinked' in save.changes) ||
    save.record.kind === 'hold' ||
    (save.entity === 'visits' && save.record.deleted);

  return orphan || origin(parentId).orphan || parentNeedsApproval || (usesPower && demoted.has(save.userId));
}

// What became of one saved change. A result in capitals, such as LOST, fails the run.
function fateOf(save, facts) {
  const { ledger, server, refused, discarded } = facts;
  const { entity, id, opId } = save;
  const copy = server[entity].find((record) => record.id === id);
  const revisions = revisionsOf(copy).filter((rev) => rev.includes(opId));
  const setAside = server.conflicts.filter((conflict) => containsSave(conflict, save));
  const context = {
    rivals: ledger.filter((other) => other !== save && other.id === id && other.outcome !== 'failed'),
    decided: server.conflicts.filter(({ recordId, resolution }) => recordId === id && resolution?.decision === 'apply'),
  };
  const laterSaves = ledger
    .slice(ledger.indexOf(save) + 1)
    .filter((other) => other.id === id && other.userId === save.userId);
  // A new dose that needs approval is stored as a dose as well as set aside, so it appears twice.
  const onSlot = entity === 'medAdmins' && setAside[0]?.kind === 'held' && setAside[0].changes.id;

  if (revisions.length + setAside.length > (onSlot ? 2 : 1)) return 'DOUBLED';
  if (copy && copy.userId !== save.record.userId) return 'UNDER ANOTHER NAME';

  if (setAside.length > 0) {
    const [{ userId, kind, changes }] = setAside;

    if (userId !== save.userId) return 'UNDER ANOTHER NAME';

    // A run of edits waits as one item, in its final state.
    const redone = laterSaves.filter((other) => !other.opId || containsSave(setAside[0], other)).flatMap(fieldsOf);

    return difference(fieldsOf(save), redone).every((field) => sameValue(changes[field], save.record[field]))
      ? kind
      : 'ALTERED';
  }

  if (revisions.length > 0) {
    if (lostFields(save, copy, context).length > 0) return 'OVERWRITTEN';

    return changedSilently(save, copy, context) ? 'MISSING FROM HISTORY' : 'applied';
  }

  if (refused.has(opId)) return deservesRefusal(save, facts) ? 'refused' : 'WRONGLY REFUSED';
  if (discarded.has(opId)) return 'discarded at sign-out';

  // An edit of a refused creation carries the whole record.
  const setAsideWhole = server.conflicts.some(
    ({ changes }) => changes?.id === id && changes.updatedAt > save.record.updatedAt,
  );
  // A refused edit leaves the phone once its author has changed the same fields again.
  const redone = laterSaves.filter(({ device }) => device === save.device).flatMap(fieldsOf);
  const corrected =
    save.original && deservesRefusal(save, facts) && fieldsOf(save).every((field) => redone.includes(field));

  return setAsideWhole || corrected ? 'replaced by a later edit' : 'LOST';
}

function cameFromNowhere({ ledger, server }, ownerId) {
  const isKnown = ({ id, userId }) =>
    userId === ownerId ||
    server.shiftReplies.some(({ planId }) => planId === id) ||
    ledger.some((save) => id.includes(save.id) && save.outcome !== 'failed');

  return Object.keys(entities)
    .filter((entity) => entities[entity].schema)
    .flatMap((entity) =>
      server[entity].filter((record) => !isKnown(record)).map(({ id }) => `NEVER SAVED: ${entity}/${id}`),
    );
}

// Accounts for every change that a screen called saved, and for every record on the server. Gives the problems.
export function checkSaves({ count, staff }, facts) {
  const problems = cameFromNowhere(facts, staff.owner.id);

  for (const save of facts.ledger.filter(({ outcome }) => outcome === 'saved')) {
    const fate = fateOf(save, facts);
    const kind = save.original ? 'edit' : 'creation';

    count(`${kind}s saved`);
    count(`fate: ${fate}`);
    if (fate === fate.toUpperCase()) problems.push(`${fate}: ${kind} ${save.opId} of ${save.entity}/${save.id}`);
  }

  return problems;
}
