import { useNavigation } from '@react-navigation/native';

import { entities } from '#domain/records/registry.js';
import { useAccount } from '#src/hooks/use-account.js';
import { routes } from '#src/navigation/routes.js';

import { recordScreens } from './record-screens.js';

/** Gives a function that opens a record of any kind at its own screen, or at the screen that lists it. */
export function useOpenRecord() {
  const navigation = useNavigation();

  return function open(entity, subject) {
    const { id, day, clientId, removed } = subject;

    if (removed) navigation.navigate(routes.removedRecord, { entity, id, day, clientId });
    else navigation.navigate(...recordScreens[entity](subject));
  };
}

/**
 * Gives a function that says whether the user can open a record. A caregiver cannot open set-up records, or those of a
 * client she no longer serves.
 */
export function useMayOpen() {
  const { user, isSupervisor } = useAccount();

  return (entity, { clientId }) => {
    if (!recordScreens[entity]) return false;

    const { writer, ownField } = entities[entity];

    return isSupervisor || (writer === 'author' && (Boolean(ownField) || user.clientIds.includes(clientId)));
  };
}
