import omit from 'lodash/omit.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';

import { wasGiven } from '../../../domain/slot-status.js';
import { reviewItem, reviseReviewItem } from '../records/review-items.js';
import { slotItemId } from './dose-records.js';

/*
 * A slot has one conflict, which each further given entry opens again. Voiding an entry shows on it but does not close it,
 * since only a supervisor can say that the client had a single dose.
 */
export async function keepDoubleDoseInStep(unit, slotId, entries) {
  const onSlot = entries.filter((entry) => entry.slotId === slotId);

  if (onSlot.length < 2) return;

  const id = slotItemId('doubleDose', slotId);
  const conflict = await unit.get('conflicts', id);
  const known = conflict ? [conflict.record, ...conflict.others].map((entry) => entry.id) : [];
  const given = onSlot.filter(wasGiven);
  const reopens = given.length > 1 && given.some((entry) => !conflict?.givenIds.includes(entry.id));

  if (!reopens && !conflict) return;

  const involved = sortBy(
    onSlot.filter((entry) => wasGiven(entry) || known.includes(entry.id)),
    'givenAt',
    'createdAt',
  );
  const item = reviewItem(unit, {
    id,
    kind: 'doubleDose',
    entity: 'medAdmins',
    record: involved.at(-1),
    others: involved.slice(0, -1).map((entry) => omit(entry, 'history', 'pastRevs')),
    givenIds: given.map((entry) => entry.id),
    userIds: uniq(involved.map(({ userId }) => userId)),
    resolution: null,
  });

  reviseReviewItem(
    unit,
    'conflicts',
    conflict ?? item,
    reopens ? item : omit(item, 'status', 'resolution', 'createdAt'),
  );
}
