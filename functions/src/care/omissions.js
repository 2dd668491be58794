import { changesMoreThanVoiding, ofSlotDays, slotRefusal } from './dose-records.js';
import { keepNurseHoldInStep } from './double-doses.js';
import { keepMissedInStep, openMissedAlert } from './missed-doses.js';

export const omissionRules = {
  gather: openMissedAlert,

  refusal: (unit, change) =>
    change.before ? changesMoreThanVoiding(change) && 'notAllowed' : slotRefusal(unit, change),

  flags: ({ voided }) => (voided ? [] : ['omittedDose']),

  async after(unit, omission) {
    await keepMissedInStep(unit, omission);
    if (omission.reason !== 'nurseHeld') return;

    const [entries, omissions] = await Promise.all(
      ['medAdmins', 'omissions'].map((entity) => ofSlotDays(unit, entity, omission)),
    );

    await keepNurseHoldInStep(unit, omission.slotId, { entries, omissions });
  },
};
