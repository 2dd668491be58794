import { wasGiven } from '../../../domain/medications/slot-status.js';
import { changesMoreThanVoiding, ofSlotDays, slotRefusal } from './dose-records.js';
import { keepNurseHoldInStep } from './double-doses.js';
import { keepMissedInStep, openMissedAlert } from './missed-doses.js';

export const omissionRules = {
  async gather(unit, omission) {
    const [entries] = await Promise.all([ofSlotDays(unit, 'medAdmins', omission), openMissedAlert(unit, omission)]);

    return entries.filter(({ slotId }) => slotId === omission.slotId);
  },

  refusal: (unit, change) =>
    change.before ? changesMoreThanVoiding(change) && 'notAllowed' : slotRefusal(unit, change),

  flags: ({ voided, outdatedApp }, entries) =>
    voided ? [] : [entries.some(wasGiven) ? 'omittedButGiven' : 'omittedDose', ...(outdatedApp ? ['outdatedApp'] : [])],

  async after(unit, omission, { gathered: entries }) {
    await keepMissedInStep(unit, omission);
    if (omission.reason !== 'nurseHeld') return;

    const omissions = await ofSlotDays(unit, 'omissions', omission);

    await keepNurseHoldInStep(unit, omission.slotId, { entries, omissions });
  },
};
