import difference from 'lodash/difference.js';

import { entities } from '#domain/records/registry.js';
import { sameValue } from '#domain/records/revisions.js';

import { ENTRIES_OF, gained } from './check-fields.js';
import { fieldsOf, holdsSave, revisionsOf } from './ledger.js';

// Other edits write these same values, so they cannot be followed to the end. check-fields.js follows them write by write.
const SHARED_FIELDS = ['status', 'correctedBy', 'outLat', 'outLng', 'outAccM', 'injury', 'deleted', 'voided'];

// An entry that a save added to a list stays until someone who saw it removes it.
function keepsEntries(save, field, copy, rivals) {
  const removed = rivals
    .filter((rival) => fieldsOf(rival).includes(field))
    .flatMap(({ original, changes }) => gained(field, changes, original));

  return difference(gained(field, save.original, save.changes), ENTRIES_OF[field](copy[field]), removed).length === 0;
}

// A value may give way to an edit by someone who saw it, to a supervisor's decision, or, where the latest edit wins, to that.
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
  // A supervisor who turns a held dose down voids it.
  const created = Object.keys(save.record).filter(
    (field) => !['rev', 'sync', 'updatedAt', 'day', ...edited].includes(field),
  );

  return (save.original ? fieldsOf(save) : created).filter(
    (field) =>
      !SHARED_FIELDS.includes(field) &&
      !sameValue(copy[field], save.record[field]) &&
      !(ENTRIES_OF[field] ? keepsEntries(save, field, copy, context.rivals) : wasReplaced(save, field, context)),
  );
}

const changedSilently = (save, copy) =>
  entities[save.entity].history &&
  fieldsOf(save).some(
    (field) =>
      ![copy, ...(copy.history ?? []).flatMap(({ before, superseded }) => [before, superseded ?? {}])].some((values) =>
        sameValue(values[field], save.record[field]),
      ),
  );

// Care that happened is always stored, so only a missing parent or a power that the author no longer has explains a refusal.
function deservesRefusal(save, { ledger, server, demoted }) {
  const origin = (id) => ledger.find((other) => other.id === id && !other.original) ?? {};
  const { orphan, parentId } = origin(save.id);
  const parentHeld = server.conflicts.some(({ recordId, kind }) => recordId === parentId && kind === 'held');
  const usesPower =
    entities[save.entity].writer === 'supervisors' ||
    save.record.userId !== save.userId ||
    save.record.correctedBy ||
    save.record.kind === 'hold' ||
    (save.entity === 'visits' && save.record.deleted);

  return orphan || origin(parentId).orphan || parentHeld || (usesPower && demoted.has(save.userId));
}

// What became of one saved change. A fate in capitals breaks a promise.
function fateOf(save, facts) {
  const { ledger, server, refused, discarded } = facts;
  const { entity, id, opId } = save;
  const copy = server[entity].find((record) => record.id === id);
  const revisions = revisionsOf(copy).filter((rev) => rev.includes(opId));
  const setAside = server.conflicts.filter((conflict) => holdsSave(conflict, save));
  const context = {
    rivals: ledger.filter((other) => other !== save && other.id === id && other.outcome !== 'failed'),
    decided: server.conflicts.filter(({ recordId, resolution }) => recordId === id && resolution?.decision === 'apply'),
  };
  const laterSaves = ledger
    .slice(ledger.indexOf(save) + 1)
    .filter((other) => other.id === id && other.userId === save.userId);
  // A held dose also stands on its slot.
  const onSlot = entity === 'medAdmins' && setAside[0]?.kind === 'held' && setAside[0].changes.id;

  if (revisions.length + setAside.length > (onSlot ? 2 : 1)) return 'DOUBLED';
  if (copy && copy.userId !== save.record.userId) return 'UNDER ANOTHER NAME';

  if (setAside.length > 0) {
    const [{ userId, kind, changes }] = setAside;

    if (userId !== save.userId) return 'UNDER ANOTHER NAME';

    // A run of edits waits as one item, in its final state.
    const redone = laterSaves.filter((other) => !other.opId || holdsSave(setAside[0], other)).flatMap(fieldsOf);

    return difference(fieldsOf(save), redone).every((field) => sameValue(changes[field], save.record[field]))
      ? kind
      : 'ALTERED';
  }

  if (revisions.length > 0) {
    if (lostFields(save, copy, context).length > 0) return 'OVERWRITTEN';

    return changedSilently(save, copy) ? 'MISSING FROM HISTORY' : 'applied';
  }

  if (refused.has(opId)) return deservesRefusal(save, facts) ? 'refused' : 'WRONGLY REFUSED';
  if (discarded.has(opId)) return 'discarded at sign-out';

  // An edit of a refused creation carries the whole record.
  const heldWhole = server.conflicts.some(
    ({ changes }) => changes?.id === id && changes.updatedAt > save.record.updatedAt,
  );
  // A refused edit leaves the phone once its author has changed the same fields again.
  const redone = laterSaves.filter(({ device }) => device === save.device).flatMap(fieldsOf);
  const corrected =
    save.original && deservesRefusal(save, facts) && fieldsOf(save).every((field) => redone.includes(field));

  return heldWhole || corrected ? 'replaced by a later edit' : 'LOST';
}

function cameFromNowhere({ ledger, server }, ownerId) {
  const isKnown = ({ id, userId }) =>
    userId === ownerId || ledger.some((save) => id.includes(save.id) && save.outcome !== 'failed');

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
