import chunk from 'lodash/chunk.js';
import difference from 'lodash/difference.js';
import groupBy from 'lodash/groupBy.js';
import map from 'lodash/map.js';
import min from 'lodash/min.js';

import { dailyAudit } from '../../../domain/billing/daily-audit.js';
import { REVIEWED } from '../../../domain/billing/findings.js';
import { MOST_IN_VALUES } from '../../../domain/records/query.js';
import { visitDaysFor } from '../../../domain/visits/visit-span.js';
import { inUnit } from '../records/unit-of-work.js';
import { storeResult } from './client-results.js';
import { find, findAmong, linesOfFileDays, stateIn } from './stored.js';

const BATCHES_AT_ONCE = 4;
const NOTE_FIELDS = ['id', 'visitId', 'clientId', 'day', 'serviceCode', 'units', 'flags', 'voided', 'deleted'];
const SIGNATURE_FIELDS = ['id', 'visitId', 'clientId', 'signedBy', 'voided', 'deleted', 'createdAt'];

const firstVisitDay = (from) => visitDaysFor({ from, to: from }).from;

async function readShared(context, from) {
  const open = ['status', '==', 'open'];
  const [programs, fileDays, ...items] = await Promise.all([
    find(context, 'programs', []),
    find(context, 'billingFileDays', [['day', '>=', firstVisitDay(from)]], ['day', 'fileNo', 'clientIds', 'packed']),
    ...['alerts', 'conflicts'].flatMap((collection) =>
      REVIEWED.map((entity) => find(context, collection, [open, ['entity', '==', entity]])),
    ),
  ]);

  return { programs, fileDays, reviewItems: items.flat() };
}

async function readRecords(context, clientIds, from) {
  const theirs = (collection, where, fields) =>
    findAmong(context, collection, ['clientId', clientIds], { where, fields });
  const days = [['day', '>=', firstVisitDay(from)]];
  const [clients, named, attended, notes, signatures, authorizations] = await Promise.all([
    theirs('clients'),
    theirs('visits', days),
    theirs('attendances', days, ['visitId']),
    theirs('waiverNotes', days, NOTE_FIELDS),
    theirs('signatures', days, SIGNATURE_FIELDS),
    theirs('authorizations', [['lastDay', '>=', from]]),
  ]);
  const shared = await findAmong(context, 'visits', ['id', difference(map(attended, 'visitId'), map(named, 'id'))]);
  const visits = [...named, ...shared];
  const [attendances, users] = await Promise.all([
    findAmong(context, 'attendances', ['visitId', map(visits, 'id')]),
    findAmong(context, 'users', ['id', map(visits, 'userId')], { fields: ['id', 'displayName', 'credentials'] }),
  ]);

  return { clients, visits, attendances, notes, signatures, authorizations, users };
}

/**
 * Runs the daily audit for some clients, and stores each one's result in `billingClients`. It stores no more once a file
 * later than `lastFileNo` is made, since the results would list that file's lines as unsent.
 *
 * @param {Map<string, string>} firstDays The day from which to check each client, by her id.
 */
export async function checkClients(context, firstDays, { readAt, authorizedCodes, lastFileNo }) {
  if (firstDays.size === 0) return;

  const { database, agency, clock } = context;
  const { fileDays, ...shared } = await readShared(context, min([...firstDays.values()]));
  const isNeeded = ({ day, clientIds }) =>
    clientIds.some((id) => firstDays.has(id) && day >= firstVisitDay(firstDays.get(id)));
  const exportedOf = groupBy(linesOfFileDays(fileDays.filter(isNeeded)), 'clientId');
  const batches = Object.entries(groupBy([...firstDays.keys()], (id) => firstDays.get(id))).flatMap(([from, ids]) =>
    chunk(ids, MOST_IN_VALUES).map((clientIds) => ({ from, clientIds })),
  );

  async function check({ from, clientIds }) {
    const exported = clientIds.flatMap((id) => exportedOf[id] ?? []);
    const records = { ...shared, ...(await readRecords(context, clientIds, from)), exported };
    const result = dailyAudit(records, from, { ...agency, authorizedCodes });

    await inUnit(database, { agency, now: clock() }, async (unit) => {
      if ((await stateIn(unit)).lastFileNo === lastFileNo)
        await Promise.all(clientIds.map((id) => storeResult(unit, id, result, { from, readAt })));
    });
  }

  for (const some of chunk(batches, BATCHES_AT_ONCE)) await Promise.all(some.map(check));
}
