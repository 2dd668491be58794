import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import union from 'lodash/union.js';
import xorWith from 'lodash/xorWith.js';

import { isForService } from '../../../domain/authorizations/authorizations.js';
import { addDays, dayOf } from '../../../domain/calendar/days.js';
import { entities } from '../../../domain/records/registry.js';
import { annotate } from '../records/commit.js';
import { inUnit } from '../records/unit-of-work.js';
import { recountUnits } from './recount-units.js';

const CLIENTS_AT_ONCE = 10;

/**
 * If an edit of a program changed how past care is counted, counts it again, with a transaction for each client. That goes back
 * to her first authorization for those services or, without one, through the days for which notes are still being written.
 */
export async function recountProgram(database, { agency, before, after, clock = Date.now }) {
  const changed = xorWith(before.serviceRules, after.serviceRules, isEqual);

  if (changed.length === 0) return;

  const [changedFrom, today] = [min(changed.map(({ appliesAt }) => appliesAt ?? 0)), clock()].map((at) =>
    dayOf(at, agency.timezone),
  );
  const [clients, authorizations] = await Promise.all([
    database.find(agency.id, { collection: 'clients', where: [['programIds', 'array-contains', after.id]] }),
    database.find(agency.id, { collection: 'authorizations', where: [['lastDay', '>=', changedFrom]] }),
  ]);
  const affected = groupBy(
    authorizations.filter((one) => changed.some(({ code }) => isForService(one, code))),
    'clientId',
  );

  function recount(clientId) {
    const firstDays = (affected[clientId] ?? []).map(({ firstDay }) => firstDay);
    const from = max([changedFrom, min([addDays(today, -entities.waiverNotes.keepDays), ...firstDays])]);

    return (
      from <= today &&
      inUnit(database, { agency, now: clock() }, (unit) => recountUnits(unit, { clientId, from, to: today }, annotate))
    );
  }

  for (const some of chunk(
    union(
      clients.map(({ id }) => id),
      Object.keys(affected),
    ),
    CLIENTS_AT_ONCE,
  ))
    await Promise.all(some.map(recount));
}
