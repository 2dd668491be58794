import { useNavigation } from '@react-navigation/native';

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
