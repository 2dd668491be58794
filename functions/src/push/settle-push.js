import difference from 'lodash/difference.js';

import { mayReadInAnswer } from '../../../domain/records/access.js';
import { asSender } from '../../../domain/records/renewal.js';
import { buildsOn } from '../../../domain/records/revisions.js';
import { parseSyncItem } from '../../../domain/records/sync-item.js';
import { FIRST_FORMAT, FORMAT } from '../../../domain/versions/format.js';
import { isTooNew, withDependents } from '../../../domain/versions/too-new.js';
import { encodable, hasStorableShape } from '../records/storable.js';
import { inUnit } from '../records/unit-of-work.js';
import { conflictOf } from './find-conflicts.js';
import { readAhead, settleItem } from './settle-item.js';

async function settleAll(unit, { user, items, clockErrorMs }) {
  const verdicts = [];
  const readable = (entity, record) => (record && mayReadInAnswer(user, entity, record) ? record : null);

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

// Once a whole push has failed, gives each item a transaction of its own, so that one cannot block the rest. An item that fails
// again gets no answer, nor do those that build on it, and the phone sends them again later.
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

/** Answers each outbox item with its verdict and, where the sender may read them, the server's copy and its conflict. */
export async function settlePush({ database, agency, user, now, signInDueAt = null, onFailure, ...push }) {
  const { format = FIRST_FORMAT, phoneTime = push.sentAt } = push;
  const sent = push.items.map((item) => ({ format, ...item }));
  const tooNew = withDependents(sent, (item) => hasStorableShape(item) && isTooNew(item));
  const items = difference(sent, tooNew);
  const parsed = items.map((item) => (hasStorableShape(item) ? parseSyncItem(encodable(item)) : null));
  const wellFormed = parsed.filter(Boolean);
  const clockErrorMs = phoneTime - now;
  const sender = asSender(user, signInDueAt, now);
  const settle = (some) =>
    inUnit(database, { agency, now }, (unit) => settleAll(unit, { user: sender, items: some, clockErrorMs }));
  const answers = wellFormed.length
    ? await settle(wellFormed).catch(() => settleSingly(settle, wellFormed, onFailure))
    : [];
  const malformed = items.filter((_, index) => !parsed[index]);

  return {
    serverTime: now,
    format: FORMAT,
    signInDueAt,
    // These are apart from the answers, because a phone of format 1 takes any answer but a refusal to mean that it is stored.
    tooNew: tooNew.map(({ opId }) => opId),
    active: user.active,
    // A deactivated worker can no longer read her conflicts. Her own document tells her phone why her work needs approval.
    ...(!user.active && { user }),
    answers: [...answers, ...malformed.map(({ opId }) => ({ opId, status: 'refused', cause: 'malformed' }))],
  };
}
