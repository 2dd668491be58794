import { useNavigation } from '@react-navigation/native';

import { dayOf } from '#domain/calendar/days.js';
import { slotsAndCancelledOn } from '#domain/medications/dose-slots.js';
import { orderCode } from '#domain/medications/dose-totals.js';
import { versionShown } from '#domain/medications/slot-status.js';
import { versionAt } from '#domain/orders/order-versions.js';
import { useAccount } from '#src/hooks/use-account.js';
import { useNow } from '#src/hooks/use-now.js';
import { useRecords } from '#src/hooks/use-records.js';
import { routes } from '#src/navigation/routes.js';

import { entryParams, slotParams } from './use-open-slot.js';

const AWAITING = ['pending', 'due', 'overdue'];

/**
 * What a row shows of a dose from the totals: its order's `version`, which is undefined until that order has been read, and
 * `open`. That goes to the dose's entry or form where the phone can name it, and otherwise to its client's day.
 *
 * @param {import('#domain/medications/dose-totals.js').CountedDose} dose
 */
export function useCountedDose(dose) {
  const now = useNow();
  const navigation = useNavigation();
  const { timezone } = useAccount().agency;
  const { clientId, entry, status } = dose;
  const at = dose.scheduledAt ?? dose.givenAt;
  const day = dayOf(at, timezone);
  const order = useRecords('medOrders', { clientId }).records.find(({ id }) => orderCode(id) === dose.orderCode);
  const slots = order && AWAITING.includes(status) ? slotsAndCancelledOn(order, day, timezone) : [];
  const slot = slots.find(({ scheduledAt }) => scheduledAt === at);

  function open() {
    if (entry)
      navigation.navigate(status === 'followUp' ? routes.followUp : routes.dose, entryParams({ ...entry, clientId }));
    else if (slot) navigation.navigate(routes.administration, slotParams(slot));
    else navigation.navigate(routes.client, { clientId, screen: routes.clientMedications, params: { day } });
  }

  const version = slot
    ? versionShown({ ...slot, order, holds: [] }, now)
    : order && (versionAt(order, at) ?? order.versions.at(-1));

  return { version, isAwaited: Boolean(slot), open };
}
