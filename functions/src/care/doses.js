import unionBy from 'lodash/unionBy.js';

import { doseFlags } from '../../../domain/dose-flags.js';
import { sameValue } from '../../../domain/revisions.js';
import { stands } from '../../../domain/slot-status.js';
import { ofClientSince } from './dose-records.js';
import { keepDoubleDoseInStep } from './double-doses.js';
import { closeAlert, openMissedAlert, resweep } from './missed-doses.js';
import { drugAround } from './same-drug.js';

async function gather(unit, entry) {
  const [drug, holds] = await Promise.all([
    drugAround(unit, entry),
    ofClientSince(unit, 'holds', entry.clientId, entry.givenAt),
    entry.slotId && openMissedAlert(unit, entry),
  ]);

  return { ...drug, holds, timezone: unit.agency.timezone };
}

async function keepMissedInStep(unit, record) {
  const { clientId, scheduledAt } = record;

  if (stands(record)) closeAlert(unit, await openMissedAlert(unit, record));
  else await resweep(unit, { clientId, from: scheduledAt, until: scheduledAt + 1 });
}

export const doseRules = {
  gather,

  refusal: (unit, { before, after }) =>
    before && ['slotId', 'scheduledAt'].some((field) => !sameValue(before[field], after[field])) && 'notAllowed',

  flags: doseFlags,

  async after(unit, entry, { gathered, annotate }) {
    const entries = unionBy([entry], gathered.entries, 'id');

    if (entry.slotId) {
      await keepDoubleDoseInStep(unit, entry.slotId, entries);
      await keepMissedInStep(unit, entry);
    }

    // A dose that arrives late can put a colleague's dose of that drug over a limit, and a voided one can clear it.
    for (const other of entries)
      if (other.slotId ? other.orderId !== entry.orderId : other.id !== entry.id)
        await annotate(unit, 'medAdmins', other);
  },
};

export const omissionRules = {
  gather: openMissedAlert,

  flags: () => ['omittedDose'],

  after: keepMissedInStep,
};
