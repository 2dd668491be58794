import isPlainObject from 'lodash/isPlainObject.js';
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';

import { isNewerCopy } from '#domain/records/revisions.js';
import { readBuckets, refill, upsert } from '#src/storage/bucket.js';
import { formerBucketsOf } from '#src/storage/bucket-names.js';

// In format 1 a form's draft was just its fields, and format 2 has them under `typed`. No format 1 form had a field of that
// name, so a draft that has it is already upgraded.
async function wrapDrafts(journal) {
  const isBare = (value, key) => /^draft\/.+\//.test(key) && isPlainObject(value) && !value.typed;

  await journal.write(mapValues(pickBy(await journal.readAll(), isBare), (typed) => ({ typed })));
}

// In format 1 a caregiver's phone stored her colleagues' whole visits, which she may no longer read.
async function dropColleaguesVisits({ journal, records }) {
  const [account] = await journal.read(['account']);
  const [progress] = await records.read(['progress/coverage']);

  if (progress?.scope?.supervisor) return;

  const [open] = await readBuckets(records, ['visits.current']);
  const own = open.records?.filter(({ userId }) => userId === account?.user?.id);

  if (own && account?.user) await records.write(refill(open, own).values);
  await records.remove((await records.keys()).filter((key) => /^(visits\/all\/|damaged\/visits(?!\/own))/.test(key)));
}

// When an incident moved to another day, a format 1 phone left the old copy in the old day's bucket and listed it twice.
async function markMovedIncidents(records) {
  const names = (await records.keys()).filter((key) => /^incidents\/[^#]+$/.test(key));
  const buckets = (await readBuckets(records, names)).filter((bucket) => bucket.records);
  const moved = buckets.flatMap((bucket) => bucket.records).filter(({ pastDays }) => pastDays);

  for (const bucket of buckets) {
    const left = moved.filter((incident) => formerBucketsOf('incidents', incident).includes(bucket.name));
    const marked = left.map((incident) => ({ ...incident, movedAway: true }));

    if (marked.length > 0) await records.write(upsert(bucket, marked, isNewerCopy).values);
  }
}

/** @type {import('#src/storage/formats.js').Migration} */
export async function toFormat2({ journal, records }) {
  await dropColleaguesVisits({ journal, records });
  await wrapDrafts(journal);
  await markMovedIncidents(records);
}
