import { addDays, dayOf } from '#domain/calendar/days.js';
import { entities } from '#domain/records/registry.js';
import { bucketsFor } from '#src/storage/bucket-names.js';
import { currentOf } from '#src/storage/current-records.js';

import { withCovered } from './coverage.js';
import { downloadStages, jobQuery, latestDoseQuery } from './download-plan.js';
import { findPages } from './pages.js';
import { pruneOldDays } from './prune-old-days.js';
import { MOST_AT_ONCE, settleAll } from './pull.js';
import { followClients } from './scope.js';

async function latestDoses({ server, records }, clientId, today) {
  const buckets = await records.load([
    ...bucketsFor('medOrders', { clientId }),
    ...bucketsFor('medAdmins', { from: addDays(today, -1), to: addDays(today, 1) }),
  ]);
  const [orders, ...days] = buckets.map((bucket) => bucket.records.filter((record) => record.clientId === clientId));
  // The last two days are already here, so an order given in them needs no query.
  const recent = currentOf('medAdmins', days.flat());
  const unknown = orders.filter(({ id, archived }) => !archived && !recent.some(({ orderId }) => orderId === id));
  const older = await Promise.all(unknown.map((order) => server.find(latestDoseQuery(order))));

  return { records: [...recent, ...older.flat()] };
}

// Pages are stored with the place that they reached, so an interrupted download goes on from there.
async function downloadPages(context, job, today) {
  const { server, records } = context;
  const { scope, resume, serverTime } = records.progress();
  const key = JSON.stringify(job);
  const byOrder = job.current && entities[job.entity].current === 'latest';
  const found = await (byOrder
    ? latestDoses(context, job.holders[0], today)
    : findPages(server, jobQuery(job, serverTime), resume[key]));

  await records.merge({ [job.entity]: found.records }, (progress) => {
    // A purge or a damaged bucket in the meantime may have taken the earlier pages.
    if (progress.scope.epoch !== scope.epoch || progress.resume[key] !== resume[key]) return {};
    if (byOrder && !(progress.coverage.medOrders && progress.coverage.medAdmins)) return {};
    if (found.after) return { resume: { ...progress.resume, [key]: found.after } };

    const { [key]: finished, ...unfinished } = progress.resume;

    return { coverage: withCovered(progress.coverage, job), ...(finished && { resume: unfinished }) };
  });
}

// Downloads history by day until the phone has all that it should keep and all that `asked()` names. It moves no cursor.
export async function backfill(context, { asked, onProgress }) {
  const { records, account, clock, userId } = context;
  let total = 0;

  while (records.progress().scope?.active) {
    const opened = asked().filter(([entity, query]) => entities[entity].period && query.clientId);

    await followClients(
      context,
      opened.map(([, query]) => query.clientId),
    );
    await pruneOldDays(context);

    const today = dayOf(clock.now(), account.current().agency.timezone);
    const stages = downloadStages(records.progress(), { userId, today, asked: asked() });
    const left = stages.flat().length;

    total = Math.max(total, left);
    onProgress(left > 0 ? (total - left) / total : null);
    if (left === 0) return;

    const jobs = stages.find((stage) => stage.length > 0).slice(0, MOST_AT_ONCE);

    await context.server.ready();
    await settleAll(jobs.map((job) => downloadPages(context, job, today)));
  }
}
