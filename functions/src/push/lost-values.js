import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';

import { entities } from '../../../domain/records/registry.js';
import { changedFields, sameValue, valuesOf } from '../../../domain/records/revisions.js';
import { tellWorker } from '../records/decisions.js';

/**
 * When two supervisors' edits of one field of a set-up record cross, tells the one whose value was replaced, whichever edit
 * arrived first. Nobody is told of a care record's, since its history keeps both values.
 */
export async function tellOfLostValues(unit, { user, item, current }, saved) {
  const { entity, before, record } = item;
  const { writer, edits, lists = [] } = entities[entity];

  if (writer !== 'supervisors' || edits !== 'latest' || !current || !before) return;

  const contested = changedFields(current, before).filter(
    (field) => !lists.includes(field) && !sameValue(current[field], record[field]),
  );

  if (contested.length === 0) return;

  const trail = await unit.find('audit', [['recordId', '==', current.id]]);
  const entryThatSet = (field) =>
    maxBy(
      trail.filter(({ after }) => after && field in after && sameValue(after[field], current[field])),
      'at',
    );
  const crossings = contested
    .map((field) => ({ field, entry: entryThatSet(field), senderWon: sameValue(saved[field], record[field]) }))
    .filter(({ entry }) => entry && entry.userId !== user.id);

  for (const group of Object.values(groupBy(crossings, ({ entry, senderWon }) => [entry.userId, senderWon]))) {
    const [{ entry, senderWon }] = group;
    const other = { id: entry.userId, displayName: entry.authorName };
    const [winner, loser, lost] = senderWon ? [user, other, current] : [other, user, record];
    const fields = group.map(({ field }) => field);

    tellWorker(unit, {
      kind: 'replaced',
      userId: loser.id,
      actor: winner,
      entity,
      record: saved,
      changes: valuesOf(lost, fields),
    });
  }
}
