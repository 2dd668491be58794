import { useNavigation } from '@react-navigation/native';

import { routes } from '#src/navigation/routes.js';

export const entryParams = ({ id, day, clientId }) => ({ id, day, clientId });

/** Opens a slot's entry, or the form for one that has none. */
export function useOpenSlot() {
  const navigation = useNavigation();

  return ({ id, orderId, day, entry }) =>
    entry
      ? navigation.navigate(routes.dose, entryParams(entry))
      : navigation.navigate(routes.administration, { orderId, slotId: id, day });
}
