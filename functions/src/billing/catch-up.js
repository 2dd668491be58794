import chunk from 'lodash/chunk.js';
import max from 'lodash/max.js';
import uniq from 'lodash/uniq.js';

import { plainCode } from '../../../domain/billing/findings.js';
import { addDays, dayOf } from '../../../domain/calendar/days.js';
import { STORING_DELAY } from '../../../domain/records/query.js';
import { sameValue } from '../../../domain/records/revisions.js';
import { inUnit } from '../records/unit-of-work.js';
import { rechecksForAll, rechecksForCare, rechecksForFiles, rechecksForSetUp } from './changed-clients.js';
import { checkClients } from './check-clients.js';
import { findSetUpChanges } from './set-up-changes.js';
import { billingError, find, findPending, readState, stateIn } from './stored.js';

const INPUTS_AT_ONCE = 500;

async function readAuthorizedCodes(context) {
  const all = await find(context, 'authorizations', [], ['serviceCode', 'deleted']);

  return uniq(all.filter(({ deleted }) => !deleted).map(({ serviceCode }) => plainCode(serviceCode))).sort();
}

const rechecksForPending = async (context) =>
  (await findPending(context, ['id', 'firstDay'])).map(({ id, firstDay }) => ({ clientId: id, from: firstDay }));

function firstDaysOf(rechecks, billing) {
  const firstDays = new Map();

  for (const { clientId, from } of rechecks)
    if (!(firstDays.get(clientId) <= from)) firstDays.set(clientId, max([from, billing.from]));

  return firstDays;
}

/**
 * Brings `billingClients` up to date. Only clients whose records were written since the last time are checked again, so a
 * finding of any age stays listed while the cost follows what has changed. Gives the `lastFileNo` that the results allow for.
 *
 * @param {object} context The `database`, the `agency` and a `clock` that gives the time.
 * @param {boolean} [options.afresh] Also checks everything that is waiting, as an export does.
 */
export async function catchUp(context, { afresh = false } = {}) {
  const { database, agency, clock } = context;
  const { billing } = agency;

  if (!billing) throw billingError('notSetUp');

  const readAt = clock();
  const state = await readState(context);
  const { lastFileNo } = state;
  const since = Math.max(0, state.readAt - STORING_DELAY);
  const setUp = await findSetUpChanges(context, since);
  // A check that ended since the state was read may have taken in a new authorization.
  const authorizedCodes = setUp.some(({ entity }) => entity === 'authorizations')
    ? await readAuthorizedCodes(context)
    : (await readState(context)).authorizedCodes;
  const tomorrow = addDays(dayOf(readAt, agency.timezone), 1);
  const rechecks = await Promise.all(
    sameValue(state.settings, billing)
      ? [
          rechecksForCare(context, since),
          rechecksForFiles(context, state.checkedFileNo),
          ...setUp.filter(({ from }) => from <= tomorrow).map((change) => rechecksForSetUp(context, change)),
          afresh || !sameValue(authorizedCodes, state.authorizedCodes) ? rechecksForPending(context) : [],
        ]
      : [rechecksForAll(context, billing.from)],
  );
  const store = (work) => inUnit(database, { agency, now: clock() }, work);

  await checkClients(context, firstDaysOf(rechecks.flat(), billing), { readAt, authorizedCodes, lastFileNo });

  // The state goes first, since a change whose input is stored is not found again, and its codes would then be lost.
  const isOvertaken = await store(async (unit) => {
    const current = await stateIn(unit);
    const checked = { readAt, authorizedCodes, settings: billing, checkedFileNo: lastFileNo };

    if (current.lastFileNo !== lastFileNo) return true;
    if (current.readAt <= readAt) unit.put('billingState', { ...current, ...checked });

    return false;
  });

  // A file was made meanwhile, so some results may not have been stored.
  if (isOvertaken) return catchUp(context, { afresh });

  for (const some of chunk(setUp, INPUTS_AT_ONCE))
    await store((unit) => some.forEach(({ input }) => unit.put('billingInputs', input)));

  return lastFileNo;
}
