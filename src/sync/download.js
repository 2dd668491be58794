import { dayOf } from '#domain/calendar/days.js';

import { withCovered } from './coverage.js';
import { downloadStages, isLatestJob, jobQuery, resumeKey } from './download-plan.js';
import { followNeeded } from './following.js';
import { findLatest, groupEntityOf } from './latest-records.js';
import { findPages } from './pages.js';
import { prune } from './prune.js';
import { finishAll, MOST_AT_ONCE } from './requests.js';
import { hasAllCursors } from './scope.js';

// The scope's epoch rises when records are purged or following ends. A job that was planned before that must not count.
const isSameEpoch = (progress, before) => progress.scope.epoch === before.scope.epoch;

async function downloadLatest(context, job, before, today) {
  const found = await findLatest(context, job, today);
  // findLatest also reads the stored records of these entities, each of which loses its coverage if a bucket is damaged.
  const sources = [job.entity, groupEntityOf(job.entity)].filter(Boolean);

  await context.records.merge({ [job.entity]: found }, (progress) =>
    isSameEpoch(progress, before) && sources.every((entity) => progress.coverage[entity])
      ? { coverage: withCovered(progress.coverage, job) }
      : {},
  );
}

// Stores a job's next pages with the position that they reached, so that an interrupted download goes on from there.
async function downloadPages({ server, records }, job, before) {
  const key = resumeKey(job);
  const found = await findPages(server, jobQuery(job, before.serverTime), before.resume[key]);

  await records.merge({ [job.entity]: found.records }, (progress) => {
    // Positions are cleared when earlier pages may be lost, as with a damaged bucket. The job must then start again.
    if (!isSameEpoch(progress, before) || progress.resume[key] !== before.resume[key]) return {};
    if (found.after) return { resume: { ...progress.resume, [key]: found.after } };

    const { [key]: finished, ...unfinished } = progress.resume;

    return { coverage: withCovered(progress.coverage, job), ...(finished && { resume: unfinished }) };
  });
}

// An entity that an update of the app has added gets its cursor at the next pull. If it were downloaded before that, the
// changes in between would never arrive.
const mayDownload = (progress, userId) => progress.scope?.active && hasAllCursors(progress, userId);

/**
 * Downloads records by their day until the phone has all that it keeps by default, and all that screens and features need. A
 * download moves no cursor: later changes to these records come by a pull. `onProgress` gets 0 to 1, and null at the end.
 *
 * @param {import('./engine.js').SyncContext} context
 */
export async function download(context, onProgress) {
  const { records, account, clock, userId } = context;
  let total = 0;

  while (mayDownload(records.progress(), userId)) {
    const openQueries = await followNeeded(context);
    const today = dayOf(clock.now(), account.current().agency.timezone);
    const planned = records.progress();
    const stages = downloadStages(planned, { userId, today, openQueries });
    const left = stages.flat().length;

    total = Math.max(total, left);
    onProgress(left > 0 ? (total - left) / total : null);
    if (left === 0) return prune(context);

    const jobs = stages.find((stage) => stage.length > 0).slice(0, MOST_AT_ONCE);

    context.renewal.requireReads();
    await context.server.ready();
    await finishAll(
      jobs.map((job) =>
        isLatestJob(job) ? downloadLatest(context, job, planned, today) : downloadPages(context, job, planned),
      ),
    );
  }
}
