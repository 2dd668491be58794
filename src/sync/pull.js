import chunk from 'lodash/chunk.js';

import { DAY } from '#domain/calendar/days.js';
import { codedError } from '#src/errors/coded-error.js';

import { entitiesBehind, LONG_ABSENCE, outOfTouch, skipLongAbsence } from './long-absence.js';
import { findPages } from './pages.js';
import { adoptScope } from './scope.js';
import { changesQuery, movedCursors, streamsOf } from './streams.js';

export const MOST_AT_ONCE = 24;

// Waits for every one before failing, so that nothing is still writing when the next attempt starts.
export async function settleAll(tasks) {
  const failed = (await Promise.allSettled(tasks)).find(({ status }) => status === 'rejected');

  if (failed) throw failed.reason;
}

// A client who joined a stream while it was being read is not in the answer, so the cursor then stays where it is.
const movedWithin = (scope, progress, keys, to) => (progress.scope === scope ? movedCursors(progress, keys, to) : {});

async function catchUp({ server, records }, scope, stream) {
  const query = changesQuery(stream, records.progress().cursors);
  let found;

  do {
    found = await findPages(server, query, found?.after);

    const last = found.records.at(-1);

    if (last)
      await records.merge({ [stream.entity]: found.records }, (progress) =>
        movedWithin(scope, progress, [stream.key], last.receivedAt),
      );
  } while (found.after);
}

// The first cursors start here. Any earlier guess would bring the agency's whole history since then.
async function learnServerTime({ server, records }) {
  const { serverTime, format } = await server.push([]);

  await records.merge({}, () => ({ serverTime, serverFormat: format }));
}

async function pullChanges(context) {
  const { server, records, account, clock, userId, onStatus } = context;
  // Taken before any read, so that it is a time by which the server already had all that this pull will find.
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

  // The rules also read the role in her token, which a promotion leaves behind.
  await server.ready(user.role);

  // A day of missed changes would show recorded doses as overdue, so screens call these not downloaded until they are read.
  const behind = entitiesBehind(records.progress(), userId, DAY);

  if (behind.length > 0) {
    onStatus({ behind: Object.fromEntries(behind.map((entity) => [entity, true])) });
    await skipLongAbsence(context);
    context.downloadSoon();
  }

  const { scope } = records.progress();
  const streams = streamsOf(scope, userId);
  const readAgency = async () => account.update({ agency: await server.get([]) });
  const unread = new Set(streams);

  async function read(stream) {
    const { entity } = stream;

    await catchUp(context, scope, stream);
    unread.delete(stream);
    if (behind.includes(entity) && ![...unread].some((other) => other.entity === entity))
      onStatus({ behind: { [entity]: false } });
  }

  const tasks = [readAgency, ...streams.map((stream) => () => read(stream))];

  for (const some of chunk(tasks, MOST_AT_ONCE)) await settleAll(some.map((task) => task()));

  await records.merge({}, (progress) => ({
    ...movedWithin(
      scope,
      progress,
      streams.map(({ key }) => key),
      serverTime ?? 0,
    ),
    firstSyncAt: progress.firstSyncAt ?? progress.serverTime,
    lastSyncAt: startedAt,
  }));
}

// Reads the user's document, which says what she may have, and then everything that changed within that.
export async function pull(context) {
  try {
    await pullChanges(context);
  } finally {
    // If the signal has gone again, the phone goes on with what it has, as it does offline.
    context.onStatus({ behind: outOfTouch(context.records.progress(), context.clock.now()) });
  }
}
