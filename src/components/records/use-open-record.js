import { useNavigation } from '@react-navigation/native';

import { routes } from '#src/navigation/routes.js';

const SCREENS = {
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

function placeOf(entity, { id, day, clientId, userId, visitId, medAdminId, waiverNoteId }) {
  if (SCREENS[entity]) return [SCREENS[entity], { id, day, clientId }];
  if (entity === 'addenda')
    return [medAdminId ? routes.dose : routes.waiverNote, { id: medAdminId ?? waiverNoteId, day, clientId }];
  if (entity === 'timeRequests')
    return visitId ? [routes.visit, { id: visitId, day }] : [routes.timeHistory, { userId, from: day, to: day }];

  return [routes.client, { clientId, screen: PROFILE_TABS[entity] ?? routes.clientMedications }];
}

// Opens a record of any kind at its own screen, or where it is listed.
export function useOpenRecord() {
  const navigation = useNavigation();

  return (entity, record) => navigation.navigate(...placeOf(entity, record));
}
