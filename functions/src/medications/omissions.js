import { hasChangedReading } from '../../../domain/medications/dose-readings.js';
import { wasGiven } from '../../../domain/medications/slot-status.js';
import { changesMoreThanVoiding } from '../../../domain/records/voiding.js';
import { readReadingsTaken } from './dose-readings.js';
import { keepNurseHoldInStep } from './double-doses.js';
import { findOpenMissedAlert, keepMissedInStep } from './missed-doses.js';
import { findRecordsOnSlotDays, slotRefusal } from './slot-records.js';

// A sliding scale's "not needed" is the order being followed, several times a day, so no supervisor need see it.
const FLAGS_BY_REASON = { heldByRule: ['heldByRule'], callNurse: ['callNurse'], notNeeded: [] };

function omissionFlags(omission, { entries, readings }) {
  const { voided, reason, outdatedApp } = omission;
  const wasTaken = entries.some(wasGiven);

  if (voided) return [];

  return [
    ...(FLAGS_BY_REASON[reason] ?? [!wasTaken && 'omittedDose']),
    wasTaken && 'omittedButGiven',
    hasChangedReading(omission, readings) && 'readingChanged',
    outdatedApp && 'outdatedApp',
  ].filter(Boolean);
}

export const omissionRules = {
  async gather(unit, omission) {
    const [entries, readings] = await Promise.all([
      findRecordsOnSlotDays(unit, 'medAdmins', omission),
      readReadingsTaken(unit, omission),
      findOpenMissedAlert(unit, omission),
    ]);

    return { entries: entries.filter(({ slotId }) => slotId === omission.slotId), readings };
  },

  refusal: (unit, change) =>
    change.before ? changesMoreThanVoiding(change) && 'notAllowed' : slotRefusal(unit, change),

  flags: omissionFlags,

  async after(unit, omission, { gathered: { entries } }) {
    await keepMissedInStep(unit, omission);
    if (omission.reason !== 'nurseHeld') return;

    const omissions = await findRecordsOnSlotDays(unit, 'omissions', omission);

    await keepNurseHoldInStep(unit, omission.slotId, { entries, omissions });
  },
};
