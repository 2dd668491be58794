import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { sortedClientIds } from '#domain/clients/client-ids.js';
import { useRegularClientIds } from '#src/clients/use-regular-client-ids.js';
import { useRegularsState } from '#src/clients/use-regulars-state.js';
import { useAccount } from '#src/hooks/use-account.js';
import { keepPreference, selectPreference } from '#src/store/preferences.js';

// The preference that stores the id of the visit during which the worker widened the round beyond its address.
const WIDENED_FOR = 'roundWidenedFor';

/**
 * Whose doses the round covers. Each test takes any record that has a `clientId`.
 *
 * @typedef {object} RoundScope
 * @property {boolean} clockedIn
 * @property {object} regulars What `useRegularsState` gives.
 * @property {(record: object) => boolean} isHers Whether Home's figures count the client. In a large program those are the
 *   worker's regular clients, the clients at her visit's address, and any for whom she has just recorded a dose.
 * @property {(record: object) => boolean} inScope Whether the reminders, Home's "To do" and the tab's dot cover the client. During
 *   a visit those are the clients at its address, unless the worker widens the round to all that are hers.
 * @property {('here' | 'regular' | 'everyone')[]} choices Whose doses the Meds tab offers to list.
 * @property {'here' | 'regular' | 'everyone'} chosen
 * @property {(choice: string) => void} choose
 * @property {boolean} listsProgram Whether the Meds tab lists all of a large program's clients, which changes none of the above.
 */

/**
 * @param {object} here What `useClientsHere` gives.
 * @param {object[]} entries The round's doses.
 * @returns {RoundScope}
 */
export function useRoundScope({ visitId = null, clientIds: hereIds }, entries) {
  const dispatch = useDispatch();
  const { user } = useAccount();
  const regularIds = useRegularClientIds();
  const regulars = useRegularsState();
  const isWidened = useSelector((state) => !visitId || selectPreference(state, WIDENED_FOR) === visitId);
  // The choice of the whole program holds only for the visit, or the time between visits, in which it was made.
  const [programChosen, setProgramChosen] = useState(null);
  const listsProgram = Boolean(regularIds) && programChosen?.visitId === visitId;
  // As text, so that a new dose for one of the same clients leaves the scope as it is.
  const dosedIds = regularIds ? sortedClientIds(entries.filter(({ userId }) => userId === user.id)).join() : '';

  const isHers = useMemo(() => {
    const hers = regularIds && new Set([...regularIds, ...hereIds, ...dosedIds.split(',')]);

    return ({ clientId }) => !hers || hers.has(clientId);
  }, [regularIds, hereIds, dosedIds]);

  return useMemo(() => {
    const widened = regularIds ? 'regular' : 'everyone';
    const usual = isWidened ? widened : 'here';

    return {
      clockedIn: Boolean(visitId),
      regulars,
      isHers,
      inScope: isWidened ? isHers : ({ clientId }) => hereIds.includes(clientId),
      choices: [visitId && 'here', regularIds && 'regular', 'everyone'].filter(Boolean),
      chosen: listsProgram ? 'everyone' : usual,
      listsProgram,

      choose(choice) {
        const isProgram = choice === 'everyone' && Boolean(regularIds);

        setProgramChosen(isProgram ? { visitId } : null);
        if (!isProgram) dispatch(keepPreference(WIDENED_FOR, choice === 'here' ? null : visitId));
      },
    };
  }, [visitId, hereIds, regularIds, regulars, isHers, isWidened, listsProgram, dispatch]);
}
