import { useDispatch, useSelector } from 'react-redux';

import { isStillPresent, WHOLE_VISIT } from '#domain/groups/stays.js';
import { keepPreference, selectPreference } from '#src/store/preferences.js';

import { useClientVisits } from './use-client-visits.js';

// The preference that stores { visitId, clientId } of the resident whom the worker last chose.
const IN_VIEW = 'residentInView';

const isHere = ({ stays = WHOLE_VISIT }) => isStillPresent(stays);

/**
 * Whose hand-over, tasks and shortcuts Home and Clock show during an open visit. `shown` is her ClientVisit, `members` are
 * those of the whole group, and `others` those of her housemates who are still here.
 */
export function useResidentInView(visit) {
  const dispatch = useDispatch();
  const kept = useSelector((state) => selectPreference(state, IN_VIEW));
  const members = useClientVisits(visit).records;
  const chosen = members.find(({ id, clientId }) => id === kept?.visitId && clientId === kept.clientId);
  const shown = chosen ?? members.find(isHere) ?? members[0] ?? visit;

  return {
    members,
    shown,
    others: members.filter((one) => one !== shown && isHere(one)),
    choose: (clientId) => dispatch(keepPreference(IN_VIEW, { visitId: visit.id, clientId })),
  };
}
