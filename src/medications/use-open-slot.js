import { useNavigation } from '@react-navigation/native';

import { leadingEntry } from '#domain/medications/slot-status.js';
import { routes } from '#src/navigation/routes.js';

export const entryParams = ({ id, day, clientId }) => ({ id, day, clientId });

export const slotParams = ({ id, orderId, clientId, day }) => ({ slotId: id, orderId, clientId, day });

/** Gives a function that opens a slot's entry, or the dose form if the slot has no entry. */
export function useOpenSlot() {
  const navigation = useNavigation();

  return (slot) =>
    slot.entry
      ? navigation.navigate(routes.dose, entryParams(slot.entry))
      : navigation.navigate(routes.administration, slotParams(slot));
}

/**
 * Gives a function that opens a cell of the month grid. A dose's screen lists the other entries of its slot, but
 * several as-needed doses share no slot, so they open as a list.
 */
export function useOpenCell() {
  const navigation = useNavigation();
  const openSlot = useOpenSlot();

  return ({ slot, entries }) => {
    if (slot || entries.length === 1) return openSlot({ ...slot, entry: leadingEntry(entries) ?? slot.entry });

    const [{ clientId, orderId, day }] = entries;

    return navigation.navigate(routes.asNeededDay, { clientId, orderId, day });
  };
}
