// Checks that a field changes only when someone who saw its value changed it.
import difference from 'lodash/difference.js';
import pick from 'lodash/pick.js';
import union from 'lodash/union.js';

import { entities } from '#domain/records/registry.js';
import { changedFields, sameValue, valuesOf } from '#domain/records/revisions.js';

import { containsSave, fieldsOf, revisionsOf } from './ledger.js';
import { closedIn } from './server-log.js';

const DERIVED = ['day', 'outsideRadius'];

/** The server passes a house's plans to another resident when the one that they name leaves. */
export const setByServer = (entity, { placeId }) =>
  entity === 'shiftPlans' && placeId ? ['clientId', 'locationId'] : [];

// What a decision in Review may write besides the change that waited.
const DECIDED = {
  incidents: ['deleted'],
  medAdmins: ['voided', 'voidReason'],
  visits: ['status', 'deleted', 'correctedInAt', 'correctedOutAt', 'correctedBy', 'correctionReason'],
};

// A list is followed entry by entry. Each change of an order has instructions of its own.
export const ENTRIES_OF = {
  allergies: (allergies) => allergies,
  programIds: (ids) => ids,
  versions: (versions) => versions.map(({ stopped, instructions }) => (stopped ? 'stop' : (instructions ?? 'first'))),
};

/** The entries of a list that one copy of a record has beyond another's. An order can gain a second stop. */
export function gained(field, from, to) {
  const [had, has] = [from, to].map((record) => ENTRIES_OF[field](record[field]));

  return union(difference(has, had), field === 'versions' ? has.slice(had.length) : []);
}

function wasMeant(field, { before, after }, saves) {
  const touching = saves.filter((save) => fieldsOf(save).includes(field));

  if (!ENTRIES_OF[field]) return touching.some(({ changes }) => sameValue(changes[field], after[field]));

  const added = touching.flatMap(({ original, changes }) => gained(field, original, changes));
  // A change that is applied to a stopped order is stored as another stop, since the order stays stopped.
  const staysStopped = field === 'versions' && before.versions.at(-1).stopped ? ['stop'] : [];
  const removed = touching.flatMap(({ original, changes }) => gained(field, changes, original));

  return (
    [
      difference(gained(field, before, after), added, staysStopped),
      difference(gained(field, after, before), removed),
    ].flat().length === 0
  );
}

function unmeantFields(write, writes, ledger) {
  const { entity, before, after } = write;
  const newRevisions = difference(revisionsOf(after), revisionsOf(before));
  const conflicts = writes.filter((other) => other.entity === 'conflicts').map((other) => other.after);
  const tookEffect = (save) =>
    save.outcome === 'unknown' || newRevisions.includes(save.opId) || conflicts.some((one) => containsSave(one, save));
  const saves = ledger.filter((save) => save.id === after.id && save.outcome !== 'failed' && tookEffect(save));
  const decided = closedIn(writes).length > 0 ? (DECIDED[entity] ?? []) : [];
  const fields = difference(Object.keys(entities[entity].schema.shape), DERIVED, decided, setByServer(entity, after));

  return changedFields(pick(before, fields), valuesOf(after, fields)).filter((field) => !wasMeant(field, write, saves));
}

export const checkFields = ({ log, ledger }) =>
  log.flatMap((writes) =>
    writes
      .filter(({ entity, before }) => before && entities[entity]?.schema)
      .flatMap((write) =>
        unmeantFields(write, writes, ledger).map(
          (field) => `CHANGED BY NOBODY: ${field} of ${write.entity}/${write.after.id}`,
        ),
      ),
  );
