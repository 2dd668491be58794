import difference from 'lodash/difference.js';

import { mayRead } from '../../../domain/records/access.js';
import { MOST_IN_VALUES } from '../../../domain/records/query.js';
import { buildsOn } from '../../../domain/records/revisions.js';
import { parseSyncItem } from '../../../domain/records/sync-item.js';
import { FIRST_FORMAT, FORMAT } from '../../../domain/versions/format.js';
import { isTooNew, withDependents } from '../../../domain/versions/too-new.js';
import { encodable, hasStorableShape } from '../records/storable.js';
import { inUnit } from '../records/unit-of-work.js';
import { conflictOf } from './find-conflicts.js';
import { readAhead, settleItem } from './settle-item.js';

async function settleAll(unit, { user, items, clockErrorMs, presumedNew = [] }) {
  const verdicts = [];
  const readable = (entity, record) => (record && mayRead(user, entity, record) ? record : null);

  for (const { entity, record } of presumedNew) unit.presumeNew(entity, record.id);
  await Promise.all(items.map((item) => readAhead(unit, user, item)));
  for (const item of items) verdicts.push(await settleItem(unit, { user, item, clockErrorMs }));

  return Promise.all(
    items.map(async (item, index) => ({
      opId: item.opId,
      ...verdicts[index],
      record: readable(item.entity, await unit.get(item.entity, item.record.id)),
      conflict: verdicts[index].status === 'applied' ? null : readable('conflicts', await conflictOf(unit, user, item)),
    })),
  );
}

// An item that fails alone gets no answer, nor do the items that build on it, and the phone sends those again later.
async function settleSingly(settle, items, onFailure) {
  const stuck = new Set();
  const answers = [];

  for (const item of items) {
    try {
      if (buildsOn(item.record, stuck)) stuck.add(item.record.id);
      else answers.push(...(await settle([item])));
    } catch (error) {
      stuck.add(item.record.id);
      onFailure(error);
    }
  }

  return answers;
}

// Answers each item with its verdict and, where the caller may read them, the server's copy and the conflict it made.
export async function settlePush({ database, agency, user, now, onFailure, ...push }) {
  const { format = FIRST_FORMAT, phoneTime = push.sentAt } = push;
  const sent = push.items.map((item) => ({ format, ...item }));
  const tooNew = withDependents(sent, (item) => hasStorableShape(item) && isTooNew(item));
  const items = difference(sent, tooNew);
  const parsed = items.map((item) => (hasStorableShape(item) ? parseSyncItem(encodable(item)) : null));
  const wellFormed = parsed.filter(Boolean);
  const settle = (some, presumedNew) =>
    inUnit(database, { agency, now }, (unit) =>
      settleAll(
        { ...unit, isBacklog: some.length > MOST_IN_VALUES },
        { user, items: some, clockErrorMs: phoneTime - now, presumedNew },
      ),
    );
  // A creation is seldom sent twice, so its record is looked for only once a first try has failed.
  const creations = wellFormed.filter(({ before }) => !before);
  const answers = wellFormed.length
    ? await settle(wellFormed, creations)
        .catch(() => settle(wellFormed))
        .catch(() => settleSingly(settle, wellFormed, onFailure))
    : [];
  const malformed = items.filter((_, index) => !parsed[index]);

  return {
    serverTime: now,
    format: FORMAT,
    // These are apart from the answers, because a phone of format 1 takes any answer but a refusal to mean that it is stored.
    tooNew: tooNew.map(({ opId }) => opId),
    active: user.active,
    // A deactivated worker may not read what is held of her work, so her phone must learn at once why it is not on the record.
    ...(!user.active && { user }),
    answers: [...answers, ...malformed.map(({ opId }) => ({ opId, status: 'refused', cause: 'malformed' }))],
  };
}
