// Checks that a phone says "Sent" only if the server has what its user saved, and shows every decision on her work.
import difference from 'lodash/difference.js';
import groupBy from 'lodash/groupBy.js';

import { entities } from '#domain/records/registry.js';
import { sameValue } from '#domain/records/revisions.js';
import { standingOf } from '#domain/standing/standing.js';
import { readOwnWork } from '#src/standing/own-work.js';

import { containsSave, fieldsOf, revisionsOf } from './ledger.js';

/** A phone that knows its worker to be deactivated shows her no records. */
export const showsRecords = (device) => device.state().storage.account.user.active;

// Whether the user has since saved the same fields again. The badge then describes the later save.
const isRedone = (save, later) => save.original && difference(fieldsOf(save), later.flatMap(fieldsOf)).length === 0;

function mayReadSent(save, later, { copy, conflicts }) {
  const conflict = conflicts.find((one) => containsSave(one, save));

  if (!conflict) return revisionsOf(copy).includes(save.opId) || isRedone(save, later);
  if (conflict.status === 'closed' && !conflict.resolution) return isRedone(save, later);

  // After a change was turned down, a later one of hers that went through makes the record read "Sent" again.
  return conflict.resolution?.decision === 'apply' || (conflict.resolution && later.length > 0);
}

/** Checks each "Sent" badge. It can run at any moment, whatever has happened to the phone. */
export async function checkSent(world, device, { ledger, discarded }) {
  const hers = ledger.filter((save) => save.userId === device.userId && save.outcome !== 'failed');
  const madeHere = hers.filter((save) => save.device === device && save.opId && !discarded.has(save.opId));
  const problems = [];

  for (const [entity, saves] of Object.entries(groupBy(madeHere, 'entity'))) {
    const shown = await device.read(entity);
    const work = await device.dispatch(readOwnWork());
    const [stored, conflicts] = [await world.all(entity), await world.all('conflicts')];

    for (const save of saves) {
      const [record, copy] = [shown, stored].map((all) => all.find(({ id }) => id === save.id));
      const others = hers.filter(
        (other) => other.id === save.id && (other.device !== device || hers.indexOf(other) > hers.indexOf(save)),
      );

      if (!record || standingOf(record, work).state !== 'sent') continue;
      world.count('checked: sent');
      if (!mayReadSent(save, others, { copy, conflicts }))
        problems.push(`NOT SENT: ${save.opId} of ${entity}/${save.id}`);
    }
  }

  return problems;
}

// Each decision and each supervisor's edit has a reason that occurs nowhere else. Gives those about this person's work.
function reasonsFor(userId, { log, ledger }) {
  return log.flat().flatMap(({ entity, before, after }) => {
    if (!before || after.userId !== userId) return [];
    // An alert about the schedule, such as a missed visit, is about nobody's own record.
    if (entity === 'alerts' && after.entity === 'shiftPlans') return [];
    if (before.status === 'open' && after.resolution) return [after.resolution.reason];
    if (entities[entity]?.writer !== 'author') return [];

    const arrived = difference(revisionsOf(after), revisionsOf(before));
    const stands = (save) => (field) =>
      sameValue(after[field], save.changes[field]) && !sameValue(before[field], after[field]);

    return arrived.length > 1
      ? []
      : ledger
          .filter(
            (save) =>
              save.opId === arrived[0] && save.opId && save.userId !== userId && fieldsOf(save).some(stands(save)),
          )
          .map(({ reason }) => reason);
  });
}

/** Checks that a phone which has had time to sync shows every decision on its user's work. */
export async function checkDecisions(world, device, facts) {
  const { unseen } = await device.dispatch(readOwnWork());
  const reasons = reasonsFor(device.userId, facts);

  world.count('checked: decision', reasons.length);

  return difference(
    reasons,
    unseen.map(({ reason }) => reason),
  ).map((reason) => `NEVER TOLD: ${device.userId} of the decision ${reason}`);
}
