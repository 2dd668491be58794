import { HttpsError } from 'firebase-functions/https';

import { CLOCK_TOLERANCE } from '../../../domain/calendar/days.js';
import { newRecord } from '../../../domain/records/new-record.js';
import { commit } from '../records/commit.js';
import { tellWorker } from '../records/decisions.js';
import { parentsAgree, withDerivedDay } from '../records/parents.js';

const refusal = (reason) => new HttpsError('failed-precondition', 'This time entry was refused.', { reason });

function entryOf(worker, { id, fields }, { agency, now }) {
  try {
    return newRecord(
      'timeEntries',
      { ...fields, id, createdAt: now, updatedAt: now, deleted: false },
      { author: worker, at: now, timezone: agency.timezone },
    );
  } catch {
    throw new HttpsError('invalid-argument', 'These are not the fields of a time entry.');
  }
}

async function isTripAnswered(unit, { timeType, visitId }) {
  const entries = timeType === 'travel' && visitId ? await unit.find('timeEntries', [['visitId', '==', visitId]]) : [];

  return entries.some((entry) => entry.timeType === 'travel');
}

/**
 * Stores a time entry that a supervisor makes for a worker, since a phone writes only its own user's. The same `id` is stored
 * once, however often it is sent. Gives the copies for her phone.
 */
export async function addEntry(unit, actor, request) {
  const [worker, stored] = await Promise.all([unit.get('users', request.userId), unit.get('timeEntries', request.id)]);

  if (!worker) throw new HttpsError('not-found', 'The agency has no such worker.');
  if (stored) return { timeEntries: [stored] };

  const entry = await withDerivedDay(unit, 'timeEntries', entryOf(worker, request, unit));

  if (!(await parentsAgree(unit, 'timeEntries', entry))) throw new HttpsError('not-found', 'She has no such visit.');
  if (entry.endAt > unit.now + CLOCK_TOLERANCE) throw refusal('future');
  if (await isTripAnswered(unit, entry)) throw refusal('answered');

  const record = await commit(unit, { entity: 'timeEntries', before: null, changes: entry, actor, reason: null });

  tellWorker(unit, { userId: worker.id, kind: 'added', entity: 'timeEntries', record, actor });

  return { timeEntries: [record] };
}
