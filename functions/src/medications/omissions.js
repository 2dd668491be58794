import { wasGiven } from '../../../domain/medications/slot-status.js';
import { changesMoreThanVoiding } from '../../../domain/records/voiding.js';
import { keepNurseHoldInStep } from './double-doses.js';
import { findOpenMissedAlert, keepMissedInStep } from './missed-doses.js';
import { findRecordsOnSlotDays, slotRefusal } from './slot-records.js';

export const omissionRules = {
  async gather(unit, omission) {
    const [entries] = await Promise.all([
      findRecordsOnSlotDays(unit, 'medAdmins', omission),
      findOpenMissedAlert(unit, omission),
    ]);

    return entries.filter(({ slotId }) => slotId === omission.slotId);
  },

  refusal: (unit, change) =>
    change.before ? changesMoreThanVoiding(change) && 'notAllowed' : slotRefusal(unit, change),

  flags: ({ voided, outdatedApp }, entries) =>
    voided ? [] : [entries.some(wasGiven) ? 'omittedButGiven' : 'omittedDose', ...(outdatedApp ? ['outdatedApp'] : [])],

  async after(unit, omission, { gathered: entries }) {
    await keepMissedInStep(unit, omission);
    if (omission.reason !== 'nurseHeld') return;

    const omissions = await findRecordsOnSlotDays(unit, 'omissions', omission);

    await keepNurseHoldInStep(unit, omission.slotId, { entries, omissions });
  },
};
