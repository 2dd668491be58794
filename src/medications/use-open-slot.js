import { useNavigation } from '@react-navigation/native';

import { leadingEntry } from '#domain/medications/slot-status.js';
import { routes } from '#src/navigation/routes.js';

export const entryParams = ({ id, day, clientId }) => ({ id, day, clientId });

export const slotParams = ({ id, orderId, clientId, day }) => ({ slotId: id, orderId, clientId, day });

/** Opens a slot's entry, or the form for one that has none. */
export function useOpenSlot() {
  const navigation = useNavigation();

  return (slot) =>
    slot.entry
      ? navigation.navigate(routes.dose, entryParams(slot.entry))
      : navigation.navigate(routes.administration, slotParams(slot));
}

/** Opens a cell of the month grid. A dose's own screen lists the rest of its slot, but as-needed doses need a list. */
export function useOpenCell() {
  const navigation = useNavigation();
  const openSlot = useOpenSlot();

  return ({ slot, entries }) => {
    if (slot || entries.length === 1) return openSlot({ ...slot, entry: leadingEntry(entries) ?? slot.entry });

    const [{ clientId, orderId, day }] = entries;

    return navigation.navigate(routes.asNeededDay, { clientId, orderId, day });
  };
}
