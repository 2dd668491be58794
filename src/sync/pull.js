import chunk from 'lodash/chunk.js';

import { DAY } from '#domain/calendar/days.js';
import { codedError } from '#src/errors/coded-error.js';

import { stopFollowingUnneeded } from './following.js';
import { entitiesBehind, LONG_ABSENCE, outOfTouch, skipLongAbsence } from './long-absence.js';
import { removeLostRecords } from './lost-records.js';
import { findPages } from './pages.js';
import { finishAll, MOST_AT_ONCE } from './requests.js';
import { adoptScope } from './scope.js';
import { changesQuery, movedCursors, streamsOf } from './streams.js';

// If the scope gained a client while a stream was being read, the answer lacks her changes, so the cursor must not move.
const movedIfSameScope = (scope, progress, keys, to) =>
  progress.scope === scope ? movedCursors(progress, keys, to) : {};

// Reads and stores a stream's changes. The cursors are those that went with `scope`, since a later scope may lack this stream.
async function catchUp({ server, records }, { scope, cursors }, stream) {
  const query = changesQuery(stream, cursors);
  let found;

  do {
    found = await findPages(server, query, found?.after);

    const last = found.records.at(-1);

    if (last)
      await records.merge({ [stream.entity]: found.records }, (progress) =>
        movedIfSameScope(scope, progress, [stream.key], last.receivedAt),
      );
  } while (found.after);
}

// New cursors start at the server's time. The phone's clock will not do: if it is behind, a pull would read every change since.
async function learnServerTime({ server, records }) {
  const { serverTime, format } = await server.push([]);

  await records.updateProgress(() => ({ serverTime, serverFormat: format }));
}

async function pullChanges(context) {
  const { server, records, account, clock, userId, onStatus } = context;
  // The cursors end at this `serverTime`. It is taken before any read, so the pull finds every change up to it.
  const { serverTime, lastSyncAt } = records.progress();
  const startedAt = clock.now();

  await server.ready();

  const user = await server.get(['users', userId]);

  if (!user) throw codedError('signed-out', 'Sync: the account is gone');

  await account.update({ user });
  // The push before this pull usually brings the server's time, but it may have failed.
  if (!serverTime || startedAt - Math.max(serverTime, lastSyncAt) > LONG_ABSENCE) await learnServerTime(context);
  await adoptScope(context, user);
  if (!user.active) return;
  context.renewal.requireReads();

  // Firestore's rules also check the role in the user's token, so the token is renewed if her role has changed.
  await server.ready(user.role);

  // With a day of changes missing, screens would show work that was done as not done. They say "not downloaded" meanwhile.
  const behind = entitiesBehind(records.progress(), userId, DAY);

  if (behind.length > 0) onStatus({ behind: Object.fromEntries(behind.map((entity) => [entity, true])) });
  await stopFollowingUnneeded(context);
  await skipLongAbsence(context);

  const { scope, cursors } = records.progress();
  const streams = streamsOf(scope, userId);
  const readAgency = async () => account.update({ agency: await server.get([]) });
  const unread = new Set(streams);

  async function read(stream) {
    const { entity } = stream;

    await catchUp(context, { scope, cursors }, stream);
    unread.delete(stream);
    if (behind.includes(entity) && ![...unread].some((other) => other.entity === entity))
      onStatus({ behind: { [entity]: false } });
  }

  const tasks = [readAgency, ...streams.map((stream) => () => read(stream))];

  for (const some of chunk(tasks, MOST_AT_ONCE)) await finishAll(some.map((task) => task()));
  await removeLostRecords(context);

  await records.updateProgress((progress) => ({
    ...movedIfSameScope(
      scope,
      progress,
      streams.map(({ key }) => key),
      serverTime ?? 0,
    ),
    firstSyncAt: progress.firstSyncAt ?? progress.serverTime,
    lastSyncAt: startedAt,
  }));
}

/**
 * Reads the user's document, sets the phone's scope from it, and then reads every change within that scope.
 *
 * @param {import('./engine.js').SyncContext} context
 */
export async function pull(context) {
  try {
    await pullChanges(context);
  } finally {
    // After a failed pull, screens stop waiting for the missed changes and show what the phone has, as they do offline.
    context.onStatus({ behind: outOfTouch(context.records.progress(), context.clock.now()) });
  }
}
