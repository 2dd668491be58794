import { entryFlags } from '../../../domain/pay/entry-flags.js';
import { changedFields } from '../../../domain/records/revisions.js';

const PAID_FIELDS = ['startAt', 'endAt', 'miles', 'sleepAgreed', 'interruptions', 'voided'];

export const payServerRules = {
  timeEntries: {
    gather: (unit, { visitId }) => visitId && unit.get('visits', visitId),
    stamp: (entry, visit, { actor, before }) =>
      !before && actor.id !== entry.userId ? { enteredBy: actor.displayName } : {},
    flags: entryFlags,
    // A supervisor has seen only the figures that she acknowledged.
    raisesAgain: (flag, before, after) =>
      after.history.at(-1).userId === after.userId &&
      changedFields(before, after).some((field) => PAID_FIELDS.includes(field)),
    isRetracted: ({ voided }) => voided,
  },
};
