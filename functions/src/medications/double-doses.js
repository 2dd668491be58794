import omit from 'lodash/omit.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';

import { nurseHoldOn } from '../../../domain/medications/dose-checks.js';
import { entriesOfSameDose } from '../../../domain/medications/double-doses.js';
import { wasGiven } from '../../../domain/medications/slot-status.js';
import { assignmentTo } from '../../../domain/records/assignment.js';
import { reviewItem, reviseReviewItem, snapshotOf } from '../records/review-items.js';
import { slotItemId } from './slot-records.js';

// The authors who may read the conflict. It contains colleagues' entries, so an author who has since lost the client is
// left out.
async function readersOf(unit, records) {
  const authors = await Promise.all(uniq(records.map(({ userId }) => userId)).map((id) => unit.get('users', id)));

  return authors
    .filter((user) => user && assignmentTo(user, records[0].clientId, unit.now) === 'current')
    .map(({ id }) => id);
}

/*
 * Keeps one conflict for the entries of one dose, which the workers involved can read. Each further given entry reopens
 * the conflict. Voiding an entry does not close it, since only a supervisor can say what the client really had.
 */
async function keepConflictInStep(unit, { kind, key, entries, omission, isRaised }) {
  const id = slotItemId(kind, key);
  const conflict = await unit.get('conflicts', id);
  const known = conflict ? [conflict.record, ...conflict.others].map((entry) => entry.id) : [];
  const given = entries.filter(wasGiven);
  const reopens = isRaised && given.some((entry) => !conflict?.givenIds.includes(entry.id));
  const involved = sortBy(
    entries.filter((entry) => wasGiven(entry) || known.includes(entry.id)),
    'givenAt',
    'createdAt',
  );

  if (involved.length === 0 || (!reopens && !conflict)) return;

  const item = reviewItem(unit, {
    id,
    kind,
    entity: 'medAdmins',
    record: involved.at(-1),
    others: involved.slice(0, -1).map(snapshotOf),
    ...(omission && { omission: snapshotOf(omission) }),
    givenIds: given.map((entry) => entry.id),
    userIds: await readersOf(unit, omission ? [...involved, omission] : involved),
    resolution: null,
  });

  reviseReviewItem(
    unit,
    'conflicts',
    conflict ?? item,
    reopens ? item : omit(item, 'status', 'resolution', 'createdAt'),
  );
}

/** Raises or updates the conflict for a dose that more than one entry says was given. */
export async function keepDoubleDoseInStep(unit, entry, { order, entries: nearby }) {
  const entries = [entry, ...entriesOfSameDose(entry, order, nearby)];

  if (entries.length < 2) return;

  await keepConflictInStep(unit, {
    kind: 'doubleDose',
    // An as-needed dose has no slot, so its conflict goes by the entry that arrived first.
    key: entry.slotId ?? sortBy(entries, 'firstReceivedAt', 'id')[0].id,
    entries,
    isRaised: entries.filter(wasGiven).length > 1,
  });
}

/**
 * Raises or updates the conflict for a dose that one worker gave while another recorded a nurse's instruction to hold
 * it.
 */
export async function keepNurseHoldInStep(unit, slotId, { entries, omissions }) {
  const nurseHold = nurseHoldOn({ slotId }, omissions);
  const omission = nurseHold ?? omissions.find((one) => one.slotId === slotId && one.reason === 'nurseHeld');

  if (!omission) return;

  await keepConflictInStep(unit, {
    kind: 'givenAgainstNurse',
    key: slotId,
    entries: entries.filter((entry) => entry.slotId === slotId),
    omission,
    isRaised: Boolean(nurseHold),
  });
}
