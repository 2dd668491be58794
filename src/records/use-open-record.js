import { useNavigation } from '@react-navigation/native';

import { entities } from '#domain/records/registry.js';
import { useAccount } from '#src/hooks/use-account.js';
import { routes } from '#src/navigation/routes.js';

const SCREENS = {
  users: routes.teamMember,
  clients: routes.clientEditor,
  programs: routes.programEditor,
  locations: routes.locationEditor,
  medOrders: routes.orderEditor,
  goals: routes.goalEditor,
  visits: routes.visit,
  medAdmins: routes.dose,
  incidents: routes.incident,
  waiverNotes: routes.waiverNote,
};

const PROFILE_TABS = { notes: routes.clientNotes, goalTrials: routes.clientGoals };

function placeOf(entity, { id, day, clientId, userId, visitId, medAdminId, waiverNoteId, orderId, slotId, removed }) {
  if (removed) return [routes.removedRecord, { entity, id, day, clientId }];
  // A missed dose has no record, so Review names it by its order and `slotId`.
  if (entity === 'medOrders' && slotId) return [routes.administration, { clientId, orderId: id, slotId, day }];
  if (entity === 'omissions' && slotId) return [routes.administration, { clientId, orderId, slotId, day }];
  if (entity === 'holds') return [routes.holdEditor, { clientId }];
  if (SCREENS[entity]) return [SCREENS[entity], { id, day, clientId }];
  if (entity === 'addenda')
    return [medAdminId ? routes.dose : routes.waiverNote, { id: medAdminId ?? waiverNoteId, day, clientId }];
  if (entity === 'timeRequests')
    return visitId ? [routes.visit, { id: visitId, day }] : [routes.timeHistory, { userId, from: day, to: day }];

  return [routes.client, { clientId, screen: PROFILE_TABS[entity] ?? routes.clientMedications, params: { day } }];
}

/** Gives a function that opens a record of any kind at its own screen, or at the screen that lists it. */
export function useOpenRecord() {
  const navigation = useNavigation();

  return (entity, record) => navigation.navigate(...placeOf(entity, record));
}

/**
 * Gives a function that says whether the user can open a record. A caregiver cannot open set-up records, or those of a
 * client she no longer serves.
 */
export function useMayOpen() {
  const { user, isSupervisor } = useAccount();

  return (entity, { clientId }) => {
    const { writer, ownField } = entities[entity] ?? {};

    return isSupervisor
      ? Boolean(writer)
      : writer === 'author' && (Boolean(ownField) || user.clientIds.includes(clientId));
  };
}
