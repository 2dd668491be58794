import { addDays, dayOf } from '#domain/days.js';
import { entities } from '#domain/entities.js';
import { positionOf } from '#domain/query.js';
import { currentBucketOf } from '#src/storage/bucket-names.js';

import { withCovered } from './coverage.js';
import { downloadStages, jobQuery, latestDoseQuery } from './download-plan.js';
import { MOST_AT_ONCE, PAGE_SIZE, settleAll } from './pull.js';
import { followClients } from './scope.js';
import { thinOut } from './thin-out.js';

async function latestDoses({ server, records }, clientId, today) {
  const [orders, known] = await records.load(['medOrders', currentBucketOf('medAdmins', clientId)]);
  // The last two days are already here, so an order given in them needs no query.
  const recent = new Set(known.records.filter(({ day }) => day >= addDays(today, -1)).map(({ orderId }) => orderId));
  const unknown = orders.records.filter(
    (order) => order.clientId === clientId && !order.archived && !recent.has(order.id),
  );

  return (await Promise.all(unknown.map((order) => server.find(latestDoseQuery(order))))).flat();
}

// Each page is stored with the place that it reached, so an interrupted download goes on from there.
async function downloadPage(context, job, today) {
  const { server, records } = context;
  const { scope, resume } = records.progress();
  const key = JSON.stringify(job);
  const query = { ...jobQuery(job), after: resume[key], limit: PAGE_SIZE };
  const byOrder = job.current && entities[job.entity].current === 'latest';
  const page = await (byOrder ? latestDoses(context, job.holders[0], today) : server.find(query));

  await records.merge({ [job.entity]: page }, (progress) => {
    // A purge or a damaged bucket in the meantime may have taken the earlier pages.
    if (progress.scope.epoch !== scope.epoch || progress.resume[key] !== resume[key]) return {};
    if (byOrder && !progress.coverage.medOrders) return {};
    if (!byOrder && page.length === PAGE_SIZE)
      return { resume: { ...progress.resume, [key]: positionOf(page.at(-1), query) } };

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
    await thinOut(context);

    const today = dayOf(clock.now(), account.current().agency.timezone);
    const stages = downloadStages(records.progress(), { userId, today, asked: asked() });
    const left = stages.flat().length;

    total = Math.max(total, left);
    onProgress(left > 0 ? (total - left) / total : null);
    if (left === 0) return;

    const jobs = stages.find((stage) => stage.length > 0).slice(0, MOST_AT_ONCE);

    await context.server.ready();
    await settleAll(jobs.map((job) => downloadPage(context, job, today)));
  }
}
