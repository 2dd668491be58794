import { DAY } from '#domain/calendar/days.js';
import { crowdingDose, safeGapWithin } from '#domain/medications/dose-gaps.js';
import { awaitsEntry } from '#domain/medications/slot-status.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useRecords } from '#src/hooks/use-records.js';

/**
 * The given dose that an unrecorded slot comes too close to, as when a monthly dose was moved while a worker without signal
 * gave it on its old day. It looks only where doses are days apart, since the round shows no record that old.
 */
export function useCrowdingDose(slot, version) {
  const { timezone } = useAccount().agency;
  const { id: slotId, clientId, order, scheduledAt } = slot;
  const applies = awaitsEntry(slot) && safeGapWithin(order, version) > DAY;
  const { records: entries } = useRecords('medAdmins', applies ? { clientId, current: true } : null);
  const onTime = { slotId, scheduledAt, givenAt: scheduledAt };

  return applies ? crowdingDose(onTime, version, { order, orders: [order], entries, timezone }) : undefined;
}
