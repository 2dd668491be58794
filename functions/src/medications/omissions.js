import { FRESH_FOR, hasChangedReading } from '../../../domain/medications/dose-readings.js';
import { versionToGive } from '../../../domain/medications/dose-record.js';
import { DOSE_WINDOW, wasGiven } from '../../../domain/medications/slot-status.js';
import { rulingOn } from '../../../domain/orders/reading-rules.js';
import { changesMoreThanVoiding } from '../../../domain/records/voiding.js';
import { readReadingsTaken } from './dose-readings.js';
import { keepNurseHoldInStep } from './double-doses.js';
import { findOpenMissedAlert, keepMissedInStep } from './missed-doses.js';
import { findRecordsOnSlotDays, slotRefusal } from './slot-records.js';

// A sliding scale's "not needed" is the order being followed, several times a day, so no supervisor need see it.
const FLAGGED_REASONS = ['heldByRule', 'callNurse'];

// A phone without signal may have gone by a limit or a scale that had been changed.
const followsOrder = ({ reason, readingsTaken, slotId, scheduledAt, createdAt }, order) =>
  rulingOn(versionToGive(order, { slotId, scheduledAt, givenAt: createdAt }) ?? {}, readingsTaken).outcome === reason;

// A reading from another time of day does not show that this dose was not needed.
const isAtDoseTime = ({ at }, { scheduledAt }) =>
  at >= scheduledAt - DOSE_WINDOW - FRESH_FOR && at <= scheduledAt + DOSE_WINDOW;

function omissionFlags(omission, { order, entries, readings }) {
  const { voided, reason, outdatedApp } = omission;
  const wasTaken = entries.some(wasGiven);
  const isAsOrdered = followsOrder(omission, order) && readings.every((reading) => isAtDoseTime(reading, omission));

  if (voided) return [];

  return [
    FLAGGED_REASONS.includes(reason) && reason,
    wasTaken ? 'omittedButGiven' : !isAsOrdered && 'omittedDose',
    hasChangedReading(omission, readings) && 'readingChanged',
    outdatedApp && 'outdatedApp',
  ].filter(Boolean);
}

export const omissionRules = {
  async gather(unit, omission) {
    const [order, entries, readings] = await Promise.all([
      unit.get('medOrders', omission.orderId),
      findRecordsOnSlotDays(unit, 'medAdmins', omission),
      readReadingsTaken(unit, omission),
      findOpenMissedAlert(unit, omission),
    ]);

    return { order, entries: entries.filter(({ slotId }) => slotId === omission.slotId), readings };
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
