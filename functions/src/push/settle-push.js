import { mayRead } from '../../../domain/access.js';
import { buildsOn } from '../../../domain/revisions.js';
import { parseSyncItem } from '../../../domain/schemas/sync-item.js';
import { inUnit } from '../records/unit-of-work.js';
import { conflictIdOf, readAhead, settleItem } from './settle-item.js';

async function settleAll(unit, { user, items, clockErrorMs }) {
  const verdicts = [];
  const readable = async (entity, id) => {
    const record = await unit.get(entity, id);

    return record && mayRead(user, entity, record) ? record : null;
  };

  await Promise.all(items.map((item) => readAhead(unit, user, item)));
  for (const item of items) verdicts.push(await settleItem(unit, { user, item, clockErrorMs }));

  return Promise.all(
    items.map(async (item, index) => ({
      opId: item.opId,
      ...verdicts[index],
      record: await readable(item.entity, item.record.id),
      conflict: await readable('conflicts', conflictIdOf(user, item)),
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
export async function settlePush({ database, agency, user, now, sentAt, items, onFailure }) {
  const parsed = items.map(parseSyncItem);
  const wellFormed = parsed.filter(Boolean);
  const settle = (some) =>
    inUnit(database, { agency, now }, (unit) => settleAll(unit, { user, items: some, clockErrorMs: sentAt - now }));
  const answers = wellFormed.length
    ? await settle(wellFormed).catch(() => settleSingly(settle, wellFormed, onFailure))
    : [];
  const malformed = items.filter((_, index) => !parsed[index]);

  return {
    serverTime: now,
    active: user.active,
    answers: [...answers, ...malformed.map(({ opId }) => ({ opId, status: 'refused', cause: 'malformed' }))],
  };
}
